import { useAction } from '@/components/feedback/use-action';
import { useOpenSettingsAction } from '@/components/feedback/use-open-settings-action';
import { showToast } from '@/components/ui/toast';
import { formatTimestamp } from '@/domain/time/relative-time';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useWorkflow } from '@/hooks/use-workflow';
import {
  useRequestNotificationPermissionMutation,
  useGetPermissionsQuery,
} from '@/store/api/permission-api';
import { setCustomReminder } from '@/workflows/leaves/schedule-commands';

/** The returned function sets the leaf's reminder, or removes it when `fireAt` is null. */
export function useCustomReminder(leafId: string): (fireAt: number | null) => void {
  const time = useCurrentTime();
  const saveReminder = useWorkflow(setCustomReminder);
  const { data: permissions } = useGetPermissionsQuery();
  const [requestPermission] = useRequestNotificationPermissionMutation();
  const openSettingsAction = useOpenSettingsAction();

  const [startSave] = useAction(async (fireAt: number | null) => {
    await saveReminder(leafId, fireAt);
    if (fireAt === null) return showToast({ message: 'Reminder removed' });
    // After a refusal the app never prompts again.
    const isGranted =
      permissions?.notifications !== 'denied' && (await requestPermission().unwrap()) === 'granted';
    if (isGranted)
      return showToast({ message: `You’ll be reminded ${formatTimestamp(fireAt, time)}` });
    const message = 'Allow notifications to get this reminder.';
    showToast({ type: 'error', message, action: openSettingsAction });
  });
  return startSave;
}
