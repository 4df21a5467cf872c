import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';

import { createThemedStyles, useTheme } from '@/hooks/use-theme';

const FADE_HEIGHT = 12;

/** `edge` is the side at which it is opaque. */
function Fade({ edge }: { edge: 'top' | 'bottom' }): ReactNode {
  const { colors } = useTheme();
  const gradientId = `tree-${edge}-fade`;
  const topOpacity = edge === 'top' ? 1 : 0;
  return (
    <Svg width="100%" height={FADE_HEIGHT}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.background} stopOpacity={topOpacity} />
          <Stop offset={1} stopColor={colors.background} stopOpacity={1 - topOpacity} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height={FADE_HEIGHT} fill={`url(#${gradientId})`} />
    </Svg>
  );
}

/** Fades the tree out at both ends of its viewport, and hides it behind the controls below. */
export function EdgeFades({ viewportHeight }: { viewportHeight: number }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={[styles.viewport, { height: viewportHeight }]}>
        <Fade edge="top" />
        <Fade edge="bottom" />
      </View>
      <View style={styles.cover} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: { pointerEvents: 'box-none' },
  viewport: { justifyContent: 'space-between', pointerEvents: 'none' },
  cover: { flex: 1, backgroundColor: colors.background },
}));
