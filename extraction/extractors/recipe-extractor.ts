import { createFields } from '@/domain/leaves/leaf-fields';
import { SCORES } from '@/extraction/extractor';
import type { ExtractedDraft, Extractor } from '@/extraction/extractor';
import { readIngredients } from '@/extraction/extractors/recipe/ingredients';
import { findRecipeSections, isInstruction } from '@/extraction/extractors/recipe/recipe-sections';
import {
  CLOSING_HEADING,
  INGREDIENTS_HEADING,
  INTERFACE_TEXT,
  MEASURED_INGREDIENT,
  STEPS_HEADING,
} from '@/extraction/extractors/recipe/recipe-vocabulary';
import { readSteps } from '@/extraction/extractors/recipe/steps';
import type { Paragraph, ScreenDocument } from '@/extraction/layout/screen-document';
import { findTitle } from '@/extraction/layout/title';
import { countKeywords } from '@/extraction/layout/word-count';
import { composePattern, createWordPattern, createWordSet } from '@/extraction/parsers/pattern';

const COOKING_KEYWORDS = createWordSet(`
  recipe ingredients servings serves prep tbsp tsp tablespoon tablespoons teaspoon teaspoons cup cups
  preheat oven bake simmer boil whisk stir fry roast knead blend drain chop chopped minced diced sliced
  saucepan skillet pan bowl mix mixture dough batter flour butter sugar salt garlic onion oil eggs milk
  cook heat season garnish onions pepper lemon cheese cream rice pasta chicken sauce oz ml juice
  cooking preparation`);
const MIN_KEYWORD_COUNT = 2;
const SHOPPING_KEYWORDS = createWordSet('shopping groceries grocery basket cart subtotal receipt');
const DIARY_LABEL =
  /^(?:breakfast|lunch|dinner|snacks?)\b[\d\s:·-]*(?:k?cal)?$|\b(?:diary|add food|calories remaining)\b/i;
const MIN_DIARY_LABEL_COUNT = 2;
/** Each occurrence adds `weight`, up to `limit` occurrences. */
const EVIDENCE = {
  keyword: { weight: 4, limit: 7 },
  measuredIngredient: { weight: 8, limit: 4 },
  ingredientsHeading: { weight: 22, limit: 1 },
  summary: { weight: 14, limit: 3 },
  stepsHeading: { weight: 10, limit: 1 },
  instruction: { weight: 6, limit: 3 },
};
const SUMMARY = createWordPattern(`
  jump to recipe, start cooking, step \\d+ of, (?:prep|cook)(?:aration|ing)? time, (?:prep|cook|serves|servings):? \\d+, \\d+ ?servings`);
const NON_TITLE_TEXT = composePattern`${INGREDIENTS_HEADING}|${STEPS_HEADING}|${CLOSING_HEADING}|${INTERFACE_TEXT}|\.$`;

function weighEvidence(name: keyof typeof EVIDENCE, count: number): number {
  return EVIDENCE[name].weight * Math.min(count, EVIDENCE[name].limit);
}

function scoreRecipe(document: ScreenDocument): number {
  const keywordCount = countKeywords(document, COOKING_KEYWORDS);
  if (keywordCount < MIN_KEYWORD_COUNT && !document.words.has('ingredients')) return 0;
  const countRows = (pattern: RegExp): number =>
    document.rows.filter(({ text }) => pattern.test(text)).length;
  const countLines = (pattern: RegExp): number =>
    document.lines.filter(({ text }) => pattern.test(text)).length;
  const structureScore =
    weighEvidence('ingredientsHeading', countLines(INGREDIENTS_HEADING)) +
    weighEvidence('summary', countLines(SUMMARY)) +
    weighEvidence('stepsHeading', countLines(STEPS_HEADING)) +
    weighEvidence('instruction', document.rows.filter(isInstruction).length);
  const score =
    structureScore +
    weighEvidence('keyword', keywordCount) +
    weighEvidence('measuredIngredient', countRows(MEASURED_INGREDIENT));
  const isShoppingList = countKeywords(document, SHOPPING_KEYWORDS) > 0;
  const isFoodDiary = countLines(DIARY_LABEL) >= MIN_DIARY_LABEL_COUNT;
  return structureScore === 0 && (isShoppingList || isFoodDiary)
    ? 0
    : Math.min(score, SCORES.certain);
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
  scoreDocument: scoreRecipe,
  extractDrafts: extractRecipe,
};
