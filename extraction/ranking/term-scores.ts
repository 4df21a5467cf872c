import { MONTH_NAME, WEEKDAY_NAME } from '@/extraction/lexicon/date-words';
import { isNumberToken, type Token } from '@/extraction/lexicon/lexicon';

const SHORT_TEXT_DAMPING = 5;
const MONTH = new RegExp(`^(?:${MONTH_NAME.source})$`);
const WEEKDAY = new RegExp(`^(?:${WEEKDAY_NAME.source})$`);

/** For each term, one digit for each class: the higher, the more that class uses the term. */
export type TermWeights = Record<string, string>;

/** Which month or weekday is printed says nothing about the class. */
function generalizeWord(word: string): string {
  if (MONTH.test(word)) return 'MONTH';
  return WEEKDAY.test(word) ? 'WEEKDAY' : word;
}

/** Lists the distinct words and word pairs. "#" is any number, and "^" and "$" are a text's start and end. */
export function listTerms(texts: readonly { tokens: readonly Token[] }[]): string[] {
  const terms = new Set<string>();
  for (const { tokens } of texts) {
    let previousWord = '^';
    for (const token of tokens) {
      const word = generalizeWord(token.key);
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

/** Returns a naive Bayes score for each of `classes`. The best is 0. */
export function scoreTerms(
  terms: string[],
  weights: TermWeights,
  classes: readonly string[],
): number[] {
  const rows = terms.filter((term) => Object.hasOwn(weights, term)).map((term) => weights[term]);
  const sums = classes.map((_, classIndex) => {
    let sum = 0;
    for (const digits of rows) sum += Number(digits[classIndex]);
    return sum;
  });
  const maxSum = Math.max(...sums);
  // The terms of one text are not independent, so their evidence grows with the root of their count.
  return sums.map((sum) => (sum - maxSum) / Math.sqrt(rows.length + SHORT_TEXT_DAMPING));
}
