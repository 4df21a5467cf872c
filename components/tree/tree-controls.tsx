import { BranchingPathsUpIcon } from '@solar-icons/react-native/linear/branching-paths-up';
import { MagnifierZoomInIcon } from '@solar-icons/react-native/linear/magnifier-zoom-in';
import { MinimizeIcon } from '@solar-icons/react-native/linear/minimize';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { formatCount } from '@/domain/presentation/text-format';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useGetArchivedCountQuery } from '@/store/api/archive-api';

export const TREE_CONTROLS_HEIGHT = MIN_TOUCH_SIZE;

interface TreeControlsProps {
  isWholeTreeVisible: boolean;
  onZoomIn: () => void;
  onZoomOut: () => void;
}

/** Stays above the tab bar while the tree moves. */
export function TreeControls({
  isWholeTreeVisible,
  onZoomIn,
  onZoomOut,
}: TreeControlsProps): ReactNode {
  const navigation = useAppNavigation();
  const { data: archivedCount } = useGetArchivedCountQuery();
  return (
    <View style={styles.controls}>
      <IconButton
        icon={BranchingPathsUpIcon}
        accessibilityLabel="All branches"
        onPress={() => navigation.navigate('Branches')}
      />
      <Chip
        label="The ground"
        count={archivedCount}
        accessibilityLabel={`The ground, ${formatCount(archivedCount ?? 0, 'fallen leaf', 'fallen leaves')}`}
        onPress={() => navigation.navigate('Tabs', { screen: 'Archive' })}
      />
      {isWholeTreeVisible ? (
        <IconButton icon={MagnifierZoomInIcon} accessibilityLabel="Zoom in" onPress={onZoomIn} />
      ) : (
        <IconButton icon={MinimizeIcon} accessibilityLabel="Show whole tree" onPress={onZoomOut} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    height: TREE_CONTROLS_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.md,
    pointerEvents: 'box-none',
  },
});
