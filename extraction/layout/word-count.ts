import type { ScreenDocument } from '@/extraction/layout/screen-document';

/** Returns how many of the lower-case `keywords` occur in `document`, without searching its text. */
export function countKeywords(document: ScreenDocument, keywords: ReadonlySet<string>): number {
  let count = 0;
  for (const keyword of keywords) if (document.words.has(keyword)) count++;
  return count;
}

export function countWords(text: string): number {
  return text.split(' ').length;
}
