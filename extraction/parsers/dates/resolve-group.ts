import { addDays, getWeekday } from '@/domain/time/date-value';
import { findDateWithSuffix, getUpcomingWeekday } from '@/extraction/parsers/dates/calendar';
import {
  applyDayPeriod,
  formatMinutes,
  MINUTES_PER_DAY,
  NOON_MINUTES,
  parseMinutes,
} from '@/extraction/parsers/dates/clock-time';
import {
  isCalendarForm,
  isNamedForm,
  type DateContext,
  type DatePhrase,
} from '@/extraction/parsers/dates/date-phrase';
import type { DayToken } from '@/extraction/parsers/dates/date-token';
import type { TokenGroup } from '@/extraction/parsers/dates/token-groups';

/** A plan that started this recently is still today's. */
const MAX_ELAPSED_MINUTES = 120;

type ResolvedDays = Pick<
  DatePhrase,
  'date' | 'dateForm' | 'hasYear' | 'isWeekdayConfirmed' | 'alternativeDates' | 'endDate'
>;
type ResolvedTimes = Pick<DatePhrase, 'time' | 'endTime' | 'isMeridiemMissing'>;

/** Returns the printed part of the date: "-14" for "the 14th", "-03-14" for "14 March". */
function getPrintedSuffix({ date, form }: DayToken): string {
  return date.slice(form === 'dayOfMonth' ? 7 : 4);
}

function isPartialDate({ form, hasYear }: DayToken): boolean {
  return !hasYear && !isNamedForm(form);
}

/** The less complete end of a range takes its month and year from the other. */
function resolveDays([start, end]: (DayToken | undefined)[]): ResolvedDays {
  if (!start)
    return { date: null, dateForm: null, hasYear: false, alternativeDates: [], endDate: null };
  const {
    date,
    form: dateForm,
    hasYear,
    isWeekdayConfirmed,
    alternativeDates,
    extraDayCount,
  } = start;
  const startDay = { date, dateForm, hasYear, isWeekdayConfirmed, alternativeDates };
  if (!end)
    return { ...startDay, endDate: extraDayCount > 0 ? addDays(date, extraDayCount) : null };
  if (end.form === 'weekday') {
    const endDate = getUpcomingWeekday(date, getWeekday(end.date));
    // "10 April - Sat" names one day.
    return { ...startDay, endDate: endDate === date ? null : endDate };
  }
  if (isPartialDate(start) && isCalendarForm(end.form)) {
    const startDate = findDateWithSuffix(end.date, -1, getPrintedSuffix(start));
    return {
      ...startDay,
      date: startDate,
      dateForm: end.form,
      hasYear: end.hasYear,
      alternativeDates: [],
      endDate: end.date,
    };
  }
  const endDate = isPartialDate(end)
    ? findDateWithSuffix(date, 1, getPrintedSuffix(end))
    : end.date;
  return { ...startDay, endDate: endDate >= date ? endDate : null };
}

/** Returns the minutes from `start` to `end` on the 12-hour clock. */
function getHalfDayDistance(start: number, end: number): number {
  return (end - start + MINUTES_PER_DAY) % NOON_MINUTES || NOON_MINUTES;
}

function resolveTimes({ times, period }: TokenGroup): ResolvedTimes {
  const [start, end] = [times.at(0), times.at(1)];
  if (!start) return { time: null, endTime: null, isMeridiemMissing: false };
  const is24Hour = times.some(({ notation }) => notation === '24Hour');
  let startMinutes = start.minutes;
  if (start.notation !== 'meridiem' && end?.notation === 'meridiem') {
    startMinutes = end.minutes - getHalfDayDistance(start.minutes, end.minutes) + MINUTES_PER_DAY;
  } else if (start.notation === 'ambiguous' && !is24Hour && period !== null) {
    startMinutes = applyDayPeriod(start.minutes, period);
  }
  const isEndInferred = end?.notation === 'ambiguous' && !is24Hour;
  const endMinutes = isEndInferred
    ? startMinutes + getHalfDayDistance(start.minutes, end.minutes)
    : end?.minutes;
  return {
    time: formatMinutes(startMinutes),
    endTime: endMinutes === undefined ? null : formatMinutes(endMinutes),
    isMeridiemMissing: period === null && times.every(({ notation }) => notation === 'ambiguous'),
  };
}

/** "Friday" written on a Friday means next week once its time has passed. */
function skipElapsedWeekday(
  phrase: DatePhrase,
  { referenceDate, referenceTime }: DateContext,
): DatePhrase {
  const isToday =
    phrase.dateForm === 'weekday' && phrase.date === referenceDate && phrase.endDate === null;
  if (!isToday || phrase.time === null) return phrase;
  const minutes = parseMinutes(phrase.time);
  const latestMinutes = phrase.isMeridiemMissing ? applyDayPeriod(minutes, 'evening') : minutes;
  if (latestMinutes + MAX_ELAPSED_MINUTES >= parseMinutes(referenceTime)) return phrase;
  return { ...phrase, date: addDays(referenceDate, 7), alternativeDates: [referenceDate] };
}

/** "Tonight at 1" and "Friday at midnight" are on the next calendar day. */
function movePastMidnight(phrase: DatePhrase, group: TokenGroup): DatePhrase {
  const { date, time, endDate, text } = phrase;
  if (date === null || time === null || endDate !== null || time >= '05:00') return phrase;
  if (group.period !== 'night' && !/midnight/i.test(text)) return phrase;
  return { ...phrase, date: addDays(date, 1), alternativeDates: [date] };
}

export function resolveGroup(group: TokenGroup, text: string, context: DateContext): DatePhrase {
  const { index, endIndex } = group;
  const timeZone = group.times.find((token) => token.timeZone)?.timeZone ?? null;
  const phrase = {
    index,
    endIndex,
    text: text.slice(index, endIndex),
    timeZone,
    ...resolveDays(group.days),
    ...resolveTimes(group),
  };
  return skipElapsedWeekday(movePastMidnight(phrase, group), context);
}
