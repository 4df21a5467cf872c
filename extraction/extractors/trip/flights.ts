import { findMatches } from '@/domain/pattern';
import { collectEntities, isOverlapping } from '@/extraction/entities/entity';
import { hasDirectLabel } from '@/extraction/entities/labels';
import { listCategories } from '@/extraction/entities/term-context';
import type { TripEntity } from '@/extraction/extractors/trip/pairs';
import {
  findFlightCandidates,
  formatFlightNumber,
  isWholeCode,
} from '@/extraction/extractors/trip/parsers/flight-number-parser';
import { sortEntities } from '@/extraction/extractors/trip/position';
import {
  computeLabelFeatures,
  type LabelledDocument,
} from '@/extraction/extractors/trip/ticket-labels';
import { AIRLINE_NAMES } from '@/extraction/lexicon/trip/airlines';
import { getSpan } from '@/extraction/parsers/dates/date-token';

const CODESHARE_PREFIX = /\b(?:(?:operated|marketed|sold) (?:by|as)|codeshare)\b[^.\d]*$/i;
/** "Flight 1" and "Flight 2" are headings in an itinerary. */
const BARE_NUMBER = /\b\d{2,4}\b/g;

/** Reads "Flight 2231" with the designator of the airline that the screenshot names. */
function findBareNumbers(document: LabelledDocument): TripEntity[] {
  const airlines = listCategories(document.paragraphs, AIRLINE_NAMES);
  const designator = airlines.find((name) => name !== 'none');
  if (designator === undefined) return [];
  return collectEntities(document, ({ text }) =>
    findMatches(text, BARE_NUMBER).filter(isWholeCode).map(getSpan),
  )
    .filter((number) => hasDirectLabel(number, 'flight'))
    .filter(({ label, line }) => label?.position === 'inline' || /^\W*\d+$/.test(line.text))
    .map((number) => ({
      ...number,
      value: formatFlightNumber(designator, number.text),
      features: { isCertain: true },
    }));
}

/** Finds all text with the form of a flight number. */
export function findFlights(document: LabelledDocument): TripEntity[] {
  const flights = collectEntities(document, findFlightCandidates)
    .filter((flight) => !document.addresses.some((address) => isOverlapping(address, flight)))
    .filter(({ isCertain, text }) => isCertain || /..\d\d$/.test(text))
    .map((flight) => {
      const { text, line, label } = flight;
      const labelFeatures = computeLabelFeatures(document, flight, ['flight']);
      // Gate "B61", reference "BA1234" and a codeshare partner's number are not the ticket's flight.
      const isOtherCode =
        CODESHARE_PREFIX.test(line.text.split(text)[0]) ||
        (label?.position !== 'above' &&
          hasDirectLabel(flight, 'gate', 'reference', 'orderNumber') &&
          !text.includes(' '));
      const isWholeLine = text === line.text;
      const isCertain = flight.isCertain ? !isOtherCode : isWholeLine && labelFeatures.hasLabel;
      const hasTypicalForm = !isCertain && /^(?:[a-z]{2}\W*|\w\w )\d{3}/i.test(text);
      const features = { ...labelFeatures, isCertain, isWholeLine, hasTypicalForm };
      return { ...flight, value: flight.flightNumber, features };
    });
  const hasCertainFlight = flights.some(({ features }) => features.isCertain);
  return sortEntities(hasCertainFlight ? flights : [...flights, ...findBareNumbers(document)]);
}
