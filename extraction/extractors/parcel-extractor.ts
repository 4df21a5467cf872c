import type { Entity } from '@/extraction/entities/entity';
import { findBusinessNames, rankSenderTitles } from '@/extraction/entities/senders';
import { describeEntity, listCategories } from '@/extraction/entities/term-context';
import type { ExtractedDraft, Extractor } from '@/extraction/extractor';
import { createDraft } from '@/extraction/extractors/create-draft';
import { readDelivery } from '@/extraction/extractors/parcel/delivery';
import {
  rankTrackingNumbers,
  type TrackingNumber,
} from '@/extraction/extractors/parcel/tracking-number';
import { findLineBelow } from '@/extraction/layout/neighbors';
import { findDocumentLinks } from '@/extraction/layout/page-link';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { CARRIER_WORDS, ITEM_DETAIL, PARCEL_WORDS } from '@/extraction/lexicon/parcel-words';
import { findCarrier, findCarriers } from '@/extraction/parsers/carrier-table';
import { getTrackingUrl, parseTrackingNumber } from '@/extraction/parsers/tracking-number-parser';
import type { Features } from '@/extraction/ranking/rank-candidates';
import { rankField, type FieldCandidate } from '@/extraction/ranking/review-hints';
import weights from '@/extraction/weights/parcel/carrier.generated.json';

const NUMBER_HINT = /(?:\d[ -]?){7}/;
const ITEM_COUNT = /^\d ?[x×] (?=[a-z]{3})|(?<=[a-z]) [x×] ?\d$/i;
const CARRIER_SUFFIX = /. (?:post|express|logistics|couriers?|freight|cargo)\b/i;

const priors = {
  'label.carrier': 3,
  'previous.cue': 2,
  isKnownName: 5,
  // Amazon's name is also on parcels that another carrier delivers.
  isShop: -2.5,
  ownsFormat: 4,
  hasCarrierSuffix: 3,
  precedesNumber: 2,
  isNone: 1.5,
};
const DECISION = { name: 'parcel/carrier', fieldName: 'carrier', priors, weights };

function listNamedCarriers({ paragraphs }: ScreenDocument): string[] {
  return [...new Set(paragraphs.flatMap(({ tokens }) => findCarriers(tokens)))];
}

function listCarriers(
  document: ScreenDocument,
  number: TrackingNumber | null,
): FieldCandidate<string>[] {
  const otherNames = findBusinessNames(document).flatMap((name) => {
    const { text, line, paragraph, index, endIndex } = name;
    const features: Features = {
      ...describeEntity(document, name, CARRIER_WORDS),
      hasCarrierSuffix: CARRIER_SUFFIX.test(
        paragraph.text.slice(index, endIndex + ' courier'.length),
      ),
      precedesNumber:
        index === 0 && line.text.slice(endIndex).replace(/^\W+/, '') === number?.sourceText,
    };
    const hasEvidence = Object.keys(priors).some((featureName) => features[featureName]);
    return hasEvidence ? { value: findCarrier(text) ?? text, features } : [];
  });
  return [
    ...listNamedCarriers(document).map((value) => ({
      value,
      features: { isKnownName: true, isShop: value === 'Amazon' },
    })),
    ...(number?.carrier ? [{ value: number.carrier, features: { ownsFormat: true } }] : []),
    ...otherNames,
  ];
}

/** An ordered item has a count beside it, or a detail such as its size under it. */
function listItemNames(document: ScreenDocument): string[] {
  return document.paragraphs.flatMap((paragraph) => {
    const { text, lines } = paragraph;
    const textBelow = findLineBelow(document, lines[lines.length - 1])?.text ?? '';
    const isName = /^[a-z][^:#]+$/i.test(text) && !listCategories([paragraph], PARCEL_WORDS).length;
    const isOverDetail = isName && ITEM_DETAIL.test(textBelow) && !ITEM_DETAIL.test(text);
    return isOverDetail || ITEM_COUNT.test(text) ? text.replace(ITEM_COUNT, '') : [];
  });
}

/** Names a parcel by its content, its sender or its carrier. */
function listParcelTitles(document: ScreenDocument, carrier?: string | null): string[] {
  // A name alone on a later line is mostly a town on the parcel's route.
  const createTitle = ({ text, line }: Entity, isStated: boolean): string | null => {
    const isCarrier = carrier?.includes(text) || findCarrier(text);
    return !isCarrier && (isStated || line.index === 0) ? `Parcel from ${text}` : null;
  };
  const titles = rankSenderTitles(document, carrier ? `${carrier} parcel` : 'Parcel', createTitle);
  return [...listItemNames(document).slice(0, 2), ...titles];
}

function computeKindFeatures(document: ScreenDocument): Features {
  const carriers = listNamedCarriers(document);
  const canHaveNumber = document.input.barcodes.length > 0 || NUMBER_HINT.test(document.text);
  const number = canHaveNumber
    ? rankTrackingNumbers({ ...document, onDecision: undefined }, carriers).best
    : null;
  return {
    hasCarrier: carriers.some((name) => name !== 'Amazon'),
    hasTrackingNumber: number?.features.hasValidFormat || number?.features['label.trackingNumber'],
    hasDistinctiveTrackingNumber: parseTrackingNumber(number?.value ?? '', [])?.isValid,
  };
}

function extractParcel(document: ScreenDocument): ExtractedDraft[] {
  const trackingNumber = rankTrackingNumbers(document, listNamedCarriers(document));
  const carrier = rankField(document, DECISION, listCarriers(document, trackingNumber.best));
  const { dates: expectedDate, isDelivered } = readDelivery(document);
  const titles = listParcelTitles(document, carrier.best?.value);
  // The carrier's own page comes first: a printed link may be misread, or part of a scam message.
  const trackingUrl =
    getTrackingUrl(carrier.best?.value ?? null, trackingNumber.best?.value ?? null) ??
    findDocumentLinks(document).find((url) => /track|trk/i.test(url) || findCarrier(url));
  const rankings = { carrier, trackingNumber, expectedDate };
  return [createDraft('parcel', titles, rankings, { trackingUrl, isDelivered })];
}

export const parcelExtractor: Extractor = { computeKindFeatures, extractDrafts: extractParcel };
