import { assignInOrder } from '@/extraction/extractors/trip/legs/ordered-assignment';
import { findTimePairs, type TimePair } from '@/extraction/extractors/trip/legs/time-pairs';
import type { FlightMention } from '@/extraction/extractors/trip/mentions/flight-mentions';
import type { LocationMention } from '@/extraction/extractors/trip/mentions/location-mentions';
import { getRowDistance, type Mention } from '@/extraction/extractors/trip/mentions/mention';
import {
  isSameLocation,
  refineLocation,
  type Route,
} from '@/extraction/extractors/trip/mentions/routes';
import type { TripMentions } from '@/extraction/extractors/trip/mentions/trip-mentions';

/** The mentions that identify one leg. */
export interface LegOutline extends TimePair {
  flight: FlightMention | null;
  origin: LocationMention | null;
  destination: LocationMention | null;
}

const MAX_LEG_COUNT = 16;
/** Costs are in rows. */
const COSTS = {
  unassigned: 40,
  routeWithFlightNumber: -1,
  flightOutOfOrder: 5,
  routeWithoutCodes: 1.5,
  perRowFromTime: 0.1,
  obscureCodes: 3,
};
export const EMPTY_OUTLINE: LegOutline = {
  departure: null,
  arrival: null,
  flight: null,
  origin: null,
  destination: null,
};

export function listRowIndexes(outline: LegOutline): number[] {
  const { flight, departure, arrival, origin, destination } = outline;
  return [flight, departure, arrival, origin, destination].flatMap(
    (mention) => mention?.line.rowIndex ?? [],
  );
}

/** Returns the number of rows by which `mention` lies outside the rows of `outline`. */
function getDistance(outline: LegOutline, { line }: Mention): number {
  const rowIndexes = listRowIndexes(outline);
  if (rowIndexes.length === 0) return 0;
  return Math.max(
    0,
    Math.min(...rowIndexes) - line.rowIndex,
    line.rowIndex - Math.max(...rowIndexes),
  );
}

function getEndpointCost(
  outline: LegOutline,
  location: LocationMention,
  time: Mention | null,
): number {
  const isObscureCode = location.isCode
    ? !location.airports[0].isMajor
    : !/[a-z]/.test(location.name);
  return (
    getDistance(outline, location) / 2 +
    (time === null ? 0 : COSTS.perRowFromTime * getRowDistance(location, time)) +
    (location.isCode ? 0 : COSTS.routeWithoutCodes / 2) +
    (isObscureCode ? COSTS.obscureCodes / 2 : 0)
  );
}

function getRouteCost(outline: LegOutline, { origin, destination }: Route): number {
  const { flight, departure, arrival } = outline;
  if (flight?.paragraph === origin.paragraph && flight.paragraph === destination.paragraph) {
    return COSTS.routeWithFlightNumber;
  }
  return (
    getEndpointCost(outline, origin, departure) + getEndpointCost(outline, destination, arrival)
  );
}

/** Returns the first mention of each flight that has no times but is a leg nonetheless. */
function findUntimedFlights(
  outlines: LegOutline[],
  { flights, routes }: TripMentions,
): FlightMention[] {
  const flightNumbers = new Set(outlines.map(({ flight }) => flight?.flightNumber));
  return flights.filter((flight) => {
    const hasRoute = routes.some(({ origin }) => getRowDistance(origin, flight) === 0);
    const isApart = outlines.every((outline) => getDistance(outline, flight) > 0);
    const isLeg = outlines.length === 0 || (hasRoute && isApart);
    if (!isLeg || flightNumbers.has(flight.flightNumber)) return false;
    flightNumbers.add(flight.flightNumber);
    return true;
  });
}

/** Returns -1 when `mention` is above the rows of `outline`, 1 when below, and 0 when among them. */
function getSide(outline: LegOutline, mention: Mention): number {
  if (getDistance(outline, mention) === 0) return 0;
  return Math.sign(mention.line.rowIndex - listRowIndexes(outline)[0]);
}

/** Flight numbers are above their times, unless one is below the last leg's times. */
function findFlightNumberSide(outlines: LegOutline[], flights: FlightMention[]): 1 | -1 {
  const lastOutline = outlines.at(-1);
  return lastOutline && flights.some((flight) => getSide(lastOutline, flight) === 1) ? 1 : -1;
}

