import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Circle, G, Path, Svg } from 'react-native-svg';

import { Mascot, MASCOT_GEOMETRY, type MascotPose } from '@/components/mascot/mascot';
import { LeafGlyph } from '@/components/ui/leaf-glyph';
import { LEAF_CORNERS } from '@/constants/theme';
import type { Outfit, Season } from '@/domain/settings';
import { useTheme } from '@/hooks/use-theme';

// The canvas fits a tablet's column. A phone shows its middle.
const CANVAS_WIDTH = 640;
const HEIGHT = 168;
const MASCOT_WIDTH = 150;
const BRANCH_Y = 119;
const LEAF_SIZE = 32;
const COMPACT_WINDOW_WIDTH = 360;
const COMPACT_SCALE = 0.72;

const BRANCH_PATH = 'M-10 140C120 136 200 122 320 120S520 104 650 84';
const SIDE_BRANCH_PATH =
  'M212 127Q200 108 198 88M424 114Q440 98 444 74M92 137Q82 118 84 100M556 98Q570 110 574 124';
const LEAVES = [
  { x: 197, y: 74, rotation: -4 },
  { x: 186, y: 101, rotation: -72 },
  { x: 446, y: 60, rotation: 8 },
  { x: 455, y: 86, rotation: 68 },
  { x: 446, y: 128, rotation: 140 },
  { x: 85, y: 86, rotation: 6 },
  { x: 40, y: 122, rotation: 30 },
  { x: 577, y: 138, rotation: 166 },
  { x: 540, y: 83, rotation: 24 },
];
const ACCENTS = [
  { cx: 166, cy: 38, r: 5 },
  { cx: 228, cy: 26, r: 3 },
  { cx: 214, cy: 150, r: 3.5 },
  { cx: 418, cy: 24, r: 4 },
  { cx: 478, cy: 46, r: 3 },
  { cx: 396, cy: 146, r: 5 },
  { cx: 478, cy: 142, r: 3 },
  { cx: 70, cy: 40, r: 4 },
  { cx: 572, cy: 42, r: 5 },
];

interface MascotSceneProps {
  outfit: Outfit;
  season: Season;
  pose?: MascotPose;
}

export function MascotScene({ outfit, season, pose }: MascotSceneProps): ReactNode {
  const { colors, seasons } = useTheme();
  const { canopy, foliage, accent } = seasons[season];
  const scale = useWindowDimensions().width < COMPACT_WINDOW_WIDTH ? COMPACT_SCALE : 1;
  return (
    <View aria-hidden style={[styles.scene, { height: HEIGHT * scale, backgroundColor: canopy }]}>
      <View style={[styles.canvas, { transform: [{ scale }] }]}>
        <Svg width={CANVAS_WIDTH} height={HEIGHT}>
          {ACCENTS.map((circle, index) => (
            <Circle key={index} {...circle} fill={accent} />
          ))}
          <G fill="none" stroke={colors.branch} strokeLinecap="round">
            <Path d={BRANCH_PATH} strokeWidth={10} />
            <Path d={SIDE_BRANCH_PATH} strokeWidth={4} />
          </G>
        </Svg>
        {LEAVES.map(({ x, y, rotation }, index) => (
          <View key={index} style={[styles.leaf, { left: x, top: y }]}>
            <LeafGlyph
              color={foliage[index % foliage.length]}
              size={LEAF_SIZE}
              rotation={rotation}
            />
          </View>
        ))}
        <View style={styles.mascot}>
          <Mascot width={MASCOT_WIDTH} pose={pose} outfit={outfit} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: {
    ...LEAF_CORNERS,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  canvas: { width: CANVAS_WIDTH, height: HEIGHT },
  leaf: { position: 'absolute', marginLeft: -LEAF_SIZE / 2, marginTop: -LEAF_SIZE / 2 },
  mascot: {
    position: 'absolute',
    left: (CANVAS_WIDTH - MASCOT_WIDTH) / 2,
    top: BRANCH_Y - MASCOT_WIDTH * MASCOT_GEOMETRY.feetY,
  },
});
