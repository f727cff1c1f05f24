/**
 * Groups `items` by key, in order, and omits those whose key is `null`. Prefer it to d3's `group`
 * for a class's marks: d3 interns every key, which takes several times as long without a JIT.
 */
export function groupByKey<Item, Key extends string | null>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    if (key === null) continue;
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}
