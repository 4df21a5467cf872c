import { useId, type ReactNode } from 'react';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '@/hooks/use-theme';

const HEIGHT = 12;

/** A strip of the background colour, opaque at `edge` and transparent at the other side. */
export function EdgeFade({ edge }: { edge: 'top' | 'bottom' }): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  const topOpacity = edge === 'top' ? 1 : 0;
  return (
    <Svg width="100%" height={HEIGHT}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.background} stopOpacity={topOpacity} />
          <Stop offset={1} stopColor={colors.background} stopOpacity={1 - topOpacity} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height={HEIGHT} fill={`url(#${gradientId})`} />
    </Svg>
  );
}
