import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { SelectionMark } from '@/components/selection/selection-mark';
import { AppPressable } from '@/components/ui/app-pressable';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

interface SelectionTileProps extends PropsWithChildren {
  accessibilityLabel: string;
  isSelected: boolean;
  /** Width divided by height. */
  aspectRatio?: number;
  onPress: () => void;
}

/** An image in a grid that a press selects. `children` fill it. */
export function SelectionTile({
  isSelected,
  aspectRatio = 1,
  children,
  ...pressableProps
}: SelectionTileProps): ReactNode {
  const styles = useStyles();
  return (
    <AppPressable
      {...pressableProps}
      accessibilityRole="checkbox"
      aria-checked={isSelected}
      style={[styles.tile, { aspectRatio }, isSelected && styles.selectedTile]}
    >
      {children}
      <View style={styles.mark}>
        <SelectionMark isSelected={isSelected} />
      </View>
    </AppPressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.md,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surfaceStrong,
  },
  selectedTile: { borderColor: colors.primary },
  mark: { position: 'absolute', end: SPACING.xs, bottom: SPACING.xs },
}));
