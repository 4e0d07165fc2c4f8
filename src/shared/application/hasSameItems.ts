export const hasSameItems = <Item>(
  one: readonly Item[],
  other: readonly Item[],
): boolean =>
  one.length === other.length && one.every((item, at) => item === other[at]);
