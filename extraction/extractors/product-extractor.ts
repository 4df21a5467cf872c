import { createFields } from '@/domain/leaf-fields';
import {
  sumSignalWeights,
  type ExtractedDraft,
  type Extractor,
  type Signal,
} from '@/extraction/extractor';
import { selectCurrentPrice } from '@/extraction/extractors/product/current-price';
import { findPriceCandidates } from '@/extraction/extractors/product/price-candidates';
import { findPageLink } from '@/extraction/layout/page-link';
import type { Paragraph, ScreenDocument, TextLine } from '@/extraction/layout/screen-document';
import { findTitle } from '@/extraction/layout/title';
import { countKeywords } from '@/extraction/layout/word-count';
import { findMoneyMatches } from '@/extraction/parsers/money-parser';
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
    pattern: createWordPattern(
      '(?:available|account|current|total) balance, transactions?, statements?, portfolio, market cap, paid to, you (?:paid|sent)',
    ),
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

const NON_TITLE_TEXT = createWordPattern(`
  \\d+ (?:reviews|ratings|sold), (?:in|out of) stock, free (?:shipping|delivery|returns), \\d+% off,
  (?:select|choose) (?:a )?(?:size|colou?r), visit the, sold by, limited time, best ?seller, qty,
  inclusive of, search`);
/** How far a product's name can be from its price, in image widths. */
const TITLE_DISTANCE = { above: 0.4, below: 0.2 };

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

/** A shop's name is often the largest text, so text near the price comes first. */
function findProductTitle(document: ScreenDocument, priceLine?: TextLine): string | null {
  const isName = ({ text }: Paragraph): boolean =>
    !NON_TITLE_TEXT.test(text) &&
    !PURCHASE_BUTTON.test(text) &&
    findMoneyMatches(text, document.input.locale).every(({ isAmbiguous }) => isAmbiguous);
  const isNearPrice = ({ top, bottom }: Paragraph): boolean =>
    priceLine !== undefined &&
    priceLine.top - bottom < TITLE_DISTANCE.above &&
    top - priceLine.bottom < TITLE_DISTANCE.below;
  return (
    findTitle(document, (paragraph) => isNearPrice(paragraph) && isName(paragraph)) ??
    findTitle(document, isName)
  );
}

function extractProduct(document: ScreenDocument): ExtractedDraft[] {
  const selection = selectCurrentPrice(findPriceCandidates(document));
  return [
    {
      kind: 'product',
      title: findProductTitle(document, selection?.price.line) ?? findTitle(document) ?? 'Product',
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
