import { createFields } from '@/domain/leaf-fields';
import type { Extractor } from '@/extraction/extractor';
import { findTitle } from '@/extraction/layout/title';

export const codeExtractor: Extractor = {
  scoreDocument: () => 0,
  extractDrafts: (document) => [
    {
      kind: 'code',
      title: findTitle(document) ?? 'Code',
      fields: createFields('code'),
      uncertainFields: [],
    },
  ],
};
