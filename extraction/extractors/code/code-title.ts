import { composePattern, createGlobalPattern, findMatches } from '@/domain/pattern';
import { listSenders, SENDER_PRIORS } from '@/extraction/entities/senders';
import { listTitles, TITLE_PRIORS } from '@/extraction/entities/titles';
import { getVerticalGap } from '@/extraction/layout/box';
import type { Paragraph, ScreenDocument } from '@/extraction/layout/screen-document';
import { hasHeadingSize } from '@/extraction/layout/title';
import {
  BARCODE_TITLE_WORDS,
  FREE_OFFER,
  OFFER_NOUN,
  OFFER_VERB,
} from '@/extraction/lexicon/code-words';
import { rankCandidates, type Ranking } from '@/extraction/ranking/rank-candidates';
import type { FieldCandidate } from '@/extraction/ranking/review-hints';
import barcodeWeights from '@/extraction/weights/code/barcode-title.generated.json';
import discountWeights from '@/extraction/weights/code/discount-title.generated.json';

const AMOUNT = /(?:[$£€₹₱¥]|\brs\.? ?|\b[a-z]{0,2})\d[\d,.]{0,7}(?: ?[%€])?/;
/** "Save $10" and "get 200 on your order", but not "get 12 months". */
const SAVING = composePattern`${OFFER_VERB} (?=\S\S)(?<saving>${AMOUNT})(?=$|[\n*!.,](?!\d)| (?:on|at|with|when|today)\b)(?!\s${OFFER_NOUN})`;
const GIFT = /^(?:free|get|buy|you won) .{8,40}$/gim;
const OFFER = createGlobalPattern(
  composePattern`${AMOUNT}\s?${OFFER_NOUN}|${FREE_OFFER}|${SAVING}`,
);
const TERMS_HEADING = /^(?:terms|t&c|how to (?:redeem|use))/im;
/** In image widths. */
const MAX_OFFER_GAP = 0.3;

const DISCOUNT_DECISION = {
  name: 'code/discount-title',
  fieldName: 'title',
  priors: { ...SENDER_PRIORS, distanceFromTop: -1, nearnessToOffer: 2, isOfferOnly: 1.5 },
  weights: discountWeights,
};
const BARCODE_DECISION = {
  name: 'code/barcode-title',
  fieldName: 'title',
  priors: TITLE_PRIORS,
  weights: barcodeWeights,
};

export interface Offer {
  /** "20% off" or "Free shipping". */
  text: string;
  paragraph: Paragraph;
}

/** Returns the most prominent offer above the small print. */
export function findOffer({ text, paragraphs }: ScreenDocument): Offer | null {
  const [mainText] = text.split(TERMS_HEADING, 1);
  const discounts = findMatches(mainText, OFFER);
  const offers = (discounts.length > 0 ? discounts : findMatches(mainText, GIFT)).map((match) => {
    const phrase = match.groups?.saving?.replace(/[,.]?$/, ' off') ?? match[0].replace('\n', ' ');
    return {
      text:
        phrase[0].toUpperCase() + (discounts.length > 0 ? phrase.toLowerCase() : phrase).slice(1),
      paragraph: paragraphs[text.slice(0, match.index).split('\n').length - 1],
    };
  });
  return offers.find(({ paragraph }) => hasHeadingSize(paragraph)) ?? offers[0] ?? null;
}

/** Ranks "20% off from Petal Post" for each possible merchant, and "20% off code". */
export function rankDiscountTitles(
  document: ScreenDocument,
  offer: Offer | null,
  code: string | null,
): Ranking<FieldCandidate<string>> {
  const offerText = offer?.text ?? 'Discount';
  const candidates = listSenders(document)
    .filter(({ name }) => name !== code)
    .map(({ name, line, features }) => {
      const gap = offer === null ? Infinity : Math.max(0, getVerticalGap(line, offer.paragraph));
      const nearnessToOffer = Math.max(0, 1 - gap / MAX_OFFER_GAP);
      const isNamed = offerText.toLowerCase().includes(name.toLowerCase());
      return {
        value: isNamed ? offerText : `${offerText} from ${name}`,
        features: { ...features, nearnessToOffer },
      };
    });
  return rankCandidates(document, DISCOUNT_DECISION, [
    ...candidates,
    { value: `${offerText} code`, features: { isOfferOnly: true } },
  ]);
}

export function rankBarcodeTitles(document: ScreenDocument): Ranking<FieldCandidate<string>> {
  const titles = listTitles(document, BARCODE_TITLE_WORDS).filter(
    ({ features }) => !features.hasNonNameWord && !features.isControl && !features.isLink,
  );
  return rankCandidates(document, BARCODE_DECISION, titles);
}
