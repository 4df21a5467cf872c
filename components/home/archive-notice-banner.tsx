import { CloseIcon } from '@solar-icons/react-native/linear/close';
import type { ReactNode } from 'react';

import { HomeBanner } from '@/components/home/home-banner';
import { IconButton } from '@/components/ui/icon-button';
import { LeafGlyph } from '@/components/ui/leaf-glyph';
import { formatCount } from '@/domain/text-format';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useSetting } from '@/hooks/use-setting';
import type { ArchiveNotice } from '@/workflows/archive/archive-queries';

interface ArchiveNoticeBannerProps {
  notice: ArchiveNotice;
  onDismiss: () => void;
}

export function ArchiveNoticeBanner({ notice, onDismiss }: ArchiveNoticeBannerProps): ReactNode {
  const navigation = useAppNavigation();
  const { leafCount, latestLeaf } = notice;
  // The archive needs Pro, but a leaf inside its free access period does not.
  const shouldOpenLeaf = !useSetting('isPro') && !latestLeaf.isUpgradeRequired;

  function handlePress(): void {
    if (shouldOpenLeaf) navigation.navigate('Leaf', { leafId: latestLeaf.id });
    else navigation.navigate('Tabs', { screen: 'Archive' });
  }

  return (
    <HomeBanner
      tone="expiring"
      title={`${formatCount(leafCount, 'leaf', 'leaves')} fell`}
      message={`${latestLeaf.title} ${leafCount === 1 ? 'is' : `and ${leafCount - 1} more are`} on the ground`}
      accessibilityHint={shouldOpenLeaf ? 'Opens the leaf' : 'Opens the ground'}
      onPress={handlePress}
      leading={<LeafGlyph tone="expiring" size={30} rotation={125} />}
      trailing={
        <IconButton
          icon={CloseIcon}
          variant="plain"
          accessibilityLabel="Dismiss"
          onPress={onDismiss}
        />
      }
    />
  );
}
