import { BranchingPathsUpIcon } from '@solar-icons/react-native/linear/branching-paths-up';
import { MagnifierZoomInIcon } from '@solar-icons/react-native/linear/magnifier-zoom-in';
import { MinimizeIcon } from '@solar-icons/react-native/linear/minimize';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { WeeklyLinks } from '@/components/cleanup/weekly-links';
import { Chip } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { formatCount } from '@/domain/presentation/text-format';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useGetArchivedCountQuery } from '@/store/api/archive-api';

export const TREE_CONTROLS_HEIGHT = MIN_TOUCH_SIZE;
const MAX_LINK_FONT_SCALE = 1.3;

interface TreeControlsProps {
  isWholeTreeVisible: boolean;
  onZoomIn: () => void;
  onZoomOut: () => void;
}

/** These stay in place while the tree moves. */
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
      {isWholeTreeVisible ? (
        <IconButton icon={MagnifierZoomInIcon} accessibilityLabel="Zoom in" onPress={onZoomIn} />
      ) : (
        <IconButton icon={MinimizeIcon} accessibilityLabel="Show whole tree" onPress={onZoomOut} />
      )}
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.links}
      >
        <WeeklyLinks maxFontScale={MAX_LINK_FONT_SCALE} />
        <Chip
          label="The ground"
          count={archivedCount}
          maxFontScale={MAX_LINK_FONT_SCALE}
          accessibilityLabel={`The ground, ${formatCount(archivedCount ?? 0, 'fallen leaf', 'fallen leaves')}`}
          onPress={() => navigation.navigate('Tabs', { screen: 'Archive' })}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    height: TREE_CONTROLS_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingStart: SPACING.md,
    pointerEvents: 'box-none',
  },
  links: { flexGrow: 1, justifyContent: 'flex-end', gap: SPACING.xs, paddingEnd: SPACING.md },
});
