import { createFields } from '@/domain/leaf-fields';
import {
  sumSignalWeights,
  type ExtractedDraft,
  type Extractor,
  type Signal,
} from '@/extraction/extractor';
import { selectCurrentPrice } from '@/extraction/extractors/product/current-price';
import { findPriceCandidates } from '@/extraction/extractors/product/price-candidates';
import { findProductTitle } from '@/extraction/extractors/product/product-title';
import { findPageLink } from '@/extraction/layout/page-link';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { countKeywords } from '@/extraction/layout/word-count';
import { createWordPattern, createWordSet } from '@/extraction/parsers/pattern';

export const PURCHASE_BUTTON = createWordPattern(`
  add ?to ?(?:my |shopping )?(?:cart|bag|basket|trolley), buy (?:it )?now, pre-?order now,
  make (?:an )?offer, (?:message|contact|ask) seller, place bid`);
const SHOP_KEYWORDS = createWordSet(`
  cart bag basket trolley wishlist buy stock size sizes colour color qty quantity reviews ratings
  seller sold brand condition warranty returns shipping delivery product specifications sku price
  mrp rrp sale deal shop material pickup bid products store vat item style model description`);
const SIGNALS: Signal[] = [
  { pattern: PURCHASE_BUTTON, weight: 36 },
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
const WEIGHTS = { price: 18, prominentPrice: 6, perKeyword: 7, severalProducts: -35, chat: -20 };
const MAX_KEYWORD_COUNT = 3;
const PROMINENT_HEIGHT = 1.15;
const MIN_LIST_ALTERNATIVE_COUNT = 2;

function scoreProduct(document: ScreenDocument): number {
  const keywordCount = Math.min(countKeywords(document, SHOP_KEYWORDS), MAX_KEYWORD_COUNT);
  if (keywordCount === 0) return 0;
  const textScore = sumSignalWeights(SIGNALS, document.text);
  const selection = selectCurrentPrice(findPriceCandidates(document));
  if (selection === null) return textScore;
  const buttonCount = document.lines.filter(({ text }) => PURCHASE_BUTTON.test(text)).length;
  const isList = buttonCount !== 1 && selection.alternatives.length >= MIN_LIST_ALTERNATIVE_COUNT;
  return (
    textScore +
    WEIGHTS.perKeyword * keywordCount +
    (selection.price.role === 'rate' ? 0 : WEIGHTS.price) +
    (selection.price.line.relativeHeight >= PROMINENT_HEIGHT ? WEIGHTS.prominentPrice : 0) +
    (document.messages.length > 0 ? WEIGHTS.chat : 0) +
    (isList ? WEIGHTS.severalProducts * Math.max(1, buttonCount - 1) : 0)
  );
}

function extractProduct(document: ScreenDocument): ExtractedDraft[] {
  const selection = selectCurrentPrice(findPriceCandidates(document));
  return [
    {
      kind: 'product',
      title: findProductTitle(document, selection?.price.line) ?? 'Product',
      fields: createFields('product', {
        price: selection?.price.money ?? null,
        storeUrl: findPageLink(document),
      }),
      uncertainFields: selection?.isUncertain
        ? [
            {
              fieldName: 'price',
              sourceText: selection.price.line.text,
              alternatives: selection.alternatives,
            },
          ]
        : [],
    },
  ];
}

export const productExtractor: Extractor = {
  scoreDocument: scoreProduct,
  extractDrafts: extractProduct,
};
