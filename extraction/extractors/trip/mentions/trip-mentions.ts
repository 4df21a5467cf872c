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
  /** The distinct values of `flights`. */
  flightNumbers: string[];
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

function findAirTravelMentions(
  document: ScreenDocument,
  mode: 'flight' | null,
  listedFlights: FlightMention[],
): TripMentions {
  const airports = findAirportMentions(document);
  const routes = findRoutes(airports);
  const isFlightRoute = mode === 'flight' ? routes.length > 0 : routes.some(isCodeRoute);
  const flights =
    listedFlights.length === 0 && isFlightRoute
      ? findUnlistedFlightMentions(document)
      : listedFlights;
  const flightNumbers = [...new Set(flights.map(({ flightNumber }) => flightNumber))];
  const schedule = findScheduleMentions(document, flights);
  const mentions = { mode, flights, flightNumbers, schedule, locations: airports, routes };
  if (routes.length >= flightNumbers.length) return mentions;
  const locations = addTowns(document, airports, schedule);
  return { ...mentions, locations, routes: findRoutes(locations) };
}

export function findTripMentions(document: ScreenDocument): TripMentions {
  const flights = findFlightMentions(document);
  const mode = detectTransportMode(document.text, flights.length > 0);
  if (mode === null || mode === 'flight') return findAirTravelMentions(document, mode, flights);
  const schedule = findScheduleMentions(document, []);
  const locations = findStationMentions(document, schedule);
  return {
    mode,
    flights: [],
    flightNumbers: [],
    schedule,
    locations,
    routes: findRoutes(locations),
  };
}
