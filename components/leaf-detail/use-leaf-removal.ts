import { useAction } from '@/components/feedback/use-action';
import { showToast } from '@/components/ui/toast';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useWorkflow } from '@/hooks/use-workflow';
import type { Workflow } from '@/store/run-workflow';

/** The returned function runs `workflow`, leaves the screen and offers `undoWorkflow` in a toast. */
export function useLeafRemoval<Rest extends unknown[]>(
  workflow: Workflow<[leafId: string, ...rest: Rest], Promise<void>>,
  undoWorkflow: Workflow<[leafId: string], Promise<void>>,
  message: string,
): (leafId: string, ...rest: Rest) => void {
  const navigation = useAppNavigation();
  const removeLeaf = useWorkflow(workflow);
  const [startUndo] = useAction(useWorkflow(undoWorkflow));
  const [startRemoval] = useAction(async (leafId: string, ...rest: Rest) => {
    await removeLeaf(leafId, ...rest);
    navigation.goBack();
    showToast({ message, action: { label: 'Undo', onPress: () => startUndo(leafId) } });
  });
  return startRemoval;
}
