import { ArchiveMinimalisticIcon } from '@solar-icons/react-native/bold/archive-minimalistic';
import { CalendarAddIcon } from '@solar-icons/react-native/bold/calendar-add';
import type { ReactNode } from 'react';

import { CalendarEntryCard } from '@/components/leaf-detail/calendar-entry-card';
import { EventListNotice } from '@/components/leaf-detail/event-list-notice';
import { RecognitionNotice } from '@/components/leaf-detail/recognition-notice';
import { UncertainFieldCard } from '@/components/leaf-detail/uncertain-field-card';
import { useRestoreLeaf } from '@/components/leaf/use-restore-leaf';
import { NoticeBanner } from '@/components/ui/notice-banner';
import { SimilarLeafCards } from '@/components/updates/similar-leaf-cards';
import { EVENT_LIST_FIELD } from '@/domain/editing/draft-list';
import { isCalendarEntryOutdated } from '@/domain/leaves/calendar-entry';
import type { Leaf } from '@/domain/leaves/leaf';
import { getLeafPeriod } from '@/domain/leaves/leaf-period';
import { getLeafState } from '@/domain/leaves/lifecycle';
import { isDateMissing } from '@/domain/presentation/leaf-status';
import { describeSchedule } from '@/domain/presentation/schedule-text';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useTimeSelector } from '@/hooks/use-time-selector';

function ArchivedNotice({ leaf }: { leaf: Leaf }): ReactNode {
  const isPurchased = leaf.kind === 'product' && leaf.fields.isPurchased;
  const reason = useTimeSelector((time) => describeSchedule(leaf, time).reason);
  const startRestore = useRestoreLeaf(leaf.id);
  return (
    <NoticeBanner
      tone="expiring"
      icon={ArchiveMinimalisticIcon}
      title="On the ground"
      message={isPurchased ? 'You bought it.' : reason}
      action={{ label: 'Restore', onPress: startRestore }}
    />
  );
}

function MissingDateNotice({ leaf }: { leaf: Leaf }): ReactNode {
  const navigation = useAppNavigation();
  const editAction = {
    label: 'Add a date',
    onPress: () => navigation.navigate('EditLeaf', { leafId: leaf.id }),
  };
  return (
    <NoticeBanner
      tone="due"
      icon={CalendarAddIcon}
      title="Needs a date"
      message="With one, this leaf ripens and falls at the right time."
      // For the other dated kinds, this is already the primary action.
      action={leaf.kind === 'parcel' ? editAction : undefined}
    />
  );
}

/** What needs the user's attention before the details. */
export function LeafNotices({ leaf }: { leaf: Leaf }): ReactNode {
  const isArchived = useTimeSelector(({ now }) => getLeafState(leaf, now) === 'archived');
  const needsDate = !isArchived && isDateMissing({ kind: leaf.kind, period: getLeafPeriod(leaf) });
  return (
    <>
      {isArchived && <ArchivedNotice leaf={leaf} />}
      {isCalendarEntryOutdated(leaf) && <CalendarEntryCard leaf={leaf} />}
      {leaf.recognitionFailureCount > 0 && <RecognitionNotice leafId={leaf.id} />}
      {leaf.similarLeafIds.length > 0 && <SimilarLeafCards leafId={leaf.id} />}
      {needsDate && <MissingDateNotice leaf={leaf} />}
      {leaf.uncertainFields.map((field) =>
        field.fieldName === EVENT_LIST_FIELD ? (
          <EventListNotice key={field.fieldName} leaf={leaf} field={field} />
        ) : (
          <UncertainFieldCard key={field.fieldName} leaf={leaf} field={field} />
        ),
      )}
    </>
  );
}
