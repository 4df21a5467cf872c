import { BagCheckIcon } from '@solar-icons/react-native/bold/bag-check';
import { WalletIcon } from '@solar-icons/react-native/bold/wallet';
import { useState, type ReactNode } from 'react';

import type { CollectionProps } from '@/components/collections/collection-props';
import { ProductCard } from '@/components/collections/product-card';
import { ProductTotals } from '@/components/collections/product-totals';
import { useAction } from '@/components/feedback/use-action';
import { LeafList } from '@/components/leaf/leaf-list';
import { ActionSheet, type SheetAction } from '@/components/ui/action-sheet';
import { showToast } from '@/components/ui/toast';
import { KIND_COLORS } from '@/constants/theme';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { useWorkflow } from '@/hooks/use-workflow';
import { restoreLeaf } from '@/workflows/leaves/leaf-commands';
import { resolveProduct, type ProductResolution } from '@/workflows/product-resolution';

export function ProductList({ leaves, empty }: CollectionProps): ReactNode {
  const [selectedLeaf, setSelectedLeaf] = useState<LeafSummary | null>(null);
  const runResolveProduct = useWorkflow(resolveProduct);
  const [startRestore] = useAction(useWorkflow(restoreLeaf));
  const [startResolve] = useAction(async (leafId: string, resolution: ProductResolution) => {
    await runResolveProduct(leafId, resolution);
    showToast({
      message: 'Taken off your wishlist',
      action: { label: 'Undo', onPress: () => startRestore(leafId) },
    });
  });

  function listActions({ id }: LeafSummary): SheetAction[] {
    return [
      {
        label: 'Bought it',
        icon: BagCheckIcon,
        iconColor: KIND_COLORS.product,
        onPress: () => startResolve(id, 'purchased'),
      },
      {
        label: 'Don’t want it',
        description: 'Its price counts as saved',
        icon: WalletIcon,
        onPress: () => startResolve(id, 'declined'),
      },
    ];
  }

  return (
    <>
      <LeafList
        leaves={leaves}
        header={<ProductTotals products={leaves} />}
        empty={empty}
        renderLeaf={(leaf) => <ProductCard leaf={leaf} onResolve={setSelectedLeaf} />}
      />
      {selectedLeaf && (
        <ActionSheet
          isOpen
          title={selectedLeaf.title}
          actions={listActions(selectedLeaf)}
          onClose={() => setSelectedLeaf(null)}
        />
      )}
    </>
  );
}
