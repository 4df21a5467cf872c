import { createFields } from '@/domain/leaves/leaf-fields';
import { composePattern } from '@/domain/pattern';
import type { ExtractedDraft, Extractor } from '@/extraction/extractor';
import { readIngredients } from '@/extraction/extractors/recipe/ingredients';
import { findRecipeSections } from '@/extraction/extractors/recipe/recipe-sections';
import {
  CLOSING_HEADING,
  INGREDIENTS_HEADING,
  INTERFACE_TEXT,
  MEASURED_INGREDIENT,
  STEPS_HEADING,
} from '@/extraction/extractors/recipe/recipe-vocabulary';
import { readSteps } from '@/extraction/extractors/recipe/steps';
import { dampCount } from '@/extraction/kind/document-features';
import type { Paragraph, ScreenDocument } from '@/extraction/layout/screen-document';
import { findTitle } from '@/extraction/layout/title';
import type { Features } from '@/extraction/ranking/rank-candidates';

const NON_TITLE_TEXT = composePattern`${INGREDIENTS_HEADING}|${STEPS_HEADING}|${CLOSING_HEADING}|${INTERFACE_TEXT}|\.$`;

function computeKindFeatures(document: ScreenDocument): Features {
  const rows = document.rows.filter(({ text }) => MEASURED_INGREDIENT.test(text));
  return { measuredIngredientCount: dampCount(rows.length) };
}

function extractRecipe(document: ScreenDocument): ExtractedDraft[] {
  const { ingredientLines, stepLines } = findRecipeSections(document);
  const listTop = Math.min(ingredientLines[0]?.top ?? Infinity, stepLines[0]?.top ?? Infinity);
  const isTitle = ({ text, top }: Paragraph): boolean =>
    top < listTop && !NON_TITLE_TEXT.test(text);
  const fields = createFields('recipe', {
    ingredients: readIngredients(ingredientLines),
    steps: readSteps(stepLines),
  });
  const title = findTitle(document, isTitle) ?? 'Recipe';
  return [{ kind: 'recipe', title, fields, uncertainFields: [] }];
}

export const recipeExtractor: Extractor = {
  computeKindFeatures,
  extractDrafts: extractRecipe,
};
