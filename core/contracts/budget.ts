import * as z from 'zod';
import { COST_CATEGORIES, PROJECTION_BASES } from '../domain/cost';
import { ADMINS } from '../domain/roles';
import { decimal, id, noContent, zeroOrMore } from './fields';
import { defineOperation } from './operation';

export const costsSchema = z.object({
  budget: decimal,
  committed: decimal,
  spent: decimal,
  paid: decimal,
  projectedCost: decimal,
  basis: z.enum(PROJECTION_BASES),
  costOfWorkDone: decimal,
  earnedValue: decimal.nullable(),
  /** Bills before tax, lump sums and payroll, less penalties and debit notes. */
  posted: decimal,
  /** Payouts and advances. */
  paidOut: decimal,
  fees: decimal,
  unbilledReceipts: decimal,
  unbilledOrders: decimal,
  unbilledWork: decimal,
  unrunWages: decimal,
  stockOnHand: decimal,
  categories: z.array(
    z.object({
      category: z.enum(COST_CATEGORIES),
      budget: decimal.nullable(),
      spent: decimal,
      committed: decimal,
      projectedCost: decimal,
    }),
  ),
});
export type Costs = z.infer<typeof costsSchema>;

export const budgetSplitFields = z.object({
  contracts: zeroOrMore,
  materials: zeroOrMore,
  labour: zeroOrMore,
});

export const budgetApi = {
  split: defineOperation({
    summary:
      'Split a project’s budget by category. What is left over is its reserve.',
    method: 'PUT',
    path: '/projects/:id/budget-split',
    access: ADMINS,
    input: budgetSplitFields.extend({ id }),
    output: noContent,
    changes: ['projects'],
  }),
};
