import { ClockCircleIcon } from '@solar-icons/react-native/bold/clock-circle';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAction } from '@/components/feedback/use-action';
import { PRODUCT_TEXT } from '@/components/pro/product-text';
import { AppText } from '@/components/ui/app-text';
import { NoticeBanner } from '@/components/ui/notice-banner';
import { PrimaryButton } from '@/components/ui/primary-button';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { SPACING } from '@/constants/theme';
import { useWorkflow } from '@/hooks/use-workflow';
import type { BillingProduct } from '@/services/billing';
import { purchaseProduct } from '@/workflows/billing';

export function PurchaseFooter({ product }: { product: BillingProduct }): ReactNode {
  const purchase = useWorkflow(purchaseProduct);
  const [isPending, setIsPending] = useState(false);
  const [startPurchase, isPurchasing] = useAction(async () => {
    if ((await purchase(product.id)) === 'pending') setIsPending(true);
  });
  const { getActionLabel, terms } = PRODUCT_TEXT[product.id];
  return (
    <ScreenFooter>
      <View style={styles.content}>
        {isPending && (
          <NoticeBanner
            tone="due"
            icon={ClockCircleIcon}
            title="Waiting for approval or payment"
            message="Pro unlocks by itself once the store confirms."
          />
        )}
        <PrimaryButton
          label={getActionLabel(product.displayPrice)}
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
