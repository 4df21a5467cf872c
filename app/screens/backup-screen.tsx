import { LockKeyholeUnlockedIcon } from '@solar-icons/react-native/bold/lock-keyhole-unlocked';
import { RestartIcon } from '@solar-icons/react-native/bold/restart';
import type { ReactNode } from 'react';

import { MascotHeading } from '@/components/mascot/mascot-heading';
import { BackupFooter } from '@/components/settings/backup-footer';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollScreen } from '@/components/ui/scroll-screen';
import { SettingsGroup } from '@/components/ui/settings-group';
import { SettingsRow } from '@/components/ui/settings-row';
import type { RootScreenProps } from '@/constants/routes';
import { KIND_COLORS } from '@/constants/theme';

export function BackupScreen({ navigation }: RootScreenProps<'Backup'>): ReactNode {
  return (
    <ScrollScreen
      header={<ScreenHeader title="Backup" onBack={navigation.goBack} />}
      footer={<BackupFooter />}
    >
      <MascotHeading
        title="Keep a copy"
        message="Your leaves are only on this device, and not in its cloud backup."
      />
      <SettingsGroup>
        <SettingsRow
          label="The file isn’t encrypted"
          description="It holds your private leaves too, so keep it safe"
          icon={LockKeyholeUnlockedIcon}
          iconColor={KIND_COLORS.recipe}
        />
        <SettingsRow
          label="Restoring deletes nothing"
          description="It adds the leaves and images that are missing"
          icon={RestartIcon}
          iconColor={KIND_COLORS.place}
        />
      </SettingsGroup>
    </ScrollScreen>
  );
}
