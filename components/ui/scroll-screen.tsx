import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Screen, type ScreenProps } from '@/components/ui/screen';
import { useTabBarClearance } from '@/components/ui/tab-bar';
import { SPACING } from '@/constants/theme';
import { useBottomInset } from '@/hooks/use-bottom-inset';

/** Fits a field's error text and a footer between the caret and the keyboard. */
const KEYBOARD_OFFSET = 130;

interface ScrollScreenProps extends ScreenProps {
  hasTabBar?: boolean;
}

/** A scrolling page with a gutter. It keeps the focused input above the keyboard. */
export function ScrollScreen({
  children,
  hasTabBar = false,
  contentStyle,
  ...screenProps
}: ScrollScreenProps): ReactNode {
  const tabBarClearance = useTabBarClearance();
  const bottomInset = useBottomInset();
  const paddingBottom = hasTabBar ? tabBarClearance : bottomInset + SPACING.sm;
  return (
    <Screen {...screenProps}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.container}
      >
        <View style={[styles.content, { paddingBottom }, contentStyle]}>{children}</View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.sm, paddingHorizontal: SPACING.md },
});
