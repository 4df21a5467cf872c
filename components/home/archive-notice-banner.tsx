import { CloseIcon } from '@solar-icons/react-native/linear/close';
import type { ReactNode } from 'react';

import { HomeBanner } from '@/components/home/home-banner';
import { IconButton } from '@/components/ui/icon-button';
import { LeafGlyph } from '@/components/ui/leaf-glyph';
import { formatCount } from '@/domain/text-format';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { ArchiveNotice } from '@/workflows/archive/archive-queries';

interface ArchiveNoticeBannerProps {
  notice: ArchiveNotice;
  onDismiss: () => void;
}

export function ArchiveNoticeBanner({ notice, onDismiss }: ArchiveNoticeBannerProps): ReactNode {
  const navigation = useAppNavigation();
  const { leafCount, latestLeaf } = notice;
  return (
    <HomeBanner
      tone="expiring"
      title={`${formatCount(leafCount, 'leaf', 'leaves')} fell`}
      message={`${latestLeaf.title} ${leafCount === 1 ? 'is' : `and ${leafCount - 1} more are`} on the ground`}
      accessibilityHint="Opens the ground"
      onPress={() => navigation.navigate('Tabs', { screen: 'Archive' })}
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
