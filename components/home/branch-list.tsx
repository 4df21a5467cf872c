import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BranchCell, BranchRow, BranchRowsContext } from '@/components/home/branch-row';
import { BranchEnd, BranchSegment } from '@/components/home/branch-segment';
import { MascotHeader } from '@/components/home/mascot-header';
import { UNANCHORED_SCROLL } from '@/components/leaf/leaf-list';
import { useTabBarClearance } from '@/components/ui/tab-bar';
import { CONTENT_COLUMN, SPACING } from '@/constants/theme';
import { getHomeSectionTitle, type SectionRow } from '@/domain/leaf-sections';
import type { LeafSummary } from '@/domain/leaf-summary';
import { useSectionRows } from '@/hooks/use-section-rows';

function renderRow({ item }: ListRenderItemInfo<SectionRow>): ReactElement {
  return <BranchRow row={item} />;
}

interface BranchListProps {
  leaves: readonly LeafSummary[];
  /** Shown between the mascot and the first section. */
  banners: ReactNode;
  footer: ReactNode;
}

export function BranchList({ leaves, banners, footer }: BranchListProps): ReactNode {
  const listRef = useRef<FlashListRef<SectionRow>>(null);
  useScrollToTop(listRef);
  const rows = useSectionRows(leaves, getHomeSectionTitle);
  const paddingBottom = useTabBarClearance();
  return (
    <BranchRowsContext value={rows}>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={renderRow}
        CellRendererComponent={BranchCell}
        ListHeaderComponent={
          <>
            <MascotHeader leaves={leaves} />
            <BranchSegment style={styles.banners}>{banners}</BranchSegment>
          </>
        }
        ListFooterComponent={
          <>
            <BranchEnd />
            <View style={styles.footer}>{footer}</View>
          </>
        }
        maintainVisibleContentPosition={UNANCHORED_SCROLL}
        contentContainerStyle={{ ...CONTENT_COLUMN, paddingBottom }}
      />
    </BranchRowsContext>
  );
}

const styles = StyleSheet.create({
  banners: { paddingTop: SPACING.xs },
  footer: { paddingHorizontal: SPACING.md },
});
