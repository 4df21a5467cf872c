// These letters have no Unicode decomposition, and people type them without the stroke or ligature.
const LETTER_REPLACEMENTS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
};

/** Any character but ASCII and the symbols that are common on screens. */
const UNCOMMON_CHARACTER = /[^\0-\x7f£€₹°©®·•★→«»–—‘’“”…]/;

/** True when `text` needs no Unicode normalisation or property class, which are slow on Hermes. */
export function hasOnlyAsciiWords(text: string): boolean {
  return !UNCOMMON_CHARACTER.test(text);
}

/** Returns `text` in lower case and without accents. */
export function foldText(text: string): string {
  if (hasOnlyAsciiWords(text)) return text.toLowerCase();
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[øłđıßæœ]/g, (letter) => LETTER_REPLACEMENTS[letter]);
}

/** Returns the words of `text` in lower case and without accents. */
export function splitWords(text: string): string[] {
  if (hasOnlyAsciiWords(text)) return text.toLowerCase().match(/[a-z\d]+/g) ?? [];
  // A mark cannot start a word, which excludes the variation selector of an emoji.
  return foldText(text).match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? [];
}

/** Returns the result of `splitWords`, separated by single spaces. */
export function normalizeWords(text: string): string {
  return splitWords(text).join(' ');
}

/** Returns the fraction of `nameWords` that are among `textWords`, or 0 when there are none. */
export function computeMentionShare(nameWords: string[], textWords: readonly string[]): number {
  return nameWords.filter((word) => textWords.includes(word)).length / (nameWords.length || 1);
}
