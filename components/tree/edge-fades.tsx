import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EdgeFade } from '@/components/ui/edge-fade';
import { createThemedStyles } from '@/hooks/use-theme';

/** Fades the tree out at both ends of its viewport, and hides it behind the controls below. */
export function EdgeFades({ viewportHeight }: { viewportHeight: number }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={[styles.viewport, { height: viewportHeight }]}>
        <EdgeFade edge="top" />
        <EdgeFade edge="bottom" />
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
