import { MAX_TITLE_LENGTH } from '@/domain/leaves/draft';
import {
  getAlignmentOffset,
  getCenterY,
  getDistance,
  getHeight,
  getSizeRatio,
} from '@/extraction/layout/box';
import { getCharacterWidth, joinText, measureBodyText } from '@/extraction/layout/rows';
import type { Paragraph, ScreenDocument } from '@/extraction/layout/screen-document';
import { formatTitle } from '@/extraction/layout/title';
import { CONTROL_LABELS, FUNCTION_WORDS } from '@/extraction/lexicon/interface-words';
import {
  createLexicon,
  isNumberToken,
  removeTerms,
  tokenizeText,
  type Token,
} from '@/extraction/lexicon/lexicon';
import type { Features } from '@/extraction/ranking/rank-candidates';

/** A long page has its title among the largest of its paragraphs. */
const MAX_HEADING_COUNT = 40;
const MAX_STACK_SIZE_RATIO = { body: 1.15, display: 2, poster: 1.6 };
const MAX_STACK_GAP_IN_LINE_HEIGHTS = 1.35;
const MIN_POSTER_SIZE = 1.7;
const MAX_SMALL_PRINT_SIZE = 0.85;
const MIN_DISPLAY_SIZE = 1.2;
const MIN_HEADING_LENGTH = 4;

const CONTROLS = createLexicon({ control: CONTROL_LABELS });
const PRONOUNCEABLE_WORD = /^(?=.*[aeiouy])(?!.*(?:(.)\1\1|[^aeiouy]{5})).{3,}$|[^\0-\u024f]/;
const STRAY_SYMBOL = /[©¢¥§=~_\\[\]{}<>«»]|^\(/;
const LINK_OR_EMAIL = /^\S*(?:[/@]|\.[a-z]{2,})\S*$|https?:|www\.|\.com\b(?!\))/i;
const HANDLE_LIKE_WORD = /^[\w.]{10,}$/;
const OPEN_ENDING = /(?:[:&+-]|\b(?:the|an?|of|for|and|with|in|on|to|from))$/i;

/** The features that every title decision shares. A decision adds those of its own kind. */
export const HEADING_PRIORS = {
  sizeOverBody: 2,
  sizeOfLargest: 3,
  isSmallPrint: -1,
  distanceFromTop: -0.7,
  wordShare: 2,
  hasSeveralWords: 0.6,
  isRepeated: 0.8,
  isPartOfStack: -2,
  isFragment: -2,
  isControl: -4,
  isInterface: -3,
  isLink: -3,
  isLabel: -2,
  isSentence: -0.8,
  isOverlong: -2,
  hasStraySymbol: -1,
  dateShare: -4,
  isAddress: -2,
};

export interface Heading {
  value: string;
  /** One paragraph, or several that are stacked in the same type. */
  paragraphs: Paragraph[];
  features: Features<keyof typeof HEADING_PRIORS>;
}

/** Returns the share of `text` that is in words, as opposed to numbers and the fragments of a picture. */
export function measureWordShare(text: string, tokens: readonly Token[]): number {
  const words = tokens.filter(
    ({ word }) => FUNCTION_WORDS.has(word) || PRONOUNCEABLE_WORD.test(word),
  );
  return words.reduce((sum, { word }) => sum + word.length + 1, 0) / (text.length + 1);
}

/** Returns the share of `tokens` that are in the labels of buttons, tabs and sections. */
export function measureControlShare(tokens: readonly Token[]): number {
  return 1 - removeTerms(CONTROLS, tokens).length / tokens.length;
}

/** True for text such as "Event details" or "Get tickets", which has only an interface's words. */
export function isControlText(tokens: readonly Token[]): boolean {
  const otherTokens = removeTerms(CONTROLS, tokens);
  return otherTokens.length < tokens.length && otherTokens.every(({ word }) => word.length === 1);
}

/** Returns 1 for body text. An icon in a line's frame adds height, but does not widen its characters. */
function measureSize({ lines: [line] }: Paragraph, bodyCharacterWidth: number): number {
  const relativeWidth = getCharacterWidth(line) / bodyCharacterWidth;
  const meanSize = Math.sqrt(line.relativeHeight * relativeWidth);
  return Math.min(meanSize, 1.3 * line.relativeHeight, 1.3 * relativeWidth) || 1;
}

function isStacked(upper: Paragraph, lower: Paragraph, sizes: Map<Paragraph, number>): boolean {
  const lineHeight = Math.sqrt(getHeight(upper.lines[0]) * getHeight(lower.lines[0]));
  if (getDistance(upper, lower) > MAX_STACK_GAP_IN_LINE_HEIGHTS * lineHeight) return false;
  const [upperSize = 1, lowerSize = 1] = [sizes.get(upper), sizes.get(lower)];
  // A poster can stagger or overlap the words of its name.
  if (
    Math.min(upperSize, lowerSize) >= MIN_POSTER_SIZE &&
    getSizeRatio(upperSize, lowerSize) < MAX_STACK_SIZE_RATIO.poster
  )
    return true;
  const isDisplayType = Math.min(upperSize, lowerSize) >= MIN_DISPLAY_SIZE;
  const isSameHeading = isDisplayType
    ? getSizeRatio(upperSize, lowerSize) < MAX_STACK_SIZE_RATIO.display
    : OPEN_ENDING.test(upper.text) &&
      (lowerSize >= MIN_DISPLAY_SIZE ||
        (upper.tokens.length > 2 &&
          getSizeRatio(upperSize, lowerSize) < MAX_STACK_SIZE_RATIO.body));
  return (
    isSameHeading && lower.top > getCenterY(upper) && getAlignmentOffset(upper, lower) < lineHeight
  );
}

