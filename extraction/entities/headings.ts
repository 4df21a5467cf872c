import { MAX_TITLE_LENGTH } from '@/domain/leaves/draft';
import {
  getAlignmentOffset,
  getCenterY,
  getDistance,
  getHeight,
  getSizeRatio,
} from '@/extraction/layout/box';
import { findLineBeside } from '@/extraction/layout/neighbors';
import { getCharacterWidth, joinText, measureBodyText } from '@/extraction/layout/rows';
import type { Paragraph, ScreenDocument } from '@/extraction/layout/screen-document';
import { NAME_TYPES } from '@/extraction/lexicon/event-words';
import { FUNCTION_WORDS } from '@/extraction/lexicon/interface-words';
import { isNumberToken, removeTerms, tokenizeText } from '@/extraction/lexicon/lexicon';
import type { Features } from '@/extraction/ranking/rank-candidates';

/** A long page has its title among the largest of its paragraphs. */
const MAX_BLOCK_COUNT = 50;
const MAX_STACK_SIZE_RATIO = { body: 1.2, display: 2, poster: 1.6 };
const MAX_STACK_GAP_IN_LINE_HEIGHTS = 1.35;
const MIN_SIZE = { body: 0.85, display: 1.2, poster: 1.7 };
const MIN_HEADING_LENGTH = 4;

const LABEL = /^(?:\S+ ){0,2}\S+:$/;
const HANDLE_LIKE_WORD = /^[\w.]{10,}$/;
const OPEN_ENDING = /(?:[:&+-]|\b(?:the|an?|of|for|and|with|in|on|to|from))$/i;

/** The features that every title decision shares. A decision adds those of its own kind. */
export const HEADING_PRIORS = {
  sizeOverBody: 2,
  sizeOfLargest: 3,
  isSmallPrint: -1,
  distanceFromTop: -0.7,
  isRepeated: 0.8,
  isPartOfStack: -2,
  isInterface: -3,
  isLabel: -2,
  isSentence: -0.8,
  dateShare: -4,
  isAddress: -2,
  wordShare: 2,
  hasSeveralWords: 0.6,
  isFragment: -2,
  isControl: -4,
  isLink: -3,
  isOverlong: -2,
  hasNoiseSymbol: -1,
  detailRole: -2,
  interfaceRole: -3,
};

/** One paragraph, or several that are stacked in the same type. */
export interface Block {
  paragraphs: Paragraph[];
  features: Features;
}

export interface Heading extends Block {
  value: string;
}

type Sizes = Map<Paragraph, number>;

/** Returns 1 for body text. An icon in a line's frame adds height, but does not widen its characters. */
function measureSize({ lines: [line] }: Paragraph, bodyCharacterWidth: number): number {
  const relativeWidth = getCharacterWidth(line) / bodyCharacterWidth;
  const meanSize = Math.sqrt(line.relativeHeight * relativeWidth);
  return Math.min(meanSize, 1.3 * line.relativeHeight, 1.3 * relativeWidth) || 1;
}

function measureLargestParagraphs({ lines, paragraphs }: ScreenDocument): Sizes {
  const bodyCharacterWidth = measureBodyText(lines, getCharacterWidth);
  const entries = paragraphs
    .filter(({ tokens }) => tokens.some((token) => token.word.length > 2 && !isNumberToken(token)))
    .map((paragraph) => [paragraph, measureSize(paragraph, bodyCharacterWidth)] as const);
  const largest = new Set(
    [...entries].sort((first, second) => second[1] - first[1]).slice(0, MAX_BLOCK_COUNT),
  );
  return new Map(entries.filter((entry) => largest.has(entry)));
}

/** True for "Festival", "Hall 2" and "Cathedral, Leeds", unless it labels the cell beside it. */
function isNameEnding(document: ScreenDocument, { text, lines }: Paragraph): boolean {
  const tokens = tokenizeText(text.split(',')[0]);
  return (
    removeTerms(NAME_TYPES, tokens).every(isNumberToken) &&
    findLineBeside(document, lines[0]) === null
  );
}

