/** Inserts `item` into `sortedItems`, after the items that compare equal to it. */
export function insertSorted<Item>(
  sortedItems: Item[],
  item: Item,
  compareItems: (first: Item, second: Item) => number,
): void {
  let startIndex = 0;
  let endIndex = sortedItems.length;
  while (startIndex < endIndex) {
    const middleIndex = Math.floor((startIndex + endIndex) / 2);
    if (compareItems(sortedItems[middleIndex], item) <= 0) startIndex = middleIndex + 1;
    else endIndex = middleIndex;
  }
  sortedItems.splice(startIndex, 0, item);
}

/** Like `filter`, but stops at `maxCount` matches. */
export function findFirstMatches<Item>(
  sortedItems: readonly Item[],
  maxCount: number,
  isMatch: (item: Item) => boolean,
): Item[] {
  const matches: Item[] = [];
  for (const item of sortedItems) {
    if (matches.length === maxCount) break;
    if (isMatch(item)) matches.push(item);
  }
  return matches;
}
