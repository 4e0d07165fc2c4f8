import Big from 'big.js';
import type { Decimal } from '../../../core/domain/decimal';
import { CURRENCIES } from '../../../core/domain/money';
import {
  readTypedNumber,
  type DecimalMark,
} from '../../../core/domain/typedNumber';
import type { Cell, Row } from './grid';

const LONGEST_NUMBER = 60;

const CURRENCY = `(?:[A-Z]{0,2}\\p{Sc}|R[sSp]\\.?|रु\\.?|kr\\.?|zł|K[sS]hs?\\.?|${[...CURRENCIES.keys()].join('|')})`;
const CURRENCY_BEFORE = new RegExp(`^([-−+(]?)\\s*${CURRENCY}\\s*`, 'u');
const CURRENCY_AFTER = new RegExp(`\\s*(?:${CURRENCY}|/[-=])(\\)?)$`, 'u');

const withoutCurrency = (text: string): string =>
  /^[\d.,]*$/.test(text) || text.length > LONGEST_NUMBER
    ? text
    : text.replace(CURRENCY_BEFORE, '$1').replace(CURRENCY_AFTER, '$1');

/** A dash, or a currency with no figure, as accountants write "nothing". */
export const isNoNumber = (text: string): boolean =>
  /^[-–—]*$/.test(withoutCurrency(text));

/** A cell's exact number, or null if it is anything else. */
export function readNumber(
  cell: Cell | undefined,
  mark: DecimalMark,
): Decimal | null {
  if (typeof cell === 'number') {
    return Big(cell.toPrecision(15)).toFixed();
  }
  if (typeof cell !== 'string' || cell.length > LONGEST_NUMBER) {
    return null;
  }
  const [, digits = '', exponent = '0'] =
    /^(.*?)(?:e([+-]\d{1,2}))?$/is.exec(
      withoutCurrency(cell.replace(/^'/, '')).replace(
        /^\((.+)\)$|^(.*\d)-$/,
        '-$1$2',
      ),
    ) ?? [];
  const value = readTypedNumber(digits, mark);
  return value && Big(`${value}e${exponent}`).toFixed();
}

export const isNumber = (cell: Cell | undefined): boolean =>
  (readNumber(cell, '.') ?? readNumber(cell, ',')) !== null;

/** Each row's sum of some columns, as floats: for weighing evidence, never for values. */
export const roughSums = (
  rows: readonly Row[],
  columns: readonly number[],
  mark: DecimalMark,
): number[] =>
  rows.map(row =>
    columns.reduce(
      (sum, column) => sum + Number(readNumber(row[column], mark)),
      0,
    ),
  );

/** In how many rows the first series times the second is about the third. */
export const countProducts = ([
  left = [],
  right = [],
  results = [],
]: number[][]): number =>
  results.filter(
    (result, row) =>
      Math.abs((left[row] ?? 0) * (right[row] ?? 0) - result) <
      Math.abs(result) * 0.005,
  ).length;
