import { createFields } from '@/domain/leaves/leaf-fields';
import type { ExtractedDraft, Extractor } from '@/extraction/extractor';
import { listNamedCarriers, rankCarriers } from '@/extraction/extractors/parcel/carrier';
import { readDelivery } from '@/extraction/extractors/parcel/delivery';
import { listParcelTitles } from '@/extraction/extractors/parcel/parcel-title';
import { rankTrackingNumbers } from '@/extraction/extractors/parcel/tracking-number';
import { findDocumentLinks } from '@/extraction/layout/page-link';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { tokenizeText } from '@/extraction/lexicon/lexicon';
import { findCarrierNames } from '@/extraction/parsers/carrier-table';
import { getTrackingUrl, parseTrackingNumber } from '@/extraction/parsers/tracking-number-parser';
import type { Features } from '@/extraction/ranking/rank-candidates';
import { createReviewHints } from '@/extraction/ranking/review-hints';

const TRACKING_LINK = /track|trk/i;
const NUMBER_HINT = /(?:\d[ -]?){7}/;

function computeKindFeatures(document: ScreenDocument): Features {
  const carriers = listNamedCarriers(document);
  const canHaveNumber = document.input.barcodes.length > 0 || NUMBER_HINT.test(document.text);
  const number = canHaveNumber
    ? rankTrackingNumbers({ ...document, onDecision: undefined }, carriers).best
    : null;
  return {
    hasCarrier: carriers.some((name) => name !== 'Amazon'),
    hasTrackingNumber: number?.features.hasValidFormat || number?.features.hasTrackingLabel,
    hasDistinctiveTrackingNumber: parseTrackingNumber(number?.value ?? '', [])?.isValid,
  };
}

function extractParcel(document: ScreenDocument): ExtractedDraft[] {
  const namedCarriers = listNamedCarriers(document);
  const numbers = rankTrackingNumbers(document, namedCarriers);
  const carriers = rankCarriers(document, namedCarriers, numbers.best);
  const { ranking: dates, isDelivered } = readDelivery(document);
  const trackingNumber = numbers.best?.value ?? null;
  const carrier = carriers.best?.value ?? null;
  const titles = listParcelTitles(document, carrier);
  // The carrier's own page comes first: a printed link may be misread, or part of a scam message.
  const trackingUrl =
    getTrackingUrl(carrier, trackingNumber) ??
    findDocumentLinks(document).find(
      (url) => TRACKING_LINK.test(url) || findCarrierNames(tokenizeText(url)).length > 0,
    );
  const expectedDate = dates.best?.value;
  return [
    {
      kind: 'parcel',
      title: titles[0],
      fields: createFields('parcel', {
        carrier,
        trackingNumber,
        trackingUrl,
        expectedDate,
        isDelivered,
      }),
      ...createReviewHints({
        title: titles,
        carrier: carriers,
        trackingNumber: numbers,
        expectedDate: dates,
      }),
    },
  ];
}

export const parcelExtractor: Extractor = { computeKindFeatures, extractDrafts: extractParcel };
