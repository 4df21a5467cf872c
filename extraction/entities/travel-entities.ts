import { collectEntities, type Entity, type LabelledLayout } from '@/extraction/entities/entity';
import {
  findAirportCodes,
  type Location,
} from '@/extraction/extractors/trip/parsers/airport-parser';

export interface TravelEntities {
  /** Airports that are printed as IATA codes. */
  airports: (Entity & Location)[];
}

export function findTravelEntities(layout: LabelledLayout): TravelEntities {
  const airports = collectEntities(layout, ({ text }) =>
    findAirportCodes(layout.hasCapitals ? text : text.toUpperCase()),
  );
  return { airports };
}
