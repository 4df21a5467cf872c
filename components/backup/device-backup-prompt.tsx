import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DEVICE_NAME } from '@/components/backup/device-name';
import { NoticeBanner } from '@/components/ui/notice-banner';
import { showToast } from '@/components/ui/toast';
import { SPACING } from '@/constants/theme';
import { useServices } from '@/hooks/use-services';
import { useSetting } from '@/hooks/use-setting';
import { useUpdateSettings } from '@/hooks/use-update-settings';
import { useIsDeviceBackupPromptDueQuery } from '@/store/api/backup-api';

/** Stays on Home until it is answered, and is then never shown again. */
export function DeviceBackupPrompt(): ReactNode {
  const { deviceBackup } = useServices();
  const updateSettings = useUpdateSettings();
  const isUnanswered = useSetting('isDeviceBackupEnabled') === null && deviceBackup !== null;
  const { data: isDue } = useIsDeviceBackupPromptDueQuery(undefined, { skip: !isUnanswered });
  if (!isUnanswered || !isDue) return null;

  function saveAnswer(isDeviceBackupEnabled: boolean): void {
    updateSettings({ isDeviceBackupEnabled });
    const result = isDeviceBackupEnabled ? 'will be in' : 'stay out of';
    showToast({ message: `Leaves ${result} your ${DEVICE_NAME} backup. Change this in Settings.` });
  }

  return (
    <View style={styles.prompt}>
      <NoticeBanner
        title={`Include leaves in your ${DEVICE_NAME} backup?`}
        message={`They would move to your next ${DEVICE_NAME}, private ones too, and be stored where that backup is, such as iCloud.`}
        action={{ label: 'Include them', onPress: () => saveAnswer(true) }}
        onDismiss={() => saveAnswer(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { marginBottom: SPACING.gap },
});
