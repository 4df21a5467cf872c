import { isMajorCode } from '@/extraction/airports/airport-table';
import { SCORES, sumSignalWeights } from '@/extraction/extractor';
import type { Signal } from '@/extraction/extractor';
import { BOOKING, SHOPPING } from '@/extraction/extractors/trip/booking-signals';
import { findLegOutlines } from '@/extraction/extractors/trip/legs/leg-outlines';
import { isCodeRoute } from '@/extraction/extractors/trip/mentions/routes';
import { findTripMentions } from '@/extraction/extractors/trip/mentions/trip-mentions';
import type { TripMentions } from '@/extraction/extractors/trip/mentions/trip-mentions';
import { isAirlineDesignator } from '@/extraction/extractors/trip/parsers/airlines';
import { findBarcodeLegs } from '@/extraction/extractors/trip/parsers/boarding-pass-barcode';
import { RAIL_TICKET } from '@/extraction/extractors/trip/parsers/transport-mode';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { countKeywords } from '@/extraction/layout/word-count';
import { createWordPattern, createWordSet } from '@/extraction/parsers/pattern';

/** A screenshot with none of these words and no airport codes is not parsed any further. */
const TRANSPORT_KEYWORDS = createWordSet(`
  flight flights flt airline airlines airways boarding gate terminal pnr depart departs departure
  departing dep lands train trains rail railcard platform carriage coach bus ferry ferries sailing
  outbound outward itinerary passenger journey seat trip hbf tgv`);

const OTHER_ACTIVITY = createWordPattern(`
  doors(?! clos), venue, concert, kick-? ?off, admission, rsvp, vs, stadium, arena, sec(?:tion)?\\srow,
  getting t?here, walk \\d+ min\\w*, min(?:ute)? read, said`);
const KEYWORD_SIGNALS: readonly Signal[] = [
  { pattern: BOOKING, weight: 15 },
  {
    pattern: createWordPattern('dep, depart\\w*, arriv\\w+, lands, outbound, outward'),
    weight: 10,
  },
  { pattern: createWordPattern('board(?:s|ing), passengers?, travell?ers?, adults?'), weight: 10 },
  { pattern: createWordPattern('gate, terminal, platform, seats?, berth'), weight: 10 },
  {
    pattern: createWordPattern(
      'airlines?, airways, airport, economy, baggage, non-?stop, railcard',
    ),
    weight: 10,
  },
  { pattern: RAIL_TICKET, weight: 10 },
  { pattern: OTHER_ACTIVITY, weight: -35 },
];
/** Without a route or one of these, "AC1200" is a model number. */
const FLIGHT_KEYWORD = createWordPattern(
  'flights?, flt, gate, boarding, airlines?, airways, depart(?:s|ure), lands',
);
const WEIGHTS = { flightNumber: 45, codeRoute: 35, namedRoute: 20, mode: 15, time: 10 };
/** The keyword weight that compensates for a missing time or means of transport. */
const STRONG_KEYWORD_WEIGHT = 20;
const PRICE = /[$£€₹] ?\d|\b(?:rs|inr|usd|eur|gbp|aud)\.? ?\d|\d ?€/gi;
const CODE_OR_DESIGNATOR = /\b(?:[A-Z]{3}\b|[A-Z\d]{2}(?= ?\d{1,4}\b))/g;
const BOARD_HEADING =
  /^(?:live |all )?(?:departures|arrivals)\b|\b(?:departures|arrivals|timetable)$/im;
const CLOCK_LIST =
  /^(?:world )?clocks?$|^time ?zones?\b|[+-]\d+ ?hrs?\b|\b(?:hours?|hrs?) (?:ahead|behind)\b/im;
const LIST_LIMITS = { priceCount: 3, timeCount: 3 };

function hasTransportHint(document: ScreenDocument): boolean {
  if (countKeywords(document, TRANSPORT_KEYWORDS) > 0) return true;
  const { text, hasCapitals } = document;
  const capitals = (hasCapitals ? text : text.toUpperCase()).match(CODE_OR_DESIGNATOR) ?? [];
  return capitals.some((code) => isMajorCode(code) || isAirlineDesignator(code));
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

/** Concert tickets also have gates, seats and references, so keywords alone describe no journey. */
function describesJourney(
  { text }: ScreenDocument,
  mentions: TripMentions,
  keywordWeight: number,
): boolean {
  const { mode, flights, routes, schedule } = mentions;
  const timeCount = schedule.filter(({ time }) => time !== null).length;
  const hasStrongKeywords = keywordWeight >= STRONG_KEYWORD_WEIGHT;
  if (flights.length > 0) return routes.length > 0 || FLIGHT_KEYWORD.test(text);
  if (mode === null && CLOCK_LIST.test(text)) return false;
  if (routes.some(isCodeRoute)) {
    const hasTravelWord = mode !== null || keywordWeight > 0;
    return hasStrongKeywords || timeCount >= 2 || (hasTravelWord && timeCount === 1);
  }
  const hasDeparture = schedule.some(({ role }) => role === 'departure' || role === 'boarding');
  const isRailTicket = timeCount > 0 && RAIL_TICKET.test(text);
  if (routes.length === 0)
    return mode !== null && hasStrongKeywords && (hasDeparture || isRailTicket);
  if (mode === null)
    return hasStrongKeywords && (hasDeparture || /\b(?:airport|pnr)\b/i.test(text));
  return hasStrongKeywords || timeCount > 0;
}

export function scoreTransport(document: ScreenDocument): number {
  if (findBarcodeLegs(document).length > 0) return SCORES.certain;
  if (!hasTransportHint(document)) return 0;
  const mentions = findTripMentions(document);
  const keywordWeight = sumSignalWeights(KEYWORD_SIGNALS, document.text);
  if (!describesJourney(document, mentions, keywordWeight) || isListOfOptions(document, mentions))
    return 0;
  const { mode, flights, routes, schedule } = mentions;
  const routeWeight = routes.some(isCodeRoute) ? WEIGHTS.codeRoute : WEIGHTS.namedRoute;
  const modeWeight = flights.length > 0 ? WEIGHTS.flightNumber : WEIGHTS.mode;
  const score =
    keywordWeight +
    (routes.length > 0 ? routeWeight : 0) +
    (mode === null ? 0 : modeWeight) +
    (schedule.some(({ time }) => time !== null) ? WEIGHTS.time : 0);
  return Math.min(SCORES.certain, score);
}
