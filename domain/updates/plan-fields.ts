import type { LeafContent } from '@/domain/leaves/draft';
import type { LeafDetails, LeafKind } from '@/domain/leaves/leaf-fields';
import {
  getLocalTimeMs,
  getStartTimestamp,
  moveWithStart,
  type DateValue,
} from '@/domain/time/date-value';
import { delayTrip } from '@/domain/trips/trip-delay';
import { isJourney } from '@/domain/trips/trip-mode';
import type { TimeRole } from '@/domain/updates/notice';

/** The kinds that a later screenshot can change. */
export const PLAN_KINDS: readonly LeafKind[] = ['event', 'trip', 'parcel'];

const DATE_FIELDS: Partial<Record<LeafKind, Partial<Record<TimeRole, string>>>> = {
  event: { start: 'start', departure: 'start', end: 'end' },
  parcel: { start: 'expectedDate', arrival: 'expectedDate', end: 'expectedDate' },
  trip: { start: 'departAt', arrival: 'departAt', end: 'arriveAt', departure: 'arriveAt' },
};
const JOURNEY_DATE_FIELDS: Record<TimeRole, string> = {
  start: 'departAt',
  departure: 'departAt',
  boarding: 'boardingAt',
  end: 'arriveAt',
  arrival: 'arriveAt',
};

/** Returns null when a plan of that kind has no such date. */
export function getDateFieldName({ kind, fields }: LeafDetails, role: TimeRole): string | null {
  const fieldNames = kind === 'trip' && isJourney(fields) ? JOURNEY_DATE_FIELDS : DATE_FIELDS[kind];
  return fieldNames?.[role] ?? null;
}

export function getFieldValue({ fields }: LeafDetails, fieldName: string): unknown {
  return (fields as Record<string, unknown>)[fieldName] ?? null;
}

/** Returns its flight, train or tracking number, or nothing. */
export function listPlanIdentifiers(details: LeafDetails): string[] {
  const values = ['flightNumber', 'serviceNumber', 'trackingNumber'].map((name) =>
    getFieldValue(details, name),
  );
  return values.filter((value) => typeof value === 'string');
}

export function getPlanDate(details: LeafDetails, role: TimeRole): DateValue | null {
  const fieldName = getDateFieldName(details, role);
  return fieldName === null ? null : (getFieldValue(details, fieldName) as DateValue | null);
}

/** A value that is set is no longer uncertain. */
export function setFieldValues(content: LeafContent, values: Record<string, unknown>): LeafContent {
  return {
    ...content,
    fields: { ...content.fields, ...values },
    uncertainFields: content.uncertainFields.filter(({ fieldName }) => !(fieldName in values)),
  } as LeafContent;
}

function moveDependentDates(content: LeafContent, previous: DateValue, next: DateValue): object {
  const { kind, fields } = content;
  if (kind === 'event') return { end: moveWithStart(fields.end, previous, next) };
  if (kind !== 'trip') return {};
  const { boardingAt, arriveAt } = fields;
  if (!isJourney(fields)) {
    // A later check-in shortens a stay.
    const isPastEnd = arriveAt !== null && getLocalTimeMs(next) >= getLocalTimeMs(arriveAt);
    return isPastEnd
      ? { arriveAt: moveWithStart(arriveAt, previous, { ...next, time: null }) }
      : {};
  }
  if (previous.time !== null && next.time !== null && previous.timeZone === next.timeZone) {
    return delayTrip(fields, getStartTimestamp(next) - getStartTimestamp(previous));
  }
  return {
    boardingAt: moveWithStart(boardingAt, previous, next),
    arriveAt: moveWithStart(arriveAt, previous, next),
  };
}

/** Sets one date. Boarding, arrival and an event's end move with a new start. */
export function setPlanDate(
  content: LeafContent,
  fieldName: string,
  value: DateValue,
): LeafContent {
  const previous = getPlanDate(content, 'start');
  const isStart = previous !== null && fieldName === getDateFieldName(content, 'start');
  const fields = {
    ...content.fields,
    ...(isStart && moveDependentDates(content, previous, value)),
  };
  return setFieldValues({ ...content, fields } as LeafContent, { [fieldName]: value });
}
