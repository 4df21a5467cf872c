import { CloseIcon } from '@solar-icons/react-native/linear/close';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { LeafGlyph } from '@/components/ui/leaf-glyph';
import { RADII, SPACING } from '@/constants/theme';
import { formatLeafCount } from '@/domain/presentation/text-format';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useSetting } from '@/hooks/use-setting';
import { createThemedStyles } from '@/hooks/use-theme';
import type { ArchiveNotice } from '@/workflows/leaves/archive-queries';

interface ArchiveNoticeBannerProps {
  notice: ArchiveNotice;
  onDismiss: () => void;
}

export function ArchiveNoticeBanner({ notice, onDismiss }: ArchiveNoticeBannerProps): ReactNode {
  const navigation = useAppNavigation();
  const styles = useStyles();
  const { leafCount, latestLeaf } = notice;
  const isCancelled = latestLeaf.archiveReason === 'cancelled';
  const otherCount = leafCount - 1;
  const calendarText = latestLeaf.hasOutdatedCalendarEntry ? ', but still in your calendar' : '';
  const title = isCancelled ? `Cancelled${calendarText}` : `${formatLeafCount(leafCount)} fell`;
  const otherText = isCancelled ? `. ${otherCount} more fell too` : ` and ${otherCount} more`;
  const message = latestLeaf.title + (otherCount > 0 ? otherText : '');
  // The archive needs Pro, but a leaf inside its free access period does not.
  const shouldOpenLeaf = (!useSetting('isPro') || isCancelled) && !latestLeaf.isUpgradeRequired;

  function handlePress(): void {
    if (shouldOpenLeaf) navigation.navigate('Leaf', { leafId: latestLeaf.id });
    else navigation.navigate('Tabs', { screen: 'Archive' });
  }

  return (
    <View aria-live="polite" style={styles.banner}>
      <AppPressable
        accessibilityLabel={`${title}, ${message}`}
        accessibilityHint={shouldOpenLeaf ? 'Opens the leaf' : 'Opens the ground'}
        onPress={handlePress}
        style={styles.content}
      >
        <LeafGlyph tone="expiring" size={30} rotation={125} />
        <View style={styles.text}>
          <AppText variant="button">{title}</AppText>
          <AppText variant="caption" tone="expiring" numberOfLines={2}>
            {message}
          </AppText>
        </View>
      </AppPressable>
      <IconButton
        icon={CloseIcon}
        variant="plain"
        accessibilityLabel="Dismiss"
        onPress={onDismiss}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: SPACING.sm,
    borderRadius: RADII.md,
    backgroundColor: tones.expiring.fill,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingVertical: SPACING.sm,
    paddingStart: SPACING.gap,
  },
  text: { flex: 1 },
}));
