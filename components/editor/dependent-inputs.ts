import type { FieldName } from '@/components/editor/field-codecs';
import type { LeafFormValues } from '@/components/editor/leaf-form';
import {
  createDateValue,
  moveWithStart,
  type DateValue,
  type TimeContext,
} from '@/domain/time/date-value';
import { findAirport } from '@/extraction/airports/airport-table';
import { getTrackingUrl } from '@/extraction/parsers/tracking-number-parser';

type InputChanges = Partial<LeafFormValues>;
type ChangeRule = (previous: LeafFormValues, next: LeafFormValues) => InputChanges;
type OptionalDate = DateValue | null;

function setTimeZone(value: OptionalDate, timeZone: string): OptionalDate {
  return value && { ...value, timeZone };
}

/** For a value at the same location as the start: it also follows a change of zone. */
function followStart(
  value: OptionalDate,
  previous: OptionalDate,
  next: OptionalDate,
): OptionalDate {
  const movedValue = moveWithStart(value, previous, next);
  const sharesTimeZone = next !== null && value?.timeZone === previous?.timeZone;
  return sharesTimeZone ? setTimeZone(movedValue, next.timeZone) : movedValue;
}

const followDeparture: ChangeRule = ({ departAt: previous }, next) => {
  // A later check-in time does not postpone the check-out time.
  const start =
    next.mode === 'stay' && next.departAt ? { ...next.departAt, time: null } : next.departAt;
  return {
    boardingAt: followStart(next.boardingAt, previous, next.departAt),
    arriveAt: moveWithStart(next.arriveAt, previous, start),
  };
};

function formatRoute({ originName, destinationName }: LeafFormValues): string {
  return `${originName} to ${destinationName}`;
}

const followRoute: ChangeRule = (previous, next) =>
  previous.title === formatRoute(previous) ? { title: formatRoute(next) } : {};

const followOriginAirport: ChangeRule = (previous, next) => {
  const airport = findAirport(next.originCode);
  if (airport === null) return {};
  return {
    ...followRoute(previous, { ...next, originName: airport.city }),
    originName: airport.city,
    departAt: setTimeZone(next.departAt, airport.timeZone),
    boardingAt: setTimeZone(next.boardingAt, airport.timeZone),
  };
};

const followDestinationAirport: ChangeRule = (previous, next) => {
  const airport = findAirport(next.destinationCode);
  if (airport === null) return {};
  return {
    ...followRoute(previous, { ...next, destinationName: airport.city }),
    destinationName: airport.city,
    arriveAt: setTimeZone(next.arriveAt, airport.timeZone),
  };
};

function deriveTrackingUrl({ carrier, trackingNumber }: LeafFormValues): string {
  return getTrackingUrl(carrier.trim(), trackingNumber.trim()) ?? '';
}

/** A link that the user typed or the screenshot showed is kept. */
const followShipment: ChangeRule = (previous, next) =>
  ['', deriveTrackingUrl(previous)].includes(previous.trackingUrl)
    ? { trackingUrl: deriveTrackingUrl(next) }
    : {};

const CHANGE_RULES: Partial<Record<keyof LeafFormValues, ChangeRule>> = {
  start: (previous, next) => ({ end: followStart(next.end, previous.start, next.start) }),
  departAt: followDeparture,
  originCode: followOriginAirport,
  destinationCode: followDestinationAirport,
  originName: followRoute,
  destinationName: followRoute,
  carrier: followShipment,
  trackingNumber: followShipment,
};

/** Returns the other inputs that change when the user sets input `name` to `value`. */
export function getDependentInputs<Name extends keyof LeafFormValues>(
  values: LeafFormValues,
  name: Name,
  value: LeafFormValues[Name],
): InputChanges {
  return CHANGE_RULES[name]?.(values, { ...values, [name]: value }) ?? {};
}

/** Returns the value that the picker of an empty date field opens on. */
export function getDefaultDate(
  values: LeafFormValues,
  name: FieldName,
  time: TimeContext,
): DateValue {
  const today = { ...createDateValue(time.now, time.timeZone), time: null };
  const value = values.start ?? values.departAt ?? values.boardingAt ?? today;
  const airportCode = name === 'arriveAt' ? values.destinationCode : values.originCode;
  const airport = airportCode === '' ? null : findAirport(airportCode);
  return { ...value, timeZone: airport?.timeZone ?? value.timeZone };
}
