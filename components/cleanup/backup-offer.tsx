import { useState, type PropsWithChildren, type ReactNode } from 'react';

import { NewPhoneSection } from '@/components/backup/new-phone-section';
import { CleanupPage } from '@/components/cleanup/cleanup-page';
import { MascotHeading } from '@/components/mascot/mascot-heading';
import { PrimaryButton } from '@/components/ui/primary-button';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { TextButton } from '@/components/ui/text-button';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useSetting } from '@/hooks/use-setting';

/** Offers a backup before `children`, unless the leaves are already in the device's backup. */
export function BackupOffer({ children }: PropsWithChildren): ReactNode {
  const navigation = useAppNavigation();
  const isDeviceBackupEnabled = useSetting('isDeviceBackupEnabled') ?? false;
  const [isAnswered, setIsAnswered] = useState(isDeviceBackupEnabled);
  // The share sheet reports no outcome, so only the user knows whether the file was saved.
  const [hasOpenedBackup, setHasOpenedBackup] = useState(false);
  if (isAnswered) return children;

  function openBackup(): void {
    setHasOpenedBackup(true);
    navigation.navigate('Backup');
  }

  const footer =
    isDeviceBackupEnabled || hasOpenedBackup ? (
      <ScreenFooter>
        <PrimaryButton label="Continue" onPress={() => setIsAnswered(true)} />
        <TextButton label="Save a backup file" onPress={openBackup} />
      </ScreenFooter>
    ) : (
      <ScreenFooter>
        <PrimaryButton label="Save a backup file" onPress={openBackup} />
        <TextButton label="Continue without a backup" onPress={() => setIsAnswered(true)} />
      </ScreenFooter>
    );
  return (
    <CleanupPage footer={footer}>
      <MascotHeading
        title="Back up first?"
        message="Once a screenshot leaves your photos, its leaf is the only copy."
      />
      <NewPhoneSection />
    </CleanupPage>
  );
}
