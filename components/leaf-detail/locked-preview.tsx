import { LockKeyholeIcon } from '@solar-icons/react-native/bold/lock-keyhole';
import type { ReactNode } from 'react';

import { HeaderImage } from '@/components/leaf-detail/header-image';
import { LeafLayout } from '@/components/leaf-detail/leaf-layout';
import { useAnyTierActions } from '@/components/leaf-detail/use-any-tier-actions';
import { IconBadge } from '@/components/ui/icon-badge';
import { NoticeBanner } from '@/components/ui/notice-banner';
import { PrimaryButton } from '@/components/ui/primary-button';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { SettingsGroup } from '@/components/ui/settings-group';
import { SettingsRow } from '@/components/ui/settings-row';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { getLeafStatusText } from '@/domain/presentation/leaf-status';
import { getLeafSubtitle } from '@/domain/presentation/leaf-subtitle';
import { joinTextParts } from '@/domain/presentation/text-format';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCurrentTime } from '@/hooks/use-current-time';

const BLUR_RADIUS = 16;

/** What the free tier sees of a leaf after its free access has ended. */
export function LockedPreview({ leaf }: { leaf: LeafSummary }): ReactNode {
  const navigation = useAppNavigation();
  const time = useCurrentTime();
  const actions = useAnyTierActions(leaf);
  return (
    <LeafLayout
      kind={leaf.kind}
      title={leaf.title}
      subtitle={joinTextParts([getLeafSubtitle(leaf, time), getLeafStatusText(leaf, time)])}
      image={
        <HeaderImage path={leaf.thumbnailPath} blurRadius={BLUR_RADIUS}>
          <IconBadge icon={LockKeyholeIcon} size={56} />
        </HeaderImage>
      }
      footer={
        <ScreenFooter>
          <PrimaryButton
            label="Open it with Pro"
            onPress={() => navigation.navigate('Paywall', { feature: 'leafAccess' })}
          />
        </ScreenFooter>
      }
    >
      <NoticeBanner
        icon={LockKeyholeIcon}
        tone="pending"
        title="This leaf is locked"
        message="Free leaves open for one day. This one is safe, and Pro opens every leaf at any time."
      />
      <SettingsGroup title="You can still">
        {actions.map((action) => (
          <SettingsRow key={action.label} {...action} trailing={null} />
        ))}
      </SettingsGroup>
    </LeafLayout>
  );
}
