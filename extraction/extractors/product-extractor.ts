import { createFields } from '@/domain/leaf-fields';
import type { Extractor } from '@/extraction/extractor';
import { findTitle } from '@/extraction/layout/title';

export const productExtractor: Extractor = {
  scoreDocument: () => 0,
  extractDrafts: (document) => [
    {
      kind: 'product',
      title: findTitle(document) ?? 'Product',
      fields: createFields('product'),
      uncertainFields: [],
    },
  ],
};
