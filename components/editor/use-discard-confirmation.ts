import { useConfirmation } from '@/components/ui/confirmation-provider';

/** The returned function resolves to true when the user agrees to lose unsaved input. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const requestConfirmation = useConfirmation();
  return () =>
    requestConfirmation({
      title: 'Discard your changes?',
      message: 'What you changed here hasn’t been saved.',
      confirmLabel: 'Discard changes',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
}
