import { BottomSheetModal, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import {
  useCallback,
  useLayoutEffect,
  useRef,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SheetBackdrop } from '@/components/ui/sheet-backdrop';
import { SheetContent } from '@/components/ui/sheet-content';
import { SheetContainer, useSheetRegistration } from '@/components/ui/sheet-provider';
import { MAX_CONTENT_WIDTH, RADII, SPACING } from '@/constants/theme';
import { useBackHandler } from '@/hooks/use-back-handler';
import { createThemedStyles } from '@/hooks/use-theme';

const FULL_HEIGHT_SNAP_POINTS = ['100%'];

interface OpenSheetProps extends PropsWithChildren {
  /** Called by the Close button, the backdrop, Android's back button and a downward drag. */
  onClose: () => void;
  title?: string;
  footer?: ReactNode;
  /** For content whose height varies while typing. By default the sheet fits its content. */
  isFullHeight?: boolean;
  /** Pass false when `onClose` may keep the sheet open, because a drag cannot be cancelled. */
  canDragToClose?: boolean;
}

export function Sheet({ isOpen, ...sheetProps }: OpenSheetProps & { isOpen: boolean }): ReactNode {
  // The modal's portal keeps the last content on screen during the closing animation.
  return isOpen && <OpenSheet {...sheetProps} />;
}

function OpenSheet({
  onClose,
  title,
  footer,
  isFullHeight = false,
  canDragToClose = true,
  children,
}: OpenSheetProps): ReactNode {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const sheetId = useSheetRegistration();
  const modalRef = useRef<BottomSheetModal>(null);
  const onCloseRef = useRef<(() => void) | null>(null);

  // Cleared on unmount, so that a dismissal by the parent does not call `onClose`.
  useLayoutEffect(() => {
    onCloseRef.current = onClose;
    return () => {
      onCloseRef.current = null;
    };
  }, [onClose]);

  useLayoutEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    return () => {
      Keyboard.dismiss();
      modal?.dismiss();
    };
  }, []);

  useBackHandler(onClose);

  const requestClose = useCallback(() => onCloseRef.current?.(), []);
  // The library mounts these two as components, so their identity must not change.
  const renderContainer = useCallback(
    (containerProps: PropsWithChildren) => <SheetContainer {...containerProps} sheetId={sheetId} />,
    [sheetId],
  );
  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <SheetBackdrop {...backdropProps} onPress={requestClose} />
    ),
    [requestClose],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior="push"
      topInset={top + SPACING.sm}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      enableDynamicSizing={!isFullHeight}
      enablePanDownToClose={canDragToClose}
      enableBlurKeyboardOnGesture
      keyboardBlurBehavior="restore"
      containerComponent={renderContainer}
      backdropComponent={renderBackdrop}
      onDismiss={requestClose}
      style={{ marginHorizontal: Math.max(0, (width - MAX_CONTENT_WIDTH) / 2) }}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
    >
      <SheetContent title={title} onClose={requestClose} footer={footer} sheetId={sheetId}>
        {children}
      </SheetContent>
    </BottomSheetModal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  background: {
    borderRadius: 0,
    borderTopLeftRadius: RADII.xl,
    borderTopRightRadius: RADII.xl,
    backgroundColor: colors.background,
  },
  handle: { width: 40, backgroundColor: colors.borderStrong },
}));
