import { findCitiesInName } from '@/domain/time/city-search';
import type { Entity } from '@/extraction/entities/entity';
import { hasDirectLabel, hasLabel } from '@/extraction/entities/labels';
import type { Selection } from '@/extraction/extractors/trip/choice';
import {
  assignCandidates,
  computePositionFeatures,
  POSITION_PRIORS,
  type LegAnchors,
} from '@/extraction/extractors/trip/leg-assignment';
import {
  isSameLocation,
  isWrittenRoute,
  type LocationEntity,
} from '@/extraction/extractors/trip/locations';
import {
  compareEntities,
  getRowOffset,
  isLeftColumn,
  listOnRow,
  listPairs,
  measureDistance,
  measureSize,
} from '@/extraction/extractors/trip/position';
import { isSameValue, type ScheduleEntity } from '@/extraction/extractors/trip/schedule-entities';
import type { Flight, TripDocument } from '@/extraction/extractors/trip/trip-document';
import { isCalendarForm } from '@/extraction/parsers/dates/date-phrase';
import {
  NONE_CANDIDATE,
  rankCandidates,
  type Candidate,
  type Features,
} from '@/extraction/ranking/rank-candidates';
import dayWeights from '@/extraction/weights/trip/day.generated.json';
import flightWeights from '@/extraction/weights/trip/flight.generated.json';
import routeWeights from '@/extraction/weights/trip/route.generated.json';

export type FlightCandidate = Candidate<keyof typeof FLIGHT_PRIORS> & { flight?: Flight };
export type DayCandidate = Candidate<keyof typeof DAY_PRIORS> & { day?: ScheduleEntity };

export interface Route extends Candidate<keyof typeof ROUTE_PRIORS> {
  origin?: LocationEntity;
  destination?: LocationEntity;
}

const FLIGHT_PRIORS = {
  ...POSITION_PRIORS,
  isNone: -0.5,
  isCertain: 7.5,
  isWholeLine: 2,
  hasTypicalForm: 2.5,
  hasFlightLabel: 2,
  hasOtherLabel: -2.5,
  isInOrder: 2,
  hasOtherOrigin: -3.5,
};
const ROUTE_PRIORS = {
  ...POSITION_PRIORS,
  isBelow: 0,
  isNone: -3,
  isOneEnd: -3.5,
  codeCount: 0.6,
  knownCount: 1,
  unknownCount: -1,
  repeatedCount: 0.7,
  roleCount: 1.2,
  wrongRoleCount: -2.5,
  size: 1,
  isWritten: 1,
  isWrittenOverland: 2.5,
  isSameRow: 2,
  isMixedForm: -1,
  rowDistance: -0.5,
  sizeDifference: -2,
  skippedCount: -1,
  mirrorsTimes: 2.5,
  arrivalDistance: -1,
  isWithFlight: 10,
};
const DAY_PRIORS = {
  ...POSITION_PRIORS,
  isNone: -9,
  isBeyondOtherLeg: -4.5,
  headsNextLeg: -4,
  isConnection: -4,
  isWithDeparture: 5,
  isWithOtherTime: -2.5,
  isSameRow: 2,
  isSecondOfPair: -2,
  hasDateLabel: 2,
  hasOtherLabel: -4,
  isNamedDay: -2.5,
  isInRange: -1,
  isPast: -2,
};
const DECISIONS = {
  flight: {
    name: 'trip/flight',
    fieldName: 'flightNumber',
    priors: FLIGHT_PRIORS,
    weights: flightWeights,
  },
  route: {
    name: 'trip/route',
    fieldName: 'originCode|destinationCode',
    priors: ROUTE_PRIORS,
    weights: routeWeights,
  },
  day: { name: 'trip/day', fieldName: 'departAt', priors: DAY_PRIORS, weights: dayWeights },
};
const OTHER_CODE_ROLES = ['reference', 'ticketNumber', 'gate', 'seat', 'otherTravelValue'] as const;
const MAX_PAIR_DISTANCE = 5;

