import type { LocationMention } from '@/extraction/extractors/trip/mentions/location-mentions';
import { getRowDistance } from '@/extraction/extractors/trip/mentions/mention';
import type { Location } from '@/extraction/extractors/trip/parsers/airport-parser';

export interface Route {
  origin: LocationMention;
  destination: LocationMention;
}

const MAX_ROUTE_ROW_COUNT = 10;
const MAX_REFINEMENT_ROW_DISTANCE = 2;

/** True for "London" and "LHR", or for two spellings of one station. */
export function isSameLocation(first: Location, second: Location): boolean {
  return (
    first.name.toLowerCase() === second.name.toLowerCase() ||
    first.airports.some((airport) => second.airports.includes(airport))
  );
}

/** Narrows "London" to the airport that the nearest "Heathrow" or "LHR" names. */
export function refineLocation(
  location: LocationMention,
  locations: LocationMention[],
): LocationMention {
  if (location.isCode) return location;
  const position = locations.indexOf(location);
  const getDistance = (other: LocationMention): number =>
    getRowDistance(location, other) + Math.abs(locations.indexOf(other) - position - 0.25) / 100;
  const candidates = locations
    .filter((other) => other.isCode || other.airports.length < location.airports.length)
    .filter((other) => isSameLocation(location, other))
    .sort((first, second) => getDistance(first) - getDistance(second));
  if (candidates.length === 0) return location;
  const { name, airports, isCode } = candidates[0];
  if (getRowDistance(location, candidates[0]) <= MAX_REFINEMENT_ROW_DISTANCE) {
    return { ...location, name, airports, isCode };
  }
  const isOnlyAirport = candidates.every((other) => other.airports[0] === airports[0]);
  return isOnlyAirport ? { ...location, name, airports } : location;
}

/** In "Birmingham (BHM)" the code decides, although a larger city has the same name. */
function isOverriddenName(location: LocationMention, next?: LocationMention): boolean {
  if (location.isCode || !next?.isCode || next.paragraph !== location.paragraph) return false;
  const gap = location.paragraph.text.slice(location.endIndex, next.index);
  return !isSameLocation(location, next) && /^[a-z ,./]*\($/i.test(gap) && !/\bto\b/i.test(gap);
}

/** True for the city names in "LHR, ATH, London, Athens", which repeat the codes before them. */
function isRepeatedPair(locations: LocationMention[], index: number): boolean {
  if (index < 2 || index + 1 >= locations.length) return false;
  const [origin, destination, first, second] = locations.slice(index - 2, index + 2);
  return (
    origin.isCode &&
    destination.isCode &&
    !first.isCode &&
    !second.isCode &&
    getRowDistance(destination, first) <= 1 &&
    isSameLocation(origin, first) &&
    isSameLocation(destination, second)
  );
}

function createRoute(first: LocationMention, second: LocationMention): Route | null {
  if (isSameLocation(first, second) || getRowDistance(first, second) > MAX_ROUTE_ROW_COUNT) {
    return null;
  }
  const isReversed = first.role === 'destination' && second.role === 'origin';
  if (isReversed && first.paragraph === second.paragraph) {
    return { origin: second, destination: first };
  }
  if (first.role === 'destination' || second.role === 'origin') return null;
  return { origin: first, destination: second };
}

export function isCodeRoute({ origin, destination }: Route): boolean {
  return origin.isCode && destination.isCode;
}

/** Returns each pair of consecutive, different locations that can be a leg, in reading order. */
export function findRoutes(mentions: LocationMention[]): Route[] {
  const locations = mentions
    .filter((mention, index) => !isOverriddenName(mention, mentions[index + 1]))
    .filter((_, index, all) => !isRepeatedPair(all, index) && !isRepeatedPair(all, index - 1))
    .map((mention) => refineLocation(mention, mentions));
  const routes = locations
    .slice(1)
    .flatMap((location, index) => createRoute(locations[index], location) ?? []);
  const isOnOneRow = ({ origin, destination }: Route): boolean =>
    getRowDistance(origin, destination) === 0;
  const routeRows = new Set(routes.filter(isOnOneRow).map(({ origin }) => origin.line.rowIndex));
  // A row that holds a whole route does not also pair with the row before or after it.
  return routes.filter(
    (route) =>
      isOnOneRow(route) ||
      ![route.origin, route.destination].some(({ line }) => routeRows.has(line.rowIndex)),
  );
}
