import { memoizeFunction } from '@/domain/memoize-function';
import { findMatches } from '@/domain/pattern';
import type { Span } from '@/domain/secrets/secret';

export interface TextMatch extends Span {
  value: string;
}

/** The input of every detector. Offsets in both strings equal those in the original text. */
export interface ScannedText {
  /** Without accents, and with ASCII digits, spaces, quotes and hyphens. */
  casedText: string;
  /** `casedText` in lower case, with each misread capital I restored. */
  text: string;
  /** The runs of letters in `text`. */
  words: TextMatch[];
}

/** The body of a character class for lower-case Latin, Greek and Cyrillic letters. */
export const LETTERS = 'a-z\\u0370-\\u052f';
export const WORD = new RegExp(`[${LETTERS}]+`, 'g');

// Unicode gives these no decomposition. Each maps to the character at the same index.
const IRREGULAR_CHARACTERS = 'øØłŁđĐðıßæÆœς‘’“”‐–—−\r';
const IRREGULAR_REPLACEMENTS = 'oOlLdDdisaAoσ\'\'""---- ';

/** Recognition reads the I of a word in capitals as l: "PlN". "All" and "El" are not in capitals. */
const MISREAD_UPPERCASE_WORD = /\b(?![A-Z]?l+\b)[A-Z]*l[A-Zl]*\b/g;

const foldCharacter = memoizeFunction((character: string): string => {
  const baseCharacter = character.normalize('NFKD')[0];
  return IRREGULAR_REPLACEMENTS[IRREGULAR_CHARACTERS.indexOf(baseCharacter)] ?? baseCharacter;
});

/** Replaces each European letter, punctuation mark or full-width form with one plain character. */
export function foldCharacters(text: string): string {
  return text.replace(/[\r\xa0-\u052f\u2000-\u2212\u3000\uff01-\uff5e]/g, foldCharacter);
}

/** `globalPattern` must not match the empty string. */
export function listMatches(text: string, globalPattern: RegExp): TextMatch[] {
  return findMatches(text, globalPattern).map(({ 0: value, index: start }) => ({
    value,
    start,
    end: start + value.length,
  }));
}

export function scanText(originalText: string): ScannedText {
  const casedText = foldCharacters(originalText);
  const text = casedText
    .replace(MISREAD_UPPERCASE_WORD, (word) => word.replace(/l/g, 'I'))
    .toLowerCase()
    .replace(/ς/g, 'σ');
  return { casedText, text, words: listMatches(text, WORD) };
}

export function getTextBefore(text: string, offset: number, length: number): string {
  return text.slice(Math.max(0, offset - length), offset);
}

/** Returns the text of `span` with up to `radius` characters on each side. */
export function getTextAround(text: string, { start, end }: Span, radius: number): string {
  return text.slice(Math.max(0, start - radius), end + radius);
}
