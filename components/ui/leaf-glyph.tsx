import { memo, type ReactNode } from 'react';
import { G, Path, Svg } from 'react-native-svg';

import { FIXED_COLORS, type LeafTone } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface LeafGlyphProps {
  tone?: LeafTone;
  /** Overrides the tone's colour. */
  color?: string;
  size?: number;
  /** Degrees clockwise. At 0 the tip points up. */
  rotation?: number;
}

export const LeafGlyph = memo(function LeafGlyph({
  tone = 'pending',
  color,
  size = 24,
  rotation = 50,
}: LeafGlyphProps): ReactNode {
  const { tones } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-20 -20 40 40">
      <G transform={`rotate(${rotation})`}>
        <Path d="M0 19C-15 12-13-7 0-20 13-7 15 12 0 19Z" fill={color ?? tones[tone].outline} />
        <Path
          d="M0 15V-10"
          stroke={FIXED_COLORS.white}
          strokeOpacity={0.65}
          strokeWidth={1.4}
          strokeLinecap="round"
        />
      </G>
    </Svg>
  );
});
