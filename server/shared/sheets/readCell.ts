import Big from 'big.js';
import type { SheetLayout } from '../../../core/contracts/sheets';
import { sum, toQuantity } from '../../../core/domain/decimal';
import type { ProblemCode } from '../../../core/locales/catalogue';
import { readDay } from './days';
import {
  letterOf,
  NO_RESULT,
  shorten,
  textOf,
  type Cell,
  type Row,
} from './grid';
import { isNoNumber, readNumber } from './numbers';
import type { ColumnSpec, Fault } from './tableSpec';

export type Spelling = Pick<SheetLayout, 'decimalMark' | 'dateOrder'>;
type Reading = string | null | { code: ProblemCode };

const USUAL_TEXT_LENGTH = 200;
const LARGEST_NUMBER = '1e15';

export const isErrorText = (text: string): boolean =>
  /^(#[¡¿]?[\p{Lu}_/0]+[!?]|#N\/[AD]|#{3,}|Err:\d{3})$/u.test(text);

function readDayCell(cell: Cell, { dateOrder }: Spelling): Reading {
  const day = readDay(cell, dateOrder ?? 'dayFirst');
  const other = dateOrder ? day : readDay(cell, 'monthFirst');
  return day && other && day !== other
    ? { code: 'cellAmbiguousDate' }
    : (day ?? other ?? { code: 'cellNotADate' });
}

function readOne(cell: Cell, column: ColumnSpec, spelling: Spelling): Reading {
  const text = textOf(cell);
  if (/^[-–—]*$/.test(text) || column.blankWords?.test(text)) {
    return null;
  }
  if (isErrorText(text)) {
    return { code: text === NO_RESULT ? 'cellNotCalculated' : 'cellError' };
  }
  switch (column.kind) {
    case 'text':
      return text.length > (column.maxLength ?? USUAL_TEXT_LENGTH)
        ? { code: 'cellTooLong' }
        : text.replaceAll('\n', column.hasLines ? '\n' : ' ');
    case 'day':
      return readDayCell(cell, spelling);
    case 'decimal':
      return (
        readNumber(cell, spelling.decimalMark) ??
        (isNoNumber(text) ? null : { code: 'cellNotANumber' })
      );
  }
}

/** One value of a row, null if it is blank, or why it can't be read. Only decimals have several places. */
export function readCell(
  row: Row,
  places: readonly number[],
  column: ColumnSpec,
  spelling: Spelling,
): string | null | Fault {
  const fault = (code: ProblemCode, at: readonly number[]): Fault => ({
    code,
    params: {
      column: at.map(letterOf).join('+'),
      value: shorten(at.map(place => textOf(row[place])).join(' + '), 40),
      limit: column.maxLength ?? USUAL_TEXT_LENGTH,
    },
  });
  const values: string[] = [];
  for (const place of places) {
    const reading = readOne(row[place] ?? null, column, spelling);
    if (typeof reading === 'string') {
      values.push(reading);
    } else if (reading) {
      return fault(reading.code, [place]);
    }
  }
  if (column.kind !== 'decimal' || values.length === 0) {
    return values[0] ?? null;
  }
  const total = toQuantity(sum(values));
  if (Big(total).abs().gte(LARGEST_NUMBER)) {
    return fault('cellTooLarge', places);
  }
  return Big(total).lt(0) && !column.isSigned
    ? fault('cellNegative', places)
    : total;
}
