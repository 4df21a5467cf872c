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
import { DURATION, parseDurationMinutes } from '@/extraction/parsers/dates/duration';
import { createReviewHints } from '@/extraction/ranking/review-hints';

const READING_TIME_PATTERNS = [
  composePattern`(?<duration>${DURATION})\.? ?${WORDS_AFTER_READING_TIME}`,
  composePattern`${WORDS_BEFORE_READING_TIME}[:\s·•-]{1,3}(?:about |~)?(?<duration>${DURATION})(?! ago)`,
  // The time can follow the author or the site without a label: "example.com · 4 min".
  composePattern`(?:[·•|] ?|\n(?=\d+ min ?[·•])|[a-z] - |\.[a-z]{2,4}(?: \W |\n))(?=\d+ ?min)(?<duration>${DURATION})(?! ago)`,
];
const WORD_TOTAL = /\b(\d{1,2},\d{3}|\d{3,5}) words\b/i;
const WORDS_PER_MINUTE = 230;

/** A screenshot shows only part of an article, so its own text gives no estimate. */
function findReadingMinutes(text: string): number | null {
  const timeText = /min|\d ?h/i.test(text) ? text : '';
  const duration = READING_TIME_PATTERNS.map(
    (pattern) => pattern.exec(timeText)?.groups?.duration,
  ).find(Boolean);
  if (duration) return parseDurationMinutes(duration) || null;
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
