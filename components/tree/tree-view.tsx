import { useState, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';

import { QueryGate } from '@/components/feedback/query-gate';
import { TreeCanvas } from '@/components/tree/tree-canvas';
import { TREE_CONTROLS_HEIGHT } from '@/components/tree/tree-controls';
import { useTabBarClearance } from '@/components/ui/tab-bar';
import { useToastClearance } from '@/components/ui/toast-clearance';
import { CONTENT_COLUMN, SPACING } from '@/constants/theme';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import type { Size } from '@/domain/tree/geometry';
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
  const windowSize = useWindowDimensions();
  const bottomInset = useTabBarClearance() + TREE_CONTROLS_HEIGHT - SPACING.xs;
  useToastClearance(bottomInset);
  const [measuredArea, setMeasuredArea] = useState<Size | null>(null);
  const area = measuredArea ?? windowSize;
  const viewport = {
    width: Math.round(area.width),
    height: Math.max(Math.round(area.height - bottomInset), MIN_VIEWPORT_HEIGHT),
  };

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen measures 0, which must not reset the camera.
    if (layout.width > 0) setMeasuredArea(layout);
  }

  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.banners}
        contentContainerStyle={styles.bannerContent}
      >
        {banners}
      </ScrollView>
      <View
        onLayout={handleLayout}
        style={[styles.area, measuredArea === null && styles.unmeasured]}
      >
        <QueryGate query={groupsQuery}>
          {(groups) => <TreeCanvas leaves={leaves} groups={groups} viewport={viewport} />}
        </QueryGate>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // Several tickets, or large text, scroll here instead of pushing the tree under the tab bar.
  banners: { ...CONTENT_COLUMN, flexGrow: 0, maxHeight: '42%' },
  bannerContent: { paddingHorizontal: SPACING.md },
  area: { flex: 1, overflow: 'hidden' },
  unmeasured: { opacity: 0 },
});
