import { createFields } from '@/domain/leaf-fields';
import type { Extractor } from '@/extraction/extractor';
import { findTitle } from '@/extraction/layout/title';

export const eventExtractor: Extractor = {
  scoreDocument: () => 0,
  extractDrafts: (document) => [
    {
      kind: 'event',
      title: findTitle(document) ?? 'Event',
      fields: createFields('event'),
      uncertainFields: [],
    },
  ],
};
