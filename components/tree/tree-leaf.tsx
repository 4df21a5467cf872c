import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { LeafExitAnimation } from '@/components/leaf/leaf-exit-animation';
import { DETAIL_SCALE } from '@/components/tree/use-tree-camera';
import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { LeafGlyph } from '@/components/ui/leaf-glyph';
import { RADII, SPACING } from '@/constants/theme';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { getLeafStatusText, getLeafTone } from '@/domain/presentation/leaf-status';
import type { LabelSlot } from '@/domain/tree/branch-slots';
import type { LeafNode } from '@/domain/tree/tree-nodes';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { createThemedStyles } from '@/hooks/use-theme';
import { useTimeSelector } from '@/hooks/use-time-selector';

/** Fits between two adjacent leaves at `DETAIL_SCALE`. */
const TITLE_WIDTH = 86;
/** Two lines at this scale fit one row of a small tree. */
const MAX_TITLE_FONT_SCALE = 1.25;

function useLeafLink(leaf: LeafSummary): { accessibilityLabel: string; onPress: () => void } {
  const navigation = useAppNavigation();
  const status = useTimeSelector((time) => getLeafStatusText(leaf, time));
  return {
    accessibilityLabel: `${leaf.title}, ${status}`,
    onPress: () => navigation.navigate('Leaf', { leafId: leaf.id }),
  };
}

function LeafTitle({ leaf }: { leaf: LeafSummary }): ReactNode {
  const styles = useStyles();
  return (
    <AppPressable {...useLeafLink(leaf)} style={styles.titleTarget}>
      <View style={styles.titleBox}>
        <AppText
          variant="label"
          align="center"
          numberOfLines={2}
          allowFontScaling={false}
          style={styles.title}
        >
          {leaf.title}
        </AppText>
      </View>
    </AppPressable>
  );
}

/** The title beside a leaf of a small tree. Its target also covers the leaf, which is `leafSize` wide. */
export function AdjacentTitle({
  leaf,
  slot,
  leafSize,
}: {
  leaf: LeafSummary;
  slot: LabelSlot;
  leafSize: number;
}): ReactNode {
  const styles = useStyles();
  const { frame, alignment } = slot;
  const extension =
    alignment === 'left'
      ? { left: frame.left - leafSize, paddingLeft: leafSize + SPACING.xs }
      : { paddingRight: leafSize + SPACING.xs };
  return (
    <AppPressable
      {...useLeafLink(leaf)}
      style={[styles.adjacentTarget, frame, extension, { width: frame.width + leafSize }]}
    >
      <AppText
        variant="label"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        style={[styles.adjacentTitle, { textAlign: alignment }]}
      >
        {leaf.title}
      </AppText>
    </AppPressable>
  );
}

interface TreeLeafProps {
  node: LeafNode;
  size: number;
  /** The season's shade, used while the leaf is pending. */
  pendingColor: string;
  isDetailed: boolean;
  onZoomIn: () => void;
}

/** A leaf without its title is too small to select reliably, so a press on it zooms in. */
export function TreeLeaf({
  node,
  size,
  pendingColor,
  isDetailed,
  onZoomIn,
}: TreeLeafProps): ReactNode {
  const { leaf, x, y, rotation } = node;
  const styles = useStyles();
  const tone = useTimeSelector(({ now }) => getLeafTone(leaf, now));
  const glyphProps = { tone, rotation, color: tone === 'pending' ? pendingColor : undefined };
  // Views are rasterised at their layout size, so a magnified leaf is laid out large and scaled down.
  const layoutSize = isDetailed ? size * DETAIL_SCALE : size;
  const position = { left: x - layoutSize / 2, top: y - layoutSize / 2 };

  return (
    <View style={[styles.leaf, position, { transform: [{ scale: size / layoutSize }] }]}>
      <LeafExitAnimation leaf={leaf}>
        {isDetailed ? (
          <View style={styles.detail}>
            <View style={styles.glyph}>
              <LeafGlyph {...glyphProps} size={layoutSize} />
            </View>
            <LeafTitle leaf={leaf} />
          </View>
        ) : (
          <Pressable aria-hidden tabIndex={-1} testID="tree-leaf" onPress={onZoomIn}>
            <LeafGlyph {...glyphProps} size={layoutSize} />
          </Pressable>
        )}
      </LeafExitAnimation>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  leaf: { position: 'absolute', pointerEvents: 'box-none' },
  detail: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  glyph: { pointerEvents: 'none' },
  titleTarget: {
    position: 'absolute',
    width: TITLE_WIDTH,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
  },
  titleBox: {
    maxWidth: '100%',
    paddingVertical: 3,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  adjacentTarget: { position: 'absolute', justifyContent: 'center' },
  adjacentTitle: { lineHeight: 17 },
  title: { fontSize: 12, lineHeight: 15 },
}));
