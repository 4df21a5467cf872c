import { addDays } from '@/domain/time/date-value';
import { createDateInMonth, getYear } from '@/extraction/parsers/dates/calendar';
import type { DateContext, TextSpan } from '@/extraction/parsers/dates/date-phrase';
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
import {
  composePattern,
  createGlobalPattern,
  createWordPattern,
  findMatches,
} from '@/extraction/parsers/pattern';

const TOMORROW = /tomm?orr?ow|tmrw?|tmw|tomoz?|2moro|2morrow/;
const PERIOD = /morning|afternoon|arvo|evening|night|nite/i;
const RELATIVE_DAYS = [
  { pattern: composePattern`(?:the )?day after ${TOMORROW}`, dayOffset: 2 },
  { pattern: composePattern`${TOMORROW}|next (?:morning|evening)`, dayOffset: 1 },
  { pattern: composePattern`today|tonight|tonite|2nite|this ${PERIOD}`, dayOffset: 0 },
  { pattern: /yesterday|last night/, dayOffset: -1 },
];
const RELATIVE_DAY = new RegExp(
  `\\b(?:${RELATIVE_DAYS.map(({ pattern }) => `(${pattern.source})`).join('|')})\\b`,
  'gi',
);
const DAY_PERIOD = createGlobalPattern(
  composePattern`\b(?<!good )(?:in the |at )?(?:early |late )?${PERIOD}\b`,
);
const DAY_OFFSET = composePattern`\b(?<!for )(a|the(?= day)|\d\d?|${HOUR_WORD}) (day|week|fortnight)s? (?:from|after|(?<=the day )before) $`;
/** British English omits "from" in "a week tomorrow". */
const SHORT_DAY_OFFSET = composePattern`\b(?<!(?:for|once|twice|times) )(a|\d|${HOUR_WORD}) (week|fortnight)s? $`;
const DAYS_PER_UNIT: Record<string, number> = { day: 1, week: 7, fortnight: 14 };
const PERIOD_SYNONYMS: Record<string, DayPeriod | undefined> = { arvo: 'afternoon', nite: 'night' };

const DAY_NUMBER = composePattern`(the )?(\d\d?(?:st|nd|rd|th)|${ORDINAL_WORD})|(?<=on )the (\d\d?)`;
const DAY_OF_MONTH = createGlobalPattern(
  composePattern`\b${DAY_NUMBER}(?: (?:of )?(this|next|the) month)?\b`,
);
/** "the 3rd floor" and "5th Avenue" are not dates, so only these words may follow a day. */
const WORD_AFTER_DAY = createWordPattern(`
  at, from, to, till?, until, between, around, in the, for, and, or, is, works?, then, instead,
  please, if, so, but, with, ok`);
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
  const dayCount = (parseNumber(match[1]) || 1) * DAYS_PER_UNIT[match[2].toLowerCase()];
  return createDayToken(
    { ...token, index: token.index - match[0].length },
    'relative',
    addDays(token.date, /before/i.test(match[0]) ? -dayCount : dayCount),
  );
}

/** Extends a date without a year over the "next year" after it. */
export function applyNextYear(token: DateToken, text: string, context: DateContext): DateToken {
  if (token.type !== 'day' || token.fallbackDates.length === 0) return token;
  const match = /^,? (?:of )?next year\b/i.exec(getTextAfter(text, token));
  const year = getYear(context.referenceDate) + 1;
  const date = [token.date, ...token.fallbackDates].find((reading) => getYear(reading) === year);
  if (match === null || date === undefined) return token;
  return { ...token, date, hasYear: true, endIndex: token.endIndex + match[0].length };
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
    .filter((reading): reading is string => reading !== null && reading >= referenceDate);
  return date ? createDayToken(span, 'dayOfMonth', date, { fallbackDates }) : null;
}

function isDayOfMonth(text: string, match: RegExpExecArray): boolean {
  const textBefore = getTextBefore(text, getSpan(match));
  const textAfter = getTextAfter(text, getSpan(match));
  if (!DAY_END.test(textAfter)) return false;
  const hasArticleAndDigits = match[1] !== undefined && /\d/.test(match[0]);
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
      const day = parseNumber(match[2] ?? match[3]);
      if (match[4] === undefined) {
        return isDayOfMonth(text, match)
          ? createDayOfMonthToken(getSpan(match), day, context)
          : null;
      }
      const date = createDateInMonth(context.referenceDate, Number(/next/i.test(match[4])), day);
      return date === null ? null : createDayToken(getSpan(match), 'dayOfMonth', date);
    })
    .filter((token) => token !== null);
}
