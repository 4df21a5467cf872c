import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { RADII } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

/** Limits text to the size that fits seven columns on a narrow phone. */
export const MAX_CELL_FONT_SCALE = 1.4;

export interface PickerCellProps {
  label: string;
  accessibilityLabel: string;
  isSelected: boolean;
  isOutlined?: boolean;
  onPress: () => void;
}

export function PickerCell({
  label,
  isSelected,
  isOutlined,
  ...pressableProps
}: PickerCellProps): ReactNode {
  const styles = useStyles();
  return (
    <AppPressable {...pressableProps} aria-selected={isSelected} style={styles.target}>
      <View style={[styles.cell, isOutlined && styles.outlined, isSelected && styles.selected]}>
        <AppText
          variant={isSelected ? 'bodyStrong' : 'body'}
          color={isSelected ? 'onPrimary' : 'text'}
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
        >
          {label}
        </AppText>
      </View>
    </AppPressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { alignItems: 'center', justifyContent: 'center' },
  cell: {
    minWidth: 40,
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: 5,
    borderTopRightRadius: RADII.lg,
    borderBottomLeftRadius: RADII.lg,
    borderWidth: 1,
    borderColor: colors.background,
    backgroundColor: colors.background,
  },
  outlined: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
