import { formatCount, joinTextParts } from '@/domain/presentation/text-format';
import { formatCalendarDay } from '@/domain/time/date-format';
import type { TimeContext } from '@/domain/time/date-value';
import { TRIP_GROUP_KINDS } from '@/domain/trips/trip-group';
import { listLeafDates } from '@/domain/trips/trip-group-fit';
import type { TripGroupView } from '@/workflows/trips/trip-groups';

/** Returns "3 bookings · 1 event · 2 places". */
export function formatTripGroupSize({ leaves }: TripGroupView): string {
  return joinTextParts(
    TRIP_GROUP_KINDS.map((kind) => {
      const count = leaves.filter((leaf) => leaf.kind === kind).length;
      return count > 0 && formatCount(count, kind === 'trip' ? 'booking' : kind);
    }),
  );
}

/** Returns "Fri 12 Mar – Sat 20 Mar". */
export function formatTripGroupDates({ leaves }: TripGroupView, time: TimeContext): string {
  const dates = listLeafDates(leaves);
  if (dates.length === 0) return 'No dates yet';
  const bounds = new Set([dates[0], dates[dates.length - 1]]);
  return [...bounds].map((date) => formatCalendarDay(date, time)).join(' – ');
}
