import { useEffect, useEffectEvent, useLayoutEffect, useState, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { SheetContent, type SheetProps } from '@/components/ui/sheet-content';
import { useToastClearance } from '@/components/ui/toast-clearance';
import { CONTENT_COLUMN, RADII, SPACING } from '@/constants/theme';
import { useBackHandler } from '@/hooks/use-back-handler';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { createThemedStyles } from '@/hooks/use-theme';

// `withTiming` skips to the end value when the system reduces motion.
const SHOW_TIMING = { duration: 320, easing: Easing.out(Easing.poly(4)) };
const HIDE_TIMING = { duration: 220, easing: Easing.in(Easing.quad) };
const MIN_TOAST_SPACE = 96;

interface SheetFrameProps {
  sheetProps: SheetProps;
  isVisible: boolean;
  /** Only the active sheet receives touches, the back button and screen reader focus. */
  isActive: boolean;
  isClosing: boolean;
  /** Called when a closing sheet has left the window. */
  onClosed: () => void;
}

/** The backdrop and the sliding panel. Flexbox sizes the panel, and only its offset is animated. */
export function SheetFrame({
  sheetProps,
  isVisible,
  isActive,
  isClosing,
  onClosed,
}: SheetFrameProps): ReactNode {
  const { onClose, isFullHeight } = sheetProps;
  const styles = useStyles();
  const windowHeight = useWindowDimensions().height;
  const topInset = useSafeAreaInsets().top + SPACING.sm;
  const bottomInset = useBottomInset();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const [height, setHeight] = useState(0);
  const slideOffset = useSharedValue(windowHeight);
  // Separate from `slideOffset`, so that a drag cannot cancel the closing animation.
  const dragOffset = useSharedValue(0);

  // The first layout starts the slide, so that a slow mount does not skip it.
  const isShown = isVisible && height > 0;
  const handleClosed = useEffectEvent(onClosed);
  useEffect(() => {
    if (isShown) return slideOffset.set(withTiming(0, SHOW_TIMING));
    const finishClosing = (): void => handleClosed();
    slideOffset.set(
      withTiming(windowHeight, HIDE_TIMING, () => {
        if (isClosing) scheduleOnRN(finishClosing);
      }),
    );
  }, [isShown, isClosing, slideOffset, windowHeight]);

  // A layout effect runs before an `autoFocus` input in the content takes the focus.
  useLayoutEffect(() => Keyboard.dismiss(), [isVisible]);
  useBackHandler(onClose, isActive);
  const hasToastSpace = !isKeyboardVisible && windowHeight - topInset - height >= MIN_TOAST_SPACE;
  useToastClearance(isActive && hasToastSpace ? height : 0);

  const fadeStyle = useAnimatedStyle(() => ({ opacity: 1 - slideOffset.get() / windowHeight }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: slideOffset.get() + dragOffset.get() }],
  }));
  // A closing sheet takes no touches, so that a double tap cannot run an action twice.
  return (
    <View
      aria-hidden={!isActive}
      collapsable={false}
      style={[StyleSheet.absoluteFill, styles.frame, !isActive && styles.inactive]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, fadeStyle]} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={SPACING.gap - bottomInset}
        style={[styles.column, { paddingTop: topInset }]}
      >
        <Pressable
          accessibilityRole="button"
          accessibilityLabel="Dismiss sheet"
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          role="dialog"
          onAccessibilityEscape={onClose}
          onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
          style={[styles.panel, isFullHeight && styles.fullHeight, slideStyle]}
        >
          <SheetContent {...sheetProps} dragOffset={dragOffset} isActive={isActive} />
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { overflow: 'hidden' },
  inactive: { pointerEvents: 'none' },
  backdrop: { backgroundColor: colors.backdrop },
  column: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    ...CONTENT_COLUMN,
    flexShrink: 1,
    borderTopLeftRadius: RADII.xl,
    borderTopRightRadius: RADII.xl,
    backgroundColor: colors.background,
  },
  fullHeight: { flexGrow: 1 },
}));
