import { BroomIcon } from '@solar-icons/react-native/bold/broom';
import { GalleryIcon } from '@solar-icons/react-native/bold/gallery';
import type { ReactNode } from 'react';

import { CleanupPage } from '@/components/cleanup/cleanup-page';
import { MascotHeading } from '@/components/mascot/mascot-heading';
import { PrimaryButton } from '@/components/ui/primary-button';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { SettingsGroup } from '@/components/ui/settings-group';
import { SettingsRow } from '@/components/ui/settings-row';
import { TextButton } from '@/components/ui/text-button';
import { KIND_COLORS } from '@/constants/theme';
import { findStaleLeaves } from '@/domain/cleanup';
import type { LeafSummary } from '@/domain/leaf-summary';
import { formatTimeSince } from '@/domain/relative-time';
import { formatCount } from '@/domain/text-format';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useSetting } from '@/hooks/use-setting';

interface CleanupIntroductionProps {
  activeLeaves: LeafSummary[];
  onStart: () => void;
}

export function CleanupIntroduction({
  activeLeaves,
  onStart,
}: CleanupIntroductionProps): ReactNode {
  const navigation = useAppNavigation();
  const time = useCurrentTime();
  const lastCleanupAt = useSetting('lastCleanupAt');
  const staleCount = findStaleLeaves(activeLeaves, time.now).length;
  const hasStaleLeaves = staleCount > 0;
  const openPhotoCleanup = (): void => navigation.navigate('PhotoCleanup');
  const footer = hasStaleLeaves ? (
    <ScreenFooter>
      <PrimaryButton label="Start tidying" onPress={onStart} />
      <TextButton label="Skip to photos" onPress={openPhotoCleanup} />
    </ScreenFooter>
  ) : (
    <ScreenFooter>
      <PrimaryButton label="Clear out photos" onPress={openPhotoCleanup} />
    </ScreenFooter>
  );

  return (
    <CleanupPage footer={footer}>
      {hasStaleLeaves ? (
        <MascotHeading
          title={`${formatCount(staleCount, 'leaf has', 'leaves have')} gone stale`}
          message="Sort what you can in ten minutes. Nothing falls unless you drop it."
        />
      ) : (
        <MascotHeading
          pose="sleeping"
          title="Nothing has gone stale"
          message="A leaf with no date turns up here after two weeks unopened."
        />
      )}
      <SettingsGroup
        footnote={
          lastCleanupAt === null
            ? undefined
            : `You last tidied ${formatTimeSince(lastCleanupAt, time)}.`
        }
      >
        {hasStaleLeaves && (
          <SettingsRow
            label="First, stale leaves"
            description="No date, and unopened for two weeks"
            icon={BroomIcon}
            iconColor={KIND_COLORS.place}
          />
        )}
        <SettingsRow
          label={hasStaleLeaves ? 'Then, your photos' : 'You can still tidy your photos'}
          description="Delete screenshots that are now leaves"
          icon={GalleryIcon}
          iconColor={KIND_COLORS.trip}
        />
      </SettingsGroup>
    </CleanupPage>
  );
}
