const indexes = new WeakMap<object, ReadonlyMap<string, unknown>>();
const NO_ITEMS: readonly never[] = [];

/** Returns the same map for the same array, so every row of a list can call it. */
export function indexById<Item extends { id: string }>(
  items: readonly Item[] = NO_ITEMS,
): ReadonlyMap<string, Item> {
  if (!indexes.has(items)) indexes.set(items, new Map(items.map((item) => [item.id, item])));
  return indexes.get(items) as ReadonlyMap<string, Item>;
}

/** The items with the given IDs, in that order; unknown IDs are skipped. */
export function findByIds<Item>(index: ReadonlyMap<string, Item>, ids: readonly string[]): Item[] {
  return ids.flatMap((id) => index.get(id) ?? []);
}
