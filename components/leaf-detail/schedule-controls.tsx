import { BellIcon } from '@solar-icons/react-native/bold/bell';
import { PinIcon } from '@solar-icons/react-native/bold/pin';
import { useState, type ReactNode } from 'react';

import { useAction } from '@/components/feedback/use-action';
import { SkipOccurrenceRow } from '@/components/leaf-detail/skip-occurrence-row';
import { useNotificationAction } from '@/components/leaf-detail/use-notification-action';
import { ReminderSheet } from '@/components/reminders/reminder-sheet';
import { SettingsGroup } from '@/components/ui/settings-group';
import { SettingsRow } from '@/components/ui/settings-row';
import { SwitchRow } from '@/components/ui/switch-row';
import { KIND_COLORS } from '@/constants/theme';
import { getLeafState } from '@/domain/leaves/lifecycle';
import { getRecurrence, listUpcomingOccurrences } from '@/domain/leaves/recurrence';
import { formatDateValue } from '@/domain/time/date-format';
import { createDateValue } from '@/domain/time/date-value';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useRequirePro } from '@/hooks/use-require-pro';
import { useSetting } from '@/hooks/use-setting';
import { useWorkflow } from '@/hooks/use-workflow';
import type { GrantedLeafView } from '@/workflows/leaves/leaf-queries';
import { setAutoArchiveDisabled } from '@/workflows/leaves/schedule-commands';

/** "Remind me", "Skip once" and "Keep", which an archived leaf does not have. */
export function ScheduleControls({ view }: { view: GrantedLeafView }): ReactNode {
  const { leaf } = view;
  const time = useCurrentTime();
  const isPro = useSetting('isPro');
  const requirePro = useRequirePro();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [startSetDisabled] = useAction(useWorkflow(setAutoArchiveDisabled));
  const isActive = getLeafState(leaf, time.now) !== 'archived';
  const openSheet = (): void => setIsSheetOpen(isActive && requirePro('reminders'));
  useNotificationAction(leaf, openSheet);
  if (!isActive) return null;

  const fireAt = leaf.customReminderAt ?? time.now;
  const hasReminder = isPro && fireAt > time.now;
  const recurrence = getRecurrence(leaf);
  const occurrences = recurrence ? listUpcomingOccurrences(recurrence, time.now, 2) : [];
  return (
    <>
      <SettingsGroup>
        <SettingsRow
          icon={BellIcon}
          iconColor={KIND_COLORS.recipe}
          label="Remind me"
          value={
            hasReminder ? formatDateValue(createDateValue(fireAt, time.timeZone), time) : undefined
          }
          hasProTag={!isPro}
          onPress={openSheet}
        />
        {leaf.kind === 'event' && occurrences.length === 2 && (
          <SkipOccurrenceRow leaf={leaf} current={occurrences[0]} next={occurrences[1]} />
        )}
        {(leaf.archiveReason === 'inactive' || leaf.isAutoArchiveDisabled) && (
          <SwitchRow
            icon={PinIcon}
            iconColor={KIND_COLORS.note}
            label="Keep"
            description="Stays even if unopened"
            value={leaf.isAutoArchiveDisabled}
            onValueChange={(isDisabled) => startSetDisabled(leaf.id, isDisabled)}
          />
        )}
      </SettingsGroup>
      <ReminderSheet view={view} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
