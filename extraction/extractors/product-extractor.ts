import { createFields } from '@/domain/leaves/leaf-fields';
import { createUncertainField, sumSignalWeights } from '@/extraction/extractor';
import type { ExtractedDraft, Extractor, Signal } from '@/extraction/extractor';
import { selectCurrentPrice } from '@/extraction/extractors/product/current-price';
import { findPriceCandidates } from '@/extraction/extractors/product/price-candidates';
import type { PriceRole } from '@/extraction/extractors/product/price-candidates';
import { findProductTitle } from '@/extraction/extractors/product/product-title';
import {
  hasUpcomingDateTime,
  isResultList,
  PURCHASE_BUTTON,
  RATING,
} from '@/extraction/extractors/shared-signals';
import { findPageLink, parseAddressBar } from '@/extraction/layout/page-link';
import type { ScreenDocument, TextLine } from '@/extraction/layout/screen-document';
import { countKeywords } from '@/extraction/layout/word-count';
import { createWordPattern, createWordSet } from '@/extraction/parsers/pattern';

const SHOP_KEYWORDS = createWordSet(`
  cart bag basket trolley wishlist buy stock size sizes colour color qty quantity reviews ratings
  seller sold brand condition warranty returns shipping delivery product specifications sku price
  mrp rrp sale deal shop material pickup bid products store vat item style model description`);
const SIGNALS: Signal[] = [
  { pattern: PURCHASE_BUTTON, weight: 36 },
  { pattern: RATING, weight: 7 },
  {
    pattern: createWordPattern(
      '(?:in|out of) stock, product details?, (?:select|choose) (?:a )?size, size (?:guide|chart), sold (?:by|out), shop now',
    ),
    weight: 10,
  },
  {
    pattern: createWordPattern(
      'sub-?total, (?:order|grand) total, total (?:paid|due), receipt, invoice, amount due',
    ),
    weight: -35,
  },
  {
    pattern: createWordPattern(`
      (?:available|account|current|total) balance, transactions?, statements, your (?:\\w+ )?bill,
      paid to, you (?:paid|sent), portfolio, market cap, buy\\ssell`),
    weight: -25,
  },
  {
    pattern: createWordPattern(
      '\\d+ (?:results|products|items found), results for, sort by, filters? (?:&|and) sort',
    ),
    weight: -25,
  },
  {
    pattern: createWordPattern('tickets?, per (?:person|night), passengers?, check-in'),
    weight: -15,
  },
];
const WEIGHTS = {
  prominentPrice: 6,
  perKeyword: 7,
  severalProducts: -35,
  chat: -20,
  linkPreview: 15,
  upcomingDateTime: -30,
};
const PRICE_WEIGHTS: Record<PriceRole, number> = {
  current: 18,
  former: 18,
  doubtful: 12,
  rate: 0,
  unrelated: 0,
};
const MAX_PREVIEW_ROW_DISTANCE = 2;
const MAX_KEYWORD_COUNT = 3;
const PROMINENT_HEIGHT = 1.15;
const MIN_LIST_ALTERNATIVE_COUNT = 2;

/** A price in a chat is a product's only in a link preview, which prints the shop's site near it. */
function scoreChat({ messages, lines }: ScreenDocument, priceLine: TextLine): number {
  if (messages.length === 0) return 0;
  const hasSite = lines.some(
    ({ text, rowIndex }) =>
      Math.abs(rowIndex - priceLine.rowIndex) <= MAX_PREVIEW_ROW_DISTANCE &&
      parseAddressBar(text) !== null,
  );
  return hasSite ? WEIGHTS.linkPreview : WEIGHTS.chat;
}

function scoreProduct(document: ScreenDocument): number {
  const keywordCount = Math.min(countKeywords(document, SHOP_KEYWORDS), MAX_KEYWORD_COUNT);
  if (keywordCount === 0 && !/[$£€₹]/.test(document.text)) return 0;
  const textScore = sumSignalWeights(SIGNALS, document.text);
  const selection = selectCurrentPrice(findPriceCandidates(document));
  if (selection === null) return textScore;
  const buttonCount = document.lines.filter(({ text }) => PURCHASE_BUTTON.test(text)).length;
  const isList =
    buttonCount !== 1 &&
    (selection.alternatives.length >= MIN_LIST_ALTERNATIVE_COUNT || isResultList(document));
  return (
    textScore +
    WEIGHTS.perKeyword * keywordCount +
    PRICE_WEIGHTS[selection.price.role] +
    (selection.price.line.relativeHeight >= PROMINENT_HEIGHT ? WEIGHTS.prominentPrice : 0) +
    scoreChat(document, selection.price.line) +
    (hasUpcomingDateTime(document) ? WEIGHTS.upcomingDateTime : 0) +
    (isList ? WEIGHTS.severalProducts * Math.max(1, buttonCount - 1) : 0)
  );
}

function extractProduct(document: ScreenDocument): ExtractedDraft[] {
  const selection = selectCurrentPrice(findPriceCandidates(document));
  const { price, alternatives, isUncertain } = selection ?? {};
  const title = findProductTitle(document, price?.line) ?? 'Product';
  const fields = createFields('product', {
    price: price?.money ?? null,
    storeUrl: findPageLink(document),
  });
  const uncertainFields =
    price && isUncertain ? [createUncertainField('price', price.line.text, alternatives)] : [];
  return [{ kind: 'product', title, fields, uncertainFields }];
}

export const productExtractor: Extractor = {
  scoreDocument: scoreProduct,
  extractDrafts: extractProduct,
};
