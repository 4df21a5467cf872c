import { addHalfDay, parseMinutes } from '@/extraction/parsers/dates/clock-time';
import { hasTag } from '@/extraction/parsers/dates/date-token';
import { applyRules, createRule, keepFirstToken } from '@/extraction/parsers/dates/rule-engine';
import { findHoursParts } from '@/extraction/parsers/hours/hours-parts';
import type { HoursReader, HoursRule, HoursToken } from '@/extraction/parsers/hours/hours-parts';

const joinDays: HoursReader = ({
  Days: { days = [] },
  other: { days: otherDays = [] },
  except,
}) => ({
  days: except
    ? days.filter((day) => !otherDays.includes(day))
    : [...new Set([...days, ...otherDays])],
});

const joinShifts: HoursReader = ({ first: { ranges = [] }, Times }) =>
  ranges.length > 0 ? { ranges: ranges.concat(Times.ranges ?? []) } : null;

const pairDaysWithTimes: HoursReader = ({ Days, Times }) => ({
  tags: ['Hours'],
  days: Days.days,
  ranges: Times.ranges ?? [],
});

const readBreak: HoursReader = ({ Break, Days, Times: { ranges = [] } }) => {
  // "1-2" in a break means the afternoon.
  const [open, close] = [ranges[0].open, ranges[0].close].map((time) =>
    time < '07:00' ? addHalfDay(time) : time,
  );
  const minutes = parseMinutes(close) - parseMinutes(open);
  if (minutes <= 0 || minutes > Break.value) return null;
  return { tags: ['BreakHours'], days: Days?.days, ranges: [{ open, close }] };
};

const STATEMENT_RULES: HoursRule[] = [
  createRule(joinDays, ['Days and? except? other=Days']),
  // The comma of "closed Mon, Tue-Fri 9-5" ends a statement.
  createRule('LineBreak', ['LineBreak Times|Closed Days [,] Days Times|Closed']),
  createRule(joinDays, ['Days ,|and* except? other=Days']),
  createRule(keepFirstToken, ['LineBreak [OtherHours|Pause LineBreak] !End']),
  createRule('Word', ['OtherHours Days Times?', 'OtherHours Times']),
  createRule(readBreak, [
    '!Days [Break Days Times]', // In "Mon closed Tue 10-2", the word belongs to Monday.
    '[Break Times Days] !Times|Closed',
    'Break Times',
    'LineBreak [Times Break] LineBreak',
    '[Times Break=Pause] LineBreak',
  ]),
  createRule(({ Times }) => Times, ['Lunch Times']),
  createRule(joinShifts, ['first=Times Lunch|,|and* Times']),
  createRule(pairDaysWithTimes, [
    'LineBreak [Days Times|Closed] LineBreak',
    'LineBreak [Times|Closed Days] LineBreak',
  ]),
  createRule(joinShifts, ['[first=Times LineBreak Times] !Days']),
];
const DAYS_FIRST: HoursRule = createRule(pairDaysWithTimes, ['Days ,|and|LineBreak* Times|Closed']);
const TIMES_FIRST: HoursRule = createRule(pairDaysWithTimes, ['Times|Closed ,|LineBreak* Days']);
const LATER_SHIFT: HoursRule = createRule(joinShifts, ['first=Hours ,|and|LineBreak* Times']);

/** Joins days and their times into `Hours`, in the order that leaves fewer tokens unpaired. */
export function findHoursStatements(text: string): HoursToken[] {
  const tokens = applyRules(findHoursParts(text), STATEMENT_RULES, null);
  const daysFirst = applyRules(tokens, [DAYS_FIRST, TIMES_FIRST, LATER_SHIFT], null);
  const timesFirst = applyRules(tokens, [TIMES_FIRST, DAYS_FIRST, LATER_SHIFT], null);
  const countHours = (list: HoursToken[]): number =>
    list.filter((token) => hasTag(token, 'Hours')).length;
  return countHours(timesFirst) > countHours(daysFirst) ? timesFirst : daysFirst;
}
