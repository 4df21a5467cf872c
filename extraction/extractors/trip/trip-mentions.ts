import {
  findFlightMentions,
  type FlightMention,
} from '@/extraction/extractors/trip/flight-mentions';
import {
  findAirportMentions,
  findStationMentions,
  type LocationMention,
} from '@/extraction/extractors/trip/location-mentions';
import { findRoutes, type Route } from '@/extraction/extractors/trip/routes';
import {
  findScheduleMentions,
  type ScheduleMention,
} from '@/extraction/extractors/trip/schedule-mentions';
import {
  detectTransportMode,
  type TransportMode,
} from '@/extraction/extractors/trip/transport-mode';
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

function findFlightLocations(
  document: ScreenDocument,
  schedule: ScheduleMention[],
  hasFlightNumber: boolean,
): Pick<TripMentions, 'locations' | 'routes'> {
  const locations = findAirportMentions(document);
  const routes = findRoutes(locations);
  if (routes.length > 0 || !hasFlightNumber) return { locations, routes };
  // The names of small towns include ordinary words, so they count only in a station's position.
  const towns = findStationMentions(document, schedule).filter(
    ({ airports }) => airports.length > 0,
  );
  const townRoutes = findRoutes(towns);
  return townRoutes.length > 0 ? { locations: towns, routes: townRoutes } : { locations, routes };
}

export function findTripMentions(document: ScreenDocument): TripMentions {
  const flights = findFlightMentions(document);
  const mode = detectTransportMode(document.text, flights.length > 0);
  const schedule = findScheduleMentions(document, flights);
  if (mode === null || mode === 'flight') {
    return {
      mode,
      flights,
      schedule,
      ...findFlightLocations(document, schedule, flights.length > 0),
    };
  }
  const locations = findStationMentions(document, schedule);
  return { mode, flights: [], schedule, locations, routes: findRoutes(locations) };
}
