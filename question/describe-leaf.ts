import type { Leaf } from '@/domain/leaves/leaf';
import type { LeafKind } from '@/domain/leaves/leaf-fields';
import type { LeafFact } from '@/domain/presentation/leaf-facts';
import type { TimeContext } from '@/domain/time/date-value';
import { hasIntentField, listAnswerFacts } from '@/question/answer-facts';
import { findExcerpt, getOpeningLines } from '@/question/find-excerpt';
import type { Intent } from '@/question/intents';
import { findKeywords } from '@/question/keywords';
import type { Question } from '@/question/parse-question';
import { findNameKeywords } from '@/question/rank-leaves';

export interface LeafDescription {
  facts: LeafFact[];
  /** A line of the leaf's own text. */
  excerpt: string | null;
  /** The `detailName` of each requested detail that the leaf lacks. */
  missingDetails: string[];
}

const QUANTITY_QUESTION = /\bhow (?:much|many)\b(?! minutes| hours)/;

/** These answer a question that names a leaf and no detail. */
const DEFAULT_FIELD_NAMES: Record<LeafKind, string[]> = {
  event: ['start', 'venue'],
  trip: ['departAt', 'flightNumber'],
  note: [],
  place: ['address', 'openingStatus', 'phoneNumber'],
  product: ['lastPrice', 'price'],
  parcel: ['expectedDate', 'carrier', 'trackingNumber'],
  recipe: ['ingredients'],
  article: ['minutes', 'url'],
  code: ['codeText', 'networkName', 'expiresAt'],
  custom: [],
};

/** Drops an intent whose word only names the leaf, as "gate" does in "Golden Gate Bakery". */
function selectIntents(leaf: Leaf, { intents }: Question): Intent[] {
  const specificIntents = intents.filter(
    (intent) =>
      !intent.isGeneric && (hasIntentField(leaf, intent) || !intent.pattern.test(leaf.title)),
  );
  return specificIntents.length > 0
    ? specificIntents
    : intents.filter(({ isGeneric }) => isGeneric);
}

function selectExcerpt(
  leaf: Leaf,
  { keywords, text }: Question,
  textIntents: Intent[],
): string | null {
  const nameKeywords = findNameKeywords(leaf, keywords);
  const textKeywords = keywords.filter((keyword) => !nameKeywords.includes(keyword));
  if (leaf.kind === 'recipe' && textKeywords.length === 0 && QUANTITY_QUESTION.test(text)) {
    // The ingredient is also in the title, as butter is in "Lemon butter pasta".
    const { ingredients } = leaf.fields;
    return ingredients.filter((line) => findKeywords(line, keywords).length > 0).join('\n') || null;
  }
  const patterns = textIntents.map((intent) => intent.linePattern ?? intent.pattern);
  return findExcerpt(leaf, textKeywords, patterns);
}

/** Every value comes from a field or a line of `leaf`. */
export function describeLeaf(leaf: Leaf, question: Question, time: TimeContext): LeafDescription {
  const intents = selectIntents(leaf, question);
  // An empty field is not looked up in the text, where another leg's value could match.
  const textIntents = intents.filter((intent) => !hasIntentField(leaf, intent));
  const excerpt = selectExcerpt(leaf, question, textIntents);
  if (excerpt === null && 'text' in leaf.fields && intents.every(({ isGeneric }) => isGeneric)) {
    // Free text can state a date or location in a form that no `linePattern` matches.
    return {
      facts: [],
      excerpt: getOpeningLines(leaf.fields.text, leaf.title),
      missingDetails: [],
    };
  }
  const isOverview = intents.length === 0 && (excerpt === null || question.topic !== null);
  const fieldNames = isOverview
    ? DEFAULT_FIELD_NAMES[leaf.kind]
    : intents.flatMap((intent) => intent.fieldNames);
  const facts = listAnswerFacts(leaf, fieldNames, time);
  const missingIntents = intents.filter((intent) =>
    textIntents.includes(intent)
      ? excerpt === null
      : !facts.some(({ fieldName }) => intent.fieldNames.includes(fieldName)),
  );
  return { facts, excerpt, missingDetails: missingIntents.map(({ detailName }) => detailName) };
}
