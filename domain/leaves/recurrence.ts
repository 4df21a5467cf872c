import type { LeafDetails } from '@/domain/leaves/leaf-fields';
import { getEventEndAt, getLeafPeriod, type LeafPeriod } from '@/domain/leaves/leaf-period';
import {
  addDays,
  countDaysBetween,
  createDateValue,
  getWeekday,
  shiftDate,
} from '@/domain/time/date-value';
import { DAYS_PER_WEEK } from '@/domain/time/week';

/** A weekly event with at least one occurrence. Dates are in the zone of its start. */
export interface Recurrence {
  firstPeriod: LeafPeriod;
  /** Not empty. 0 is Sunday. */
  weekdays: number[];
  /** The day on which the last occurrence starts, or null when the event repeats indefinitely. */
  lastDate: string | null;
}

/** Returns `date` if it is on one of `weekdays`, else the nearest such date in `direction`. */
function findMatchingDate(date: string, weekdays: number[], direction: 1 | -1): string {
  const weekday = getWeekday(date);
  const dayCounts = weekdays.map(
    (other) => (direction * (other - weekday) + DAYS_PER_WEEK) % DAYS_PER_WEEK,
  );
  return addDays(date, direction * Math.min(...dayCounts));
}

/** Keeps the local times, so an occurrence after a clock change starts at the same clock time. */
function movePeriod({ start, end }: LeafPeriod, startDate: string): LeafPeriod {
  const dayCount = countDaysBetween(start.date, startDate);
  return { start: shiftDate(start, dayCount), end: end && shiftDate(end, dayCount) };
}

/** Returns null unless `details` is a weekly event with an occurrence up to `repeatUntil`. */
export function getRecurrence(details: LeafDetails): Recurrence | null {
  if (details.kind !== 'event' || details.fields.repeatWeekdays.length === 0) return null;
  const period = getLeafPeriod(details);
  if (period === null) return null;
  const { repeatWeekdays: weekdays, repeatUntil } = details.fields;
  const firstDate = findMatchingDate(period.start.date, weekdays, 1);
  const lastDate = repeatUntil && findMatchingDate(repeatUntil.date, weekdays, -1);
  if (lastDate !== null && lastDate < firstDate) return null;
  return { firstPeriod: movePeriod(period, firstDate), weekdays, lastDate };
}

export function getLastOccurrence({ firstPeriod, lastDate }: Recurrence): LeafPeriod | null {
  return lastDate === null ? null : movePeriod(firstPeriod, lastDate);
}

/** Returns the first occurrence that starts on or after `date`, or null when none does. */
function findOccurrenceFrom(recurrence: Recurrence, date: string): LeafPeriod | null {
  const { firstPeriod, weekdays, lastDate } = recurrence;
  if (date <= firstPeriod.start.date) return firstPeriod;
  if (lastDate !== null && date > lastDate) return null;
  return movePeriod(firstPeriod, findMatchingDate(date, weekdays, 1));
}

/** Returns the first `maxCount` occurrences that have not ended at `now`. */
export function listUpcomingOccurrences(
  recurrence: Recurrence,
  now: number,
  maxCount: number,
): LeafPeriod[] {
  const { start, end } = recurrence.firstPeriod;
  // An occurrence that started on an earlier day can still be running.
  const lookBackDays = countDaysBetween(start.date, (end ?? start).date) + 1;
  const today = createDateValue(now, start.timeZone).date;
  const occurrences: LeafPeriod[] = [];
  let occurrence = findOccurrenceFrom(recurrence, addDays(today, -lookBackDays));
  while (occurrence !== null && occurrences.length < maxCount) {
    if (getEventEndAt(occurrence) > now) occurrences.push(occurrence);
    occurrence = findOccurrenceFrom(recurrence, addDays(occurrence.start.date, 1));
  }
  return occurrences;
}

/** Returns the first occurrence that has not ended at `now`, else the last one. */
export function getCurrentOccurrence(recurrence: Recurrence, now: number): LeafPeriod {
  const upcomingOccurrence = listUpcomingOccurrences(recurrence, now, 1).at(0);
  return upcomingOccurrence ?? getLastOccurrence(recurrence) ?? recurrence.firstPeriod;
}
