import type { Leaf } from '@/domain/leaves/leaf';
import type { LeafKind } from '@/domain/leaves/leaf-fields';
import type { LeafFact } from '@/domain/presentation/leaf-facts';
import { normalizeWords } from '@/domain/words';
import { hasIntentField, listAnswerFacts, type AnswerContext } from '@/question/answer-facts';
import { findExcerpt, listBodyLines } from '@/question/find-excerpt';
import type { Intent } from '@/question/intents';
import { createKeyword, getPrecedingWord, type Keyword } from '@/question/keywords';
import type { Question } from '@/question/parse-question';
import { findNameKeywords, getRequestedSide } from '@/question/rank-leaves';

export interface LeafDescription {
  facts: LeafFact[];
  /** Lines of the leaf's own text. */
  excerptLines: string[];
  /** The `detailName` of each requested detail that the leaf lacks. */
  missingDetails: string[];
}

/** Captures "flour" in "how much flour". */
const COUNTED_NOUN = /\bhow (?:much|many) (\S+)/;
const CONTACT_DETAIL = /(\S+) (?:address|phone|number)\b/;
/** An overview of a leaf does not answer these. */
const SPECIFIC_QUESTION =
  /\b(?:who|whose|why|how)\b|^(?:is|are|was|has|did|does|will|can) (?!there|you)/;

/** These answer a question that names a leaf and no detail. */
const DEFAULT_FIELD_NAMES: Record<LeafKind, string[]> = {
  event: ['start', 'repeats', 'venue'],
  trip: ['providerName', 'departAt', 'flightNumber', 'serviceNumber'],
  note: ['deadline'],
  place: ['address', 'openingStatus', 'phoneNumber'],
  product: ['lastPrice', 'price'],
  parcel: ['deliveryStatus', 'expectedDate', 'carrier', 'trackingNumber'],
  recipe: ['ingredients'],
  article: ['minutes', 'url'],
  code: ['codeText', 'networkName', 'expiresAt'],
  custom: [],
};

/** Drops an intent whose word only names the leaf, as "gate" does in "Golden Gate Bakery". */
function selectIntents(leaf: Leaf, { intents, text }: Question): Intent[] {
  const specificIntents = intents.filter(
    (intent) =>
      !intent.isGeneric && (hasIntentField(leaf, intent) || !intent.pattern.test(leaf.title)),
  );
  // "When do I land" asks only for the arrival time, but "where do I land" asks for the location.
  if (specificIntents.length > 0 && !text.startsWith('where')) return specificIntents;
  return [...specificIntents, ...intents.filter(({ isGeneric }) => isGeneric)];
}

/** True for "Mum's address" and "Lunch with Mum", whose address is the restaurant's. */
function isAboutCompanion({ title }: Leaf, { text }: Question): boolean {
  const owner = CONTACT_DETAIL.exec(text)?.[1];
  return owner !== undefined && normalizeWords(title).includes(`with ${owner}`);
}

/** True when a keyword that is only in the text says which leaf is meant, as in "dinner with Sam". */
function isQualifier(keyword: Keyword, leaf: Leaf, question: Question): boolean {
  if (leaf.kind === 'trip' && getRequestedSide(question, keyword)) return false;
  const { text, topic } = question;
  const prepositions = topic === null ? ['with', 'from'] : ['with', 'from', 'for', 'about'];
  if (prepositions.includes(getPrecedingWord(text, keyword))) return true;
  // "Amazon" qualifies in "my Amazon order", and "breakfast" does not in "breakfast at the hotel".
  return topic !== null && text.slice(0, text.search(topic.pattern)).endsWith(`${keyword[0]} `);
}

function quoteLines(excerptLines: string[]): LeafDescription | null {
  return excerptLines.length === 0 ? null : { facts: [], excerptLines, missingDetails: [] };
}

function describeIntent(leaf: Leaf, intent: Intent, context: AnswerContext): LeafDescription {
  const { fieldNames, relatedFieldNames = [], linePattern = intent.pattern } = intent;
  const facts = listAnswerFacts(leaf, [...fieldNames, ...relatedFieldNames], context);
  if (facts.some(({ fieldName }) => fieldNames.includes(fieldName))) {
    return { facts, excerptLines: [], missingDetails: [] };
  }
  // An empty field is not looked up in recognised text, where another leg's value could match.
  const isInText = 'text' in leaf.fields || !hasIntentField(leaf, intent);
  const excerptLines = isInText ? findExcerpt(leaf, [], [linePattern]) : [];
  return {
    facts,
    excerptLines,
    missingDetails: excerptLines.length > 0 ? [] : [intent.detailName],
  };
}

function describeIntents(leaf: Leaf, intents: Intent[], context: AnswerContext): LeafDescription {
  const descriptions = intents.map((intent) => describeIntent(leaf, intent, context));
  const facts = descriptions.flatMap((description) => description.facts);
  return {
    facts: [...new Map(facts.map((fact) => [fact.label, fact])).values()],
    excerptLines: [...new Set(descriptions.flatMap(({ excerptLines }) => excerptLines))],
    missingDetails: descriptions.flatMap(({ missingDetails }) => missingDetails),
  };
}

function describeOverview(
  leaf: Leaf,
  qualifiers: Keyword[],
  context: AnswerContext,
): LeafDescription {
  const facts = listAnswerFacts(leaf, DEFAULT_FIELD_NAMES[leaf.kind], context);
  const excerptLines =
    'text' in leaf.fields
      ? listBodyLines(leaf.fields.text, leaf.title)
      : [...new Set(qualifiers.flatMap((keyword) => findExcerpt(leaf, [keyword], [])))];
  return { facts, excerptLines, missingDetails: [] };
}

/** Every value comes from a field or a line of `leaf`. Returns null when the answer is uncertain. */
export function describeLeaf(
  leaf: Leaf,
  question: Question,
  context: AnswerContext,
): LeafDescription | null {
  if (isAboutCompanion(leaf, question)) return null;
  const intents = selectIntents(leaf, question);
  const countedNoun = intents.length === 0 && COUNTED_NOUN.exec(question.text)?.[1];
  if (countedNoun) return quoteLines(findExcerpt(leaf, [createKeyword(countedNoun)], [/\p{N}/u]));

  const nameKeywords = findNameKeywords(leaf, question.keywords);
  const textKeywords = question.keywords.filter((keyword) => !nameKeywords.includes(keyword));
  if (!textKeywords.every((keyword) => isQualifier(keyword, leaf, question))) {
    // The question is about something that the leaf only mentions, so its fields do not answer.
    const patterns = intents.map((intent) => intent.linePattern ?? intent.pattern);
    return question.order === 'next' ? null : quoteLines(findExcerpt(leaf, textKeywords, patterns));
  }
  if (intents.length === 0) {
    return SPECIFIC_QUESTION.test(question.text)
      ? null
      : describeOverview(leaf, textKeywords, context);
  }
  const description = describeIntents(leaf, intents, context);
  // Free text can state a date or location in a form that no `linePattern` matches.
  const needsWholeText =
    'text' in leaf.fields && description.missingDetails.length > 0 && intents[0].isGeneric;
  return needsWholeText ? describeOverview(leaf, [], context) : description;
}
