import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import type { ButtonProps } from '@/components/ui/button-props';
import { SPACING, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface BaseButtonProps extends ButtonProps {
  color: ColorName;
  background?: ReactNode;
}

/** The content and states that the primary, secondary and text buttons share. */
export function BaseButton({
  label,
  onPress,
  icon: LeadingIcon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  color,
  background,
  style,
}: BaseButtonProps): ReactNode {
  const { colors } = useTheme();
  const contentColor = isDisabled ? 'textSecondary' : color;
  return (
    <AppPressable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, style]}
    >
      {background}
      {isLoading && <ActivityIndicator color={colors[contentColor]} />}
      {LeadingIcon && !isLoading && (
        <LeadingIcon size={20} color={colors[contentColor]} style={styles.icon} />
      )}
      <AppText variant="button" color={contentColor} align="center">
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  icon: { flexShrink: 0, zIndex: 1 },
});
