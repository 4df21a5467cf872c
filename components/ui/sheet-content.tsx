import { CloseIcon } from '@solar-icons/react-native/linear/close';
import {
  useEffect,
  useRef,
  useState,
  type ComponentRef,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, Keyboard, ScrollView, TextInput, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { SheetDragArea } from '@/components/ui/sheet-drag-area';
import { useToastClearance } from '@/components/ui/toast-clearance';
import { RADII, SPACING } from '@/constants/theme';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { createThemedStyles } from '@/hooks/use-theme';

/** The distance from the top of the scroll view to the focused input, which fits its label. */
const FOCUSED_INPUT_OFFSET = 48;

export interface SheetProps extends PropsWithChildren {
  /** Called by the Close button, the backdrop, Android's back button and a downward drag. */
  onClose: () => void;
  title?: string;
  footer?: ReactNode;
  /** For content whose height varies while typing. By default the sheet fits its content. */
  isFullHeight?: boolean;
  /** Pass false while an accidental drag would interrupt the user. */
  canDragToClose?: boolean;
}

interface SheetContentProps extends SheetProps {
  dragOffset: SharedValue<number>;
  isActive: boolean;
}

export function SheetContent({
  title,
  onClose,
  footer,
  canDragToClose = true,
  dragOffset,
  isActive,
  children,
}: SheetContentProps): ReactNode {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<ComponentRef<typeof View>>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const isScrollable = contentHeight - viewportHeight >= 1;
  const paddingBottom = (footer ? 0 : bottomInset) + SPACING.sm;
  const dragProps = { dragOffset, onClose };
  useToastClearance(isActive && footer ? footerHeight : 0);

  useEffect(() => {
    if (isActive && title !== undefined) AccessibilityInfo.announceForAccessibility(title);
  }, [isActive, title]);

  // A tall sheet shrinks above the keyboard, which can move the focused input out of view.
  useEffect(() => {
    if (!isActive) return;
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (contentRef.current === null) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) =>
        scrollRef.current?.scrollTo({ y: Math.max(0, top - FOCUSED_INPUT_OFFSET) }),
      );
    });
    return () => subscription.remove();
  }, [isActive]);

  return (
    <>
      <SheetDragArea {...dragProps} isEnabled={canDragToClose}>
        <View style={styles.handle} />
        {title !== undefined && (
          <View style={styles.header}>
            <AppText
              accessibilityRole="header"
              variant="heading"
              numberOfLines={2}
              maxFontSizeMultiplier={1.4}
            >
              {title}
            </AppText>
            <IconButton
              icon={CloseIcon}
              variant="plain"
              accessibilityLabel="Close"
              onPress={() => onClose()}
            />
          </View>
        )}
      </SheetDragArea>
      <SheetDragArea {...dragProps} isEnabled={canDragToClose && !isScrollable} style={styles.body}>
        <ScrollView
          ref={scrollRef}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
          onContentSizeChange={(_width, height) => setContentHeight(height)}
        >
          <View ref={contentRef} collapsable={false} style={[styles.content, { paddingBottom }]}>
            {children}
          </View>
        </ScrollView>
      </SheetDragArea>
      {footer && (
        <View
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom: bottomInset }]}
        >
          {footer}
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginVertical: 10,
    borderRadius: RADII.pill,
    backgroundColor: colors.borderStrong,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingStart: SPACING.md,
    paddingEnd: SPACING.sm,
    paddingBottom: SPACING.sm,
  },
  body: { flexGrow: 1, flexShrink: 1 },
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.md },
  footer: { gap: SPACING.xs, paddingTop: SPACING.gap, paddingHorizontal: SPACING.md },
}));
