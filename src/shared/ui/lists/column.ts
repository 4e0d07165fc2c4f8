import type { ReactNode } from 'react';

export interface Column<Item> {
  label: string;
  cell(item: Item): ReactNode;
  /** Its share of the width; 1 unless given. */
  flex?: number;
  /** Right-aligned, with digits of one width. */
  isFigure?: boolean;
}

export const narrowestWidth = <Item>({
  flex = 1,
  isFigure,
}: Column<Item>): number => Math.min(160, flex * (isFigure ? 128 : 104));
