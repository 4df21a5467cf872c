import { composePattern } from '@/domain/pattern';
import { BULLET, SUBHEADING } from '@/extraction/extractors/recipe/recipe-patterns';
import { getCenterY, getHeight } from '@/extraction/layout/box';
import { getCharacterWidth, joinText } from '@/extraction/layout/rows';
import type { TextLine } from '@/extraction/layout/screen-document';

/** A whole row, so a quantity or a number in its own cell is included. */
export interface ListLine extends TextLine {
  /** The line wraps when its next word would end beyond this. */
  wrapEdge: number;
}

export type ContinuationTest = (previous: ListLine, line: ListLine) => boolean;

/** Items are further apart than the wrapped lines of one item by at least this factor. */
const MIN_ITEM_SPACING_RATIO = 1.22;
const MAX_GAP_IN_LINE_HEIGHTS = 1.3;
/** In image widths. */
const MAX_INDENT = 0.01;
const MAX_GLYPH_ASPECT = 0.7;
const MIN_SUBHEADING_SIZE_RATIO = 1.2;

export const SENTENCE_END = /[.!?][)"]?$/;
export const UNFINISHED_PHRASE =
  /(?:[,&/-]|\([^)]{0,80}|\b(?:and|or|of|for|to|into|in|with|plus|about|[a-z]{3,9}ly))$/i;
export const SHORT_NAME = /^[a-zà-ÿ][a-zà-ÿ-]+(?: [a-zà-ÿ&]+){0,3}(?: \([a-z ]+\))?[^\w.,]{0,4}$/i;
const LIST_MARKER = composePattern`${BULLET}|^\d[.)] `;
const LETTERS = /\p{L}{3}/u;

export function getLineSpacing(previous: ListLine, line: ListLine): number {
  return getCenterY(line) - getCenterY(previous);
}

export function isAdjacent(previous: ListLine, line: ListLine): boolean {
  return (
    line.top - previous.bottom <
    MAX_GAP_IN_LINE_HEIGHTS * Math.max(getHeight(previous), getHeight(line))
  );
}

export function isFullLine(previous: ListLine, line: ListLine): boolean {
  const nextWordLength = line.text.split(' ', 1)[0].length + 1;
  // The gap between two cells inflates the character width of their row.
  const characterWidth = Math.min(
    getCharacterWidth(previous),
    MAX_GLYPH_ASPECT * getHeight(previous),
  );
  return previous.right + nextWordLength * characterWidth > previous.wrapEdge;
}

export function isUnfinished(previous: ListLine, line: ListLine): boolean {
  if (SENTENCE_END.test(previous.text)) return false;
  return isFullLine(previous, line) || UNFINISHED_PHRASE.test(previous.text);
}

/** Returns the spacing from which a line starts a new item, or null when spacing does not tell. */
export function findItemSpacing(lines: ListLine[]): number | null {
  const listSpacings = (isWrapped: boolean): number[] =>
    lines
      .slice(1)
      .flatMap((line, index) =>
        isFullLine(lines[index], line) === isWrapped ? getLineSpacing(lines[index], line) : [],
      )
      .sort((first, second) => first - second);
  const [wrapSpacing = Infinity] = listSpacings(true);
  const breakSpacings = listSpacings(false);
  const itemSpacing = MIN_ITEM_SPACING_RATIO * wrapSpacing;
  return breakSpacings[Math.floor(breakSpacings.length / 2)] >= itemSpacing ? itemSpacing : null;
}

/** A short name such as "Pastry" heads a group when it is larger than the items or has no marker. */
function isSubheading(line: ListLine, previous?: ListLine, next?: ListLine): boolean {
  if (previous && isUnfinished(previous, line)) return false;
  if (SUBHEADING.test(line.text)) return true;
  if (next === undefined || !SHORT_NAME.test(line.text)) return false;
  const sizeRatio = Math.min(
    getHeight(line) / getHeight(next),
    getCharacterWidth(line) / getCharacterWidth(next),
  );
  return (
    sizeRatio >= MIN_SUBHEADING_SIZE_RATIO ||
    (LIST_MARKER.test(next.text) && line.left < next.left + MAX_INDENT)
  );
}

export function removeSubheadings(lines: ListLine[]): ListLine[] {
  return lines.filter((line, index) => !isSubheading(line, lines[index - 1], lines[index + 1]));
}

export function groupItems(lines: ListLine[], isContinuation: ContinuationTest): ListLine[][] {
  const items: ListLine[][] = [];
  lines.forEach((line, index) => {
    if (index > 0 && isContinuation(lines[index - 1], line)) items[items.length - 1].push(line);
    else items.push([line]);
  });
  return items;
}

export function formatItems(items: ListLine[][], marker: RegExp): string[] {
  return items
    .map((lines) => joinText(lines, ' ').replace(marker, '').trim())
    .filter((text) => LETTERS.test(text));
}

export function isBulleted(lines: ListLine[]): boolean {
  return lines.filter(({ text }) => BULLET.test(text)).length >= Math.max(2, lines.length / 4);
}
