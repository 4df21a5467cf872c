import type { ReactNode } from 'react';
import { View } from 'react-native';

import { HeadlineText } from '@/components/home/headline-text';
import { Mascot, MASCOT_GEOMETRY } from '@/components/mascot/mascot';
import { AppPressable } from '@/components/ui/app-pressable';
import { RADII, SPACING } from '@/constants/theme';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import type { TreeScenery } from '@/domain/tree/tree-scenery';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useAppearance } from '@/hooks/use-appearance';
import { useHomeHeadline } from '@/hooks/use-home-headline';
import { createThemedStyles } from '@/hooks/use-theme';

interface TreeMascotProps {
  leaves: readonly LeafSummary[];
  scenery: TreeScenery;
  /** False while the base of the tree can move under the controls. */
  hasHeadline: boolean;
}

/** The mascot and the headline that says what is next. */
export function TreeMascot({ leaves, scenery, hasHeadline }: TreeMascotProps): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { outfit } = useAppearance();
  const { leaf, subject, status } = useHomeHeadline(leaves);
  const { x, y, width } = scenery.mascot;
  return (
    <>
      <View
        style={[styles.mascot, { left: x - width / 2, top: y - width * MASCOT_GEOMETRY.feetY }]}
      >
        <Mascot width={width} outfit={outfit} pose={leaf === null ? 'sleeping' : 'idle'} />
      </View>
      {hasHeadline && (
        <View style={[styles.headline, scenery.headline]}>
          <AppPressable
            accessibilityRole={leaf === null ? 'text' : 'button'}
            isDisabled={leaf === null}
            onPress={() => leaf && navigation.navigate('Leaf', { leafId: leaf.id })}
            style={styles.bubble}
          >
            <HeadlineText subject={subject} status={status} />
          </AppPressable>
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  mascot: { position: 'absolute', pointerEvents: 'none' },
  headline: {
    position: 'absolute',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  bubble: {
    maxWidth: '100%',
    paddingVertical: SPACING.sm,
    paddingHorizontal: 10,
    borderRadius: RADII.md,
    borderBottomRightRadius: SPACING.xs,
    backgroundColor: colors.surfaceStrong,
  },
}));
