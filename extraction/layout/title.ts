import { MAX_TITLE_LENGTH } from '@/domain/leaves/draft';
import type { Paragraph } from '@/extraction/layout/screen-document';

const MIN_HEADING_HEIGHT = 1.2;
const LEADING_SYMBOLS = /^[^\p{L}\d"'(#$£€₹]+/u;
const TRAILING_SYMBOLS = /[\s,.:;|·•<>©®=~_-]+$/;

/** Removes surrounding symbols and shortens `text` to a valid title length, at a word boundary. */
export function formatTitle(text: string): string {
  const title = text
    .slice(0, 2 * MAX_TITLE_LENGTH)
    .replace(/\s+/g, ' ')
    .replace(LEADING_SYMBOLS, '')
    .replace(TRAILING_SYMBOLS, '');
  if (title.length <= MAX_TITLE_LENGTH) return title;
  const spaceIndex = title.lastIndexOf(' ', MAX_TITLE_LENGTH - 1);
  const endIndex = spaceIndex > MAX_TITLE_LENGTH / 2 ? spaceIndex : MAX_TITLE_LENGTH - 1;
  return `${title.slice(0, endIndex).replace(TRAILING_SYMBOLS, '')}…`;
}

export function hasHeadingSize({ relativeHeight }: Paragraph): boolean {
  return relativeHeight >= MIN_HEADING_HEIGHT;
}
