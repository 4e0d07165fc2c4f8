import Big from 'big.js';
import type { ImportedItem } from '../../../core/contracts/boqImport';
import { larger } from '../../../core/domain/decimal';
import type { Fault } from '../../shared/sheets/tableSpec';
import { LONGEST, type BoqRow } from './boqTable';
import { kindOf, unlessZero } from './rowKind';

export function amountDoubt(
  { values, faults }: BoqRow,
  { plannedQty, rate }: ImportedItem,
): Fault | undefined {
  const amount = unlessZero(values.amount);
  if (!amount) {
    return faults.amount;
  }
  if (!plannedQty || !rate) {
    return { code: 'amountWithoutPrice', params: { amount } };
  }
  const product = Big(plannedQty).times(rate);
  // Bills round their lines to whole units, and print rates shorter than they hold them.
  const isClose = product
    .minus(amount)
    .abs()
    .lte(larger('1', product.times('0.001')));
  return isClose
    ? undefined
    : {
        code: 'amountDiffers',
        params: { amount, product: product.round(3).toFixed() },
      };
}

export function wordingDoubt({ values }: BoqRow): Fault | undefined {
  if (!values.description) {
    return { code: 'descriptionBorrowed' };
  }
  const key = (['description', 'code'] as const).find(
    each => (values[each]?.length ?? 0) > LONGEST[each],
  );
  return key && { code: 'textShortened', params: { limit: LONGEST[key] } };
}

/** Lines of text whose amount is not the sum of the items after them, and so is missing from the total. */
export function amountsAlone(rows: readonly BoqRow[]): Set<BoqRow> {
  let running = Big(0);
  const reached = new Set<string>();
  const awaited = new Map<BoqRow, Big>();
  for (const row of rows) {
    const amount = unlessZero(row.values.amount);
    if (amount && kindOf(row) === 'item') {
      running = running.plus(amount);
      reached.add(running.toFixed(0));
    } else if (amount && kindOf(row) === 'text') {
      awaited.set(row, running.plus(amount));
    }
  }
  return new Set(
    [...awaited]
      .filter(
        ([, total]) =>
          ![-1, 0, 1].some(rounding =>
            reached.has(total.plus(rounding).toFixed(0)),
          ),
      )
      .map(([row]) => row),
  );
}

const shapeOfCode = ({ texts }: BoqRow): string =>
  texts.code.replace(/\d+/g, '0').replace(/\p{L}+/gu, 'a');

/** A heading may carry its section's total; a lump sum is numbered like the item after it. */
export const isLumpSum = (row: BoqRow, next: BoqRow): boolean =>
  unlessZero(row.values.amount) !== null &&
  row.texts.code !== '' &&
  shapeOfCode(row) === shapeOfCode(next);
