import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { getLeaveAt } from '@/domain/reminders/travel-time';
import { useSetting } from '@/hooks/use-setting';
import { useGetPositionQuery } from '@/store/api/device-api';

/** Returns the time of the leave reminder, or null unless `leaf` is an event with a start time. */
export function useLeaveAt(leaf: LeafSummary | null): number | null {
  const details = leaf?.details;
  const hasCoordinates = details?.kind === 'event' && details.fields.coordinates !== null;
  // The query refreshes `lastPosition`, from which the reminder is also planned.
  useGetPositionQuery(undefined, { skip: !hasCoordinates });
  const lastPosition = useSetting('lastPosition');
  return leaf && getLeaveAt(leaf, lastPosition);
}
