/** Deduplicates a paged list, where an item that moved between two requests is on two pages. */

/** Keeps each key at its first index, with its last value. */
export function uniqueBy<Item>(items: readonly Item[], getKey: (item: Item) => string): Item[] {
  return [...new Map(items.map((item) => [getKey(item), item])).values()];
}
