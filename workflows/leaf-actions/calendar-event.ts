import type { LeafContent } from '@/domain/leaves/draft';
import type { Leaf } from '@/domain/leaves/leaf';
import type { LeafFields } from '@/domain/leaves/leaf-fields';
import {
  DEFAULT_EVENT_DURATION_MS,
  getLeafPeriod,
  type LeafPeriod,
} from '@/domain/leaves/leaf-period';
import { resolveOccurrence } from '@/domain/leaves/lifecycle';
import { formatLocation } from '@/domain/leaves/maps-target';
import { getRecurrence } from '@/domain/leaves/recurrence';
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

/** A weekly event starts at its current occurrence. */
export function createCalendarEvent(storedLeaf: Leaf, time: TimeContext): CalendarEvent {
  const leaf = resolveOccurrence(storedLeaf, time.now);
  const period = getLeafPeriod(leaf);
  if (period === null) throw new RangeError(`The leaf of kind "${leaf.kind}" has no date`);
  const event = {
    title: leaf.title,
    ...getCalendarDates(leaf, period),
    recurrence: getRecurrence(leaf),
    location: formatLocation(leaf),
  };
  if (leaf.kind === 'trip') {
    const location = event.location ?? getTripLocation(leaf.fields);
    return { ...event, location, notes: formatLeafFacts(leaf, time) };
  }
  return { ...event, notes: leaf.kind === 'event' ? leaf.fields.meetingUrl : null };
}
