import { rankTitles } from '@/extraction/entities/titles';
import type { ExtractedDraft, Extractor } from '@/extraction/extractor';
import { createDraft } from '@/extraction/extractors/create-draft';
import { readIngredients, readSteps } from '@/extraction/extractors/recipe/list-items';
import { findRecipeSections, getRowRole } from '@/extraction/extractors/recipe/recipe-sections';
import { dampCount } from '@/extraction/kind/document-features';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { RECIPE_TITLE_WORDS } from '@/extraction/lexicon/recipe-words';
import type { Features } from '@/extraction/ranking/rank-candidates';

const MEASURE_HINT = /^\W{0,3}[\d¼-¾][\d¼-¾ ./-]*[a-z]|\d ?[a-z]+$/i;

function computeKindFeatures(document: ScreenDocument): Features {
  const rows = document.rows.filter(
    ({ text }) => MEASURE_HINT.test(text) && getRowRole(text) === 'ingredient',
  );
  return { measuredIngredientCount: dampCount(rows.length) };
}

function extractRecipe(document: ScreenDocument): ExtractedDraft[] {
  const { ingredients, steps } = findRecipeSections(document);
  const listTop = Math.min(...[...ingredients, ...steps].map(({ top }) => top));
  // A page that is scrolled to its lists shows no title.
  const titles = rankTitles(document, {
    words: RECIPE_TITLE_WORDS,
    isExcluded: ({ value, paragraphs }) =>
      paragraphs[0].top >= listTop ||
      !['text', 'item', 'prose'].includes(getRowRole(value)) ||
      /\buntil\b/i.test(value),
  });
  const lists = { ingredients: readIngredients(ingredients), steps: readSteps(steps) };
  return [createDraft('recipe', titles, {}, lists)];
}

export const recipeExtractor: Extractor = { computeKindFeatures, extractDrafts: extractRecipe };
