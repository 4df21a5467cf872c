import type { OpeningInterval } from '@/domain/leaves/leaf-fields';
import { formatTime, formatWeekday, WEEKDAYS_FROM_MONDAY } from '@/domain/time/date-format';
import { createDateValue, getWeekday, type TimeContext } from '@/domain/time/date-value';

const MINUTES_PER_DAY = 24 * 60;
const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

function getMinuteOfWeek(day: number, time: string): number {
  return day * MINUTES_PER_DAY + Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

function getCurrentMinute({ now, timeZone }: TimeContext): number {
  const { date, time } = createDateValue(now, timeZone);
  return getMinuteOfWeek(getWeekday(date), time);
}

/** Counts forwards, wrapping from Saturday to Sunday. */
function countMinutesBetween(startMinute: number, endMinute: number): number {
  return (endMinute - startMinute + MINUTES_PER_WEEK) % MINUTES_PER_WEEK;
}

/** Returns a value of at most 0 when `minute` is outside the interval. */
function countRemainingMinutes({ day, open, close }: OpeningInterval, minute: number): number {
  const openMinute = getMinuteOfWeek(day, open);
  const closeMinute = getMinuteOfWeek(close > open ? day : day + 1, close);
  return closeMinute - openMinute - countMinutesBetween(openMinute, minute);
}

function findInterval(hours: OpeningInterval[], minute: number): OpeningInterval | undefined {
  return hours.find((interval) => countRemainingMinutes(interval, minute) > 0);
}

export function isOpenNow(hours: OpeningInterval[], time: TimeContext): boolean {
  return findInterval(hours, getCurrentMinute(time)) !== undefined;
}

/** Follows adjoining intervals. Returns null when they continue for the next 24 hours. */
function findClosingTime(hours: OpeningInterval[], minute: number): string | null {
  let closingTime: string | null = null;
  let elapsedMinutes = 0;
  while (elapsedMinutes < MINUTES_PER_DAY) {
    const interval = findInterval(hours, minute + elapsedMinutes);
    if (interval === undefined) return closingTime;
    elapsedMinutes += countRemainingMinutes(interval, minute + elapsedMinutes);
    closingTime = interval.close;
  }
  return null;
}

function formatNextOpening(hours: OpeningInterval[], minute: number, locale: string): string {
  const getDelay = ({ day, open }: OpeningInterval): number =>
    countMinutesBetween(minute, getMinuteOfWeek(day, open));
  const [interval] = [...hours].sort((first, second) => getDelay(first) - getDelay(second));
  const openingTime = formatTime(interval.open, locale);
  const isToday = (minute % MINUTES_PER_DAY) + getDelay(interval) < MINUTES_PER_DAY;
  return isToday ? openingTime : `${formatWeekday(interval.day, locale)} ${openingTime}`;
}

/** Returns "Open now · until 2:00 AM", "Closed · opens Tue 6:00 PM" or "Hours unknown". */
export function getOpeningStatusText(hours: OpeningInterval[], time: TimeContext): string {
  if (hours.length === 0) return 'Hours unknown';
  const minute = getCurrentMinute(time);
  if (findInterval(hours, minute) === undefined) {
    return `Closed · opens ${formatNextOpening(hours, minute, time.locale)}`;
  }
  const closingTime = findClosingTime(hours, minute);
  return closingTime ? `Open now · until ${formatTime(closingTime, time.locale)}` : 'Open now';
}

function formatDailyHours(hours: OpeningInterval[], day: number, locale: string): string {
  const ranges = hours
    .filter((interval) => interval.day === day)
    .sort((first, second) => getMinuteOfWeek(day, first.open) - getMinuteOfWeek(day, second.open))
    .map(({ open, close }) =>
      open === close
        ? 'Open 24 hours'
        : `${formatTime(open, locale)} – ${formatTime(close, locale)}`,
    );
  return ranges.join(', ') || 'Closed';
}

/** Returns rows from Monday, merging consecutive days with equal hours. Empty without `hours`. */
export function formatWeeklyHours(
  hours: OpeningInterval[],
  locale: string,
): { days: string; hours: string }[] {
  if (hours.length === 0) return [];
  const rows: { firstDay: string; lastDay: string; text: string }[] = [];
  for (const day of WEEKDAYS_FROM_MONDAY) {
    const dayName = formatWeekday(day, locale);
    const text = formatDailyHours(hours, day, locale);
    const previousRow = rows.at(-1);
    if (previousRow?.text === text) previousRow.lastDay = dayName;
    else rows.push({ firstDay: dayName, lastDay: dayName, text });
  }
  return rows.map(({ firstDay, lastDay, text }) => ({
    days: firstDay === lastDay ? firstDay : `${firstDay} – ${lastDay}`,
    hours: text,
  }));
}
