import type { ReactNode } from 'react';

import { useAction } from '@/components/feedback/use-action';
import { CheckCard } from '@/components/leaf-detail/check-card';
import type { Leaf } from '@/domain/leaves/leaf';
import { useServices } from '@/hooks/use-services';
import { useWorkflow } from '@/hooks/use-workflow';
import { confirmCalendarEntry } from '@/workflows/leaves/schedule-commands';

/** Changing an entry needs read access to the calendar, which the app does not request. */
export function CalendarEntryCard({ leaf }: { leaf: Leaf }): ReactNode {
  const { clock, linkOpener } = useServices();
  const [startConfirmation] = useAction(useWorkflow(confirmCalendarEntry));
  // The stored start of a weekly event can be long past.
  const [openCalendar] = useAction(() =>
    linkOpener.openCalendar(Math.max(leaf.calendarEntryStartAt ?? 0, clock.getTime())),
  );
  const isCancelled = leaf.cancelledAt !== null;
  return (
    <CheckCard
      title={isCancelled ? 'This is still in your calendar' : 'Your calendar has the old details'}
      caption={`Nableaf can only add to your calendar, so ${isCancelled ? 'delete' : 'change'} the entry there.`}
      confirmAction={{ label: 'Open calendar', onPress: openCalendar }}
      otherAction={{ label: 'I’ve done it', onPress: () => startConfirmation(leaf.id) }}
    />
  );
}
