import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { RADII } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  accessibilityLabel: string;
}

export function ProgressBar({ progress, accessibilityLabel }: ProgressBarProps): ReactNode {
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
      <Animated.View style={[styles.fill, widthStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  track: {
    height: 8,
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
  },
  fill: { height: '100%', borderRadius: RADII.pill, backgroundColor: tones.pending.outline },
}));
