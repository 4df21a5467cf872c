import { casual, Chrono, type ParsedResult } from 'chrono-node/en';

import { addDays, createDateValue, getStartTimestamp } from '@/domain/time/date-value';
import { DAY_MS, MINUTE_MS } from '@/domain/time/duration';
import {
  createDate,
  getYear,
  isMonthFirstLocale,
  listYearReadings,
} from '@/extraction/parsers/dates/calendar';
import { parseMinutes } from '@/extraction/parsers/dates/clock-time';
import type { DateContext, TextSpan } from '@/extraction/parsers/dates/date-phrase';
import {
  createDayToken,
  type DateToken,
  type DayToken,
} from '@/extraction/parsers/dates/date-token';
import { HOUR_WORD, ORDINAL_WORD, parseNumber } from '@/extraction/parsers/dates/number-words';
import { composePattern, createGlobalPattern } from '@/extraction/parsers/pattern';

// Chrono's refiners guess years and meridiems, so only its parsers are used.
const chrono = new Chrono({ parsers: casual.parsers, refiners: [] });

// Chrono computes in the system's zone, so it gets a fixed local reference: in a leap year, which
// keeps 29 February valid, and far from daylight saving changes.
const REFERENCE_FIELDS = [2024, 0, 2, 12] as const;

export const MONTH_NAME =
  /jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|(?:nov|dec)(?:ember)?/i;
const MONTH_AFTER = composePattern`^ ?${MONTH_NAME}\b`;
const TRAILING_YEAR = /[\s,/-]*(\d+)$/;
const MODAL_MAY = /^(?:[a-z]+ may|may (?:first|second))$/i;
const TIME_OFFSET = /^(?:with)?in\b|(?:later|from now)$/i;
const DATE_FILLER = createGlobalPattern(
  composePattern` the (?:(?=\d)|(?<!\bin \w+ the )(?=${ORDINAL_WORD}))|(?<=^\d\d?|, \d\d?)\. | '(?=\d\d\b)`,
);
const HOURS_AND_A_HALF = createGlobalPattern(
  composePattern`\b(\d\d?|${HOUR_WORD}) and a half(?= hours)`,
);
const MAX_YEAR_DISTANCE = { twoDigits: 3, fourDigits: 100 };

/** Chrono misreads most fractions of an hour and lacks "fortnight". The replacements keep every offset. */
function parseText(text: string): ParsedResult[] {
  const rewrittenText = text
    .replace(/\ban hour and a half/gi, '1 hour, 30 minutes')
    .replace(/\b(?:a )?quarter of an hour/gi, (match) => '15 minutes'.padStart(match.length))
    .replace(/\bthree.quarters of an hour/gi, (match) => '45 minutes'.padStart(match.length))
    .replace(HOURS_AND_A_HALF, (match, hours) => `${parseNumber(hours)}.5`.padStart(match.length))
    .replace(/\ba fortnight/gi, '    2 weeks');
  return chrono.parse(rewrittenText, new Date(...REFERENCE_FIELDS));
}

/** Rewrites spellings that chrono does not read, and keeps every offset. */
function normalizeSpelling(text: string): string {
  return text.replace(DATE_FILLER, (match) => ' '.repeat(match.length));
}

/** Chrono takes any number after a date as its year: "14 March, 20 guests". */
function isPlausibleYear(result: ParsedResult, text: string, context: DateContext): boolean {
  const yearDistance = Number(result.start.get('year')) - getYear(context.referenceDate);
  if (/\d{4}/.test(result.text))
    return Math.abs(yearDistance) <= MAX_YEAR_DISTANCE.fourDigits && yearDistance <= 10;
  const endIndex = result.index + result.text.length;
  if (MONTH_AFTER.test(text.slice(endIndex))) return false;
  const isCount =
    result.text.includes(' ') && /^ [a-z]{3}/i.test(text.slice(endIndex, endIndex + 4));
  return Math.abs(yearDistance) <= (isCount ? 0 : MAX_YEAR_DISTANCE.twoDigits);
}

function createMonthNameToken(
  span: TextSpan,
  components: ParsedResult['start'],
  hasYear: boolean,
  context: DateContext,
): DayToken | null {
  const [month, day] = [Number(components.get('month')), Number(components.get('day'))];
  const [date, ...fallbackDates] = hasYear
    ? [createDate(Number(components.get('year')), month, day)].filter((reading) => reading !== null)
    : listYearReadings(month, day, context.referenceDate);
  return date ? createDayToken(span, 'monthName', date, { hasYear, fallbackDates }) : null;
}

