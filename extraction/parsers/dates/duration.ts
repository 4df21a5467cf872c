import { composePattern, createGlobalPattern, findMatches } from '@/domain/pattern';
import { addDays, createDateValue, getStartTimestamp } from '@/domain/time/date-value';
import { MINUTE_MS } from '@/domain/time/duration';
import { MINUTES_PER_DAY, parseMinutes } from '@/extraction/parsers/dates/clock-time';
import type { DateContext, TextSpan } from '@/extraction/parsers/dates/date-phrase';
import { createDayToken, getSpan, type DateToken } from '@/extraction/parsers/dates/date-token';
import { HOUR_WORD, MINUTE_WORD, parseNumber } from '@/extraction/parsers/dates/number-words';

const MAX_OFFSET_MINUTES = 366 * MINUTES_PER_DAY;
/** By the unit's first letter. */
const MINUTES_PER_UNIT: Record<string, number> = {
  m: 1,
  h: 60,
  d: MINUTES_PER_DAY,
  w: 7 * MINUTES_PER_DAY,
  f: 14 * MINUTES_PER_DAY,
};
const NAMED_AMOUNTS: Record<string, number | undefined> = {
  'three quarters of an': 0.75,
  'a quarter of an': 0.25,
  'quarter of an': 0.25,
  'a couple of': 2,
  'a half': 0.5,
  'half an': 0.5,
  half: 0.5,
  an: 1,
  a: 1,
};

const NAMED_AMOUNT = new RegExp(Object.keys(NAMED_AMOUNTS).join('|'));
const AMOUNT = composePattern`\d{1,3}(?:\.\d+)?|(?:${NAMED_AMOUNT}|${MINUTE_WORD}|${HOUR_WORD})\b`;
const UNIT = /(?:min(?:ute)?s?|hours?|hrs?|days?|weeks?|fortnights?|[hm])(?![a-z])/;
const HALF = / and a half/i;
const PART = composePattern`${AMOUNT}${HALF}?[ -]?${UNIT}${HALF}?`;
const NAMED_PART = createGlobalPattern(
  composePattern`(?<amount>${AMOUNT})${HALF}?[ -]?(?<unit>${UNIT})${HALF}?`,
);
const DURATION = createGlobalPattern(composePattern`\b${PART}(?:,? ?(?:and )?${PART})*`);
const OFFSET_PREFIX = /\b(?:with)?in (?:about |around )?$/i;
const OFFSET_SUFFIX = /^ (?:later|from now)\b/i;

export interface DurationPhrase extends TextSpan {
  text: string;
  minutes: number;
  textBefore: string;
  textAfter: string;
}

function sumMinutes(text: string): number {
  const minutes = findMatches(text.toLowerCase(), NAMED_PART).map((match) => {
    const { amount = '', unit = '' } = match.groups ?? {};
    const count = NAMED_AMOUNTS[amount] ?? (Number(amount) || parseNumber(amount));
    return (count + (HALF.test(match[0]) ? 0.5 : 0)) * MINUTES_PER_UNIT[unit[0]];
  });
  return Math.round(minutes.reduce((sum, value) => sum + value, 0));
}

/** Finds "2 hours", "90 mins" and "1h 30m". */
export function findDurations(text: string): DurationPhrase[] {
  return findMatches(text, DURATION).map((match) => {
    const span = getSpan(match);
    return {
      ...span,
      text: match[0],
      minutes: sumMinutes(match[0]),
      textBefore: text.slice(0, span.index),
      textAfter: text.slice(span.endIndex),
    };
  });
}

/** Parses the duration at the start of `text`. */
export function parseDurationMinutes(text: string): number | null {
  return findDurations(text).find(({ index }) => index === 0)?.minutes ?? null;
}

/** Finds "in half an hour", "in 2 weeks" and "3 days from now". */
export function findTimeOffsets(text: string, context: DateContext): DateToken[] {
  const { referenceDate, referenceTime, timeZone } = context;
  return findDurations(text).flatMap((duration): DateToken[] => {
    const { minutes } = duration;
    const prefix = OFFSET_PREFIX.exec(duration.textBefore)?.[0] ?? '';
    const suffix = OFFSET_SUFFIX.exec(duration.textAfter)?.[0] ?? '';
    if (prefix + suffix === '' || minutes === 0 || minutes > MAX_OFFSET_MINUTES) return [];
    const span = {
      index: duration.index - prefix.length,
      endIndex: duration.endIndex + suffix.length,
    };
    if (minutes % MINUTES_PER_DAY === 0 && !/hour|hr/i.test(duration.text)) {
      return [createDayToken(span, 'relative', addDays(referenceDate, minutes / MINUTES_PER_DAY))];
    }
    const timestamp = getStartTimestamp({ date: referenceDate, time: referenceTime, timeZone });
    const { date, time } = createDateValue(timestamp + minutes * MINUTE_MS, timeZone);
    const timeSpan = { index: span.endIndex, endIndex: span.endIndex };
    return [
      createDayToken(span, 'relative', date),
      { type: 'time', ...timeSpan, minutes: parseMinutes(time), notation: '24Hour' },
    ];
  });
}
