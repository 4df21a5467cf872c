import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Screen, type ScreenProps } from '@/components/ui/screen';
import { useTabBarClearance } from '@/components/ui/tab-bar';
import { CONTENT_COLUMN, SPACING } from '@/constants/theme';
import { useBottomInset } from '@/hooks/use-bottom-inset';

/** Fits a field's error text and a footer between the caret and the keyboard. */
const KEYBOARD_OFFSET = 130;

interface ScrollScreenProps extends ScreenProps {
  hasTabBar?: boolean;
  contentStyle?: ViewProps['style'];
}

/** A scrolling page with a gutter. It keeps the focused input above the keyboard. */
export function ScrollScreen({
  children,
  header,
  footer,
  isFullWidth = false,
  hasTabBar = false,
  contentStyle,
}: ScrollScreenProps): ReactNode {
  const tabBarClearance = useTabBarClearance();
  const bottomInset = useBottomInset();
  const paddingBottom = hasTabBar ? tabBarClearance : bottomInset + SPACING.sm;
  const columnStyle = !isFullWidth && CONTENT_COLUMN;

  // The scroll view spans the window, so that a drag beside the column also scrolls.
  return (
    <Screen isFullWidth header={<View style={columnStyle}>{header}</View>} footer={footer}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.container}
      >
        <View style={[styles.content, columnStyle, { paddingBottom }, contentStyle]}>
          {children}
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.sm, paddingHorizontal: SPACING.md },
});
