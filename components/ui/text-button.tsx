import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BaseButton } from '@/components/ui/base-button';
import type { ButtonProps } from '@/components/ui/button-props';
import { SPACING, type ColorName } from '@/constants/theme';

interface TextButtonProps extends ButtonProps {
  color?: ColorName;
}

export function TextButton({
  color = 'primary',
  style,
  ...buttonProps
}: TextButtonProps): ReactNode {
  return <BaseButton {...buttonProps} color={color} style={[styles.button, style]} />;
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: SPACING.sm },
});
