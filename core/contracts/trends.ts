import * as z from 'zod';
import { RANGES, STEPS } from '../domain/periods';
import { ADMINS, SITE_MANAGERS } from '../domain/roles';
import { COST_TOPICS, farDay, PROGRESS_TOPICS } from './dashboard';
import { byId, decimal, id } from './fields';
import { defineOperation } from './operation';

const period = z.object({ from: farDay, to: farDay });
const stepped = z.object({ period, step: z.enum(STEPS) });
const cash = period.extend({ received: decimal, paid: decimal });
const productivity = z.object({
  value: decimal,
  workerDays: decimal,
  valuePerDay: decimal.nullable(),
});
const turnover = period.extend({
  joined: z.number(),
  left: z.number(),
  averageHeadcount: decimal,
  turnoverPct: decimal.nullable(),
});
const changes = z.object({
  variations: decimal,
  lumpSums: decimal,
  requested: decimal,
});

const trend = {
  method: 'GET',
  access: SITE_MANAGERS,
  input: byId.extend({ range: z.enum(RANGES).default('whole') }),
} as const;

export const trendApi = {
  production: defineOperation({
    ...trend,
    summary: 'The value installed a day',
    path: '/projects/:id/trends/production',
    output: stepped.extend({
      rate: decimal,
      steps: z.array(period.extend({ rate: decimal })),
    }),
    reads: PROGRESS_TOPICS,
  }),
  progress: defineOperation({
    ...trend,
    summary: 'Percent complete against the plan, with the forecast',
    path: '/projects/:id/trends/progress',
    output: z.object({
      period,
      points: z.array(
        z.object({
          date: farDay,
          planned: decimal,
          actual: decimal.nullable(),
          forecast: decimal.nullable(),
        }),
      ),
    }),
    reads: PROGRESS_TOPICS,
  }),
  cashFlow: defineOperation({
    ...trend,
    summary:
      'Money received and paid by month, and what is expected in up to 12 months ahead',
    path: '/projects/:id/trends/cash-flow',
    access: ADMINS,
    output: z.object({
      period,
      months: z.array(cash.extend({ net: decimal })),
      ahead: z.array(cash),
    }),
    reads: [...COST_TOPICS, 'clientReceipts'],
  }),
  productivity: defineOperation({
    ...trend,
    summary:
      'The value installed for each worker-day: overall, by contractor and by piece worker',
    path: '/projects/:id/trends/productivity',
    output: stepped.extend({
      overall: productivity,
      steps: z.array(productivity.extend(period.shape)),
      /** The company's own crew has no party. */
      contractors: z.array(
        productivity.extend({
          partyId: id.nullable(),
          name: z.string().nullable(),
        }),
      ),
      workers: z.array(productivity.extend({ id, name: z.string() })),
    }),
    reads: [...PROGRESS_TOPICS, 'attendance', 'parties', 'payroll', 'workers'],
  }),
  turnover: defineOperation({
    ...trend,
    summary: 'Workers who left, over the average headcount',
    path: '/projects/:id/trends/turnover',
    output: stepped.extend({ overall: turnover, steps: z.array(turnover) }),
    reads: ['projects', 'workers'],
  }),
  changes: defineOperation({
    ...trend,
    summary:
      'Approved variations and lump sums, and the requests that wait, by when they were raised',
    path: '/projects/:id/trends/changes',
    access: ADMINS,
    output: stepped.extend({
      overall: changes,
      steps: z.array(changes.extend(period.shape)),
    }),
    reads: ['projects', 'orders', 'ledger'],
  }),
};
