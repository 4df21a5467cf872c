import { createFields } from '@/domain/leaf-fields';
import type { Extractor } from '@/extraction/extractor';
import { findTitle } from '@/extraction/layout/title';

export const placeExtractor: Extractor = {
  scoreDocument: () => 0,
  extractDrafts: (document) => [
    {
      kind: 'place',
      title: findTitle(document) ?? 'Place',
      fields: createFields('place'),
      uncertainFields: [],
    },
  ],
};
