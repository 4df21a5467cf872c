import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type { LeafSchedule } from '@/domain/leaves/leaf';
import { getLeafState } from '@/domain/leaves/lifecycle';
import { EXIT_DURATION_MS } from '@/hooks/use-displayed-leaves';
import { useTimeSelector } from '@/hooks/use-time-selector';

const VERTICAL_DISTANCE = 420;
const HORIZONTAL_AMPLITUDE = 36;
const ROTATION_AMPLITUDE_DEGREES = 16;
const OSCILLATION_COUNT = 1.5;

function ExitingView({ children }: PropsWithChildren): ReactNode {
  const progress = useSharedValue(0);
  useEffect(() => {
    // With reduced motion, Reanimated completes the animation immediately.
    progress.set(withTiming(1, { duration: EXIT_DURATION_MS, easing: Easing.linear }));
  }, [progress]);
  const animatedStyle = useAnimatedStyle(() => {
    const fraction = progress.get();
    const oscillation = Math.sin(2 * Math.PI * OSCILLATION_COUNT * fraction) * Math.sqrt(fraction);
    return {
      opacity: interpolate(fraction, [0, 0.7, 1], [1, 1, 0]),
      transform: [
        { translateX: -HORIZONTAL_AMPLITUDE * oscillation },
        { translateY: VERTICAL_DISTANCE * fraction ** 2 },
        { rotate: `${ROTATION_AMPLITUDE_DEGREES * oscillation}deg` },
        { scale: interpolate(fraction, [0, 1], [1, 0.5]) },
      ],
    };
  });
  return <Animated.View style={[styles.exiting, animatedStyle]}>{children}</Animated.View>;
}

/** Moves its children down and out of view from the moment that `leaf` is archived. */
export function LeafExitAnimation({
  leaf,
  children,
}: PropsWithChildren<{ leaf: LeafSchedule }>): ReactNode {
  const isExiting = useTimeSelector(({ now }) => getLeafState(leaf, now) === 'archived');
  return isExiting ? <ExitingView>{children}</ExitingView> : children;
}

const styles = StyleSheet.create({
  exiting: { pointerEvents: 'none' },
});
