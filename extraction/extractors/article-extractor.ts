import { createFields } from '@/domain/leaves/leaf-fields';
import { composePattern } from '@/domain/pattern';
import { rankTitles } from '@/extraction/entities/titles';
import type { ExtractedDraft, Extractor } from '@/extraction/extractor';
import { listPageLinks } from '@/extraction/layout/page-link';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import {
  ARTICLE_TITLE_WORDS,
  WORDS_AFTER_READING_TIME,
  WORDS_BEFORE_READING_TIME,
} from '@/extraction/lexicon/article-words';
import { findDurations, type DurationPhrase } from '@/extraction/parsers/dates/duration';
import { createReviewHints } from '@/extraction/ranking/review-hints';

const LABEL_AFTER = composePattern`^\.? ?${WORDS_AFTER_READING_TIME}`;
const LABEL_BEFORE = composePattern`${WORDS_BEFORE_READING_TIME}[:\s·•-]{1,3}(?:about |~)?$`;
const BYLINE_END = /(?:[·•|] ?|[a-z] - |\.[a-z]{2,4}(?: \W |\n))$/i;
const WORD_TOTAL = /\b(\d{1,2},\d{3}|\d{3,5}) words\b/i;
const WORDS_PER_MINUTE = 230;

/** The time can stand beside the author or the site without a label: "example.com · 4 min". */
function isInByline({ text, textBefore, textAfter }: DurationPhrase): boolean {
  const startsByline = textBefore.endsWith('\n') && /^ ?[·•]/.test(textAfter);
  return /^\d+ ?min/i.test(text) && (startsByline || BYLINE_END.test(textBefore));
}

/** A screenshot shows only part of an article, so its own text gives no estimate. */
function findReadingMinutes(text: string): number | null {
  const durations = findDurations(text).filter(({ textAfter }) => !/^ ago/i.test(textAfter));
  const duration =
    durations.find(({ textAfter }) => LABEL_AFTER.test(textAfter)) ??
    durations.find(({ textBefore }) => LABEL_BEFORE.test(textBefore)) ??
    durations.find(isInByline);
  if (duration) return duration.minutes || null;
  const wordTotal = WORD_TOTAL.exec(text)?.[1].replace(',', '');
  return wordTotal ? Math.ceil(Number(wordTotal) / WORDS_PER_MINUTE) : null;
}

function extractArticle(document: ScreenDocument): ExtractedDraft[] {
  const anchors = document.dates.filter(({ hasYear }) => hasYear).map(({ line }) => line);
  const titles = rankTitles(document, { words: ARTICLE_TITLE_WORDS, anchors, isHeadline: true });
  const urls = listPageLinks(document);
  const minutes = findReadingMinutes(document.text);
  const fields = createFields('article', { url: urls[0], minutes });
  const hints = createReviewHints({ title: titles, url: urls });
  return [{ kind: 'article', title: titles[0] ?? 'Article', fields, ...hints }];
}

export const articleExtractor: Extractor = { extractDrafts: extractArticle };
