import { createFields } from '@/domain/leaf-fields';
import type { Extractor } from '@/extraction/extractor';
import { findTitle } from '@/extraction/layout/title';

export const tripExtractor: Extractor = {
  scoreDocument: () => 0,
  extractDrafts: (document) => [
    {
      kind: 'trip',
      title: findTitle(document) ?? 'Trip',
      fields: createFields('trip'),
      uncertainFields: [],
    },
  ],
};
