import { createFields } from '@/domain/leaves/leaf-fields';
import { createUncertainField, SCORES, sumSignalWeights } from '@/extraction/extractor';
import type { ExtractedDraft, Extractor, Signal } from '@/extraction/extractor';
import { createParcelTitle, PARCEL_NOUN } from '@/extraction/extractors/parcel/parcel-title';
import {
  findDistinctiveNumber,
  findTrackingNumber,
} from '@/extraction/extractors/parcel/tracking-number';
import { PLACED_ORDER, PURCHASE_BUTTON } from '@/extraction/extractors/shared-signals';
import { createDeadlineField, findLabelledDate } from '@/extraction/layout/labelled-date';
import type { DateField } from '@/extraction/layout/labelled-date';
import { findLabelledValue } from '@/extraction/layout/labelled-value';
import { findDocumentLinks } from '@/extraction/layout/page-link';
import { joinText } from '@/extraction/layout/rows';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { hasHeadingSize } from '@/extraction/layout/title';
import { countKeywords } from '@/extraction/layout/word-count';
import { findCarrierNames } from '@/extraction/parsers/carrier-table';
import type { CarrierName } from '@/extraction/parsers/carrier-table';
import { composePattern, createWordPattern, createWordSet } from '@/extraction/parsers/pattern';
import { getTrackingUrl } from '@/extraction/parsers/tracking-number-parser';
import type { TrackingMatch } from '@/extraction/parsers/tracking-number-parser';

const PARCEL_KEYWORDS = createWordSet(`
  parcel parcels package packages shipment shipped dispatched despatched tracking track delivery
  courier carrier consignment awb waybill order transit facility sorting locker`);

const PROGRESS = createWordPattern(`
  shipped, d[ie]spatched, on (?:its|the) way, arriv(?:es?|ing), (?:be|been|was) delivered, is (?:coming|due),
  ready (?:for|to) (?:collect(?:ion)?|pick ?up)`);
const STAGE_KEYWORDS = createWordSet('ordered packed shipped dispatched delivered');
const SIGNALS: Signal[] = [
  { pattern: composePattern`${PARCEL_NOUN}[^.\n]{0,40}${PROGRESS}|\bdeliver your\b`, weight: 34 },
  {
    pattern: composePattern`\btrack (?:your |my |this )?${PARCEL_NOUN}|\b(?:tracking|shipment) ?(?:n[ou]|id|code|ref|#|:)`,
    weight: 25,
  },
  {
    pattern: createWordPattern(
      `
      out for delivery, in transit, label created, delivery attempt(?:ed)?, ready to collect,
      (?:sorting|distribution|delivery|regional) (?:cent(?:re|er)|facility|office|hub), customs clearance`,
    ),
    weight: 25,
  },
  {
    pattern: createWordPattern(
      '(?:estimated|expected|scheduled) delivery, delivery (?:date|estimate|window), (?:expected|arrives) by, arriving, get it(?= by| \\w+,? \\d)',
    ),
    weight: 20,
  },
  {
    pattern: createWordPattern(
      'parcels?, packages?, shipments?, consignment, courier, awb, waybill',
    ),
    weight: 12,
  },
  { pattern: PLACED_ORDER, weight: 20 },
  { pattern: PURCHASE_BUTTON, weight: -40 },
];
const WEIGHTS = { perStage: 6, carrier: 15, trackingNumber: 18 };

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

function scoreParcel(document: ScreenDocument): number {
  const formatScore = findDistinctiveNumber(document) === null ? 0 : SCORES.likely;
  if (countKeywords(document, PARCEL_KEYWORDS) === 0 && !/\d{10}/.test(document.text))
    return formatScore;
  const textScore = sumSignalWeights(SIGNALS, document.text);
  const carriers = findCarrierNames(document.text);
  if (textScore < 0 || (textScore === 0 && carriers.length === 0)) return formatScore;
  const match = findTrackingNumber(document, carriers);
  // A carrier's name beside a number in its format needs no other wording.
  if (textScore === 0 && !(match?.carrier && match.isValid)) return formatScore;
  const valueScore =
    WEIGHTS.perStage * countKeywords(document, STAGE_KEYWORDS) +
    (carriers.length > 0 ? WEIGHTS.carrier : 0) +
    (match === null ? 0 : WEIGHTS.trackingNumber);
  return Math.min(SCORES.certain, formatScore + textScore + valueScore);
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
  scoreDocument: scoreParcel,
  extractDrafts: extractParcel,
};
