import { createWordSet } from '@/domain/pattern';
import { isMajorCode } from '@/extraction/airports/airport-table';
import { findLegOutlines } from '@/extraction/extractors/trip/legs/leg-outlines';
import { isCodeRoute } from '@/extraction/extractors/trip/mentions/routes';
import {
  findTripMentions,
  type TripMentions,
} from '@/extraction/extractors/trip/mentions/trip-mentions';
import { isAirlineDesignator } from '@/extraction/extractors/trip/parsers/airlines';
import { findBarcodeLegs } from '@/extraction/extractors/trip/parsers/boarding-pass-barcode';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { countKeywords } from '@/extraction/layout/word-count';
import type { Features } from '@/extraction/ranking/rank-candidates';

/** A screenshot with none of these words and no airport codes is not parsed any further. */
const TRANSPORT_KEYWORDS = createWordSet(`
  flight flights flt airline airlines airways boarding gate terminal pnr depart departs departure
  departing dep lands train trains rail railcard platform carriage coach bus ferry ferries sailing
  outbound outward itinerary passenger journey seat trip hbf tgv`);

const CODE_OR_DESIGNATOR = /\b(?:[A-Z]{3}\b|[A-Z\d]{2}(?= ?\d{1,4}\b))/g;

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

export function computeTransportFeatures(document: ScreenDocument): Features {
  if (findBarcodeLegs(document).length > 0) return { hasBoardingPass: true };
  if (!hasTransportHint(document)) return {};
  const mentions = findTripMentions(document);
  const hasCodeRoute = mentions.routes.some(isCodeRoute);
  return {
    hasFlightNumber: mentions.flights.length > 0,
    hasCodeRoute,
    hasNamedRoute: mentions.routes.length > 0 && !hasCodeRoute,
    hasAlternativeDepartures: hasAlternativeDepartures(mentions),
  };
}
