import Big from 'big.js';
import type { Day } from './calendar';
import type { Decimal } from './decimal';
import { splitMoney } from './money';
import { daysWorked } from './payroll';
import { isOnRoll, type Employment } from './stints';
import { termsOn, type DatedPayTerms, type Tally } from './wages';

export const INCENTIVE_SPLITS = ['equal', 'days'] as const;

interface Member extends Employment, Pick<Tally, 'present' | 'half'> {
  id: string;
  terms: readonly DatedPayTerms[];
}

interface Award {
  amount: Decimal;
  date: Day;
  split: (typeof INCENTIVE_SPLITS)[number];
}

/** Zero for someone who takes no share. */
function weightOf(member: Member, { date, split }: Award): Big {
  if (termsOn(member.terms, date).paidBy !== 'company') {
    return Big(0);
  }
  return split === 'days'
    ? daysWorked(member)
    : Big(isOnRoll(member, date) ? 1 : 0);
}

/** The shares add up to the amount, unless nobody takes one. */
export function shareIncentive(
  award: Award,
  team: readonly Member[],
  currency: string,
): { workerId: string; amount: Decimal }[] {
  const sharers = team
    .map(member => ({ id: member.id, weight: weightOf(member, award) }))
    .filter(({ weight }) => weight.gt(0));
  const weights = sharers.map(({ weight }) => weight);
  return splitMoney(award.amount, weights, currency).map((amount, index) => ({
    workerId: sharers[index]!.id,
    amount,
  }));
}
