import { countDaysBetween } from '@/domain/time/date-value';
import type { Entity } from '@/extraction/entities/entity';
import type { Selection } from '@/extraction/extractors/trip/choice';
import type { LegAnchors } from '@/extraction/extractors/trip/leg-assignment';
import {
  selectDay,
  selectFlights,
  selectRoutes,
  type DayCandidate,
  type FlightCandidate,
  type Route,
} from '@/extraction/extractors/trip/leg-parts';
import {
  listEnds,
  selectLegTimes,
  TIMES_DECISION,
  type TimePair,
} from '@/extraction/extractors/trip/leg-times';
import { isSameLocation } from '@/extraction/extractors/trip/locations';
import { compareEntities, listOnRow } from '@/extraction/extractors/trip/position';
import type { TripDocument } from '@/extraction/extractors/trip/trip-document';
import { scoreFeatures, type Candidate } from '@/extraction/ranking/rank-candidates';

/** The printed values that identify one leg. */
export interface LegOutline {
  times: Selection<TimePair>;
  flight: Selection<FlightCandidate>;
  route: Selection<Route>;
  day: Selection<DayCandidate>;
  /** The first row of each occurrence of the leg. */
  startRows: number[];
}

const MAX_LEG_COUNT = 16;
const NONE = { decision: TIMES_DECISION, selected: null, candidates: [] };
export const EMPTY_OUTLINE = { times: NONE, flight: NONE, route: NONE, day: NONE, startRows: [] };

/** A leg is a pair of times, or a flight that has its route beside it and no times. */
function findLegAnchors(document: TripDocument, timedLegs: LegAnchors[]): LegAnchors[] {
  const hasTimes = timedLegs.length > 0;
  const timedFlights = hasTimes
    ? selectFlights({ ...document, onDecision: undefined }, timedLegs)
    : [];
  const flights = document.flights.filter(
    (flight) => flight.isCertain && (!hasTimes || listOnRow(document.locations, flight).length > 0),
  );
  const untimedLegs = document.flightNumbers
    .filter((number) => !timedFlights.some(({ selected }) => selected?.value === number))
    .flatMap((number) => flights.find(({ flightNumber }) => flightNumber === number) ?? [])
    .map((flight) => [flight]);
  const legs = [...timedLegs, ...untimedLegs].sort(([first], [second]) =>
    compareEntities(first, second),
  );
  return legs.length > 0 ? legs.slice(0, MAX_LEG_COUNT) : [[]];
}

/** Returns undefined when either value is missing. */
function compareValues<Value>(
  [first, second]: (Value | null | undefined)[],
  isEqual: (first: Value, second: Value) => boolean = Object.is,
): boolean | undefined {
  return first && second ? isEqual(first, second) : undefined;
}

function isSameLeg(legs: LegOutline[]): boolean {
  const [firstDay, secondDay] = legs.map(({ day }) => day.selected?.day?.value);
  if (firstDay && secondDay && Math.abs(countDaysBetween(firstDay, secondDay)) > 1) return false;
  const isSameFlight = compareValues(legs.map(({ flight }) => flight.selected?.value));
  const isSameStart = compareValues(legs.map(({ times }) => times.selected?.start?.value));
  const isSameEnd = compareValues(legs.map(({ times }) => times.selected?.end?.value));
  if (isSameStart) return isSameEnd === true || isSameFlight !== false;
  const [isSameOrigin, isSameDestination] = (['origin', 'destination'] as const).map((end) =>
    compareValues(
      legs.map(({ route }) => route.selected?.[end]),
      isSameLocation,
    ),
  );
  if (isSameOrigin === false || isSameDestination === false) return false;
  return (
    isSameFlight !== false ||
    (isSameOrigin === true && isSameStart === undefined && isSameEnd !== false)
  );
}

function scoreSelection({ decision, selected }: Selection<Candidate>): number {
  return selected === null ? -Infinity : scoreFeatures(decision, selected.features);
}

/** Takes each part from the occurrence that gives it the higher score. A day stays with its times. */
function mergeOutlines(first: LegOutline, second: LegOutline): LegOutline {
  const sortByScore = (part: 'times' | 'flight' | 'route'): LegOutline[] =>
    scoreSelection(second[part]) > scoreSelection(first[part]) ? [second, first] : [first, second];
  const [timed, other] = sortByScore('times');
  return {
    times: timed.times,
    day: timed.day.selected ? timed.day : other.day,
    flight: sortByScore('flight')[0].flight,
    route: sortByScore('route')[0].route,
    startRows: [...first.startRows, ...second.startRows],
  };
}

function hasTwoParts({ times, flight, route }: LegOutline): boolean {
  const hasRoute = route.selected?.origin && route.selected.destination;
  return [times.selected?.start, flight.selected, hasRoute].filter(Boolean).length >= 2;
}

function hasFullSchedule({ times, day }: LegOutline): boolean {
  return listEnds(times.selected).length === 2 && day.selected !== null;
}

/** Groups the entities into at least one leg, in reading order, and merges a summary with its details. */
export function findLegOutlines(document: TripDocument): LegOutline[] {
  const timePairs = selectLegTimes(document);
  const timedLegs: LegAnchors[] = timePairs.map(({ selected }) => listEnds(selected));
  const legs = findLegAnchors(document, timedLegs);
  const flights = selectFlights(document, legs);
  const routes = selectRoutes(document, legs, flights);
  const outlines: LegOutline[] = [];
  for (const [index, anchors] of legs.entries()) {
    const [flight, route, day] = [flights[index], routes[index], selectDay(document, legs, index)];
    const times = timePairs[timedLegs.indexOf(anchors)] ?? NONE;
    const entities = [...anchors, flight.selected?.flight, route.selected?.origin];
    const startRow = Math.min(...entities.flatMap((entity) => entity?.line.rowIndex ?? []));
    const outline = { times, flight, route, day, startRows: [startRow] };
    const sameIndex = outlines.findIndex((other) => isSameLeg([other, outline]));
    if (sameIndex === -1) outlines.push(outline);
    else outlines[sameIndex] = mergeOutlines(outlines[sameIndex], outline);
  }
  const isLeg = [hasTwoParts, hasFullSchedule].find((predicate) => outlines.some(predicate));
  return isLeg ? outlines.filter(isLeg) : [outlines.reduce(mergeOutlines)];
}

/** Returns the leg whose flight is named on the row of `entity`, else the leg that starts above it. */
export function findOwningLeg(
  { flights }: TripDocument,
  outlines: LegOutline[],
  entity: Entity,
): LegOutline {
  const [rowFlight] = listOnRow(flights, entity);
  const namedLeg =
    rowFlight && outlines.find(({ flight }) => flight.selected?.value === rowFlight.flightNumber);
  const rows = outlines.map(({ startRows }) =>
    Math.max(-1, ...startRows.filter((row) => row <= entity.line.rowIndex)),
  );
  return namedLeg ?? outlines[rows.indexOf(Math.max(...rows))];
}
