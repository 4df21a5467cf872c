import { UndoLeftRoundIcon } from '@solar-icons/react-native/linear/undo-left-round';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardAction } from '@/components/leaf/card-action';
import { LeafCard } from '@/components/leaf/leaf-card';
import { LEAF_CARD_GAP } from '@/components/leaf/leaf-list';
import { useRestoreLeaf } from '@/components/leaf/use-restore-leaf';
import { SectionHeading } from '@/components/ui/section-heading';
import { SPACING } from '@/constants/theme';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { getLeafState } from '@/domain/leaves/lifecycle';
import type { SectionRow } from '@/domain/presentation/leaf-sections';
import type { MatchingLine } from '@/domain/search/matching-line';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useTimeSelector } from '@/hooks/use-time-selector';

function RestoreButton({ leaf }: { leaf: LeafSummary }): ReactNode {
  const navigation = useAppNavigation();
  const openLeaf = (): void => navigation.navigate('Leaf', { leafId: leaf.id });
  const startRestore = useRestoreLeaf(leaf.id, { label: 'Open', onPress: openLeaf });
  return (
    <CardAction
      icon={UndoLeftRoundIcon}
      label="Restore"
      leafTitle={leaf.title}
      onPress={startRestore}
    />
  );
}

interface ArchiveRowProps {
  row: SectionRow;
  matchingLine?: MatchingLine | null;
}

/** A search result may be active, and then has nothing to restore. */
export const ArchiveRow = memo(function ArchiveRow({
  row,
  matchingLine,
}: ArchiveRowProps): ReactNode {
  const isArchived = useTimeSelector(
    ({ now }) => row.type === 'leaf' && getLeafState(row.leaf, now) === 'archived',
  );
  return (
    <View style={styles[row.type]}>
      {row.type === 'heading' ? (
        <SectionHeading title={row.title} />
      ) : (
        <LeafCard
          leaf={row.leaf}
          matchingLine={matchingLine}
          trailing={isArchived && <RestoreButton leaf={row.leaf} />}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  heading: { paddingVertical: SPACING.sm },
  leaf: { paddingBottom: LEAF_CARD_GAP },
});
