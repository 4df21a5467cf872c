import { useAction } from '@/components/feedback/use-action';
import { showToast } from '@/components/ui/toast';
import { formatLeafCount } from '@/domain/presentation/text-format';
import { useWorkflow } from '@/hooks/use-workflow';
import { changeLeaves, revertLeaves, type BatchChange } from '@/workflows/leaves/batch-commands';

type ApplyChange = (leafIds: string[], change: BatchChange) => Promise<void>;

const RESULT_TEXTS: Record<BatchChange['type'], string> = {
  keep: 'kept',
  move: 'moved',
  archive: 'fell to the ground',
};

/** The returned function changes the leaves, and offers one undo in a toast. */
export function useBatchChange(): ApplyChange {
  const runChange = useWorkflow(changeLeaves);
  const [startUndo] = useAction(useWorkflow(revertLeaves));
  return async (leafIds, change) => {
    const previousStates = await runChange(leafIds, change);
    showToast({
      message: `${formatLeafCount(previousStates.length)} ${RESULT_TEXTS[change.type]}`,
      action: { label: 'Undo', onPress: () => startUndo(previousStates) },
    });
  };
}
