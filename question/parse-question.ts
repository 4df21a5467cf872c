import type { LeafKind } from '@/domain/leaves/leaf-fields';
import { createGlobalPattern, createWordPattern } from '@/domain/pattern';
import type { TimeContext } from '@/domain/time/date-value';
import { normalizeWords } from '@/domain/words';
import { findDateRange, type DateRange } from '@/question/date-range';
import { INTENTS, type Intent } from '@/question/intents';
import { extractKeywords, type Keyword } from '@/question/keywords';
import { extractTimeWindow, type TimeWindow } from '@/question/time-window';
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
  /** Narrows `range` to a part of the day. */
  window: TimeWindow | null;
  /** True when `range` is about the day of the screenshot, and not the leaf's own date. */
  isCaptureRange: boolean;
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
  [/^what(?: is)? (?:ripe|ripening)\b/, 'what is coming up'],
  [
    /^(?:what(?: is)?|(?:is |do i have )?anything) due\b|^what do i (?:need|have) to pay\b(?! for)/,
    'deadlines',
  ],
  [/\b(?<=leave )for the airport\b/, 'for my flight'],
  [
    /\b(?:return|drop off) (?:the|my) (?:hire |rental )?car\b|\b(?:hire |rental )?car (?:due |go )?back\b/,
    'hire car return',
  ],
  [/\b(?:(?:i|we) (?:get|come)|am i|are we) (?:back|home)\b/, 'i arrive on the way back'],
  [/\b(?:noon|midday)\b/, '12pm'],
  [/\bhow long (?:am i|are we) in\b/, 'how long is my stay in'],
  [/^how much do i owe\W*$/, 'deadlines'],
  [/\btonight\b/, 'this evening'],
  [/\blast night\b/, 'yesterday evening'],
  [/\bwi[ -]?fi(?: network)?(?: (?:passwords?|pass|pw|codes?|key|name|login))?\b/, 'wifi'],
  [/\b(?:password|code) (?:for|to)(?= .*wifi)/, ''],
  [/\bhow much\b(?= is (?:on )?(?:my|the) wish ?list)/, 'what'],
];
const NEXT = createWordPattern(
  'next, upcoming, coming up, soon, plans, planned, schedule, agenda, ^what( is)? (on|happening)$',
);
const PREVIOUS = createWordPattern('last, previous, (when|where) (was|were|did)');
const CAPTURE = createWordPattern('screenshots?, (i|we) (saved?|catch|caught)');
const RETURN_TRIP = createWordPattern('return, back, home');
const PLURAL = createWordPattern(`
  flights, trains, hotels, trips, parcels, packages, orders, deliveries, codes, discounts, coupons,
  vouchers, recipes, articles, products, places, restaurants, events, plans, planned, wish ?list,
  notes, deadlines, overdue, schedule, agenda, cookbook, reading (pile|list), all, upcoming, coming up, soon, (on|happening|cook|read)$`);

function removeMatches(text: string, pattern: RegExp): string {
  return text.replace(createGlobalPattern(pattern), ' ');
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

function createQuestion(
  text: string,
  range: DateRange | null,
  window: TimeWindow | null,
): Question {
  const { intents, remainingText } = findIntents(text);
  const topic = TOPICS.find(({ pattern }) => pattern.test(text)) ?? null;
  const previousOrder = PREVIOUS.test(text) ? 'previous' : null;
  const isJourney = topic?.kind === 'trip' && topic.subtype !== 'stay' && topic.subtype !== 'car';
  const isReturnTrip = isJourney && RETURN_TRIP.test(text);
  const keywordText = topic ? removeMatches(remainingText, topic.pattern) : remainingText;
  const isCaptureRange = range !== null && CAPTURE.test(text);
  // "What can I cook tonight" asks for recipes, which have no date.
  const isUndated = topic !== null && UNDATED_KINDS.includes(topic.kind);
  return {
    text,
    intents,
    topic,
    range: isUndated && !isCaptureRange ? null : range,
    window,
    isCaptureRange,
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
  const { window, remainingText } = extractTimeWindow(text);
  const range = findDateRange(remainingText, time) ?? (window && findDateRange('today', time));
  const undatedText = normalizeWords(range ? remainingText.replace(range.text, ' ') : text);
  const question = createQuestion(undatedText, range, window);
  // "gate code" can be a note, and "Sunday roast" a recipe.
  const literalQuestion = { ...question, topic: null, keywords: extractKeywords(question.text) };
  const titleQuestion = range && {
    ...createQuestion(normalizeWords(text), null, null),
    isTitleOnly: true,
  };
  const fallbacks = [literalQuestion, titleQuestion].filter((fallback) => fallback !== null);
  return [question, ...fallbacks.filter(({ keywords }) => keywords.length > 0)];
}
