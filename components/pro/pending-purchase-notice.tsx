import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';
import { isPurchasePending } from '@/domain/pending-purchase';
import { useAppSelector } from '@/hooks/use-app-selector';

export function PendingPurchaseNotice(): ReactNode {
  const isPending = useAppSelector(({ settings, time }) =>
    isPurchasePending(settings.pendingPurchaseAt, time.now),
  );
  return (
    isPending && (
      <AppText accessibilityRole="alert" variant="captionStrong" tone="due" align="center">
        Waiting for approval or payment. Your purchase unlocks when the store confirms it.
      </AppText>
    )
  );
}
