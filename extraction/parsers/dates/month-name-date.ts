import { composePattern, createGlobalPattern, findMatches } from '@/domain/pattern';
import { MONTH_NAME, MONTH_PREFIXES, WORD_AFTER_MODAL_MAY } from '@/extraction/lexicon/date-words';
import {
  createDate,
  getYear,
  isMonthFirstLocale,
  listYearCandidates,
} from '@/extraction/parsers/dates/calendar';
import type { DateContext, TextSpan } from '@/extraction/parsers/dates/date-phrase';
import {
  createDayToken,
  getSpan,
  getTextAfter,
  getTextBefore,
  type DayToken,
} from '@/extraction/parsers/dates/date-token';
import { ORDINAL_WORD, parseNumber } from '@/extraction/parsers/dates/number-words';
import { maskSpans } from '@/extraction/parsers/dates/token-mask';

const MONTH = createGlobalPattern(composePattern`(?<![a-z])${MONTH_NAME}(?![a-z])`);
const ORDINAL_SUFFIX = /(?: ?(?:st|nd|rd|th)|er|[º°])/i;
const DAY = composePattern`\d\d?(?!\d)${ORDINAL_SUFFIX}?|${ORDINAL_WORD}`;
const RANGE_WORD = /\.? ?(?:[->_→]|to|till?|until|through|thru) ?(?:the )?/;
const LIST_WORD =
  /\.?(?: ?[,+/] ?\d\d?\w{0,2})*,? ?(?:&|and|\+|\/) ?|(?:(?: [·•.]|,)? \d\d?(?:st|nd|rd|th)?)+(?: [·•.]|,|(?<=[a-z])) /;
const DAYS = composePattern`(?<day>${DAY})(?:(?:${RANGE_WORD}|(?<list>${LIST_WORD}))(?<lastDay>${DAY}))?`;
const DAYS_BEFORE = composePattern`(?<![\d$£€₹#]|\d[.,:])${DAYS}(?:(?: day)? of |[ ./-]{0,2})$`;
const DAYS_AFTER = composePattern`^[ .,/-]{0,2}(?:the )?${DAYS}(?!(?!at\b)[a-z\d%]|[.:]\d\d?\b|\.? (?:of )?${MONTH_NAME}\b(?! ?\d\d?\b| ${WORD_AFTER_MODAL_MAY}))`;
const YEAR_AFTER = composePattern`^[ .,/'-]{0,3}(?:(?:in (?:the year )?|of |\()(?=\d{4}))?(?<year>\d{4}|\d\d)\b(?![.:]\d| ?${MONTH_NAME}\b)`;
const MODAL_VERB_AFTER = composePattern`^ ${WORD_AFTER_MODAL_MAY}`;
const YEAR_DISTANCES = { maxPast: 100, maxFuture: 10, maxForTwoDigits: 3 };

/** One way to read the numbers around a month's name. */
interface DayMatch extends TextSpan {
  day: number;
  lastDay: number | null;
  year: number | null;
  isOrdinal: boolean;
}

/** Returns 1 for "January" or "jan". */
export function parseMonth(name: string): number {
  return MONTH_PREFIXES.indexOf(name.slice(0, 3).toLowerCase()) + 1;
}

/** A number after a date can also be a count or an hour: "14 March, 20 guests". */
function readYear(text: string, { referenceDate }: DateContext): [number, length: number] | null {
  const match = YEAR_AFTER.exec(text);
  const digits = match?.groups?.year;
  if (!match || !digits) return null;
  const year = Number(digits.padStart(4, '20'));
  const distance = year - getYear(referenceDate);
  const canBeCount = /^(?: [a-z]{3}| ?- ?\S{1,2}\b)/i.test(text.slice(match[0].length));
  const isPlausible =
    digits.length === 4
      ? distance >= -YEAR_DISTANCES.maxPast && distance <= YEAR_DISTANCES.maxFuture
      : Math.abs(distance) <= (canBeCount && text[0] !== '-' ? 0 : YEAR_DISTANCES.maxForTwoDigits);
  return isPlausible ? [year, match[0].length] : null;
}