export function selectFlights(
  document: TripDocument,
  legs: LegAnchors[],
): Selection<FlightCandidate>[] {
  const { flights, flightNumbers, locations } = document;
  const createCandidate = (flight: Flight, legIndex: number): FlightCandidate => {
    const { flightNumber: value, isCertain, text, line } = flight;
    const [origin, destination] = listOnRow(locations, flight);
    const isAtLeg = (other: LocationEntity): boolean =>
      isSameLocation(other, origin) &&
      legs[legIndex].some((anchor) => Math.abs(getRowOffset(other, anchor)) <= 2);
    const features = {
      ...computePositionFeatures(legs, legIndex, flight, flights),
      hasOtherOrigin: destination && !locations.some(isAtLeg),
      isCertain,
      isWholeLine: text === line.text,
      hasTypicalForm: !isCertain && /^[a-z]{2}\W*\d{3}/i.test(text),
      hasFlightLabel: hasDirectLabel(flight, 'flight'),
      hasOtherLabel: hasDirectLabel(flight, ...OTHER_CODE_ROLES),
      isInOrder: flightNumbers.length === legs.length && flightNumbers[legIndex] === value,
    };
    return { value, features, flight };
  };
  const candidatesByLeg = legs.map((_, legIndex) => [
    NONE_CANDIDATE,
    ...flights.map((flight) => createCandidate(flight, legIndex)),
  ]);
  return assignCandidates<FlightCandidate>(document, DECISIONS.flight, candidatesByLeg);
}

function computePairFeatures(first: LocationEntity, second: LocationEntity): Route['features'] {
  return {
    isSameRow:
      first.paragraph === second.paragraph ||
      isLeftColumn(first, second) ||
      isLeftColumn(second, first),
    isMixedForm: !first.code !== !second.code,
    rowDistance: measureDistance(first, [second]),
    sizeDifference: Math.abs(measureSize(first) - measureSize(second)),
  };
}

/** True for "to York from Leeds", and for a right-hand column that is a little higher than the left. */
function isReversed(first: LocationEntity, second?: LocationEntity): boolean {
  if (second && isLeftColumn(second, first)) return true;
  return (
    first.role === 'destination' &&
    (!second || (second.role === 'origin' && first.paragraph === second.paragraph))
  );
}

/** True for "KEF" in "BOS - KEF - OSL", but not in "BOS - KEF - BOS". */
function isStopover(locations: LocationEntity[], index: number): boolean {
  const [previous, stop, next] = [-1, 0, 1].map((offset) => locations[index + offset]);
  const isInChain = isWrittenRoute(previous, stop) && isWrittenRoute(stop, next);
  return isInChain && new Set([null, previous.code, stop.code, next.code]).size === 4;
}

/** Lists each pair of nearby, different locations, and each location that is alone after "from" or "to". */
function listRoutes(document: TripDocument, legCount: number): Route[] {
  const { mode, times } = document;
  const locations = document.locations.filter(
    (_, index, all) => legCount > 1 || !isStopover(all, index),
  );
  const known = locations.filter(({ airports, name }) =>
    mode === 'flight' ? airports[0]?.isMajor : findCitiesInName(name).length > 0,
  );
  const writtenCount = locations.filter((end, index) =>
    isWrittenRoute(end, locations[index + 1]),
  ).length;
  // One leg passes through the stops that have a time of their own.
  const untimed = known.filter((stop) => legCount > 1 || listOnRow(times, stop).length === 0);
  const names = locations.map(({ name }) => name);
  const groups = [
    ...listPairs(locations, MAX_PAIR_DISTANCE).filter(
      ([first, second]) => !isSameLocation(first, second),
    ),
    ...locations
      .filter(({ role }) => role === 'origin' || role === 'destination')
      .map((end) => [end]),
  ].sort(([first], [second]) => compareEntities(first, second));
  return groups.map((ends) => {
    const [first, second] = [ends[0], ends.at(1)];
    const isSkipped = (other: Entity): boolean =>
      compareEntities(first, other) < 0 && compareEntities(other, second ?? first) < 0;
    const [origin, destination] = isReversed(first, second) ? [second, first] : [first, second];
    const features = {
      ...(second ? computePairFeatures(first, second) : { isOneEnd: true }),
      isWritten: writtenCount >= legCount && isWrittenRoute(first, second),
      // Stops are often streets, and a train shows its terminus, so "Leeds to York" is better evidence.
      isWrittenOverland: mode !== 'flight' && legCount === 1 && isWrittenRoute(first, second),
      skippedCount: untimed.filter(
        (other) => isSkipped(other) && !ends.some((end) => isSameLocation(end, other)),
      ).length,
      codeCount: ends.filter(({ code }) => code).length,
      knownCount: ends.filter((end) => known.includes(end)).length,
      unknownCount: ends.filter((end) => !known.includes(end) && !(end.code && end.airports[0]))
        .length,
      repeatedCount: ends.filter(({ name }) => names.indexOf(name) < names.lastIndexOf(name))
        .length,
      roleCount: Number(origin?.role === 'origin') + Number(destination?.role === 'destination'),
      wrongRoleCount:
        Number(origin?.role === 'destination') + Number(destination?.role === 'origin'),
      size: Math.min(...ends.map(measureSize)),
    };
    const keys = [origin, destination].map(
      (end) => end?.code ?? end?.airports[0]?.code ?? end?.name,
    );
    return { value: keys.join('|'), features, origin, destination };
  });
}

