import type { ReactNode } from 'react';

import { ExactAlarmNotice } from '@/components/settings/exact-alarm-notice';
import { NearbySwitch } from '@/components/settings/nearby-switch';
import { REMINDER_ROWS } from '@/components/settings/reminder-rows';
import { SettingsGroup } from '@/components/ui/settings-group';
import { SwitchRow } from '@/components/ui/switch-row';
import { useReminderType } from '@/hooks/use-reminder-type';

function ReminderSwitch({ type }: { type: keyof typeof REMINDER_ROWS }): ReactNode {
  const [isEnabled, setIsEnabled] = useReminderType(type);
  return <SwitchRow {...REMINDER_ROWS[type]} value={isEnabled} onValueChange={setIsEnabled} />;
}

export function ReminderSwitches(): ReactNode {
  return (
    <>
      <ExactAlarmNotice />
      <SettingsGroup title="Plans and trips">
        <ReminderSwitch type="before" />
        <ReminderSwitch type="leave" />
        <ReminderSwitch type="ticket" />
      </SettingsGroup>
      <SettingsGroup title="Things you saved">
        <ReminderSwitch type="deadline" />
        <ReminderSwitch type="codeExpiry" />
        <ReminderSwitch type="priceDrop" />
        <NearbySwitch />
      </SettingsGroup>
      <SettingsGroup
        title="Every week"
        footnote="A reminder never shows what is inside a private leaf."
      >
        <ReminderSwitch type="cleanup" />
        <ReminderSwitch type="weeklyChallenge" />
      </SettingsGroup>
    </>
  );
}
