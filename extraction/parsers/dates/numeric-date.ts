import { composePattern, findMatches } from '@/domain/pattern';
import { countDaysBetween, getWeekday } from '@/domain/time/date-value';
import { DATE_CUE, MONTH_NAME, WEEKDAY_NAME } from '@/extraction/lexicon/date-words';
import {
  createDate,
  isMonthFirstLocale,
  listYearCandidates,
} from '@/extraction/parsers/dates/calendar';
import type { DateContext } from '@/extraction/parsers/dates/date-phrase';
import {
  createDayToken,
  getSpan,
  getTextAfter,
  getTextBefore,
  type DayToken,
} from '@/extraction/parsers/dates/date-token';
import { maskSpans } from '@/extraction/parsers/dates/token-mask';
import { parseWeekday } from '@/extraction/parsers/dates/weekday';

const YEAR_FIRST_DATE = /\b(?<year>20\d\d)[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)(?:T(?=\d)|\b)/gi;
const YEAR_LAST_DATE =
  /\b(?<!\d[./:])(?<first>\d\d?)(?<separator>[-/._|·•]| [/.|·•] )(?<second>\d\d?)\k<separator>(?<year>(?:19|20)?\d\d)\b(?![./:]\d)/g;
/** With a full year, uneven spaces and separators are unambiguous: "28. 11.2027". */
const SPACED_DATE =
  /\b(?<!\d[./:])(?<first>\d\d?) ?[./] ?(?<second>\d\d?)[ ./,-]{1,3}(?<year>20[1-3]\d)\b/g;
