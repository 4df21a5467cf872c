import { createFields } from '@/domain/leaves/leaf-fields';
import { SCORES, sumSignalWeights } from '@/extraction/extractor';
import type { ExtractedDraft, Extractor, Signal } from '@/extraction/extractor';
import { BYLINE } from '@/extraction/extractors/shared-signals';
import { findPageLink } from '@/extraction/layout/page-link';
import type { Paragraph, ScreenDocument } from '@/extraction/layout/screen-document';
import { findTitle, hasHeadingSize, isReadable } from '@/extraction/layout/title';
import { countKeywords, countWords } from '@/extraction/layout/word-count';
import { composePattern, createWordPattern, createWordSet } from '@/extraction/parsers/pattern';

const MINUTES = /\b(\d{1,3})[ -]?min(?:ute)?s?\b\.?/;
const READING_TIME = composePattern`${MINUTES} ?(?:to |of )?read|\bread(?:ing)?(?: time| in)?[:\s·•-]{1,3}(?:about |~)?${MINUTES}(?! ago)`;
/** Reading apps show the time beside the site's name: "example.com · 4 min". */
const SITE_AND_MINUTES = composePattern`\.[a-z]{2,4}(?: [·•|«+-] |\n)${MINUTES}(?! ago)`;
const WORD_TOTAL = /\b(\d{1,2},\d{3}|\d{3,5}) words\b/i;
const WORDS_PER_MINUTE = 230;

const PUBLISHING_KEYWORDS = createWordSet(`
  article published subscribe newsletter opinion analysis essay blog news correspondent reporter editor
  author columnist magazine photograph illustration getty reuters comments encyclopedia researchers
  according`);
const FIRST_PERSON_PROSE = /(?:\bi\s[\s\S]{1,150}){2}\bi\s/i;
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
  // A post, a video or a release note also has a heading above prose.
  {
    pattern: /\d[km]? (?:views|likes|reposts|retweets|replies)\b|^(?:@|[ru]\/)\w|\bwhat's new\b/im,
    weight: -15,
  },
  { pattern: FIRST_PERSON_PROSE, weight: -10 },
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
const WEIGHTS = {
  prose: 16,
  longProse: 7,
  headline: 12,
  shortHeading: 8,
  link: 15,
  dateline: 8,
  minutes: 20,
  perKeyword: 5,
};
const MAX_KEYWORD_COUNT = 3;
const MIN_LINE_COUNT = { prose: 3, longProse: 6 };
const PROSE_LINE = /[a-z][,.;:"]?(?: "?[a-z][a-z'-]{0,20}[,.;:"]{0,2}){4}/i;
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

function scoreLayout({ lines, paragraphs }: ScreenDocument): number {
  const proseLines = lines.filter(({ text }) => PROSE_LINE.test(text));
  const wrappedLines = paragraphs.flatMap((paragraph) =>
    paragraph.lines.length >= MIN_LINE_COUNT.prose ? paragraph.lines : [],
  );
  const headingWeights = paragraphs
    .filter((paragraph) => hasHeadingSize(paragraph) && isReadable(paragraph))
    .map((heading) => (isHeadline(heading) ? WEIGHTS.headline : WEIGHTS.shortHeading));
  return (
    (proseLines.length >= MIN_LINE_COUNT.prose ? WEIGHTS.prose : 0) +
    (wrappedLines.length >= MIN_LINE_COUNT.longProse ? WEIGHTS.longProse : 0) +
    Math.max(0, ...headingWeights)
  );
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
  const layoutScore = scoreLayout(document);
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
