import Big from 'big.js';
import type { WorkValues } from './completion';
import { larger, sum, type Decimal } from './decimal';
import {
  effectOnBalance,
  isAdvanceTiming,
  type EntryKind,
  type Figure,
} from './ledger';
import { splitMoney, toMoney, totalOf } from './money';

/** The parts of a budget that an admin sets. `other` takes the rest of it, and the payout fees. */
export const BUDGETED_CATEGORIES = [
  'contracts',
  'materials',
  'labour',
] as const;
export const COST_CATEGORIES = [...BUDGETED_CATEGORIES, 'other'] as const;
type CostCategory = (typeof COST_CATEGORIES)[number];
export type BudgetSplit = Record<(typeof BUDGETED_CATEGORIES)[number], Decimal>;

export const CATEGORY_OF_PARTY = {
  contractor: 'contracts',
  subcontractor: 'contracts',
  vendor: 'materials',
  worker: 'labour',
} as const;

export const PROJECTION_BASES = ['performance', 'tooEarly', 'noCost'] as const;
type ProjectionBasis = (typeof PROJECTION_BASES)[number];

const LEAST_SHARE_TO_PROJECT = '0.1';
const COST_KINDS: readonly EntryKind[] = [
  'bill',
  'changeOrder',
  'payroll',
  'debitNote',
  'penalty',
];

/** What ledger entries add to a project's cost, and to the money that has gone out. */
export type Outlay = Record<'cost' | 'paidOut', Decimal>;

const isCost = ({ kind, purpose }: Figure): boolean =>
  COST_KINDS.includes(kind) && purpose !== 'tax' && purpose !== 'withholding';

export const isPayment = (figure: Figure): boolean =>
  figure.kind === 'payout' ||
  (figure.kind === 'advance' && !isAdvanceTiming(figure));

export const outlayOf = (
  figures: readonly Figure[],
  currency: string,
): Outlay => ({
  cost: totalOf(figures.filter(isCost).map(effectOnBalance), currency),
  paidOut: totalOf(
    figures.filter(isPayment).map(({ amount }) => amount),
    currency,
  ),
});

const COST_PARTS = [
  'posted',
  'paidOut',
  'fees',
  'unbilledReceipts',
  'unbilledOrders',
  'unbilledWork',
  'unrunWages',
  'stockOnHand',
] as const;
type CostParts = Record<(typeof COST_PARTS)[number], Decimal>;

/** Some of the sums that the figures are made from. A category may have any number of these. */
export type CostFact = Partial<CostParts> & { category: CostCategory };

type CostTotals = CostParts &
  Record<'spent' | 'paid' | 'committed' | 'costOfWorkDone', Decimal>;

interface CategoryCost extends Pick<CostTotals, 'spent' | 'committed'> {
  category: CostCategory;
  /** Null until the budget is split. */
  budget: Decimal | null;
  projectedCost: Decimal;
}

export interface CostFigures extends CostTotals {
  budget: Decimal;
  earnedValue: Decimal | null;
  projectedCost: Decimal;
  basis: ProjectionBasis;
  categories: CategoryCost[];
}

function addUp(facts: readonly CostFact[], currency: string): CostTotals {
  const total = (...amounts: (Decimal | Big)[]): Decimal =>
    totalOf(amounts, currency);
  const parts = Object.fromEntries(
    COST_PARTS.map(part => [
      part,
      totalOf(
        facts.flatMap(fact => fact[part] ?? []),
        currency,
      ),
    ]),
  ) as CostParts;
  const spent = total(parts.posted, parts.unbilledReceipts, parts.fees);
  return {
    ...parts,
    spent,
    paid: total(parts.paidOut, parts.fees),
    committed: total(spent, parts.unbilledOrders),
    costOfWorkDone: total(
      spent,
      parts.unbilledWork,
      parts.unrunWages,
      Big(parts.stockOnHand).neg(),
    ),
  };
}

function basisOf(
  done: Big,
  { planned }: WorkValues,
  { costOfWorkDone }: CostTotals,
): ProjectionBasis {
  if (done.eq(0) || done.lt(Big(planned).times(LEAST_SHARE_TO_PROJECT))) {
    return 'tooEarly';
  }
  return Big(costOfWorkDone).gt(0) ? 'performance' : 'noCost';
}

export function figureCosts(
  facts: readonly CostFact[],
  {
    budget,
    split,
    work,
  }: { budget: Decimal; split: BudgetSplit | undefined; work: WorkValues },
  currency: string,
): CostFigures {
  const whole = { ...addUp(facts, currency), budget };
  const done = Big(work.planned).minus(work.remaining);
  const basis = basisOf(done, work, whole);
  // Cost × budget ÷ earned value. The budget cancels out, so a project without one is projected too.
  const estimateOf = (part: typeof whole): Big =>
    basis === 'performance'
      ? Big(part.costOfWorkDone).times(work.planned).div(done)
      : Big(part.budget);
  const projectedCost = toMoney(
    larger(estimateOf(whole), whole.committed),
    currency,
  );

  const budgetOf = (category: CostCategory): Decimal =>
    category === 'other'
      ? toMoney(
          Big(budget).minus(sum(BUDGETED_CATEGORIES.map(budgetOf))),
          currency,
        )
      : (split?.[category] ?? '0');
  const parts = COST_CATEGORIES.map(category => ({
    ...addUp(
      facts.filter(fact => fact.category === category),
      currency,
    ),
    category,
    budget: budgetOf(category),
  }));
  // What is not committed yet goes to the categories whose own estimates leave room for it.
  const toCome = toMoney(Big(projectedCost).minus(whole.committed), currency);
  const room = parts.map(part =>
    larger(estimateOf(part).minus(part.committed), '0'),
  );
  const shares = Big(toCome).gt(0) ? splitMoney(toCome, room, currency) : [];

  return {
    ...whole,
    basis,
    projectedCost,
    earnedValue: Big(work.planned).gt(0)
      ? toMoney(done.times(budget).div(work.planned), currency)
      : null,
    categories: parts.map(({ category, spent, committed, ...part }, index) => ({
      category,
      spent,
      committed,
      budget: split ? part.budget : null,
      projectedCost: totalOf([committed, shares[index] ?? '0'], currency),
    })),
  };
}

/** Below zero it is a saving. With no budget there is nothing to overrun. */
export const overrunOf = ({
  budget,
  projectedCost,
}: Pick<CategoryCost, 'budget' | 'projectedCost'>): Big | null =>
  budget === null || Big(budget).eq(0)
    ? null
    : Big(projectedCost).minus(budget);
