import { findHoursParts } from '@/extraction/parsers/hours/hours-parts';

/** Expands lower-case text such as "fri-mon", "tue & thu" or "weekdays". 0 is Sunday. */
export function parseWeekdaySet(text: string): number[] {
  return findHoursParts(text).flatMap(({ days = [] }) => days);
}
