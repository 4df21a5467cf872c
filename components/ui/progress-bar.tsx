import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { RADII, type Tone } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  accessibilityLabel: string;
  tone?: Tone;
}

export function ProgressBar({
  progress,
  accessibilityLabel,
  tone = 'pending',
}: ProgressBarProps): ReactNode {
  const { tones } = useTheme();
  const styles = useStyles();
  const percentage = progress > 0 ? Math.round(Math.min(progress, 1) * 100) : 0;
  const widthStyle = useAnimatedStyle(() => ({ width: withTiming(`${percentage}%` as const) }));
  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, { backgroundColor: tones[tone].outline }, widthStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    height: 8,
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
  },
  fill: { height: '100%', borderRadius: RADII.pill },
}));
