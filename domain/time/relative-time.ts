import { formatCount } from '@/domain/presentation/text-format';
import {
  formatCalendarDay,
  formatTime,
  formatTimeZone,
  getRelativeDayName,
  hasForeignOffset,
  type LocatedDate,
} from '@/domain/time/date-format';
import {
  countDaysBetween,
  createDateValue,
  getStartTimestamp,
  type DateValue,
  type TimeContext,
} from '@/domain/time/date-value';
import { DAY_MS, MINUTE_MS } from '@/domain/time/duration';

const MINUTES_PER_HOUR = 60;
const DAYS_PER_MONTH = 30;
/** A countdown below this many hours also shows minutes. */
const MINUTE_PRECISION_HOURS = 3;

/** Returns the calendar days from today to `timestamp` in the viewer's zone. Negative in the past. */
export function getDayOffset(timestamp: number, { now, timeZone }: TimeContext): number {
  return countDaysBetween(
    createDateValue(now, timeZone).date,
    createDateValue(timestamp, timeZone).date,
  );
}

function formatDayOffset(dayOffset: number): string {
  if (dayOffset <= 1) return dayOffset === 1 ? 'tomorrow' : 'today';
  const monthCount = Math.floor(dayOffset / DAYS_PER_MONTH);
  return monthCount >= 2 ? `in ${monthCount} months` : `in ${dayOffset} days`;
}

/** Returns "in 25 minutes", "in 10 hours", "tomorrow" or "in 4 days". Hours are rounded down. */
export function formatTimeUntil(timestamp: number, time: TimeContext): string {
  const dayOffset = getDayOffset(timestamp, time);
  if (dayOffset > 1 || timestamp - time.now > DAY_MS) return formatDayOffset(dayOffset);
  const totalMinutes = Math.ceil((timestamp - time.now) / MINUTE_MS);
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours === 0) return `in ${formatCount(minutes, 'minute')}`;
  if (hours < MINUTE_PRECISION_HOURS && minutes > 0) return `in ${hours} h ${minutes} min`;
  return `in ${formatCount(hours, 'hour')}`;
}

/** Like `formatTimeUntil`, but a whole-day value counts calendar days in its own zone. */
export function formatCountdown(value: DateValue, time: TimeContext): string {
  if (value.time !== null) return formatTimeUntil(getStartTimestamp(value), time);
  const today = createDateValue(time.now, value.timeZone).date;
  return formatDayOffset(countDaysBetween(today, value.date));
}

function formatDayPhrase(value: DateValue, time: TimeContext): string {
  const relativeName = getRelativeDayName(value, time)?.toLowerCase();
  return relativeName ?? `on ${formatCalendarDay(value.date, time)}`;
}

/** Returns "tomorrow" or "on Tue 16 Mar". */
export function formatTimestampDay(
  timestamp: number,
  time: TimeContext,
  timeZone = time.timeZone,
): string {
  return formatDayPhrase({ ...createDateValue(timestamp, timeZone), time: null }, time);
}

/** Returns "tonight at 10:00 PM", followed by `timeZone` when its offset is not the viewer's. */
export function formatTimestamp(
  timestamp: number,
  time: TimeContext,
  { timeZone, locationText }: Pick<LocatedDate, 'timeZone' | 'locationText'> = time,
): string {
  const value = { ...createDateValue(timestamp, timeZone), locationText };
  const text = `${formatDayPhrase(value, time)} at ${formatTime(value.time, time.locale)}`;
  return hasForeignOffset(value, time.timeZone) ? `${text} ${formatTimeZone(value)}` : text;
}

/** Returns "today", "27 days ago" or, after two months, "on Tue 16 Mar". */
export function formatTimeSince(timestamp: number, time: TimeContext): string {
  const dayCount = -getDayOffset(timestamp, time);
  const isCounted = dayCount > 1 && dayCount < 2 * DAYS_PER_MONTH;
  return isCounted ? `${dayCount} days ago` : formatTimestampDay(timestamp, time);
}
