import {
  formatMinutes,
  MINUTES_PER_DAY,
  NOON_MINUTES,
} from '@/extraction/parsers/dates/clock-time';
import type { ClockTime } from '@/extraction/parsers/dates/date-token';

export interface TimeRange {
  open: string;
  close: string;
}

/** Without am or pm, "5-10" opens in the afternoon and "6-2" in the morning. */
const EARLIEST_OPENING_MINUTES = 6 * 60;
/** Without am or pm, "9-10" lasts thirteen hours, not one. */
const MIN_INFERRED_DURATION_MINUTES = 61;

/** Infers a missing am or pm from the shortest plausible duration. */
export function createTimeRange(open: ClockTime, close: ClockTime): TimeRange {
  const excess = close.minutes - open.minutes - MIN_INFERRED_DURATION_MINUTES + 2 * MINUTES_PER_DAY;
  const duration = (excess % NOON_MINUTES) + MIN_INFERRED_DURATION_MINUTES;
  let openMinutes = open.minutes;
  if (open.notation === 'ambiguous' && close.notation === 'meridiem') {
    openMinutes = close.minutes - duration + MINUTES_PER_DAY;
  } else if (open.notation === close.notation && open.notation === 'ambiguous') {
    openMinutes += openMinutes < EARLIEST_OPENING_MINUTES ? NOON_MINUTES : 0;
  }
  const closeMinutes = close.notation === 'ambiguous' ? openMinutes + duration : close.minutes;
  return { open: formatMinutes(openMinutes), close: formatMinutes(closeMinutes) };
}
