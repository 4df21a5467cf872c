import { createFields } from '@/domain/leaves/leaf-fields';
import { rankTitles } from '@/extraction/entities/titles';
import type { ExtractedDraft, Extractor } from '@/extraction/extractor';
import { rankPrices } from '@/extraction/extractors/product/price';
import { listPageLinks } from '@/extraction/layout/page-link';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { PRODUCT_TITLE_WORDS } from '@/extraction/lexicon/product-words';
import type { Features } from '@/extraction/ranking/rank-candidates';
import { createReviewHints } from '@/extraction/ranking/review-hints';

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
  const anchors = price.best?.amount ? [price.best.amount.line] : [];
  const titles = rankTitles(document, { words: PRODUCT_TITLE_WORDS, anchors });
  const urls = listPageLinks(document);
  const fields = createFields('product', { price: price.best?.value, storeUrl: urls[0] });
  const hints = createReviewHints({ title: titles, price, storeUrl: urls });
  return [{ kind: 'product', title: titles[0] ?? 'Product', fields, ...hints }];
}

export const productExtractor: Extractor = { computeKindFeatures, extractDrafts: extractProduct };
