import { CheckCircleIcon } from '@solar-icons/react-native/bold/check-circle';
import { EyeClosedIcon } from '@solar-icons/react-native/bold/eye-closed';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ScreenshotImage } from '@/components/import/screenshot-image';
import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';
import type { VerifiedOriginal } from '@/workflows/cleanup/photo-cleanup';

const CHECKBOX_SIZE = 26;

interface OriginalTileProps {
  original: VerifiedOriginal;
  isSelected: boolean;
  onPress: () => void;
}

export function OriginalTile({ original, isSelected, onPress }: OriginalTileProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <AppPressable
      accessibilityRole="checkbox"
      accessibilityLabel={original.title}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={[styles.frame, isSelected && styles.selectedFrame]}>
        {original.thumbnailPath === null ? (
          <EyeClosedIcon size={28} color={colors.textSecondary} />
        ) : (
          <ScreenshotImage imagePath={original.thumbnailPath} />
        )}
        <View style={[styles.checkbox, !isSelected && styles.emptyCheckbox]}>
          {isSelected && <CheckCircleIcon size={CHECKBOX_SIZE} color={colors.primary} />}
        </View>
      </View>
      <AppText variant="caption" color="textSecondary" numberOfLines={1}>
        {original.title}
      </AppText>
    </AppPressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: { width: '33.33%', gap: SPACING.xs, padding: SPACING.xs },
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.md,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surfaceStrong,
  },
  selectedFrame: { borderColor: colors.primary },
  checkbox: {
    position: 'absolute',
    end: SPACING.xs,
    bottom: SPACING.xs,
    width: CHECKBOX_SIZE,
    height: CHECKBOX_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: colors.background,
  },
  emptyCheckbox: { borderWidth: 2, borderColor: colors.textSecondary },
}));
