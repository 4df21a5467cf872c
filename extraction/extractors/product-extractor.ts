import { createFields } from '@/domain/leaves/leaf-fields';
import { createUncertainField, type ExtractedDraft, type Extractor } from '@/extraction/extractor';
import { selectCurrentPrice } from '@/extraction/extractors/product/current-price';
import { findPriceCandidates } from '@/extraction/extractors/product/price-candidates';
import { findProductTitle } from '@/extraction/extractors/product/product-title';
import { findPageLink } from '@/extraction/layout/page-link';
import type { ScreenDocument } from '@/extraction/layout/screen-document';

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
  extractDrafts: extractProduct,
};
