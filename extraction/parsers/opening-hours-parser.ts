import type { OpeningInterval } from '@/domain/leaves/leaf-fields';
import { composePattern, createGlobalPattern, findMatches } from '@/domain/pattern';
import { addHalfDay } from '@/extraction/parsers/dates/clock-time';
import { repairClockDigits } from '@/extraction/parsers/digit-repair';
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

const ALL_DAY = /24 ?(?:hours|hrs?|h)\b|24 ?[/x] ?7\b|open all day/;
const ALL_DAY_RANGE: TimeRange = { open: '00:00', close: '00:00' };
const HOLIDAY = /(?:and |& )?(?:(?:public |bank )?holidays|ph)|\([a-z '.]{1,30}\)/;
const MEAL = /breakfast|brunch|lunch|dinner|morning|evening/;
/** "12-14 High Street" and "23-25 July" have the shape of "9-17". */
const NUMBER_RANGE = composePattern`\d{1,2} ?- ?\d{1,2} (?!${WEEKDAY_SET}|and|closed|noon|mid|hrs)[a-z]{3}`;
const RANGE = composePattern`(?!${NUMBER_RANGE})${TIME_RANGE}|${ALL_DAY}`;
const SHIFT_SEPARATOR = composePattern`[\s,;&/|·•+]{1,3}(?:and )?(?:(?:${MEAL}|${HOLIDAY}):?\s)?`;
const RANGE_LIST = composePattern`${RANGE}(?:${SHIFT_SEPARATOR}${RANGE}){0,3}`;
const FILLER = composePattern`from|open|hours|only|on|${HOLIDAY}|${MEAL}|\d{1,2}/\d{1,2}\b`;
const GAP = composePattern`[\s.:,|·•=–—-]{0,40}(?:${FILLER}[\s.:,–—-]{0,3}){0,3}\(?`;

const DAYS_THEN_RANGES = createGlobalPattern(
  composePattern`(${WEEKDAY_SET})${GAP}(${RANGE_LIST}|closed|off\b)`,
);
const RANGES_THEN_DAYS = createGlobalPattern(
  composePattern`(${RANGE_LIST}|closed)[ ,:(–—-]{1,3}(?:on |from )?(${WEEKDAY_SET})`,
);
const RANGES_ABOVE_DAYS = createGlobalPattern(
  composePattern`(${RANGE_LIST}|closed)\n(${WEEKDAY_SET})(?=\n|$)`,
);
const CLOSED_DAYS = createGlobalPattern(
  composePattern`(?:closed|except):? (?:on |every )?(${WEEKDAY_SET})`,
);
const RANGES_WITHOUT_DAYS = composePattern`\b(?:hours|open|opening times|timings?)\b\D{0,20}?(${RANGE_LIST})|(?<=^|\n)${ALL_DAY}(?=\n|$)`;
const RANGE_PATTERN = createGlobalPattern(composePattern`(${TIME_RANGE})|${ALL_DAY}`);
const BREAK_LABEL = /closed(?: daily)?(?: for lunch)?|lunch (?:break|closure)/;
const BREAK = createGlobalPattern(
  composePattern`${BREAK_LABEL}:? (?:from |between )?(${TIME_RANGE})`,
);
const MAX_BREAK_COUNT = 7;
const DAY_SETS = createGlobalPattern(WEEKDAY_SET);
const DAYS_AFTER_BREAK = composePattern`^,? (?:on )?(${WEEKDAY_SET})`;
const FULL_TIME = /\b\d{1,2}(?::\d{2}(?: ?[ap]m)?| ?[ap]m)\b/;

/** A cheap test that every text with hours passes. */
const HOURS_HINT = composePattern`${TIME_RANGE}|${ALL_DAY}|${FULL_TIME}[\s,-]+(?:\d|and|close)`;

/** Brings other spellings into the form that the patterns above read. ";" ends a rule. */
const REWRITES = (
  [
    [composePattern`happy hours?\D{0,40}${TIME_RANGE}`, ';'],
    // "5pmtue" has lost its space.
    [/(\d(?:[ap]m)?)(?=mon|tue|wed|thu|fri|sat|sun)/, '$1 '],
    // Separates the initials in "mwf" and "tth".
    [/(m|t[uh]?|w|f)(?=(?:t[uh]?|w|f|s[au]){1,6}:? \d)(?<=\b(?:m|t[uh]?|w|f){1,5})/, '$1/'],
    [/\bs ?[-/&] ?s(?=:? \d)/, 'sat-sun'],
    [
      composePattern`(?:between|opens?(?: at)?:?) (${FULL_TIME})[ ,-]+(?:(?:and )?closes?(?: at)?:?|and)(?= \d)`,
      '$1 -',
    ],
    // Recognition drops a dash that has its own table cell.
    [composePattern`(${WEEKDAY_SET}:?\s${FULL_TIME})\s(?=${FULL_TIME})`, '$1-'],
    [composePattern`\(?(except ${WEEKDAY_SET})\)?(${GAP}${RANGE_LIST})`, '$2 $1'],
    [composePattern`(closed [a-z -]{3,20}),(?= ${WEEKDAY_SET}[: ]{1,3}\d)`, '$1;'],
    // The times in "10am-8pm, sunday closed" are not Sunday's.
    [
      composePattern`(?<=\d|[ap]m)[ ,(]{1,3}(${WEEKDAY_SET}[ :-]{1,3}(?:closed|off))(?=[).]*(?:\n|$))`,
      '; $1',
    ],
  ] as const
).map(([pattern, replacement]) => ({ pattern: createGlobalPattern(pattern), replacement }));

function parseRanges(text: string): TimeRange[] {
  return findMatches(text, RANGE_PATTERN).flatMap(([, timeRange]) =>
    timeRange === undefined ? ALL_DAY_RANGE : (parseTimeRange(timeRange) ?? []),
  );
}

/** Rewrites "9-5 mon-fri" as "mon-fri 9-5" when the line's first days follow a time. */
function moveDaysFirst(line: string): string {
  const dayIndex = line.search(WEEKDAY_SET);
  if (dayIndex <= 0) return line;
  const rangeIndex = line.search(RANGES_THEN_DAYS);
  return rangeIndex >= 0 && rangeIndex < dayIndex ? line.replace(RANGES_THEN_DAYS, '$2 $1') : line;
}

/** Moves each line of days above its times, when more of them pair up in that direction. */
function moveDaysUp(text: string): string {
  const isInverted =
    findMatches(text, RANGES_ABOVE_DAYS).length > findMatches(text, DAYS_THEN_RANGES).length;
  return isInverted ? text.replace(RANGES_ABOVE_DAYS, '$2\n$1') : text;
}

function findRules(text: string): Rule[] {
  const rules = findMatches(text, DAYS_THEN_RANGES).map(([, days, ranges]) => ({
    days: parseWeekdaySet(days),
    ranges: parseRanges(ranges),
  }));
  const closedRules = findMatches(text.replace(DAYS_THEN_RANGES, ';'), CLOSED_DAYS).map(
    ([, days]) => ({ days: parseWeekdaySet(days), ranges: [] }),
  );
  return [...rules, ...closedRules];
}

function getEnd({ open, close }: TimeRange): string {
  return close > open ? close : '24:00';
}

function isOverlapping(first: TimeRange, second: TimeRange): boolean {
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

/** A break applies to the days before it on its line, else to those after it, else to every day. */
function findBreaks(text: string): Rule[] {
  return findMatches(text, BREAK)
    .slice(0, MAX_BREAK_COUNT)
    .map((match) => {
      const textBefore = text.slice(text.lastIndexOf('\n', match.index) + 1, match.index);
      const textAfter = text.slice(match.index + match[0].length);
      const days =
        findMatches(textBefore, DAY_SETS).at(-1)?.[0] ?? DAYS_AFTER_BREAK.exec(textAfter)?.[1];
      return {
        days: days === undefined ? EVERY_WEEKDAY : parseWeekdaySet(days),
        ranges: parseRanges(match[1]).map(moveToDaytime),
      };
    });
}

/** "1-2" in a break means the afternoon. */
function moveToDaytime({ open, close }: TimeRange): TimeRange {
  const moveTime = (time: string): string => (time < '07:00' ? addHalfDay(time) : time);
  return { open: moveTime(open), close: moveTime(close) };
}

function splitAtBreak(interval: OpeningInterval, breaks: Rule[]): OpeningInterval[] {
  const range = breaks
    .flatMap(({ days, ranges }) => (days.includes(interval.day) ? ranges : []))
    .find(({ open, close }) => interval.open < open && open < close && close < getEnd(interval));
  return range
    ? [
        { ...interval, close: range.open },
        { ...interval, open: range.close },
      ]
    : [interval];
}

/** Reads weekly hours from text that has one row of the screen on each line. */
export function parseOpeningHours(text: string): OpeningHours {
  const lowerCaseText = repairClockDigits(text).toLowerCase();
  if (!HOURS_HINT.test(lowerCaseText)) return { intervals: [], isEveryDayAssumed: false };
  const rewrittenText = REWRITES.reduce(
    (result, { pattern, replacement }) => result.replace(pattern, replacement),
    lowerCaseText,
  );
  const breaks = findBreaks(rewrittenText);
  const normalizedText = rewrittenText
    .replace(BREAK, ';')
    .split('\n')
    .map(moveDaysFirst)
    .join('\n');
  const rules = findRules(moveDaysUp(normalizedText));
  const hasOpenDay = rules.some(({ ranges }) => ranges.length > 0);
  const dailyRanges = hasOpenDay
    ? []
    : parseRanges(RANGES_WITHOUT_DAYS.exec(normalizedText)?.[0] ?? '');
  if (dailyRanges.length > 0) rules.push({ days: EVERY_WEEKDAY, ranges: dailyRanges });
  return {
    intervals: EVERY_WEEKDAY.flatMap((day) => resolveDay(day, rules)).flatMap((interval) =>
      splitAtBreak(interval, breaks),
    ),
    isEveryDayAssumed: dailyRanges.some((range) => range !== ALL_DAY_RANGE),
  };
}
