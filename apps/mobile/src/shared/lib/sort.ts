/** Returns a sorted copy. Each key is computed once; localeCompare is slow on Hermes. */
export function sortByKey<Item>(
  items: readonly Item[],
  getKey: (item: Item) => number | string,
): Item[] {
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((first, second) => (first.key < second.key ? -1 : Number(first.key !== second.key)))
    .map(({ item }) => item);
}
