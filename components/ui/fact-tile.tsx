import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

interface FactTileProps {
  label: string;
  value: string;
  onPress?: () => void;
  accessibilityHint?: string;
}

/** Grows to share a wrapping row with other tiles. */
export function FactTile({ label, value, onPress, accessibilityHint }: FactTileProps): ReactNode {
  const styles = useStyles();
  const tileProps = {
    accessibilityLabel: `${label}, ${value}`,
    accessibilityHint,
    style: styles.tile,
  };
  const content = (
    <>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="heading">{value}</AppText>
    </>
  );
  return onPress ? (
    <AppPressable {...tileProps} onPress={onPress}>
      {content}
    </AppPressable>
  ) : (
    <View {...tileProps} accessible>
      {content}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    maxWidth: '100%',
    paddingHorizontal: SPACING.gap,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
