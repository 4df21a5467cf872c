import { BagCheckIcon } from '@solar-icons/react-native/bold/bag-check';
import { WalletIcon } from '@solar-icons/react-native/bold/wallet';
import { CheckCircleIcon } from '@solar-icons/react-native/linear/check-circle';
import { useState, type ReactElement, type ReactNode } from 'react';

import type { CollectionProps } from '@/components/collections/collection-props';
import { ProductTotals } from '@/components/collections/product-totals';
import { useAction } from '@/components/feedback/use-action';
import { CardAction } from '@/components/leaf/card-action';
import { LeafCard } from '@/components/leaf/leaf-card';
import { LeafList } from '@/components/leaf/leaf-list';
import { ActionSheet, type SheetAction } from '@/components/ui/action-sheet';
import { showToast } from '@/components/ui/toast';
import { KIND_COLORS } from '@/constants/theme';
import { formatProductPrice, getVisibleFields } from '@/domain/collections';
import type { LeafSummary } from '@/domain/leaf-summary';
import { formatTimeSince } from '@/domain/relative-time';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useWorkflow } from '@/hooks/use-workflow';
import { restoreLeaf } from '@/workflows/leaves/leaf-commands';
import { resolveProduct, type ProductResolution } from '@/workflows/products/resolve-product';

interface ProductListProps extends CollectionProps {
  /** The total also counts the products among these that are on other branches. */
  activeLeaves: readonly LeafSummary[];
}

export function ProductList({ leaves, empty, activeLeaves }: ProductListProps): ReactNode {
  const time = useCurrentTime();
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

  function renderLeaf(leaf: LeafSummary): ReactElement {
    const fields = getVisibleFields(leaf, 'product');
    if (fields === null) return <LeafCard leaf={leaf} />;
    return (
      <LeafCard
        leaf={leaf}
        subtitle={`Caught ${formatTimeSince(leaf.importedAt, time)}`}
        status={formatProductPrice(fields, time.locale)}
        trailing={
          <CardAction
            icon={CheckCircleIcon}
            label="Decide"
            leafTitle={leaf.title}
            onPress={() => setSelectedLeaf(leaf)}
          />
        }
      />
    );
  }

  const products = activeLeaves.filter((leaf) => leaf.kind === 'product');
  const header = <ProductTotals products={products} listedCount={leaves.length} />;
  return (
    <>
      <LeafList leaves={leaves} header={header} empty={empty} renderLeaf={renderLeaf} />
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
