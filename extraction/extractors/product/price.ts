import { parseAmount, type Money } from '@/domain/money';
import { findMatches } from '@/domain/pattern';
import { collectEntities, isOverlapping, type Entity } from '@/extraction/entities/entity';
import { findTermContext, listCategories } from '@/extraction/entities/term-context';
import { getHorizontalOverlap, getVerticalGap } from '@/extraction/layout/box';
import type { Paragraph, ScreenDocument } from '@/extraction/layout/screen-document';
import {
  PRODUCT_PAGE_WORDS,
  WORDS_AFTER_PRICE,
  WORDS_BEFORE_PRICE,
} from '@/extraction/lexicon/product-words';
import { getLocaleCurrency } from '@/extraction/parsers/currency-table';
import { getSpan } from '@/extraction/parsers/dates/date-token';
import type { Features, Ranking } from '@/extraction/ranking/rank-candidates';
import { rankField, type FieldCandidate } from '@/extraction/ranking/review-hints';
import weights from '@/extraction/weights/product/price.generated.json';

const MAX_AMOUNT_COUNT = 40;
const MIN_RIVAL_SIZE = 0.9;
// Distances are in image widths.
const MAX_PAIR_GAP = { horizontal: 0.2, vertical: 0.05 };
const MAX_BUTTON_GAP = 0.02;
/** Recognition drops a currency symbol, or reads it as another sign. */
const UNMARKED_NUMBER =
  /(?<=^| )(?:[^\w\s(#+-]|[a-z](?=\d+[.,]\d\d))?(?<amount>[1-9][\d,]{1,8}(?:\.\d\d)?|\d[.,]\d\d)(?=$| (?![a-z]{4}|(?:[gm]l?|gb)\b))/gi;

const priors = {
  sizeOfLargest: 4,
  isFirst: 0.6,
  isLabelledCurrent: 1.5,
  isLabelledFormer: -3.5,
  isRate: -3.5,
  isUnrelated: -5,
  isHigherOfPair: -3,
  isAfterRecommendations: -3,
  isBesideButton: 1.5,
  isAmbiguous: -3.5,
  isUnmarked: -4,
  isPlainInteger: -3,
  isNone: -2.5,
};
const DECISION = { name: 'product/price', fieldName: 'price', priors, weights };

type PriceFeature = keyof typeof priors;
type Amount = Entity & {
  money: Money;
  isAmbiguous?: boolean;
  isUnmarked?: boolean;
  alternatives?: Money[];
};
export type PriceCandidate = FieldCandidate<Money, PriceFeature> & { amount?: Amount };

function findUnmarkedAmounts(document: ScreenDocument): Amount[] {
  const { amounts, dates, phoneNumbers, input } = document;
  const printed = amounts.find(({ isAmbiguous, text }) => !isAmbiguous || /^\D\D \d/.test(text))
    ?.money.currency;
  return collectEntities(document, ({ text }) =>
    findMatches(text, UNMARKED_NUMBER).flatMap((match) => {
      const hasForeignComma = input.locale.startsWith('en') && /,\d\d$/.test(match[0]);
      const currency = printed ?? (hasForeignComma ? 'EUR' : getLocaleCurrency(input.locale));
      const money = parseAmount(match.groups?.amount ?? '', currency);
      return money ? { ...getSpan(match), money, isUnmarked: true } : [];
    }),
  ).filter(
    (amount) =>
      ![...amounts, ...dates, ...phoneNumbers].some((other) => isOverlapping(other, amount)),
  );
}

/** Raised cents can be joined to the units: "$2499" under "was $29.99". */
function restoreCents(document: ScreenDocument, amount: Amount): Amount {
  const { text, money } = amount;
  const showsScale = (other: Amount): boolean =>
    other.money.minorUnits === money.minorUnits / 100 ||
    (other.money.minorUnits < money.minorUnits / 10 &&
      findTermContext(document, WORDS_BEFORE_PRICE, other).previous.includes('former'));
  if (!/^\D{1,3}\d{3,}$/.test(text) || !document.amounts.some(showsScale)) return amount;
  const restored = { ...money, minorUnits: money.minorUnits / 100 };
  return { ...amount, money: restored, alternatives: [money] };
}

function computeWordFeatures(document: ScreenDocument, amount: Amount): Features<PriceFeature> {
  const { previous } = findTermContext(document, WORDS_BEFORE_PRICE, amount);
  const { next } = findTermContext(document, WORDS_AFTER_PRICE, amount);
  const { paragraph, index, line, text, isAmbiguous, isUnmarked } = amount;
  // A word above a price, such as "Save", is usually a button.
  const startsRow = index === 0 && document.rows[line.rowIndex].lines[0] === line;
  const isSigned = /^[-+] ?$/.test(paragraph.text.slice(0, index));
  return {
    isLabelledCurrent: previous.includes('current'),
    isLabelledFormer: previous.includes('former'),
    isRate: previous.includes('instalment') || next.includes('rate'),
    isUnrelated:
      isSigned || next.includes('unrelated') || (!startsRow && previous.includes('unrelated')),
    isAmbiguous,
    isUnmarked,
    isPlainInteger: /^\d+$/.test(text),
  };
}

/** Recognition loses a strikethrough, so the higher of two adjacent prices is the former one. */
function isHigherOfPair(amount: Amount, prices: Amount[]): boolean {
  const { frame, money, line } = amount;
  const isPriceTable = prices.filter((other) => other.line.rowIndex === line.rowIndex).length > 2;
  return (
    !isPriceTable &&
    prices.some(
      (other) =>
        other.money.currency === money.currency &&
        other.money.minorUnits < money.minorUnits &&
        getVerticalGap(other.frame, frame) < MAX_PAIR_GAP.vertical &&
        getHorizontalOverlap(other.frame, frame) > -MAX_PAIR_GAP.horizontal,
    )
  );
}

export function rankPrices(document: ScreenDocument): Ranking<PriceCandidate> {
  const findParagraphs = (category: 'purchase' | 'recommendations'): Paragraph[] =>
    document.paragraphs.filter((paragraph) =>
      listCategories([paragraph], PRODUCT_PAGE_WORDS).includes(category),
    );
  const allAmounts: Amount[] = [...document.amounts, ...findUnmarkedAmounts(document)];
  const amounts = allAmounts
    .filter(({ money }) => money.minorUnits > 0)
    .slice(0, MAX_AMOUNT_COUNT)
    .map((amount) => restoreCents(document, amount))
    .map((amount) => ({ ...amount, features: computeWordFeatures(document, amount) }));
  const prices = amounts.filter(
    ({ features }) =>
      !(features.isUnrelated || features.isRate || features.isAmbiguous || features.isPlainInteger),
  );
  const largestHeight = Math.max(0, ...prices.map(({ line }) => line.relativeHeight)) || 1;
  const heading = findParagraphs('recommendations').find(({ top }) => top > prices[0]?.line.top);
  const buttons = findParagraphs('purchase');

  const candidates = amounts.map((amount) => ({
    amount,
    value: amount.money,
    sourceText: amount.line.text,
    alternatives: amount.alternatives,
    isLowConfidence:
      !prices.includes(amount) || amount.isUnmarked || Boolean(amount.features.isLabelledFormer),
    features: {
      ...amount.features,
      sizeOfLargest: Math.min(1.5, amount.line.relativeHeight / largestHeight),
      isFirst: amount === prices[0],
      isHigherOfPair: isHigherOfPair(amount, prices),
      isAfterRecommendations: heading !== undefined && amount.line.top > heading.top,
      isBesideButton: buttons.some(
        (button) => getVerticalGap(button, amount.line) < MAX_BUTTON_GAP,
      ),
    },
  }));
  const ranking = rankField(document, DECISION, candidates);
  // Only its position tells the price of one variant from that of another.
  const rivals = ranking.candidates.filter(
    ({ isLowConfidence, features }) =>
      !isLowConfidence &&
      features.sizeOfLargest > MIN_RIVAL_SIZE &&
      !features.isHigherOfPair &&
      !features.isAfterRecommendations,
  );
  return { ...ranking, isUncertain: ranking.isUncertain || rivals.length > 1 };
}
