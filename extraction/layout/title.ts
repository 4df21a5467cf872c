import { MAX_TITLE_LENGTH } from '@/domain/leaves/draft';
import { composePattern, createWordPattern } from '@/domain/pattern';
import { ALIGNMENT_TOLERANCE, getAlignmentOffset, getHeight } from '@/extraction/layout/box';
import { getCharacterWidth, joinText, measureBodyText } from '@/extraction/layout/rows';
import type { Paragraph, ScreenDocument } from '@/extraction/layout/screen-document';

/** Large short text is often a logo or a fragment of a picture. */
const MAX_SIZE = { text: 2.2, shortText: 1.8 };
const MIN_PROMINENT_HEIGHT = 1.1;
const MIN_HEADING_HEIGHT = 1.2;
const MIN_STACKED_HEADING_HEIGHT = 1.4;
const MAX_FRAGMENT_LENGTH = 4;
const MIN_WORD_SHARE = 0.55;
/** Character width divided by line height. Fragments of a picture fall outside this range. */
const GLYPH_ASPECT_RANGE = { min: 0.25, max: 1.3 };
const TITLE_WEIGHTS = {
  perImageWidthFromTop: -0.15,
  perCharacter: 0.006,
  severalWords: 0.1,
  straySymbol: -0.5,
  shortWord: -0.5,
  sentence: -0.25,
  overlong: -0.5,
};