function attachFlights(mentions: TripMentions): LegOutline[] {
  const timedOutlines = findTimePairs(mentions)
    .slice(0, MAX_LEG_COUNT)
    .map((pair) => ({ ...EMPTY_OUTLINE, ...pair }));
  const { flightNumbers } = mentions;
  // Where a number is missing, the nearest one is the neighbouring leg's, and is on the other side.
  const hasMissingNumber =
    flightNumbers.length < Math.min(timedOutlines.length, mentions.routes.length);
  const numberSide = findFlightNumberSide(timedOutlines, mentions.flights);
  // With as many flights as pairs of times, a flight that is named twice still has only one pair.
  const getCost = (outline: LegOutline, flight: FlightMention): number => {
    const isOutOfOrder =
      flightNumbers.length === timedOutlines.length &&
      timedOutlines[flightNumbers.indexOf(flight.flightNumber)] !== outline;
    const isOnOtherSide = hasMissingNumber && getSide(outline, flight) === -numberSide;
    return (
      getDistance(outline, flight) + (isOutOfOrder || isOnOtherSide ? COSTS.flightOutOfOrder : 0)
    );
  };
  const flights = assignInOrder(timedOutlines, mentions.flights, getCost, COSTS.unassigned);
  const outlines = timedOutlines.map((outline, index) => ({ ...outline, flight: flights[index] }));
  const untimedFlights = findUntimedFlights(outlines, mentions);
  return [...outlines, ...untimedFlights.map((flight) => ({ ...EMPTY_OUTLINE, flight }))]
    .sort((first, second) => listRowIndexes(first)[0] - listRowIndexes(second)[0])
    .slice(0, MAX_LEG_COUNT);
}

/** Reads "your flight to Denver", where only one end of the route is named. */
function findPartialRoute({ locations }: TripMentions): Pick<LegOutline, 'origin' | 'destination'> {
  const findByRole = (role: LocationMention['role']): LocationMention | null => {
    const location = locations.find((mention) => mention.role === role);
    return location ? refineLocation(location, locations) : null;
  };
  const destination = findByRole('destination');
  const otherCode = locations.find(
    (location) => location.isCode && destination && !isSameLocation(location, destination),
  );
  return { origin: findByRole('origin') ?? otherCode ?? null, destination };
}

/** A summary of connecting flights times only the whole journey, so its arrival is a later leg's. */
function removeFinalArrival(
  leg: LegOutline,
  nextLeg: LegOutline | undefined,
  { locations }: TripMentions,
): LegOutline {
  const { arrival, destination } = leg;
  if (!arrival || !destination || nextLeg?.departure !== null) return leg;
  const isAtDestination = locations.some(
    (location) => getRowDistance(location, arrival) <= 1 && isSameLocation(location, destination),
  );
  return isAtDestination ? leg : { ...leg, arrival: null };
}

/** Groups the mentions into at least one leg, in reading order. A leg can occur more than once. */
export function findLegOutlines(mentions: TripMentions): LegOutline[] {
  const flightOutlines = attachFlights(mentions);
  const outlines = flightOutlines.length > 0 ? flightOutlines : [EMPTY_OUTLINE];
  // A coach's stops are streets, so a heading such as "Leeds to York" names its route better.
  const writtenRoutes = mentions.routes.filter(
    ({ origin, destination }) => origin.paragraph === destination.paragraph,
  );
  const usesHeading =
    mentions.mode === 'coach' && outlines.length === 1 && writtenRoutes.length > 0;
  const routes = assignInOrder(
    outlines,
    usesHeading ? writtenRoutes : mentions.routes,
    getRouteCost,
    COSTS.unassigned,
  );
  const routedOutlines = outlines.map((outline, index) => ({ ...outline, ...routes[index] }));
  const legs = routedOutlines.filter(
    ({ flight, origin, departure }) => [flight, origin, departure].filter(Boolean).length >= 2,
  );
  if (legs.length > 1)
    return legs.map((leg, index) => removeFinalArrival(leg, legs.at(index + 1), mentions));
  const leg = legs[0] ?? routedOutlines.find(({ flight }) => flight) ?? routedOutlines[0];
  return [leg.origin === null ? { ...leg, ...findPartialRoute(mentions) } : leg];
}
