import { CloseIcon } from '@solar-icons/react-native/linear/close';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Selection } from '@/components/selection/use-selection';
import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { TextButton } from '@/components/ui/text-button';
import { SPACING } from '@/constants/theme';

interface SelectionHeadingProps {
  selection: Selection;
  selectedCount: number;
  totalCount: number;
  /** The ids that "Select all" selects. */
  selectableIds: string[];
  onClose?: () => void;
}

export function SelectionHeading({
  selection,
  selectedCount,
  totalCount,
  selectableIds,
  onClose,
}: SelectionHeadingProps): ReactNode {
  const isAllSelected =
    selectedCount > 0 && selectableIds.every((id) => selection.selectedIds.has(id));
  return (
    <View style={styles.heading}>
      {onClose && (
        <IconButton icon={CloseIcon} accessibilityLabel="Stop selecting" onPress={onClose} />
      )}
      <AppText aria-live="polite" variant="bodyStrong" style={styles.count}>
        {selectedCount} of {totalCount} selected
      </AppText>
      <TextButton
        label={isAllSelected ? 'Select none' : 'Select all'}
        onPress={() => selection.selectIds(isAllSelected ? [] : selectableIds)}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap, marginTop: -SPACING.xs },
  count: { flex: 1 },
  action: { paddingHorizontal: 0 },
});
