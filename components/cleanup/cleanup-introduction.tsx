import type { ReactNode } from 'react';

import { CleanupPage } from '@/components/cleanup/cleanup-page';
import { MascotHeading } from '@/components/mascot/mascot-heading';
import { AppText } from '@/components/ui/app-text';
import { PrimaryButton } from '@/components/ui/primary-button';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { TextButton } from '@/components/ui/text-button';
import { findStaleLeaves } from '@/domain/cleanup';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { formatCount } from '@/domain/presentation/text-format';
import { formatTimeSince } from '@/domain/time/relative-time';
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
          message="No date, and unopened for two weeks. Keep or drop what you can in ten minutes, then clear out your photos."
        />
      ) : (
        <MascotHeading
          pose="sleeping"
          title="Nothing has gone stale"
          message="A leaf with no date turns up here after two weeks unopened."
        />
      )}
      {lastCleanupAt !== null && (
        <AppText variant="caption" color="textSecondary" align="center">
          You last tidied {formatTimeSince(lastCleanupAt, time)}.
        </AppText>
      )}
    </CleanupPage>
  );
}
