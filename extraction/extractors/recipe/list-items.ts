import {
  BULLET,
  getRowRole,
  hasName,
  QUANTITY,
} from '@/extraction/extractors/recipe/recipe-sections';
import { ALIGNMENT_TOLERANCE, getCenterY, getHeight } from '@/extraction/layout/box';
import { getCharacterWidth } from '@/extraction/layout/rows';
import type { TextLine } from '@/extraction/layout/screen-document';
import { findCategories, tokenizeText } from '@/extraction/lexicon/lexicon';
import { QUANTITY_WORDS, RECIPE_WORDS } from '@/extraction/lexicon/recipe-words';

/** Items are further apart than the wrapped lines of one item by at least this factor. */
const MIN_SPACING_RATIO = 1.25;
const MIN_SUBHEADING_SIZE = 1.2;
const MAX_GAP_IN_LINE_HEIGHTS = 1.3;
/** In image widths. */
const PAGE_WRAP_EDGE = 0.86;
const MIN_WRAPPED_LENGTH = { page: 16, column: 29 };

/** "1.", "2)", "Step 4" or "5 Stir", but not a wrapped "5 minutes" or "10 to 12". */
const STEP_NUMBER =
  /^(?:step ?\d\d?(?: of \d+|\/\d+)?\b[.:) -]*|[(#]?[01]?\d(?:[.):](?![\d.]) ?| (?:- )?(?!(?:min|sec|hour|hr|day|inch|time|cup|t[bs]|tea|table)\w* ?|(?:to|or|more|[cm]m|x)\b)(?=[a-z])|$))/i;
const INLINE_STEP_NUMBER = /(?<=[a-z]{3}[.!]) \d[.)] (?=[a-z])/i;
const SENTENCE = /\.$|(?: \S+){3}/;
const SENTENCE_END = /[.!?][)"]?$/;
const OPEN_ENDING = /(?:[,&/-]|\([^)]*|\b(?:and|or|of|for|to|into|in|with|plus|about|\w{3,}ly))$/i;
const TRAILING_PHRASE =
  /^(?:\(|(?:and|or|for|to|into|plus|pieces|optional)\b|\w{3,}ed(?:$|,| and))/i;
const SHORT_NAME = /^[a-zà-ÿ][a-zà-ÿ-]+(?: [a-zà-ÿ&]+){0,3}(?: \([a-z ]+\))?[^\w.,]{0,4}$/i;
const SUBHEADING =
  /^\W{0,3}(?:for [a-z &-]{3,30}|garnish|toppings?|to (?:serve|garnish|finish|make .{3,20})|[a-z &()-]{3,30}:)[^\w.]{0,3}$/i;

/** A line, with its relation to the one above it. */
interface ListLine extends TextLine {
  textAbove: string;
  spacing: number;
  /** True when the line is close under one that has no room for its first word. */
  mayBeWrapped: boolean;
  isAdjacent: boolean;
}

function measureLines(lines: TextLine[]): ListLine[] {
  // A framed screenshot or a card has a narrower column than a full page.
  const edges = lines.flatMap(({ text, right }) =>
    text.length >= MIN_WRAPPED_LENGTH.column ? right : [],
  );
  const wrapEdge = Math.min(PAGE_WRAP_EDGE, edges.sort().at(-3) ?? 1);
  return lines.map((line, index) => {
    const above = lines[index - 1] ?? { ...line, text: '' };
    const wordWidth = (line.text.split(' ')[0].length + 1) * getCharacterWidth(line);
    const maxGap = MAX_GAP_IN_LINE_HEIGHTS * Math.max(getHeight(above), getHeight(line));
    const isAdjacent = index > 0 && line.top - above.bottom < maxGap;
    const isAboveFull =
      above.text.length >= MIN_WRAPPED_LENGTH.page && above.right + wordWidth > wrapEdge;
    const spacing = getCenterY(line) - getCenterY(above);
    return {
      ...line,
      textAbove: above.text,
      spacing,
      isAdjacent,
      mayBeWrapped: isAdjacent && isAboveFull,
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

/** A short name such as "Pastry" heads a group when it is larger than the next line, or lacks its marker. */
function isSubheading(line: ListLine, next = line): boolean {
  const { text, textAbove, mayBeWrapped } = line;
  if ((mayBeWrapped && !SENTENCE_END.test(textAbove)) || OPEN_ENDING.test(textAbove)) return false;
  const isLarger = [getHeight, getCharacterWidth].every(
    (getSize) => getSize(line) >= MIN_SUBHEADING_SIZE * getSize(next),
  );
  const isOverMarker = BULLET.test(next.text) || /^\d[.)] /.test(next.text);
  const isEmphasized = isLarger || (isOverMarker && line.left < next.left + ALIGNMENT_TOLERANCE);
  return SUBHEADING.test(text) || (isEmphasized && SHORT_NAME.test(text) && hasName(next.text));
}

function joinItems(lines: ListLine[], isContinuation: (line: ListLine) => boolean): string[] {
  const items: string[] = [];
  for (const line of lines.filter((item, index) => !isSubheading(item, lines[index + 1]))) {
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
  const hasWord = (item: string, category: 'staple' | 'component'): boolean =>
    findCategories(RECIPE_WORDS, tokenizeText(item)).has(category);
  const names = items
    .filter((item, index) => SHORT_NAME.test(item) && /[\d¼-¾⅐-⅞]/.test(items[index + 1] ?? ''))
    .filter((item) => !QUANTITY.test(item) && !hasWord(item, 'staple'))
    .filter((item) => findCategories(QUANTITY_WORDS, tokenizeText(item)).size === 0);
  const isGrouped = names[0] === items[0] && names.length > 1;
  return items.filter(
    (item) =>
      !names.includes(item) ||
      !(isGrouped || hasWord(item.slice(item.lastIndexOf(' ') + 1), 'component')),
  );
}

export function readIngredients(sectionLines: TextLine[]): string[] {
  const lines = measureLines(sectionLines);
  // After the last quantity, a gap wider than any in the list starts an advertisement or a caption.
  const lastIndex = lines
    .map(({ text }) => QUANTITY.test(text) || BULLET.test(text))
    .lastIndexOf(true);
  const maxSpacing = Math.max(...lines.slice(0, lastIndex + 1).map(({ spacing }) => spacing));
  const end = lines.find(
    ({ spacing, text }) => spacing > MIN_SPACING_RATIO * maxSpacing && !SUBHEADING.test(text),
  );
  if (lastIndex > 1 && end) lines.length = lines.indexOf(end);

  const hasBullets = lines.filter(({ text }) => BULLET.test(text)).length > lines.length / 4;
  const itemSpacing = findItemSpacing(lines);
  const items = joinItems(lines, ({ text, textAbove, spacing, isAdjacent, mayBeWrapped }) => {
    // An app can print the quantity under the name.
    if (!hasName(text)) return isAdjacent && (mayBeWrapped || !/\d/.test(textAbove));
    if (isAdjacent && OPEN_ENDING.test(textAbove)) return mayBeWrapped || !QUANTITY.test(text);
    if (hasBullets || !mayBeWrapped) return mayBeWrapped;
    return (
      !QUANTITY.test(text) && (itemSpacing ? spacing < itemSpacing : TRAILING_PHRASE.test(text))
    );
  });
  if (items.length === 1 && /, \d/.test(items[0])) return items[0].split(', ');
  return removeGroupNames(items).map((item) => item.replace(BULLET, ''));
}

export function readSteps(sectionLines: TextLine[]): string[] {
  const lines = measureLines(sectionLines);
  const isMarked = (text: string): boolean => BULLET.test(text) || STEP_NUMBER.test(text);
  const markerCount = lines.filter(({ text }) => isMarked(text)).length;
  const hasMarkers = markerCount > 1;
  const itemSpacing = findItemSpacing(lines);
  const items = joinItems(lines, ({ text, textAbove, spacing, isAdjacent, mayBeWrapped }) => {
    if (STEP_NUMBER.test(text)) return /^\d+\.$/.test(text) && Number(text) > markerCount;
    const isMidSentence = !SENTENCE_END.test(textAbove);
    if (textAbove.replace(STEP_NUMBER, '') === '') return true;
    if (hasMarkers && isMidSentence && mayBeWrapped) return true;
    // A number in a badge is often not recognised, so a wide gap also starts a step.
    if (!isAdjacent || spacing >= (itemSpacing ?? Infinity)) return false;
    if (hasMarkers || itemSpacing) return hasMarkers || mayBeWrapped || isMidSentence;
    return isMidSentence && (mayBeWrapped || OPEN_ENDING.test(textAbove));
  });
  const hasStepForm = (item: string): boolean =>
    hasMarkers ? isMarked(item) : SENTENCE.test(item);
  return items
    .filter((item) => hasStepForm(item) || getRowRole(item) === 'instruction')
    .flatMap((item) => item.replace(STEP_NUMBER, '').replace(BULLET, '').split(INLINE_STEP_NUMBER))
    .filter((step) => step !== '');
}
