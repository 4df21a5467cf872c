import { composePattern, createGlobalPattern, findMatches } from '@/domain/pattern';
import { addDays } from '@/domain/time/date-value';
import { WORD_AFTER_DAY } from '@/extraction/lexicon/date-words';
import { createDate, createDateInMonth, getYear } from '@/extraction/parsers/dates/calendar';
import {
  isCalendarForm,
  type DateContext,
  type TextSpan,
} from '@/extraction/parsers/dates/date-phrase';
import {
  createDayToken,
  getSpan,
  getTextAfter,
  getTextBefore,
  type DateToken,
  type DayPeriod,
  type DayToken,
  type PeriodToken,
} from '@/extraction/parsers/dates/date-token';
import { HOUR_WORD, ORDINAL_WORD, parseNumber } from '@/extraction/parsers/dates/number-words';
import { MASK } from '@/extraction/parsers/dates/token-mask';

const PERIOD = /morning|afternoon|arvo|evening|night|nite/i;
const RELATIVE_DAYS = [
  { pattern: /(?:the )?day after tomorrow/, dayOffset: 2 },
  { pattern: /tomorrow|2morr?ow?|next (?:morning|evening)/, dayOffset: 1 },
  { pattern: composePattern`today|tonight|2nite|this ${PERIOD}`, dayOffset: 0 },
  { pattern: /yesterday|last night/, dayOffset: -1 },
];
const RELATIVE_DAY = new RegExp(
  `\\b(?:${RELATIVE_DAYS.map(({ pattern }) => `(${pattern.source})`).join('|')})\\b`,
  'gi',
);
const DAY_PERIOD = createGlobalPattern(
  composePattern`\b(?<!good )(?:in the |at )?(?:early |late )?${PERIOD}\b`,
);
const DAY_OFFSET = composePattern`\b(?<!for )(?<count>a|the(?= day)|\d\d?|${HOUR_WORD}) (?<unit>day|week|fortnight)s? (?:from|after|(?<=the day )before) $`;
/** British English omits "from" in "a week tomorrow". */
const SHORT_DAY_OFFSET = composePattern`\b(?<!(?:for|once|twice|times) )(?<count>a|\d|${HOUR_WORD}) (?<unit>week|fortnight)s? $`;
const YEAR_BEFORE = /\bin (20\d\d)\b[^.!?]*$/i;
const YEAR_AFTER_TIME = /^,? (?:at |from )?[\d:apm -]+ in (20\d\d)\b/i;
const DAYS_PER_UNIT: Record<string, number> = { day: 1, week: 7, fortnight: 14 };
const PERIOD_SYNONYMS: Record<string, DayPeriod | undefined> = { arvo: 'afternoon', nite: 'night' };

const DAY_NUMBER = composePattern`\d\d?(?:st|nd|rd|th)|${ORDINAL_WORD}|(?<=on the )\d\d?`;
const DAY_OF_MONTH = createGlobalPattern(
  composePattern`\b(?:the )?(?<day>${DAY_NUMBER})(?: (?:of )?(?<month>this|next|the) month)?\b`,
);
const DAY_END = composePattern`^(?: ?(?:$|[,.?!@&)-]|${MASK})| ${WORD_AFTER_DAY}| ${PERIOD})`;
const TOKEN_BEFORE = composePattern`${MASK},? $`;
const TOKEN_AFTER = composePattern`^(?: at| to|,| ?[&@-])? ?${MASK}`;

function createPeriodToken(span: TextSpan, word: string): PeriodToken {
  const name = word.toLowerCase();
  return { type: 'period', ...span, period: PERIOD_SYNONYMS[name] ?? (name as DayPeriod) };
}

/** Finds "today", "tmrw" and "tonight". The last also gives its period. */
export function findRelativeDays(text: string, { referenceDate }: DateContext): DateToken[] {
  return findMatches(text, RELATIVE_DAY).flatMap((match) => {
    const { dayOffset } = RELATIVE_DAYS[match.slice(1).findIndex(Boolean)];
    const day = createDayToken(getSpan(match), 'relative', addDays(referenceDate, dayOffset));
    const period = PERIOD.exec(match[0]);
    return period
      ? [day, createPeriodToken({ index: day.endIndex, endIndex: day.endIndex }, period[0])]
      : [day];
  });
}

