import type { ReactNode } from 'react';

import { FreeAccessNotice } from '@/components/leaf-detail/free-access-notice';
import { ImageButton } from '@/components/leaf-detail/image-button';
import { KindDetails } from '@/components/leaf-detail/kinds/kind-details';
import { LastUpdateNote } from '@/components/leaf-detail/last-update-note';
import { LeafLayout } from '@/components/leaf-detail/leaf-layout';
import { LeafMenu } from '@/components/leaf-detail/leaf-menu';
import { LeafNotices } from '@/components/leaf-detail/leaf-notices';
import { getPageSubtitle } from '@/components/leaf-detail/page-subtitle';
import { ScheduleTimeline } from '@/components/leaf-detail/schedule-timeline';
import { usePrimaryAction } from '@/components/leaf-detail/use-primary-action';
import { TripLinks } from '@/components/trips/trip-links';
import { PrimaryButton } from '@/components/ui/primary-button';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { createUnredactedSummary } from '@/domain/leaves/unredacted-summary';
import { getKeyFigure } from '@/domain/presentation/key-figure';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useSetting } from '@/hooks/use-setting';
import type { GrantedLeafView } from '@/workflows/leaves/leaf-queries';

export function LeafPage({ view }: { view: GrantedLeafView }): ReactNode {
  const { leaf } = view;
  const time = useCurrentTime();
  const isPro = useSetting('isPro');
  const summary = createUnredactedSummary(leaf);
  const primaryAction = usePrimaryAction(summary);
  return (
    <LeafLayout
      kind={leaf.kind}
      title={leaf.title}
      subtitle={getPageSubtitle(leaf, time)}
      image={<ImageButton view={view} />}
      menu={<LeafMenu view={view} />}
      footer={
        <ScreenFooter figure={getKeyFigure(leaf, time)}>
          <PrimaryButton {...primaryAction} />
        </ScreenFooter>
      }
    >
      <LeafNotices leaf={leaf} />
      <KindDetails leaf={leaf} />
      <LastUpdateNote leaf={leaf} />
      {!isPro && <FreeAccessNotice leaf={leaf} />}
      <ScheduleTimeline leaf={leaf} />
      {leaf.kind === 'trip' && <TripLinks leaf={leaf} />}
    </LeafLayout>
  );
}
