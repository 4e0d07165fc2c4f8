import Big from 'big.js';
import type { Day, Instant } from './calendar';
import { sum, toQuantity, type Decimal } from './decimal';
import { ADMINS } from './roles';
import { storeChange, type Movement } from './stock';
import { enter, type StockBook } from './stockBook';
import { refuseAbove } from './stockLimits';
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

/** One material's line of an approved count. */
export interface ApprovedLine extends CountedLine {
  date: Day;
  countedAt: Instant;
  isAtDayEnd: boolean;
}

/** The first count that found the store as this movement left it. `lines` are oldest first. */
export const firstCountAfter = <Line extends ApprovedLine>(
  { date, capturedAt, purpose }: Movement & { capturedAt: Instant },
  lines: readonly Line[],
): Line | undefined =>
  lines.find(line =>
    line.date === date
      ? Date.parse(capturedAt) <= Date.parse(line.countedAt) ||
        (line.isAtDayEnd && purpose !== 'count')
      : line.date > date,
  );

/**
 * Enters movements that a count has already seen the result of, and gives their costs. They change
 * the count's difference, and leave what is on hand. A refusal leaves book and line as they were.
 */
export function enterBeforeCount(
  book: StockBook,
  movements: readonly Movement[],
  line: ApprovedLine,
): Decimal[] {
  const change = toQuantity(sum(movements.map(storeChange)));
  const evening = countMovement(
    { countedQty: '0', bookQty: change },
    line.date,
  );
  const trial = {
    ...book,
    material: { ...book.material },
    history: [...book.history],
  };
  if (evening?.kind === 'receive') {
    refuseAbove(line.bookQty, evening, book.material.unit);
    enter(trial, evening);
  }
  const costs = movements.map(movement => enter(trial, movement));
  if (evening?.kind === 'wastage') {
    enter(trial, evening);
  }
  Object.assign(book.material, trial.material);
  book.history = trial.history;
  line.bookQty = toQuantity(Big(line.bookQty).plus(change));
  return costs;
}
