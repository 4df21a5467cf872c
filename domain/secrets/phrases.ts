import { foldCharacters, LETTERS, WORD, type TextMatch } from '@/domain/secrets/scanned-text';
import type { Span } from '@/domain/secrets/secret';

// A phrase list is a string of comma-separated, lower-case phrases. Accents are ignored, and
// words may be separated by any short run of spaces or punctuation.

const MAX_SEPARATOR_LENGTH = 3;
const SEPARATOR = new RegExp(`[^${LETTERS}*]+`, 'g');

function splitPhrases(phraseList: string): string[] {
  return foldCharacters(phraseList).trim().split(/,\s*/);
}

/** Returns a pattern source for any whole phrase of `phraseList`. `*` stands for any letters. */
export function createPhraseSource(phraseList: string): string {
  const sources = splitPhrases(phraseList).map((phrase) =>
    phrase
      .replace(SEPARATOR, `[^${LETTERS}\\d]{1,${MAX_SEPARATOR_LENGTH}}`)
      .replace(/\*/g, `[${LETTERS}]{0,20}`),
  );
  return `(?<![${LETTERS}])(?:${sources.join('|')})(?![${LETTERS}])`;
}

export function createPhrasePattern(phraseList: string): RegExp {
  return new RegExp(createPhraseSource(phraseList));
}

/** A trie of words. Unlike a pattern's, its search time does not grow with the phrase count. */
interface PhraseTrie<Value> {
  values: Value[];
  children: Map<string, PhraseTrie<Value>>;
}

interface PhraseMatch<Value> extends Span {
  /** The values whose lists have this phrase, in insertion order. */
  values: Value[];
}

export function createPhraseTrie<Value>(
  values: readonly Value[],
  getPhraseList: (value: Value) => string,
): PhraseTrie<Value> {
  const root: PhraseTrie<Value> = { values: [], children: new Map() };
  for (const value of values) {
    for (const phrase of splitPhrases(getPhraseList(value))) {
      let node = root;
      for (const word of phrase.match(WORD) ?? []) {
        const child = node.children.get(word) ?? { values: [], children: new Map() };
        node.children.set(word, child);
        node = child;
      }
      node.values.push(value);
    }
  }
  return root;
}

/** Returns the leftmost, longest phrases in `words`, without overlaps. */
export function findPhrases<Value>(
  words: TextMatch[],
  trie: PhraseTrie<Value>,
): PhraseMatch<Value>[] {
  const matches: PhraseMatch<Value>[] = [];
  for (let startIndex = 0; startIndex < words.length; startIndex++) {
    const { start, value } = words[startIndex];
    let longestMatch: PhraseMatch<Value> | undefined;
    let node = trie.children.get(value);
    for (let index = startIndex; node !== undefined; index++) {
      const { end } = words[index];
      if (node.values.length > 0) {
        longestMatch = { start, end, values: node.values };
        startIndex = index;
      }
      const nextWord = words.at(index + 1);
      if (nextWord === undefined || nextWord.start - end > MAX_SEPARATOR_LENGTH) break;
      node = node.children.get(nextWord.value);
    }
    if (longestMatch) matches.push(longestMatch);
  }
  return matches;
}
