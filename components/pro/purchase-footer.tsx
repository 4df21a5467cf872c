import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAction } from '@/components/feedback/use-action';
import { PendingPurchaseNotice } from '@/components/pro/pending-purchase-notice';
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
  const [startPurchase, isPurchasing] = useAction(() => runPurchase(product.id));
  const { getActionLabel, terms } = PRODUCT_TEXT[product.id];
  const actionLabel = getActionLabel(product.displayPrice);
  return (
    <ScreenFooter>
      <View style={styles.content}>
        <PendingPurchaseNotice />
        <PrimaryButton
          label={isPurchasing ? 'Waiting for the store' : actionLabel}
          accessibilityLabel={actionLabel}
          isLoading={isPurchasing}
          onPress={startPurchase}
        />
        <AppText variant="caption" color="textSecondary" align="center">
          {terms}
        </AppText>
      </View>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm },
});
