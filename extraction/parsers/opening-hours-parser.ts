import type { OpeningInterval } from '@/domain/leaf-fields';
import { parseTimeRange, TIME_RANGE, type TimeRange } from '@/extraction/parsers/time-range-parser';
import {
  EVERY_WEEKDAY,
  parseWeekdaySet,
  WEEKDAY_SET,
} from '@/extraction/parsers/weekday-set-parser';

export interface OpeningHours {
  intervals: OpeningInterval[];
  /** True when the text gives times without days, which may be the hours of one day only. */
  isEveryDayAssumed: boolean;
}

/** A rule without ranges closes its days. */
interface Rule {
  days: number[];
  ranges: TimeRange[];
}

const ALL_DAY = String.raw`(?:24 ?(?:hours|hrs?|h)\b|24 ?[/x] ?7\b|open all day)`;
const ALL_DAY_RANGE: TimeRange = { open: '00:00', close: '00:00' };
const RANGE = `(?:${TIME_RANGE}|${ALL_DAY})`;
const MEAL = '(?:breakfast|brunch|lunch|dinner|morning|evening)';
// "12-14 High Street" and "23-25 July" have the shape of a range without am, pm or minutes.
const NOT_A_NUMBER_RANGE = String.raw`(?!\d{1,2} ?[-–] ?\d{1,2} (?!${WEEKDAY_SET}|and|closed|noon|mid|hrs)[a-z]{3})`;
const NEXT_RANGE = String.raw`[\s,;&/|·•+]{1,3}(?:and )?(?:${MEAL}:?\s)?${NOT_A_NUMBER_RANGE}${RANGE}`;
const RANGE_LIST = `${NOT_A_NUMBER_RANGE}${RANGE}(?:${NEXT_RANGE}){0,3}`;
const FILLER_WORD = String.raw`(?:from|open|hours|only|on|(?:and|&|,) ?(?:(?:public |bank )?holidays|ph)|${MEAL}|\([a-z '’.]{1,30}\))`;
const GAP = String.raw`[\s.:,|·•=–—-]{0,40}(?:${FILLER_WORD}[\s.:,–—-]{0,3}){0,3}`;

const DAYS_THEN_RANGES = new RegExp(`(${WEEKDAY_SET})${GAP}(${RANGE_LIST}|closed|off\\b)`, 'g');
const RANGES_THEN_DAYS = new RegExp(
  `(${RANGE_LIST}|closed)[ ,:(–—-]{1,3}(?:on |from )?(${WEEKDAY_SET})`,
  'g',
);
const CLOSED_DAYS = new RegExp(`(?:closed|except):? (?:on |every )?(${WEEKDAY_SET})`, 'g');
const RANGES_WITHOUT_DAYS = new RegExp(
  String.raw`\b(?:hours|open|opening times|timings?)\b[^\d]{0,20}?(${RANGE_LIST})`,
);
const RANGE_PATTERN = new RegExp(`(${TIME_RANGE})|${ALL_DAY}`, 'g');
const WEEKDAY_SET_PATTERN = new RegExp(WEEKDAY_SET);
const HAPPY_HOUR = new RegExp(String.raw`happy hours?[^\d]{0,40}${TIME_RANGE}`, 'g');

function parseRanges(text: string): TimeRange[] {
  return [...text.matchAll(RANGE_PATTERN)].flatMap(([, timeRange]) =>
    timeRange === undefined ? ALL_DAY_RANGE : (parseTimeRange(timeRange) ?? []),
  );
}

/** Rewrites "9-5 mon-fri" as "mon-fri 9-5" when the line's first days follow a time. */
function moveDaysFirst(line: string): string {
  const dayIndex = line.search(WEEKDAY_SET_PATTERN);
  if (dayIndex <= 0) return line;
  const rangeIndex = line.search(RANGES_THEN_DAYS);
  return rangeIndex >= 0 && rangeIndex < dayIndex ? line.replace(RANGES_THEN_DAYS, '$2 $1') : line;
}

function findRules(text: string): Rule[] {
  const rules = [...text.matchAll(DAYS_THEN_RANGES)].map(([, days, ranges]) => ({
    days: parseWeekdaySet(days),
    ranges: parseRanges(ranges),
  }));
  const closedRules = [...text.replace(DAYS_THEN_RANGES, ';').matchAll(CLOSED_DAYS)].map(
    ([, days]) => ({ days: parseWeekdaySet(days), ranges: [] }),
  );
  return [...rules, ...closedRules];
}

function isOverlapping(first: TimeRange, second: TimeRange): boolean {
  const getEnd = ({ open, close }: TimeRange): string => (close > open ? close : '24:00');
  return first.open < getEnd(second) && second.open < getEnd(first);
}

/** The rule with fewer days wins a conflict, so "Wed 9-6" overrides "Mon-Fri 9-5". */
function resolveDay(day: number, rules: Rule[]): OpeningInterval[] {
  const dayRules = rules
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

/** Reads weekly hours from text that has one row of the screen on each line. */
export function parseOpeningHours(text: string): OpeningHours {
  const normalizedText = text
    .toLowerCase()
    .replace(/[^\S\n]+/g, ' ')
    .replace(HAPPY_HOUR, ';')
    .split('\n')
    .map(moveDaysFirst)
    .join('\n');
  const rules = findRules(normalizedText);
  const hasOpenDay = rules.some(({ ranges }) => ranges.length > 0);
  const dailyRanges = hasOpenDay
    ? []
    : parseRanges(RANGES_WITHOUT_DAYS.exec(normalizedText)?.[1] ?? '');
  if (dailyRanges.length > 0) rules.push({ days: EVERY_WEEKDAY, ranges: dailyRanges });
  return {
    intervals: EVERY_WEEKDAY.flatMap((day) => resolveDay(day, rules)),
    isEveryDayAssumed: dailyRanges.some((range) => range !== ALL_DAY_RANGE),
  };
}
