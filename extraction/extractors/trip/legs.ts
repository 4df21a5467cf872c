import { memoizeByObject } from '@/domain/memoize-function';
import { countDaysBetween } from '@/domain/time/date-value';
import type { Entity } from '@/extraction/entities/entity';
import { hasLabel } from '@/extraction/entities/labels';
import { DECISIONS } from '@/extraction/extractors/trip/decisions';
import { LEG_ROLES, selectLegTimes } from '@/extraction/extractors/trip/leg-times';
import {
  isSameLocation,
  isWrittenRoute,
  type LocationEntity,
} from '@/extraction/extractors/trip/locations';
import {
  createSingle,
  listEnds,
  listPairs,
  type Pair,
  type Side,
} from '@/extraction/extractors/trip/pairs';
import { compareEntities, countRowsTo, listOnRow } from '@/extraction/extractors/trip/position';
import {
  addSides,
  compareWithAnchors,
  type ScheduleEntity,
} from '@/extraction/extractors/trip/schedule-entities';
import { assignToLegs, NO_SELECTION, type Selection } from '@/extraction/extractors/trip/selection';
import type { TripDocument } from '@/extraction/extractors/trip/trip-document';

/** The printed values that identify one leg. */
export type Leg = Record<'times' | 'days', Selection<ScheduleEntity>> & {
  flight: Selection;
  route: Selection<LocationEntity>;
};

export const EMPTY_LEG: Leg = {
  times: NO_SELECTION,
  days: NO_SELECTION,
  flight: NO_SELECTION,
  route: NO_SELECTION,
};
const MAX_LEG_COUNT = 16;
/** In rows. A time that is further from every other is not in a list of calling points. */
const MAX_STOP_GAP = 3;

/** A list of calling points has one time and a new location on each row, while a change repeats its station. */
function removeCallingPoints(document: TripDocument): TripDocument {
  const { locations, flightNumbers } = document;
  const times = document.times.filter(
    (time, _, all) =>
      countRowsTo(
        time,
        all.filter((other) => other !== time),
      ) <= MAX_STOP_GAP,
  );
  const stops = times.flatMap((time) => listOnRow(locations, time).slice(0, 1));
  const stopCount = new Set(stops.map(({ value }) => value)).size;
  const isLabelled = times.slice(1, -1).some((time) => hasLabel(time, 'departure', 'arrival'));
  if (times.length < 3 || isLabelled || flightNumbers.length > 1 || stopCount < times.length)
    return document;
  // A heading such as "York to Durham" selects a part of the list.
  const headingIndex = locations.findIndex((item, at) => isWrittenRoute(item, locations[at + 1]));
  const heading = locations.slice(headingIndex, headingIndex + 2);
  const namedStops = stops.filter((stop) => heading.some((end) => isSameLocation(end, stop)));
  const ends = namedStops.length === 2 ? namedStops : [stops[0], stops.at(-1)];
  const callingPoints = stops.filter((stop) => !ends.includes(stop));
  const isKept = (entity: Entity): boolean => countRowsTo(entity, callingPoints) > 0;
  return { ...document, times: document.times.filter(isKept), locations: locations.filter(isKept) };
}

function selectFlights(document: TripDocument, legs: Entity[][]): Selection[] {
  const [flights, numbers] = [document.flightCandidates.map(createSingle), document.flightNumbers];
  return assignToLegs(document, DECISIONS.flight, legs, flights, ({ value }, legIndex) => ({
    isInOrder: numbers.length === legs.length && numbers[legIndex] === value,
  }));
}

function selectRoutes(document: TripDocument, legs: Entity[][], flights: Pair[]): Leg['route'][] {
  // Stops are often streets, and a train shows its terminus, so "Leeds to York" is better evidence.
  const isOverland = legs.length === 1 && document.mode !== 'flight';
  const routes = listPairs(DECISIONS.route, document.locations, (start, end) => {
    if (isSameLocation(start, end)) return null;
    const isWritten = isWrittenRoute(start, end);
    return { isWritten, isWrittenOverland: isWritten && isOverland };
  }).filter(({ features }) => !features.isOneEnd || features.labelCount);
  return assignToLegs(document, DECISIONS.route, legs, routes, (route, legIndex) => {
    const { start, end, features } = route;
    const isOnePhrase = end && (start?.line === end.line || features.isWritten);
    const flightLine = flights[legIndex].start?.line;
    return { isWithFlight: isOnePhrase && start?.side !== 'end' && start?.line === flightLine };
  });
}

