import Big from 'big.js';
import { isUndecided, type ApprovalState } from './approval';
import { larger, toQuantity, type Decimal } from './decimal';
import { totalOf } from './money';

/** A lump sum posts to the ledger and is never billed. A variation changes quantities and is paid through bills. */
export const CHANGE_SORTS = ['lumpSum', 'variation'] as const;
export type ChangeSort = (typeof CHANGE_SORTS)[number];

interface Change {
  state: ApprovalState;
  amount: Decimal;
  extraDays: number;
}

interface Effect {
  count: number;
  amount: Decimal;
  extraDays: number;
}

/** What change orders have done to cost and end date, and what those that wait would do. */
export function effectOfChanges(
  changes: readonly Change[],
  currency: string,
): Record<'approved' | 'waiting', Effect> {
  const addUp = (some: Change[]): Effect => ({
    count: some.length,
    amount: totalOf(
      some.map(change => change.amount),
      currency,
    ),
    extraDays: some.reduce((days, change) => days + change.extraDays, 0),
  });
  return {
    approved: addUp(
      changes.filter(({ state }) => state === 'approved' || state === 'posted'),
    ),
    waiting: addUp(changes.filter(isUndecided)),
  };
}

/** Orders may exceed the BOQ, so an omission stops at zero there. A rate-only item gets its first quantity from an addition. */
export const variedPlannedQty = (
  plannedQty: Decimal | null,
  change: Decimal,
): Decimal | null =>
  plannedQty === null && Big(change).lt(0)
    ? null
    : toQuantity(larger(Big(plannedQty ?? 0).plus(change), '0'));
