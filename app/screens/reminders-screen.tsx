import type { ReactNode } from 'react';

import { ProGate } from '@/components/pro/pro-gate';
import { NotificationGate } from '@/components/settings/notification-gate';
import { ReminderSwitches } from '@/components/settings/reminder-switches';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollScreen } from '@/components/ui/scroll-screen';

export function RemindersScreen(): ReactNode {
  return (
    <ScrollScreen header={<ScreenHeader title="Reminders" />}>
      <ProGate feature="reminders">
        <NotificationGate>
          <ReminderSwitches />
        </NotificationGate>
      </ProGate>
    </ScrollScreen>
  );
}
