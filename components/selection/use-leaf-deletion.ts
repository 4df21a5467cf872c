import { useAction } from '@/components/feedback/use-action';
import type { ConfirmationOptions } from '@/components/ui/confirmation-dialog';
import { useConfirmation } from '@/components/ui/confirmation-provider';
import { showToast } from '@/components/ui/toast';
import { formatCount, formatLeafCount } from '@/domain/presentation/text-format';
import { useWorkflow } from '@/hooks/use-workflow';
import { deleteLeaves, undoDeletion } from '@/workflows/leaves/delete-leaf';
import { countMissingOriginals, deleteLeafOriginals } from '@/workflows/leaves/leaf-originals';

/** Resolves to false when the user cancels. */
type RequestDeletion = (
  leafIds: string[],
  options?: { includesOriginals?: boolean },
) => Promise<boolean>;

function createLastCopyConfirmation(leafCount: number, missingCount: number): ConfirmationOptions {
  const subject = leafCount === 1 ? 'the original' : `${missingCount} of the originals`;
  return {
    title: missingCount === 1 ? 'Delete the only copy?' : 'Delete the only copies?',
    message: `Nableaf can’t find ${subject} in your photos, so there may be no other copy.`,
    confirmLabel: 'Delete anyway',
    isDestructive: true,
  };
}

/** The one path by which the user deletes leaves. It asks before an only copy, and offers undo. */
export function useLeafDeletion(): RequestDeletion {
  const requestConfirmation = useConfirmation();
  const getMissingCount = useWorkflow(countMissingOriginals);
  const runOriginalDeletion = useWorkflow(deleteLeafOriginals);
  const runDeletion = useWorkflow(deleteLeaves);
  const [startUndo] = useAction(useWorkflow(undoDeletion));

  return async (leafIds, { includesOriginals = false } = {}) => {
    const missingCount = await getMissingCount(leafIds);
    const confirmation = createLastCopyConfirmation(leafIds.length, missingCount);
    if (missingCount > 0 && !(await requestConfirmation(confirmation))) return false;
    const originalCount = includesOriginals ? await runOriginalDeletion(leafIds) : 0;
    if (originalCount === null) return false;

    await runDeletion(leafIds);
    const leafText = leafIds.length === 1 ? 'Leaf' : formatLeafCount(leafIds.length);
    const originalText = includesOriginals ? ` and ${formatCount(originalCount, 'original')}` : '';
    showToast({
      message: `${leafText}${originalText} deleted`,
      action: { label: 'Undo', onPress: () => startUndo(leafIds) },
    });
    return true;
  };
}
