import type { ReactNode } from 'react';

import { BaseButton } from '@/components/ui/base-button';
import type { ButtonProps } from '@/components/ui/button-props';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

export function SecondaryButton({ style, ...buttonProps }: ButtonProps): ReactNode {
  const styles = useStyles();
  return <BaseButton {...buttonProps} color="primary" style={[styles.button, style]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.xl,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));
