import Big from 'big.js';
import type { ApprovalState } from './approval';
import { larger, smaller, sum, toQuantity, type Decimal } from './decimal';
import { lineAmount, toMoney } from './money';

export interface OrderedWork {
  qty: Decimal;
  rate: Decimal;
  /** On posted bills. */
  billedQty: Decimal;
  billedAmount: Decimal;
  /** On bills that wait to be verified or approved. */
  pendingQty: Decimal;
}

/** Only an open order can be billed, and only its unbilled part is committed. */
export const isOpenOrder = (order: {
  state: ApprovalState;
  isClosed: boolean;
}): boolean => order.state === 'approved' && !order.isClosed;

export const qtyOnBills = (
  line: Pick<OrderedWork, 'billedQty' | 'pendingQty'>,
): Big => sum([line.billedQty, line.pendingQty]);

/** The most that a new bill may take. `unclaimedQty` is the party's progress that is on no bill of any order. */
export const billableQtyOf = (line: OrderedWork, unclaimedQty: Big): Decimal =>
  toQuantity(
    larger(smaller(Big(line.qty).minus(qtyOnBills(line)), unclaimedQty), '0'),
  );

/** The value to date less what was certified before, so that rounding never builds up from bill to bill. */
export function valueOfNext(
  qty: Decimal,
  line: Pick<OrderedWork, 'rate' | 'billedQty' | 'billedAmount'>,
  currency: string,
): Decimal {
  const toDate = lineAmount(Big(line.billedQty).plus(qty), line.rate, currency);
  return toMoney(
    Big(qty).eq(0) ? '0' : larger(Big(toDate).minus(line.billedAmount), '0'),
    currency,
  );
}

/** What one party's progress on one item is worth and is on no posted bill. `lines` are all that order it from them, oldest first. */
export function valueOfUnbilled(
  measuredQty: Decimal,
  lines: readonly (OrderedWork & { isClosed: boolean })[],
  currency: string,
): Big {
  let left = lines.reduce(
    (qty, line) => qty.minus(line.billedQty),
    Big(measuredQty),
  );
  let value = Big(0);
  for (const line of lines.filter(({ isClosed }) => !isClosed)) {
    const qty = billableQtyOf({ ...line, pendingQty: '0' }, left);
    left = left.minus(qty);
    value = value.plus(valueOfNext(qty, line, currency));
  }
  return value;
}

/** By how much orders exceed the BOQ. A rate-only item has no quantity to exceed. */
export const qtyAboveBoq = (
  orderedQty: Decimal | Big,
  plannedQty: Decimal | null,
): Decimal | null =>
  plannedQty !== null && Big(orderedQty).gt(plannedQty)
    ? toQuantity(Big(orderedQty).minus(plannedQty))
    : null;

/** What the BOQ holds beyond what is ordered, if anything. */
export const qtyLeftToOrder = ({
  orderedQty,
  plannedQty,
}: {
  orderedQty: Big;
  plannedQty: Decimal | null;
}): Decimal | null =>
  plannedQty !== null && orderedQty.lt(plannedQty)
    ? toQuantity(Big(plannedQty).minus(orderedQty))
    : null;
