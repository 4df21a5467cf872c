import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { CloseIcon } from '@solar-icons/react-native/linear/close';
import {
  useEffect,
  useRef,
  useState,
  type ComponentRef,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Keyboard, TextInput, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { useIsTopSheet } from '@/components/ui/sheet-provider';
import { SPACING } from '@/constants/theme';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { createThemedStyles } from '@/hooks/use-theme';

/** The distance from the top of the sheet to the focused input, which keeps its label visible. */
const FOCUSED_INPUT_OFFSET = 96;

interface SheetContentProps extends PropsWithChildren {
  title?: string;
  onClose: () => void;
  footer?: ReactNode;
  sheetId: string;
}

export function SheetContent({
  title,
  onClose,
  footer,
  sheetId,
  children,
}: SheetContentProps): ReactNode {
  const styles = useStyles();
  const isTopSheet = useIsTopSheet(sheetId);
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = (footer ? footerHeight : bottomInset) + SPACING.sm;
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<ComponentRef<typeof View>>(null);

  // The library shrinks a tall sheet above the keyboard, but does not scroll to the focused input.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (contentRef.current === null) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) =>
        scrollRef.current?.scrollTo({ y: Math.max(0, top - FOCUSED_INPUT_OFFSET) }),
      );
    });
    return () => subscription.remove();
  }, []);

  // The sheet takes the height of the scrolling content, so the footer overlays its padding.
  return (
    <View
      onAccessibilityEscape={onClose}

      style={[styles.container, !isTopSheet && styles.inactive]}
    >
      <BottomSheetScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
        <View
          ref={contentRef}
          collapsable={false}

          style={[styles.content, { paddingBottom }]}
        >
          {title !== undefined && (
            <View style={styles.header}>
              <AppText accessibilityRole="header" variant="heading" numberOfLines={3}>
                {title}
              </AppText>
              <IconButton
                icon={CloseIcon}
                variant="plain"
                accessibilityLabel="Close"
                onPress={onClose}
              />
            </View>
          )}
          {children}
        </View>
      </BottomSheetScrollView>
      {footer && (
        <View
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom: bottomInset }]}
        >
          {footer}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1 },
  // A closing sheet takes no touches, so that a double tap cannot run an action twice.
  inactive: { pointerEvents: 'none' },
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.md },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginEnd: -SPACING.sm,
    marginBottom: -SPACING.xs,
  },
  footer: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    gap: SPACING.xs,
    paddingTop: SPACING.gap,
    paddingHorizontal: SPACING.md,
    backgroundColor: colors.background,
  },
}));
