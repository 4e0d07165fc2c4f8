import type { RowProblem, SheetLayout } from '../../../core/contracts/sheets';
import type { ProblemCode } from '../../../core/locales/catalogue';

export interface ColumnSpec {
  kind: 'text' | 'decimal' | 'day';
  /** Titles that people give this column, likeliest first. Case, accents and punctuation don't count. */
  headers: readonly string[];
  isRequired?: boolean;
  /** For text; 200 unless given. */
  maxLength?: number;
  /** For text whose line breaks are kept. */
  hasLines?: boolean;
  /** For decimals, which are otherwise 0 or more. */
  isSigned?: boolean;
  /** Words that mean "no value" here, beyond a dash. */
  blankWords?: RegExp;
  /** Typical values, by which the column is known when it has no title. */
  typicalValues?: RegExp;
  /** Words in the titles of columns that add up to this one, such as supply and installation. */
  parts?: readonly string[];
}

export type Columns = Record<string, ColumnSpec>;

export interface TableSpec<Of extends Columns = Columns> {
  columns: Of;
  /** Three keys of `columns`: the first times the second is the third. Helps to find them. */
  product?: readonly [string, string, string];
}

/** For each key of a spec, the sheet's columns that hold it, counted from 0. */
export type ColumnMap = Record<string, readonly number[]>;

export interface Fault {
  code: ProblemCode;
  params?: Record<string, string | number>;
}

/** A row's problem before it is put into the reader's language. */
export type Finding = Fault & Pick<RowProblem, 'row' | 'outcome' | 'excerpt'>;

export interface TableRow<Of extends Columns = Columns> {
  /** As the spreadsheet numbers it. */
  row: number;
  excerpt: string;
  /** Text, a Decimal or a Day. Null where the cell is blank or has a fault. */
  values: Record<keyof Of, string | null>;
  /** Each cell as it was written. */
  texts: Record<keyof Of, string>;
  faults: Partial<Record<keyof Of, Fault>>;
}

export interface Table<Of extends Columns = Columns> {
  layout: SheetLayout;
  rows: TableRow<Of>[];
  findings: Finding[];
}

export const findingAt = (
  { row, excerpt }: Pick<TableRow, 'row' | 'excerpt'>,
  outcome: Finding['outcome'],
  fault: Fault,
): Finding => ({ row, excerpt, outcome, ...fault });
