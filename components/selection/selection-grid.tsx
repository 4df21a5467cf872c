import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { UNANCHORED_SCROLL } from '@/components/leaf/leaf-list';
import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/theme';

interface SelectionGridProps<Item> {
  items: readonly Item[];
  header?: ReactElement;
  renderItem: (item: Item) => ReactElement;
}

export function SelectionGrid<Item extends { id: string }>({
  items,
  header,
  renderItem,
}: SelectionGridProps<Item>): ReactNode {
  const isWide = useWindowDimensions().width >= MAX_CONTENT_WIDTH;
  return (
    <FlashList
      data={items}
      numColumns={isWide ? 4 : 3}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <View style={styles.cell}>{renderItem(item)}</View>}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.cell}
      maintainVisibleContentPosition={UNANCHORED_SCROLL}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gap, paddingBottom: SPACING.md },
  cell: { padding: SPACING.xs },
});
