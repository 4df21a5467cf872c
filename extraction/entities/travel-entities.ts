import { collectEntities, type Entity, type LabelledLayout } from '@/extraction/entities/entity';
import {
  findAirportCodes,
  type Location,
} from '@/extraction/extractors/trip/parsers/airport-parser';

export interface TravelEntities {
  /** Text in the form and position of an IATA airport code. */
  airports: (Entity & Location)[];
}

export function findTravelEntities(layout: LabelledLayout): TravelEntities {
  const airports = collectEntities(layout, ({ text }) =>
    findAirportCodes(layout.hasCapitals ? text : text.toUpperCase()),
  );
  return { airports };
}
