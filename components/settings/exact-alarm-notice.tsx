import { AlarmIcon } from '@solar-icons/react-native/bold/alarm';
import type { ReactNode } from 'react';

import { useAction } from '@/components/feedback/use-action';
import { NoticeBanner } from '@/components/ui/notice-banner';
import { useWorkflow } from '@/hooks/use-workflow';
import { useCanScheduleExactAlarmsQuery } from '@/store/api/device-api';
import { requestExactAlarms } from '@/workflows/reminders/reconcile-notifications';

/** Renders only on Android 12 and later, until the user allows exact alarms. */
export function ExactAlarmNotice(): ReactNode {
  const { data: canScheduleExactAlarms = true, refetch } = useCanScheduleExactAlarmsQuery();
  const requestPermission = useWorkflow(requestExactAlarms);
  const [startRequest] = useAction(async () => {
    await requestPermission();
    await refetch();
  });
  if (canScheduleExactAlarms) return null;
  return (
    <NoticeBanner
      tone="due"
      icon={AlarmIcon}
      title="Reminders may arrive late"
      message="Allow “Alarms and reminders” so that they come on the minute."
      action={{ label: 'Allow alarms', onPress: startRequest }}
    />
  );
}
