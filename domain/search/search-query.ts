import { joinWords, listWordForms, separateDigits } from '@/domain/search/word-variants';
import { normalizeWords, splitWords } from '@/domain/words';

/** These bound the cost of a pasted page of text. */
const MAX_QUERY_LENGTH = 200;
const MAX_TERM_COUNT = 12;

/** The alternatives for one typed word. Each holds only letters, digits and spaces. */
export interface SearchTerm {
  /** These match the start of a word. */
  prefixes: string[];
  /** These match a whole word. The first is as typed, without its punctuation. */
  words: string[];
}

/** A leaf matches when it has every term of any one of the lists. */
export type SearchQuery = SearchTerm[][];

function createTerm(text: string): SearchTerm {
  const word = joinWords(text);
  const prefixes = new Set([word, normalizeWords(text), separateDigits(word)]);
  return { prefixes: [...prefixes], words: listWordForms(word) };
}

export function parseSearchTerms(text: string): SearchTerm[] {
  return [...new Set(text.slice(0, MAX_QUERY_LENGTH).split(/\s+/))]
    .filter((part) => splitWords(part).length > 0)
    .slice(0, MAX_TERM_COUNT)
    .map(createTerm);
}

/** Requires all `terms`, apart or as one word: "wi fi" also matches "WiFi". */
export function createExactQuery(terms: SearchTerm[]): SearchQuery {
  if (terms.length < 2) return terms.map((term) => [term]);
  const joinedWord = terms.map(({ words }) => words[0]).join('');
  return [terms, [{ prefixes: [joinedWord], words: [] }]];
}
