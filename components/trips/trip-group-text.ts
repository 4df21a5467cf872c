import { formatCount } from '@/domain/presentation/text-format';
import { formatCalendarDay } from '@/domain/time/date-format';
import type { TimeContext } from '@/domain/time/date-value';
import type { TripGroupView } from '@/workflows/trips/trip-groups';

/** Returns "3 legs and 2 places". */
export function formatTripGroupSize({ legs, places }: TripGroupView): string {
  const legCount = formatCount(legs.length, 'leg');
  return places.length === 0 ? legCount : `${legCount} and ${formatCount(places.length, 'place')}`;
}

/** Returns "Fri 12 Mar – Sat 20 Mar". */
export function formatTripGroupDates({ legs }: TripGroupView, time: TimeContext): string {
  const dates = legs
    .flatMap(({ period }) => (period ? [period.start.date, (period.end ?? period.start).date] : []))
    .sort();
  if (dates.length === 0) return 'No dates yet';
  const bounds = new Set([dates[0], dates[dates.length - 1]]);
  return [...bounds].map((date) => formatCalendarDay(date, time)).join(' – ');
}
