import type { BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { createThemedStyles } from '@/hooks/use-theme';

interface SheetBackdropProps extends BottomSheetBackdropProps {
  onPress: () => void;
}

/** Unlike the library's backdrop, a press leaves the decision to close to the sheet's parent. */
export function SheetBackdrop({ animatedIndex, style, onPress }: SheetBackdropProps): ReactNode {
  const styles = useStyles();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1], 'clamp'),
  }));
  return (
    <Animated.View style={[style, fadeStyle]}>
      <Pressable
        accessibilityRole="button"
        accessibilityLabel="Dismiss sheet"
        onPress={onPress}
        style={styles.backdrop}
      />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
}));
