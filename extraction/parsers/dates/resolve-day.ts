import { addDays, countDaysBetween, getWeekday } from '@/domain/time/date-value';
import * as calendar from '@/extraction/parsers/dates/calendar';
import { isCalendarForm, type DateContext } from '@/extraction/parsers/dates/date-phrase';
import type { PrintedDay } from '@/extraction/parsers/dates/date-token';

/** A date in this range of days from the reference date is a plausible plan. */
const UPCOMING_DAYS = { min: -7, max: 120 };

interface ResolvedDay extends PrintedDay {
  date: string;
  alternativeDates: string[];
  isWeekdayConfirmed?: boolean;
  endDate?: string;
}

export function isUpcoming(date: string | undefined, { referenceDate }: DateContext): boolean {
  const dayCount = date === undefined ? Infinity : countDaysBetween(referenceDate, date);
  return dayCount >= UPCOMING_DAYS.min && dayCount <= UPCOMING_DAYS.max;
}

/** Returns the dates that have the printed parts of `day`, most plausible first. */
export function listDates(day: PrintedDay, { referenceDate }: DateContext): string[] {
  const { dates, year, month, dayNumber = 0 } = day;
  if (dates) return dates;
  if (month === undefined) {
    return [0, 1, 2, 3]
      .flatMap((offset) => calendar.createDateInMonth(referenceDate, offset, dayNumber) ?? [])
      .filter((date) => date >= referenceDate);
  }
  const years = year ? [year] : [-1, 0, 1].map((step) => calendar.getYear(referenceDate) + step);
  const allDates = years.flatMap((value) => calendar.createDate(value, month, dayNumber) ?? []);
  const earliestDate = addDays(referenceDate, -calendar.MAX_PAST_DAYS);
  const pastDates = allDates.filter((date) => date < earliestDate);
  return [...allDates.slice(pastDates.length), ...pastDates.reverse()];
}

/** A printed weekday selects among the dates of `day`. Returns null when the day does not exist. */
export function resolveDay(day: PrintedDay, context: DateContext): ResolvedDay | null {
  const [date, ...otherDates] = listDates(day, context);
  if (date === undefined) return null;
  const swappedDay = { ...day, month: day.dayNumber, dayNumber: day.month };
  const swappedDates = day.isSwappable ? listDates(swappedDay, context).slice(0, 1) : [];
  if (day.weekday === undefined) {
    const isCompeting = (other: string): boolean =>
      isUpcoming(other, context) && (other < date || !isUpcoming(date, context));
    return {
      ...day,
      date,
      alternativeDates: day.dates?.slice(1) ?? swappedDates.filter(isCompeting),
    };
  }
  const match = [date, ...swappedDates, ...otherDates].find(
    (one) => getWeekday(one) === day.weekday,
  );
  if (match === undefined) {
    const nearestDate = calendar.getUpcomingWeekday(addDays(date, -3), day.weekday);
    // Recognition often loses the narrow first digit of 11 to 19.
    const isDigitLost = date[8] === '0' && getWeekday(addDays(date, 10)) === day.weekday;
    if (isDigitLost)
      return { ...day, date: addDays(date, 10), alternativeDates: [date, nearestDate] };
    return { ...day, date, alternativeDates: [nearestDate] };
  }
  // A weekday that selects another year can be a misprint, or stand beside a misread day.
  const alternativeDates = day.form === 'monthName' && match !== date ? [date] : [];
  return { ...day, date: match, alternativeDates, isWeekdayConfirmed: true };
}

/** True when the next occurrence of `day`, in either order of day and month, is on `weekday`. */
export function isOnWeekday(day: PrintedDay, weekday: number, context: DateContext): boolean {
  const { date, isWeekdayConfirmed = false } = resolveDay({ ...day, weekday }, context) ?? {};
  const isNext = day.month ? isUpcoming(date, context) : date === listDates(day, context)[0];
  return isWeekdayConfirmed && isNext;
}

/** Returns the nearest date from `anchorDate` that has the printed parts of `day`. */
function completeDate(day: ResolvedDay, anchorDate: string, direction: 1 | -1): string {
  if (day.year || day.dates) return day.date;
  return calendar.findDateWithSuffix(anchorDate, direction, day.date.slice(day.month ? 4 : 7));
}

/** Resolves a day or a range, whose less complete end takes its month and year from the other. */
export function resolveDays(days: PrintedDay[], context: DateContext): ResolvedDay | undefined {
  const [start, ...laterDays] = days.flatMap((day) => resolveDay(day, context) ?? []);
  const end = laterDays.at(-1);
  if (end === undefined) return start;
  if (end.form === 'weekday') {
    const endDate = calendar.getUpcomingWeekday(start.date, getWeekday(end.date));
    // "10 April - Sat" names one day.
    return endDate === start.date ? start : { ...start, endDate };
  }
  if (!start.year && !start.dates && isCalendarForm(end.form)) {
    const date = completeDate(start, end.date, -1);
    const alternativeDates =
      date === start.date && !start.isSwappable ? start.alternativeDates : [];
    return { ...start, date, form: end.form, year: end.year, alternativeDates, endDate: end.date };
  }
  const endDate = completeDate(end, start.date, 1);
  return endDate >= start.date ? { ...start, endDate } : start;
}