/** Returns one token, or two around the separator of a range such as "23-25 July". */
function convertResult(result: ParsedResult, text: string, context: DateContext): DayToken[] {
  const isYearParsed = result.start.isCertain('year');
  const hasYear = isYearParsed && isPlausibleYear(result, text, context);
  const phrase = isYearParsed && !hasYear ? result.text.replace(TRAILING_YEAR, '') : result.text;
  const index = result.index + (/^on\s*/i.exec(phrase)?.[0].length ?? 0);
  const endIndex = result.index + phrase.trimEnd().length;
  const separator =
    result.end && /(?<=\d(?:st|nd|rd|th)?) ?(?:-|to|until|through|till) ?/i.exec(phrase);
  if (!result.end || !separator) {
    const token = createMonthNameToken({ index, endIndex }, result.start, hasYear, context);
    return token === null ? [] : [token];
  }
  const separatorIndex = result.index + separator.index;
  return [
    createMonthNameToken({ index, endIndex: separatorIndex }, result.start, hasYear, context),
    createMonthNameToken(
      { index: separatorIndex + separator[0].length, endIndex },
      result.end,
      hasYear,
      context,
    ),
  ].filter((token) => token !== null);
}

/** Ranks the two readings of "2 March 14": by a printed year or ordinal, then by the locale. */
function rankReading(result: ParsedResult, text: string, context: DateContext): number {
  const hasYear = result.start.isCertain('year') && isPlausibleYear(result, text, context);
  const isDayFirst = /^(?:on\s*)?\d/i.test(result.text);
  if (hasYear && /\d{4}/.test(result.text)) return 4;
  if (/\d(?:st|nd|rd|th)/i.test(result.text)) return 3;
  if (hasYear) return 2;
  const endIndex = result.index + result.text.length;
  const isDayDetached = /^[a-z.]+,/i.test(result.text) || MONTH_AFTER.test(text.slice(endIndex));
  if (!isDayFirst && isDayDetached) return -1;
  return Number(isDayFirst !== isMonthFirstLocale(context.locale));
}

/** Finds "14 March", "Mar 14th, 2027", "14MAR27" and "23-25 July". */
export function findMonthNameDates(text: string, context: DateContext): DayToken[] {
  const results = parseText(normalizeSpelling(text)).filter(
    (result) =>
      result.start.isCertain('day') && MONTH_NAME.test(result.text) && !MODAL_MAY.test(result.text),
  );
  // Readings that share a month name are alternatives.
  const resultsByMonthIndex = new Map<number, ParsedResult>();
  for (const result of results) {
    const monthIndex = result.index + result.text.search(MONTH_NAME);
    const previous = resultsByMonthIndex.get(monthIndex);
    if (!previous || rankReading(result, text, context) > rankReading(previous, text, context)) {
      resultsByMonthIndex.set(monthIndex, result);
    }
  }
  return [...resultsByMonthIndex.values()]
    .flatMap((result) => convertResult(result, text, context))
    .filter((token, index, tokens) => index === 0 || tokens[index - 1].endIndex <= token.index);
}

function getOffsetMs({ start }: ParsedResult): number {
  const [year, month, day, hour, minute] = (
    ['year', 'month', 'day', 'hour', 'minute'] as const
  ).map((unit) => Number(start.get(unit)));
  return Date.UTC(year, month - 1, day, hour, minute) - Date.UTC(...REFERENCE_FIELDS);
}

function isWithinOneYear(result: ParsedResult): boolean {
  return (
    result.start.isCertain('day') && getOffsetMs(result) > 0 && getOffsetMs(result) <= 366 * DAY_MS
  );
}

/** Finds "in half an hour", "in 2 weeks" and "3 days from now". */
export function findTimeOffsets(text: string, context: DateContext): DateToken[] {
  const { referenceDate, referenceTime, timeZone } = context;
  return parseText(text)
    .filter((result) => TIME_OFFSET.test(result.text) && isWithinOneYear(result))
    .flatMap((result): DateToken[] => {
      const span = { index: result.index, endIndex: result.index + result.text.length };
      const offsetMs = getOffsetMs(result);
      if (!result.start.isCertain('hour')) {
        return [createDayToken(span, 'relative', addDays(referenceDate, offsetMs / DAY_MS))];
      }
      const referenceTimestamp = getStartTimestamp({
        date: referenceDate,
        time: referenceTime,
        timeZone,
      });
      const { date, time } = createDateValue(referenceTimestamp + offsetMs, timeZone);
      return [
        createDayToken(span, 'relative', date),
        {
          type: 'time',
          index: span.endIndex,
          endIndex: span.endIndex,
          minutes: parseMinutes(time),
          notation: '24Hour',
        },
      ];
    });
}

/** Parses "2 hours", "90 mins" or "1h 30m" at the start of `text`. */
export function parseDurationMinutes(text: string): number | null {
  const result = parseText(`in ${text}`).find(({ index }) => index === 0);
  return result?.start.isCertain('hour') && isWithinOneYear(result)
    ? getOffsetMs(result) / MINUTE_MS
    : null;
}
