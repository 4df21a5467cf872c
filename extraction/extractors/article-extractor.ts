import { createFields } from '@/domain/leaf-fields';
import {
  SCORES,
  sumSignalWeights,
  type ExtractedDraft,
  type Extractor,
  type Signal,
} from '@/extraction/extractor';
import { findPageLink } from '@/extraction/layout/page-link';
import type { Paragraph, ScreenDocument } from '@/extraction/layout/screen-document';
import { findTitle } from '@/extraction/layout/title';
import { countKeywords, countWords } from '@/extraction/layout/word-count';
import { composePattern, createWordPattern, createWordSet } from '@/extraction/parsers/pattern';

const MINUTES = /\b(\d{1,3})[ -]?min(?:ute)?s?\b\.?/;
const READING_TIME = composePattern`${MINUTES} ?(?:to |of )?read|\bread(?:ing)?(?: time| in)?[:\s·•-]{1,3}(?:about |~)?${MINUTES}(?! ago)`;
/** Reading apps show the time beside the site's name: "example.com · 4 min". */
const SITE_AND_MINUTES = composePattern`\.[a-z]{2,4} [·•|-] ${MINUTES}(?! ago)`;
const WORD_TOTAL = /\b(\d{1,2},\d{3}|\d{3,5}) words\b/i;
const WORDS_PER_MINUTE = 230;

const BYLINE_LABEL = /(?:^|\n|[·•|] )(?:(?:written|words|story|posted) )?by:? /;
const AUTHOR_NAME = /(?!the |a |appointment |\w+ing )[a-z.'-]{1,20}(?: [a-z.'-]{1,20}){1,2}/;
export const BYLINE = composePattern`${BYLINE_LABEL}${AUTHOR_NAME}(?:$|[\n,]| [·•|-]| (?:and|on|in) )`;
const PUBLISHING_KEYWORDS = createWordSet(`
  article published subscribe newsletter opinion analysis essay blog news correspondent reporter editor
  author columnist magazine photograph illustration getty reuters comments encyclopedia researchers
  according`);
const SIGNALS: Signal[] = [
  { pattern: BYLINE, weight: 16 },
  { pattern: /\d ?(?:h|hours?|days?|minutes|mins?) ago\b/i, weight: 5 },
  {
    pattern: createWordPattern(
      'read (?:the )?(?:full|more), continue reading, listen to (?:this )?(?:article|story)',
    ),
    weight: 10,
  },
  { pattern: /," (?:\w+ ){0,3}(?:said|says|told)\b/i, weight: 10 },
  { pattern: /\/search\?|\bdid you mean\b|\bpeople also ask\b/i, weight: -20 },
  {
    pattern:
      /^(?:to:|to me\b|dear |hi |hello )|\b(?:unsubscribe|reply all|kind regards|sincerely)\b/im,
    weight: -20,
  },
  {
    pattern: createWordPattern('terms (?:of|and) \\w+, you agree, settings, permissions?'),
    weight: -10,
  },
];
const WEIGHTS = { prose: 16, headline: 12, link: 15, dateline: 8, minutes: 20, perKeyword: 5 };
const MAX_KEYWORD_COUNT = 3;
const MIN_PROSE_LINE_COUNT = 3;
const MIN_PROSE_LINE_WORD_COUNT = 6;
const MIN_HEADLINE_WORD_COUNT = 4;
const MIN_HEADLINE_HEIGHT = 1.2;

/** A screenshot shows only part of an article, so its own text gives no estimate. */
function findReadingMinutes(text: string): number | null {
  const time = READING_TIME.exec(text) ?? SITE_AND_MINUTES.exec(text);
  if (time) return Number(time[1] ?? time[2]);
  const wordTotal = WORD_TOTAL.exec(text)?.[1].replace(',', '');
  return wordTotal ? Math.ceil(Number(wordTotal) / WORDS_PER_MINUTE) : null;
}

function isHeadline({ text, relativeHeight }: Paragraph): boolean {
  return relativeHeight >= MIN_HEADLINE_HEIGHT && countWords(text) >= MIN_HEADLINE_WORD_COUNT;
}

/** A notes app prints its date above the title, and a publication prints it below. */
function hasDateline(document: ScreenDocument): boolean {
  const headlineTop = document.paragraphs.find(isHeadline)?.top ?? Infinity;
  return document.dates.some(
    ({ date, dateForm, line }) =>
      dateForm === 'monthName' &&
      line.top > headlineTop &&
      date !== null &&
      date <= document.dateContext.referenceDate,
  );
}

function scoreArticle(document: ScreenDocument): number {
  if (READING_TIME.test(document.text)) return SCORES.likely + WEIGHTS.headline;
  if (document.messages.length > 0) return 0;
  const proseLines = document.lines.filter(
    ({ text }) => countWords(text) >= MIN_PROSE_LINE_WORD_COUNT,
  );
  const layoutScore =
    (proseLines.length >= MIN_PROSE_LINE_COUNT ? WEIGHTS.prose : 0) +
    (document.paragraphs.some(isHeadline) ? WEIGHTS.headline : 0);
  if (layoutScore === 0) return 0;
  return (
    layoutScore +
    sumSignalWeights(SIGNALS, document.text) +
    WEIGHTS.perKeyword * Math.min(countKeywords(document, PUBLISHING_KEYWORDS), MAX_KEYWORD_COUNT) +
    (hasDateline(document) ? WEIGHTS.dateline : 0) +
    (findReadingMinutes(document.text) === null ? 0 : WEIGHTS.minutes) +
    (findPageLink(document) === null ? 0 : WEIGHTS.link)
  );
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
  scoreDocument: scoreArticle,
  extractDrafts: extractArticle,
};
