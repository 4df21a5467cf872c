import type { TripFields } from '@/domain/leaves/leaf-fields';
import { TRIP_WORDING } from '@/domain/presentation/leaf-status';
import { formatCount } from '@/domain/presentation/text-format';
import {
  formatCalendarDay,
  formatTime,
  formatTimeZone,
  hasForeignOffset,
} from '@/domain/time/date-format';
import {
  countDaysBetween,
  getStartTimestamp,
  type DateValue,
  type TimeContext,
} from '@/domain/time/date-value';
import { HOUR_MS, MINUTE_MS } from '@/domain/time/duration';
import { isJourney } from '@/domain/trips/trip-mode';

export interface RouteEndpoint {
  title: string;
  isAirportCode: boolean;
  /** The local time, followed by "+1" for an arrival on the next day. */
  time: string | null;
  caption: string | null;
}

interface TripRoute {
  origin: RouteEndpoint;
  destination: RouteEndpoint;
  duration: string | null;
}

/** Returns "7 h 40 min". */
export function formatDuration(durationMs: number): string {
  const hours = Math.floor(durationMs / HOUR_MS);
  const minutes = (durationMs % HOUR_MS) / MINUTE_MS;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

function getDuration({ mode, departAt, arriveAt }: TripFields): string | null {
  if (departAt === null || arriveAt === null) return null;
  if (!isJourney({ mode })) {
    const dayCount = countDaysBetween(departAt.date, arriveAt.date);
    return dayCount > 0 ? formatCount(dayCount, mode === 'stay' ? 'night' : 'day') : null;
  }
  if (departAt.time === null || arriveAt.time === null) return null;
  const durationMs = getStartTimestamp(arriveAt) - getStartTimestamp(departAt);
  return durationMs > 0 ? formatDuration(durationMs) : null;
}

function formatDayOffset(departAt: DateValue | null, value: DateValue): string {
  const dayOffset = departAt === null ? 0 : countDaysBetween(departAt.date, value.date);
  if (dayOffset === 0) return '';
  return dayOffset > 0 ? ` +${dayOffset}` : ` −${-dayOffset}`;
}

function getRentalEndpoint(
  label: string,
  value: DateValue | null,
  time: TimeContext,
): RouteEndpoint {
  return {
    title: value === null ? 'No date' : formatCalendarDay(value.date, time),
    isAirportCode: false,
    time: value?.time ? formatTime(value.time, time.locale) : null,
    caption: label,
  };
}

function getJourneyEndpoint(
  fields: TripFields,
  side: 'origin' | 'destination',
  time: TimeContext,
): RouteEndpoint {
  const { departAt, arriveAt } = fields;
  const code = fields[`${side}Code`];
  const name = fields[`${side}Name`];
  const value = side === 'origin' ? departAt : arriveAt;
  const location = {
    title: code ?? name ?? (side === 'origin' ? 'Departure' : 'Arrival'),
    isAirportCode: code !== null,
  };
  if (!value?.time) return { ...location, time: null, caption: 'Time unknown' };
  const hasForeignZone = [departAt, arriveAt].some(
    (date) => date && hasForeignOffset(date, time.timeZone),
  );
  return {
    ...location,
    time: formatTime(value.time, time.locale) + formatDayOffset(departAt, value),
    caption: hasForeignZone ? formatTimeZone({ ...value, locationText: name ?? '' }) : code && name,
  };
}

export function describeRoute(fields: TripFields, time: TimeContext): TripRoute {
  const duration = getDuration(fields);
  if (!isJourney(fields)) {
    const { start, end } = TRIP_WORDING[fields.mode];
    return {
      origin: getRentalEndpoint(start, fields.departAt, time),
      destination: getRentalEndpoint(end, fields.arriveAt, time),
      duration,
    };
  }
  return {
    origin: getJourneyEndpoint(fields, 'origin', time),
    destination: getJourneyEndpoint(fields, 'destination', time),
    duration,
  };
}
