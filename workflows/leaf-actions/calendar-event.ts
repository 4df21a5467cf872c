import type { LeafContent } from '@/domain/leaves/draft';
import type { LeafFields } from '@/domain/leaves/leaf-fields';
import {
  DEFAULT_EVENT_DURATION_MS,
  getLeafPeriod,
  type LeafPeriod,
} from '@/domain/leaves/leaf-period';
import { formatLeafFacts } from '@/domain/presentation/leaf-facts';
import {
  createDateValue,
  getStartTimestamp,
  type DateValue,
  type TimeContext,
} from '@/domain/time/date-value';
import type { CalendarEvent } from '@/services/calendar';

type CalendarDates = Pick<CalendarEvent, 'start' | 'end'>;

function getAllDayDates({ start, end }: LeafPeriod): CalendarDates {
  return { start: { ...start, time: null }, end: { ...(end ?? start), time: null } };
}

function getEventEnd({ start, end }: LeafPeriod): DateValue {
  if (end !== null) return { ...end, time: end.time ?? '23:59' };
  return createDateValue(getStartTimestamp(start) + DEFAULT_EVENT_DURATION_MS, start.timeZone);
}

function getCalendarDates(leaf: LeafContent, period: LeafPeriod): CalendarDates {
  const { start, end } = period;
  if (start.time === null) return getAllDayDates(period);
  if (leaf.kind !== 'trip') return { start, end: getEventEnd(period) };
  if (leaf.fields.mode === 'stay') return getAllDayDates(period);
  // Any other end would be read as an arrival time.
  return { start, end: end?.time ? end : start };
}

function getTripLocation(fields: LeafFields<'trip'>): string | null {
  if (fields.mode === 'stay') return fields.destinationName;
  return fields.originCode === null ? fields.originName : `${fields.originCode} Airport`;
}

export function createCalendarEvent(leaf: LeafContent, time: TimeContext): CalendarEvent {
  const period = getLeafPeriod(leaf);
  if (period === null) throw new RangeError(`The leaf of kind "${leaf.kind}" has no date`);
  const event = { title: leaf.title, ...getCalendarDates(leaf, period) };
  if (leaf.kind === 'trip') {
    return { ...event, location: getTripLocation(leaf.fields), notes: formatLeafFacts(leaf, time) };
  }
  return { ...event, location: leaf.kind === 'event' ? leaf.fields.venue : null, notes: null };
}
