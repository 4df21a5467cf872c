import { composePattern, createGlobalPattern, findMatches } from '@/domain/pattern';
import { collectEntities, isOverlapping, type Entity } from '@/extraction/entities/entity';
import { hasDirectLabel, hasLabel } from '@/extraction/entities/labels';
import type { TripFields } from '@/extraction/extractors/trip/choice';
import { findLabelEntities, type LabelledDocument } from '@/extraction/extractors/trip/context';
import {
  findAirportLocations,
  findStationLocations,
  type LocationEntity,
} from '@/extraction/extractors/trip/locations';
import { findBarcodeLegs } from '@/extraction/extractors/trip/parsers/boarding-pass-barcode';
import {
  findFlightCandidates,
  formatFlightNumber,
  NUMBER_END,
  type FlightNumberMatch,
} from '@/extraction/extractors/trip/parsers/flight-number-parser';
import { sortEntities } from '@/extraction/extractors/trip/position';
import { findSchedule, type Schedule } from '@/extraction/extractors/trip/schedule-entities';
import { locateOffset } from '@/extraction/layout/paragraphs';
import type { Paragraph, ScreenDocument } from '@/extraction/layout/screen-document';
import { findCategories, findTerms } from '@/extraction/lexicon/lexicon';
import { AIRLINE_NAMES } from '@/extraction/lexicon/trip/airlines';
import { AIRPORT_WORD, MODE_WORDS } from '@/extraction/lexicon/trip/trip-words';
import { getSpan } from '@/extraction/parsers/dates/date-token';
import { rankCandidates } from '@/extraction/ranking/rank-candidates';
import weights from '@/extraction/weights/trip/mode.generated.json';

type Mode = TripFields['mode'];
export type Flight = Entity & FlightNumberMatch;

/** A document with the entities that only a trip needs. Each list is in reading order. */
export interface TripDocument extends LabelledDocument, Schedule {
  mode: Mode;
  isModeUncertain: boolean;
  flights: Flight[];
  /** The distinct numbers of the certain `flights`. */
  flightNumbers: string[];
  locations: LocationEntity[];
}

export const MODES: readonly Mode[] = ['flight', 'train', 'coach', 'ferry', 'stay', 'car'];
const PRIORS = {
  wordCount: 2,
  flightCount: 3.2,
  airportCount: 1.2,
  hasNoAirport: -0.5,
  hasDepartureFirst: 3,
  hasCheckOutTime: 4.5,
};
const MODE_DECISION = { name: 'trip/mode', fieldName: 'mode', priors: PRIORS, weights };

const CODESHARE_PREFIX = /\b(?:(?:operated|marketed|sold) (?:by|as)|codeshare)\b[^.\d]*$/i;
/** "Flight 1" and "Flight 2" are headings in an itinerary. */
const BARE_NUMBER = createGlobalPattern(composePattern`(?<![\w./-]|\d:)\d{2,4}${NUMBER_END}`);

/** Reads "Flight 2231" with the designator of the airline that the screenshot names. */
function findBareNumbers(document: ScreenDocument): Flight[] {
  const numbers = collectEntities(document, ({ text }) =>
    findMatches(text, BARE_NUMBER).map(getSpan),
  )
    .filter((number) => hasDirectLabel(number, 'flight'))
    .filter(
      ({ label, text, line }) =>
        label?.position === 'inline' || text === line.text.replace('#', ''),
    );
  return numbers.flatMap((number) => {
    const tokens = document.paragraphs.flatMap((paragraph) => paragraph.tokens);
    const designator = [...findCategories(AIRLINE_NAMES, tokens)].find((name) => name !== 'none');
    const flightNumber = designator && formatFlightNumber(designator, number.text);
    return flightNumber ? { ...number, flightNumber, isCertain: true } : [];
  });
}

