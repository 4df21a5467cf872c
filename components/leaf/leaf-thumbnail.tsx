import { EyeClosedIcon } from '@solar-icons/react-native/bold/eye-closed';
import { LockKeyholeIcon } from '@solar-icons/react-native/bold/lock-keyhole';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { KindBadge } from '@/components/ui/kind-badge';
import { RADII } from '@/constants/theme';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { useServices } from '@/hooks/use-services';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';

const LOCKED_BLUR_RADIUS = 8;

/** Fills a parent that centres its children. It is blurred or absent when the leaf is locked. */
export function LeafImage({ leaf }: { leaf: LeafSummary }): ReactNode {
  const { fileStore } = useServices();
  const { colors } = useTheme();
  const styles = useStyles();
  const { thumbnailPath, isUpgradeRequired } = leaf;
  const AccessIcon = isUpgradeRequired ? LockKeyholeIcon : EyeClosedIcon;
  return (
    <>
      {thumbnailPath !== null && (
        <Image
          source={{ uri: fileStore.getUri(thumbnailPath) }}
          recyclingKey={`${thumbnailPath} ${isUpgradeRequired}`}
          cachePolicy="memory"
          contentPosition="left"
          blurRadius={isUpgradeRequired ? LOCKED_BLUR_RADIUS : 0}
          style={[StyleSheet.absoluteFill, isUpgradeRequired && styles.lockedImage]}
        />
      )}
      {(thumbnailPath === null || isUpgradeRequired) && (
        <View style={styles.icon}>
          <AccessIcon size={18} color={colors.textSecondary} />
        </View>
      )}
    </>
  );
}

export function LeafThumbnail({ leaf }: { leaf: LeafSummary }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.container}>
      <View style={styles.frame}>
        <LeafImage leaf={leaf} />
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
    borderTopRightRadius: RADII.md,
    borderBottomLeftRadius: RADII.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceStrong,
  },
  lockedImage: { opacity: 0.7 },
  icon: { padding: 6, borderRadius: RADII.pill, backgroundColor: colors.background },
  badge: { position: 'absolute', end: 0, bottom: -6 },
}));
