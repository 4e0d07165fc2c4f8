import Big from 'big.js';
import type { Period } from './calendar';
import { percentage, roundTo, sum, toQuantity, type Decimal } from './decimal';
import { groupBy } from './groupBy';
import { toMoney } from './money';
import { daysWorked } from './payroll';
import { earlierOf, holds, laterOf, lengthOf } from './periods';
import type { Stint } from './stints';
import type { Tally } from './wages';

export interface Productivity {
  value: Decimal;
  workerDays: Decimal;
  valuePerDay: Decimal | null;
}

export function productivityOf(
  work: readonly { value: Decimal }[],
  marks: readonly Pick<Tally, 'present' | 'half'>[],
  currency: string,
): Productivity {
  const value = sum(work.map(part => part.value));
  const workerDays = daysWorked({
    present: marks.reduce((days, { present }) => days + present, 0),
    half: marks.reduce((days, { half }) => days + half, 0),
  });
  return {
    value: toMoney(value, currency),
    workerDays: toQuantity(workerDays),
    valuePerDay: workerDays.gt(0)
      ? toMoney(value.div(workerDays), currency)
      : null,
  };
}

export const mostProductiveFirst = (a: Productivity, b: Productivity): number =>
  Big(b.valuePerDay ?? -1).cmp(a.valuePerDay ?? -1) ||
  Big(b.value).cmp(a.value);

export interface Turnover extends Period {
  joined: number;
  left: number;
  averageHeadcount: Decimal;
  turnoverPct: Decimal | null;
}

/** Those who left, over the mean of each day's headcount. */
export function turnoverOf(stints: readonly Stint[], period: Period): Turnover {
  const spells = stints.map(({ joinedAt, leftAt }) => ({
    from: laterOf(joinedAt, period.from),
    to: earlierOf(leftAt ?? period.to, period.to),
  }));
  // Most stints cover the whole period, and counting days is slow.
  const daysOnRoll = [
    ...groupBy(spells, ({ from, to }) => from + to).values(),
  ].reduce((days, alike) => days + alike.length * lengthOf(alike[0]!), 0);
  const left = stints.filter(({ leftAt }) => holds(period, leftAt)).length;
  return {
    ...period,
    left,
    joined: stints.filter(({ joinedAt }) => holds(period, joinedAt)).length,
    averageHeadcount: roundTo(
      Big(daysOnRoll).div(lengthOf(period)),
      2,
    ).toFixed(),
    turnoverPct: percentage(Big(left * lengthOf(period)), Big(daysOnRoll)),
  };
}
