import { createWordSet } from '@/domain/pattern';
import { isKindName } from '@/domain/search/search-document';
import type { SearchQuery, SearchTerm } from '@/domain/search/search-query';

const LATIN_LETTERS = 'abcdefghijklmnopqrstuvwxyz';
/** A shorter word is one edit from too many others, and a number with another digit is not close. */
const CORRECTABLE_WORD = /^\D{4,20}$/;
/** A shorter correction is the start of too many words, so it must match a whole one. */
const MIN_PREFIX_LENGTH = 5;
const STOP_WORDS = createWordSet(`
  a an the my our that this of for in on at to from by with about and or is was what where when`);

/** Returns the strings that are one deletion, transposition, substitution or insertion from `word`. */
function listEdits(word: string): string[] {
  const letters = [...new Set(LATIN_LETTERS + word)];
  return [...word].flatMap((character, index) => {
    const [head, tail] = [word.slice(0, index), word.slice(index + 1)];
    return [
      head + tail,
      head + tail.slice(0, 1) + character + tail.slice(1),
      ...letters.flatMap((letter) => [head + letter + tail, head + letter + character + tail]),
    ];
  });
}

/** Returns one term for each word that `term` would be without one typo. */
export function listCorrections({ words: [word] }: SearchTerm): SearchTerm[] {
  if (!CORRECTABLE_WORD.test(word)) return [];
  return [...new Set(listEdits(word))].map((edit) => ({
    prefixes: edit.length >= MIN_PREFIX_LENGTH ? [edit] : [],
    words: [edit],
  }));
}

export function mergeTerms(terms: SearchTerm[]): SearchTerm {
  return {
    prefixes: terms.flatMap(({ prefixes }) => prefixes),
    words: terms.flatMap(({ words }) => words),
  };
}

export function removeStopWords(terms: SearchTerm[]): SearchTerm[] {
  return terms.filter(({ words }) => !STOP_WORDS.has(words[0]));
}

/**
 * Returns the queries to try in order: all `terms`, then all but one. Each keeps at least half of
 * `typedTermCount`, and a partial one needs more than a kind's name, which every such leaf has.
 */
export function listCloseQueries(terms: SearchTerm[], typedTermCount: number): SearchQuery[] {
  const isSufficient = (subset: SearchTerm[]): boolean =>
    subset.length >= Math.max(1, typedTermCount / 2) &&
    (subset.length === typedTermCount || subset.some(({ words }) => !words.some(isKindName)));
  const subsets = terms.map((omittedTerm) => terms.filter((term) => term !== omittedTerm));
  return [[terms], subsets].map((query) => query.filter(isSufficient));
}
