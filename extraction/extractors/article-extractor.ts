import { createFields } from '@/domain/leaves/leaf-fields';
import { composePattern } from '@/domain/pattern';
import { listTitles, measureNearnessAbove, TITLE_PRIORS } from '@/extraction/entities/titles';
import type { ExtractedDraft, Extractor } from '@/extraction/extractor';
import { findDocumentLinks, findPageLink } from '@/extraction/layout/page-link';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import {
  ARTICLE_TITLE_WORDS,
  WORDS_AFTER_READING_TIME,
  WORDS_BEFORE_READING_TIME,
} from '@/extraction/lexicon/article-words';
import { DURATION, parseDurationMinutes } from '@/extraction/parsers/dates/duration';
import { rankCandidates, type Ranking } from '@/extraction/ranking/rank-candidates';
import {
  createReviewHints,
  createUnscoredRanking,
  type FieldCandidate,
} from '@/extraction/ranking/review-hints';
import weights from '@/extraction/weights/article/title.generated.json';

const READING_TIME_PATTERNS = [
  composePattern`(?<duration>${DURATION})\.? ?${WORDS_AFTER_READING_TIME}`,
  composePattern`${WORDS_BEFORE_READING_TIME}[:\s·•-]{1,3}(?:about |~)?(?<duration>${DURATION})(?! ago)`,
  // Reading apps show the time beside the site's name: "example.com · 4 min".
  composePattern`\.[a-z]{2,4}(?: \W |\n)(?=\d+ ?min)(?<duration>${DURATION})(?! ago)`,
];
const WORD_TOTAL = /\b(\d{1,2},\d{3}|\d{3,5}) words\b/i;
const WORDS_PER_MINUTE = 230;
/** In image widths. */
const MAX_DATE_GAP = 0.4;

const priors = {
  ...TITLE_PRIORS,
  distanceFromTop: -1.5,
  relativeLength: 3.5,
  startsWithSectionName: -3.5,
  hasNameWord: 0.3,
  hasAmount: 0,
  nearnessToCaption: 1,
  nearnessToDate: 1,
  sizeOverBody: 3,
};
const DECISION = { name: 'article/title', fieldName: 'title', priors, weights };

/** A screenshot shows only part of an article, so its own text gives no estimate. */
function findReadingMinutes(text: string): number | null {
  const duration = READING_TIME_PATTERNS.map(
    (pattern) => pattern.exec(text)?.groups?.duration,
  ).find(Boolean);
  if (duration) return parseDurationMinutes(duration) || null;
  const wordTotal = WORD_TOTAL.exec(text)?.[1].replace(',', '');
  return wordTotal ? Math.ceil(Number(wordTotal) / WORDS_PER_MINUTE) : null;
}

function rankHeadlines(document: ScreenDocument): Ranking<FieldCandidate<string>> {
  const dateLines = document.dates.filter(({ hasYear }) => hasYear).map(({ line }) => line);
  const candidates = listTitles(document, ARTICLE_TITLE_WORDS).map((title) => ({
    value: title.value,
    features: {
      ...title.features,
      startsWithSectionName:
        title.paragraphs[0].tokens.length === 1 && title.paragraphs[1]?.tokens.length > 3,
      nearnessToDate: measureNearnessAbove(title, dateLines, MAX_DATE_GAP),
    },
  }));
  return rankCandidates(document, DECISION, candidates);
}

function extractArticle(document: ScreenDocument): ExtractedDraft[] {
  const title = rankHeadlines(document);
  const url = createUnscoredRanking(findPageLink(document), findDocumentLinks(document));
  const fields = createFields('article', {
    url: url.best?.value,
    minutes: findReadingMinutes(document.text),
  });
  return [
    {
      kind: 'article',
      title: title.best?.value ?? 'Article',
      fields,
      ...createReviewHints({ title, url }),
    },
  ];
}

export const articleExtractor: Extractor = { extractDrafts: extractArticle };