/** Extends a day over an offset before it: "two weeks from today", "3 days after Friday". */
export function applyDayOffset(token: DateToken, text: string): DateToken {
  if (token.type !== 'day') return token;
  const textBefore = getTextBefore(text, token);
  const match =
    DAY_OFFSET.exec(textBefore) ??
    (token.form === 'relative' ? SHORT_DAY_OFFSET.exec(textBefore) : null);
  if (match === null) return token;
  const { count = '', unit = '' } = match.groups ?? {};
  const dayCount = (parseNumber(count) || 1) * DAYS_PER_UNIT[unit.toLowerCase()];
  return createDayToken(
    { ...token, index: token.index - match[0].length },
    'relative',
    addDays(token.date, /before/i.test(match[0]) ? -dayCount : dayCount),
  );
}

/** Gives a date without a year that of "next year" after it, or of "in 2029" near it. */
export function applyDetachedYear(token: DateToken, text: string, context: DateContext): DateToken {
  if (token.type !== 'day' || token.hasYear || !isCalendarForm(token.form)) return token;
  const nextYear = getYear(context.referenceDate) + 1;
  const [suffix = ''] = /^,? (?:of )?next year\b/i.exec(getTextAfter(text, token)) ?? [];
  const year = suffix
    ? nextYear
    : Number(
        (YEAR_BEFORE.exec(getTextBefore(text, token)) ??
          YEAR_AFTER_TIME.exec(getTextAfter(text, token)))?.[1],
      );
  const [, month, day] = token.date.split('-').map(Number);
  const date = year >= nextYear ? createDate(year, month, day) : null;
  return date ? { ...token, date, hasYear: true, endIndex: token.endIndex + suffix.length } : token;
}

export function findDayPeriods(text: string): PeriodToken[] {
  return findMatches(text, DAY_PERIOD).map((match) =>
    createPeriodToken(getSpan(match), match[0].slice(match[0].lastIndexOf(' ') + 1)),
  );
}

/** Returns the next occurrence of `day`, or null when no month has it. */
export function createDayOfMonthToken(
  span: TextSpan,
  day: number,
  { referenceDate }: DateContext,
): DayToken | null {
  const [date, ...fallbackDates] = [0, 1, 2, 3]
    .map((monthOffset) => createDateInMonth(referenceDate, monthOffset, day))
    .filter((candidate): candidate is string => candidate !== null && candidate >= referenceDate);
  return date ? createDayToken(span, 'dayOfMonth', date, { fallbackDates }) : null;
}

function isDayOfMonth(text: string, match: RegExpExecArray): boolean {
  const textBefore = getTextBefore(text, getSpan(match));
  const textAfter = getTextAfter(text, getSpan(match));
  if (!DAY_END.test(textAfter)) return false;
  const hasArticleAndDigits = /^the \d/i.test(match[0]);
  return (
    hasArticleAndDigits ||
    /\bon $/i.test(textBefore) ||
    TOKEN_BEFORE.test(textBefore) ||
    TOKEN_AFTER.test(textAfter)
  );
}

/** Finds "the 14th", "on the twenty-seventh" and "3rd of next month". */
export function findDaysOfMonth(text: string, context: DateContext): DayToken[] {
  return findMatches(text, DAY_OF_MONTH)
    .map((match) => {
      const day = parseNumber(match.groups?.day ?? '');
      const month = match.groups?.month;
      if (month === undefined) {
        return isDayOfMonth(text, match)
          ? createDayOfMonthToken(getSpan(match), day, context)
          : null;
      }
      const date = createDateInMonth(context.referenceDate, Number(/next/i.test(month)), day);
      return date === null ? null : createDayToken(getSpan(match), 'dayOfMonth', date);
    })
    .filter((token) => token !== null);
}
