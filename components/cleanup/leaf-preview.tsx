import { EyeClosedIcon } from '@solar-icons/react-native/bold/eye-closed';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ScreenshotImage } from '@/components/import/screenshot-image';
import { AppText } from '@/components/ui/app-text';
import { RADII, SPACING } from '@/constants/theme';
import type { LeafSummary } from '@/domain/leaf-summary';
import { useLeafView } from '@/hooks/use-leaf-view';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';

/** Shows the top of the screenshot. A sensitive leaf shows none, also while it is unlocked. */
export function LeafPreview({ leaf }: { leaf: LeafSummary }): ReactNode {
  const { view } = useLeafView(leaf.id);
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      {leaf.isSensitive ? (
        <>
          <EyeClosedIcon size={32} color={colors.textSecondary} />
          <AppText variant="detail" color="textSecondary">
            Open this leaf to see it
          </AppText>
        </>
      ) : (
        view?.access === 'granted' && <ScreenshotImage imagePath={view.leaf.imagePath} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    flexGrow: 1,
    minHeight: 120,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    overflow: 'hidden',
    borderRadius: RADII.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
