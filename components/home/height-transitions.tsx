import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { EXIT_DURATION_MS } from '@/hooks/use-displayed-leaves';

const DURATION_MS = 300;
/** Leaves a margin, because a timer removes the row at `EXIT_DURATION_MS`. */
const COLLAPSE_DELAY_MS = EXIT_DURATION_MS - DURATION_MS - 100;

/** Gives up its space at the end of the exit animation, so that the rows below slide up. */
export function CollapsingView({ children }: PropsWithChildren): ReactNode {
  const height = useSharedValue(0);
  const progress = useSharedValue(0);
  const style = useAnimatedStyle(() => ({
    marginBottom: -height.get() * progress.get(),
    opacity: 1 - progress.get(),
  }));

  useEffect(() => {
    progress.set(withDelay(COLLAPSE_DELAY_MS, withTiming(1, { duration: DURATION_MS })));
  }, [progress]);

  return (
    <Animated.View
      onLayout={({ nativeEvent }) => height.set(nativeEvent.layout.height)}
      style={style}
    >
      {children}
    </Animated.View>
  );
}

/** Grows to the height of its children, so that the rows below slide down. */
export function ExpandingView({ children }: PropsWithChildren): ReactNode {
  const height = useSharedValue(0);
  const style = useAnimatedStyle(() => ({
    height: withTiming(height.get(), { duration: DURATION_MS }),
  }));

  return (
    <Animated.View style={[styles.clip, style]}>
      <View
        onLayout={({ nativeEvent }) => height.set(nativeEvent.layout.height)}
        style={styles.content}
      >
        {children}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  content: { position: 'absolute', width: '100%' },
});