function isStacked(
  document: ScreenDocument,
  upper: Paragraph,
  lower: Paragraph,
  sizes: Sizes,
): boolean {
  const lineHeight = Math.sqrt(getHeight(upper.lines[0]) * getHeight(lower.lines[0]));
  if (getDistance(upper, lower) > MAX_STACK_GAP_IN_LINE_HEIGHTS * lineHeight) return false;
  const [upperSize = 1, lowerSize = 1] = [sizes.get(upper), sizes.get(lower)];
  const hasType = (type: keyof typeof MIN_SIZE): boolean =>
    Math.min(upperSize, lowerSize) >= MIN_SIZE[type] &&
    getSizeRatio(upperSize, lowerSize) < MAX_STACK_SIZE_RATIO[type];
  // A poster can stagger or overlap the words of its name.
  if (hasType('poster')) return true;
  if (lower.top <= getCenterY(upper) || getAlignmentOffset(upper, lower) >= lineHeight)
    return false;
  if (hasType('display')) return true;
  if (OPEN_ENDING.test(upper.text) && lowerSize >= MIN_SIZE.display) return true;
  const isUnfinished = OPEN_ENDING.test(upper.text) && upper.tokens.length > 2;
  return (
    getSizeRatio(upperSize, lowerSize) < MAX_STACK_SIZE_RATIO.body &&
    (isUnfinished || isNameEnding(document, lower))
  );
}

/** Joins the lines of a name that wraps before the edge of the screen. */
function groupStacks(
  document: ScreenDocument,
  paragraphs: Paragraph[],
  sizes: Sizes,
): Paragraph[][] {
  const stacks: Paragraph[][] = [];
  for (const paragraph of paragraphs) {
    const stack = stacks.find((items) =>
      isStacked(document, items[items.length - 1], paragraph, sizes),
    );
    const hasRoom = stack && joinText([...stack, paragraph], ' ').length <= MAX_TITLE_LENGTH;
    if (hasRoom) stack.push(paragraph);
    else stacks.push([paragraph]);
  }
  return stacks.filter((stack) => stack.length > 1);
}

/** Returns the longer words that occur in more than one of `paragraphs`. */
function findRepeatedWords(paragraphs: Paragraph[]): Set<string> {
  const [seenWords, repeatedWords] = [new Set<string>(), new Set<string>()];
  for (const { tokens } of paragraphs) {
    for (const word of new Set(tokens.map(({ key }) => key))) {
      if (seenWords.has(word) && word.length > 3 && !FUNCTION_WORDS.has(word))
        repeatedWords.add(word);
      seenWords.add(word);
    }
  }
  return repeatedWords;
}

/** A word such as "Tomorrow" within a longer text can be part of a name. */
function measureDateShares({ dates }: ScreenDocument): Map<Paragraph, number> {
  const shares = new Map<Paragraph, number>();
  for (const { text, paragraph } of dates) {
    if (!/\d/.test(text) && text !== paragraph.text) continue;
    shares.set(paragraph, (shares.get(paragraph) ?? 0) + text.length / paragraph.text.length);
  }
  return shares;
}

/** Returns each stack of paragraphs and each paragraph with a word, described by size and position. */
export function listBlocks(
  document: ScreenDocument,
  canStack: (paragraph: Paragraph) => boolean = () => true,
): Block[] {
  const sizes = measureLargestParagraphs(document);
  const dateShares = measureDateShares(document);
  const nameParagraphs = [...sizes.keys()].filter(
    (paragraph) => (dateShares.get(paragraph) ?? 0) < 0.5 && !paragraph.lines[0].interfaceRole,
  );
  const getLargestSize = (paragraphs: Paragraph[]): number =>
    Math.max(...paragraphs.map((paragraph) => sizes.get(paragraph) ?? 1));
  const largestSize = getLargestSize(
    nameParagraphs.filter(({ text }) => text.length >= MIN_HEADING_LENGTH),
  );
  const stacks = groupStacks(document, nameParagraphs.filter(canStack), sizes);
  const stackedParagraphs = new Set(stacks.flat());
  const repeatedWords = findRepeatedWords(document.paragraphs);

  return [...stacks, ...[...sizes.keys()].map((paragraph) => [paragraph])].map((paragraphs) => {
    const [first] = paragraphs;
    const text = joinText(paragraphs, ' ');
    const size = getLargestSize(paragraphs);
    const features = {
      sizeOverBody: Math.min(1.5, Math.log(size)),
      sizeOfLargest: Math.min(1, size / Math.max(1, largestSize)),
      isSmallPrint: size < MIN_SIZE.body,
      distanceFromTop: Math.min(2, first.top),
      isRepeated: paragraphs.some(({ tokens }) => tokens.some(({ key }) => repeatedWords.has(key))),
      isPartOfStack: paragraphs.length === 1 && stackedParagraphs.has(first),
      isInterface:
        first.lines[0].interfaceRole !== undefined ||
        (size < MIN_SIZE.display && HANDLE_LIKE_WORD.test(text)),
      dateShare: dateShares.get(first),
      isLabel: LABEL.test(text),
      isSentence: /[.?]$|[a-z]{3}[.!?] /i.test(text),
    };
    return { paragraphs, features };
  });
}
