import Big from 'big.js';
import type { Day, Period } from './calendar';
import { larger, type Decimal, type Numeric } from './decimal';
import { splitMoney, toMoney, totalOf } from './money';
import { holds, laterOf, lengthOf, splitPeriod } from './periods';

type Flow = 'received' | 'payouts' | 'advances' | 'fees';

export interface CashMovement {
  flow: Flow;
  date: Day;
  amount: Decimal;
}

export type CashMonth = Period & Record<Flow | 'paid' | 'net', Decimal>;
type ExpectedMonth = Period & Record<'received' | 'paid', Decimal>;

export const cashByMonth = (
  movements: readonly CashMovement[],
  period: Period,
  currency: string,
): CashMonth[] =>
  splitPeriod(period, 'month').map(month => {
    const within = movements.filter(({ date }) => holds(month, date));
    const total = (...flows: Flow[]): Decimal =>
      totalOf(
        within
          .filter(({ flow }) => flows.includes(flow))
          .map(({ amount }) => amount),
        currency,
      );
    const received = total('received');
    const paid = total('payouts', 'advances', 'fees');
    return {
      ...month,
      received,
      paid,
      payouts: total('payouts'),
      advances: total('advances'),
      fees: total('fees'),
      net: toMoney(Big(received).minus(paid), currency),
    };
  });

/** Spreads what is still to come in, and to go out, evenly over the days that are left. With none left, it is all due at once. */
export function expectCash(
  { toReceive, toPay }: Record<'toReceive' | 'toPay', Numeric>,
  { from, to }: Period,
  currency: string,
): ExpectedMonth[] {
  const months = splitPeriod({ from, to: laterOf(from, to) }, 'month');
  const days = months.map(month => String(lengthOf(month)));
  const spread = (amount: Numeric): Decimal[] =>
    splitMoney(toMoney(larger(amount, '0'), currency), days, currency);
  const received = spread(toReceive);
  const paid = spread(toPay);
  return months.map((month, index) => ({
    ...month,
    received: received[index]!,
    paid: paid[index]!,
  }));
}
