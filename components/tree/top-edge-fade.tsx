import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';

import { useTheme } from '@/hooks/use-theme';

const HEIGHT = 28;

/** Softens the edge at which the header clips the tree. */
export function TopEdgeFade(): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.fade}>
      <Svg width="100%" height={HEIGHT}>
        <Defs>
          <LinearGradient id="top-edge-fade" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.background} />
            <Stop offset={1} stopColor={colors.background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={HEIGHT} fill="url(#top-edge-fade)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', top: 0, width: '100%', pointerEvents: 'none' },
});
