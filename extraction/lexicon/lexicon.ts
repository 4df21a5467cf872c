/**
 * A phrase list is comma-separated and in lower case, without accents. Within a phrase,
 * "cart/bag" is either word, "ticket(s)" has an optional ending, and "#" is any number.
 */
import { findMatches } from '@/domain/pattern';
import { hasOnlyAsciiWords, splitWords } from '@/domain/words';
import type { TextSpan } from '@/extraction/parsers/dates/date-phrase';

const ANY_NUMBER = '#';
const ASCII_TOKEN = /[a-z]+(?:'[a-z]+)?|\d+/g;
const UNICODE_TOKEN = /[\p{L}\p{M}]+(?:'\p{L}+)?|\d+/gu;

/** A run of letters or a run of digits. */
export interface Token extends TextSpan {
  /** In lower case and without accents. */
  word: string;
  /** The word as a lexicon lists it, so "#" for a number. */
  key: string;
}

/** An occurrence of a phrase, with every category that lists it. */
export interface Term<Category extends string> extends TextSpan {
  categories: Category[];
}

/** A trie of phrases, by word. */
export interface Lexicon<Category extends string> {
  categories: Category[];
  /** Has no prototype. Each token is looked up in many lexicons, which is slower with a map. */
  children: Record<string, Lexicon<Category> | undefined>;
}

export function tokenizeText(text: string): Token[] {
  const isAscii = hasOnlyAsciiWords(text);
  const matches = isAscii
    ? findMatches(text.toLowerCase(), ASCII_TOKEN)
    : findMatches(text, UNICODE_TOKEN);
  return matches.map(({ 0: text, index }) => {
    const word = isAscii ? text : splitWords(text).join("'");
    return { word, key: word[0] <= '9' ? ANY_NUMBER : word, index, endIndex: index + text.length };
  });
}

export function isNumberToken({ key }: Token): boolean {
  return key === ANY_NUMBER;
}

function expandWord(word: string): string[] {
  return word.split('/').flatMap((form) => {
    const [stem, ending] = form.split(/[()]/);
    return ending === undefined ? [stem] : [stem, stem + ending];
  });
}

/** Returns, for each phrase, the possible forms of each of its words. */
function parsePhrases(phrases: string): string[][][] {
  return phrases.split(',').map((phrase) => phrase.trim().split(/\s+/).map(expandWord));
}

function listWordSequences([forms, ...rest]: string[][]): string[][] {
  if (forms === undefined) return [[]];
  return listWordSequences(rest).flatMap((words) => forms.map((form) => [form, ...words]));
}

function createNode<Category extends string>(): Lexicon<Category> {
  return { categories: [], children: Object.create(null) };
}

function addPhrase<Category extends string>(
  lexicon: Lexicon<Category>,
  words: string[],
  category: Category,
): void {
  let node = lexicon;
  for (const word of words) node = node.children[word] ??= createNode();
  if (!node.categories.includes(category)) node.categories.push(category);
}

export function createLexicon<Category extends string>(
  phrasesByCategory: Record<Category, string>,
): Lexicon<Category> {
  const lexicon = createNode<Category>();
  for (const category of Object.keys(phrasesByCategory) as Category[]) {
    for (const words of parsePhrases(phrasesByCategory[category]).flatMap(listWordSequences)) {
      addPhrase(lexicon, words, category);
      // Recognition can drop the spaces of a phrase: "AddtoCart".
      if (words.length > 1) addPhrase(lexicon, [words.join('')], category);
    }
  }
  return lexicon;
}

/** Returns the phrases of `lexicon` in `tokens`, in order. Of overlapping phrases, the first and longest wins. */
export function findTerms<Category extends string>(
  lexicon: Lexicon<Category>,
  tokens: readonly Token[],
): Term<Category>[] {
  const terms: Term<Category>[] = [];
  for (let position = 0; position < tokens.length; position++) {
    let node = lexicon.children[tokens[position].key];
    if (node === undefined) continue;
    const { index } = tokens[position];
    let longestTerm: Term<Category> | null = null;
    for (let last = position; node !== undefined; last++) {
      if (node.categories.length > 0) {
        longestTerm = { categories: node.categories, index, endIndex: tokens[last].endIndex };
        position = last;
      }
      node = node.children[tokens[last + 1]?.key ?? ''];
    }
    if (longestTerm !== null) terms.push(longestTerm);
  }
  return terms;
}

/** Returns the tokens that are in no phrase of `lexicon`. */
export function removeTerms(lexicon: Lexicon<string>, tokens: readonly Token[]): Token[] {
  const terms = findTerms(lexicon, tokens);
  if (terms.length === 0) return [...tokens];
  return tokens.filter(
    ({ index }) => !terms.some((term) => term.index <= index && index < term.endIndex),
  );
}

export function findCategories<Category extends string>(
  lexicon: Lexicon<Category>,
  tokens: readonly Token[],
): Set<Category> {
  const categories = new Set<Category>();
  for (const term of findTerms(lexicon, tokens)) {
    for (const category of term.categories) categories.add(category);
  }
  return categories;
}

/** Returns a pattern that matches any of `phrases` as whole words, for use inside a larger pattern. */
export function createPhrasePattern(phrases: string): RegExp {
  const sources = parsePhrases(phrases)
    .sort((first, second) => second.length - first.length)
    .map((phrase) =>
      phrase.map((forms) => `(?:${forms.join('|').replace(ANY_NUMBER, '\\d+')})`).join('[ -]'),
    );
  return new RegExp(`\\b(?:${sources.join('|')})\\b`, 'i');
}
