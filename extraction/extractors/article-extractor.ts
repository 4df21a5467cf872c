import { collectEntities } from '@/extraction/entities/entity';
import { describeEntity, matchEntities } from '@/extraction/entities/term-context';
import { rankTitles } from '@/extraction/entities/titles';
import type { ExtractedDraft, Extractor } from '@/extraction/extractor';
import { createDraft } from '@/extraction/extractors/create-draft';
import { listPageLinks } from '@/extraction/layout/page-link';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { ARTICLE_TITLE_WORDS, DURATION_WORDS } from '@/extraction/lexicon/article-words';
import { findDurations } from '@/extraction/parsers/dates/duration';
import { rankField, type FieldCandidate } from '@/extraction/ranking/review-hints';
import weights from '@/extraction/weights/article/minutes.generated.json';

const WORD_TOTAL = /\b(?:\d{1,2},\d{3}|\d{3,5}) words\b/gi;
const WORDS_PER_MINUTE = 230;
const BYLINE_START = /(?:^\W*|[·•|] ?| - )(?:about )?$/i;
const MAX_MINUTES = 300;

const priors = {
  'next.reading': 8,
  'previous.reading': 4,
  'next.other': -8,
  'next.playback': -4,
  'previous.playback': -4,
  isInByline: 3,
  isWordTotal: 3,
  isNone: 2,
};
const DECISION = { name: 'article/minutes', fieldName: 'minutes', priors, weights };

/** A screenshot shows only part of an article, so its own text gives no estimate. */
function listReadingTimes(document: ScreenDocument): FieldCandidate<number>[] {
  const durations = collectEntities(document, ({ text }) => findDurations(text)).map((duration) => {
    const { text, minutes, paragraph, index } = duration;
    // The time can be a part of a byline, without a label: "example.com · 4 min".
    const isInByline = /min/i.test(text) && BYLINE_START.test(paragraph.text.slice(0, index));
    return {
      value: minutes,
      features: { ...describeEntity(document, duration, DURATION_WORDS), isInByline },
    };
  });
  const wordTotals = matchEntities(document, WORD_TOTAL).map(({ text }) => ({
    value: Math.ceil(Number(text.replace(/\D/g, '')) / WORDS_PER_MINUTE),
    features: { isWordTotal: true },
  }));
  return [...durations, ...wordTotals].filter(({ value }) => value > 0 && value <= MAX_MINUTES);
}

function extractArticle(document: ScreenDocument): ExtractedDraft[] {
  const anchors = document.dates.filter(({ hasYear }) => hasYear).map(({ line }) => line);
  const titles = rankTitles(document, { words: ARTICLE_TITLE_WORDS, anchors, isHeadline: true });
  const minutes = rankField(document, DECISION, listReadingTimes(document));
  return [createDraft('article', titles, { url: listPageLinks(document), minutes })];
}

export const articleExtractor: Extractor = { extractDrafts: extractArticle };
