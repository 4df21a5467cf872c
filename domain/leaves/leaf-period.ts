import { locateDate } from '@/domain/leaves/date-location';
import type { LeafDetails, LeafFields } from '@/domain/leaves/leaf-fields';
import type { LocatedDate } from '@/domain/time/date-format';
import {
  endsAfter,
  getEndTimestamp,
  getStartTimestamp,
  shiftDate,
  type DateValue,
} from '@/domain/time/date-value';
import { DAY_MS, HOUR_MS } from '@/domain/time/duration';

export const DEFAULT_EVENT_DURATION_MS = 2 * HOUR_MS;

/** The dates that a leaf is about. `end` is null unless the fields give one after `start`. */
export interface LeafPeriod {
  start: LocatedDate;
  end: LocatedDate | null;
}

function resolveEventEnd(start: DateValue, end: DateValue | null): DateValue | null {
  if (end === null || endsAfter(end, start)) return end;
  if (end.time === null || end.time === start.time) return null;
  // An end time before the start time means that the event runs past midnight.
  const sameDayEnd = { ...end, date: start.date };
  return endsAfter(sameDayEnd, start) ? sameDayEnd : shiftDate(sameDayEnd, 1);
}

function getTripStart({ departAt, boardingAt, arriveAt }: LeafFields<'trip'>): DateValue | null {
  if (departAt?.time) return departAt;
  if (boardingAt?.time) return boardingAt;
  return departAt ?? boardingAt ?? (arriveAt && { ...arriveAt, time: null });
}

function getTripPeriod(fields: LeafFields<'trip'>): LeafPeriod | null {
  const start = getTripStart(fields);
  if (start === null) return null;
  const { arriveAt } = fields;
  const hasEnd = arriveAt !== null && endsAfter(arriveAt, start);
  return {
    start: locateDate(start, 'departAt', fields),
    end: hasEnd ? locateDate(arriveAt, 'arriveAt', fields) : null,
  };
}

/** Returns null for an undated leaf. It ignores repetition: see `resolveOccurrence`. */
export function getLeafPeriod({ kind, fields }: LeafDetails): LeafPeriod | null {
  switch (kind) {
    case 'event':
      return (
        fields.start && {
          start: locateDate(fields.start, 'start', fields),
          end: resolveEventEnd(fields.start, fields.end),
        }
      );
    case 'trip':
      return getTripPeriod(fields);
    case 'parcel':
      return fields.expectedDate && { start: { ...fields.expectedDate, time: null }, end: null };
    case 'code':
      return fields.expiresAt && { start: fields.expiresAt, end: null };
    case 'note':
      return fields.deadline && { start: fields.deadline, end: null };
    case 'place':
    case 'product':
    case 'recipe':
    case 'article':
    case 'custom':
      return null;
  }
}

export function getEventEndAt({ start, end }: LeafPeriod): number {
  if (end !== null) return getEndTimestamp(end);
  return getEndTimestamp(start) + (start.time === null ? 0 : DEFAULT_EVENT_DURATION_MS);
}

/** A timed period of at most 24 hours is one day, also when it runs past midnight. */
export function isMultiDayPeriod({ start, end }: LeafPeriod): boolean {
  if (end === null || end.date === start.date) return false;
  return getEndTimestamp(end) - getStartTimestamp(start) > DAY_MS;
}
