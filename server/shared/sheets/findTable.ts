import type { SheetOptions } from '../../../core/contracts/sheets';
import { Refusal } from '../../../core/domain/refusal';
import type { Evidence } from './candidates';
import { findColumns, type ColumnsFound } from './findColumns';
import { findHeader, repeatsTitles } from './findHeader';
import { filledCells, isBlankRow, type Grid } from './grid';
import type { TableSpec } from './tableSpec';

const SAMPLE_ROWS = 200;
const SEARCHED_SHEETS = 30;

export type TableFound = Evidence & ColumnsFound & { grid: Grid };

function findIn(
  grid: Grid,
  spec: TableSpec,
  options: SheetOptions,
): TableFound {
  const header = findHeader(grid.rows, spec, options.headerRow);
  const body = grid.rows
    .slice(header.lastRow)
    .filter(row => !isBlankRow(row) && !repeatsTitles(row, header));
  const step = Math.max(1, body.length / SAMPLE_ROWS);
  const sample = body.filter((_, index) => index < 20 || index % step < 1);
  const evidence = { header, sample };
  return { grid, ...evidence, ...findColumns(spec, evidence, options.columns) };
}

/** Summaries and blank forms have titles too, but leave the columns under them empty. */
const filledColumns = (
  { map, sample, header }: TableFound,
  spec: TableSpec,
): number =>
  Object.entries(map)
    .filter(([, places]) => filledCells(sample, places).some(Boolean))
    .reduce(
      (sum, [key, [place = 0]]) =>
        sum +
        (header.matches[place]?.has(key) || spec.columns[key]?.typicalValues
          ? 1
          : 0.6),
      0,
    );

function chooseGrid(
  grids: Grid[],
  spec: TableSpec,
  { sheet }: SheetOptions,
): Grid | undefined {
  if (sheet && grids[0]?.name !== null) {
    const plain = (name: string | null): string | undefined =>
      name?.trim().toLowerCase();
    return (
      grids.find(({ name }) => name === sheet) ??
      grids.find(({ name }) => plain(name) === plain(sheet))
    );
  }
  if (grids.length === 1) {
    return grids[0];
  }
  const scores = grids
    .slice(0, SEARCHED_SHEETS)
    .map(grid => filledColumns(findIn(grid, spec, {}), spec));
  return grids[scores.findIndex(score => score > Math.max(...scores) - 0.1)];
}

export function findTable(
  grids: Grid[],
  spec: TableSpec,
  options: SheetOptions,
): TableFound {
  const grid = chooseGrid(grids, spec, options);
  if (!grid) {
    throw new Refusal('sheetNotFound', {
      params: {
        sheet: options.sheet ?? '',
        sheets: grids.map(({ name }) => name).join(', '),
      },
    });
  }
  return findIn(grid, spec, options);
}
