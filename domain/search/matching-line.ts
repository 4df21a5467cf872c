import { normalizeLine } from '@/domain/search/word-variants';

/** More words before the first match could push it out of a row. */
const MAX_LEADING_WORD_COUNT = 4;

export interface MatchingLine {
  text: string;
  /** The normalised words of `text` that the query matched. */
  matchedWords: string[];
}

interface LineSegment {
  text: string;
  isMatch: boolean;
}

/** Splits a line at its spaces, and replaces a long start before the first match with "…". */
export function splitMatchingLine({ text, matchedWords }: MatchingLine): LineSegment[] {
  const segments = (text.match(/\S+\s*/g) ?? []).map((segment) => ({
    text: segment,
    isMatch: normalizeLine(segment)
      .split(' ')
      .some((word) => matchedWords.includes(word)),
  }));
  const startIndex = segments.findIndex(({ isMatch }) => isMatch) - MAX_LEADING_WORD_COUNT;
  return startIndex > 0 ? [{ text: '…', isMatch: false }, ...segments.slice(startIndex)] : segments;
}
