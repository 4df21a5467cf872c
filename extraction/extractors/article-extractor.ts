import { createFields } from '@/domain/leaves/leaf-fields';
import { composePattern } from '@/domain/pattern';
import type { ExtractedDraft, Extractor } from '@/extraction/extractor';
import { findPageLink } from '@/extraction/layout/page-link';
import type { Paragraph, ScreenDocument } from '@/extraction/layout/screen-document';
import { findTitle, hasHeadingSize } from '@/extraction/layout/title';
import { countWords } from '@/extraction/layout/word-count';

const MINUTES = /\b(\d{1,3})[ -]?min(?:ute)?s?\b\.?/;
const READING_TIME = composePattern`${MINUTES} ?(?:to |of )?read|\bread(?:ing)?(?: time| in)?[:\s·•-]{1,3}(?:about |~)?${MINUTES}(?! ago)`;
/** Reading apps show the time beside the site's name: "example.com · 4 min". */
const SITE_AND_MINUTES = composePattern`\.[a-z]{2,4}(?: [·•|«+-] |\n)${MINUTES}(?! ago)`;
const WORD_TOTAL = /\b(\d{1,2},\d{3}|\d{3,5}) words\b/i;
const WORDS_PER_MINUTE = 230;

const MIN_HEADLINE_WORD_COUNT = 4;

/** A screenshot shows only part of an article, so its own text gives no estimate. */
function findReadingMinutes(text: string): number | null {
  const time = READING_TIME.exec(text) ?? SITE_AND_MINUTES.exec(text);
  if (time) return Number(time[1] ?? time[2]);
  const wordTotal = WORD_TOTAL.exec(text)?.[1].replace(',', '');
  return wordTotal ? Math.ceil(Number(wordTotal) / WORDS_PER_MINUTE) : null;
}

function isHeadline(paragraph: Paragraph): boolean {
  return hasHeadingSize(paragraph) && countWords(paragraph.text) >= MIN_HEADLINE_WORD_COUNT;
}

function extractArticle(document: ScreenDocument): ExtractedDraft[] {
  const title = findTitle(document, isHeadline) ?? findTitle(document) ?? 'Article';
  const fields = createFields('article', {
    url: findPageLink(document),
    minutes: findReadingMinutes(document.text),
  });
  return [{ kind: 'article', title, fields, uncertainFields: [] }];
}

export const articleExtractor: Extractor = {
  extractDrafts: extractArticle,
};
