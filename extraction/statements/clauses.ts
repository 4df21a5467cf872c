import { createWordSet, findMatches } from '@/domain/pattern';
import { findTerms, tokenizeText, type Token } from '@/extraction/lexicon/lexicon';
import { ACTS, CONVERSATION_ACTS, SYNONYMS, type Act } from '@/extraction/lexicon/statement-words';
import type { TextSpan } from '@/extraction/parsers/dates/date-phrase';
import { findDurations, type DurationPhrase } from '@/extraction/parsers/dates/duration';
import { maskSpans } from '@/extraction/parsers/dates/token-mask';

/** These state that a plan has changed. */
export const FACT_ACTS: readonly Act[] = [
  'cancellation',
  'postponement',
  'reinstatement',
  'onSchedule',
  'move',
  'weakMove',
  'delay',
  'rebooking',
];
export const CHANGE_ACTS: readonly Act[] = [...FACT_ACTS, 'decline', 'request', 'suggestion'];

const PUNCTUATION =
  /(?<arrow>→|[-=]>|»)|(?<colon>:)|[,()·•|]| - | (?:but|so|because|cos) | and (?=(?:we|you|your|i|it|the)\b)/gi;
const POSSESSIVE = /(?<!\b(?:it|let|that))'(?=s\b)/gi;
const ADVERBS = createWordSet(`just also unfortunately sadly regrettably already really currently
  approximately approx roughly officially`);
const NEGATION = /\b(?:not|never|almost|nearly|\w+n't)(?: yet| been| be| being| get)* $/i;
/** "Is it cancelled?" and "Flight delayed?" state nothing, while "Rain check?" does. */
const INQUIRY = /^(?:is|was|has|are|did) (?:.*\?|(?:it|the|your?|our|we) )|ed\?/i;

/** Offsets are in the text of its sentence. */
export interface Clause extends TextSpan {
  /** Up to any condition. */
  text: string;
  /** With the placeholders of `statement-words.ts`. */
  tokens: Token[];
  /** Without those that are negated, conditional or only asked about. */
  acts: Set<Act>;
  /** The offset of its first act in `CHANGE_ACTS`, or Infinity. */
  changeIndex: number;
  /** The offset from which its sentence is conditional, or Infinity. */
  conditionIndex: number;
  durations: DurationPhrase[];
}

export function hasAct({ acts }: Pick<Clause, 'acts'>, ...names: Act[]): boolean {
  return names.some((name) => acts.has(name));
}

export function isWithin(inner: TextSpan, outer: TextSpan): boolean {
  return inner.index >= outer.index && inner.endIndex <= outer.endIndex;
}

export function applySynonym(token: Token): Token {
  const key = SYNONYMS.get(token.key);
  return key ? { ...token, key } : token;
}

function createToken(key: string, index: number, endIndex = index): Token {
  return { word: key, key, index, endIndex };
}

function listTokens(text: string, dates: TextSpan[], durations: TextSpan[]): Token[] {
  const maskedText = maskSpans(text, [...dates, ...durations]).replace(POSSESSIVE, ' ');
  return [
    createToken('|', 0),
    ...findMatches(maskedText, PUNCTUATION).map(({ groups, index }) =>
      createToken(groups?.arrow ? '→' : (groups?.colon ?? '|'), index),
    ),
    ...dates.map(({ index, endIndex }) => createToken('@', index, endIndex)),
    ...durations.map(({ index, endIndex }) => createToken('%', index, endIndex)),
    ...tokenizeText(maskedText.replace(PUNCTUATION, (match) => ' '.repeat(match.length))),
    createToken('|', text.length),
  ]
    .filter(({ word }) => !ADVERBS.has(word))
    .map(applySynonym)
    .sort((first, second) => first.index - second.index);
}

/** Splits the sentence `text`, in which `dates` have been found, and reads what each clause does. */
export function listClauses(text: string, dates: TextSpan[]): Clause[] {
  // "52H" is a seat.
  const durations = /\bseat\b.*\dh\b/i.test(text) ? [] : findDurations(maskSpans(text, dates));
  const tokens = listTokens(text, dates, durations);
  const terms = [...findTerms(ACTS, tokens), ...findTerms(CONVERSATION_ACTS, tokens)];
  const condition = terms.find(({ categories }) => categories[0] === 'condition');
  // "It will be cancelled if you do not pay" depends on its condition too.
  const futureIndex = tokens.find(({ word }) => word === 'will')?.index ?? Infinity;
  const conditionIndex = condition ? Math.min(condition.index + 1, futureIndex) : Infinity;
  const isInquiry = INQUIRY.test(text);
  const statedTerms = terms.filter(
    ({ categories: [act], index }) =>
      index < conditionIndex &&
      !(isInquiry && (FACT_ACTS.includes(act) || act === 'delivery')) &&
      !NEGATION.test(text.slice(Math.max(0, index - 24), index)),
  );
  const edges = tokens.filter(({ key }) => key === '|');
  return edges.slice(1).map(({ endIndex }, edgeIndex) => {
    const span = { index: edges[edgeIndex].index, endIndex };
    const ownTerms = statedTerms.filter(({ index }) => index >= span.index && index < endIndex);
    const change = ownTerms.find(({ categories }) => CHANGE_ACTS.includes(categories[0]));
    return {
      ...span,
      text: text.slice(span.index, Math.min(endIndex, conditionIndex)),
      tokens: tokens.filter((token) => isWithin(token, span)),
      acts: new Set(ownTerms.flatMap<Act>(({ categories }) => categories)),
      changeIndex: change?.index ?? Infinity,
      conditionIndex,
      durations: durations.filter((duration) => isWithin(duration, span)),
    };
  });
}
