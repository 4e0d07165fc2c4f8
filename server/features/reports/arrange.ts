import Big from 'big.js';
import type { Cell, TableLine } from '../../../core/contracts/table';
import { toQuantity } from '../../../core/domain/decimal';
import { toMoney } from '../../../core/domain/money';
import { daysWorked } from '../../../core/domain/payroll';
import {
  COLUMNS,
  hasValue,
  MARKS,
  type ColumnKey,
  type ReportRow,
  type ValueKey,
} from '../../../core/domain/reportColumns';
import type { Layout } from '../../../core/domain/reportLayout';
import { isFigure } from '../../../core/domain/table';

export type Batches<Item> = AsyncIterable<Item[]> | Iterable<Item[]>;

export interface Arrangement extends Layout {
  /** The column that each cell comes from: `marks` once for each day, and no `photos`. */
  cellKeys: ColumnKey[];
  currency: string;
  headingOf(value: Cell): string;
  totalOf(heading?: string): string;
}

const collator = new Intl.Collator('en', {
  numeric: true,
  sensitivity: 'base',
});

/** Each row's place by one column, found by sorting its distinct values once. Blanks come last either way. */
function ranking(
  rows: ReportRow[],
  key: ValueKey | null,
  sign: number,
): (row: ReportRow) => number {
  if (!key) {
    return () => 0;
  }
  const compare = isFigure(COLUMNS[key].kind)
    ? (a: string, b: string): number => Number(a) - Number(b) || Big(a).cmp(b)
    : collator.compare;
  const values = [...new Set(rows.flatMap(row => row[key] || []))].sort(
    compare,
  );
  const places = new Map(values.map((value, at) => [value, sign * at]));
  return row => places.get(row[key] ?? '') ?? values.length;
}

/** A row in words, with the id or key that tells its group from one of the same name. */
export interface WordedRow extends ReportRow {
  group: string;
}

export function inOrder(
  rows: WordedRow[],
  { groupBy, sortBy, isDescending }: Layout,
): WordedRow[] {
  const sign = isDescending ? -1 : 1;
  const outerOf = ranking(rows, groupBy, groupBy === sortBy ? sign : 1);
  const innerOf = ranking(rows, sortBy, sign);
  return rows
    .map(row => ({ row, outer: outerOf(row), inner: innerOf(row) }))
    .sort(
      (a, b) =>
        a.outer - b.outer ||
        Number(a.row.group > b.row.group) - Number(a.row.group < b.row.group) ||
        a.inner - b.inner,
    )
    .map(({ row }) => row);
}

function startSums({ cellKeys, totals, currency }: Arrangement): {
  add(cells: Cell[]): void;
  cells(): Cell[];
} {
  const sums = cellKeys.map(key => (totals.includes(key) ? Big(0) : null));
  // Most of a muster roll is marks, which are quicker to count than to add.
  const tallies = cellKeys.map(() => ({ present: 0, half: 0 }));
  return {
    add: cells =>
      cells.forEach((cell, at) => {
        if (!sums[at] || !cell || cell === MARKS.absent) {
          return;
        }
        if (cell === MARKS.present) {
          tallies[at]!.present++;
        } else if (cell === MARKS.half) {
          tallies[at]!.half++;
        } else {
          sums[at] = sums[at].plus(cell);
        }
      }),
    cells: () =>
      cellKeys.map((key, at) => {
        const sum = sums[at]?.plus(daysWorked(tallies[at]!)) ?? null;
        const isMoney = COLUMNS[key].kind === 'money';
        return sum && (isMoney ? toMoney(sum, currency) : toQuantity(sum));
      }),
  };
}

function lineOf(row: ReportRow, { columns }: Layout): TableLine {
  const cells: Cell[] = [];
  for (const key of columns) {
    if (key === 'marks') {
      cells.push(...(row.marks ?? []));
    } else if (key !== 'photos') {
      cells.push((hasValue(key) && row[key]) || null);
    }
  }
  return columns.includes('photos')
    ? { cells, photoIds: row.photos }
    : { cells };
}

/** Every format draws these lines, so all of them give the same totals. */
export async function* arrange(
  batches: Batches<WordedRow>,
  arrangement: Arrangement,
): AsyncGenerator<TableLine[]> {
  const { groupBy, totals, isSummary, cellKeys, headingOf, totalOf } =
    arrangement;
  const overall = startSums(arrangement);
  let open: { first: WordedRow; sums: typeof overall } | undefined;
  let hasRows = false;

  const closing = (): TableLine[] => {
    if (!open || !groupBy || totals.length === 0) {
      return [];
    }
    const value = open.first[groupBy] || null;
    const cells = open.sums.cells();
    return isSummary
      ? [
          {
            cells: cells.with(cellKeys.indexOf(groupBy), value),
            label: value ? undefined : headingOf(null),
          },
        ]
      : [{ role: 'subtotal', label: totalOf(headingOf(value)), cells }];
  };

  for await (const rows of batches) {
    const lines: TableLine[] = [];
    for (const row of rows) {
      if (groupBy && row.group !== open?.first.group) {
        lines.push(...closing());
        open = { first: row, sums: startSums(arrangement) };
        if (!isSummary) {
          const label = headingOf(row[groupBy] ?? null);
          lines.push({
            role: 'heading',
            label,
            cells: cellKeys.map(() => null),
          });
        }
      }
      const line = lineOf(row, arrangement);
      overall.add(line.cells);
      open?.sums.add(line.cells);
      hasRows = true;
      if (!isSummary) {
        lines.push(line);
      }
    }
    yield lines;
  }
  if (hasRows && totals.length > 0) {
    yield [
      ...closing(),
      { role: 'total', label: totalOf(), cells: overall.cells() },
    ];
  }
}
