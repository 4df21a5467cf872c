import { composePattern, createWordPattern } from '@/domain/pattern';
import {
  findItemSpacing,
  formatItems,
  getLineSpacing,
  groupItems,
  isAdjacent,
  isBulleted,
  isFullLine,
  removeSubheadings,
  UNFINISHED_PHRASE,
  type ContinuationTest,
} from '@/extraction/extractors/recipe/list-items';
import { BULLET, QUANTITY } from '@/extraction/extractors/recipe/recipe-vocabulary';
import type { TextLine } from '@/extraction/layout/screen-document';

const PREPARATION = createWordPattern(
  'and, or, for, to, into, plus, chopped, sliced, diced, drained, pieces, optional',
);
const TRAILING_PHRASE = composePattern`^(?:\(|${PREPARATION}|\w{3,}ed$)`;
const QUANTITY_AFTER_COMMA = /, \d/;
/** Recognition reads "250g" as "2509", which no recipe has as a count. */
const MISREAD_GRAMS = /^(\d{1,3}[05])9 (?!g\b|ml\b|grams)/i;

export function readIngredients(sectionLines: TextLine[]): string[] {
  const lines = removeSubheadings(sectionLines);
  const hasBullets = isBulleted(lines);
  const itemSpacing = findItemSpacing(lines);
  const isContinuation: ContinuationTest = (previous, line) => {
    if (BULLET.test(line.text) || !isAdjacent(previous, line)) return false;
    if (UNFINISHED_PHRASE.test(previous.text))
      return hasBullets || isFullLine(previous, line) || !QUANTITY.test(line.text);
    if (hasBullets) return isFullLine(previous, line);
    if (!isFullLine(previous, line) || QUANTITY.test(line.text)) return false;
    return itemSpacing === null
      ? TRAILING_PHRASE.test(line.text)
      : getLineSpacing(previous, line) < itemSpacing;
  };
  const items = formatItems(groupItems(lines, isContinuation), BULLET);
  const isInlineList = items.length === 1 && QUANTITY_AFTER_COMMA.test(items[0]);
  return (isInlineList ? items[0].split(', ') : items).map((item) =>
    item.replace(MISREAD_GRAMS, '$1g '),
  );
}
