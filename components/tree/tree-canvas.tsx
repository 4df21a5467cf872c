import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { TopEdgeFade } from '@/components/tree/top-edge-fade';
import { TreeBackground } from '@/components/tree/tree-background';
import { TreeBranches } from '@/components/tree/tree-branches';
import { TreeControls } from '@/components/tree/tree-controls';
import { TreeMascot } from '@/components/tree/tree-mascot';
import { useTreeCamera } from '@/components/tree/use-tree-camera';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import type { Size } from '@/domain/tree/geometry';
import type { TreeLayout } from '@/domain/tree/tree-layout';

interface TreeCanvasProps {
  leaves: readonly LeafSummary[];
  layout: TreeLayout;
  viewport: Size;
}

export function TreeCanvas({ leaves, layout, viewport }: TreeCanvasProps): ReactNode {
  const { width, height } = layout.metrics;
  const camera = useTreeCamera(layout.metrics, viewport);

  function zoomToMostUrgentLeaf(): void {
    const nodes = layout.branches.flatMap((branch) => branch.leaves);
    camera.zoomIn(nodes.find(({ leaf }) => leaf === leaves[0]) ?? nodes[0]);
  }

  return (
    <GestureDetector gesture={camera.gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <View style={[styles.viewport, viewport]}>
          <Animated.View style={[{ width, height }, camera.contentStyle]}>
            <TreeBackground scenery={layout.scenery} />
            <TreeBranches layout={layout} camera={camera} />
            <TreeMascot leaves={leaves} scenery={layout.scenery} />
          </Animated.View>
        </View>
        {camera.zoomLevel !== 'whole' && <TopEdgeFade />}
        <TreeControls
          isWholeTreeVisible={camera.zoomLevel === 'whole'}
          onZoomIn={zoomToMostUrgentLeaf}
          onZoomOut={camera.zoomOut}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { alignItems: 'center', justifyContent: 'center' },
});
