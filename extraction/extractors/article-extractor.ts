import { createFields } from '@/domain/leaf-fields';
import type { Extractor } from '@/extraction/extractor';
import { findTitle } from '@/extraction/layout/title';

export const articleExtractor: Extractor = {
  scoreDocument: () => 0,
  extractDrafts: (document) => [
    {
      kind: 'article',
      title: findTitle(document) ?? 'Article',
      fields: createFields('article'),
      uncertainFields: [],
    },
  ],
};
