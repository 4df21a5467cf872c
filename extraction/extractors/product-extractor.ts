import { parseAmount, type Money } from '@/domain/money';
import { isOverlapping, type Entity } from '@/extraction/entities/entity';
import { describeEntity, findParagraphs, matchEntities } from '@/extraction/entities/term-context';
import { rankTitles } from '@/extraction/entities/titles';
import type { ExtractedDraft, Extractor } from '@/extraction/extractor';
import { createDraft } from '@/extraction/extractors/create-draft';
import { getDistance, getVerticalGap } from '@/extraction/layout/box';
import { listPageLinks } from '@/extraction/layout/page-link';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { PRICE_WORDS, PRODUCT_TITLE_WORDS } from '@/extraction/lexicon/product-words';
import { getLocaleCurrency } from '@/extraction/parsers/currency-table';
import type { Features } from '@/extraction/ranking/rank-candidates';
import { rankField, type FieldCandidate } from '@/extraction/ranking/review-hints';
import weights from '@/extraction/weights/product/price.generated.json';

const MAX_AMOUNT_COUNT = 40;
const MIN_ALTERNATIVE_SIZE_RATIO = 0.9;
const MIN_REDUCED_PRICE_SIZE = 0.75;
/** In image widths. */
const MAX_GAP = { pair: 0.2, pairRows: 0.05, button: 0.02 };
/** Recognition drops a currency symbol, or reads it as another sign. */
const UNMARKED_NUMBER =
  /(?<=^| )(?:[^\w\s(#+-]|[a-z](?=\d+[.,]\d\d))?(?:[1-9][\d,]{1,8}(?:\.\d\d)?|\d[.,]\d\d)(?=$| (?![a-z]{4}|(?:[gm]l?|gb)\b))/gi;

const priors = {
  'previous.current': 1.5,
  'previous.former': -3.5,
  isOtherAmount: -4.5,
  sizeOfLargest: 4,
  isFirst: 1,
  isHigherOfPair: -3,
  isAfterRecommendations: -3,
  isBesideButton: 1.5,
  isAmbiguous: -3.7,
  isPlainInteger: -3,
  isNone: -2.5,
};
const DECISION = { name: 'product/price', fieldName: 'price', priors, weights };

type Amount = Entity & { money: Money; isAmbiguous: boolean };
type Price = Amount & FieldCandidate<Money>;

function findUnmarkedAmounts(document: ScreenDocument): Amount[] {
  const { amounts, dates, phoneNumbers, input } = document;
  const printed = amounts.find(({ isAmbiguous }) => !isAmbiguous)?.money.currency;
  const otherValues = [...amounts, ...dates, ...phoneNumbers];
  return matchEntities(document, UNMARKED_NUMBER).flatMap((entity) => {
    const hasForeignComma = input.locale.startsWith('en') && /,\d\d$/.test(entity.text);
    const currency = printed ?? (hasForeignComma ? 'EUR' : getLocaleCurrency(input.locale));
    const money = parseAmount(entity.text.replace(/^\D/, ''), currency);
    const isOtherValue = otherValues.some((other) => isOverlapping(other, entity));
    return money && !isOtherValue ? { ...entity, money, isAmbiguous: true } : [];
  });
}

function describeAmount(document: ScreenDocument, amount: Amount): Price {
  const { paragraph, index, line, text, money, isAmbiguous } = amount;
  const features = describeEntity(document, amount, PRICE_WORDS);
  // A word above a price, such as "Save", is usually a button.
  const startsRow = document.rows[line.rowIndex].text.startsWith(text);
  const isOtherAmount =
    /^[-+] ?$/.test(paragraph.text.slice(0, index)) ||
    features['next.otherSuffix'] ||
    (features['previous.otherPrefix'] && !startsRow);
  const isPlainInteger = /^\d+$/.test(text);
  return {
    ...amount,
    value: money,
    sourceText: line.text,
    isLowConfidence: Boolean(isAmbiguous || isOtherAmount || features['previous.former']),
    features: { ...features, isOtherAmount, isAmbiguous, isPlainInteger },
  };
}

/** Raised cents can be joined to the units: "$2499" over "was $29.99". */
function restoreCents(price: Price, _index: number, prices: Price[]): Price {
  const money = { ...price.money, minorUnits: price.money.minorUnits / 100 };
  const showsScale = ({ features, money: { minorUnits } }: Price): boolean =>
    features['previous.former']
      ? minorUnits < 10 * money.minorUnits
      : minorUnits === money.minorUnits;
  const isJoined = /^\D{1,3}\d{3,}$/.test(price.text) && prices.some(showsScale);
  return isJoined ? { ...price, money, value: money, alternatives: [price.money] } : price;
}

/** Recognition loses a strikethrough, so the higher of two adjacent prices is the former one. */
function isReplacedBy({ frame, money, line }: Price, other: Price): boolean {
  return (
    other.money.currency === money.currency &&
    other.money.minorUnits < money.minorUnits &&
    other.line.relativeHeight > MIN_REDUCED_PRICE_SIZE * line.relativeHeight &&
    getVerticalGap(other.frame, frame) < MAX_GAP.pairRows &&
    getDistance(other.frame, frame) < MAX_GAP.pair
  );
}

function listPrices(document: ScreenDocument): Price[] {
  const amounts = [...document.amounts, ...findUnmarkedAmounts(document)]
    .filter(({ money }) => money.minorUnits > 0)
    .slice(0, MAX_AMOUNT_COUNT)
    .map((amount) => describeAmount(document, amount))
    .map(restoreCents);
  const prices = amounts.filter(
    ({ features }) => !features.isOtherAmount && !features.isPlainInteger,
  );
  const largestHeight = Math.max(0, ...prices.map(({ line }) => line.relativeHeight)) || 1;
  const headings = findParagraphs(document, PRICE_WORDS, 'recommendations');
  const buttons = findParagraphs(document, PRICE_WORDS, 'purchase');
  return amounts.map((amount) => {
    const { line } = amount;
    const isInTable = prices.filter((other) => other.line.rowIndex === line.rowIndex).length > 2;
    const features = {
      ...amount.features,
      sizeOfLargest: Math.min(1.5, line.relativeHeight / largestHeight),
      isFirst: amount === prices[0],
      isHigherOfPair: !isInTable && prices.some((other) => isReplacedBy(amount, other)),
      isAfterRecommendations: headings.some(
        ({ top }) => prices[0]?.line.top < top && top < line.top,
      ),
      isBesideButton: buttons.some((button) => getVerticalGap(button, line) < MAX_GAP.button),
    };
    return { ...amount, features };
  });
}

/** Only its position tells the price of one variant or search result from that of another. */
function isCompeting({ isLowConfidence, features }: Price): boolean {
  const isExcluded = isLowConfidence || features.isHigherOfPair || features.isAfterRecommendations;
  return !isExcluded && Number(features.sizeOfLargest) > MIN_ALTERNATIVE_SIZE_RATIO;
}

/** A statement or a receipt puts each amount beside a label, while a shop gives its price a row. */
function computeKindFeatures({ amounts, rows }: ScreenDocument): Features {
  const hasPriceRow = amounts.some(
    ({ text, line, isAmbiguous }) => !isAmbiguous && rows[line.rowIndex].text.startsWith(text),
  );
  return { hasSinglePriceRow: hasPriceRow && amounts.length <= 2 };
}

function extractProduct(document: ScreenDocument): ExtractedDraft[] {
  const price = rankField(document, DECISION, listPrices(document));
  price.isUncertain ||= price.candidates.filter(isCompeting).length > 1;
  const anchors = price.best ? [price.best.line] : [];
  const titles = rankTitles(document, { words: PRODUCT_TITLE_WORDS, anchors });
  return [createDraft('product', titles, { price, storeUrl: listPageLinks(document) })];
}

export const productExtractor: Extractor = { computeKindFeatures, extractDrafts: extractProduct };
