import { EyeClosedIcon } from '@solar-icons/react-native/bold/eye-closed';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenshotImage } from '@/components/import/screenshot-image';
import { SelectionTile } from '@/components/selection/selection-tile';
import { AppText } from '@/components/ui/app-text';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import type { VerifiedOriginal } from '@/workflows/cleanup/photo-cleanup';

interface OriginalTileProps {
  original: VerifiedOriginal;
  isSelected: boolean;
  onPress: () => void;
}

export function OriginalTile({ original, isSelected, onPress }: OriginalTileProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.cell}>
      <SelectionTile accessibilityLabel={original.title} isSelected={isSelected} onPress={onPress}>
        {original.thumbnailPath === null ? (
          <EyeClosedIcon size={28} color={colors.textSecondary} />
        ) : (
          <ScreenshotImage imagePath={original.thumbnailPath} />
        )}
      </SelectionTile>
      <AppText aria-hidden variant="caption" color="textSecondary" numberOfLines={1}>
        {original.title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { width: '33.33%', gap: SPACING.xs, padding: SPACING.xs },
});
