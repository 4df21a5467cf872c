import type { LeafFields } from '@/domain/leaves/leaf-fields';
import { createDateValue, getStartTimestamp, type DateValue } from '@/domain/time/date-value';

function delayDateValue(value: DateValue | null, delayMs: number): DateValue | null {
  if (value === null || value.time === null) return value;
  return createDateValue(getStartTimestamp(value) + delayMs, value.timeZone);
}

/** Moves departure, boarding and arrival by the same elapsed time. Whole-day values stay. */
export function delayTrip(fields: LeafFields<'trip'>, delayMs: number): LeafFields<'trip'> {
  return {
    ...fields,
    departAt: delayDateValue(fields.departAt, delayMs),
    boardingAt: delayDateValue(fields.boardingAt, delayMs),
    arriveAt: delayDateValue(fields.arriveAt, delayMs),
  };
}
