import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { QueryGate } from '@/components/feedback/query-gate';
import { TreeCanvas } from '@/components/tree/tree-canvas';
import { TREE_CONTROLS_HEIGHT } from '@/components/tree/tree-controls';
import { useTabBarClearance } from '@/components/ui/tab-bar';
import { TAB_HEADER_HEIGHT } from '@/components/ui/tab-header';
import { CONTENT_COLUMN, SPACING } from '@/constants/theme';
import type { BranchGroup } from '@/domain/branch-groups';
import type { LeafSummary } from '@/domain/leaf-summary';
import type { Size } from '@/domain/tree/geometry';
import { computeTreeLayout } from '@/domain/tree/tree-layout';
import { useBranchGroups } from '@/hooks/use-branch-groups';

const MIN_VIEWPORT_HEIGHT = 120;

interface TreeViewProps {
  /** Not empty, and in order of urgency. */
  leaves: readonly LeafSummary[];
  /** Shown above the tree. */
  banners: ReactNode;
}

export function TreeView({ leaves, banners }: TreeViewProps): ReactNode {
  const groupsQuery = useBranchGroups(leaves);
  const window = useWindowDimensions();
  const topInset = useSafeAreaInsets().top + TAB_HEADER_HEIGHT;
  const bottomInset = useTabBarClearance() + TREE_CONTROLS_HEIGHT - SPACING.xs;
  // The initial value is exact without banners, so the first frame rarely needs a second layout.
  const [area, setArea] = useState<Size>({ width: window.width, height: window.height - topInset });
  const viewport = {
    width: Math.round(area.width),
    height: Math.max(Math.round(area.height - bottomInset), MIN_VIEWPORT_HEIGHT),
  };

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen measures 0, which must not reset the camera.
    if (layout.width > 0) setArea(layout);
  }

  function renderCanvas(groups: BranchGroup[]): ReactNode {
    const layout = computeTreeLayout(groups, viewport);
    const key = [viewport.width, viewport.height, layout.metrics.height].join();
    return <TreeCanvas key={key} leaves={leaves} layout={layout} viewport={viewport} />;
  }

  return (
    <>
      <View style={styles.banners}>{banners}</View>
      <View onLayout={handleLayout} style={styles.area}>
        <QueryGate query={groupsQuery}>{renderCanvas}</QueryGate>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  banners: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.md },
  area: { flex: 1, overflow: 'hidden' },
});
