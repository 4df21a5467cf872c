import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { useDiscardConfirmation } from '@/components/editor/use-discard-confirmation';
import { useAction } from '@/components/feedback/use-action';
import { PrimaryButton } from '@/components/ui/primary-button';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { getBranchNameError, type Branch } from '@/domain/branches/branch';
import { useListBranchesQuery } from '@/store/api/leaf-api';

interface BranchNameSheetProps {
  /** The branch to rename. Omitted for a new one. */
  branch?: Pick<Branch, 'id' | 'name'>;
  submitLabel: string;
  /** Receives a valid name. The sheet closes when it resolves. */
  onSubmit: (name: string) => Promise<unknown>;
  onClose: () => void;
}

/** Open while it is mounted. */
export function BranchNameSheet(props: BranchNameSheetProps): ReactNode {
  const { branch, submitLabel, onSubmit, onClose } = props;
  const confirmDiscard = useDiscardConfirmation();
  const { data: branches = [] } = useListBranchesQuery();
  const otherBranches = branches.filter(({ id }) => id !== branch?.id);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { name: branch?.name ?? '' },
  });
  const [submitName, isSubmitting] = useAction(() =>
    handleSubmit(async ({ name }) => {
      await onSubmit(name);
      onClose();
    })(),
  );
  const [requestClose] = useAction(async () => {
    if (!formState.isDirty || (await confirmDiscard())) onClose();
  });

  return (
    <Sheet
      isOpen
      title={branch ? 'Rename branch' : 'New branch'}
      onClose={requestClose}
      canDragToClose={!formState.isDirty}
      footer={<PrimaryButton label={submitLabel} isLoading={isSubmitting} onPress={submitName} />}
    >
      <Controller
        control={control}
        name="name"
        rules={{ validate: (name) => getBranchNameError(name, otherBranches) ?? true }}
        render={({ field, fieldState }) => (
          <TextField
            autoFocus
            label="Branch name"
            placeholder="Passwords, Gift ideas…"
            returnKeyType="done"
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
            onSubmitEditing={() => submitName()}
          />
        )}
      />
    </Sheet>
  );
}
