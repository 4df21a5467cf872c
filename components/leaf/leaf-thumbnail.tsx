import { EyeClosedIcon } from '@solar-icons/react-native/bold/eye-closed';
import { LockKeyholeIcon } from '@solar-icons/react-native/bold/lock-keyhole';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { KindBadge } from '@/components/ui/kind-badge';
import { FIXED_COLORS, RADII } from '@/constants/theme';
import type { LeafSummary } from '@/domain/leaf-summary';
import { useServices } from '@/hooks/use-services';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';

const LOCKED_BLUR_RADIUS = 12;
const ICON_SIZE = 22;

export function LeafThumbnail({ leaf }: { leaf: LeafSummary }): ReactNode {
  const { fileStore } = useServices();
  const { colors } = useTheme();
  const styles = useStyles();
  const { thumbnailPath, isUpgradeRequired } = leaf;
  return (
    <View aria-hidden style={styles.container}>
      <View style={styles.frame}>
        {thumbnailPath === null ? (
          <EyeClosedIcon size={ICON_SIZE} color={colors.textSecondary} />
        ) : (
          <Image
            source={{ uri: fileStore.getUri(thumbnailPath) }}
            recyclingKey={`${thumbnailPath} ${isUpgradeRequired}`}
            cachePolicy="memory"
            contentPosition="top"
            blurRadius={isUpgradeRequired ? LOCKED_BLUR_RADIUS : 0}
            style={StyleSheet.absoluteFill}
          />
        )}
        {thumbnailPath !== null && isUpgradeRequired && (
          <View style={[StyleSheet.absoluteFill, styles.scrim]}>
            <LockKeyholeIcon size={ICON_SIZE} color={FIXED_COLORS.white} />
          </View>
        )}
      </View>
      <View style={styles.badge}>
        <KindBadge kind={leaf.kind} size={26} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { paddingEnd: 8 },
  frame: {
    width: 56,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.sm,
    borderTopRightRadius: RADII.lg,
    borderBottomLeftRadius: RADII.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  scrim: { alignItems: 'center', justifyContent: 'center', backgroundColor: FIXED_COLORS.scrim },
  badge: { position: 'absolute', end: 0, bottom: -6 },
}));
