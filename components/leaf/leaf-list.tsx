import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LeafCard } from '@/components/leaf/leaf-card';
import { SelectableHeading } from '@/components/selection/selectable-heading';
import { SelectableLeaves } from '@/components/selection/selectable-leaves';
import { SPACING } from '@/constants/theme';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { formatLeafCount } from '@/domain/presentation/text-format';
import { useBottomInset } from '@/hooks/use-bottom-inset';

/** By default FlashList anchors the first visible row, which hides a leaf inserted above it. */
export const UNANCHORED_SCROLL = { disabled: true };
export const LEAF_CARD_GAP = 10;

interface LeafListProps<Item extends LeafSummary> {
  leaves: readonly Item[];
  header?: ReactElement;
  /** Shown below the header when there are no leaves. */
  empty?: ReactElement;
  /** Replaces the default `LeafCard`. */
  renderLeaf?: (leaf: Item) => ReactElement;
}

/** Fills a `Screen`. It adds the page gutter, also around `header` and `empty`. */
export function LeafList<Item extends LeafSummary>({
  leaves,
  header,
  empty,
  renderLeaf = (leaf) => <LeafCard leaf={leaf} />,
}: LeafListProps<Item>): ReactNode {
  const paddingBottom = useBottomInset();
  return (
    <SelectableLeaves leaves={leaves}>
      <FlashList
        data={leaves}
        keyExtractor={(leaf) => leaf.id}
        renderItem={({ item }) => <View style={styles.row}>{renderLeaf(item)}</View>}
        ListHeaderComponent={
          <>
            {header && <View style={styles.header}>{header}</View>}
            {leaves.length > 1 && (
              <View style={styles.row}>
                <SelectableHeading title={formatLeafCount(leaves.length)} />
              </View>
            )}
          </>
        }
        ListEmptyComponent={empty}
        maintainVisibleContentPosition={UNANCHORED_SCROLL}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: SPACING.md, paddingBottom }}
      />
    </SelectableLeaves>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.md },
  row: { paddingBottom: LEAF_CARD_GAP },
});
