import { createFields } from '@/domain/leaf-fields';
import type { Extractor } from '@/extraction/extractor';
import { findTitle } from '@/extraction/layout/title';

export const parcelExtractor: Extractor = {
  scoreDocument: () => 0,
  extractDrafts: (document) => [
    {
      kind: 'parcel',
      title: findTitle(document) ?? 'Parcel',
      fields: createFields('parcel'),
      uncertainFields: [],
    },
  ],
};
