import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { BranchSegment } from '@/components/home/branch-segment';
import { useDueCardAction } from '@/components/home/due-card-action';
import { CollapsingView } from '@/components/home/height-transitions';
import { LeafCard } from '@/components/leaf/leaf-card';
import { LeafExitAnimation } from '@/components/leaf/leaf-exit-animation';
import { LEAF_CARD_GAP } from '@/components/leaf/leaf-list';
import { SelectableHeading } from '@/components/selection/selectable-heading';
import { SectionHeading } from '@/components/ui/section-heading';
import { SPACING } from '@/constants/theme';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { isRowArchived, type SectionRow } from '@/domain/presentation/leaf-sections';
import { useTimeSelector } from '@/hooks/use-time-selector';

/** FlashList gives a cell its index, but not its row. */
export const BranchRowsContext = createContext<SectionRow[]>([]);
const IsExitingContext = createContext(false);

/** Raises the cell of an exiting row, which would otherwise move behind the rows below it. */
export function BranchCell({
  index,
  style,
  ...viewProps
}: ViewProps & { index: number }): ReactNode {
  const rows = use(BranchRowsContext);
  const isExiting = useTimeSelector(({ now }) => isRowArchived(rows, index, now));
  return (
    <IsExitingContext value={isExiting}>
      <View {...viewProps} style={[style, isExiting && styles.raisedCell]} />
    </IsExitingContext>
  );
}

function BranchCard({ leaf }: { leaf: LeafSummary }): ReactNode {
  return <LeafCard leaf={leaf} trailing={useDueCardAction(leaf)} />;
}

export function BranchRow({ row, isFirst }: { row: SectionRow; isFirst: boolean }): ReactNode {
  const isExiting = use(IsExitingContext);
  const Heading = isFirst ? SelectableHeading : SectionHeading;
  const content = (
    <View style={styles[row.type]}>
      {row.type === 'heading' ? (
        <Heading title={row.title} />
      ) : (
        <LeafExitAnimation leaf={row.leaf}>
          <BranchCard leaf={row.leaf} />
        </LeafExitAnimation>
      )}
    </View>
  );
  return (
    <BranchSegment hasConnector={row.type === 'leaf'}>
      {isExiting ? <CollapsingView>{content}</CollapsingView> : content}
    </BranchSegment>
  );
}

const styles = StyleSheet.create({
  raisedCell: { zIndex: 1 },
  heading: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  leaf: { paddingBottom: LEAF_CARD_GAP },
});
