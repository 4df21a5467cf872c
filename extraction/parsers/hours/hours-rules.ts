import { addHalfDay, parseMinutes } from '@/extraction/parsers/dates/clock-time';
import { hasTag } from '@/extraction/parsers/dates/date-token';
import { applyRules, createRule, keepFirstToken } from '@/extraction/parsers/dates/rule-engine';
import { findHoursParts } from '@/extraction/parsers/hours/hours-parts';
import type { HoursReader, HoursRule, HoursToken } from '@/extraction/parsers/hours/hours-parts';

const joinDays: HoursReader = ({ Days, other, except }) => {
  const remainingDays = (Days.days ?? []).filter((day) => !other.days?.includes(day));
  return { days: except ? remainingDays : remainingDays.concat(other.days ?? []) };
};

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

export const STATEMENT_RULES: HoursRule[] = [
  createRule(joinDays, { 'Closed Mon & Tue, Wed 9-5': 'Days and? except? other=Days' }),
  // This comma ends a statement, and any other continues a list of days.
  createRule('LineBreak', {
    'Closed Mon, Tue-Fri 9-5': 'LineBreak Times|Closed Days [,] Days Times|Closed',
  }),
  createRule(joinDays, { 'Mon, Wed 9-5': 'Days ,|and* except? other=Days' }),
  createRule(keepFirstToken, {
    'Happy hour\nFri 4-6': 'LineBreak [OtherHours|Pause LineBreak] !End',
  }),
  createRule('Word', {
    'Happy hour Fri 4-6': 'OtherHours Days Times?',
    'Happy hour 4-6 Fri': 'OtherHours Times',
  }),
  createRule(readBreak, {
    // In "Mon closed Tue 10-2", the word belongs to Monday.
    'Daily 9-5\nClosed Mon 1-2': '!Days [Break Days Times]',
    'Daily 9-5\nClosed 1-2 Mon': '[Break Times Days] !Times|Closed',
    'Daily 9-5\nClosed 1-2': 'Break Times',
    'Daily 9-5\n1-2 closed': 'LineBreak [Times Break] LineBreak',
    'Daily 9-5, 1-2 lunch break': '[Times Break=Pause] LineBreak',
  }),
  createRule(({ Times }) => Times, { 'Mon lunch 12-3': 'Lunch Times' }),
  createRule(joinShifts, { '12-3, 6-10pm Mon': 'first=Times ,|and* Times' }),
  createRule(pairDaysWithTimes, {
    'Mon 9-5\n10-2\nTue\n11-3\nWed': 'LineBreak [Days Times|Closed] LineBreak',
    'Mon\n9-5 Tue': 'LineBreak [Times|Closed Days] LineBreak',
  }),
  createRule(joinShifts, { '12-3\n6-10pm\nMon': '[first=Times LineBreak Times] !Days' }),
];

const DAYS_FIRST = createRule(pairDaysWithTimes, {
  'Mon\n9-5': 'Days ,|and|LineBreak* Times|Closed',
});
const TIMES_FIRST = createRule(pairDaysWithTimes, { '9-5, Mon': 'Times|Closed ,|LineBreak* Days' });
const LATER_SHIFT = createRule(joinShifts, {
  'Mon 12-3\n6-10pm': 'first=Hours ,|and|LineBreak* Times',
});
export const PAIRING_RULES: HoursRule[] = [DAYS_FIRST, TIMES_FIRST, LATER_SHIFT];
const TIMES_FIRST_RULES: HoursRule[] = [TIMES_FIRST, DAYS_FIRST, LATER_SHIFT];

/** Joins days and their times into `Hours`, in the order that leaves fewer tokens unpaired. */
export function findHoursStatements(text: string): HoursToken[] {
  const tokens = applyRules(findHoursParts(text), STATEMENT_RULES, null);
  const daysFirst = applyRules(tokens, PAIRING_RULES, null);
  const timesFirst = applyRules(tokens, TIMES_FIRST_RULES, null);
  const countHours = (list: HoursToken[]): number =>
    list.filter((token) => hasTag(token, 'Hours')).length;
  return countHours(timesFirst) > countHours(daysFirst) ? timesFirst : daysFirst;
}
