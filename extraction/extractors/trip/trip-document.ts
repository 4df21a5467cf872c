import { countDaysBetween } from '@/domain/time/date-value';
import { hasLabel } from '@/extraction/entities/labels';
import type { TripFields } from '@/extraction/extractors/trip/choice';
import { DECISIONS } from '@/extraction/extractors/trip/decisions';
import { findFlights } from '@/extraction/extractors/trip/flights';
import { findLocations, type LocationEntity } from '@/extraction/extractors/trip/locations';
import type { TripEntity } from '@/extraction/extractors/trip/pairs';
import { findBarcodeLegs } from '@/extraction/extractors/trip/parsers/boarding-pass-barcode';
import { getRowOffset } from '@/extraction/extractors/trip/position';
import { findSchedule, type Schedule } from '@/extraction/extractors/trip/schedule-entities';
import {
  findLabelEntities,
  type LabelledDocument,
} from '@/extraction/extractors/trip/ticket-labels';
import type { Paragraph, ScreenDocument } from '@/extraction/layout/screen-document';
import { findTerms } from '@/extraction/lexicon/lexicon';
import { AIRPORT_WORDS, MODE_WORDS } from '@/extraction/lexicon/trip/trip-words';
import { isCalendarForm } from '@/extraction/parsers/dates/date-phrase';
import { rankCandidates } from '@/extraction/ranking/rank-candidates';

export type Mode = TripFields['mode'];

/** A document with the entities that only a trip needs. Each list is in reading order. */
export interface TripDocument extends LabelledDocument, Schedule {
  mode: Mode;
  isModeUncertain: boolean;
  flightCandidates: TripEntity[];
  /** The `flightCandidates` that have a known airline or a label. */
  flights: TripEntity[];
  /** The distinct values of `flights`. */
  flightNumbers: string[];
  locations: LocationEntity[];
}

export const MAX_USUAL_DAY_COUNT = 30;
const MODES: readonly Mode[] = ['flight', 'train', 'coach', 'ferry', 'stay', 'car'];

/** A stay or a car hire has a first and a last day, where a journey has a route. */
export function isRental(mode: Mode): boolean {
  return mode === 'stay' || mode === 'car';
}

/** Counts the distinct words of each mode in `paragraphs`. */
export function countModeWords(paragraphs: Paragraph[]): Record<Mode, number> {
  const terms = paragraphs.flatMap(({ tokens }) => findTerms(MODE_WORDS, tokens));
  const counts = { flight: 0, train: 0, coach: 0, ferry: 0, stay: 0, car: 0 };
  for (const categories of new Set(terms.map((term) => term.categories)))
    for (const mode of categories.filter((category) => category !== 'decisive'))
      counts[mode] += categories.includes('decisive') ? 2 : 1;
  return counts;
}

/** True for two days of a booking side by side, or an afternoon and the morning of a later day. */
export function hasPeriod({ dates }: ScreenDocument): boolean {
  const days = dates.filter(({ dateForm }) => isCalendarForm(dateForm));
  return days.slice(1).some((end, index) => {
    const start = days[index];
    const dayCount = countDaysBetween(start.date ?? '', end.date ?? '');
    const hasStayHours = !!start.time && !!end.time && start.time > '12:00' && end.time <= '12:00';
    const isPair = hasStayHours || getRowOffset(start, end) === 0;
    return isPair && dayCount > 1 && dayCount <= MAX_USUAL_DAY_COUNT;
  });
}

function chooseMode(
  document: ScreenDocument,
  flightCount: number,
): Pick<TripDocument, 'mode' | 'isModeUncertain'> {
  if (findBarcodeLegs(document).length > 0) return { mode: 'flight', isModeUncertain: false };
  const { airports, dates, paragraphs, words } = document;
  const airportCount = airports.length + Number(AIRPORT_WORDS.some((word) => words.has(word)));
  const wordCounts = countModeWords(paragraphs);
  const firstDate = dates.find((date) => hasLabel(date, 'departure', 'arrival', 'checkIn'));
  // A guest arrives on one day, and departs on a later one.
  const firstDay = firstDate && hasLabel(firstDate, 'arrival') ? firstDate.date : null;
  const hasArrivalFirst = dates.some(
    (item) => firstDay && item.date && item.date > firstDay && hasLabel(item, 'departure'),
  );
  const hasCheckOutTime = dates.some((date) => date.time && hasLabel(date, 'checkOut'));
  const candidates = MODES.map((mode) => ({
    value: mode,
    features: {
      wordCount: Math.log2(1 + wordCounts[mode]),
      flightCount: mode === 'flight' && Math.log2(1 + flightCount),
      airportCount: mode === 'flight' && Math.min(2, airportCount),
      // A page of flights can include a stay, but a page of stays has no flights.
      hasFlightRoute: mode === 'flight' && flightCount > 0 && airports.length > 1,
      hasNoAirport: mode === 'flight' && airportCount === 0,
      hasDepartureFirst: !isRental(mode) && firstDate && hasLabel(firstDate, 'departure'),
      hasArrivalFirst: mode === 'stay' && hasArrivalFirst,
      hasPeriod: isRental(mode) && flightCount === 0 && hasPeriod(document),
      hasCheckOutTime: isRental(mode) && wordCounts[mode] > 1 && hasCheckOutTime,
    },
  }));
  const { best, isUncertain } = rankCandidates(document, DECISIONS.mode, candidates);
  return { mode: best?.value ?? 'flight', isModeUncertain: isUncertain };
}

export function buildTripDocument(screenDocument: ScreenDocument): TripDocument {
  const document = { ...screenDocument, labelEntities: findLabelEntities(screenDocument) };
  const flightCandidates = findFlights(document);
  const flights = flightCandidates.filter(({ features }) => features.isCertain);
  const flightNumbers = [...new Set(flights.map(({ value }) => value))];
  const { mode, isModeUncertain } = chooseMode(document, flightNumbers.length);
  const locations = isRental(mode) ? [] : findLocations(document, mode === 'flight');
  const schedule = findSchedule(document, flights);
  const result = { ...document, ...schedule, locations, mode, isModeUncertain };
  return mode === 'flight'
    ? { ...result, flightCandidates, flights, flightNumbers }
    : { ...result, flightCandidates: [], flights: [], flightNumbers: [] };
}
