import { composePattern, createGlobalPattern, findMatches } from '@/domain/pattern';
import { addDays, createDateValue, getStartTimestamp } from '@/domain/time/date-value';
import { MINUTE_MS } from '@/domain/time/duration';
import { MINUTES_PER_DAY, parseMinutes } from '@/extraction/parsers/dates/clock-time';
import type { DateContext } from '@/extraction/parsers/dates/date-phrase';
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
export const DURATION = composePattern`\b${PART}(?:,? ?(?:and )?${PART}){0,2}`;
const LEADING_DURATION = composePattern`^${DURATION}`;
const TIME_OFFSET = createGlobalPattern(
  composePattern`\b(?:with)?in (?:about |around )?${DURATION}|${DURATION} (?:later|from now)\b`,
);

function sumMinutes(text: string): number {
  const minutes = findMatches(text.toLowerCase(), NAMED_PART).map((match) => {
    const { amount = '', unit = '' } = match.groups ?? {};
    const count = NAMED_AMOUNTS[amount] ?? (Number(amount) || parseNumber(amount));
    return (count + (HALF.test(match[0]) ? 0.5 : 0)) * MINUTES_PER_UNIT[unit[0]];
  });
  return Math.round(minutes.reduce((sum, value) => sum + value, 0));
}

/** Parses "2 hours", "90 mins" or "1h 30m" at the start of `text`. */
export function parseDurationMinutes(text: string): number | null {
  const match = LEADING_DURATION.exec(text);
  return match && sumMinutes(match[0]);
}

/** Finds "in half an hour", "in 2 weeks" and "3 days from now". */
export function findTimeOffsets(text: string, context: DateContext): DateToken[] {
  const { referenceDate, referenceTime, timeZone } = context;
  return findMatches(text, TIME_OFFSET).flatMap((match): DateToken[] => {
    const span = getSpan(match);
    const minutes = sumMinutes(match[0]);
    if (minutes === 0 || minutes > MAX_OFFSET_MINUTES) return [];
    if (minutes % MINUTES_PER_DAY === 0 && !/hour|hr/i.test(match[0])) {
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
