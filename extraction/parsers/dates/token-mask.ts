import type { TextSpan } from '@/extraction/parsers/dates/date-phrase';

const MASK_CHARACTER = '¤';
/** Matches a character of a span that an earlier parser has read. */
export const MASK = new RegExp(MASK_CHARACTER);

/** Hides `spans` from later parsers, and keeps every offset. */
export function maskSpans(text: string, spans: readonly TextSpan[]): string {
  return spans.reduce(
    (maskedText, { index, endIndex }) =>
      maskedText.slice(0, index) +
      MASK_CHARACTER.repeat(endIndex - index) +
      maskedText.slice(endIndex),
    text,
  );
}
