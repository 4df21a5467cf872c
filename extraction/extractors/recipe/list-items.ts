import * as patterns from '@/extraction/extractors/recipe/recipe-patterns';
import { ALIGNMENT_TOLERANCE, getCenterY, getHeight } from '@/extraction/layout/box';
import { getCharacterWidth } from '@/extraction/layout/rows';
import type { TextLine } from '@/extraction/layout/screen-document';
import { COOKING_VERB, STAPLE } from '@/extraction/lexicon/recipe-words';

const { BULLET, QUANTITY, SENTENCE_END, SHORT_NAME, STEP_NUMBER, SUBHEADING } = patterns;
/** Items are further apart than the wrapped lines of one item by at least this factor. */
const MIN_SPACING_RATIO = 1.25;
const MIN_SUBHEADING_SIZE_RATIO = 1.2;
const MAX_GAP_IN_LINE_HEIGHTS = 1.3;
/** In image widths. */
const PAGE_WRAP_EDGE = 0.86;
const MIN_PROSE_LENGTH = 28;
const MIN_WRAPPED_LENGTH = 15;

/** A line, with its relation to the one above it. */
interface ListLine {
  text: string;
  textAbove: string;
  spacing: number;
  isAdjacent: boolean;
  /** True when the line's first word would not fit on the line above. */
  mayBeWrapped: boolean;
  isSubheading: boolean;
}

/** A short name such as "Pastry" heads a group when it is larger than the items or has no marker. */
function isSubheading(line: TextLine, next = line): boolean {
  const sizeRatio = Math.min(
    getHeight(line) / getHeight(next),
    getCharacterWidth(line) / getCharacterWidth(next),
  );
  const lacksMarker =
    patterns.LIST_MARKER.test(next.text) && line.left < next.left + ALIGNMENT_TOLERANCE;
  const standsOut = sizeRatio >= MIN_SUBHEADING_SIZE_RATIO || lacksMarker;
  return SUBHEADING.test(line.text) || (SHORT_NAME.test(line.text) && standsOut);
}

function measureLines(lines: TextLine[]): ListLine[] {
  // A framed screenshot or a card has a narrower column than a full page.
  const edges = lines
    .filter(({ text }) => text.length > MIN_PROSE_LENGTH)
    .map(({ right }) => right);
  const wrapEdge = Math.min(PAGE_WRAP_EDGE, edges.sort((first, second) => second - first)[2] ?? 1);
  return lines.map((line, index) => {
    const { text } = line;
    const above = lines[index - 1] ?? line;
    const wordWidth = (text.split(' ')[0].length + 1) * getCharacterWidth(line);
    const mayBeWrapped =
      index > 0 && above.text.length > MIN_WRAPPED_LENGTH && above.right + wordWidth > wrapEdge;
    const isMidSentence =
      (mayBeWrapped && !SENTENCE_END.test(above.text)) ||
      patterns.UNFINISHED_PHRASE.test(above.text);
    return {
      text,
      textAbove: above.text,
      spacing: getCenterY(line) - getCenterY(above),
      isAdjacent:
        line.top - above.bottom <
        MAX_GAP_IN_LINE_HEIGHTS * Math.max(getHeight(above), getHeight(line)),
      mayBeWrapped,
      isSubheading: !isMidSentence && isSubheading(line, lines[index + 1]),
    };
  });
}

/** Returns the spacing from which a line starts a new item, or null when spacing does not tell. */
function findItemSpacing([, ...lines]: ListLine[]): number | null {
  const wrapSpacings = lines.filter((line) => line.mayBeWrapped).map(({ spacing }) => spacing);
  const itemSpacing = MIN_SPACING_RATIO * Math.min(...wrapSpacings);
  const starts = lines.filter((line) => !line.mayBeWrapped);
  const wideCount = starts.filter(({ spacing }) => spacing >= itemSpacing).length;
  return wideCount > 0 && wideCount >= starts.length / 2 ? itemSpacing : null;
}

function isBulleted(lines: ListLine[]): boolean {
  return lines.filter(({ text }) => BULLET.test(text)).length >= Math.max(2, lines.length / 4);
}

