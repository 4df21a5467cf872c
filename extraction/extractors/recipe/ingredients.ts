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
import { composePattern, createWordPattern } from '@/extraction/parsers/pattern';

const PREPARATION = createWordPattern(
  'and, or, for, to, into, plus, chopped, sliced, diced, drained, pieces, optional',
);
const TRAILING_PHRASE = composePattern`^(?:\(|${PREPARATION}|\w{3,}ed$)`;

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
  return formatItems(groupItems(lines, isContinuation), BULLET);
}
