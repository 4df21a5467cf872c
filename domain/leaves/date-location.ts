import type { LocatedDate } from '@/domain/time/date-format';
import type { DateValue } from '@/domain/time/date-value';

/** The fields that name where each date applies, the preferred one first. */
const LOCATION_FIELDS: Partial<Record<string, string[]>> = {
  start: ['address', 'venue'],
  end: ['address', 'venue'],
  // A stay has no origin, and starts at its destination.
  departAt: ['originName', 'destinationName', 'address'],
  boardingAt: ['originName'],
  arriveAt: ['destinationName', 'address'],
};

/** Adds the location of `fieldName` to `value`. `fields` are those of a leaf or of its form. */
export function locateDate(value: DateValue, fieldName: string, fields: object): LocatedDate {
  const locationText = LOCATION_FIELDS[fieldName]
    ?.map((name) => (fields as Record<string, string | null>)[name])
    .find(Boolean);
  return locationText ? { ...value, locationText } : value;
}
