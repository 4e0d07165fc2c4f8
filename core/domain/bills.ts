import Big from 'big.js';
import { planRecovery, type OpenAdvance, type RecoveryPlan } from './advances';
import {
  isUndecided,
  TWO_PERSON_APPROVAL,
  type ApprovalState,
  type ApprovalWorkflow,
} from './approval';
import { daysBetween, type Day } from './calendar';
import { larger, smaller, type Decimal, type Numeric } from './decimal';
import { percentOf, toMoney } from './money';
import type { Role } from './roles';

/** What backs a bill: measured work on an order, accepted receipts, or nothing but an amount. */
export const BILL_BASES = ['measured', 'receipts', 'amount'] as const;
export type BillBasis = (typeof BILL_BASES)[number];

interface OpenBill {
  state: ApprovalState;
  isClaim: boolean;
}

const CLAIM_APPROVAL: ApprovalWorkflow = {
  ...TWO_PERSON_APPROVAL,
  reject: { ...TWO_PERSON_APPROVAL.reject, from: ['draft', 'verified'] },
};

/** A contractor's claim can be sent back to them without being verified first. */
export const billWorkflowOf = ({ isClaim }: OpenBill): ApprovalWorkflow =>
  isClaim ? CLAIM_APPROVAL : TWO_PERSON_APPROVAL;

/** A contractor may change their own claim until it is verified. */
export const mayChangeBill = (bill: OpenBill, role: Role): boolean =>
  role === 'contractor'
    ? bill.isClaim && bill.state === 'draft'
    : isUndecided(bill);

/** Staff never rewrite what a contractor claimed: they certify less. */
export const mayChangeClaim = (bill: OpenBill, role: Role): boolean =>
  mayChangeBill(bill, role) && bill.isClaim === (role === 'contractor');

interface BillTerms {
  /** What is certified, before tax and before any deduction. */
  work: Decimal;
  basis: BillBasis;
  retentionPct: Decimal;
  taxPct: Decimal | null;
  withholdingPct: Decimal | null;
  isFinal: boolean;
}

/** Where the party stands on the project before this bill. */
interface Account {
  /** Billed on account, and not yet taken off a bill. */
  onAccount: Decimal;
  advances: readonly OpenAdvance[];
}

interface BillFigures {
  onAccountDeducted: Decimal;
  amount: Decimal;
  tax: Decimal;
  retention: Decimal;
  withholding: Decimal;
  advanceRecovery: Decimal;
  net: Decimal;
}

/** What was billed on account has had its tax, retention and instalment already, so it comes off first. */
export function figureBill(
  terms: BillTerms,
  account: Account,
  currency: string,
): BillFigures & { plan: RecoveryPlan } {
  const onAccountDeducted = toMoney(
    terms.basis === 'amount' ? '0' : smaller(account.onAccount, terms.work),
    currency,
  );
  const amount = toMoney(Big(terms.work).minus(onAccountDeducted), currency);
  const share = (pct: Decimal | null): Decimal =>
    percentOf(amount, pct ?? '0', currency);
  const tax = share(terms.taxPct);
  const retention = share(terms.retentionPct);
  const withholding = share(terms.withholdingPct);
  const payable = Big(amount).plus(tax).minus(retention).minus(withholding);
  const plan = planRecovery(
    account.advances,
    { earned: amount, payable: payable.toFixed(), isFinal: terms.isFinal },
    currency,
  );
  return {
    onAccountDeducted,
    amount,
    tax,
    retention,
    withholding,
    advanceRecovery: plan.total,
    net: toMoney(payable.minus(plan.total), currency),
    plan,
  };
}

/** One party's sums that no posted bill covers. */
export interface Unbilled {
  orders: Decimal;
  /** The part of `orders` that is already done. */
  measured: Decimal;
  receipts: Decimal;
}

/** A sum on account is already spent, so it counts against receipts, and then against orders. */
export function lessOnAccount(
  unbilled: Unbilled,
  onAccount: Decimal,
  currency: string,
): Unbilled {
  const less = (amount: Decimal, taken: Numeric): Decimal =>
    toMoney(larger(Big(amount).minus(taken), '0'), currency);
  const forOrders = less(onAccount, unbilled.receipts);
  return {
    orders: less(unbilled.orders, forOrders),
    measured: less(unbilled.measured, forOrders),
    receipts: less(unbilled.receipts, onAccount),
  };
}

const DUPLICATE_WINDOW_DAYS = 45;

interface Invoice {
  basis: BillBasis;
  claimed: Decimal;
  date: Day;
  invoiceNumber: string | null;
}

/** "INV-007" and "inv/7" come out the same. */
const looseNumber = ({ invoiceNumber }: Invoice): string | undefined =>
  invoiceNumber
    ?.toLowerCase()
    .replace(/(^|\D)0+(?=\d)/g, '$1')
    .replace(/[\s\-/.#_]/g, '');

/** Two bills that are both backed cannot cover the same work, so between them an equal amount means nothing. */
export const isLikelyDuplicate = (bill: Invoice, other: Invoice): boolean =>
  (Boolean(looseNumber(bill)) && looseNumber(bill) === looseNumber(other)) ||
  ((bill.basis === 'amount' || other.basis === 'amount') &&
    Big(bill.claimed).eq(other.claimed) &&
    Math.abs(daysBetween(bill.date, other.date)) <= DUPLICATE_WINDOW_DAYS);
