import { memoizeByObject, memoizeFunction } from '@/domain/memoize-function';
import { findZoneCity } from '@/domain/time/city-search';
import {
  addDays,
  countDaysBetween,
  createDateValue,
  getStartTimestamp,
  type DateValue,
  type TimeContext,
} from '@/domain/time/date-value';
import { getTimeZoneCity, getUtcOffsetMs } from '@/domain/time/time-zone';

const DATE_STYLES = {
  time: { hour: 'numeric', minute: '2-digit' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  narrowWeekday: { weekday: 'narrow' },
  monthAndYear: { month: 'long', year: 'numeric' },
  dayAndMonth: { day: 'numeric', month: 'long' },
  shortDate: { weekday: 'short', day: 'numeric', month: 'short' },
  shortDateAndYear: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  fullDate: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
type DateStyle = keyof typeof DATE_STYLES;

const RELATIVE_DAY_NAMES: Record<number, string | undefined> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};
const EVENING_START_TIME = '18:00';
const REFERENCE_SUNDAY = '2023-01-01';

/** 0 is Sunday. */
export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

/** Precedes `h12` or `h23` in a locale that overrides its region's default clock. */
export const HOUR_CYCLE_EXTENSION = '-u-hc-';

function createFormatter(style: DateStyle, locale: string): (localTime: string) => string {
  const [baseLocale, hourCycle] = locale.split(HOUR_CYCLE_EXTENSION);
  const formatter = new Intl.DateTimeFormat(baseLocale, {
    ...DATE_STYLES[style],
    // On iOS, Hermes resolves `hour12: true` to h11 in a 24-hour region, and prints "0:30 pm".
    ...(hourCycle === 'h12' && { hourCycle }),
    // The value is already local, so no zone conversion applies.
    timeZone: 'UTC',
  });
  // Each clock tick formats the same dates again, and Intl is slow on Hermes.
  return memoizeFunction((localTime) => formatter.format(Date.parse(`${localTime}:00Z`)));
}

const getLocaleFormatters = memoizeFunction((locale: string) =>
  memoizeFunction((style: DateStyle) => createFormatter(style, locale)),
);

function formatLocalTime(localTime: string, style: DateStyle, locale: string): string {
  const getFormatter = getLocaleFormatters(locale);
  return getFormatter(style)(localTime);
}

export function formatDate(date: string, style: DateStyle, locale: string): string {
  return formatLocalTime(`${date}T00:00`, style, locale);
}

export function formatWeekday(
  day: number,
  locale: string,
  style: DateStyle = 'shortWeekday',
): string {
  return formatDate(addDays(REFERENCE_SUNDAY, day), style, locale);
}

export function formatTime(time: string, locale: string): string {
  // On Android, Hermes formats h23 as h24, and prints "24:30".
  if (locale.endsWith(`${HOUR_CYCLE_EXTENSION}h23`)) return time;
  return formatLocalTime(`2000-01-01T${time}`, 'time', locale);
}

/** A date with the names of the place where it applies, for naming its zone. */
export interface LocatedDate extends DateValue {
  locationText?: string;
}

/** Returns "Austin time" for a date in Austin, and otherwise names the zone's own city. */
export const formatTimeZone = memoizeByObject(({ timeZone, locationText }: LocatedDate): string => {
  const cityName = locationText ? findZoneCity(locationText, timeZone) : null;
  return `${cityName ?? getTimeZoneCity(timeZone)} time`;
});

/** True when a clock in the viewer's zone would not read `value.time` at that instant. */
export function hasForeignOffset(value: DateValue, viewerTimeZone: string): boolean {
  if (value.timeZone === viewerTimeZone) return false;
  const timestamp = getStartTimestamp(value);
  return getUtcOffsetMs(timestamp, value.timeZone) !== getUtcOffsetMs(timestamp, viewerTimeZone);
}

/** Returns "Tonight", "Tomorrow" and the like, or null where a relative name would be ambiguous. */
export function getRelativeDayName(value: DateValue, time: TimeContext): string | null {
  const today = createDateValue(time.now, value.timeZone).date;
  if (today !== createDateValue(time.now, time.timeZone).date) return null;
  const dayOffset = countDaysBetween(today, value.date);
  if (dayOffset === 0 && value.time !== null && value.time >= EVENING_START_TIME) return 'Tonight';
  return RELATIVE_DAY_NAMES[dayOffset] ?? null;
}

/** Returns "Tue 16 Mar", with the year when it is not the current one. */
export function formatCalendarDay(date: string, time: TimeContext): string {
  const currentYear = new Date(time.now + getUtcOffsetMs(time.now, time.timeZone)).getUTCFullYear();
  const style = date.startsWith(String(currentYear)) ? 'shortDate' : 'shortDateAndYear';
  return formatDate(date, style, time.locale);
}

/** Returns "Tomorrow" or "Tue 16 Mar". */
export function formatDay(value: DateValue, time: TimeContext): string {
  return getRelativeDayName(value, time) ?? formatCalendarDay(value.date, time);
}

/** Appends the time of `value` to `day`, and its zone when the offset differs from the viewer's. */
function appendTime(day: string, value: DateValue, time: TimeContext): string {
  if (value.time === null) return day;
  const text = `${day}, ${formatTime(value.time, time.locale)}`;
  return hasForeignOffset(value, time.timeZone) ? `${text} ${formatTimeZone(value)}` : text;
}

/** Returns "Tonight, 8:00 PM". */
export function formatDateValue(value: DateValue, time: TimeContext): string {
  return appendTime(formatDay(value, time), value, time);
}

/** Returns "Tue 16 Mar, 20:00" and never "Today", so the text stays true without a refresh. */
export function formatAbsoluteDate(value: DateValue, time: TimeContext): string {
  return appendTime(formatCalendarDay(value.date, time), value, time);
}
