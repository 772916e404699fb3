export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0)
}

/** `Map.groupBy`, which Hermes lacks. Groups keep the order of their first item. */
export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, [Item, ...Item[]]> {
  const groups = new Map<Key, [Item, ...Item[]]>()
  for (const item of items) {
    const key = getKey(item)
    const group = groups.get(key)
    if (group) group.push(item)
    else groups.set(key, [item])
  }
  return groups
}

/** Keeps the first item of each key. */
export function deduplicateBy<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): Item[] {
  return [...groupBy(items, getKey).values()].map(([firstItem]) => firstItem)
}
