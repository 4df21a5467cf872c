import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/theme';

interface AppPressableProps extends Omit<PressableProps, 'style' | 'onPress' | 'disabled'> {
  onPress: () => void;
  isDisabled?: boolean;
  style?: ViewProps['style'];
}

export function AppPressable({
  onPress,
  isDisabled = false,
  style,
  ...pressableProps
}: AppPressableProps): ReactNode {
  function handlePress(): void {
    void impactAsync(ImpactFeedbackStyle.Light);
    onPress();
  }

  return (
    <Pressable
      accessibilityRole="button"
      disabled={isDisabled}
      // Without this, Android fades each child separately and overlapping children show through.
      needsOffscreenAlphaCompositing
      onPress={handlePress}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.85 },
});
