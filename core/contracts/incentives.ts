import * as z from 'zod';
import { APPROVAL_STATES } from '../domain/approval';
import { INCENTIVE_SPLITS } from '../domain/incentives';
import {
  aboveZero,
  because,
  byId,
  day,
  decimal,
  id,
  instant,
  pageInput,
  pageOf,
  reason,
} from './fields';
import { defineOperation } from './operation';
import { MUSTER_KEEPERS, MUSTER_READERS } from './workers';

const split = z.enum(INCENTIVE_SPLITS);

const incentiveSchema = z.object({
  id,
  projectId: id,
  workerId: id.nullable(),
  /** The worker's own party, or the firm that gets it or whose gang shares it. Null for a picked team. */
  partyId: id.nullable(),
  partyName: z.string().nullable(),
  /** The lump sum that pays a firm's incentive, which has no shares. */
  changeOrderId: id.nullable(),
  lumpSumState: z.enum(APPROVAL_STATES).nullable(),
  amount: decimal,
  reason: z.string(),
  date: day,
  split,
  from: day.nullable(),
  workerCount: z.number(),
  isCancelled: z.boolean(),
  createdByName: z.string().nullable(),
  createdAt: instant,
});
export type Incentive = z.infer<typeof incentiveSchema>;

const withSharesSchema = incentiveSchema.extend({
  shares: z.array(
    z.object({
      workerId: id,
      partyId: id,
      workerName: z.string(),
      amount: decimal,
      payrollRunId: id.nullable(),
    }),
  ),
});
export type SharedIncentive = z.infer<typeof withSharesSchema>;

export const incentiveApi = {
  list: defineOperation({
    summary: 'List incentives, newest first',
    method: 'GET',
    path: '/incentives',
    access: MUSTER_READERS,
    input: pageInput.extend({ projectId: id.optional() }),
    output: pageOf(incentiveSchema),
    reads: ['payroll', 'parties', 'orders', 'ledger'],
  }),
  read: defineOperation({
    summary: 'Read an incentive with each worker’s share',
    method: 'GET',
    path: '/incentives/:id',
    access: MUSTER_READERS,
    input: byId,
    output: withSharesSchema,
    reads: ['payroll', 'parties', 'orders', 'ledger'],
  }),
  give: defineOperation({
    summary:
      'Reward a worker, a contractor’s gang (`gangId`) or a picked team (`workerIds`). A split by days counts from `from`, or from the first of the month. A firm’s `partyId` drafts a lump sum for it.',
    method: 'POST',
    path: '/incentives',
    access: MUSTER_KEEPERS,
    input: z
      .object({
        projectId: id,
        workerId: id.nullish(),
        partyId: id.nullish(),
        gangId: id.nullish(),
        workerIds: z.array(id).min(1).max(5000).nullish(),
        amount: aboveZero,
        reason,
        date: day,
        split: split.default('equal'),
        from: day.nullish(),
      })
      .refine(
        to =>
          [to.workerId, to.partyId, to.gangId, to.workerIds].filter(Boolean)
            .length === 1,
        because('oneRecipient', 'workerId'),
      )
      .refine(
        ({ from, date }) => (from ?? date) <= date,
        because('beforeCountStarts', 'date'),
      ),
    output: withSharesSchema,
    changes: ['payroll', 'orders'],
  }),
  cancel: defineOperation({
    summary:
      'Cancel an incentive. What payroll has already run comes back as arrears.',
    method: 'POST',
    path: '/incentives/:id/cancel',
    access: MUSTER_KEEPERS,
    input: byId,
    output: withSharesSchema,
    changes: ['payroll', 'orders'],
  }),
};
