import { memoizeByObject } from '@/domain/memoize-function';
import {
  MONTH_NAMES,
  MONTH_PREFIXES,
  WEEKDAY_NAMES,
  WEEKDAY_PREFIXES,
} from '@/extraction/lexicon/date-words';
import { isNumberToken, type Token } from '@/extraction/lexicon/lexicon';

const SHORT_TEXT_DAMPING = 5;
const ZERO_CODE = '0'.charCodeAt(0);
/** Which month or weekday is printed says nothing about the class. */
const GENERAL_WORDS = new Map([
  ...[...MONTH_NAMES, ...MONTH_PREFIXES].map((name) => [name, 'MONTH'] as const),
  ...[...WEEKDAY_NAMES, ...WEEKDAY_PREFIXES].map((name) => [name, 'WEEKDAY'] as const),
]);

/** For each term, one digit for each class: the higher, the more that class uses the term. */
export type TermWeights = Record<string, string>;

/** Lists the distinct words and word pairs. "#" is any number, and "^" and "$" are a text's start and end. */
export function listTerms(texts: readonly { tokens: readonly Token[] }[]): string[] {
  const terms = new Set<string>();
  for (const { tokens } of texts) {
    let previousWord = '^';
    for (const token of tokens) {
      const word = GENERAL_WORDS.get(token.key) ?? token.key;
      // A single letter is usually a misread icon.
      if (word.length > 1) terms.add(word);
      else if (!isNumberToken(token)) continue;
      terms.add(`${previousWord} ${word}`);
      previousWord = word;
    }
    terms.add(`${previousWord} $`);
  }
  return [...terms];
}

/** A property lookup by a concatenated string is much slower than a lookup in a map. */
const getWeightMap = memoizeByObject((weights: TermWeights) => new Map(Object.entries(weights)));

/** Returns a naive Bayes score for each of `classes`. The best is 0. */
export function scoreTerms(
  terms: string[],
  weights: TermWeights,
  classes: readonly string[],
): number[] {
  const digitsByTerm = getWeightMap(weights);
  const sums = classes.map(() => 0);
  let termCount = 0;
  for (const term of terms) {
    const digits = digitsByTerm.get(term);
    if (digits === undefined) continue;
    for (let index = 0; index < sums.length; index++)
      sums[index] += digits.charCodeAt(index) - ZERO_CODE;
    termCount++;
  }
  const maxSum = Math.max(...sums);
  // The terms of one text are not independent, so their evidence grows with the root of their count.
  return sums.map((sum) => (sum - maxSum) / Math.sqrt(termCount + SHORT_TEXT_DAMPING));
}
