import type { TextSpan } from '@/extraction/parsers/dates/date-phrase';
import {
  getSpan,
  getTextBefore,
  type DayPeriod,
  type TimeToken,
} from '@/extraction/parsers/dates/date-token';
import { HOUR_WORD, MINUTE_WORD, parseNumber } from '@/extraction/parsers/dates/number-words';
import { composePattern, createGlobalPattern, findMatches } from '@/extraction/parsers/pattern';

export const MINUTES_PER_DAY = 24 * 60;
export const NOON_MINUTES = 12 * 60;

const HOUR = composePattern`\d\d?|${HOUR_WORD}`;
/** Recognition can join a zone to the meridiem: "PMEST". */
const MERIDIEM = / ?[ap](?:\. ?| )m\b\.?| ?[ap]m(?=\b|(?:[bceimp][sd]t|gmt|utc)\b)/;
const O_CLOCK = / ?o['" ]?clock/;
/** Not the tail of a price, a code or a longer time. */
const START = /\b(?<![$£€₹#+]|\d[.,:])/;
const DURATION_UNIT = / ?\/ ?(?:km|mi)\b| (?:pace|mins?|minutes|remaining)\b/;
const FRACTION = composePattern`half|(?:a )?quarter|(?:five|${MINUTE_WORD}|\d\d?)(?: min(?:ute)?s?)?`;

const SPOKEN_TIME = createGlobalPattern(
  composePattern`\b(?:(${FRACTION}) (past|after|to)|half) (${HOUR})${O_CLOCK}?(?:(${MERIDIEM})|\b(?![:.]\d))`,
);
const MERIDIEM_TIME = createGlobalPattern(
  composePattern`${START}(${HOUR})(?:[:.]?([0-5]\d)(?::\d\d)?|[ -](${MINUTE_WORD}|(?<= )(?:00|15|30|45)))?${O_CLOCK}?(${MERIDIEM})`,
);
const COLON_TIME = createGlobalPattern(
  composePattern`${START}(?<!(?:gmt|utc) ?-)(\d\d?):([0-5]\d)(?::\d\d)?(?:([ap])| ?(?:hrs|h))?\b(?!${DURATION_UNIT})`,
);
const WORD_TIME = createGlobalPattern(
  composePattern`\b(?:(${HOUR})${O_CLOCK}|(${HOUR_WORD})[ -](${MINUTE_WORD})|([01]\d|2[0-3])\.?([0-5]\d) ?hrs)\b`,
);
const NAMED_TIME = /\b(?:12(?::00)? ?)?(noon|midday|midnight)(?:-?ish)?\b/gi;
const MIDNIGHT_CUE = /(?:^|\b(?:at|by|to|till?|until|from|before|around)|-) ?$/i;

export function parseMinutes(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Returns HH:mm, wrapping at midnight. */
export function formatMinutes(minutes: number): string {
  const hour = Math.floor(minutes / 60) % 24;
  return `${String(hour).padStart(2, '0')}:${String(minutes % 60).padStart(2, '0')}`;
}

export function addHalfDay(time: string): string {
  return formatMinutes(parseMinutes(time) + NOON_MINUTES);
}

export function createTimeToken(
  { index, endIndex }: TextSpan,
  hourText: string,
  minute: number,
  meridiem = '',
): TimeToken | null {
  const hour = parseNumber(hourText);
  if (hour > 24 || (hour === 24 && minute > 0)) return null;
  const is24Hour = hour > 12 || (!meridiem && hourText.startsWith('0'));
  const notation = is24Hour ? '24Hour' : meridiem ? 'meridiem' : 'ambiguous';
  const dayHour = notation === 'meridiem' ? (hour % 12) + (/p/i.test(meridiem) ? 12 : 0) : hour;
  const minutes = (dayHour * 60 + minute + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return { type: 'time', index, endIndex, minutes, notation };
}

function findTimes(
  text: string,
  pattern: RegExp,
  parseMatch: (match: RegExpExecArray) => TimeToken | null,
): TimeToken[] {
  return findMatches(text, pattern)
    .map(parseMatch)
    .filter((token) => token !== null);
}

/** Finds "half past seven", "quarter to 8" and the British "half 7". */
export function findSpokenTimes(text: string): TimeToken[] {
  return findTimes(text, SPOKEN_TIME, (match) => {
    const [, fraction = 'half', relation = 'past', hour, meridiem] = match;
    // "5 to 6pm" is a range, and "4 after 6pm" is a head count.
    const isSpelledOut =
      !/\d/.test(fraction) && /\bat $/i.test(getTextBefore(text, getSpan(match)));
    if (!/past/i.test(relation) && !/quarter|min/i.test(fraction) && !isSpelledOut) return null;
    const minute = parseNumber(fraction) * (/to/i.test(relation) ? -1 : 1);
    return createTimeToken(getSpan(match), hour, minute, meridiem);
  });
}

/** Finds "7pm", "7.30 p.m.", "730pm" and "seven thirty pm". */
export function findMeridiemTimes(text: string): TimeToken[] {
  return findTimes(text, MERIDIEM_TIME, (match) =>
    createTimeToken(getSpan(match), match[1], parseNumber(match[2] ?? match[3] ?? '0'), match[4]),
  );
}

/** Finds "19:30", "7:30" and "8:45a". */
export function findColonTimes(text: string): TimeToken[] {
  return findTimes(text, COLON_TIME, (match) =>
    createTimeToken(getSpan(match), match[1], Number(match[2]), match[3]),
  );
}

/** Finds "7 o'clock", "five-thirty" and "1930 hrs". */
export function findWordTimes(text: string): TimeToken[] {
  return findTimes(text, WORD_TIME, (match) =>
    createTimeToken(
      getSpan(match),
      match[1] ?? match[2] ?? match[4],
      parseNumber(match[3] ?? match[5] ?? '0'),
    ),
  );
}

/** Finds "noon" and "until midnight". Alone, "Midnight" is more often part of a name. */
export function findNamedTimes(text: string): TimeToken[] {
  return findTimes(text, NAMED_TIME, (match) => {
    const span = getSpan(match);
    if (!/night/i.test(match[1])) return createTimeToken(span, '12', 0, 'pm');
    const isName = match.index === 0 && /^ (?!on|to)[a-z]/i.test(text.slice(span.endIndex));
    const hasCue =
      match[0].startsWith('12') || (MIDNIGHT_CUE.test(getTextBefore(text, span)) && !isName);
    return hasCue ? createTimeToken(span, '12', 0, 'am') : null;
  });
}

/** Returns the reading of an ambiguous time that falls in `period`. */
export function applyDayPeriod(minutes: number, period: DayPeriod): number {
  const morningMinutes = minutes % NOON_MINUTES;
  const isMorning = period === 'morning' || (period === 'night' && morningMinutes < 5 * 60);
  return isMorning ? morningMinutes : morningMinutes + NOON_MINUTES;
}
