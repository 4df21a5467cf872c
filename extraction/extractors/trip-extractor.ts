import type { LeafFields } from '@/domain/leaves/leaf-fields';
import type { ExtractedDraft, Extractor } from '@/extraction/extractor';
import {
  buildItinerary,
  markUncertainFlightNumbers,
} from '@/extraction/extractors/trip/legs/itinerary';
import { findLegs } from '@/extraction/extractors/trip/legs/legs';
import { isCancelledWithoutReplacement } from '@/extraction/extractors/trip/legs/replaced-legs';
import { findStay } from '@/extraction/extractors/trip/stay/stay';
import { isStay } from '@/extraction/extractors/trip/stay/stay-detection';
import { computeTransportFeatures } from '@/extraction/extractors/trip/transport-features';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { findTitle } from '@/extraction/layout/title';
import type { Features } from '@/extraction/ranking/rank-candidates';

type TripFields = LeafFields<'trip'>;

const MODE_NAMES: Record<TripFields['mode'], string> = {
  flight: 'Flight',
  train: 'Train',
  coach: 'Coach',
  ferry: 'Ferry',
  stay: 'Stay',
  car: 'Car hire',
};
const PASS_LINK = /\b(?:view|get|show|download|print|open)(?: your| my)? (?:boarding pass|ticket)/i;

function createTitle(fields: TripFields): string | null {
  const { mode, flightNumber } = fields;
  const origin = fields.originName ?? fields.originCode;
  const destination = fields.destinationName ?? fields.destinationCode;
  if (mode === 'stay') return destination && `Stay at ${destination}`;
  if (destination !== null) return `${origin ?? MODE_NAMES[mode]} to ${destination}`;
  if (flightNumber !== null) return `Flight ${flightNumber}`;
  if (origin !== null) return `${MODE_NAMES[mode]} from ${origin}`;
  return fields.bookingReference && `${MODE_NAMES[mode]} booking`;
}

/** A barcode is not always decoded, so the fields of a boarding pass also count. */
function isTicket({ input, text }: ScreenDocument, fields: TripFields): boolean {
  if (fields.mode === 'stay') return false;
  if (input.barcodes.some((payload) => !/^https?:/i.test(payload))) return true;
  if (fields.seat === null) return false;
  const hasPassFields = fields.boardingAt !== null && fields.passengerName !== null;
  return input.barcodes.length > 0 || (hasPassFields && !PASS_LINK.test(text));
}

function extractDrafts(document: ScreenDocument): ExtractedDraft[] {
  const legs = isStay(document) ? [findStay(document)] : buildItinerary(findLegs(document));
  return markUncertainFlightNumbers(legs).map(({ fields, uncertainFields }) => ({
    kind: 'trip',
    title: createTitle(fields) ?? findTitle(document) ?? MODE_NAMES[fields.mode],
    fields,
    uncertainFields,
    isTicket: isTicket(document, fields),
  }));
}

function computeKindFeatures(document: ScreenDocument): Features {
  return {
    ...computeTransportFeatures(document),
    hasStayDates: isStay(document),
    isTripCancelled: isCancelledWithoutReplacement(document),
  };
}

export const tripExtractor: Extractor = { computeKindFeatures, extractDrafts };
