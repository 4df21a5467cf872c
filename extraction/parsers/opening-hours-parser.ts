import type { OpeningInterval } from '@/domain/leaves/leaf-fields';
import { hasTag } from '@/extraction/parsers/dates/date-token';
import type { HoursToken } from '@/extraction/parsers/hours/hours-parts';
import { findHoursStatements } from '@/extraction/parsers/hours/hours-rules';
import type { TimeRange } from '@/extraction/parsers/hours/time-range';

export interface OpeningHours {
  intervals: OpeningInterval[];
  /** True when the text gives times without days, which may be the hours of one day only. */
  isEveryDayAssumed: boolean;
  /** True when the text has times that fit no day, such as those of a second season. */
  hasUnreadTimes: boolean;
}

const EVERY_WEEKDAY = [0, 1, 2, 3, 4, 5, 6];
/** Times without days are opening hours only near one of these. */
const HOURS_LABEL = /\b(?:hours|open|opening times|timings?)\b\D{0,20}\d|^24 ?(?:[/x] ?7|hours)$/im;
const OPEN_ENDED_TIMES =
  /days? (?:until|till?) \d|[\dm] ?(?:-|to|till?|until) ?(?:late|close|dusk|sunset)\b/i;

function getEnd({ open, close }: TimeRange): string {
  return close > open ? close : '24:00';
}

function isOverlapping(first: TimeRange, second: TimeRange): boolean {
  return first.open < getEnd(second) && second.open < getEnd(first);
}

/** The rule with fewer days wins a conflict, so "Wed 9-6" overrides "Mon-Fri 9-5". */
function resolveDay(day: number, rules: HoursToken[]): OpeningInterval[] {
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

function splitAtBreak(interval: OpeningInterval, breaks: HoursToken[]): OpeningInterval[] {
  const range = breaks
    .flatMap(({ days = EVERY_WEEKDAY, ranges = [] }) => (days.includes(interval.day) ? ranges : []))
    .find(({ open, close }) => interval.open < open && close < getEnd(interval));
  if (range === undefined) return [interval];
  return [
    { ...interval, close: range.open },
    ...splitAtBreak({ ...interval, open: range.close }, breaks),
  ];
}

/** A break without days has those of the hours before it on its line, or else of all above it. */
function addBreakDays(token: HoursToken, tokens: HoursToken[]): HoursToken {
  const earlierTokens = tokens.slice(0, tokens.indexOf(token));
  const previous = earlierTokens.filter((other) => other.days ?? hasTag(other, 'LineBreak')).at(-1);
  const days = token.days ?? previous?.days ?? earlierTokens.flatMap((other) => other.days ?? []);
  return days.length > 0 ? { ...token, days } : token;
}

/** Reads weekly hours from text that has one row of the screen on each line. */
export function parseOpeningHours(text: string): OpeningHours {
  const tokens = findHoursStatements(text);
  const filterTokensByTag = (tag: string): HoursToken[] =>
    tokens.filter((token) => hasTag(token, tag));
  const [rules, unpairedTimes] = [filterTokensByTag('Hours'), filterTokensByTag('Times')];
  const breaks = filterTokensByTag('BreakHours').map((token) => addBreakDays(token, tokens));
  const hasTimes = rules.some(({ ranges }) => ranges?.length);
  const dailyRules = hasTimes || !HOURS_LABEL.test(text) ? [] : unpairedTimes.slice(0, 1);
  const intervals = EVERY_WEEKDAY.flatMap((day) => resolveDay(day, [...rules, ...dailyRules]));
  const isRead = ({ open, close }: TimeRange): boolean =>
    intervals.some((interval) => interval.open === open && interval.close === close);
  const ranges = [...rules, ...unpairedTimes].flatMap((token) => token.ranges ?? []);
  return {
    intervals: intervals.flatMap((interval) => splitAtBreak(interval, breaks)),
    isEveryDayAssumed: dailyRules.length > 0 && intervals.some(({ open, close }) => open !== close),
    hasUnreadTimes: OPEN_ENDED_TIMES.test(text) || !ranges.every(isRead),
  };
}
