import { ArchiveDownMinimalisticIcon } from '@solar-icons/react-native/linear/archive-down-minimalistic';
import { BookmarkIcon } from '@solar-icons/react-native/linear/bookmark';
import { BranchingPathsUpIcon } from '@solar-icons/react-native/linear/branching-paths-up';
import { TrashBinMinimalisticIcon } from '@solar-icons/react-native/linear/trash-bin-minimalistic';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { BranchPickerSheet } from '@/components/branches/branch-picker-sheet';
import { useAction } from '@/components/feedback/use-action';
import { CardAction } from '@/components/leaf/card-action';
import { SelectionHeading } from '@/components/selection/selection-heading';
import { useBatchChange } from '@/components/selection/use-batch-change';
import { useLeafDeletion } from '@/components/selection/use-leaf-deletion';
import type { Selection } from '@/components/selection/use-selection';
import { ActionSheet } from '@/components/ui/action-sheet';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { SPACING } from '@/constants/theme';
import type { LeafReference } from '@/database/archive-repository';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { getLeafState } from '@/domain/leaves/lifecycle';
import { formatLeafCount } from '@/domain/presentation/text-format';
import { useRequirePro } from '@/hooks/use-require-pro';
import { useSetting } from '@/hooks/use-setting';
import { useTheme } from '@/hooks/use-theme';
import { useTimeSelector } from '@/hooks/use-time-selector';
import type { BatchChange } from '@/workflows/leaves/batch-commands';

interface LeafSelectionFooterProps {
  leaves: readonly LeafSummary[];
  /** In a paged list, this also holds the leaves that are not loaded. */
  allLeaves?: readonly LeafReference[];
  selection: Selection;
  onClose?: () => void;
}

/** The count of the selected leaves and their actions. "Select all" skips sensitive leaves. */
export function LeafSelectionFooter({
  leaves,
  allLeaves = leaves,
  selection,
  onClose,
}: LeafSelectionFooterProps): ReactNode {
  const { colors } = useTheme();
  const isPro = useSetting('isPro');
  const requirePro = useRequirePro();
  const applyChange = useBatchChange();
  const requestDeletion = useLeafDeletion();
  const [sheetName, setSheetName] = useState<'move' | 'delete' | null>(null);
  const selectedLeaves = leaves.filter(({ id }) => selection.selectedIds.has(id));
  const leafIds = allLeaves.map(({ id }) => id).filter((id) => selection.selectedIds.has(id));
  const leafTitle = formatLeafCount(leafIds.length);
  const hasActiveLeaf = useTimeSelector(({ now }) =>
    selectedLeaves.some((leaf) => getLeafState(leaf, now) !== 'archived'),
  );

  async function changeSelectedLeaves(change: BatchChange): Promise<void> {
    await applyChange(leafIds, change);
    selection.endSelection();
  }

  const [startChange, isChanging] = useAction(changeSelectedLeaves);
  const [startDeletion, isDeleting] = useAction(async (includesOriginals: boolean) => {
    if (await requestDeletion(leafIds, { includesOriginals })) selection.endSelection();
  });
  const isBusy = isChanging || isDeleting;
  const changeProps = { leafTitle, isDisabled: isBusy || !hasActiveLeaf };

  return (
    <ScreenFooter>
      <SelectionHeading
        selection={selection}
        selectedCount={leafIds.length}
        totalCount={allLeaves.length}
        selectableIds={allLeaves.filter(({ isSensitive }) => !isSensitive).map(({ id }) => id)}
        onClose={onClose}
      />
      <View style={styles.actions}>
        <CardAction
          {...changeProps}
          icon={BookmarkIcon}
          label="Keep"
          onPress={() => startChange({ type: 'keep' })}
        />
        <CardAction
          {...changeProps}
          icon={BranchingPathsUpIcon}
          label="Move"
          onPress={() => requirePro('tree') && setSheetName('move')}
        />
        <CardAction
          {...changeProps}
          icon={ArchiveDownMinimalisticIcon}
          label="Let fall"
          onPress={() => startChange({ type: 'archive' })}
        />
        <CardAction
          icon={TrashBinMinimalisticIcon}
          label="Delete"
          color="danger"
          leafTitle={leafTitle}
          isDisabled={isBusy || leafIds.length === 0}
          onPress={() => (isPro ? setSheetName('delete') : startDeletion(false))}
        />
        {isBusy && <ActivityIndicator color={colors.primary} style={StyleSheet.absoluteFill} />}
      </View>
      {sheetName === 'move' && (
        <BranchPickerSheet
          leaves={selectedLeaves}
          onMove={(branchId) => changeSelectedLeaves({ type: 'move', branchId })}
          onClose={() => setSheetName(null)}
        />
      )}
      <ActionSheet
        isOpen={sheetName === 'delete'}
        title={`Delete ${leafTitle}`}
        onClose={() => setSheetName(null)}
        actions={[
          {
            label: 'Delete from Nableaf',
            description: 'The originals stay in your photos',
            onPress: () => startDeletion(false),
          },
          {
            label: 'Delete with originals',
            description: 'Undo brings back only the leaves',
            isDestructive: true,
            onPress: () => startDeletion(true),
          },
        ]}
      />
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', justifyContent: 'space-between', paddingTop: SPACING.xs },
});