function createDayMatch(
  match: RegExpExecArray,
  span: TextSpan,
  text: string,
  context: DateContext,
): DayMatch {
  const { day = '', list, lastDay } = match.groups ?? {};
  const [year = null, yearLength = 0] = readYear(getTextAfter(text, span), context) ?? [];
  const isOrdinal = ORDINAL_SUFFIX.test(lastDay ?? day);
  const candidate = { ...span, endIndex: span.endIndex + yearLength, year, isOrdinal };
  const first = parseNumber(day);
  if (lastDay === undefined) return { ...candidate, day: first, lastDay: null };
  const last = parseNumber(lastDay);
  const isRange = list === undefined ? last > first : last - first === list.split(/\d+/).length;
  if (isRange) return { ...candidate, day: first, lastDay: last };
  // Of two numbers that form no range, the day is the one beside the month.
  const isBeforeMonth = text.startsWith(day, span.index);
  return isBeforeMonth
    ? { ...candidate, index: span.index + match[0].lastIndexOf(lastDay), day: last, lastDay: null }
    : {
        ...candidate,
        endIndex: text.indexOf(day, span.index) + day.length,
        day: first,
        lastDay: null,
      };
}

/** Chooses between the two interpretations of "2 March 14": by a printed ordinal or year, then by the locale. */
function selectDayMatch(dayFirst: DayMatch, monthFirst: DayMatch, locale: string): DayMatch {
  if (dayFirst.isOrdinal !== monthFirst.isOrdinal)
    return dayFirst.isOrdinal ? dayFirst : monthFirst;
  if (monthFirst.year !== null || dayFirst.day > 31) return monthFirst;
  if (dayFirst.year !== null || monthFirst.day > 31) return dayFirst;
  return isMonthFirstLocale(locale) ? monthFirst : dayFirst;
}

function readDays(text: string, month: TextSpan, context: DateContext): DayMatch | null {
  const textAfter = getTextAfter(text, month);
  const before = DAYS_BEFORE.exec(getTextBefore(text, month));
  const after = before && /^ ?[,-] /.test(textAfter) ? null : DAYS_AFTER.exec(textAfter);
  const dayFirst =
    before &&
    createDayMatch(before, { ...month, index: month.index - before[0].length }, text, context);
  const monthFirst =
    after &&
    createDayMatch(after, { ...month, endIndex: month.endIndex + after[0].length }, text, context);
  if (dayFirst && monthFirst) return selectDayMatch(dayFirst, monthFirst, context.locale);
  return dayFirst ?? monthFirst;
}

function createToken(candidate: DayMatch, month: number, context: DateContext): DayToken | null {
  const { year, day, lastDay } = candidate;
  const lastDates =
    year === null
      ? listYearCandidates(month, lastDay ?? day, context.referenceDate)
      : [createDate(year, month, lastDay ?? day)].filter((date) => date !== null);
  const [date, ...fallbackDates] = lastDates.flatMap(
    (lastDate) => createDate(getYear(lastDate), month, day) ?? [],
  );
  if (date === undefined) return null;
  const details = { hasYear: year !== null, fallbackDates, extraDayCount: (lastDay ?? day) - day };
  return createDayToken(candidate, 'monthName', date, details);
}

/** Finds "14 March", "Mar 14th, 2027", "14MAR27", "23-25 July" and "9, 10 & 11 May". */
export function findMonthNameDates(text: string, context: DateContext): DayToken[] {
  const tokens: DayToken[] = [];
  for (const match of findMatches(text, MONTH)) {
    const span = getSpan(match);
    if (/may/i.test(match[0]) && MODAL_VERB_AFTER.test(getTextAfter(text, span))) continue;
    const candidate = readDays(maskSpans(text, tokens.slice(-1)), span, context);
    const token = candidate && createToken(candidate, parseMonth(match[0]), context);
    if (token) tokens.push(token);
  }
  return tokens;
}
