import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { BranchChip } from '@/components/branches/branch-chip';
import { AdjacentTitle, TreeLeaf } from '@/components/tree/tree-leaf';
import { TreeShape } from '@/components/tree/tree-shape';
import type { TreeCamera } from '@/components/tree/use-tree-camera';
import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { RADII } from '@/constants/theme';
import type { TreeLayout } from '@/domain/tree/tree-nodes';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useAppearance } from '@/hooks/use-appearance';
import { useTheme } from '@/hooks/use-theme';

/** A label has a fixed slot beside the trunk. The Branches screen has the names at full scale. */
const MAX_LABEL_FONT_SCALE = 1.2;

interface TreeBranchesProps {
  layout: TreeLayout;
  camera: TreeCamera;
}

/** Draws in layers, so that no branch covers another's leaves or label. */
export function TreeBranches({
  layout: { branches, metrics },
  camera,
}: TreeBranchesProps): ReactNode {
  const navigation = useAppNavigation();
  const { season } = useAppearance();
  const { colors, seasons } = useTheme();
  const { foliage } = seasons[season];
  const isDetailed = camera.zoomLevel === 'detail';
  const { scale } = camera;
  // Labels keep their size while the tree is magnified.
  const labelStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 / Math.max(1, scale.get()) }],
  }));

  const shapeLayer = branches.map(({ key, shape, offshoots, group, label }) => (
    <Fragment key={key}>
      {label?.connector && !isDetailed && (
        <View style={[styles.connector, label.connector, { backgroundColor: colors.branch }]} />
      )}
      <TreeShape shape={shape} />
      {offshoots.map((offshoot, index) => (
        <Fragment key={index}>
          <TreeShape shape={offshoot.shape} />
          <View style={[styles.offshootTip, offshoot.tip, { backgroundColor: foliage[2] }]} />
        </Fragment>
      ))}
      <AppPressable
        aria-hidden
        tabIndex={-1}
        onPress={() => navigation.navigate('Branch', { branchId: group.id })}
        style={[styles.branchTarget, shape.frame]}
      />
    </Fragment>
  ));
  const leafLayer = branches.flatMap(({ leaves }) =>
    leaves.map((node, index) => (
      <TreeLeaf
        key={node.leaf.id}
        node={node}
        size={metrics.leafSize}
        pendingColor={foliage[index % foliage.length]}
        isDetailed={isDetailed}
        onZoomIn={() => camera.zoomIn(node)}
      />
    )),
  );
  const titleLayer = branches
    .flatMap(({ leaves }) => leaves)
    .map(
      ({ leaf, title }) =>
        title && (
          <AdjacentTitle key={leaf.id} leaf={leaf} slot={title} leafSize={metrics.leafSize} />
        ),
    );
  const overflowLayer = branches.map(
    ({ key, overflow }) =>
      overflow && (
        <View
          key={key}
          aria-hidden
          style={[styles.overflowSlot, { left: overflow.x, top: overflow.y }]}
        >
          <Animated.View style={[styles.overflow, labelStyle, { backgroundColor: colors.primary }]}>
            <AppText variant="captionStrong" color="onPrimary" allowFontScaling={false}>
              +{overflow.leafCount}
            </AppText>
          </Animated.View>
        </View>
      ),
  );
  const labelLayer = branches.map(
    ({ key, group, label }) =>
      label && (
        <View key={key} style={[styles.labelSlot, label.frame, styles[label.alignment]]}>
          <Animated.View style={[styles.label, labelStyle]}>
            <BranchChip group={group} maxFontScale={MAX_LABEL_FONT_SCALE} />
          </Animated.View>
        </View>
      ),
  );
  return (
    <>
      {shapeLayer}
      {leafLayer}
      {!isDetailed && titleLayer}
      {overflowLayer}
      {labelLayer}
    </>
  );
}

const styles = StyleSheet.create({
  connector: { position: 'absolute', opacity: 0.45 },
  offshootTip: { position: 'absolute', borderRadius: '50%' },
  branchTarget: { position: 'absolute' },
  overflowSlot: {
    position: 'absolute',
    width: 80,
    marginLeft: -40,
    marginTop: -10,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  overflow: { paddingVertical: 1, paddingHorizontal: 6, borderRadius: RADII.pill },
  labelSlot: { position: 'absolute', justifyContent: 'center', pointerEvents: 'box-none' },
  left: { alignItems: 'flex-start' },
  right: { alignItems: 'flex-end' },
  label: { maxWidth: '100%' },
});
