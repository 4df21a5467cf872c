import { createFields } from '@/domain/leaves/leaf-fields';
import { listTitles, TITLE_PRIORS } from '@/extraction/entities/titles';
import type { ExtractedDraft, Extractor } from '@/extraction/extractor';
import { readIngredients } from '@/extraction/extractors/recipe/ingredients';
import { INSTRUCTION, MEASURED_INGREDIENT } from '@/extraction/extractors/recipe/recipe-patterns';
import { findRecipeSections } from '@/extraction/extractors/recipe/recipe-sections';
import { readSteps } from '@/extraction/extractors/recipe/steps';
import { dampCount } from '@/extraction/kind/document-features';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { RECIPE_TITLE_WORDS } from '@/extraction/lexicon/recipe-words';
import {
  NONE_CANDIDATE,
  rankCandidates,
  type Features,
  type Ranking,
} from '@/extraction/ranking/rank-candidates';
import { createReviewHints, type FieldCandidate } from '@/extraction/ranking/review-hints';
import weights from '@/extraction/weights/recipe/title.generated.json';

const priors = {
  ...TITLE_PRIORS,
  hasNameWord: 2.5,
  isSentence: -3,
  isInLists: -5,
  isListItem: -4,
  isInstruction: -3,
  sizeOverBody: 2,
  nearnessToCaption: 1.5,
  isNone: 3,
};
const DECISION = { name: 'recipe/title', fieldName: 'title', priors, weights };

function computeKindFeatures(document: ScreenDocument): Features {
  const rows = document.rows.filter(({ text }) => MEASURED_INGREDIENT.test(text));
  return { measuredIngredientCount: dampCount(rows.length) };
}

/** A page that is scrolled to its lists shows no title. */
function rankRecipeTitles(
  document: ScreenDocument,
  listTop: number,
): Ranking<FieldCandidate<string>> {
  const candidates = listTitles(document, RECIPE_TITLE_WORDS).map(
    ({ value, features, paragraphs }) => ({
      value,
      features: {
        ...features,
        isListItem: /^\d+[.)]/.test(value) || MEASURED_INGREDIENT.test(value),
        isInLists: paragraphs[0].top >= listTop,
        isInstruction:
          paragraphs[0].text.endsWith('.') ||
          (INSTRUCTION.test(value) && / (?:the|an?|until) /i.test(value)),
      },
    }),
  );
  return rankCandidates(document, DECISION, [...candidates, NONE_CANDIDATE]);
}

function extractRecipe(document: ScreenDocument): ExtractedDraft[] {
  const { ingredientLines, stepLines } = findRecipeSections(document);
  const title = rankRecipeTitles(
    document,
    Math.min(...[...ingredientLines, ...stepLines].map(({ top }) => top)),
  );
  const fields = createFields('recipe', {
    ingredients: readIngredients(ingredientLines),
    steps: readSteps(stepLines),
  });
  return [
    {
      kind: 'recipe',
      title: title.best?.value ?? 'Recipe',
      fields,
      ...createReviewHints({ title }),
    },
  ];
}

export const recipeExtractor: Extractor = { computeKindFeatures, extractDrafts: extractRecipe };
