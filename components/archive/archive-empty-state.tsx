import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Ellipse, Svg } from 'react-native-svg';

import { EmptyState } from '@/components/ui/empty-state';
import { LeafGlyph } from '@/components/ui/leaf-glyph';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const WIDTH = 220;
const HEIGHT = 140;
const GLYPHS = [
  { tone: 'upcoming', size: 30, rotation: 150, left: 118, top: 0 },
  { tone: 'due', size: 40, rotation: 230, left: 72, top: 34 },
  { tone: 'expiring', size: 54, rotation: 98, left: 96, top: 86 },
  { tone: 'expiring', size: 34, rotation: 290, left: 48, top: 102 },
] as const;

function ArchiveIllustration(): ReactNode {
  const { tones } = useTheme();
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Ellipse
          cx={WIDTH / 2}
          cy={HEIGHT - 20}
          rx={WIDTH / 2}
          ry={20}
          fill={tones.expiring.fill}
        />
      </Svg>
      {GLYPHS.map(({ left, top, ...glyphProps }) => (
        <View key={left} style={[styles.glyph, { left, top }]}>
          <LeafGlyph {...glyphProps} />
        </View>
      ))}
    </View>
  );
}

export function ArchiveEmptyState(props: { title: string; message: string }): ReactNode {
  return <EmptyState illustration={<ArchiveIllustration />} {...props} />;
}

const styles = StyleSheet.create({
  illustration: { marginTop: SPACING.xl },
  glyph: { position: 'absolute' },
});
