import type { PropsWithChildren, ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import { AppPressable } from '@/components/ui/app-pressable';
import { RADII } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

interface OptionCardProps extends PropsWithChildren {
  accessibilityLabel: string;
  isSelected: boolean;
  onPress: () => void;
  style: ViewProps['style'];
}

/** One choice in a radio group. */
export function OptionCard({ isSelected, style, ...pressableProps }: OptionCardProps): ReactNode {
  const styles = useStyles();
  return (
    <AppPressable
      accessibilityRole="radio"
      aria-checked={isSelected}
      style={[styles.card, isSelected && styles.selectedCard, style]}
      {...pressableProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    borderRadius: RADII.md,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedCard: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
