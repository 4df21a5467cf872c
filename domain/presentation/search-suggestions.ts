import type { LeafKind } from '@/domain/leaves/leaf-fields';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { normalizeWords } from '@/domain/words';

const MAX_SUGGESTION_COUNT = 8;
const MAX_WORD_COUNT = 3;
const MIN_LENGTH = 3;
const PHRASE_SEPARATOR =
  /(?:^|\s)(?:a|an|and|at|by|for|from|how|in|of|on|the|to|why|with|[-–—→])(?=\s)|[,:;·|()!?“”"]/i;
const PROPER_NOUN = /^\p{Lu}/u;
const LETTER = /\p{L}/u;

interface SearchSuggestion {
  query: string;
  kind: LeafKind;
}

/** Returns "Lupa" for "Dinner at Lupa", and "Paint colours" for "Paint colours for the hall". */
function findKeyPhrase(title: string): string | undefined {
  const phrases = title
    .split(PHRASE_SEPARATOR)
    .map((phrase) => phrase.trim().split(/\s+/).slice(0, MAX_WORD_COUNT).join(' '))
    .filter((phrase) => phrase.length >= MIN_LENGTH && LETTER.test(phrase));
  return phrases.filter((phrase) => PROPER_NOUN.test(phrase)).at(-1) ?? phrases.at(0);
}

/** Each query is part of an indexed title, so it has at least one result. */
export function listSearchSuggestions(leaves: readonly LeafSummary[]): SearchSuggestion[] {
  const suggestions = new Map<string, SearchSuggestion>();
  for (const { title, kind, isSensitive } of leaves) {
    const query = isSensitive ? undefined : findKeyPhrase(title);
    if (query === undefined) continue;
    const key = normalizeWords(query);
    if (!suggestions.has(key)) suggestions.set(key, { query, kind });
    if (suggestions.size === MAX_SUGGESTION_COUNT) break;
  }
  return [...suggestions.values()];
}
