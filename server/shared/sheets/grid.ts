import Big from 'big.js';
import { IMPORT_LIMITS } from '../../../core/contracts/sheets';
import { Refusal } from '../../../core/domain/refusal';

/** Text is trimmed and never empty. A spreadsheet's error is its text, such as `#REF!`. */
export type Cell = string | number | Date | null;
export type Row = readonly Cell[];

export interface Grid {
  /** Null for CSV. */
  name: string | null;
  rows: readonly Row[];
  /** What stood between the cells of a CSV file. */
  separator?: string;
  /** It is longer than the limit, and only its top was read. */
  isCutShort?: boolean;
}

export const LAST_ROW = IMPORT_LIMITS.headerRow + IMPORT_LIMITS.rows;

/** Stands for a formula that was saved without its result. */
export const NO_RESULT = '#NO_RESULT!';

export const tooManyRows = (): Refusal =>
  new Refusal('tooManySheetRows', {
    status: 413,
    params: { limit: IMPORT_LIMITS.rows },
  });

const INVISIBLE = /[^\P{Cc}\t\n]|[\p{Cs}\u200B\u200E\u200F\uFEFF]/gu;
const PADDING = /[^\S\n]{2,}|[^\S\n ]/g;

export function toCell(value: unknown): Cell {
  if (value === null || Number.isFinite(value)) {
    return value as number | null;
  }
  if (value instanceof Date && !Number.isNaN(value.getTime())) {
    return value;
  }
  return (
    String(value)
      .replace(INVISIBLE, '')
      .replace(PADDING, ' ')
      .trim()
      .normalize() || null
  );
}

export function textOf(cell: Cell | undefined): string {
  if (typeof cell === 'number') {
    // A spreadsheet shows 15 digits; the rest is binary noise.
    return Big(cell.toPrecision(15)).toFixed();
  }
  return cell instanceof Date ? cell.toISOString().slice(0, 10) : (cell ?? '');
}

export const isBlankRow = (row: Row): boolean =>
  row.every(cell => cell === null);

export const widthOf = (rows: readonly Row[]): number =>
  rows.reduce((widest, row) => Math.max(widest, row.length), 0);

/** The cells of some columns that hold something. */
export const filledCells = (
  rows: readonly Row[],
  columns: readonly number[],
): NonNullable<Cell>[] =>
  rows.flatMap(row => columns.flatMap(column => row[column] ?? []));

export const letterOf = (column: number): string =>
  (column < 26 ? '' : letterOf(Math.floor(column / 26) - 1)) +
  String.fromCharCode(65 + (column % 26));

export const columnOf = (letters: string): number =>
  [...letters].reduce(
    (sum, letter) => sum * 26 + letter.charCodeAt(0) - 64,
    0,
  ) - 1;

export const shorten = (text: string, length: number): string =>
  text.length > length
    ? `${text.slice(0, length - 1).replace(/\p{Cs}$/u, '')}…`
    : text;
