import { countDaysBetween } from '@/domain/time/date-value';
import {
  createDate,
  isMonthFirstLocale,
  listYearReadings,
} from '@/extraction/parsers/dates/calendar';
import type { DateContext } from '@/extraction/parsers/dates/date-phrase';
import {
  createDayToken,
  getSpan,
  getTextAfter,
  getTextBefore,
  type DayToken,
} from '@/extraction/parsers/dates/date-token';
import { WEEKDAY_NAME } from '@/extraction/parsers/dates/weekday';
import { composePattern, createWordPattern, findMatches } from '@/extraction/parsers/pattern';

const YEAR_FIRST_DATE = /\b(20\d\d)([-/.])(\d\d?)\2(\d\d?)(?:T(?=\d)|\b)/gi;
const YEAR_LAST_DATE = /\b(?<!\d[./:])(\d\d?)([-/.])(\d\d?)\2((?:19|20)?\d\d)\b(?![./:]\d)/g;
const YEARLESS_DATE = /\b(?<!\d[./:]|[$£€₹])(\d\d?)(\/)(\d\d?)\b(?![./:]\d)/g;
/** "27.12." needs its closing dot, because "27.12" is a price and "06.03" is a time. */
const DOTTED_YEARLESS_DATE = /\b(?<!\d[./:]|[$£€₹])(\d\d?)(\.)(\d\d)\.(?=,? \d)/g;

// "1/2" and "24/7" are more often a fraction or a score, so a date without a year needs a cue.
const DATE_CUE = createWordPattern(`
  on, by, for, from, to, until, till?, thru, through, date, due, ends?, exp, expires?, arriv\\w+,
  delivery`);
const CUE_BEFORE = composePattern`(?:${DATE_CUE}|\b${WEEKDAY_NAME}|\d ?[ap]m)[ ,.:(]+$`;
const PADDED_DATE = /^\d\d\/\d\d$/;
const TIME_AFTER = /^[ ,@-]+(?:at |from )?\d\d?(?:[:.]\d\d| ?[ap]m|-\d)/i;
const UNIT_AFTER =
  /^ ?(?:cups?|tsp|tbsp|tea|table|inch|hours?|min|of\b|off\b|price|people|stars?)/i;

/** A reading in this range of days from the reference date is a plausible plan. */
const PLAUSIBLE_DAYS = { min: -7, max: 120 };

function isPlausible(date: string, { referenceDate }: DateContext): boolean {
  const dayCount = countDaysBetween(referenceDate, date);
  return dayCount >= PLAUSIBLE_DAYS.min && dayCount <= PLAUSIBLE_DAYS.max;
}

function listReadings(
  yearText: string | undefined,
  month: number,
  day: number,
  context: DateContext,
): string[] {
  if (yearText === undefined) return listYearReadings(month, day, context.referenceDate);
  const date = createDate(Number(yearText.padStart(4, '20')), month, day);
  return date === null ? [] : [date];
}

function parseDayAndMonth(match: RegExpExecArray, context: DateContext): DayToken[] {
  const [first, second] = [Number(match[1]), Number(match[3])];
  const isMonthFirst = isMonthFirstLocale(context.locale);
  const [month, day] = isMonthFirst ? [first, second] : [second, first];
  const localeDates = listReadings(match[4], month, day, context);
  const swappedDates = day === month ? [] : listReadings(match[4], day, month, context);
  const [date, ...otherDates] = [...localeDates.slice(0, 1), ...swappedDates.slice(0, 1)];
  if (date === undefined) return [];
  return [
    createDayToken(getSpan(match), 'numeric', date, {
      hasYear: match[4] !== undefined,
      alternativeDates: otherDates.filter(
        (other) => isPlausible(other, context) && (other < date || !isPlausible(date, context)),
      ),
      fallbackDates: [...otherDates, ...localeDates.slice(1)],
    }),
  ];
}

function parseYearFirstDate(match: RegExpExecArray): DayToken[] {
  const date = createDate(Number(match[1]), Number(match[3]), Number(match[4]));
  return date === null ? [] : [createDayToken(getSpan(match), 'numeric', date, { hasYear: true })];
}

function hasDateCue(text: string, match: RegExpExecArray): boolean {
  const textAfter = getTextAfter(text, getSpan(match));
  if (UNIT_AFTER.test(textAfter)) return false;
  if (match.index === 0 && PADDED_DATE.test(match[0])) return true;
  return CUE_BEFORE.test(getTextBefore(text, getSpan(match))) || TIME_AFTER.test(textAfter);
}

/** Finds "2027-03-14", "14/03/27", "14.03.2027" and "on 3/14". The locale orders day and month. */
export function findNumericDates(text: string, context: DateContext): DayToken[] {
  const yearlessMatches = [YEARLESS_DATE, DOTTED_YEARLESS_DATE]
    .flatMap((pattern) => findMatches(text, pattern))
    .filter((match) => hasDateCue(text, match));
  return [
    ...findMatches(text, YEAR_FIRST_DATE).flatMap(parseYearFirstDate),
    ...[...findMatches(text, YEAR_LAST_DATE), ...yearlessMatches].flatMap((match) =>
      parseDayAndMonth(match, context),
    ),
  ];
}
