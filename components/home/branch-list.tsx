import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { createContext, useContext, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { BranchEnd, BranchSegment } from '@/components/home/branch-segment';
import { MascotHeader } from '@/components/home/mascot-header';
import { LeafCard } from '@/components/leaf/leaf-card';
import { LeafExitAnimation } from '@/components/leaf/leaf-exit-animation';
import { LEAF_CARD_GAP, UNANCHORED_SCROLL } from '@/components/leaf/leaf-list';
import { SectionHeading } from '@/components/ui/section-heading';
import { useTabBarClearance } from '@/components/ui/tab-bar';
import { CONTENT_COLUMN, SPACING } from '@/constants/theme';
import { getHomeSectionTitle, type SectionRow } from '@/domain/leaf-sections';
import type { LeafSummary } from '@/domain/leaf-summary';
import { getLeafState } from '@/domain/lifecycle';
import { useSectionRows } from '@/hooks/use-section-rows';
import { useTimeSelector } from '@/hooks/use-time-selector';

const RowsContext = createContext<SectionRow[]>([]);

/** Raises the cell of an exiting leaf, which would otherwise move behind the rows below it. */
function BranchCell({ index, style, ...viewProps }: ViewProps & { index: number }): ReactNode {
  const row = useContext(RowsContext).at(index);
  const isExiting = useTimeSelector(
    ({ now }) => row?.type === 'leaf' && getLeafState(row.leaf, now) === 'archived',
  );
  return <View {...viewProps} style={[style, isExiting && styles.raisedCell]} />;
}

function renderRow({ item: row }: ListRenderItemInfo<SectionRow>): ReactElement {
  if (row.type === 'heading') {
    return (
      <BranchSegment style={styles.heading}>
        <SectionHeading title={row.title} />
      </BranchSegment>
    );
  }
  return (
    <BranchSegment hasConnector style={styles.leaf}>
      <LeafExitAnimation leaf={row.leaf}>
        <LeafCard leaf={row.leaf} />
      </LeafExitAnimation>
    </BranchSegment>
  );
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
    <RowsContext value={rows}>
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
    </RowsContext>
  );
}

const styles = StyleSheet.create({
  raisedCell: { zIndex: 1 },
  banners: { paddingTop: SPACING.xs },
  heading: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  leaf: { paddingBottom: LEAF_CARD_GAP },
  footer: { paddingHorizontal: SPACING.md },
});
