import { CheckCircleIcon } from '@solar-icons/react-native/bold/check-circle';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { LeafImage } from '@/components/leaf/leaf-thumbnail';
import { LeafSelectionFooter } from '@/components/selection/leaf-selection-footer';
import { SelectionGrid } from '@/components/selection/selection-grid';
import { SelectionTile } from '@/components/selection/selection-tile';
import { useSelection, type Selection } from '@/components/selection/use-selection';
import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { EmptyState } from '@/components/ui/empty-state';
import { SPACING } from '@/constants/theme';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { useAppNavigation } from '@/hooks/use-app-navigation';

function LeafTile({ leaf, selection }: { leaf: LeafSummary; selection: Selection }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <>
      <SelectionTile
        accessibilityLabel={leaf.title}
        isSelected={selection.selectedIds.has(leaf.id)}
        onPress={() => selection.toggleId(leaf.id)}
      >
        <LeafImage leaf={leaf} />
      </SelectionTile>
      <AppPressable
        accessibilityLabel={`Open ${leaf.title}`}
        onPress={() => navigation.navigate('Leaf', { leafId: leaf.id })}
        style={styles.title}
      >
        <AppText variant="caption" numberOfLines={2}>
          {leaf.title}
        </AppText>
      </AppPressable>
    </>
  );
}

interface UnreviewedGridProps {
  leaves: readonly LeafSummary[];
  onDone: () => void;
}

export function UnreviewedGrid({ leaves, onDone }: UnreviewedGridProps): ReactNode {
  const selection = useSelection();
  if (leaves.length === 0) {
    return (
      <EmptyState
        icon={CheckCircleIcon}
        title="All clear"
        message="Screenshots with no plan in them gather here."
        action={{ label: 'Done', onPress: onDone }}
      />
    );
  }
  return (
    <>
      <SelectionGrid
        items={leaves}
        header={
          <AppText variant="detail" color="textSecondary">
            No plan was found in these, so they fall after 30 days. Tap a title to open one.
          </AppText>
        }
        renderItem={(leaf) => <LeafTile leaf={leaf} selection={selection} />}
      />
      <LeafSelectionFooter leaves={leaves} selection={selection} />
    </>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: SPACING.xs, paddingHorizontal: 2 },
});