/** Gate "B61", reference "BA1234" and a codeshare partner's number are not the ticket's flight. */
function isTicketedFlight(flight: Flight): boolean {
  const { text, line, paragraph, index, label, isCertain } = flight;
  if (hasDirectLabel(flight, 'flight')) return isCertain || text === line.text;
  if (
    label?.position === 'inline' &&
    hasDirectLabel(flight, 'gate', 'reference') &&
    !text.includes(' ')
  )
    return false;
  return (
    isCertain &&
    !CODESHARE_PREFIX.test(line.text.slice(0, locateOffset(paragraph, index).lineOffset))
  );
}

function findFlights(document: ScreenDocument): Flight[] {
  const flights = collectEntities(document, findFlightCandidates)
    .map((flight) => ({ ...flight, isCertain: isTicketedFlight(flight) }))
    .filter((flight) => !document.addresses.some((address) => isOverlapping(address, flight)))
    .filter(({ isCertain, text }) => isCertain || /..\d\d$/.test(text));
  const hasCertainFlight = flights.some(({ isCertain }) => isCertain);
  return sortEntities(hasCertainFlight ? flights : [...flights, ...findBareNumbers(document)]);
}

/** Returns a function that counts the distinct words of a mode in `paragraphs`. */
export function createModeWordCounter(paragraphs: Paragraph[]): (mode: Mode) => number {
  const terms = paragraphs.flatMap(({ tokens }) => findTerms(MODE_WORDS, tokens));
  const phrases = [...new Set(terms.map(({ categories }) => categories))];
  return (mode) =>
    phrases
      .filter((categories) => categories.includes(mode))
      .reduce((count, categories) => count + (categories.includes('decisive') ? 2 : 1), 0);
}

function chooseMode(
  document: ScreenDocument,
  flightCount: number,
): Pick<TripDocument, 'mode' | 'isModeUncertain'> {
  if (findBarcodeLegs(document).length > 0) return { mode: 'flight', isModeUncertain: false };
  const airportCount = Math.min(
    2,
    document.airports.length + Number(AIRPORT_WORD.test(document.text)),
  );
  const countWords = createModeWordCounter(document.paragraphs);
  const firstDate = document.dates.find((date) =>
    hasLabel(date, 'departure', 'arrival', 'checkIn'),
  );
  const endDates = document.dates.filter((date) => hasLabel(date, 'checkOut'));
  const candidates = MODES.map((mode) => ({
    value: mode,
    features: {
      wordCount: Math.log2(1 + countWords(mode)),
      flightCount: mode === 'flight' && Math.log2(1 + flightCount),
      airportCount: mode === 'flight' && airportCount,
      hasNoAirport: mode === 'flight' && airportCount === 0,
      hasDepartureFirst:
        mode !== 'stay' && mode !== 'car' && !!firstDate && hasLabel(firstDate, 'departure'),
      hasCheckOutTime: mode === 'stay' && countWords(mode) > 1 && endDates.some(({ time }) => time),
    },
  }));
  const { best, isUncertain } = rankCandidates(document, MODE_DECISION, candidates);
  return { mode: best?.value ?? 'flight', isModeUncertain: isUncertain };
}

export function buildTripDocument(screenDocument: ScreenDocument): TripDocument {
  const document = { ...screenDocument, labelEntities: findLabelEntities(screenDocument) };
  const flights = findFlights(document);
  const certainFlights = flights.filter(({ isCertain }) => isCertain);
  const flightNumbers = [...new Set(certainFlights.map(({ flightNumber }) => flightNumber))];
  const { mode, isModeUncertain } = chooseMode(document, flightNumbers.length);
  const entities =
    mode === 'flight'
      ? { flights, flightNumbers, locations: findAirportLocations(document) }
      : { flights: [], flightNumbers: [], locations: findStationLocations(document) };
  return {
    ...document,
    ...findSchedule(document, certainFlights),
    ...entities,
    mode,
    isModeUncertain,
  };
}
