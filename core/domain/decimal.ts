import Big from 'big.js';

/** An exact number as text, such as "12.5". Floats never hold money, rates or quantities. */
export type Decimal = string;
export type Numeric = Decimal | Big;

export const QUANTITY_DECIMALS = 6;

/** Every number that is entered stays below this. */
export const NUMBER_LIMIT = '1e15';

const ZERO = Big(0);
const HUNDRED = Big(100);

/** A Big never changes, so it needs no copy. Most figures on a line are zero, which needs no parsing. */
function asBig(value: Numeric): Big {
  if (value instanceof Big) {
    return value;
  }
  return value === '0' || value === '0.00' ? ZERO : new Big(value);
}

export function sum(values: Iterable<Numeric>): Big {
  let total = ZERO;
  for (const value of values) {
    const next = asBig(value);
    if (next !== ZERO) {
      total = total === ZERO ? next : total.plus(next);
    }
  }
  return total;
}

export function less(value: Numeric, part: Numeric): Big {
  const taken = asBig(part);
  return taken === ZERO ? asBig(value) : asBig(value).minus(taken);
}

export const isZero = (value: Numeric): boolean => asBig(value).eq(ZERO);

export const isPositive = (value: Numeric): boolean => asBig(value).gt(ZERO);

export function larger(a: Numeric, b: Numeric): Big {
  const first = asBig(a);
  const second = asBig(b);
  return first.gt(second) ? first : second;
}

export function smaller(a: Numeric, b: Numeric): Big {
  const first = asBig(a);
  const second = asBig(b);
  return first.lt(second) ? first : second;
}

export function roundTo(value: Numeric, decimals: number): Big {
  const exact = asBig(value);
  const places = exact.c.length - exact.e - 1;
  return places > decimals ? exact.round(decimals, Big.roundHalfUp) : exact;
}

/** A quantity or a rate as it is stored. */
export const toQuantity = (value: Numeric): Decimal =>
  roundTo(value, QUANTITY_DECIMALS).toFixed();

export const totalQty = (parts: readonly { qty: Decimal }[]): Decimal =>
  toQuantity(sum(parts.map(part => part.qty)));

const Divider = Object.assign(Big(), { RM: Big.roundHalfUp });

/** Big would work out twenty places, which is slow, only for them to be rounded away. */
export function divideTo(value: Big, by: Numeric, decimals: number): Big {
  Divider.DP = decimals;
  return Big(Divider(value).div(by));
}

/** `part` as a percentage of `whole`, or null with nothing under the line. */
export const percentage = (part: Numeric, whole: Numeric): Decimal | null =>
  isZero(whole)
    ? null
    : divideTo(asBig(part).times(HUNDRED), whole, 2).toFixed();
