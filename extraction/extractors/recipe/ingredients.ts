import { composePattern } from '@/domain/pattern';
import {
  findItemSpacing,
  formatItems,
  getLineSpacing,
  groupItems,
  isAdjacent,
  isBulleted,
  isFullLine,
  removeSubheadings,
  SHORT_NAME,
  UNFINISHED_PHRASE,
  type ContinuationTest,
  type ListLine,
} from '@/extraction/extractors/recipe/list-items';
import { BULLET, QUANTITY, SUBHEADING } from '@/extraction/extractors/recipe/recipe-patterns';
import { COMPONENT, PREPARATION, STAPLE } from '@/extraction/lexicon/recipe-words';

const TRAILING_PHRASE = composePattern`^(?:\(|${PREPARATION}|\w{3,}ed$)`;
const MAX_SPACING_RATIO = 1.3;
const QUANTITY_AFTER_COMMA = /, \d/;
const COMPONENT_NAME = composePattern`${COMPONENT}(?: \(.*\))?\W*$`;

/**
 * A name such as "Lemon glaze" has no quantity, while the item under it has one. When the list
 * starts with such a name, the list is in groups, and later names need no known last word.
 */
function removeGroupNames(items: string[]): string[] {
  const isName = (index: number): boolean =>
    SHORT_NAME.test(items[index]) &&
    !QUANTITY.test(items[index]) &&
    !STAPLE.test(items[index]) &&
    /[\d¼-¾⅐-⅞]/.test(items[index + 1] ?? '');
  const names = items.filter((_, index) => isName(index));
  const isGrouped = names[0] === items[0] && names.length > 1;
  return items.filter(
    (item, index) => !(isName(index) && (isGrouped || COMPONENT_NAME.test(item))),
  );
}

/** After the last quantity, a gap wider than any in the list starts an advertisement or a caption. */
function removeTrailingText(lines: ListLine[]): ListLine[] {
  const spacings = lines.map((line, index) => getLineSpacing(lines[index - 1] ?? line, line));
  const lastIndex = lines
    .map(({ text }) => QUANTITY.test(text) || BULLET.test(text))
    .lastIndexOf(true);
  const maxSpacing = MAX_SPACING_RATIO * Math.max(...spacings.slice(0, lastIndex + 1));
  const endIndex = lines.findIndex(
    ({ text }, index) => spacings[index] > maxSpacing && !SUBHEADING.test(text),
  );
  return lastIndex < 2 || endIndex === -1 ? lines : lines.slice(0, endIndex);
}

export function readIngredients(sectionLines: ListLine[]): string[] {
  const lines = removeSubheadings(removeTrailingText(sectionLines));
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
  if (isInlineList) return items[0].split(', ');
  return hasBullets ? items : removeGroupNames(items);
}
