import { createFields } from '@/domain/leaf-fields';
import type { Extractor } from '@/extraction/extractor';
import { findTitle } from '@/extraction/layout/title';

export const recipeExtractor: Extractor = {
  scoreDocument: () => 0,
  extractDrafts: (document) => [
    {
      kind: 'recipe',
      title: findTitle(document) ?? 'Recipe',
      fields: createFields('recipe'),
      uncertainFields: [],
    },
  ],
};
