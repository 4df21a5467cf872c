import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TreeShape } from '@/components/tree/tree-shape';
import { LeafGlyph } from '@/components/ui/leaf-glyph';
import type { TreeScenery } from '@/domain/tree/tree-scenery';
import { useAppearance } from '@/hooks/use-appearance';
import { useTheme } from '@/hooks/use-theme';
import { useGetArchivedCountQuery } from '@/store/api/archive-api';

/** Offsets from the top centre of the ground. One is drawn for each archived leaf. */
const ARCHIVED_LEAF_SLOTS = [
  { left: -122, top: 6, size: 30, rotation: 96 },
  { left: 78, top: 8, size: 30, rotation: 108 },
  { left: -76, top: 1, size: 24, rotation: 58 },
  { left: 120, top: 5, size: 22, rotation: -72 },
  { left: 46, top: 0, size: 22, rotation: -104 },
  { left: -160, top: 6, size: 22, rotation: -64 },
];

export function TreeBackground({ scenery }: { scenery: TreeScenery }): ReactNode {
  const { season } = useAppearance();
  const { canopy, ground, accent } = useTheme().seasons[season];
  const { data: archivedCount = 0 } = useGetArchivedCountQuery();
  // Summer is the default, and has the plain canopy.
  const accents = season === 'summer' ? [] : scenery.accents;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.background]}>
      <View style={[styles.ellipse, scenery.canopy, { backgroundColor: canopy }]} />
      {accents.map((frame, index) => (
        <View
          key={index}
          style={[styles.ellipse, styles.accent, frame, { backgroundColor: accent }]}
        />
      ))}
      <View style={[styles.ellipse, scenery.ground, { backgroundColor: ground }]} />
      <TreeShape shape={scenery.mascotBranch} />
      <TreeShape shape={scenery.trunk} />
      <View style={[styles.groundOrigin, { top: scenery.ground.top }]}>
        {ARCHIVED_LEAF_SLOTS.slice(0, archivedCount).map(({ left, top, ...glyphProps }) => (
          <View key={left} style={[styles.archivedLeaf, { left, top }]}>
            <LeafGlyph tone="expiring" {...glyphProps} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  background: { pointerEvents: 'none' },
  ellipse: { position: 'absolute', borderRadius: '50%' },
  accent: { opacity: 0.6 },
  groundOrigin: { position: 'absolute', left: '50%' },
  archivedLeaf: { position: 'absolute' },
});
