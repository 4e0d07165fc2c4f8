import Big from 'big.js';
import { larger, smaller, type Decimal } from './decimal';
import { groupBy } from './groupBy';
import {
  effectOnBalance,
  isAdvanceTiming,
  type Figure,
  type Standing,
} from './ledger';
import { totalOf } from './money';

/** In the order that they are best cleared. */
export const CLOSE_OUT_CHECKS = [
  'notes',
  'handover',
  'stock',
  'unbilled',
  'onAccount',
  'wages',
  'approvals',
  'advances',
  'retention',
  'balances',
] as const;
export type CloseOutCheck = (typeof CLOSE_OUT_CHECKS)[number];

/** An advance that has fallen due is already in the balance, so it is still out only while the party owes. */
export const advanceStillOut = (
  outstanding: Big,
  { balance, advanceNotYetDue }: Standing,
): Big =>
  smaller(outstanding, larger(Big(balance).neg(), '0').plus(advanceNotYetDue));

export const ACCOUNT_HEADS = [
  'bill',
  'changeOrder',
  'payroll',
  'tax',
  'withholding',
  'debitNote',
  'penalty',
  'advance',
  'payout',
] as const;
type AccountHead = (typeof ACCOUNT_HEADS)[number];

/**
 * A party's entries under the heads of a final account, each signed as it moves the balance.
 * Retention and instalments only time a payment, so they are left out, and the lines add up to `finalAccountOf`.
 */
export function accountLinesOf(
  figures: readonly Figure[],
  currency: string,
): { head: AccountHead; amount: Decimal }[] {
  const byHead = groupBy(
    figures.filter(figure => !isAdvanceTiming(figure)),
    ({ kind, purpose }) =>
      purpose === 'tax' || purpose === 'withholding' ? purpose : kind,
  );
  return ACCOUNT_HEADS.flatMap(head => {
    const under = byHead.get(head);
    return under
      ? { head, amount: totalOf(under.map(effectOnBalance), currency) }
      : [];
  });
}