function selectDays(
  document: TripDocument,
  legs: Entity[][],
  times: Leg['times'][],
): Leg['days'][] {
  const days = listPairs(DECISIONS.days, addSides(document.days, LEG_ROLES), (start, end) => {
    const dayCount = countDaysBetween(start.value, end.value);
    return dayCount < -1 || (end.isRangeEnd && !end.phrase.time)
      ? null
      : { spansDays: dayCount > 1 && !end.side };
  }).map((pair) => ({ ...pair, value: listEnds(pair)[0].value }));
  return assignToLegs(document, DECISIONS.days, legs, days, (pair, legIndex) => ({
    ...compareWithAnchors(pair, times[legIndex]),
    isConnection: pair.value === null && legIndex > 0,
  }));
}

/** A leg's position is that of its times, or of a flight that has its route beside it and no times. */
function listAnchors(document: TripDocument, timedLegs: Entity[][]): Entity[][] {
  const timedFlights = selectFlights({ ...document, onDecision: undefined }, timedLegs);
  const flights = document.flights.filter(
    (flight) =>
      timedLegs.length === 0 ||
      (countRowsTo(flight, document.locations) === 0 && countRowsTo(flight, timedLegs.flat()) > 0),
  );
  const untimedLegs = document.flightNumbers
    .filter((number) => !timedFlights.some(({ value }) => value === number))
    .flatMap((number) => flights.find(({ value }) => value === number) ?? [])
    .map((flight) => [flight]);
  const legs = [...timedLegs, ...untimedLegs].sort(([first], [second]) =>
    compareEntities(first, second),
  );
  return legs.length > 0 ? legs.slice(0, MAX_LEG_COUNT) : [[]];
}

/** Returns at least one leg, in reading order. A leg that is printed twice is listed twice. */
export const findLegs = memoizeByObject((tripDocument: TripDocument): Leg[] => {
  const document = removeCallingPoints(tripDocument);
  const timePairs = selectLegTimes(document);
  const legs = listAnchors(document, timePairs.map(listEnds));
  const times = legs.map(
    ([anchor]) => timePairs.find((pair) => listEnds(pair)[0] === anchor) ?? NO_SELECTION,
  );
  const flights = selectFlights(document, legs);
  const days = selectDays(document, legs, times);
  return selectRoutes(document, legs, flights).map((route, index) => ({
    route,
    times: times[index],
    days: days[index],
    flight: flights[index],
  }));
});

function isSameLeg(first: Leg, second: Leg): boolean {
  /** Returns undefined when either leg lacks the value. */
  const isEqual = (name: keyof Leg, side: Side): boolean | undefined =>
    first[name][side] && second[name][side] && first[name][side].value === second[name][side].value;
  const [day, otherDay] = [first.days.value, second.days.value];
  // An occurrence without both times can have taken the day of arrival.
  const maxDayCount = isEqual('times', 'end') === false ? 0 : 1;
  if (day && otherDay && Math.abs(countDaysBetween(day, otherDay)) > maxDayCount) return false;
  const isOtherFlight = isEqual('flight', 'start') === false;
  if (isEqual('times', 'start')) return isEqual('times', 'end') || !isOtherFlight;
  return !isOtherFlight && isEqual('route', 'start') !== false && isEqual('route', 'end') !== false;
}

/** Takes each part from the occurrence that gives it the higher score. */
function mergeOccurrences(first: Leg, second: Leg): Leg {
  const betterParts = Object.entries(second).filter(([name, { value, score }]) => {
    const other = first[name as keyof Leg];
    return value !== null && (other.value === null || score > other.score);
  });
  const leg = { ...first, ...Object.fromEntries(betterParts) };
  // The other occurrence's times can be the live ones.
  const candidates = [...first.times.candidates, ...second.times.candidates];
  return { ...leg, times: { ...leg.times, candidates } };
}

/** Merges a summary with its details, and drops stray times where there is a fuller leg. */
export function mergeLegs(occurrences: Leg[]): Leg[] {
  const legs: Leg[] = [];
  for (const leg of occurrences) {
    const index = legs.findIndex((other) => isSameLeg(other, leg));
    if (index === -1) legs.push(leg);
    else legs[index] = mergeOccurrences(legs[index], leg);
  }
  const fullLegs = legs.filter(({ times, days, flight, route }) => {
    const parts = [times.start, flight.start, route.start && route.end, times.end && days.start];
    return parts.filter(Boolean).length >= 2;
  });
  return fullLegs.length > 0 ? fullLegs : [legs.reduce(mergeOccurrences)];
}
