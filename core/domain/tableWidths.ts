import type { ValueKind } from '../contracts/table';

interface Need {
  kind: ValueKind;
  least: number;
  /** The width at which nothing in the column wraps. */
  most: number;
}

export const totalWidth = (columns: { width: number }[]): number =>
  columns.reduce((sum, { width }) => sum + width, 0);

/** Each column gets its least, even if that overruns the room. What is left goes first to those that would wrap. */
export function shareWidth<Column extends Need>(
  columns: Column[],
  room: number,
): (Column & { width: number })[] {
  const day = Math.max(
    ...columns.map(({ kind, least }) => (kind === 'mark' ? least : 0)),
  );
  const narrowest = columns.map(column =>
    column.kind === 'mark'
      ? { ...column, width: day, most: day }
      : { ...column, width: column.least },
  );
  const wanted = narrowest.reduce(
    (sum, { most, width }) => sum + most - width,
    0,
  );
  const spare = Math.max(0, room - totalWidth(narrowest));
  const granted = wanted > spare ? spare / wanted : 1;
  const extra = Math.max(0, spare - wanted) / columns.length;
  return narrowest.map(column => ({
    ...column,
    width: column.width + (column.most - column.width) * granted + extra,
  }));
}
