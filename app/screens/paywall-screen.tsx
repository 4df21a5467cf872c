import { useState, type ReactNode } from 'react';

import { PaywallHeadline } from '@/components/pro/paywall-headline';
import { ProBenefits } from '@/components/pro/pro-benefits';
import { ProductPicker } from '@/components/pro/product-picker';
import { ProductPlaceholder } from '@/components/pro/product-placeholder';
import { PurchaseFooter } from '@/components/pro/purchase-footer';
import { PurchaseTerms } from '@/components/pro/purchase-terms';
import { useCloseOnUpgrade } from '@/components/pro/use-close-on-upgrade';
import { useRestorePurchases } from '@/components/pro/use-restore-purchases';
import { NoticeBanner } from '@/components/ui/notice-banner';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollScreen } from '@/components/ui/scroll-screen';
import { TextButton } from '@/components/ui/text-button';
import type { RootScreenProps } from '@/constants/routes';
import { useSetting } from '@/hooks/use-setting';
import type { ProductId } from '@/services/billing';
import { useListProductsQuery } from '@/store/api/device-api';

export function PaywallScreen({ route }: RootScreenProps<'Paywall'>): ReactNode {
  const purchaseType = useSetting('purchaseType');
  const { data: allProducts = [], isFetching, refetch } = useListProductsQuery();
  const [selectedId, setSelectedId] = useState<ProductId>();
  const [startRestore, isRestoring] = useRestorePurchases();
  useCloseOnUpgrade();

  const products = allProducts.filter(({ id }) => id !== purchaseType);
  const product = products.find(({ id }) => id === selectedId) ?? products.at(0);
  return (
    <ScrollScreen
      header={
        <ScreenHeader
          isModal
          trailing={
            <TextButton
              label="Restore"
              accessibilityLabel="Restore purchases"
              isLoading={isRestoring}
              onPress={startRestore}
            />
          }
        />
      }
      footer={product && <PurchaseFooter product={product} />}
    >
      <PaywallHeadline feature={route.params?.feature} />
      {product ? (
        <ProductPicker products={products} selectedId={product.id} onSelect={setSelectedId} />
      ) : (
        <ProductPlaceholder isLoading={isFetching} onRetry={refetch} />
      )}
      {purchaseType === 'monthly' && (
        <NoticeBanner
          tone="due"
          message="Buying Lifetime doesn’t cancel your monthly subscription. Cancel it in the store afterwards."
        />
      )}
      <ProBenefits />
      <PurchaseTerms />
    </ScrollScreen>
  );
}
