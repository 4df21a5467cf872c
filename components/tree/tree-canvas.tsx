import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { EdgeFades } from '@/components/tree/edge-fades';
import { TreeBackground } from '@/components/tree/tree-background';
import { TreeBranches } from '@/components/tree/tree-branches';
import { TreeControls } from '@/components/tree/tree-controls';
import { TreeMascot } from '@/components/tree/tree-mascot';
import { useTreeCamera } from '@/components/tree/use-tree-camera';
import type { BranchGroup } from '@/domain/branches/branch-groups';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { getLeafState } from '@/domain/leaves/lifecycle';
import type { Size } from '@/domain/tree/geometry';
import { computeTreeLayout } from '@/domain/tree/tree-layout';
import { useTimeSelector } from '@/hooks/use-time-selector';

interface TreeCanvasProps {
  leaves: readonly LeafSummary[];
  groups: readonly BranchGroup[];
  viewport: Size;
}

/** A group's leaves are in order of urgency, so its first decides. */
function hasDueLeaf({ leaves }: BranchGroup, now: number): boolean {
  return leaves.length > 0 && getLeafState(leaves[0], now) === 'due';
}

export function TreeCanvas({ leaves, groups, viewport }: TreeCanvasProps): ReactNode {
  const dueGroupIds = useTimeSelector(({ now }) =>
    groups.filter((group) => hasDueLeaf(group, now)).map(({ id }) => id),
  );
  const layout = computeTreeLayout(groups, viewport, dueGroupIds);
  const { width, height } = layout.metrics;
  const nodes = layout.branches.flatMap((branch) => branch.leaves);
  const mostUrgentNode = nodes.find(({ leaf }) => leaf === leaves[0]) ?? nodes[0];
  const camera = useTreeCamera(layout.metrics, viewport, mostUrgentNode.y);

  return (
    <GestureDetector gesture={camera.gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <View style={[styles.viewport, viewport]}>
          <Animated.View style={[{ width, height }, camera.contentStyle]}>
            <TreeBackground scenery={layout.scenery} />
            <TreeBranches layout={layout} camera={camera} />
            <TreeMascot
              leaves={leaves}
              scenery={layout.scenery}
              hasHeadline={camera.zoomLevel === 'whole'}
            />
          </Animated.View>
        </View>
        {camera.zoomLevel !== 'whole' && <EdgeFades viewportHeight={viewport.height} />}
        <TreeControls
          isWholeTreeVisible={camera.zoomLevel === 'whole'}
          onZoomIn={() => camera.zoomIn(mostUrgentNode)}
          onZoomOut={camera.zoomOut}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { alignItems: 'center', justifyContent: 'center' },
});
