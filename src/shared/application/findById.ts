const indexes = new WeakMap<object, Map<unknown, unknown>>();

/** For many lookups in a cached list. Its index is built once, and lasts as long as the list. */
export function findById<Item extends { id: string }>(
  list: readonly Item[] | undefined,
  id: string | null | undefined,
): Item | undefined {
  if (!list || !id) {
    return undefined;
  }
  if (!indexes.has(list)) {
    indexes.set(
      list,
      list.reduce((index, item) => index.set(item.id, item), new Map()),
    );
  }
  return indexes.get(list)?.get(id) as Item | undefined;
}
