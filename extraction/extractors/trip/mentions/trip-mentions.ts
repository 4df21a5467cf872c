import {
  findFlightMentions,
  findUnlistedFlightMentions,
  type FlightMention,
} from '@/extraction/extractors/trip/mentions/flight-mentions';
import {
  findAirportMentions,
  findStationMentions,
  type LocationMention,
} from '@/extraction/extractors/trip/mentions/location-mentions';
import { compareMentions } from '@/extraction/extractors/trip/mentions/mention';
import {
  findRoutes,
  isCodeRoute,
  isSameLocation,
  type Route,
} from '@/extraction/extractors/trip/mentions/routes';
import {
  findScheduleMentions,
  type ScheduleMention,
} from '@/extraction/extractors/trip/mentions/schedule-mentions';
import {
  detectTransportMode,
  type TransportMode,
} from '@/extraction/extractors/trip/parsers/transport-mode';
import type { ScreenDocument } from '@/extraction/layout/screen-document';

/** Every value that can belong to a leg. Each list is in reading order. */
export interface TripMentions {
  /** Null when the text names no means of transport. */
  mode: TransportMode | null;
  flights: FlightMention[];
  locations: LocationMention[];
  routes: Route[];
  schedule: ScheduleMention[];
}

/** The names of small towns include ordinary words, so they count only in a station's position. */
function addTowns(
  document: ScreenDocument,
  airports: LocationMention[],
  schedule: ScheduleMention[],
): LocationMention[] {
  const towns = findStationMentions(document, schedule).filter(
    (town) =>
      town.airports.length > 0 &&
      !airports.some(
        (airport) =>
          isSameLocation(airport, town) ||
          (airport.line === town.line && airport.index === town.index),
      ),
  );
  return [...airports, ...towns].sort(compareMentions);
}

export function findTripMentions(document: ScreenDocument): TripMentions {
  const knownFlights = findFlightMentions(document);
  const mode = detectTransportMode(document.text, knownFlights.length > 0);
  if (mode !== null && mode !== 'flight') {
    const schedule = findScheduleMentions(document, []);
    const locations = findStationMentions(document, schedule);
    return { mode, flights: [], schedule, locations, routes: findRoutes(locations) };
  }
  const airports = findAirportMentions(document);
  const routes = findRoutes(airports);
  const isAirlineUnknown =
    knownFlights.length === 0 &&
    routes.length > 0 &&
    (mode === 'flight' || routes.some(isCodeRoute));
  const flights = isAirlineUnknown ? findUnlistedFlightMentions(document) : knownFlights;
  const schedule = findScheduleMentions(document, flights);
  const flightCount = new Set(flights.map(({ flightNumber }) => flightNumber)).size;
  if (routes.length >= flightCount) return { mode, flights, schedule, locations: airports, routes };
  const locations = addTowns(document, airports, schedule);
  return { mode, flights, schedule, locations, routes: findRoutes(locations) };
}
