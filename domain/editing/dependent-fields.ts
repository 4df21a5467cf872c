import type { LeafFields } from '@/domain/leaves/leaf-fields';
import {
  countDaysBetween,
  createDateValue,
  getStartTimestamp,
  getWeekday,
  moveWithStart,
  shiftDate,
  type DateValue,
  type TimeContext,
} from '@/domain/time/date-value';
import { HOUR_MS } from '@/domain/time/duration';
import { DAYS_PER_WEEK } from '@/domain/time/week';
import { formatRentalTitle, isJourney } from '@/domain/trips/trip-mode';

/** A longer overnight event is more likely a wrong AM or PM, so its end stays invalid. */
const MAX_OVERNIGHT_DURATION_MS = 12 * HOUR_MS;

type TextFieldName =
  | 'title'
  | 'originCode'
  | 'destinationCode'
  | 'originName'
  | 'destinationName'
  | 'providerName'
  | 'carrier'
  | 'trackingNumber'
  | 'trackingUrl';

/** The values of an open form that depend on each other. Text is as typed, so it can be partial. */
export type DependentFields = Record<TextFieldName, string> &
  Pick<LeafFields<'event'>, 'start' | 'end' | 'repeatWeekdays' | 'repeatUntil'> &
  Pick<LeafFields<'trip'>, 'mode' | 'departAt' | 'boardingAt' | 'arriveAt'>;

/** The tables behind these are in extraction/, which domain/ cannot import. */
export interface FieldLookups {
  findAirport(code: string): { city: string; timeZone: string } | null;
  getTrackingUrl(carrier: string, trackingNumber: string): string | null;
}

type FieldChanges = Partial<DependentFields>;
type ChangeRule = (
  previous: DependentFields,
  next: DependentFields,
  lookups: FieldLookups,
) => FieldChanges;
type OptionalDate = DateValue | null;

function setTimeZone(value: OptionalDate, timeZone: string): OptionalDate {
  return value && { ...value, timeZone };
}

/** Moves `value` with the start. It also takes the start's new zone if it had the previous one. */
function moveWithStartAndZone(
  value: OptionalDate,
  previous: OptionalDate,
  next: OptionalDate,
): OptionalDate {
  const movedValue = moveWithStart(value, previous, next);
  const sharesTimeZone = next !== null && value?.timeZone === previous?.timeZone;
  return sharesTimeZone ? setTimeZone(movedValue, next.timeZone) : movedValue;
}

const applyStartChange: ChangeRule = ({ start: previous }, { start, end, repeatWeekdays }) => {
  const repeatsOnStartDay =
    previous !== null &&
    repeatWeekdays.length === 1 &&
    repeatWeekdays[0] === getWeekday(previous.date);
  return {
    end: moveWithStartAndZone(end, previous, start),
    ...(repeatsOnStartDay && start && { repeatWeekdays: [getWeekday(start.date)] }),
  };
};

/** An end a week or more after the start of a weekly event is the end of the series. */
const applyRepeatChange: ChangeRule = (_previous, { start, end, repeatWeekdays }) => {
  if (start === null || end === null || repeatWeekdays.length === 0) return {};
  if (countDaysBetween(start.date, end.date) < DAYS_PER_WEEK) return {};
  const hasEndTime = start.time !== null && end.time !== null && end.time !== start.time;
  return {
    end: hasEndTime ? resolveOvernightEnd(start, { ...end, date: start.date }) : null,
    repeatUntil: { ...end, time: null },
  };
};

/** Moves an end time that is before the start time, on the same date, to the next day. */
function resolveOvernightEnd(start: OptionalDate, end: OptionalDate): OptionalDate {
  if (!start?.time || !end?.time || end.date !== start.date) return end;
  const nextDayEnd = shiftDate(end, 1);
  const durationMs = getStartTimestamp(nextDayEnd) - getStartTimestamp(start);
  return durationMs <= MAX_OVERNIGHT_DURATION_MS ? nextDayEnd : end;
}

const applyEndChange: ChangeRule = (previous, next, lookups) => ({
  end: resolveOvernightEnd(next.start, next.end),
  ...applyRepeatChange(previous, next, lookups),
});