/** Joins the lines of a heading that wraps before the edge of the screen. */
function groupStacks(sizes: Map<Paragraph, number>): Paragraph[][] {
  const stacks: Paragraph[][] = [];
  for (const paragraph of sizes.keys()) {
    const stack = stacks.find((items) => isStacked(items[items.length - 1], paragraph, sizes));
    const hasRoom = stack && joinText([...stack, paragraph], ' ').length <= MAX_TITLE_LENGTH;
    if (hasRoom) stack.push(paragraph);
    else stacks.push([paragraph]);
  }
  return stacks.filter((stack) => stack.length > 1);
}

function countParagraphsByWord(paragraphs: Paragraph[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { tokens } of paragraphs) {
    for (const word of new Set(tokens.map((token) => token.word))) {
      counts.set(word, (counts.get(word) ?? 0) + 1);
    }
  }
  return counts;
}

/** A word such as "Tomorrow" within a longer text can be part of a name. */
function measureDateShare({ dates }: ScreenDocument, paragraph: Paragraph): number {
  const phrases = dates.filter(
    (date) =>
      date.paragraph === paragraph && (/\d/.test(date.text) || date.text === paragraph.text),
  );
  return joinText(phrases, '').length / paragraph.text.length;
}

function measureLargestParagraphs({ lines, paragraphs }: ScreenDocument): Map<Paragraph, number> {
  const bodyCharacterWidth = measureBodyText(lines, getCharacterWidth);
  const entries = paragraphs
    .filter(({ tokens }) => tokens.some((token) => token.word.length > 2 && !isNumberToken(token)))
    .map((paragraph) => [paragraph, measureSize(paragraph, bodyCharacterWidth)] as const);
  const largest = new Set(
    [...entries].sort((first, second) => second[1] - first[1]).slice(0, MAX_HEADING_COUNT),
  );
  return new Map(entries.filter((entry) => largest.has(entry)));
}

/** Returns the candidates for a title: each paragraph with a word, and each stack of them. */
export function listHeadings(
  document: ScreenDocument,
  canStack: (paragraph: Paragraph) => boolean = () => true,
): Heading[] {
  const sizes = measureLargestParagraphs(document);
  const nameSizes = new Map(
    [...sizes].filter(
      ([paragraph]) =>
        measureDateShare(document, paragraph) < 0.5 && !paragraph.lines[0].interfaceRole,
    ),
  );
  const stacks = groupStacks(new Map([...nameSizes].filter(([paragraph]) => canStack(paragraph))));
  const stackedParagraphs = new Set(stacks.flat());
  const largestSize = Math.max(
    1,
    ...[...nameSizes].map(([{ text }, size]) => (text.length >= MIN_HEADING_LENGTH ? size : 0)),
  );
  const paragraphCounts = countParagraphsByWord(document.paragraphs);

  const groups = [...stacks, ...[...sizes.keys()].map((paragraph) => [paragraph])];
  return groups.map((paragraphs) => {
    const [first] = paragraphs;
    const text = joinText(paragraphs, ' ');
    const tokens = paragraphs.length === 1 ? first.tokens : tokenizeText(text);
    const size = Math.max(...paragraphs.map((paragraph) => sizes.get(paragraph) ?? 1));
    const features = {
      sizeOverBody: Math.min(1.5, Math.log(size)),
      isSmallPrint: size < MAX_SMALL_PRINT_SIZE,
      sizeOfLargest: Math.min(1, size / largestSize),
      distanceFromTop: Math.min(2, first.top),
      wordShare: measureWordShare(text, tokens),
      hasSeveralWords: tokens.filter(({ word }) => word.length > 2).length > 1,
      isRepeated: tokens.some(
        ({ word }) =>
          /^\D{4}/.test(word) && !FUNCTION_WORDS.has(word) && (paragraphCounts.get(word) ?? 0) > 1,
      ),
      isPartOfStack: paragraphs.length === 1 && stackedParagraphs.has(first),
      isFragment: text.length < MIN_HEADING_LENGTH,
      isControl: isControlText(tokens),
      isInterface:
        first.lines[0].interfaceRole !== undefined ||
        (size < MIN_DISPLAY_SIZE && HANDLE_LIKE_WORD.test(text)),
      isLink: LINK_OR_EMAIL.test(text),
      isLabel: text.endsWith(':'),
      isSentence: /[.?]$|[a-z]{3}[.!?] /i.test(text),
      isOverlong: text.length > MAX_TITLE_LENGTH,
      hasStraySymbol: STRAY_SYMBOL.test(text),
      dateShare: measureDateShare(document, first),
      isAddress: document.addresses.some(({ paragraph }) => paragraph === first),
    };
    return { value: formatTitle(text), paragraphs, features };
  });
}
