export function groupBy<Item, Key>(items: Iterable<Item>, keyOf: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export const sumCents = (items: { cents: bigint }[]): bigint =>
  items.reduce((sum, { cents }) => sum + cents, 0n);

/** The first of the items with the lowest score. */
export function lowest<Item>(items: Item[], scoreOf: (item: Item) => number | bigint): Item | undefined {
  return items.reduce<Item | undefined>(
    (best, item) => (best === undefined || scoreOf(item) < scoreOf(best) ? item : best),
    undefined,
  );
}
