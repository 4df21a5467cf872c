import { useAction } from '@/components/feedback/use-action';
import { showToast } from '@/components/ui/toast';
import { useWorkflow } from '@/hooks/use-workflow';
import { restorePurchases } from '@/workflows/billing';

export function useRestorePurchases(): [startRestore: () => void, isRestoring: boolean] {
  const runRestore = useWorkflow(restorePurchases);
  return useAction(async () => {
    const purchaseType = await runRestore();
    showToast(
      purchaseType === 'none'
        ? { type: 'info', message: 'This store account has no Pro purchase.' }
        : { message: 'Your Pro purchase is restored.' },
    );
  });
}