const YEARLESS_DATE =
  /\b(?<!\d[./:]|[$£€₹])(?<first>\d\d?)[/.](?<second>\d\d?)\b(?![./:]\d| ?[ap]\.?m\b| o'clock)\.?/gi;

const CUE_BEFORE = composePattern`(?:${DATE_CUE}|\d ?[ap]m)[ ,.:(]+$`;
const WEEKDAY_BEFORE = composePattern`\b(?<weekday>${WEEKDAY_NAME})[ ,.:(|·•-]+$`;
const WEEKDAY_AFTER = composePattern`^[ ,(|·•]+(?<weekday>${WEEKDAY_NAME})\b`;
const TIME_AFTER = /^[ ,@|·•-]+(?:at |from )?\d\d?(?:[:.]\d\d| ?[ap]m|-\d| o'clock)/i;
/** Makes "9 · 10 · 11" a list of days. */
const MONTH_AFTER = composePattern`^ ${MONTH_NAME}(?:$| 20)`;
/** "4/23-4/25" and "23.04-25.04", but no range of fractions or of round times. */
const YEARLESS_RANGE = /^(?=.*\d\d)\d\d?(?:\/\d\d?|\.(?:0[1-46-9]|1[12])) ?- ?\d\d?[./]\d\d?$/;
const RANGE_END_AFTER = /^ ?- ?\d\d?[./]\d\d?[./]\d\d/;
/** "4/9 Spring fair", but no usual fraction or rating. */
const DATED_ROW = /^(?![1-3]\/[2-4] |[1-5]\/5 |24\/7)\d\d?\/\d\d?:? (?:- )?[a-z]{3}/i;
const UNIT_AFTER =
  /^ ?(?:cups?|tsp|tbsp|teasp|tablesp|inch|hours?|min|of\b|off\b|price|people|stars?)/i;
/** A reading in this range of days from the reference date is a plausible plan. */
const PLAUSIBLE_DAYS = { min: -7, max: 120 };

function isPlausible(date: string, { referenceDate }: DateContext): boolean {
  const dayCount = countDaysBetween(referenceDate, date);
  return dayCount >= PLAUSIBLE_DAYS.min && dayCount <= PLAUSIBLE_DAYS.max;
}

function listCandidateDates(
  yearText: string | undefined,
  month: number,
  day: number,
  context: DateContext,
): string[] {
  if (yearText === undefined) return listYearCandidates(month, day, context.referenceDate);
  const date = createDate(Number(yearText.padStart(4, '20')), month, day);
  return date === null ? [] : [date];
}

/** Dots and a full year are the European spelling, unless only the month-first reading is plausible. */
function isEuropeanDate(match: RegExpExecArray, context: DateContext): boolean {
  if (context.isForeignText) return true;
  if (!/^\d\d\.\d\d\.\d{4}$/.test(match[0])) return false;
  const [first, second, year] = match[0].split('.').map(Number);
  const [isDayFirstPlausible, isMonthFirstPlausible] = [
    createDate(year, second, first),
    createDate(year, first, second),
  ].map((date) => date !== null && isPlausible(date, context));
  return isDayFirstPlausible || !isMonthFirstPlausible;
}

function parseDayAndMonth(match: RegExpExecArray, context: DateContext): DayToken[] {
  const { first, second, year } = match.groups ?? {};
  const isMonthFirst = isMonthFirstLocale(context.locale) && !isEuropeanDate(match, context);
  const [month, day] = (isMonthFirst ? [first, second] : [second, first]).map(Number);
  const localeDates = listCandidateDates(year, month, day, context);
  const swappedDates = day === month ? [] : listCandidateDates(year, day, month, context);
  const [date, ...otherDates] = [...localeDates.slice(0, 1), ...swappedDates.slice(0, 1)];
  if (date === undefined) return [];
  return [
    createDayToken(getSpan(match), 'numeric', date, {
      hasYear: year !== undefined,
      alternativeDates: otherDates.filter(
        (other) => isPlausible(other, context) && (other < date || !isPlausible(date, context)),
      ),
      fallbackDates: [...otherDates, ...localeDates.slice(1)],
    }),
  ];
}

function parseYearFirstDate(match: RegExpExecArray): DayToken[] {
  const { year, month, day } = match.groups ?? {};
  const date = createDate(Number(year), Number(month), Number(day));
  return date === null ? [] : [createDayToken(getSpan(match), 'numeric', date, { hasYear: true })];
}

/** "1/2" is more often a fraction, and "10.30" a price or a time, so a date without a year needs a cue. */
function hasDateCue(text: string, token: DayToken, context: DateContext): boolean {
  const dateText = text.slice(token.index, token.endIndex);
  const [textBefore, textAfter] = [getTextBefore(text, token), getTextAfter(text, token)];
  if (UNIT_AFTER.test(textAfter)) return false;
  if (RANGE_END_AFTER.test(textAfter) || YEARLESS_RANGE.test(text)) return true;
  const weekday = (WEEKDAY_BEFORE.exec(textBefore) ?? WEEKDAY_AFTER.exec(textAfter))?.groups
    ?.weekday;
  const upcomingDates = [token.date, ...token.fallbackDates].filter((date) =>
    isPlausible(date, context),
  );
  if (dateText.includes('/')) {
    if (weekday || CUE_BEFORE.test(textBefore) || TIME_AFTER.test(textAfter)) return true;
    // "2/7" alone is a page counter.
    const isAlone = dateText === text && /1[3-9]|[23]\d/.test(text);
    const startsRow = textBefore === '' && DATED_ROW.test(text);
    return (
      /^\d\d\/\d\d/.test(textBefore + dateText) ||
      ((isAlone || startsRow) && upcomingDates.length > 0)
    );
  }
  if (
    dateText.endsWith('.') &&
    (context.isForeignText || /^,? \d/.test(textAfter) || /^\d\d\.\d\d\.$/.test(text))
  )
    return true;
  return (
    weekday !== undefined &&
    upcomingDates.some((date) => getWeekday(date) === parseWeekday(weekday))
  );
}

/** Finds "2027-03-14", "14/03/27", "14.03.2027" and "on 3/14". The locale orders day and month. */
export function findNumericDates(text: string, context: DateContext): DayToken[] {
  const tokens = findMatches(text, YEAR_FIRST_DATE).flatMap(parseYearFirstDate);
  for (const pattern of [YEAR_LAST_DATE, SPACED_DATE, YEARLESS_DATE]) {
    const foundTokens = findMatches(maskSpans(text, tokens), pattern)
      .filter((match) => !MONTH_AFTER.test(getTextAfter(text, getSpan(match))))
      .flatMap((match) => parseDayAndMonth(match, context))
      .filter((token) => token.hasYear || hasDateCue(text, token, context));
    tokens.push(...foundTokens);
  }
  return tokens;
}
