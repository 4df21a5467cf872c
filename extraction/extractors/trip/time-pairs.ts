import { countDaysBetween } from '@/domain/date-value';
import { compareMentions, getRowDistance } from '@/extraction/extractors/trip/mention';
import type { ScheduleMention } from '@/extraction/extractors/trip/schedule-mentions';
import type { TripMentions } from '@/extraction/extractors/trip/trip-mentions';

export interface TimePair {
  departure: ScheduleMention | null;
  arrival: ScheduleMention | null;
}

const MAX_LEG_DAY_COUNT = 3;
const MAX_UNLABELLED_ROW_DISTANCE = 9;
const MAX_CONTEXT_ROW_DISTANCE = 3;

/** An unlabelled time far from every other trip value is a clock or a message's timestamp. */
function isInContext(
  time: ScheduleMention,
  { flights, locations, schedule }: TripMentions,
): boolean {
  if (time.role !== null || time.date !== null) return true;
  return [...flights, ...locations, ...schedule].some(
    (other) => other !== time && getRowDistance(time, other) <= MAX_CONTEXT_ROW_DISTANCE,
  );
}

function listLegTimes(mentions: TripMentions): ScheduleMention[] {
  const times = mentions.schedule.filter(
    (mention) =>
      mention.time !== null && mention.role !== 'boarding' && isInContext(mention, mentions),
  );
  // A third time in a table's row is a deadline or a duration.
  return times.filter(
    (time, index) => time.role !== null || index < 2 || getRowDistance(time, times[index - 2]) > 0,
  );
}

/** True for a summary that gives each flight one time, so that no time is an arrival. */
function isDepartureList(times: ScheduleMention[], { flights }: TripMentions): boolean {
  const flightCount = new Set(flights.map(({ flightNumber }) => flightNumber)).size;
  const hasFlightBefore = (time: ScheduleMention, index: number): boolean =>
    flights.some(
      (flight) => compareMentions(times[index], flight) < 0 && compareMentions(flight, time) < 0,
    );
  return flightCount === times.length && times.slice(1).every(hasFlightBefore);
}

function canBeArrival(departure: ScheduleMention, time: ScheduleMention): boolean {
  const dayCount = departure.date && time.date ? countDaysBetween(departure.date, time.date) : 0;
  return (
    Math.abs(dayCount) <= MAX_LEG_DAY_COUNT &&
    getRowDistance(departure, time) <= MAX_UNLABELLED_ROW_DISTANCE
  );
}

/** Groups the times into departures and arrivals: by label, else by order. */
export function findTimePairs(mentions: TripMentions): TimePair[] {
  const times = listLegTimes(mentions);
  const hasArrivals = !isDepartureList(times, mentions);
  const pairs: TimePair[] = [];
  times.forEach((time, index) => {
    const pair = pairs.at(-1);
    const openDeparture = pair?.arrival === null ? pair.departure : null;
    if (time.role === null && openDeparture && times[index + 1]?.role === 'arrival') {
      if (!times[index + 1].isRangeEnd && openDeparture.role === 'departure') return;
    }
    const isArrival =
      time.role === null
        ? hasArrivals && !time.endTime && !!openDeparture && canBeArrival(openDeparture, time)
        : time.role === 'arrival';
    const slot = isArrival ? 'arrival' : 'departure';
    const current = pair?.[slot];
    if (pair && current && current.status !== time.status && time.role !== null) {
      if (time.status === 'revised') pair[slot] = { ...time, date: time.date ?? current.date };
    } else if (pair && isArrival && openDeparture) pair.arrival = time;
    else pairs.push({ departure: null, arrival: null, [slot]: time });
  });
  return pairs;
}
