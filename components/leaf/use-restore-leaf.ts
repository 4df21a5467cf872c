import { useAction } from '@/components/feedback/use-action';
import type { ButtonAction } from '@/components/ui/button-props';
import { showToast } from '@/components/ui/toast';
import { useWorkflow } from '@/hooks/use-workflow';
import { restoreLeaf } from '@/workflows/leaves/leaf-commands';

export function useRestoreLeaf(leafId: string, toastAction?: ButtonAction): () => void {
  const runRestoreLeaf = useWorkflow(restoreLeaf);
  const [startRestore] = useAction(async () => {
    await runRestoreLeaf(leafId);
    showToast({ message: 'Back on its branch', action: toastAction });
  });
  return startRestore;
}
