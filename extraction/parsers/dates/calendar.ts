import { addDays, countDaysBetween, getWeekday } from '@/domain/time/date-value';
import type { DateContext, DatePhrase } from '@/extraction/parsers/dates/date-phrase';
import { getLocaleRegion } from '@/extraction/parsers/locale-region';

/** A date without a year can be this far in the past before it means next year. */
export const MAX_PAST_DAYS = 30;
const MAX_SEARCH_DAYS = 366;
const MIN_DISTANT_DAYS = 240;
const MONTH_FIRST_REGIONS = ['US', 'PH', 'PR', 'CA'];

export function isMonthFirstLocale(locale: string): boolean {
  return MONTH_FIRST_REGIONS.includes(getLocaleRegion(locale));
}

/** Returns YYYY-MM-DD, or null when the day does not exist. */
export function createDate(year: number, month: number, day: number): string | null {
  const date = new Date(Date.UTC(year, month - 1, day));
  const exists = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return exists ? date.toISOString().slice(0, 10) : null;
}

export function getYear(date: string): number {
  return Number(date.slice(0, 4));
}

/** Returns `day` of the month that is `monthOffset` months after that of `date`. */
export function createDateInMonth(date: string, monthOffset: number, day: number): string | null {
  const monthIndex = 12 * getYear(date) + Number(date.slice(5, 7)) - 1 + monthOffset;
  return createDate(Math.floor(monthIndex / 12), (monthIndex % 12) + 1, day);
}

/** True for a date without a year that is so far ahead that last year's is as likely. */
export function isDistantGuess(
  { date, hasYear, isWeekdayConfirmed }: DatePhrase,
  { referenceDate }: DateContext,
): boolean {
  if (date === null || hasYear || isWeekdayConfirmed) return false;
  return countDaysBetween(referenceDate, date) >= MIN_DISTANT_DAYS;
}

/** Returns the first date on or after `date` that falls on `weekday`. */
export function getUpcomingWeekday(date: string, weekday: number): string {
  return addDays(date, (weekday - getWeekday(date) + 7) % 7);
}

export function getMonthEnd(monthStart: string): string {
  const nextMonthStart = `${addDays(monthStart, 31).slice(0, 7)}-01`;
  return addDays(nextMonthStart, -1);
}

/** Returns a day such as the second Monday of the month that starts on `monthStart`. */
export function getOrdinalWeekday(
  monthStart: string,
  ordinal: number | 'last',
  weekday: number,
): string {
  const weekStart =
    ordinal === 'last'
      ? addDays(getMonthEnd(monthStart), -6)
      : addDays(monthStart, 7 * (ordinal - 1));
  return getUpcomingWeekday(weekStart, weekday);
}

/** Returns the nearest date from `startDate` in `direction` that ends with `suffix`, such as "-07-23". */
export function findDateWithSuffix(startDate: string, direction: 1 | -1, suffix: string): string {
  for (let dayCount = 0; dayCount <= MAX_SEARCH_DAYS; dayCount++) {
    const date = addDays(startDate, direction * dayCount);
    if (date.endsWith(suffix)) return date;
  }
  return startDate;
}

/** Easter is the Sunday after the Paschal full moon, which the Gregorian computus gives. */
export function getEasterSunday(year: number): string {
  const [century, lunarCycleYear] = [Math.floor(year / 100), year % 19];
  const correction = century - Math.floor(century / 4) - Math.floor((8 * century + 13) / 25);
  const dayCount = (19 * lunarCycleYear + 15 + correction) % 30;
  const isDayEarlier = dayCount === 29 || (dayCount === 28 && lunarCycleYear > 10);
  const fullMoonDate = addDays(`${year}-03-21`, dayCount - Number(isDayEarlier));
  return getUpcomingWeekday(addDays(fullMoonDate, 1), 0);
}
