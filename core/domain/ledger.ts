import Big from 'big.js';
import type { Decimal, Numeric } from './decimal';
import { toMoney } from './money';

export const ENTRY_KINDS = [
  'bill',
  'changeOrder',
  'payroll',
  'debitNote',
  'penalty',
  'advance',
  'retention',
  'payout',
] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];

/** These add to what the company owes. Every other kind takes from it. */
export const EARNING_KINDS: readonly EntryKind[] = [
  'bill',
  'changeOrder',
  'payroll',
];

export const ENTRY_PURPOSES = [
  'tax',
  'withholding',
  'deferral',
  'instalment',
  'release',
  'opening',
] as const;
export type EntryPurpose = (typeof ENTRY_PURPOSES)[number];

/** The sort of record that an entry's `refId` names. */
export const ENTRY_SOURCES = [
  'advance',
  'bill',
  'changeOrder',
  'debitNote',
  'fieldNote',
  'openingBalance',
  'payout',
  'payrollRun',
  'retentionRelease',
] as const;
export type EntrySource = (typeof ENTRY_SOURCES)[number];

export interface Figure {
  kind: EntryKind;
  purpose?: EntryPurpose | null;
  amount: Decimal;
}

export interface Standing {
  /** What the company owes. Below zero, the party owes the company. */
  balance: Decimal;
  retentionHeld: Decimal;
  advanceNotYetDue: Decimal;
}

export const effectOnBalance = ({ kind, amount }: Figure): Big =>
  EARNING_KINDS.includes(kind) ? Big(amount) : Big(amount).neg();

/** Deferrals and instalments change when an advance counts. No money moves with them. */
export const isAdvanceTiming = ({ purpose }: Figure): boolean =>
  purpose === 'deferral' || purpose === 'instalment';

export function standingOf(
  figures: Iterable<Figure>,
  currency: string,
): Standing {
  let balance = Big(0);
  let retentionHeld = Big(0);
  let advanceNotYetDue = Big(0);
  for (const figure of figures) {
    balance = balance.plus(effectOnBalance(figure));
    if (figure.kind === 'retention') {
      retentionHeld = retentionHeld.plus(figure.amount);
    } else if (isAdvanceTiming(figure)) {
      advanceNotYetDue = advanceNotYetDue.minus(figure.amount);
    }
  }
  return {
    balance: toMoney(balance, currency),
    retentionHeld: toMoney(retentionHeld, currency),
    advanceNotYetDue: toMoney(advanceNotYetDue, currency),
  };
}

/** What would be owed if retention were released and every advance fell due today. */
export const finalAccountOf = (standing: Standing): Big =>
  Big(standing.balance)
    .plus(standing.retentionHeld)
    .minus(standing.advanceNotYetDue);

export const isSameStanding = (a: Standing, b: Standing): boolean =>
  a.balance === b.balance &&
  a.retentionHeld === b.retentionHeld &&
  a.advanceNotYetDue === b.advanceNotYetDue;

/** `reserved` is what payouts that are pending or processing have claimed. */
export const availableOf = (
  balance: Decimal,
  reserved: Numeric,
  currency: string,
): Decimal => toMoney(Big(balance).minus(reserved), currency);

interface Offsettable extends Figure {
  reversesId: string | null;
  /** How much offsets have taken back so far, as a positive figure. */
  offsetAmount: Decimal;
}

/** An offset is final: nothing is left of it to offset. */
export const leftToOffset = ({
  amount,
  offsetAmount,
  reversesId,
}: Offsettable): Big =>
  reversesId ? Big(0) : Big(amount).abs().minus(offsetAmount);

/** Withholding is a debit note too, but it belongs to its bill. */
export const isOffsettableInPart = ({ kind, purpose }: Figure): boolean =>
  (kind === 'penalty' || kind === 'debitNote') && !purpose;
