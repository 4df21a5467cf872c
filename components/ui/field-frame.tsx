import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

export interface FieldProps {
  label: string;
  error?: string;
  /** Shown inside the field, after its value. */
  trailing?: ReactNode;
}

/** The label above a field and the error below it. */
export function FieldFrame({
  label,
  error,
  children,
}: PropsWithChildren<Omit<FieldProps, 'trailing'>>): ReactNode {
  const styles = useFieldStyles();
  return (
    <View style={styles.frame}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      {children}
      {error !== undefined && (
        <AppText accessibilityRole="alert" aria-live="polite" variant="caption" color="danger">
          {error}
        </AppText>
      )}
    </View>
  );
}

export const useFieldStyles = createThemedStyles(({ colors }) => ({
  frame: { gap: SPACING.xs },
  box: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    borderRadius: RADII.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  value: { flex: 1, paddingVertical: SPACING.gap },
}));
