import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LinkRow } from '@/components/leaf-detail/kinds/link-row';
import { useLeafRemoval } from '@/components/leaf-detail/use-leaf-removal';
import { PriceWatchPanel } from '@/components/price-watch/price-watch-panel';
import { SecondaryButton } from '@/components/ui/secondary-button';
import { SPACING } from '@/constants/theme';
import type { LeafOfKind } from '@/domain/leaves/leaf';
import { getLeafState } from '@/domain/leaves/lifecycle';
import { useTimeSelector } from '@/hooks/use-time-selector';
import { restoreLeaf } from '@/workflows/leaves/leaf-commands';
import { resolveProduct } from '@/workflows/product-resolution';

export function ProductDetails({ leaf }: { leaf: LeafOfKind<'product'> }): ReactNode {
  const isActive = useTimeSelector(({ now }) => getLeafState(leaf, now) !== 'archived');
  const startResolve = useLeafRemoval(resolveProduct, restoreLeaf, 'Taken off your wishlist');
  return (
    <>
      <LinkRow url={leaf.fields.storeUrl} kind={leaf.kind} />
      {isActive && <PriceWatchPanel leaf={leaf} />}
      {isActive && (
        <View style={styles.buttons}>
          <SecondaryButton
            label="Bought it"
            onPress={() => startResolve(leaf.id, 'purchased')}
            style={styles.button}
          />
          <SecondaryButton
            label="Don’t want it"
            onPress={() => startResolve(leaf.id, 'declined')}
            style={styles.button}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: '45%' },
});
