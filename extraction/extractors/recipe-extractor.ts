import { createFields } from '@/domain/leaves/leaf-fields';
import { rankTitles } from '@/extraction/entities/titles';
import type { ExtractedDraft, Extractor } from '@/extraction/extractor';
import { readIngredients, readSteps } from '@/extraction/extractors/recipe/list-items';
import {
  MEASURED_INGREDIENT,
  NON_TITLE_TEXT,
} from '@/extraction/extractors/recipe/recipe-patterns';
import { findRecipeSections } from '@/extraction/extractors/recipe/recipe-sections';
import { dampCount } from '@/extraction/kind/document-features';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { RECIPE_TITLE_WORDS } from '@/extraction/lexicon/recipe-words';
import type { Features } from '@/extraction/ranking/rank-candidates';
import { createReviewHints } from '@/extraction/ranking/review-hints';

function computeKindFeatures(document: ScreenDocument): Features {
  const rows = document.rows.filter(({ text }) => MEASURED_INGREDIENT.test(text));
  return { measuredIngredientCount: dampCount(rows.length) };
}

function extractRecipe(document: ScreenDocument): ExtractedDraft[] {
  const { ingredients, steps } = findRecipeSections(document);
  const listTop = Math.min(...[...ingredients, ...steps].map(({ top }) => top));
  // A page that is scrolled to its lists shows no title.
  const titles = rankTitles(document, {
    words: RECIPE_TITLE_WORDS,
    isExcluded: ({ value, paragraphs }) =>
      paragraphs[0].top >= listTop || NON_TITLE_TEXT.test(value),
  });
  const lists = { ingredients: readIngredients(ingredients), steps: readSteps(steps) };
  const fields = createFields('recipe', lists);
  const hints = createReviewHints({ title: titles });
  return [{ kind: 'recipe', title: titles[0] ?? 'Recipe', fields, ...hints }];
}

export const recipeExtractor: Extractor = { computeKindFeatures, extractDrafts: extractRecipe };
