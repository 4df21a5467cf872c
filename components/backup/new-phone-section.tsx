import { SmartphoneIcon } from '@solar-icons/react-native/bold/smartphone';
import type { ReactNode } from 'react';

import { DEVICE_NAME } from '@/components/backup/device-name';
import { SettingsGroup } from '@/components/ui/settings-group';
import { SettingsRow } from '@/components/ui/settings-row';
import { SwitchRow } from '@/components/ui/switch-row';
import { useServices } from '@/hooks/use-services';
import { useSetting } from '@/hooks/use-setting';
import { useUpdateSettings } from '@/hooks/use-update-settings';

export function NewPhoneSection(): ReactNode {
  const { deviceBackup } = useServices();
  const updateSettings = useUpdateSettings();
  const isEnabled = useSetting('isDeviceBackupEnabled') ?? false;

  if (deviceBackup === null) {
    return (
      <SettingsGroup
        title="A new phone"
        footnote="Leaves are never in a cloud backup. If you lose this phone, only a backup file brings them back."
      >
        <SettingsRow
          label="Leaves move by direct transfer"
          description="Copy your apps from this phone when you set up the next"
          icon={SmartphoneIcon}
        />
      </SettingsGroup>
    );
  }
  const footnote = isEnabled
    ? 'Your leaves, private ones too, are stored where that backup is, such as iCloud.'
    : `While this is off, only a backup file brings your leaves to a new ${DEVICE_NAME}.`;
  return (
    <SettingsGroup title={`A new ${DEVICE_NAME}`} footnote={footnote}>
      <SwitchRow
        label={`Include in ${DEVICE_NAME} backup`}
        icon={SmartphoneIcon}
        value={isEnabled}
        onValueChange={(isDeviceBackupEnabled) => updateSettings({ isDeviceBackupEnabled })}
      />
    </SettingsGroup>
  );
}
