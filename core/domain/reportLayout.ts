import Big from 'big.js';
import type { ParseKeys } from 'i18next';
import {
  COLUMNS,
  hasValue,
  type ColumnKey,
  type ReportRow,
  type ValueKey,
} from './reportColumns';
import { columnsFor, REPORT_SOURCES, type ReportKey } from './reportSources';
import type { Role } from './roles';
import { isFigure } from './table';

export const FILTER_TESTS = [
  'contains',
  'is',
  'isNot',
  'atLeast',
  'atMost',
] as const;
export type FilterTest = (typeof FILTER_TESTS)[number];

export interface Filter {
  column: ValueKey;
  test: FilterTest;
  value: string;
}

/** What a template makes of its source's rows. */
export interface Layout {
  source: ReportKey;
  columns: ColumnKey[];
  filters: Filter[];
  groupBy: ValueKey | null;
  totals: ColumnKey[];
  sortBy: ValueKey | null;
  isDescending: boolean;
  /** Shows each group's totals without its rows. */
  isSummary: boolean;
}

export function builtInLayout(source: ReportKey): Layout {
  const { columns, totals, groupBy = null } = REPORT_SOURCES[source];
  return {
    source,
    columns,
    totals,
    groupBy,
    filters: [],
    sortBy: null,
    isDescending: false,
    isSummary: false,
  };
}

/** The columns that decide which rows show, and where. */
export const steeringColumns = ({
  filters,
  groupBy,
  sortBy,
}: Layout): ValueKey[] =>
  [...filters.map(filter => filter.column), groupBy, sortBy].filter(
    key => key !== null,
  );

/** A column that is not the role's is left out. If it steers the rows it would still tell, so the template is not theirs. */
export function maySee(role: Role, layout: Layout & { id?: string }): boolean {
  const allowed = columnsFor(role, layout.source);
  return (
    // A saved template's name and filters can speak of other parties.
    !(layout.id && role === 'contractor') &&
    layout.columns.some(key => hasValue(key) && allowed.includes(key)) &&
    steeringColumns(layout).every(key => allowed.includes(key))
  );
}

export function layoutFor(role: Role, layout: Layout): Layout {
  const allowed = columnsFor(role, layout.source);
  const totals = layout.totals.filter(key => allowed.includes(key));
  return {
    ...layout,
    totals,
    columns: layout.columns.filter(key => allowed.includes(key)),
    isSummary: layout.isSummary && totals.length > 0,
  };
}

export function testsFor(column: ValueKey): FilterTest[] {
  const { kind } = COLUMNS[column];
  if (kind === 'party' || kind === 'choice') {
    return ['is', 'isNot'];
  }
  return kind === 'text'
    ? ['contains', 'is', 'isNot']
    : ['atLeast', 'atMost', 'is', 'isNot'];
}

export const testLabelOf = (column: ValueKey, test: FilterTest): ParseKeys =>
  (test === 'atLeast' || test === 'atMost') && !isFigure(COLUMNS[column].kind)
    ? `reportTemplates.dateTests.${test}`
    : `reportTemplates.tests.${test}`;

function meets(row: ReportRow, { column, test, value }: Filter): boolean {
  const cell = row[column];
  if (!cell) {
    return test === 'isNot';
  }
  const { kind } = COLUMNS[column];
  const plain = (text: string): string =>
    kind === 'month' ? text.slice(0, 7) : text.normalize().toLowerCase();
  const [mine, wanted] = [plain(cell), plain(value)];
  const order = isFigure(kind)
    ? Big(cell).cmp(value)
    : Number(mine > wanted) - Number(mine < wanted);
  return {
    contains: mine.includes(wanted),
    is: order === 0,
    isNot: order !== 0,
    atLeast: order >= 0,
    atMost: order <= 0,
  }[test];
}

export const meetsAll = (row: ReportRow, filters: Filter[]): boolean =>
  filters.every(filter => meets(row, filter));
