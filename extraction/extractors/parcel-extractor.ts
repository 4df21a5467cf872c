import { createFields } from '@/domain/leaves/leaf-fields';
import { composePattern, createWordPattern, createWordSet } from '@/domain/pattern';
import { createUncertainField, type ExtractedDraft, type Extractor } from '@/extraction/extractor';
import { createParcelTitle } from '@/extraction/extractors/parcel/parcel-title';
import {
  findDistinctiveNumber,
  findTrackingNumber,
} from '@/extraction/extractors/parcel/tracking-number';
import {
  createDeadlineField,
  findLabelledDate,
  type DateField,
} from '@/extraction/layout/labelled-date';
import { findLabelledValue } from '@/extraction/layout/labelled-value';
import { findDocumentLinks } from '@/extraction/layout/page-link';
import { joinText } from '@/extraction/layout/rows';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { hasHeadingSize } from '@/extraction/layout/title';
import { countKeywords } from '@/extraction/layout/word-count';
import { findCarrierNames, type CarrierName } from '@/extraction/parsers/carrier-table';
import { getTrackingUrl, type TrackingMatch } from '@/extraction/parsers/tracking-number-parser';
import type { Features } from '@/extraction/ranking/rank-candidates';

const PARCEL_KEYWORDS = createWordSet(`
  parcel parcels package packages shipment shipped dispatched despatched tracking track delivery
  courier carrier consignment awb waybill order transit facility sorting locker`);

const FORECAST_LABEL = createWordPattern(`
  arriv(?:es?|ing|al), expect(?:ed)?, estimated?, est, eta, due, (?:re)?scheduled, get it, coming,
  be delivered, deliver(?:ing)?, (?<!for )delivery, with you, (?:get|be) there`);
const OUTCOME_LABEL = createWordPattern('delivered, out for delivery');
const OTHER_DATE_LABEL = createWordPattern(`
  ordered, placed, order date, shipped, ship date, d[ie]spatched, sent, returns?, updated?, created,
  arrived, departed, picked up, collected, received, (?:previously|originally|was) (?:expected|due)`);

const CARRIER_LABEL =
  /^(?:carrier|courier|(?:delivery|courier) partner)\b|\b(?:shipped|sent) (?:with|via)\b/i;
const NAME = /[a-z][a-z&-]{1,15}(?: [a-z&-]{1,15}){0,2}/;
const LEADING_NAME = composePattern`^(${NAME})(?:$|[,.(]| [-·•|(])`;
const CARRIER_SUFFIX = createWordPattern('post, express, logistics, couriers?, freight, cargo');
const CARRIER_LIKE_NAME = composePattern`^${NAME} ${CARRIER_SUFFIX}$`;

const TRACKING_LINK = /track|trk/i;

function computeKindFeatures(document: ScreenDocument): Features {
  const hasDistinctiveTrackingNumber = findDistinctiveNumber(document) !== null;
  if (countKeywords(document, PARCEL_KEYWORDS) === 0 && !/\d{10}/.test(document.text))
    return { hasDistinctiveTrackingNumber };
  const carriers = findCarrierNames(document.text);
  return {
    hasDistinctiveTrackingNumber,
    hasCarrier: carriers.length > 0,
    hasTrackingNumber: findTrackingNumber(document, carriers) !== null,
  };
}

/** Reads a carrier that is not in the table from its label, its name's ending or "Name · number". */
function findUnlistedCarrier(document: ScreenDocument, match: TrackingMatch | null): string | null {
  const parseValue = (text: string): string | null => LEADING_NAME.exec(text)?.[1] ?? null;
  const numberLine =
    match && document.lines.find(({ text }) => text.toUpperCase().endsWith(match.trackingNumber));
  const adjacentName =
    numberLine && !/track|number|awb/i.test(numberLine.text) ? parseValue(numberLine.text) : null;
  return (
    findLabelledValue(document, { label: CARRIER_LABEL, parseValue }) ??
    document.lines.find(({ text }) => CARRIER_LIKE_NAME.test(text))?.text ??
    adjacentName
  );
}

/** A named carrier outranks the number's format, except Amazon, which is often only the shop. */
function selectCarrier(
  namedCarriers: CarrierName[],
  match: TrackingMatch | null,
): CarrierName | null {
  const [namedCarrier = null] = namedCarriers;
  if (!match?.carrier) return namedCarrier;
  const isFormatDecisive = namedCarriers.includes(match.carrier) || namedCarrier === 'Amazon';
  return isFormatDecisive ? match.carrier : (namedCarrier ?? match.carrier);
}

/** As a sentence or a heading. In small print the words label a stage of a progress bar. */
function isOutForDelivery(document: ScreenDocument): boolean {
  const headings = joinText(document.paragraphs.filter(hasHeadingSize), '\n');
  return (
    /out for delivery/i.test(headings) || /(?:is|'s|now) out for delivery/i.test(document.text)
  );
}

function findExpectedDate(document: ScreenDocument): DateField {
  const candidate =
    findLabelledDate(document, { label: FORECAST_LABEL, otherLabel: OTHER_DATE_LABEL }) ??
    findLabelledDate(document, { label: OUTCOME_LABEL, otherLabel: OTHER_DATE_LABEL });
  if (candidate === null && isOutForDelivery(document)) {
    const { referenceDate: date, timeZone } = document.dateContext;
    const uncertainField = createUncertainField('expectedDate', 'Out for delivery');
    return { value: { date, time: null, timeZone }, uncertainFields: [uncertainField] };
  }
  const day = candidate && { ...candidate, time: null, endTime: null, timeZone: null };
  return createDeadlineField(document, 'expectedDate', day);
}

function extractParcel(document: ScreenDocument): ExtractedDraft[] {
  const namedCarriers = findCarrierNames(document.text);
  const match = findTrackingNumber(document, namedCarriers);
  const trackingNumber = match?.trackingNumber ?? null;
  const carrier = selectCarrier(namedCarriers, match) ?? findUnlistedCarrier(document, match);
  // The carrier's own page comes first: a printed link may be misread, or part of a scam message.
  const trackingUrl =
    getTrackingUrl(carrier, trackingNumber) ??
    findDocumentLinks(document).find(
      (url) => TRACKING_LINK.test(url) || findCarrierNames(url).length > 0,
    ) ??
    null;
  const { value: expectedDate, uncertainFields } = findExpectedDate(document);
  if (match?.isValid === false) {
    uncertainFields.push(createUncertainField('trackingNumber', trackingNumber));
  }
  const fields = createFields('parcel', { carrier, trackingNumber, trackingUrl, expectedDate });
  return [{ kind: 'parcel', title: createParcelTitle(document, carrier), fields, uncertainFields }];
}

export const parcelExtractor: Extractor = {
  computeKindFeatures,
  extractDrafts: extractParcel,
};
