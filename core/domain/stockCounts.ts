import Big from 'big.js';
import type { Day } from './calendar';
import { toQuantity, type Decimal } from './decimal';
import { ADMINS } from './roles';
import type { Movement } from './stock';
import type { Workflow } from './workflow';

export const COUNT_STATES = ['submitted', 'approved', 'rejected'] as const;
export type CountState = (typeof COUNT_STATES)[number];

export const COUNT_WORKFLOW: Workflow<CountState, 'approve' | 'reject'> = {
  approve: { from: ['submitted'], to: 'approved', roles: ADMINS },
  reject: { from: ['submitted'], to: 'rejected', roles: ADMINS },
};

interface CountedLine {
  countedQty: Decimal;
  bookQty: Decimal;
}

/** Negative for a shortage. */
export const countDifference = ({
  countedQty,
  bookQty,
}: CountedLine): Decimal => toQuantity(Big(countedQty).minus(bookQty));

/** The movement that brings the book to the count, unless they agree. */
export function countMovement(line: CountedLine, date: Day): Movement | null {
  const difference = Big(countDifference(line));
  return difference.eq(0)
    ? null
    : {
        kind: difference.gt(0) ? 'receive' : 'wastage',
        purpose: 'count',
        qty: toQuantity(difference.abs()),
        date,
      };
}
