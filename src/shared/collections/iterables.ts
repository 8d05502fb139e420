// Hermes has no iterator helpers, and lodash takes arrays only. Each function stops iterating as
// soon as it has its result, so `items` can be endless.

export function findFirst<Item>(
  items: Iterable<Item>,
  isMatch: (item: Item) => boolean = () => true,
): Item | null {
  for (const item of items) {
    if (isMatch(item)) {
      return item;
    }
  }
  return null;
}

/** The items before the first one for which `isIncluded` is false. */
export function listWhile<Item>(
  items: Iterable<Item>,
  isIncluded: (item: Item, index: number) => boolean,
): Item[] {
  const includedItems: Item[] = [];
  for (const item of items) {
    if (!isIncluded(item, includedItems.length)) {
      break;
    }
    includedItems.push(item);
  }
  return includedItems;
}
