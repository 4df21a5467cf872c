import { composePattern } from '@/domain/pattern';
import type { Paragraph, ScreenDocument } from '@/extraction/layout/screen-document';
import { formatTitle } from '@/extraction/layout/title';
import { MASK, maskSpans } from '@/extraction/parsers/dates/token-mask';

const SEGMENT_SEPARATOR = composePattern`${MASK}+| [·•|] `;

/** Returns each paragraph's text with its dates masked. */
export function maskDates({ paragraphs, dates }: ScreenDocument): Map<Paragraph, string> {
  const texts = new Map(paragraphs.map((paragraph) => [paragraph, paragraph.text]));
  for (const date of dates)
    texts.set(date.paragraph, maskSpans(texts.get(date.paragraph) ?? '', [date]));
  return texts;
}

/** Returns the parts of a masked paragraph between its dates and separators. */
export function splitSegments(maskedText: string): string[] {
  return maskedText
    .split(SEGMENT_SEPARATOR)
    .map(formatTitle)
    .filter((segment) => /[a-z]{2}/i.test(segment));
}
