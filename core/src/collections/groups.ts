/** The items that share a key, in their order, by that key. */
export function groupBy<Item, Key>(
  items: readonly Item[],
  keyOf: (item: Item) => Key,
) {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Makes a function that finds the items with a key. They are grouped when it is first given one. */
export function indexBy<Item>(
  items: readonly Item[],
  keyOf: (item: Item) => string | null | undefined,
) {
  let groups: Map<unknown, Item[]> | undefined;
  return (key: string | null | undefined) =>
    (key && (groups ??= groupBy(items, keyOf)).get(key)) || [];
}
