import { IMPORT_LIMITS } from '../../../core/contracts/sheets';
import { isBlankRow, textOf, widthOf, type Row } from './grid';
import { ONLY_TOTAL } from './headerWords';
import { isNumber } from './numbers';
import { isErrorText } from './readCell';
import type { TableSpec } from './tableSpec';
import { createTitleMatcher, NEARLY_EXACT, type TitleMatcher } from './titles';

/** Columns farther right are read only when the user names them. */
export const SEARCHED_COLUMNS = 100;

export interface Header {
  /** Its first and last row, counted from 1; both 0 if there is none. */
  row: number;
  lastRow: number;
  titles: string[];
  /** For each of the sheet's columns, the keys that its title names. */
  matches: Map<string, number>[];
  score: number;
}

function toHeader(
  row: number,
  lastRow: number,
  titles: string[],
  match: TitleMatcher,
): Header {
  const matches = titles.map(match);
  const bestByKey = new Map<string, number>();
  for (const keys of matches) {
    for (const [key, score] of keys) {
      bestByKey.set(key, Math.max(bestByKey.get(key) ?? 0, score / keys.size));
    }
  }
  const score = [...bestByKey.values()].reduce((sum, each) => sum + each, 0);
  return { row, lastRow, titles, matches, score };
}

/** A merged cell holds its text at the left, and spans the titles under it. */
function stackTitles(upper: Row, lower: Row): string[] {
  let span = '';
  return Array.from({ length: widthOf([upper, lower]) }, (_, column) => {
    const below = textOf(lower[column]);
    span = textOf(upper[column]) || (below && span);
    return `${span} ${below}`.trim();
  });
}

const isAllWords = (row: Row): boolean =>
  !isBlankRow(row) &&
  row.every(
    cell =>
      cell === null ||
      (typeof cell === 'string' && !isNumber(cell) && !isErrorText(cell)),
  );

const rowAt = (rows: readonly Row[], row: number): Row =>
  rows[row - 1]?.slice(0, SEARCHED_COLUMNS) ?? [];

function headerAt(
  rows: readonly Row[],
  row: number,
  spec: TableSpec,
  match: TitleMatcher,
): Header {
  const [upper, lower] = [rowAt(rows, row), rowAt(rows, row + 1)];
  const single = toHeader(row, row, upper.map(textOf), match);
  if (single.score === 0 || !isAllWords(lower)) {
    return single;
  }
  const double = toHeader(row, row + 1, stackTitles(upper, lower), match);
  const textColumns = single.matches.flatMap((keys, column) =>
    [...keys.keys()].some(key => spec.columns[key]?.kind === 'text')
      ? column
      : [],
  );
  const isMergedDown =
    textColumns.length > 0 &&
    textColumns.every(column => !lower[column]) &&
    !lower[upper.findIndex(cell => cell !== null)];
  return isMergedDown || double.score > single.score + 0.5 ? double : single;
}

/** Without a known title, the header is the last full row of words above the first row of figures. */
function headerRowByShape(rows: readonly Row[]): number {
  const firstFigures = rows.findIndex(row => row.filter(isNumber).length > 1);
  return (
    rows
      .slice(0, Math.max(firstFigures, 0))
      .findLastIndex(row => isAllWords(row) && row.filter(Boolean).length > 2) +
    1
  );
}

/** A bare "Total" to the left of the rates adds up quantities, not amounts. */
function withTotalQuantity(header: Header, { product }: TableSpec): Header {
  if (!product) {
    return header;
  }
  const [quantity, rate] = product;
  const firstRate = header.matches.findIndex(keys => keys.has(rate));
  const matches = header.matches.map((keys, place) =>
    place < firstRate && ONLY_TOTAL.test(header.titles[place] ?? '')
      ? new Map([[quantity, NEARLY_EXACT]])
      : keys,
  );
  return { ...header, matches };
}

export function findHeader(
  rows: readonly Row[],
  spec: TableSpec,
  givenRow?: number | null,
): Header {
  const match = createTitleMatcher(spec);
  const at = (row: number): Header =>
    withTotalQuantity(headerAt(rows, row, spec, match), spec);
  if (typeof givenRow === 'number') {
    return at(givenRow);
  }
  const top = rows
    .slice(0, IMPORT_LIMITS.headerRow)
    .map((_, index) => rowAt(rows, index + 1));
  const fewestTitles = Math.min(2, widthOf(top));
  const [best] = top
    .map((_, index) => at(index + 1))
    .filter(({ matches, titles }) => {
      const known = matches.filter(keys => keys.size > 0).length;
      return known >= fewestTitles && (known > 2 || !titles.some(isNumber));
    })
    // Rounded, so that of two headers that differ only in wording the first wins.
    .sort((a, b) => Math.round(b.score) - Math.round(a.score));
  return best ?? at(headerRowByShape(top));
}

/** A bill prints its header again for each part, and not always with the very same words. */
export const repeatsTitles = (row: Row, { titles }: Header): boolean =>
  titles.filter((title, place) => {
    const cell = row[place];
    return (
      typeof cell === 'string' &&
      cell.length > 2 &&
      title.toLowerCase().startsWith(cell.toLowerCase())
    );
  }).length > 2 && !row.slice(0, titles.length).some(isNumber);
