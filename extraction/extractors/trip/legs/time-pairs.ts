import { countDaysBetween } from '@/domain/time/date-value';
import { listLegTimes } from '@/extraction/extractors/trip/legs/leg-times';
import { compareMentions, getRowDistance } from '@/extraction/extractors/trip/mentions/mention';
import type { ScheduleMention } from '@/extraction/extractors/trip/mentions/schedule-mentions';
import type { TripMentions } from '@/extraction/extractors/trip/mentions/trip-mentions';

export interface TimePair {
  departure: ScheduleMention | null;
  arrival: ScheduleMention | null;
}

const MAX_LEG_DAY_COUNT = 3;
const MAX_UNLABELLED_ROW_DISTANCE = 9;

/** True for a summary that gives each flight one time, so that no time is an arrival. */
function isDepartureList(
  times: ScheduleMention[],
  { flights, flightNumbers }: TripMentions,
): boolean {
  const hasFlightBefore = (time: ScheduleMention, index: number): boolean =>
    flights.some(
      (flight) => compareMentions(times[index], flight) < 0 && compareMentions(flight, time) < 0,
    );
  return flightNumbers.length === times.length && times.slice(1).every(hasFlightBefore);
}

function canBeArrival(
  departure: ScheduleMention,
  time: ScheduleMention,
  next?: ScheduleMention,
): boolean {
  // Two times on one row belong together, whatever stands above them.
  if (next && getRowDistance(time, next) === 0 && getRowDistance(time, departure) > 0) return false;
  const dayCount = departure.date && time.date ? countDaysBetween(departure.date, time.date) : 0;
  return (
    Math.abs(dayCount) <= MAX_LEG_DAY_COUNT &&
    getRowDistance(departure, time) <= MAX_UNLABELLED_ROW_DISTANCE
  );
}

/** True for an unlabelled time between a labelled departure and a labelled arrival. */
function isStrayTime(
  departure: ScheduleMention,
  time: ScheduleMention,
  next?: ScheduleMention,
): boolean {
  return (
    departure.role === 'departure' &&
    time.role === null &&
    next?.role === 'arrival' &&
    !next.isRangeEnd
  );
}

/** Groups the times into departures and arrivals: by label, else by order. */
export function findTimePairs(mentions: TripMentions): TimePair[] {
  const times = listLegTimes(mentions);
  const hasArrivals = !isDepartureList(times, mentions);
  const pairs: TimePair[] = [];
  for (const [index, time] of times.entries()) {
    const [pair, next] = [pairs.at(-1), times.at(index + 1)];
    const openDeparture = pair?.arrival === null ? pair.departure : null;
    if (openDeparture && isStrayTime(openDeparture, time, next)) continue;
    const followsDeparture =
      hasArrivals && openDeparture && canBeArrival(openDeparture, time, next);
    const role =
      time.role === 'arrival' || (time.role === null && followsDeparture) ? 'arrival' : 'departure';
    const current = pair?.[role];
    if (pair && current && time.role !== null && time.status !== current.status) {
      if (time.status === 'revised') pair[role] = { ...time, date: time.date ?? current.date };
    } else if (pair && openDeparture && role === 'arrival') {
      pair.arrival = time;
    } else {
      // A bare time just before a labelled departure is a notification's timestamp.
      if (time.role === 'departure' && openDeparture?.role === null && !openDeparture.date)
        pairs.pop();
      pairs.push({ departure: null, arrival: null, [role]: time });
    }
  }
  return pairs;
}
