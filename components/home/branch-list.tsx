import { type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BranchCell, BranchRow, BranchRowsContext } from '@/components/home/branch-row';
import { BranchEnd, BranchSegment } from '@/components/home/branch-segment';
import { MascotHeader } from '@/components/home/mascot-header';
import { LeafSectionList } from '@/components/leaf/leaf-section-list';
import { SPACING } from '@/constants/theme';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { getHomeSectionTitle, type SectionRow } from '@/domain/presentation/leaf-sections';
import { useSectionRows } from '@/hooks/use-section-rows';

function renderRow({ item, index }: ListRenderItemInfo<SectionRow>): ReactElement {
  return <BranchRow row={item} isFirst={index === 0} />;
}

interface BranchListProps {
  leaves: readonly LeafSummary[];
  /** Shown between the mascot and the first section. */
  banners: ReactNode;
  footer: ReactNode;
}

export function BranchList({ leaves, banners, footer }: BranchListProps): ReactNode {
  const rows = useSectionRows(leaves, getHomeSectionTitle);
  return (
    <BranchRowsContext value={rows}>
      <LeafSectionList
        data={rows}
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
      />
    </BranchRowsContext>
  );
}

const styles = StyleSheet.create({
  banners: { paddingTop: SPACING.xs },
  footer: { paddingHorizontal: SPACING.md },
});
