import type { ReactNode } from 'react';

import { DEVICE_NAME } from '@/components/backup/device-name';
import { StatusRow } from '@/components/home/status-row';
import { useConfirmation } from '@/components/ui/confirmation-provider';
import { showToast } from '@/components/ui/toast';
import { useServices } from '@/hooks/use-services';
import { useSetting } from '@/hooks/use-setting';
import { useUpdateSettings } from '@/hooks/use-update-settings';
import { useIsDeviceBackupPromptDueQuery } from '@/store/api/leaf-api';

/** Stays on Home until it is answered, and is then never shown again. */
export function DeviceBackupPrompt(): ReactNode {
  const { deviceBackup } = useServices();
  const updateSettings = useUpdateSettings();
  const requestConfirmation = useConfirmation();
  const isUnanswered = useSetting('isDeviceBackupEnabled') === null && deviceBackup !== null;
  const { data: isDue } = useIsDeviceBackupPromptDueQuery(undefined, { skip: !isUnanswered });
  if (!isUnanswered || !isDue) return null;

  async function askUser(): Promise<void> {
    const isDeviceBackupEnabled = await requestConfirmation({
      title: `Include leaves in your ${DEVICE_NAME} backup?`,
      message: `They would move to your next ${DEVICE_NAME}, private ones too, and be stored where that backup is, such as iCloud.`,
      confirmLabel: 'Include them',
      cancelLabel: 'Keep them out',
    });
    updateSettings({ isDeviceBackupEnabled });
    const result = isDeviceBackupEnabled ? 'will be in' : 'stay out of';
    showToast({ message: `Leaves ${result} your ${DEVICE_NAME} backup. Change this in Settings.` });
  }

  return <StatusRow label="Back up your leaves?" onPress={askUser} />;
}