function computeLegFeatures(
  { origin, destination }: Route,
  [start, end]: LegAnchors,
  flight?: Flight,
): Route['features'] {
  if (!origin || !destination) return {};
  return {
    mirrorsTimes:
      end &&
      getRowOffset(origin, start) === getRowOffset(destination, end) &&
      (origin.line === destination.line) === (start.line === end.line),
    arrivalDistance: end && measureDistance(destination, [end]),
    isWithFlight:
      flight?.line === origin.line &&
      origin.role !== 'destination' &&
      origin.paragraph === destination.paragraph,
  };
}

export function selectRoutes(
  document: TripDocument,
  legs: LegAnchors[],
  flights: Selection<FlightCandidate>[],
): Selection<Route>[] {
  const { locations } = document;
  const routes = listRoutes(document, legs.length);
  const candidatesByLeg = legs.map((anchors, legIndex) => {
    const positions = new Map<unknown, Features>(
      locations.map((end) => [end, computePositionFeatures(legs, legIndex, end, locations)]),
    );
    const candidates = routes.map((route) => {
      const position = positions.get(route.origin ?? route.destination);
      const legFeatures = computeLegFeatures(route, anchors, flights[legIndex].selected?.flight);
      return { ...route, features: { ...route.features, ...position, ...legFeatures } };
    });
    return [NONE_CANDIDATE, ...candidates];
  });
  return assignCandidates<Route>(document, DECISIONS.route, candidatesByLeg);
}

/** Selects the printed day on which the leg at `legIndex` departs. */
export function selectDay(
  document: TripDocument,
  legs: LegAnchors[],
  legIndex: number,
): Selection<DayCandidate> {
  const { days, times, dateContext } = document;
  const [departure, arrival] = legs[legIndex];
  const arrivalOffset = arrival ? getRowOffset(arrival, departure) : 0;
  const departures = legs.map((anchors) => anchors.slice(0, 1));
  const legDays = days.filter(
    ({ role, phrase }) => role !== 'unrelated' && isCalendarForm(phrase.dateForm),
  );
  const candidates = days.map((day): DayCandidate => {
    const time = times.find((item) => isSameValue(day, item) && item.role !== 'boarding');
    const earlierDays = legDays.filter((other) => compareEntities(other, day) < 0);
    const features = {
      ...computePositionFeatures(departures, legIndex, day, legDays),
      isWithDeparture: time && time === departure,
      isWithOtherTime: time && time !== departure,
      isSameRow: listOnRow(departures[legIndex], day).length,
      // The arrival's day is as far from the departure's as the two times are.
      isSecondOfPair: earlierDays.some(
        (other) => !other.phrase.endDate && getRowOffset(day, other) === arrivalOffset,
      ),
      hasDateLabel: day.role === 'departure' || (!day.role && hasLabel(day, 'start')),
      hasOtherLabel:
        day.role && !['departure', 'boarding', legIndex > 0 && 'return'].includes(day.role),
      isNamedDay: !isCalendarForm(day.phrase.dateForm),
      isInRange: day.phrase.endDate !== null || listOnRow(days, day).length > 2,
      isPast: day.value < dateContext.referenceDate,
    };
    return { value: day.value, features, day };
  });
  candidates.push(
    legIndex === 0 ? NONE_CANDIDATE : { value: null, features: { isConnection: true } },
  );
  const { best } = rankCandidates(legIndex === 0 ? document : {}, DECISIONS.day, candidates);
  return { decision: DECISIONS.day, selected: best, candidates };
}
