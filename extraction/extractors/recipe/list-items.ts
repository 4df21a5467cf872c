import {
  BULLET,
  QUANTITY,
  STEP_NUMBER,
  SUBHEADING,
} from '@/extraction/extractors/recipe/recipe-vocabulary';
import { getCenterY, getHeight, getWidth } from '@/extraction/layout/box';
import { joinText } from '@/extraction/layout/rows';
import type { TextLine } from '@/extraction/layout/screen-document';
import { composePattern, createWordPattern } from '@/extraction/parsers/pattern';

type ContinuationTest = (previous: TextLine, line: TextLine) => boolean;

/** Items are further apart than the wrapped lines of one item by at least this factor. */
const MIN_ITEM_SPACING_RATIO = 1.22;
const MAX_GAP_IN_LINE_HEIGHTS = 1.3;
/** In image widths. A line wraps when its next word would end beyond this. */
const MIN_WRAP_EDGE = 0.86;

const SENTENCE_END = /[.!?][)"]?$/;
const UNFINISHED_PHRASE =
  /(?:[,&/-]|\([^)]{0,80}|\b(?:and|or|of|for|to|into|in|with|plus|about|[a-z]{3,9}ly))$/i;
const PREPARATION = createWordPattern(
  'and, or, for, to, into, plus, chopped, sliced, diced, drained, pieces, optional',
);
const TRAILING_PHRASE = composePattern`^(?:\(|${PREPARATION}|\w{3,}ed$)`;
const LETTERS = /\p{L}{2}/u;

function getLineSpacing(previous: TextLine, line: TextLine): number {
  return getCenterY(line) - getCenterY(previous);
}

function isAdjacent(previous: TextLine, line: TextLine): boolean {
  return (
    line.top - previous.bottom <
    MAX_GAP_IN_LINE_HEIGHTS * Math.max(getHeight(previous), getHeight(line))
  );
}

function isFullLine(previous: TextLine, line: TextLine): boolean {
  const characterWidth = getWidth(previous) / previous.text.length;
  const nextWordLength = line.text.split(' ', 1)[0].length + 1;
  return previous.right + nextWordLength * characterWidth > MIN_WRAP_EDGE;
}

/** Returns the spacing from which a line starts a new item, or null when all spacing is even. */
function findItemSpacing(lines: TextLine[]): number | null {
  const spacings = lines.slice(1).map((line, index) => getLineSpacing(lines[index], line));
  const wrapSpacings = spacings.filter((_, index) => isFullLine(lines[index], lines[index + 1]));
  const itemSpacing = MIN_ITEM_SPACING_RATIO * Math.min(...wrapSpacings);
  return spacings.some((spacing) => spacing >= itemSpacing) ? itemSpacing : null;
}

function groupItems(lines: TextLine[], isContinuation: ContinuationTest): TextLine[][] {
  const items: TextLine[][] = [];
  lines.forEach((line, index) => {
    if (index > 0 && isContinuation(lines[index - 1], line)) items[items.length - 1].push(line);
    else items.push([line]);
  });
  return items;
}

function formatItems(items: TextLine[][], marker: RegExp): string[] {
  return items
    .map((lines) => joinText(lines, ' ').replace(marker, '').trim())
    .filter((text) => LETTERS.test(text) && !SUBHEADING.test(text));
}

function isBulleted(lines: TextLine[]): boolean {
  return lines.filter(({ text }) => BULLET.test(text)).length >= Math.max(2, lines.length / 4);
}

export function readIngredients(lines: TextLine[]): string[] {
  const hasBullets = isBulleted(lines);
  const itemSpacing = findItemSpacing(lines);
  const isContinuation: ContinuationTest = (previous, line) => {
    if (BULLET.test(line.text) || SUBHEADING.test(line.text) || !isAdjacent(previous, line))
      return false;
    if (UNFINISHED_PHRASE.test(previous.text))
      return hasBullets || isFullLine(previous, line) || !QUANTITY.test(line.text);
    if (hasBullets) return isFullLine(previous, line) || !QUANTITY.test(line.text);
    if (!isFullLine(previous, line) || QUANTITY.test(line.text)) return false;
    return itemSpacing === null
      ? TRAILING_PHRASE.test(line.text)
      : getLineSpacing(previous, line) < itemSpacing;
  };
  return formatItems(groupItems(lines, isContinuation), BULLET);
}

/** Returns the lines whose numbers count upwards, which excludes a wrapped "5 minutes". */
function findNumberedLines(lines: TextLine[]): Set<TextLine> {
  const numberedLines = new Set<TextLine>();
  let previousNumber: number | null = null;
  let firstStyle: string | null = null;
  for (const [index, line] of lines.entries()) {
    const match = STEP_NUMBER.exec(line.text);
    if (match === null) continue;
    const number = Number(match[1] ?? match[2]);
    const style = match[0].replace(/[\d ]/g, '').slice(0, 1).toLowerCase();
    const previous = lines[index - 1];
    const isMidSentence =
      index > 0 && isFullLine(previous, line) && !SENTENCE_END.test(previous.text);
    const isNext = number === (previousNumber ?? 0) + 1;
    const hasSameStyle = style === (firstStyle ?? style);
    // Recognition can lose a number or its full stop, so two of the three signs are enough.
    if ([isNext, hasSameStyle, !isMidSentence].filter(Boolean).length < 2) continue;
    if (firstStyle === 's' && !hasSameStyle) continue;
    numberedLines.add(line);
    previousNumber = number;
    firstStyle ??= style;
  }
  return numberedLines;
}

function readNumberedSteps(lines: TextLine[], numberedLines: Set<TextLine>): string[] {
  const isContinuation: ContinuationTest = (previous, line) => {
    if (numberedLines.has(line)) return false;
    if (numberedLines.has(previous) && previous.text.replace(STEP_NUMBER, '') === '') return true;
    return (
      isAdjacent(previous, line) &&
      !(SENTENCE_END.test(previous.text) && SUBHEADING.test(line.text))
    );
  };
  const items = groupItems(lines, isContinuation).filter(([line]) => numberedLines.has(line));
  return formatItems(items, STEP_NUMBER);
}

function readUnnumberedSteps(lines: TextLine[]): string[] {
  const hasBullets = isBulleted(lines);
  const itemSpacing = findItemSpacing(lines) ?? Infinity;
  const isContinuation: ContinuationTest = (previous, line) => {
    if (BULLET.test(line.text) || !isAdjacent(previous, line)) return false;
    if (hasBullets) return true;
    if (getLineSpacing(previous, line) >= itemSpacing) return false;
    if (SENTENCE_END.test(previous.text))
      return itemSpacing !== Infinity && isFullLine(previous, line);
    return isFullLine(previous, line) || UNFINISHED_PHRASE.test(previous.text);
  };
  return formatItems(groupItems(lines, isContinuation), BULLET);
}

export function readSteps(lines: TextLine[]): string[] {
  const numberedLines = findNumberedLines(lines);
  const isNumbered = numberedLines.size > 1 || numberedLines.has(lines[0]);
  return isNumbered ? readNumberedSteps(lines, numberedLines) : readUnnumberedSteps(lines);
}
