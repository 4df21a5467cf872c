import type { Icon } from '@solar-icons/react-native/lib/types';
import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { AppText } from '@/components/ui/app-text';
import { IconBadge } from '@/components/ui/icon-badge';
import { PrimaryButton } from '@/components/ui/primary-button';
import { TextButton } from '@/components/ui/text-button';
import { FIXED_COLORS, RADII, SPACING } from '@/constants/theme';
import { useBackHandler } from '@/hooks/use-back-handler';
import { createThemedStyles } from '@/hooks/use-theme';

export interface ConfirmationOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  icon?: Icon;
  isDestructive?: boolean;
}

interface ConfirmationDialogProps extends ConfirmationOptions {
  onResult: (isConfirmed: boolean) => void;
}

export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  icon,
  isDestructive,
  onResult,
}: ConfirmationDialogProps): ReactNode {
  const styles = useStyles();
  const handleCancel = (): void => onResult(false);
  useBackHandler(handleCancel);

  return (
    <Animated.View
      entering={FadeIn.duration(160)}
      onAccessibilityEscape={handleCancel}
      style={[StyleSheet.absoluteFill, styles.backdrop]}
    >
      <Pressable aria-hidden onPress={handleCancel} style={StyleSheet.absoluteFill} />
      <View role="alertdialog" style={styles.dialog}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          {icon && (
            <IconBadge icon={icon} size={56} color={isDestructive ? FIXED_COLORS.red : undefined} />
          )}
          <AppText accessibilityRole="header" variant="heading" align="center">
            {title}
          </AppText>
          {message !== undefined && (
            <AppText variant="detail" color="textSecondary" align="center">
              {message}
            </AppText>
          )}
        </ScrollView>
        <PrimaryButton
          label={confirmLabel}
          isDestructive={isDestructive}
          onPress={() => onResult(true)}
        />
        <TextButton label={cancelLabel} color="textSecondary" onPress={handleCancel} />
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  backdrop: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.lg,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    width: '100%',
    maxWidth: 340,
    maxHeight: '85%',
    gap: SPACING.xs,
    padding: SPACING.lg,
    paddingBottom: SPACING.gap,
    borderRadius: RADII.xl,
    backgroundColor: isDark ? colors.surface : colors.background,
  },
  content: { alignItems: 'center', gap: SPACING.sm, paddingBottom: SPACING.md },
}));