const WORD = /[\p{L}'&]{2,}/gu;
const STRAY_SYMBOL = /[©¢¥§=~_\\[\]{}]|^\(/;
const THREE_LETTERS = /\p{L}{3}/u;
const LINK_OR_EMAIL = /^\S*(?:[/@]|\.[a-z]{2,})\S*$|https?:|www\.|\.com\b(?!\))/i;
const INTERFACE_PHRASE = createWordPattern(`
  back, done, edit, cancel, close, share, save, next, menu, search, home, inbox, more, details,
  overview, about, description, reviews, photos, directions, settings, sign (?:in|up), log ?in,
  follow, subscribe, posts?, delivered, imessage, (?:text )?message, (?:see|view|show|read) (?:all|more),
  add to \\w+, buy now, (?:get|buy|my|your) tickets?, advertisement, sponsored,
  (?:event|order|product|ticket|booking|appointment) (?:details?|view|info), notify me,
  (?:manage|modify|view|edit|new|cancel|change|delete|download|share|track)(?: your| my)? (?:event|reservation|booking|appointment|order|tickets?)`);
const INTERFACE_LABEL = composePattern`^\W*${INTERFACE_PHRASE}\W*$`;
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

export function isProminent({ relativeHeight }: Paragraph): boolean {
  return relativeHeight >= MIN_PROMINENT_HEIGHT;
}

export function hasHeadingSize({ relativeHeight }: Paragraph): boolean {
  return relativeHeight >= MIN_HEADING_HEIGHT;
}

/** False for controls, links and the fragments that recognition finds in pictures. */
export function isReadable({ text, lines: [line] }: Paragraph): boolean {
  const glyphAspect = getCharacterWidth(line) / getHeight(line);
  const isDistorted = glyphAspect < GLYPH_ASPECT_RANGE.min || glyphAspect > GLYPH_ASPECT_RANGE.max;
  if ((isDistorted && text.length < 12) || !THREE_LETTERS.test(text)) return false;
  const sample = text.slice(0, MAX_TITLE_LENGTH);
  const wordShare = (sample.match(WORD) ?? []).join(' ').length / sample.length;
  return (
    wordShare >= MIN_WORD_SHARE && !INTERFACE_LABEL.test(sample) && !LINK_OR_EMAIL.test(sample)
  );
}

/** A short word is text, and not part of a picture, when it is aligned with a longer line near it. */
function isPictureFragment({ rows }: ScreenDocument, { text, lines: [line] }: Paragraph): boolean {
  if (text.length > MAX_FRAGMENT_LENGTH) return false;
  return !rows
    .slice(Math.max(0, line.rowIndex - 1), line.rowIndex + 2)
    .flatMap(({ lines }) => lines)
    .some(
      (other) =>
        other.text.length > MAX_FRAGMENT_LENGTH &&
        getAlignmentOffset(line, other) < ALIGNMENT_TOLERANCE,
    );
}

function scoreTitle(
  { text, top, relativeHeight, lines }: Paragraph,
  bodyCharacterWidth: number,
): number {
  // An icon in a line's frame adds height, but does not widen its characters.
  const relativeWidth = getCharacterWidth(lines[0]) / bodyCharacterWidth;
  const size = Math.min(
    Math.sqrt(relativeHeight * relativeWidth),
    1.15 * relativeHeight,
    1.15 * relativeWidth,
  );
  return (
    Math.min(size, text.length < 8 ? MAX_SIZE.shortText : MAX_SIZE.text) +
    TITLE_WEIGHTS.perCharacter * Math.min(text.length, 24) +
    (STRAY_SYMBOL.test(text) ? TITLE_WEIGHTS.straySymbol : 0) +
    TITLE_WEIGHTS.perImageWidthFromTop * top +
    (text.includes(' ') ? TITLE_WEIGHTS.severalWords : 0) +
    (text.length <= MAX_FRAGMENT_LENGTH ? TITLE_WEIGHTS.shortWord : 0) +
    (/[.!]$/.test(text) ? TITLE_WEIGHTS.sentence : 0) +
    (text.length > 1.5 * MAX_TITLE_LENGTH ? TITLE_WEIGHTS.overlong : 0)
  );
}

/** Returns the most prominent paragraph that reads as a name: not a date, link or control. */
export function findTitleParagraph(
  document: ScreenDocument,
  isEligible: (paragraph: Paragraph) => boolean = () => true,
): Paragraph | null {
  const dateParagraphs = new Set(
    document.dates
      .filter(({ text, paragraph }) => text.length > 0.6 * paragraph.text.length)
      .map(({ paragraph }) => paragraph),
  );
  const bodyCharacterWidth = measureBodyText(document.lines, getCharacterWidth);
  const best = document.paragraphs
    .map((paragraph) => ({ paragraph, score: scoreTitle(paragraph, bodyCharacterWidth) }))
    .sort((first, second) => second.score - first.score)
    .find(
      ({ paragraph }) =>
        !dateParagraphs.has(paragraph) &&
        isReadable(paragraph) &&
        !isPictureFragment(document, paragraph) &&
        isEligible(paragraph),
    );
  return best?.paragraph ?? null;
}

function isSameHeading(upper: Paragraph | undefined, lower: Paragraph | undefined): boolean {
  if (!upper || !lower || upper.relativeHeight < MIN_STACKED_HEADING_HEIGHT) return false;
  const lineHeight = getHeight(upper.lines[0]);
  return (
    Math.abs(upper.relativeHeight / lower.relativeHeight - 1) < 0.15 &&
    lower.top - upper.bottom < 1.1 * lineHeight &&
    getAlignmentOffset(upper, lower) < lineHeight / 2
  );
}

/** Returns the text of `paragraph` with the lines of the same large type that are stacked around it. */
export function readHeading({ paragraphs, dates }: ScreenDocument, paragraph: Paragraph): string {
  const dateParagraphs = new Set(dates.map((date) => date.paragraph));
  const parts = paragraphs.filter((part) => part === paragraph || !dateParagraphs.has(part));
  let startIndex = parts.indexOf(paragraph);
  let endIndex = startIndex;
  while (isSameHeading(parts[startIndex - 1], parts[startIndex])) startIndex--;
  while (isSameHeading(parts[endIndex], parts[endIndex + 1])) endIndex++;
  return formatTitle(joinText(parts.slice(startIndex, endIndex + 1), ' '));
}

export function findTitle(
  document: ScreenDocument,
  isEligible?: (paragraph: Paragraph) => boolean,
): string | null {
  const paragraph = findTitleParagraph(document, isEligible);
  return paragraph === null ? null : readHeading(document, paragraph);
}
