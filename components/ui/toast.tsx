import { CheckCircleIcon } from '@solar-icons/react-native/bold/check-circle';
import { DangerCircleIcon } from '@solar-icons/react-native/bold/danger-circle';
import { InfoCircleIcon } from '@solar-icons/react-native/bold/info-circle';
import type { ReactNode } from 'react';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { AppText } from '@/components/ui/app-text';
import type { ButtonAction } from '@/components/ui/button-props';
import { useTabBarClearance } from '@/components/ui/tab-bar';
import { TextButton } from '@/components/ui/text-button';
import { useMaxToastClearance } from '@/components/ui/toast-clearance';
import { RADII, SPACING } from '@/constants/theme';
import { SECOND_MS } from '@/domain/time/duration';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';

const DURATION_MS = 4 * SECOND_MS;
const DURATION_WITH_ACTION_MS = 8 * SECOND_MS;
/** Leaves room for a screen's header and a toast of three lines. */
const MIN_HOST_HEIGHT = 148;
const ICONS = { success: CheckCircleIcon, info: InfoCircleIcon, error: DangerCircleIcon };

interface ToastOptions {
  message: string;
  type?: keyof typeof ICONS;
  action?: ButtonAction;
}

export function showToast(options: ToastOptions): void {
  AccessibilityInfo.announceForAccessibility(options.message);
  Toast.show({
    type: 'app',
    props: options,
    visibilityTime: options.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
  });
}

export function hideToast(): void {
  Toast.hide();
}

function ToastCard({ message, type = 'success', action }: ToastOptions): ReactNode {
  const { colors, tones } = useTheme();
  const styles = useStyles();
  const StatusIcon = ICONS[type];
  return (
    <View style={styles.card}>
      <StatusIcon
        size={22}
        color={type === 'error' ? tones.danger.outline : colors.inversePrimary}
      />
      <AppText variant="label" color="inverseText" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <TextButton
          label={action.label}
          color="inversePrimary"
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

// The library keeps a hidden toast mounted, where a screen reader could still reach its action.
const TOAST_CONFIG: ToastConfig = {
  app: ({ isVisible, props }: ToastConfigParams<ToastOptions>) =>
    isVisible && <ToastCard {...props} />,
};

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const clearance = Math.max(useTabBarClearance(), useMaxToastClearance());
  // Footers and sheets rise with the keyboard. The library's own avoidance works only on iOS.
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const maxBottom = useWindowDimensions().height - useSafeAreaInsets().top - MIN_HOST_HEIGHT;
  // The library does not move a visible toast when `bottomOffset` changes, so its parent moves.
  return (
    <View
      testID="toast-host"
      style={[styles.host, { bottom: Math.min(keyboardHeight + clearance, maxBottom) }]}
    >
      <Toast
        config={TOAST_CONFIG}
        // The default type mounts a transparent toast, which would take the tab bar's touches.
        type="app"
        position="bottom"
        avoidKeyboard={false}
        bottomOffset={SPACING.sm}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  host: { position: 'absolute', top: 0, width: '100%', pointerEvents: 'box-none' },
  card: {
    width: '92%',
    maxWidth: 450,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingStart: SPACING.md,
    paddingEnd: SPACING.sm,
    borderRadius: RADII.lg,
    backgroundColor: colors.inverseSurface,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  message: { flex: 1, paddingVertical: SPACING.gap },
}));
