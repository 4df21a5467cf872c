import type { LeafKind } from '@/domain/leaves/leaf-fields';
import type { TimeContext } from '@/domain/time/date-value';
import { splitWords } from '@/domain/words';
import { createGlobalPattern, createWordPattern } from '@/domain/pattern';
import { findDateRange, type DateRange } from '@/question/date-range';
import { INTENTS, type Intent } from '@/question/intents';
import { extractKeywords, type Keyword } from '@/question/keywords';
import { TOPICS, type Topic } from '@/question/topics';

const MAX_QUESTION_LENGTH = 200;
const UNDATED_KINDS: readonly LeafKind[] = ['recipe', 'article', 'product'];

/** One interpretation of a question. */
export interface Question {
  /** The words in lower case, separated by spaces. */
  text: string;
  intents: Intent[];
  topic: Topic | null;
  range: DateRange | null;
  /** A leaf must contain all of them. */
  keywords: Keyword[];
  /** True when only a leaf's title may supply the keywords. */
  isTitleOnly: boolean;
  order: 'next' | 'previous' | null;
  isPlural: boolean;
  isReturnTrip: boolean;
}

const CONTRACTION = /['’‘`´ʼ](?:s|m|re|ve|ll|d)\b|(?<=\b(?:what|when|where|who|how))s\b/g;
/** Each replacement matches a pattern of `INTENTS`, `TOPICS` or this file. */
const PARAPHRASES: [pattern: RegExp, replacement: string][] = [
  [/\s+/g, ' '],
  [CONTRACTION, ''],
  [/\b(?:wknd|wkend|week[ -]end)\b/g, 'weekend'],
  [/\b(?:am i|are we) (?:free|busy)\b/, 'what is on'],
  [/\bhow (?:long|many (?:hours|days|weeks)) (?:is it )?(?:until|till?|before)\b/, 'when'],
  [/\b(?:when|what time) (?:do|will) (?:i|we) get (?:in)?to\b/, 'when do i arrive in'],
  [/\bhow (?:do|can) (?:i|we) get to\b/, 'where is'],
  [/^what(?: is)? (?:ripe|ripening|due)\b/, 'what is coming up'],
  [/\bhow much\b(?= is (?:on )?(?:my|the) wish ?list)/, 'what'],
];
const NEXT = createWordPattern(
  'next, upcoming, coming up, soon, plans, planned, schedule, agenda, ^what( is)? (on|happening)$',
);
const PREVIOUS = createWordPattern('last, previous, (when|where) (was|were|did)');
const RETURN_TRIP = createWordPattern('return, back, home');
const PLURAL = createWordPattern(`
  flights, trains, hotels, trips, parcels, packages, orders, deliveries, codes, discounts, coupons,
  vouchers, recipes, articles, products, places, restaurants, events, plans, planned, wish ?list,
  notes, schedule, agenda, cookbook, reading (pile|list), all, upcoming, coming up, soon, (on|happening|cook|read)$`);

function removeMatches(text: string, pattern: RegExp): string {
  return text.replace(createGlobalPattern(pattern), ' ');
}

function normalizeWords(text: string): string {
  return splitWords(text).join(' ');
}

function findIntents(text: string): { intents: Intent[]; remainingText: string } {
  const intents: Intent[] = [];
  let remainingText = text;
  for (const intent of INTENTS) {
    if (!intent.pattern.test(remainingText)) continue;
    intents.push(intent);
    remainingText = removeMatches(remainingText, intent.pattern);
  }
  return { intents, remainingText };
}

function createQuestion(text: string, range: DateRange | null): Question {
  const { intents, remainingText } = findIntents(text);
  const topic = TOPICS.find(({ pattern }) => pattern.test(text)) ?? null;
  const previousOrder = PREVIOUS.test(text) ? 'previous' : null;
  const isReturnTrip = topic?.kind === 'trip' && topic.subtype !== 'stay' && RETURN_TRIP.test(text);
  const keywordText = topic ? removeMatches(remainingText, topic.pattern) : remainingText;
  return {
    text,
    intents,
    topic,
    // "What can I cook tonight" asks for recipes, which have no date.
    range: topic !== null && UNDATED_KINDS.includes(topic.kind) ? null : range,
    keywords: extractKeywords(isReturnTrip ? removeMatches(keywordText, RETURN_TRIP) : keywordText),
    isTitleOnly: false,
    order: NEXT.test(text) ? 'next' : previousOrder,
    isPlural: PLURAL.test(text),
    isReturnTrip,
  };
}

/** Returns interpretations in order of precedence. Fallbacks treat recognised words as keywords. */
export function parseQuestion(input: string, time: TimeContext): Question[] {
  const lowerCaseInput = input.slice(0, MAX_QUESTION_LENGTH).toLowerCase();
  const text = PARAPHRASES.reduce((result, rule) => result.replace(...rule), lowerCaseInput);
  const range = findDateRange(text, time);
  const question = createQuestion(
    normalizeWords(range ? text.replace(range.text, ' ') : text),
    range,
  );
  // "gate code" can be a note, and "Sunday roast" a recipe.
  const literalQuestion = { ...question, topic: null, keywords: extractKeywords(question.text) };
  const titleQuestion = range && {
    ...createQuestion(normalizeWords(text), null),
    isTitleOnly: true,
  };
  const fallbacks = [literalQuestion, titleQuestion].filter((fallback) => fallback !== null);
  return [question, ...fallbacks.filter(({ keywords }) => keywords.length > 0)];
}
