import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { LeafCard } from '@/components/leaf/leaf-card';
import { LEAF_CARD_GAP, UNANCHORED_SCROLL } from '@/components/leaf/leaf-list';
import { SectionHeading } from '@/components/ui/section-heading';
import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/theme';
import { useListFreeArchivedLeavesQuery } from '@/store/api/archive-api';

/** The "Just fell" row: archived leaves that the free tier can still open. */
export function FreeArchivedLeaves(): ReactNode {
  const { data: leaves = [] } = useListFreeArchivedLeavesQuery();
  const contentWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 2 * SPACING.md;
  if (leaves.length === 0) return null;
  // Part of the next card shows that the row scrolls.
  const cardStyle =
    leaves.length === 1
      ? { width: contentWidth }
      : { width: contentWidth - SPACING.md, paddingEnd: LEAF_CARD_GAP };
  return (
    <View style={styles.section}>
      <SectionHeading title="Just fell" />
      <View style={styles.row}>
        <FlashList
          horizontal
          data={leaves}
          keyExtractor={(leaf) => leaf.id}
          renderItem={({ item }) => (
            <View style={cardStyle}>
              <LeafCard leaf={item} />
            </View>
          )}
          maintainVisibleContentPosition={UNANCHORED_SCROLL}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.rowContent}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  row: { marginHorizontal: -SPACING.md },
  rowContent: { paddingHorizontal: SPACING.md },
});
