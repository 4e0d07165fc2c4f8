const HEADING_HEIGHT = 36;

export type ListLine<Item> = { key: string; offset: number; length: number } & (
  { heading: string } | { item: Item }
);

interface Options<Item> {
  rowHeight: number;
  keyOf(item: Item): string;
  groupOf?(item: Item): string | null;
}

/** A list's rows, with a heading wherever the group changes, and the place of each. */
export function toListLines<Item>(
  items: readonly Item[],
  { rowHeight, keyOf, groupOf }: Options<Item>,
): ListLine<Item>[] {
  const lines: ListLine<Item>[] = [];
  let offset = 0;
  let group: string | null | undefined;
  for (const item of items) {
    const key = keyOf(item);
    const heading = groupOf?.(item);
    if (heading && heading !== group) {
      lines.push({
        key: `heading:${key}`,
        offset,
        length: HEADING_HEIGHT,
        heading,
      });
      offset += HEADING_HEIGHT;
    }
    group = heading;
    lines.push({ key, offset, length: rowHeight, item });
    offset += rowHeight;
  }
  return lines;
}