const applyDepartureChange: ChangeRule = ({ departAt: previous }, next) => {
  // A later check-in or pick-up time does not postpone the check-out or return time.
  const hasFixedEndTime = !isJourney(next);
  const start = hasFixedEndTime && next.departAt ? { ...next.departAt, time: null } : next.departAt;
  // A destination airport fixes the arrival's zone.
  const moveArrival = next.destinationCode === '' ? moveWithStartAndZone : moveWithStart;
  return {
    boardingAt: moveWithStartAndZone(next.boardingAt, previous, next.departAt),
    arriveAt: moveArrival(next.arriveAt, previous, start),
  };
};

function formatRoute({ originName, destinationName }: DependentFields): string {
  return `${originName} to ${destinationName}`;
}

const applyRouteChange: ChangeRule = (previous, next) =>
  previous.title === formatRoute(previous) ? { title: formatRoute(next) } : {};

const applyProviderChange: ChangeRule = (previous, next) =>
  previous.title === formatRentalTitle(previous) ? { title: formatRentalTitle(next) } : {};

const applyOriginAirportChange: ChangeRule = (previous, next, lookups) => {
  const airport = lookups.findAirport(next.originCode);
  if (airport === null) return {};
  return {
    ...applyRouteChange(previous, { ...next, originName: airport.city }, lookups),
    originName: airport.city,
    departAt: setTimeZone(next.departAt, airport.timeZone),
    boardingAt: setTimeZone(next.boardingAt, airport.timeZone),
  };
};

const applyDestinationAirportChange: ChangeRule = (previous, next, lookups) => {
  const airport = lookups.findAirport(next.destinationCode);
  if (airport === null) return {};
  return {
    ...applyRouteChange(previous, { ...next, destinationName: airport.city }, lookups),
    destinationName: airport.city,
    arriveAt: setTimeZone(next.arriveAt, airport.timeZone),
  };
};

/** A link that the user typed or the screenshot showed is kept. */
const applyShipmentChange: ChangeRule = (previous, next, lookups) => {
  const deriveUrl = ({ carrier, trackingNumber }: DependentFields): string =>
    lookups.getTrackingUrl(carrier.trim(), trackingNumber.trim()) ?? '';
  return ['', deriveUrl(previous)].includes(previous.trackingUrl)
    ? { trackingUrl: deriveUrl(next) }
    : {};
};

const CHANGE_RULES: Partial<Record<string, ChangeRule>> = {
  start: applyStartChange,
  end: applyEndChange,
  repeatWeekdays: applyRepeatChange,
  departAt: applyDepartureChange,
  arriveAt: (_previous, { departAt, arriveAt }) => ({
    arriveAt: resolveOvernightEnd(departAt, arriveAt),
  }),
  originCode: applyOriginAirportChange,
  destinationCode: applyDestinationAirportChange,
  originName: applyRouteChange,
  destinationName: applyRouteChange,
  providerName: applyProviderChange,
  carrier: applyShipmentChange,
  trackingNumber: applyShipmentChange,
} satisfies Partial<Record<keyof DependentFields, ChangeRule>>;

/** Returns the further changes after the user changed `fieldName` from `previous` to `next`. */
export function getDependentChanges(
  fieldName: string,
  previous: DependentFields,
  next: DependentFields,
  lookups: FieldLookups,
): FieldChanges {
  return CHANGE_RULES[fieldName]?.(previous, next, lookups) ?? {};
}

/** Returns the initial value for the empty date field `fieldName`. */
export function getDefaultDate(
  fieldName: string,
  values: DependentFields,
  time: TimeContext,
  lookups: FieldLookups,
): DateValue {
  const today = { ...createDateValue(time.now, time.timeZone), time: null };
  const value = values.start ?? values.departAt ?? values.boardingAt ?? today;
  const airportCode = fieldName === 'arriveAt' ? values.destinationCode : values.originCode;
  const airport = airportCode === '' ? null : lookups.findAirport(airportCode);
  return { ...value, timeZone: airport?.timeZone ?? value.timeZone };
}
