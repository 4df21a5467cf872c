import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { PassphraseField } from '@/components/backup/passphrase-field';
import { useAction } from '@/components/feedback/use-action';
import { AppText } from '@/components/ui/app-text';
import { PrimaryButton } from '@/components/ui/primary-button';
import { Sheet } from '@/components/ui/sheet';
import { TextButton } from '@/components/ui/text-button';
import type { Encryption } from '@/domain/backup/backup-format';
import { useWorkflow } from '@/hooks/use-workflow';
import type { Cipher } from '@/services/cipher';
import { unlockBackup } from '@/workflows/backup/backup-encryption';

interface UnlockBackupSheetProps {
  encryption: Encryption;
  /** Receives null when the user skips the private leaves. */
  onRestore: (cipher: Cipher | null) => void;
  onClose: () => void;
}

/** Open while it is mounted. */
export function UnlockBackupSheet({
  encryption,
  onRestore,
  onClose,
}: UnlockBackupSheetProps): ReactNode {
  const runUnlock = useWorkflow(unlockBackup);
  const { control, handleSubmit, setError } = useForm({ defaultValues: { passphrase: '' } });
  const [startUnlock, isUnlocking] = useAction(() =>
    handleSubmit(async ({ passphrase }) => {
      if (passphrase === '') return setError('passphrase', { message: 'Enter the passphrase.' });
      const cipher = await runUnlock(encryption, passphrase);
      if (cipher !== null) return onRestore(cipher);
      setError('passphrase', {
        message: 'That isn’t this backup’s passphrase. Nothing was changed.',
      });
    })(),
  );

  // A check cannot be cancelled, and would start the restore after the sheet had closed.
  function requestClose(): void {
    if (!isUnlocking) onClose();
  }

  const footer = (
    <>
      <PrimaryButton label="Restore everything" isLoading={isUnlocking} onPress={startUnlock} />
      <TextButton
        label="Skip private leaves"
        isDisabled={isUnlocking}
        onPress={() => onRestore(null)}
      />
    </>
  );
  return (
    <Sheet
      isOpen
      title="This backup has private leaves"
      onClose={requestClose}
      canDragToClose={false}
      footer={footer}
    >
      <AppText color="textSecondary">
        They need the passphrase you chose when you saved it. You can skip them now and restore them
        later.
      </AppText>
      <PassphraseField
        control={control}
        name="passphrase"
        label="Passphrase"
        autoFocus
        autoComplete="current-password"
        returnKeyType="done"
        onSubmitEditing={() => startUnlock()}
      />
    </Sheet>
  );
}
