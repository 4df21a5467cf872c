import { composePattern } from '@/domain/pattern';
import { DATE_HINT_WORDS, MONTH_NAME } from '@/extraction/lexicon/date-words';
import { isNumberToken, tokenizeText, type Token } from '@/extraction/lexicon/lexicon';
import { findNumbers, resolveNumbers } from '@/extraction/parsers/dates/bare-number';
import {
  findClockTimes,
  findNamedTimes,
  findSpokenTimes,
} from '@/extraction/parsers/dates/clock-time';
import type { DateContext, DatePhrase } from '@/extraction/parsers/dates/date-phrase';
import { translateDateWords } from '@/extraction/parsers/dates/date-spelling';
import { getTextAfter, type DateToken } from '@/extraction/parsers/dates/date-token';
import { findTimeOffsets } from '@/extraction/parsers/dates/duration';
import { findHolidays } from '@/extraction/parsers/dates/holiday';
import { findMonthNameDates } from '@/extraction/parsers/dates/month-name-date';
import { HOUR_WORD } from '@/extraction/parsers/dates/number-words';
import { findNumericDates } from '@/extraction/parsers/dates/numeric-date';
import { findOrdinalDays } from '@/extraction/parsers/dates/ordinal-day';
import { parsePrintedZone } from '@/extraction/parsers/dates/printed-zone';
import {
  applyDayOffset,
  applyDetachedYear,
  findDayPeriods,
  findDaysOfMonth,
  findRelativeDays,
} from '@/extraction/parsers/dates/relative-day';
import { resolveGroup } from '@/extraction/parsers/dates/resolve-group';
import {
  groupTokens,
  mergeWeekdays,
  type TokenGroup,
} from '@/extraction/parsers/dates/token-groups';
import { maskSpans } from '@/extraction/parsers/dates/token-mask';
import { findWeekdays } from '@/extraction/parsers/dates/weekday';

/** No real paragraph is longer, and masking is quadratic in the length. */
const MAX_TEXT_LENGTH = 2000;

interface TokenParser {
  /** A cheap test that every text with a token passes. */
  hint: RegExp;
  findTokens: (text: string, context: DateContext) => DateToken[];
}

/** Each parser sees only the text that the parsers before it have not read. */
const TOKEN_PARSERS: readonly TokenParser[] = [
  { hint: /\d ?[-/._|·•] ?\d/, findTokens: findNumericDates },
  {
    hint: /half |quarter | past |(?:min\w*|five|ten|twenty) (?:to|after) /i,
    findTokens: findSpokenTimes,
  },
  { hint: /\b(?:noon|midday|midnight)|12noon/i, findTokens: findNamedTimes },
  { hint: /\d ?:|[\d ][ap]\.? ?m(?:\w{3})?\b|clock|hrs|fifteen|ty\b/i, findTokens: findClockTimes },
  { hint: /(?:st|nd|rd|th) (?:mon|tue|wed|thu|fri|sat|sun|day)/i, findTokens: findOrdinalDays },
  { hint: / day| eve\b|easter|good fri|hallow|thanksg|valentine/i, findTokens: findHolidays },
  { hint: composePattern`(?:\b|\d)${MONTH_NAME}(?![a-z])`, findTokens: findMonthNameDates },
  { hint: /\b(?:mon|tue|wed|thu|fri|sat|sun)/i, findTokens: findWeekdays },
  {
    hint: /\b(?:with)?in .{1,21}(?:min|hour|hr|day|week|fortnight)| later| from now/i,
    findTokens: findTimeOffsets,
  },
  { hint: /\b(?:to[dmn]|tm|2[mn]|yest|this |next |last )/i, findTokens: findRelativeDays },
  { hint: /\d(?:st|nd|rd|th)|\bthe /i, findTokens: findDaysOfMonth },
  { hint: /ning\b|noon|arvo|night|nite/i, findTokens: findDayPeriods },
  { hint: composePattern`\d|\b${HOUR_WORD}\b`, findTokens: findNumbers },
];

function findTokens(text: string, context: DateContext): DateToken[] {
  const tokens: DateToken[] = [];
  let remainingText = text;
  for (const parser of TOKEN_PARSERS) {
    if (!parser.hint.test(remainingText)) continue;
    const foundTokens = parser.findTokens(remainingText, context);
    remainingText = maskSpans(remainingText, foundTokens);
    tokens.push(...foundTokens);
  }
  return tokens.sort((first, second) => first.index - second.index);
}

/** Extends each time over the zone that is printed after it. */
function attachZones(tokens: DateToken[], text: string, context: DateContext): DateToken[] {
  const date = tokens.find((token) => token.type === 'day')?.date ?? context.referenceDate;
  return tokens.map((token) => {
    if (token.type !== 'time') return token;
    const zone = parsePrintedZone(getTextAfter(text, token), date, context.timeZone);
    return zone
      ? { ...token, timeZone: zone.timeZone, endIndex: token.endIndex + zone.length }
      : token;
  });
}

function findTokenGroups(text: string, context: DateContext): TokenGroup[] {
  const rawTokens = findTokens(text, context);
  if (rawTokens.length === 0) return [];
  const clockTokens = context.isForeignText
    ? rawTokens.map((token) => apply24HourClock(token, text))
    : rawTokens;
  const tokens = attachZones(clockTokens, text, context).map((token) =>
    applyDayOffset(applyDetachedYear(token, text, context), text),
  );
  return groupTokens(mergeWeekdays(resolveNumbers(tokens, text, context), text), text);
}

/** Other languages print a time with a colon on the 24-hour clock. */
function apply24HourClock(token: DateToken, text: string): DateToken {
  const isAmbiguous = token.type === 'time' && token.notation === 'ambiguous';
  return isAmbiguous && text.slice(token.index, token.endIndex).includes(':')
    ? { ...token, notation: '24Hour' }
    : token;
}

/** Returns the dates, times and ranges in `text`, in order. Dashes must be hyphens. */
export function parseDates(
  text: string,
  context: DateContext,
  tokens: readonly Token[] = tokenizeText(text),
): DatePhrase[] {
  const english = translateDateWords(text, tokens, context.isForeignText ?? false);
  const hasHint = tokens.some((token) => isNumberToken(token) || DATE_HINT_WORDS.has(token.word));
  if (!hasHint && english.text === text) return [];
  const textContext = english.isTranslated ? { ...context, isForeignText: true } : context;
  return findTokenGroups(english.text.slice(0, MAX_TEXT_LENGTH), textContext).map((group) => {
    const [index, endIndex] = [group.index, group.endIndex].map(english.getSourceIndex);
    return resolveGroup({ ...group, index, endIndex }, text, context);
  });
}
