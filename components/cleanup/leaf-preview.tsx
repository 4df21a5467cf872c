import { EyeClosedIcon } from '@solar-icons/react-native/bold/eye-closed';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ScreenshotImage } from '@/components/import/screenshot-image';
import { AppText } from '@/components/ui/app-text';
import { getKindTint, RADII, SPACING } from '@/constants/theme';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { useLeafView } from '@/hooks/use-leaf-view';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';

/** Shows the top of the screenshot. A sensitive leaf shows none, also while it is unlocked. */
export function LeafPreview({ leaf }: { leaf: LeafSummary }): ReactNode {
  const { view } = useLeafView(leaf.id);
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.frame, !leaf.isSensitive && { backgroundColor: getKindTint(leaf.kind) }]}>
      {leaf.isSensitive ? (
        <>
          <EyeClosedIcon size={32} color={colors.textSecondary} />
          <AppText variant="detail" color="textSecondary">
            Open this leaf to see it
          </AppText>
        </>
      ) : (
        <View style={styles.screenshot}>
          {view?.access === 'granted' && <ScreenshotImage imagePath={view.leaf.imagePath} />}
        </View>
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
    backgroundColor: colors.surface,
  },
  screenshot: {
    flex: 1,
    width: '68%',
    marginTop: SPACING.md,
    overflow: 'hidden',
    borderTopLeftRadius: RADII.md,
    borderTopRightRadius: RADII.md,
    backgroundColor: colors.background,
  },
}));
