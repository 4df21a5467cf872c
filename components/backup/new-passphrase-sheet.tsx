import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { PassphraseField } from '@/components/backup/passphrase-field';
import { AppText } from '@/components/ui/app-text';
import { PrimaryButton } from '@/components/ui/primary-button';
import { Sheet } from '@/components/ui/sheet';
import { newPassphraseSchema } from '@/domain/backup/passphrase';

interface NewPassphraseSheetProps {
  isOpen: boolean;
  onSubmit: (passphrase: string) => void;
  onClose: () => void;
}

/** Keeps what was typed while it is mounted, so that closing it by accident loses nothing. */
export function NewPassphraseSheet({
  onSubmit,
  ...sheetProps
}: NewPassphraseSheetProps): ReactNode {
  const { control, handleSubmit, setFocus } = useForm({
    defaultValues: { passphrase: '', confirmation: '' },
    resolver: zodResolver(newPassphraseSchema),
  });
  const submitForm = (): void => void handleSubmit(({ passphrase }) => onSubmit(passphrase))();

  return (
    <Sheet
      {...sheetProps}
      title="Protect your private leaves"
      footer={<PrimaryButton label="Encrypt and save" onPress={submitForm} />}
    >
      <AppText color="textSecondary">
        Choose a few unrelated words. Without them, nobody can restore the private leaves in this
        backup, and we can’t recover them for you.
      </AppText>
      <PassphraseField
        control={control}
        name="passphrase"
        label="Passphrase"
        autoFocus
        autoComplete="new-password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('confirmation')}
      />
      <PassphraseField
        control={control}
        name="confirmation"
        label="Passphrase again"
        autoComplete="new-password"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}
