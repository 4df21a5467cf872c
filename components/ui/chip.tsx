import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { MAX_FONT_SCALE, RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** A badge of size 22. */
  leading?: ReactNode;
  count?: number;
  accessibilityLabel?: string;
  maxFontScale?: number;
}

export function Chip({
  label,
  isSelected,
  leading,
  count,
  maxFontScale = MAX_FONT_SCALE,
  ...pressableProps
}: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <AppPressable {...pressableProps} aria-selected={isSelected} style={styles.target}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {leading && <View style={styles.leading}>{leading}</View>}
        <AppText
          variant="label"
          color={isSelected ? 'primary' : 'text'}
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScale}
        >
          {label}
        </AppText>
        {count !== undefined && (
          <AppText
            variant="label"
            color="textSecondary"
            maxFontSizeMultiplier={maxFontScale}
            style={styles.count}
          >
            {count}
          </AppText>
        )}
      </View>
    </AppPressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { justifyContent: 'center', maxWidth: 280 },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.gap,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  leading: { marginStart: -SPACING.xs },
  count: { flexShrink: 0 },
}));
