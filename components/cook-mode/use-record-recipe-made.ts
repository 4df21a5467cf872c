import { showToast } from '@/components/ui/toast';
import { useWorkflow } from '@/hooks/use-workflow';
import { markRecipeMade } from '@/workflows/leaves/leaf-commands';
import { requestReviewIfDue } from '@/workflows/review-prompt';

export function useRecordRecipeMade(): (leafId: string) => Promise<void> {
  const runMarkRecipeMade = useWorkflow(markRecipeMade);
  const requestReview = useWorkflow(requestReviewIfDue);
  return async (leafId) => {
    await runMarkRecipeMade(leafId);
    showToast({ message: 'Counted in your cookbook' });
    void requestReview();
  };
}
