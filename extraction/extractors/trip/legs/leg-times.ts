import { getRowDistance } from '@/extraction/extractors/trip/mentions/mention';
import type { ScheduleMention } from '@/extraction/extractors/trip/mentions/schedule-mentions';
import type { TripMentions } from '@/extraction/extractors/trip/mentions/trip-mentions';
import { parseMinutes } from '@/extraction/parsers/dates/clock-time';

/** Returns true when `times[index]`, which has no label, is neither a departure nor an arrival. */
type ExclusionRule = (times: ScheduleMention[], index: number, mentions: TripMentions) => boolean;

const MAX_CONTEXT_ROW_DISTANCE = 3;

/** A clock or a message's timestamp is far from every other trip value. */
const isIsolated: ExclusionRule = (times, index, { flights, locations, schedule }) =>
  times[index].date === null &&
  [...flights, ...locations, ...schedule].every(
    (other) =>
      other === times[index] || getRowDistance(times[index], other) > MAX_CONTEXT_ROW_DISTANCE,
  );

/** An email's timestamp is an unpaired time, above every flight and location. */
const isHeaderTimestamp: ExclusionRule = (times, index, { flights, routes }) =>
  index === 0 &&
  times.length > 1 &&
  times.length % 2 === 1 &&
  getRowDistance(times[0], times[1]) > getRowDistance(times[1], times[2]) &&
  [...flights, ...routes.map(({ origin }) => origin)].every(
    ({ line }) => line.rowIndex > times[0].line.rowIndex + 1,
  );

/** A pass shows when it was saved, on a date other than the one beside its flight number. */
const isPassTimestamp: ExclusionRule = (times, _, { flights, schedule }) => {
  if (times.length > 1 || times[0].date === null) return false;
  const flightDate = schedule.find(
    (mention) => mention.date && flights.some((flight) => getRowDistance(flight, mention) === 0),
  );
  return flightDate !== undefined && flightDate.date !== times[0].date;
};

/** A third time in a table's row is a deadline. */
const isExtraColumn: ExclusionRule = (times, index) =>
  index >= 2 && getRowDistance(times[index], times[index - 2]) === 0;

/** In "10:15, 02:05, 12:20" the middle is the duration. Zones can shift the sum by whole hours. */
const isDuration: ExclusionRule = (times, index, { flightNumbers }) => {
  if (index % 3 !== 1 || times.length !== 3 * Math.max(1, flightNumbers.length)) return false;
  const [start, duration, end] = times
    .slice(index - 1, index + 2)
    .map(({ time }) => parseMinutes(time ?? ''));
  return (start + duration - end) % 60 === 0 && !/m$/i.test(times[index].text);
};

const EXCLUSION_RULES = [isIsolated, isHeaderTimestamp, isPassTimestamp, isExtraColumn, isDuration];

/** Returns the times that can be departures and arrivals, in reading order. */
export function listLegTimes(mentions: TripMentions): ScheduleMention[] {
  const times = mentions.schedule.filter(({ time }) => time !== null);
  const boardingTimes = times.filter(({ role }) => role === 'boarding').map(({ time }) => time);
  // A status page prints the timetable's pair of times as well as the revised pair.
  const isRevised = times.filter(({ status }) => status === 'revised').length >= 2;
  const candidates = times
    .filter(
      ({ role, time }) => role !== 'boarding' && (role !== null || !boardingTimes.includes(time)),
    )
    .filter(({ status }) => !isRevised || status !== 'timetable');
  return EXCLUSION_RULES.reduce(
    (remainingTimes, isExcluded) =>
      remainingTimes.filter(
        ({ role }, index) => role !== null || !isExcluded(remainingTimes, index, mentions),
      ),
    candidates,
  );
}
