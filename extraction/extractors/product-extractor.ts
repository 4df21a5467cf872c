import { createFields } from '@/domain/leaves/leaf-fields';
import type { ExtractedDraft, Extractor } from '@/extraction/extractor';
import { rankPrices } from '@/extraction/extractors/product/price';
import { rankProductTitles } from '@/extraction/extractors/product/product-title';
import { findDocumentLinks, findPageLink } from '@/extraction/layout/page-link';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import type { Features } from '@/extraction/ranking/rank-candidates';
import { createReviewHints, createUnscoredRanking } from '@/extraction/ranking/review-hints';

/** A price and the one that it replaces. */
const MAX_PRICE_COUNT = 2;

/** A statement or a receipt puts each amount beside a label, while a shop gives its price a row. */
function computeKindFeatures({ amounts, rows }: ScreenDocument): Features {
  const hasPriceRow = amounts.some(
    ({ text, line, isAmbiguous }) => !isAmbiguous && rows[line.rowIndex].text.startsWith(text),
  );
  return { hasSinglePriceRow: hasPriceRow && amounts.length <= MAX_PRICE_COUNT };
}

function extractProduct(document: ScreenDocument): ExtractedDraft[] {
  const price = rankPrices(document);
  const title = rankProductTitles(document, price.best?.amount);
  const storeUrl = createUnscoredRanking(findPageLink(document), findDocumentLinks(document));
  return [
    {
      kind: 'product',
      title: title.best?.value ?? 'Product',
      fields: createFields('product', { price: price.best?.value, storeUrl: storeUrl.best?.value }),
      ...createReviewHints({ title, price, storeUrl }),
    },
  ];
}

export const productExtractor: Extractor = { computeKindFeatures, extractDrafts: extractProduct };
