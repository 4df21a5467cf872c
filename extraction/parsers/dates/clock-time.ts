import { composePattern, createGlobalPattern, findMatches } from '@/domain/pattern';
import {
  getSpan,
  getTextAfter,
  getTextBefore,
  type ClockTime,
  type DayPeriod,
  type TimeToken,
} from '@/extraction/parsers/dates/date-token';
import { HOUR_WORD, MINUTE_WORD, parseNumber } from '@/extraction/parsers/dates/number-words';

export const MINUTES_PER_DAY = 24 * 60;
export const NOON_MINUTES = 12 * 60;

const HOUR = composePattern`\d\d?|${HOUR_WORD}`;
/** Recognition can join a zone to the meridiem: "PMEST". */
const MERIDIEM = / ?[ap](?:\. ?| )m\b\.?| ?[ap]m(?=\b|(?:[bceimp][sd]t|gmt|utc)\b)/;
const O_CLOCK = / ?o['" ]?clock/;
/** A space after the colon needs round minutes, since "Day 1: 20 guests" has one too. */
const COLON_MINUTES = / ?:[0-5]\d(?::\d\d)?| ?: (?:00|15|30|45)(?= ?[ap]m\b| ?-)/;
const OTHER_MINUTES = composePattern`[.;]?[0-5]\d|\.? (?:00|15|30|45)|:[05]|[ -]${MINUTE_WORD}`;
const MERIDIEM_TIME = composePattern`(?!00 ?[ap])${HOUR}(?:${COLON_MINUTES}|${OTHER_MINUTES})?(?:${O_CLOCK}${MERIDIEM}?|${MERIDIEM})`;
const COLON_TIME = composePattern`\d\d?${COLON_MINUTES}(?:[ap]| ?(?:hrs|h))?\b`;
/** A time that needs no context: "19:30", "7pm", "7.30 p.m.", "seven o'clock". */
export const CLOCK_TIME = composePattern`${MERIDIEM_TIME}|${COLON_TIME}`;

const WORD_TIME = composePattern`${HOUR_WORD}[ -]${MINUTE_WORD}\b|\d\d\.?[0-5]\d ?hrs\b`;
/** Not the tail of a price, a code, a longer time or a UTC offset. */
const TIME_START = /\b(?<![$£€₹#+]|\d[.:]|(?:gmt|utc) ?-)/;
const DURATION_UNIT = / ?\/ ?(?:km|mi)\b| (?:pace|mins?|minutes|remaining)\b/;
const PRINTED_TIME = createGlobalPattern(
  composePattern`${TIME_START}(?:${CLOCK_TIME}|${WORD_TIME})(?!${DURATION_UNIT})`,
);
const FRACTION = composePattern`half|(?:a )?quarter|(?:five|${MINUTE_WORD}|\d\d?)(?: min(?:ute)?s?)?`;
const SPOKEN_TIME = createGlobalPattern(
  composePattern`\b(?:(?<fraction>${FRACTION}) (?<relation>past|after|to)|half) (?<hour>${HOUR}${O_CLOCK}?(?:${MERIDIEM}|\b(?![:.]\d)))`,
);
const NAMED_TIME = /\b(?:12(?::00)? ?)?(?:noon|midday|midnight)(?:-?ish)?\b/gi;
const MIDNIGHT_CUE = /(?:^|\b(?:at|by|to|till?|until|from|before|around)|-) ?$/i;
const CLOCK_PARTS = composePattern`^(?<hour>\d\d??|${HOUR_WORD})(?:[ :.;h-]{0,3}(?<minute>[0-5]\d|(?<=:)[05]|${MINUTE_WORD})(?::\d\d)?)?(?![\d:]|\.\d)${O_CLOCK}? ?(?<meridiem>[ap](?=\.? ?m|\b))?`;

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

/** Reads text that is known to start with a time: "7", "730pm", "19h30", "2130", "noon", "five-thirty". */
export function parseClockTime(text: string): ClockTime | null {
  if (/midnight/i.test(text)) return { minutes: 0, notation: 'meridiem' };
  if (/noon|midday/i.test(text)) return { minutes: NOON_MINUTES, notation: 'meridiem' };
  const parts = CLOCK_PARTS.exec(text)?.groups;
  if (parts === undefined) return null;
  const [hour, minute] = [parseNumber(parts.hour), parseNumber(parts.minute ?? '0')];
  if (hour * 60 + minute > MINUTES_PER_DAY) return null;
  if (parts.meridiem !== undefined && hour <= 12) {
    const afternoonMinutes = parts.meridiem.toLowerCase() === 'p' ? NOON_MINUTES : 0;
    return { minutes: (hour % 12) * 60 + minute + afternoonMinutes, notation: 'meridiem' };
  }
  const is24Hour = hour > 12 || parts.hour.startsWith('0');
  return { minutes: (hour % 24) * 60 + minute, notation: is24Hour ? '24Hour' : 'ambiguous' };
}

function createTimeTokens(match: RegExpExecArray, time: ClockTime | null): TimeToken[] {
  return time === null ? [] : [{ type: 'time', ...getSpan(match), ...time }];
}

/** Finds each `CLOCK_TIME`, and "five-thirty" and "1930 hrs". */
export function findClockTimes(text: string): TimeToken[] {
  return findMatches(text, PRINTED_TIME).flatMap((match) =>
    createTimeTokens(match, parseClockTime(match[0])),
  );
}

/** Finds "half past seven", "quarter to 8" and the British "half 7". */
export function findSpokenTimes(text: string): TimeToken[] {
  return findMatches(text, SPOKEN_TIME).flatMap((match) => {
    const { fraction = 'half', relation = 'past', hour = '' } = match.groups ?? {};
    // "5 to 6pm" is a range, and "4 after 6pm" is a head count.
    const isSpelledOut =
      !/\d/.test(fraction) && /\bat $/i.test(getTextBefore(text, getSpan(match)));
    if (!/past/i.test(relation) && !/quarter|min/i.test(fraction) && !isSpelledOut) return [];
    const time = parseClockTime(hour);
    if (time === null) return [];
    const offset = parseNumber(fraction) * (/to/i.test(relation) ? -1 : 1);
    const minutes = (time.minutes + offset + MINUTES_PER_DAY) % MINUTES_PER_DAY;
    return createTimeTokens(match, { ...time, minutes });
  });
}

/** Finds "noon" and "until midnight". Alone, "Midnight" is more often part of a name. */
export function findNamedTimes(text: string): TimeToken[] {
  return findMatches(text, NAMED_TIME).flatMap((match) => {
    const span = getSpan(match);
    const startsName = match.index === 0 && /^ (?!on|to)[a-z]/i.test(getTextAfter(text, span));
    const isTime =
      !/^midnight/i.test(match[0]) || (MIDNIGHT_CUE.test(getTextBefore(text, span)) && !startsName);
    return createTimeTokens(match, isTime ? parseClockTime(match[0]) : null);
  });
}

/** Returns the reading of an ambiguous time that falls in `period`. */
export function applyDayPeriod(minutes: number, period: DayPeriod): number {
  const morningMinutes = minutes % NOON_MINUTES;
  const isMorning = period === 'morning' || (period === 'night' && morningMinutes < 5 * 60);
  return isMorning ? morningMinutes : morningMinutes + NOON_MINUTES;
}
