import Big from 'big.js';
import type { ApprovalState } from './approval';
import {
  isZero,
  larger,
  smaller,
  sum,
  toQuantity,
  type Decimal,
  type Numeric,
} from './decimal';
import { toCoins, toMoney } from './money';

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

const roomFor = (line: OrderedWork, unclaimedQty: Big): Big =>
  larger(smaller(Big(line.qty).minus(qtyOnBills(line)), unclaimedQty), '0');

/** The most that a new bill may take. `unclaimedQty` is the party's progress that is on no bill of any order. */
export const billableQtyOf = (line: OrderedWork, unclaimedQty: Big): Decimal =>
  toQuantity(roomFor(line, unclaimedQty));

type BilledWork = Pick<OrderedWork, 'rate' | 'billedQty' | 'billedAmount'>;

/** The value to date less what was certified before, so that rounding never builds up from bill to bill. */
function worthOfNext(qty: Numeric, line: BilledWork, currency: string): Big {
  if (isZero(qty)) {
    return Big(0);
  }
  const toDate = toCoins(sum([line.billedQty, qty]).times(line.rate), currency);
  return larger(toDate.minus(line.billedAmount), '0');
}

export const valueOfNext = (
  qty: Decimal,
  line: BilledWork,
  currency: string,
): Decimal => toMoney(worthOfNext(qty, line, currency), currency);

/** The value of the most that a new bill may take, or null if it may take nothing. */
export function valueOfBillable(
  line: OrderedWork,
  unclaimedQty: Big,
  currency: string,
): Big | null {
  const qty = roomFor(line, unclaimedQty);
  return isZero(qty) ? null : worthOfNext(qty, line, currency);
}

/** What one party's progress on one item is worth and is on no posted bill. `lines` are all that order it from them, oldest first. */
export function valueOfUnbilled(
  measuredQty: Numeric,
  lines: readonly (OrderedWork & { isClosed: boolean })[],
  currency: string,
): Big {
  let left = lines.reduce(
    (qty, line) => qty.minus(line.billedQty),
    Big(measuredQty),
  );
  let value = Big(0);
  for (const line of lines.filter(({ isClosed }) => !isClosed)) {
    const qty = roomFor({ ...line, pendingQty: '0' }, left);
    left = left.minus(qty);
    value = value.plus(worthOfNext(qty, line, currency));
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
