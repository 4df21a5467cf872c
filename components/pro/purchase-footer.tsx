import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAction } from '@/components/feedback/use-action';
import { PRODUCT_TEXT } from '@/components/pro/product-text';
import { AppText } from '@/components/ui/app-text';
import { PrimaryButton } from '@/components/ui/primary-button';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { SPACING } from '@/constants/theme';
import { useWorkflow } from '@/hooks/use-workflow';
import type { BillingProduct } from '@/services/billing';
import { purchaseProduct } from '@/workflows/billing';

export function PurchaseFooter({ product }: { product: BillingProduct }): ReactNode {
  const runPurchase = useWorkflow(purchaseProduct);
  const [isPending, setIsPending] = useState(false);
  const [startPurchase, isPurchasing] = useAction(async () => {
    setIsPending(false);
    setIsPending((await runPurchase(product.id)) === 'pending');
  });
  const { getActionLabel, terms } = PRODUCT_TEXT[product.id];
  const actionLabel = getActionLabel(product.displayPrice);
  return (
    <ScreenFooter>
      <View style={styles.content}>
        <PrimaryButton
          label={isPurchasing ? 'Waiting for the store' : actionLabel}
          accessibilityLabel={actionLabel}
          isLoading={isPurchasing}
          onPress={startPurchase}
        />
        {isPending ? (
          <AppText accessibilityRole="alert" variant="captionStrong" tone="due" align="center">
            Waiting for approval or payment.
          </AppText>
        ) : (
          <AppText variant="caption" color="textSecondary" align="center">
            {terms}
          </AppText>
        )}
      </View>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm },
});
