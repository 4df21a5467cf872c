import { z } from 'zod';

import { memoizeFunction } from '@/domain/memoize-function';
import { DAY_MS } from '@/domain/time/duration';
import { convertLocalTime, getUtcOffsetMs, isValidTimeZone } from '@/domain/time/time-zone';

export const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

export const dateValueSchema = z.object({
  /** YYYY-MM-DD in `timeZone`. */
  date: z.iso.date(),
  /** HH:mm in `timeZone`, or null for a whole day. */
  time: timeOfDaySchema.nullable(),
  timeZone: z.string().refine(isValidTimeZone),
});
export type DateValue = z.infer<typeof dateValueSchema>;

/** The viewer's position in time. Pure code receives it instead of reading a clock. */
export interface TimeContext {
  now: number;
  timeZone: string;
  locale: string;
}

/** `toISOString` is slow, and the same few days recur. */
const formatUtcDate = memoizeFunction((timestamp: number) =>
  new Date(timestamp).toISOString().slice(0, 10),
);

export function addDays(date: string, dayCount: number): string {
  return formatUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/** Returns the first day of the month that is `monthOffset` months after that of `date`. */
export function getMonthStart(date: string, monthOffset = 0): string {
  const [year, month] = date.split('-').map(Number);
  return new Date(Date.UTC(year, month - 1 + monthOffset)).toISOString().slice(0, 10);
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay();
}

export function createDateValue(timestamp: number, timeZone: string): DateValue & { time: string } {
  const localTime = new Date(timestamp + getUtcOffsetMs(timestamp, timeZone)).toISOString();
  return { date: localTime.slice(0, 10), time: localTime.slice(11, 16), timeZone };
}

/** Returns the local date and time, encoded as if they were UTC. */
export function getLocalTimeMs({ date, time }: DateValue): number {
  return Date.parse(`${date}T${time ?? '00:00'}:00Z`);
}

/** Returns the instant of a timed value, or the start of a whole day. */
export function getStartTimestamp(value: DateValue): number {
  return convertLocalTime(getLocalTimeMs(value), value.timeZone);
}

/** Returns the instant of a timed value, or the exclusive end of a whole day. */
export function getEndTimestamp(value: DateValue): number {
  return getStartTimestamp(value.time === null ? shiftDate(value, 1) : value);
}

export function endsAfter(end: DateValue, start: DateValue): boolean {
  return getEndTimestamp(end) > getStartTimestamp(start);
}

/** Moves the calendar date and keeps the local time. */
export function shiftDate(value: DateValue, dayCount: number): DateValue {
  return { ...value, date: addDays(value.date, dayCount) };
}

/** Moves `value` as far as a start moved. Uses local times, so a change of zone moves nothing. */
export function moveWithStart(
  value: DateValue | null,
  previous: DateValue | null,
  next: DateValue | null,
): DateValue | null {
  if (value === null || previous === null || next === null) return value;
  if (value.time === null || previous.time === null || next.time === null) {
    return shiftDate(value, countDaysBetween(previous.date, next.date));
  }
  const localTimeMs = getLocalTimeMs(value) + getLocalTimeMs(next) - getLocalTimeMs(previous);
  return { ...createDateValue(localTimeMs, 'UTC'), timeZone: value.timeZone };
}
