import type { Entity } from '@/extraction/entities/entity';
import {
  listTitles,
  measureNearnessAbove,
  TITLE_PRIORS,
  type TitleCandidate,
} from '@/extraction/entities/titles';
import { getVerticalGap, isCentered } from '@/extraction/layout/box';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { formatTitle } from '@/extraction/layout/title';
import { PRODUCT_TITLE_WORDS } from '@/extraction/lexicon/product-words';
import { rankCandidates, type Ranking } from '@/extraction/ranking/rank-candidates';
import type { FieldCandidate } from '@/extraction/ranking/review-hints';
import weights from '@/extraction/weights/product/title.generated.json';

// Distances are in image widths.
const MAX_PRICE_GAP = { above: 0.5, adjacent: 0.06 };
const MAX_HEADER_TOP = 0.4;
const MIN_NAME_LENGTH = 10;
const MIN_SUBTITLE_SIZE_RATIO = 1.15;

const priors = {
  ...TITLE_PRIORS,
  distanceFromTop: -1,
  hasSeveralWords: 1.5,
  isSentence: -2,
  hasAmount: -4,
  relativeLength: 1,
  sizeOverBody: 3,
  hasNameWord: 0.8,
  nearnessToCaption: 1.5,
  nearnessToPrice: 2,
  isNextToPrice: 1,
  isUnderLargerName: -1.5,
  isShopLogo: -2,
};
const DECISION = { name: 'product/title', fieldName: 'title', priors, weights };

function isSubtitle(title: TitleCandidate, upper: TitleCandidate): boolean {
  const [paragraph] = title.paragraphs;
  return (
    Boolean(upper.features.hasSeveralWords && !upper.features.hasNonNameWord) &&
    upper.paragraphs[0].relativeHeight > MIN_SUBTITLE_SIZE_RATIO * paragraph.relativeHeight &&
    measureNearnessAbove(upper, [paragraph], MAX_PRICE_GAP.adjacent) > 0
  );
}

export function rankProductTitles(
  document: ScreenDocument,
  price?: Entity,
): Ranking<FieldCandidate<string>> {
  const titles = listTitles(document, PRODUCT_TITLE_WORDS);
  const candidates = titles.map((title) => {
    const { value, paragraphs } = title;
    const [first] = paragraphs;
    const endsWithPrice = price?.paragraph === first && price.index >= MIN_NAME_LENGTH;
    const features = {
      ...title.features,
      hasAmount: title.features.hasAmount && !endsWithPrice,
      nearnessToPrice: measureNearnessAbove(title, price ? [price.line] : [], MAX_PRICE_GAP.above),
      isNextToPrice: paragraphs.some(
        (paragraph) => price && getVerticalGap(paragraph, price.line) < MAX_PRICE_GAP.adjacent,
      ),
      isUnderLargerName: titles.some((other) => isSubtitle(title, other)),
      isShopLogo: first.top < MAX_HEADER_TOP && isCentered(first) && !value.includes(' '),
    };
    return {
      value: endsWithPrice ? formatTitle(first.text.slice(0, price.index)) : value,
      features,
    };
  });
  return rankCandidates(document, DECISION, candidates);
}
