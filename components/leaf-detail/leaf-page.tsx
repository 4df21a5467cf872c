import type { ReactNode } from 'react';

import { DeadlineRows } from '@/components/leaf-detail/deadline-rows';
import { FreeAccessNotice } from '@/components/leaf-detail/free-access-notice';
import { ImageButton } from '@/components/leaf-detail/image-button';
import { KindDetails } from '@/components/leaf-detail/kinds/kind-details';
import { LastUpdateNote } from '@/components/leaf-detail/last-update-note';
import { LeafLayout } from '@/components/leaf-detail/leaf-layout';
import { LeafMenu } from '@/components/leaf-detail/leaf-menu';
import { LeafNotices } from '@/components/leaf-detail/leaf-notices';
import { getPageSubtitle } from '@/components/leaf-detail/page-subtitle';
import { ScheduleControls } from '@/components/leaf-detail/schedule-controls';
import { ScheduleTimeline } from '@/components/leaf-detail/schedule-timeline';
import { usePrimaryAction } from '@/components/leaf-detail/use-primary-action';
import { TripGroupRows } from '@/components/trips/trip-group-rows';
import { TripLinks } from '@/components/trips/trip-links';
import { PrimaryButton } from '@/components/ui/primary-button';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { createUnredactedSummary } from '@/domain/leaves/leaf-summary';
import { resolveOccurrence } from '@/domain/leaves/lifecycle';
import { getKeyFigure } from '@/domain/presentation/key-figure';
import { TRIP_GROUP_KINDS } from '@/domain/trips/trip-group';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useSetting } from '@/hooks/use-setting';
import type { GrantedLeafView } from '@/workflows/leaves/leaf-queries';

export function LeafPage({ view }: { view: GrantedLeafView }): ReactNode {
  const { leaf } = view;
  const time = useCurrentTime();
  const isPro = useSetting('isPro');
  const navigation = useAppNavigation();
  const summary = createUnredactedSummary(leaf, time.now);
  const primaryAction = usePrimaryAction(summary, ({ type }) => {
    if (type === 'complete') navigation.goBack();
  });
  const isCancelled = leaf.archiveReason === 'cancelled';
  const keyFigure = isCancelled ? null : getKeyFigure(resolveOccurrence(leaf, time.now), time);
  return (
    <LeafLayout
      kind={leaf.kind}
      title={leaf.title}
      subtitle={getPageSubtitle(leaf, time)}
      image={<ImageButton view={view} />}
      menu={<LeafMenu view={view} />}
      footer={
        <ScreenFooter figure={keyFigure}>
          <PrimaryButton {...primaryAction} />
        </ScreenFooter>
      }
    >
      <LeafNotices leaf={leaf} />
      {leaf.kind === 'note' && <DeadlineRows leaf={leaf} screenshots={view.screenshots} />}
      <KindDetails leaf={leaf} />
      <LastUpdateNote leaf={leaf} />
      {!isPro && <FreeAccessNotice leaf={leaf} />}
      <ScheduleTimeline leaf={leaf} />
      {leaf.kind === 'trip' && <TripLinks leaf={leaf} />}
      {TRIP_GROUP_KINDS.includes(leaf.kind) && <TripGroupRows leaf={leaf} />}
      <ScheduleControls view={view} />
    </LeafLayout>
  );
}
