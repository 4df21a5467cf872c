import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import type { Shape } from '@/domain/tree/geometry';
import { useTheme } from '@/hooks/use-theme';

/** Each shape has its own canvas, because one for the whole tree would need a very large bitmap. */
export const TreeShape = memo(
  function TreeShape({ shape: { path, frame } }: { shape: Shape }): ReactNode {
    const { colors } = useTheme();
    const { left, top, width, height } = frame;
    return (
      <View aria-hidden style={[styles.shape, frame]}>
        <Svg width={width} height={height} viewBox={`${left} ${top} ${width} ${height}`}>
          <Path d={path} fill={colors.branch} />
        </Svg>
      </View>
    );
  },
  // Each layout creates new shapes. The path determines the frame.
  (previous, next) => previous.shape.path === next.shape.path,
);

const styles = StyleSheet.create({
  shape: { position: 'absolute', pointerEvents: 'none' },
});