function joinItems(lines: ListLine[], isContinuation: (line: ListLine) => boolean): string[] {
  const items: string[] = [];
  for (const line of lines.filter((item) => !item.isSubheading)) {
    const continues = items.length > 0 && !BULLET.test(line.text) && isContinuation(line);
    items.push(continues ? `${items.pop()} ${line.text}` : line.text);
  }
  return items.filter((item) => /\p{L}{3}/u.test(item));
}

/**
 * A name such as "Lemon glaze" has no quantity, while the item under it has one. When the list
 * starts with such a name, the list is in groups, and later names need no known last word.
 */
function removeGroupNames(items: string[]): string[] {
  const names = items.filter(
    (item, index) =>
      SHORT_NAME.test(item) &&
      !QUANTITY.test(item) &&
      !STAPLE.test(item) &&
      /[\d¼-¾⅐-⅞]/.test(items[index + 1] ?? ''),
  );
  const isGrouped = names[0] === items[0] && names.length > 1;
  return items.filter(
    (item) => !names.includes(item) || !(isGrouped || patterns.GROUP_NAME.test(item)),
  );
}

export function readIngredients(sectionLines: TextLine[]): string[] {
  const lines = measureLines(sectionLines);
  // After the last quantity, a gap wider than any in the list starts an advertisement or a caption.
  const lastIndex = lines
    .map(({ text }) => QUANTITY.test(text) || BULLET.test(text))
    .lastIndexOf(true);
  const maxSpacing = Math.max(...lines.slice(0, lastIndex + 1).map(({ spacing }) => spacing));
  const endIndex = lines.findIndex(
    (line) => line.spacing > MIN_SPACING_RATIO * maxSpacing && !line.isSubheading,
  );
  if (lastIndex > 1 && endIndex !== -1) lines.length = endIndex;

  const hasBullets = isBulleted(lines);
  const itemSpacing = findItemSpacing(lines);
  const items = joinItems(lines, ({ text, textAbove, spacing, isAdjacent, mayBeWrapped }) => {
    if (!isAdjacent) return false;
    if (patterns.UNFINISHED_PHRASE.test(textAbove))
      return hasBullets || mayBeWrapped || !QUANTITY.test(text);
    if (hasBullets || !mayBeWrapped) return mayBeWrapped;
    return (
      !QUANTITY.test(text) &&
      (itemSpacing ? spacing < itemSpacing : patterns.TRAILING_PHRASE.test(text))
    );
  }).map((item) => item.replace(BULLET, ''));
  if (items.length === 1 && /, \d/.test(items[0])) return items[0].split(', ');
  return hasBullets ? items : removeGroupNames(items);
}

export function readSteps(sectionLines: TextLine[]): string[] {
  const lines = measureLines(sectionLines);
  const numbers = lines
    .flatMap(({ text }) => STEP_NUMBER.exec(text)?.[0].match(/\d+/) ?? [])
    .map(Number);
  const hasMarkers = isBulleted(lines) || numbers.length > 1;
  // A number in a badge is often not recognised, so a wide gap then also starts a step.
  const hasAllMarkers =
    hasMarkers && numbers.every((number, index) => !(number > numbers[index - 1] + 1));
  const itemSpacing = findItemSpacing(lines);
  return joinItems(lines, ({ text, textAbove, spacing, isAdjacent, mayBeWrapped }) => {
    if (STEP_NUMBER.test(text)) return /^\d+\.$/.test(text) && Number(text) > numbers.length;
    if (textAbove.replace(STEP_NUMBER, '') === '') return true;
    if (!isAdjacent || hasAllMarkers) return isAdjacent;
    if (itemSpacing)
      return spacing < itemSpacing && (mayBeWrapped || !SENTENCE_END.test(textAbove));
    return (
      !SENTENCE_END.test(textAbove) && (mayBeWrapped || patterns.UNFINISHED_PHRASE.test(textAbove))
    );
  })
    .filter((item) =>
      hasMarkers
        ? [BULLET, STEP_NUMBER, patterns.INSTRUCTION].some((pattern) => pattern.test(item))
        : /\.$|(?: \S+){3}/.test(item) || COOKING_VERB.test(item),
    )
    .flatMap((item) =>
      item.replace(STEP_NUMBER, '').replace(BULLET, '').split(patterns.INLINE_STEP_NUMBER),
    )
    .filter((step) => step !== '');
}
