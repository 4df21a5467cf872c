import type { OpeningInterval } from '@/domain/leaves/leaf-fields';
import { composePattern, createGlobalPattern } from '@/domain/pattern';
import { MONTH_NAME, WEEKDAY_NAME } from '@/extraction/lexicon/date-words';
import { CLOCK_TIME } from '@/extraction/parsers/dates/clock-time';
import { repairClockDigits } from '@/extraction/parsers/digit-repair';
import { findHoursParts, type HoursPart } from '@/extraction/parsers/hours/hours-parts';
import { hasTimes, pairParts, splitBreaks } from '@/extraction/parsers/hours/hours-rules';
import type { TimeRange } from '@/extraction/parsers/hours/time-range';

export interface OpeningHours {
  intervals: OpeningInterval[];
  /** True when the text gives times without days, which may be the hours of one day only. */
  isEveryDayAssumed: boolean;
  /** True when the text has times that fit no day, such as those of a second season. */
  hasUnreadTimes: boolean;
}

const EVERY_WEEKDAY = [0, 1, 2, 3, 4, 5, 6];
const MAX_LINE_LENGTH = 300;
/** Times without days are opening hours only near one of these. */
const HOURS_LABEL = /\b(?:hours|open|opening times|timings?)\b\D{0,20}\d|^24 ?(?:[/x] ?7|hours)$/m;

const OPEN_ENDED_TIMES = composePattern`${WEEKDAY_NAME}s? (?:until|till?) \d|[\dm] ?(?:-|to|till?|until) ?(?:late|close|dusk|sunset)\b`;

/** Brings other spellings into the plain form, with one statement on each line. */
const REWRITES = (
  [
    // "5pmtue" has lost its space.
    [composePattern`(\d[ap]m)(?=${WEEKDAY_NAME})`, '$1 '],
    [
      composePattern`(?:between|opens?(?: at)?:?) (${CLOCK_TIME}|\d\d?|noon)[\s,-]+(?:(?:and )?closes?(?: at)?:?|and|&)(?= \d)`,
      '$1 -',
    ],
    // Recognition drops a dash that has its own table cell.
    [
      composePattern`((?:${WEEKDAY_NAME}|days?|ends?|daily):?\s${CLOCK_TIME})\s(?=${CLOCK_TIME})`,
      '$1-',
    ],
    [/^(happy hours?|closed for lunch|lunch break):?\n/m, '$1 '],
    // Each comma here ends a statement: "closed mon, tue-fri 9-5" and "9-5 mon-fri, sat 10-2".
    [
      composePattern`((?:^|\n)(?:closed|\d[\d:apm -]{2,16}) [a-z -]{3,20}),(?= ${WEEKDAY_NAME}[a-z -]{0,16}:? (?:\d|closed))`,
      '$1\n',
    ],
    // A holiday's name or a date can follow a day.
    [composePattern`(${WEEKDAY_NAME}) (?:\((?!clo|exc)[a-z '.]{1,30}\)|\d\d?/\d\d?\b)`, '$1'],
    // "Closed Monday 5 June" is about one date.
    [
      composePattern`${WEEKDAY_NAME},? (?:\d\d?\w{0,2} ${MONTH_NAME}\b|${MONTH_NAME} \d\d?(?![\d:.-]))`,
      'date',
    ],
    [/;/, '\n'],
  ] as const
).map(([pattern, replacement]) => ({ pattern: createGlobalPattern(pattern), replacement }));

function getEnd({ open, close }: TimeRange): string {
  return close > open ? close : '24:00';
}

function isOverlapping(first: TimeRange, second: TimeRange): boolean {
  return first.open < getEnd(second) && second.open < getEnd(first);
}

/** The rule with fewer days wins a conflict, so "Wed 9-6" overrides "Mon-Fri 9-5". */
function resolveDay(day: number, rules: HoursPart[]): OpeningInterval[] {
  const dayRules = rules
    .map(({ days = EVERY_WEEKDAY, ranges = [] }) => ({ days, ranges }))
    .filter(({ days }) => days.includes(day))
    .sort((first, second) => first.days.length - second.days.length);
  if (dayRules[0]?.ranges.length === 0) return [];
  const intervals: OpeningInterval[] = [];
  for (const range of dayRules.flatMap(({ ranges }) => ranges)) {
    if (!intervals.some((interval) => isOverlapping(interval, range)))
      intervals.push({ day, ...range });
  }
  return intervals.sort((first, second) => (first.open < second.open ? -1 : 1));
}

function splitAtBreak(interval: OpeningInterval, breaks: HoursPart[]): OpeningInterval[] {
  const range = breaks
    .flatMap(({ days = EVERY_WEEKDAY, ranges = [] }) => (days.includes(interval.day) ? ranges : []))
    .find(({ open, close }) => interval.open < open && close < getEnd(interval));
  if (range === undefined) return [interval];
  return [
    { ...interval, close: range.open },
    ...splitAtBreak({ ...interval, open: range.close }, breaks),
  ];
}

function countRules(parts: HoursPart[]): number {
  return parts.filter(({ days, ranges }) => days && ranges).length;
}

function listDays(parts: HoursPart[]): number[] | undefined {
  const days = parts.flatMap((part) => part.days ?? []);
  return days.length > 0 ? days : undefined;
}

/** Reads weekly hours from text that has one row of the screen on each line. */
export function parseOpeningHours(text: string): OpeningHours {
  const plainText = REWRITES.reduce(
    (result, { pattern, replacement }) => result.replace(pattern, replacement),
    repairClockDigits(text).toLowerCase(),
  );
  const lines = plainText
    .split('\n')
    .map((line) => splitBreaks(findHoursParts(line.slice(0, MAX_LINE_LENGTH))));
  // Days pair with the times on their own line, unless the text wraps between them.
  const byLine = pairParts(lines.flatMap(({ rules }) => pairParts(rules)));
  const asProse = pairParts(lines.flatMap(({ rules }) => rules));
  const parts = countRules(asProse) > countRules(byLine) ? asProse : byLine;
  // A break without days applies to those listed above it.
  const breaks = lines.flatMap((line, index) =>
    line.breaks.map(({ days, ranges }) => ({
      ranges,
      days: days ?? listDays(lines.slice(0, index).flatMap(({ rules }) => rules)),
    })),
  );
  const rules = parts.filter(({ days, ranges }) => days && ranges);
  const dailyRules =
    rules.some(hasTimes) || !HOURS_LABEL.test(plainText) ? [] : parts.filter(hasTimes).slice(0, 1);
  const intervals = EVERY_WEEKDAY.flatMap((day) => resolveDay(day, [...rules, ...dailyRules]));
  const isRead = ({ open, close }: TimeRange): boolean =>
    intervals.some((interval) => interval.open === open && interval.close === close);
  return {
    intervals: intervals.flatMap((interval) => splitAtBreak(interval, breaks)),
    isEveryDayAssumed: dailyRules.length > 0 && intervals.some(({ open, close }) => open !== close),
    hasUnreadTimes:
      OPEN_ENDED_TIMES.test(plainText) || !parts.flatMap(({ ranges = [] }) => ranges).every(isRead),
  };
}
