import { SCORES, sumSignalWeights, type Signal } from '@/extraction/extractor';
import { isUnambiguousCode } from '@/extraction/extractors/trip/airport-parser';
import { findBarcodeLegs } from '@/extraction/extractors/trip/boarding-pass-barcode';
import { findFlightMentions } from '@/extraction/extractors/trip/flight-mentions';
import { findLegOutlines } from '@/extraction/extractors/trip/leg-outlines';
import { isCodeRoute } from '@/extraction/extractors/trip/routes';
import { findStayDates } from '@/extraction/extractors/trip/stay-dates';
import { findTripMentions, type TripMentions } from '@/extraction/extractors/trip/trip-mentions';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { createWordPattern } from '@/extraction/parsers/pattern';

/** A screenshot with none of these words and no airport codes is not parsed any further. */
const TRANSPORT_WORDS =
  `flight flights flt airline airlines airways boarding gate terminal pnr depart
  departs departure departing dep lands train trains rail railcard platform carriage coach bus ferry
  ferries sailing outbound outward itinerary passenger journey seat`.split(/\s+/);
const STAY_WORDS = 'checkout checkin check night nights stay hotel'.split(' ');

const BOOKING = createWordPattern(`
  pnr, locator, confirm(?:ed|ation), (?:booking|reservation) (?:ref\\w*|code|number|no|id), ref,
  reference, e-?ticket, ticket (?:number|no), boarding pass, itinerary,
  (?:your|my) (?:trips?|booking|reservation|tickets?|stay)`);
const SHOPPING = createWordPattern(`
  \\d+ (?:flights|results|trains|buses|properties|stays) (?:found|available), cheapest, fastest, sort(?:ed)? by,
  filters?, (?:select|choose) (?:an? |your )?(?:flight|fare|train|outbound|return|depart\\w+|rooms?),
  search (?:flights|trains|buses|results), (?:seats?|rooms?) left, track prices, book now, reserve,
  (?:best|top) (?:departing )?flights, view deals?, (?:see|check) availability, sale, fares from`);
const TRANSPORT_SIGNALS: readonly Signal[] = [
  { pattern: BOOKING, weight: 15 },
  {
    pattern: createWordPattern('dep, depart\\w*, arriv\\w+, lands, outbound, outward'),
    weight: 10,
  },
  { pattern: createWordPattern('board(?:s|ing), passengers?, adults?'), weight: 10 },
  { pattern: createWordPattern('gate, terminal, platform, seats?, berth'), weight: 10 },
  {
    pattern: createWordPattern(
      'doors(?! clos), venue, concert, kick-? ?off, admission, rsvp, getting (?:t?here)',
    ),
    weight: -30,
  },
];
const STAY_SIGNALS: readonly Signal[] = [
  { pattern: BOOKING, weight: 25 },
  { pattern: createWordPattern('check[ -]?in'), weight: 15 },
  { pattern: createWordPattern('check[ -]?out'), weight: 15 },
  { pattern: createWordPattern('\\d+[ -]nights?'), weight: 15 },
  {
    pattern: createWordPattern('hotel, hostel, inn, resort, rooms?, host(?:ed)?, stay, guests?'),
    weight: 15,
  },
];
const WEIGHTS = {
  flightNumber: 30,
  codeRoute: 30,
  namedRoute: 15,
  mode: 10,
  time: 10,
  stayDates: 20,
};
const LODGING = createWordPattern('check[ -]?out, nights?, stay, hotel, hostel, inn, resort');
const MIN_STAY_WEIGHT = 45;
const PRICE = /[$£€₹] ?\d|\b(?:rs|inr|usd|eur|gbp|aud)\.? ?\d|\d ?€/gi;
const BOARD_HEADING =
  /^(?:live |all )?(?:departures|arrivals)\b|\b(?:departures|arrivals|timetable)$/im;
const LIST_LIMITS = { priceCount: 3, timeCount: 3 };

function hasTransportHint({ words }: ScreenDocument): boolean {
  if (TRANSPORT_WORDS.some((word) => words.has(word))) return true;
  return [...words].some((word) => word.length === 3 && isUnambiguousCode(word.toUpperCase()));
}

/** True when one route is offered at several times. */
function hasAlternativeDepartures(mentions: TripMentions): boolean {
  const legs = findLegOutlines(mentions).filter(
    ({ origin, departure }) => origin && departure && !departure.status,
  );
  const routeKeys = legs.map(({ origin, destination }) => `${origin?.name} ${destination?.name}`);
  const departureKeys = legs.map(
    ({ departure }, index) => `${routeKeys[index]} ${departure?.time}`,
  );
  return new Set(departureKeys).size > new Set(routeKeys).size;
}

/** True for search results, fare lists and departure boards, which nobody has booked. */
function isListOfOptions({ text }: ScreenDocument, mentions: TripMentions): boolean {
  if (BOOKING.test(text)) return false;
  const timeCount = mentions.schedule.filter(({ time }) => time !== null).length;
  const priceCount = text.match(PRICE)?.length ?? 0;
  if (SHOPPING.test(text)) return true;
  if (timeCount < LIST_LIMITS.timeCount) return false;
  return (
    priceCount >= LIST_LIMITS.priceCount ||
    BOARD_HEADING.test(text) ||
    hasAlternativeDepartures(mentions)
  );
}

export function scoreTransport(document: ScreenDocument): number {
  if (findBarcodeLegs(document).length > 0) return SCORES.certain + 10;
  if (!hasTransportHint(document)) return 0;
  const mentions = findTripMentions(document);
  const { mode, flights, routes, schedule } = mentions;
  const hasCodeRoute = routes.some(isCodeRoute);
  const keywordWeight = sumSignalWeights(TRANSPORT_SIGNALS, document.text);
  const hasTime = schedule.some(({ time }) => time !== null);
  const hasDeparture = schedule.some(({ role }) => role === 'departure');
  // Concert tickets also have gates, seats and references, so keywords alone score nothing.
  const evidenceCount = [
    mode !== null,
    routes.length > 0,
    hasCodeRoute,
    hasDeparture,
    flights.length > 0,
  ].filter(Boolean).length;
  if (evidenceCount < 2 || isListOfOptions(document, mentions)) return 0;
  if (!hasTime && flights.length === 0 && keywordWeight < 20) return 0;
  const routeWeight = hasCodeRoute ? WEIGHTS.codeRoute : WEIGHTS.namedRoute;
  return Math.min(
    SCORES.certain,
    keywordWeight +
      (flights.length > 0 ? WEIGHTS.flightNumber : 0) +
      (routes.length > 0 ? routeWeight : 0) +
      (mode !== null && flights.length === 0 ? WEIGHTS.mode : 0) +
      (hasTime ? WEIGHTS.time : 0),
  );
}

export function scoreStay(document: ScreenDocument): number {
  const { words, text, dates } = document;
  if (dates.length === 0 || !STAY_WORDS.some((word) => words.has(word))) return 0;
  const weight = sumSignalWeights(STAY_SIGNALS, text);
  if (weight < MIN_STAY_WEIGHT || (SHOPPING.test(text) && !BOOKING.test(text))) return 0;
  // A flight also has a check-in, and its confirmation often advertises hotels.
  if (!LODGING.test(text) || (words.has('flight') && findFlightMentions(document).length > 0))
    return 0;
  const { checkIn, checkOut } = findStayDates(document);
  const hasEnd =
    checkOut.date === null ? /\d[ -]nights?\b/i.test(text) : checkOut.date !== checkIn.date;
  return checkIn.date !== null && hasEnd ? Math.min(SCORES.certain, weight + WEIGHTS.stayDates) : 0;
}
