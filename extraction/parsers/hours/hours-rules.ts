import { addHalfDay, parseMinutes } from '@/extraction/parsers/dates/clock-time';
import type { HoursPart } from '@/extraction/parsers/hours/hours-parts';
import type { TimeRange } from '@/extraction/parsers/hours/time-range';

/** By keyword, the longest break. A longer "lunch" is a restaurant's service. */
const MAX_BREAK_MINUTES: Record<string, number | undefined> = {
  pause: 300,
  closed: 240,
  except: 240,
  lunch: 75,
};
const EARLIEST_BREAK_TIME = '07:00';

type PartTest = (part: HoursPart) => boolean;

const isDays: PartTest = ({ days, ranges }) => days !== undefined && ranges === undefined;
const isValue: PartTest = ({ days, ranges }) => days === undefined && ranges !== undefined;
export const hasTimes: PartTest = ({ ranges = [] }) => ranges.length > 0;

function joinNeighbors(parts: HoursPart[], isFirst: PartTest, isSecond: PartTest): HoursPart[] {
  const joined: HoursPart[] = [];
  for (const part of parts) {
    const previous = joined.at(-1);
    if (previous && isFirst(previous) && isSecond(part)) {
      const ranges = [...(previous.ranges ?? []), ...(part.ranges ?? [])];
      joined[joined.length - 1] = { days: previous.days ?? part.days, ranges };
    } else {
      joined.push(part);
    }
  }
  return joined;
}

/** Pairs days with their times, in the order that leaves fewer parts unpaired. */
export function pairParts(parts: HoursPart[]): HoursPart[] {
  const shifts = joinNeighbors(parts, hasTimes, (part) => isValue(part) && hasTimes(part));
  const daysFirst = joinNeighbors(shifts, isDays, isValue);
  const timesFirst = joinNeighbors(shifts, isValue, isDays);
  return timesFirst.length < daysFirst.length
    ? timesFirst
    : joinNeighbors(daysFirst, isValue, isDays);
}

/** "1-2" in a break means the afternoon. */
function moveToDaytime({ open, close }: TimeRange): TimeRange {
  const moveTime = (time: string): string => (time < EARLIEST_BREAK_TIME ? addHalfDay(time) : time);
  return { open: moveTime(open), close: moveTime(close) };
}

/** Returns the parts of "closed Mon-Fri 1-2pm" or "1-2pm lunch break", whose times are at `index`. */
function findBreakParts(parts: HoursPart[], index: number): HoursPart[] {
  const [range] = parts[index].ranges?.map(moveToDaytime) ?? [];
  const minutes = range ? parseMinutes(range.close) - parseMinutes(range.open) : 0;
  const isMarker = (offset: number): boolean =>
    minutes > 0 && minutes <= (MAX_BREAK_MINUTES[parts[index + offset]?.keyword ?? ''] ?? 0);
  const hasDays = (offset: number): boolean => parts[index + offset]?.days !== undefined;
  // In "Mon closed Tue 10-2", the word belongs to Monday.
  const closesEarlierDay = hasDays(-3) && parts[index - 2].keyword === 'closed';
  if (isMarker(-2) && hasDays(-1) && !closesEarlierDay) return parts.slice(index - 2, index + 1);
  if (isMarker(-1))
    return parts.slice(index - 1, index + (hasDays(1) && !parts[index + 2]?.ranges ? 2 : 1));
  const isLast =
    index + 2 === parts.length && (index === 0 || parts[index + 1].keyword === 'pause');
  return isLast && isMarker(1) ? parts.slice(index) : [];
}

/** True for the days and times of "happy hour Fri 4-6pm" and "first Saturday 10-2". */
function belongsToOtherHours(parts: HoursPart[], index: number): boolean {
  const isTimesAfterDays = index > 0 && hasTimes(parts[index]) && isDays(parts[index - 1]);
  return parts[index - (isTimesAfterDays ? 2 : 1)]?.keyword === 'otherHours';
}

/** Separates one line's breaks from its opening hours. A break without days has the line's last ones. */
export function splitBreaks(parts: HoursPart[]): { rules: HoursPart[]; breaks: HoursPart[] } {
  const ownParts = parts.filter((_, index) => !belongsToOtherHours(parts, index));
  const groups = ownParts
    .map((_, index) => findBreakParts(ownParts, index))
    .filter(({ length }) => length > 0);
  const breaks = groups.map((group) => ({
    days: (group.find(isDays) ?? parts.slice(0, parts.indexOf(group[0])).filter(isDays).at(-1))
      ?.days,
    ranges: group.find(hasTimes)?.ranges?.map(moveToDaytime),
  }));
  const rest = ownParts.filter((part) => part.keyword !== 'lunch' && !groups.flat().includes(part));
  return { rules: rest, breaks };
}
