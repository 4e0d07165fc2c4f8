import Big from 'big.js';
import { addDays, type Day } from './calendar';
import { larger, toQuantity, type Decimal } from './decimal';
import { ADMINS } from './roles';
import { STORE_ROLES } from './stock';
import type { Workflow } from './workflow';

export const INDENT_STATES = [
  'draft',
  'submitted',
  'approved',
  'rejected',
  'fulfilled',
] as const;
export type IndentState = (typeof INDENT_STATES)[number];
export type IndentAction = 'edit' | 'submit' | 'approve' | 'reject' | 'close';

export const INDENT_WORKFLOW: Workflow<IndentState, IndentAction> = {
  edit: {
    from: ['draft', 'submitted', 'rejected'],
    to: 'draft',
    roles: STORE_ROLES,
  },
  submit: { from: ['draft'], to: 'submitted', roles: STORE_ROLES },
  approve: { from: ['submitted'], to: 'approved', roles: ADMINS },
  reject: { from: ['submitted'], to: 'rejected', roles: ADMINS },
  close: { from: ['approved'], to: 'fulfilled', roles: STORE_ROLES },
};

interface IndentLine {
  qty: Decimal;
  receivedQty: Decimal;
}

export const stillDue = ({ qty, receivedQty }: IndentLine): Big =>
  Big(qty).minus(receivedQty);

export const isFilled = (line: IndentLine): boolean => stillDue(line).eq(0);

/** Enough to stand above the reorder level by the level again, or by 14 days' use if that is more. */
export function suggestedOrder({
  onHand,
  reorderLevel,
  recentUse,
}: Record<'onHand' | 'reorderLevel' | 'recentUse', Decimal>): Decimal {
  const wanted = larger(reorderLevel, recentUse)
    .plus(reorderLevel)
    .minus(onHand);
  return toQuantity(larger(wanted.round(0, Big.roundUp), '1'));
}

const USUAL_NOTICE_DAYS = 7;

/** A week from today, or the day that the stock runs out if that is sooner. */
export const suggestedDay = (
  today: Day,
  daysOfCover: number | null = null,
): Day => addDays(today, Math.min(daysOfCover ?? Infinity, USUAL_NOTICE_DAYS));
