import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { LEAF_CORNERS, RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

const PULSE_DURATION_MS = 900;

interface LoadingStateProps {
  rowCount?: number;
}

/** Skeleton rows in the layout of a leaf card. */
export function LoadingState({ rowCount = 4 }: LoadingStateProps): ReactNode {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      accessibilityLabel="Loading"
      aria-busy
      style={[styles.list, pulseStyle]}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.card}>
          <View style={styles.thumbnail} />
          <View style={styles.lines}>
            <View style={styles.line} />
            <View style={[styles.line, styles.shortLine]} />
          </View>
        </View>
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { gap: SPACING.gap, paddingVertical: SPACING.sm },
  card: {
    ...LEAF_CORNERS,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    backgroundColor: colors.surfaceStrong,
  },
  thumbnail: { width: 56, height: 56, borderRadius: RADII.md, backgroundColor: colors.border },
  lines: { flex: 1, gap: SPACING.gap },
  line: { width: '75%', height: 12, borderRadius: RADII.pill, backgroundColor: colors.border },
  shortLine: { width: '45%' },
}));
