import Big from 'big.js';
import {
  outstandingOf,
  planRecovery,
  type OpenAdvance,
  type RecoveryPlan,
} from './advances';
import { larger, smaller, sum, type Decimal } from './decimal';
import { percentOf, toMoney } from './money';
import { ADMINS } from './roles';
import type { Workflow } from './workflow';

export const PAYOUT_STATES = [
  'pending',
  'processing',
  'paid',
  'failed',
] as const;
export type PayoutState = (typeof PAYOUT_STATES)[number];

/** A payout in these states holds its amount back from every other. */
export const IN_FLIGHT: readonly PayoutState[] = ['pending', 'processing'];

export const OUTCOMES = ['paid', 'failed'] as const;
export type Outcome = (typeof OUTCOMES)[number];

export const BY_HAND = ['cash', 'cheque'] as const;
export const PAYOUT_METHODS = ['bank', ...BY_HAND] as const;
export type PayoutMethod = (typeof PAYOUT_METHODS)[number];

export const QUOTE_MINUTES = 10;

export const PAYOUT_WORKFLOW: Workflow<PayoutState, Outcome | 'cancel'> = {
  cancel: { from: ['pending'], to: 'failed', roles: ADMINS },
  paid: { from: IN_FLIGHT, to: 'paid', roles: ADMINS },
  failed: { from: IN_FLIGHT, to: 'failed', roles: ADMINS },
};

export function feeFor(
  amount: Decimal,
  schedule: { flat: Decimal; pct: Decimal; cap: Decimal | null } | null,
  currency: string,
): Decimal {
  if (!schedule) {
    return toMoney('0', currency);
  }
  const { flat, pct, cap } = schedule;
  const fee = Big(flat).plus(percentOf(amount, pct, currency));
  return toMoney(smaller(fee, cap ?? fee), currency);
}

/** The most that can be paid: a debt on another project counts too. */
export const payableOf = (
  onProject: Decimal,
  companyWide: Decimal,
  currency: string,
): Decimal => toMoney(larger(smaller(onProject, companyWide), '0'), currency);

/** What is no longer payable of a worker's net is set off, not paid. */
export function splitNet(
  net: Decimal,
  payable: Decimal,
  currency: string,
): { amount: Decimal; setOff: Decimal } {
  const amount = smaller(net, payable);
  return {
    amount: toMoney(amount, currency),
    setOff: toMoney(Big(net).minus(amount), currency),
  };
}

/**
 * An advance that a set-off has covered counts as recovered, or the next run would take it again.
 * What still shows as a debt in `available` has not been covered.
 */
export function planSetOff(
  advances: readonly OpenAdvance[],
  { setOff, available }: { setOff: Decimal; available: Decimal },
  currency: string,
): RecoveryPlan {
  const due = advances.map(advance => ({
    ...advance,
    amount: Big(advance.amount).minus(advance.notYetDue).toFixed(),
    notYetDue: '0',
  }));
  const covered = sum(due.map(outstandingOf)).plus(smaller(available, '0'));
  return planRecovery(
    due,
    { earned: smaller(setOff, covered).toFixed() },
    currency,
  );
}

export interface EntryPart {
  entryId: string;
  amount: Decimal;
}

/**
 * Spreads a payment over the unpaid entries, given oldest first. What they add up to beyond
 * `available` went to advances and charges, which took the oldest first too.
 */
export function applyOldestFirst(
  amount: Decimal,
  unpaid: readonly EntryPart[],
  available: Decimal,
  currency: string,
): EntryPart[] {
  const from = sum(unpaid.map(entry => entry.amount)).minus(available);
  const to = from.plus(amount);
  let reached = Big(0);
  return unpaid.flatMap(entry => {
    const start = larger(reached, from);
    reached = reached.plus(entry.amount);
    const part = smaller(reached, to).minus(start);
    return part.gt(0)
      ? { entryId: entry.entryId, amount: toMoney(part, currency) }
      : [];
  });
}
