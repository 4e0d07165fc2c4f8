import * as z from 'zod';
import { ARREARS_CAUSES, LINE_FLAGS, RUN_STATES } from '../domain/payroll';
import { ADMINS } from '../domain/roles';
import {
  because,
  byId,
  day,
  decimal,
  id,
  instant,
  noContent,
  pageInput,
  pageOf,
} from './fields';
import { defineOperation } from './operation';
import { MUSTER_KEEPERS, MUSTER_READERS } from './workers';

const earningsSchema = z.object({
  gross: decimal,
  incentives: decimal,
  arrears: decimal,
});

const figuresSchema = earningsSchema.extend({
  advanceRecovery: decimal,
  net: decimal,
});

/** How a worker's earnings come about. Days and pieces have a row for each rate. */
const workingSchema = z.object({
  days: z.array(
    z.object({
      rate: decimal,
      present: z.number(),
      half: z.number(),
      absent: z.number(),
      otHours: decimal,
    }),
  ),
  pieces: z.array(z.object({ rate: decimal, qty: decimal })),
  dayPay: decimal,
  overtimePay: decimal,
  piecePay: decimal,
  /** `from` and `to` are those of the run that is put right. */
  arrears: z.array(
    z.object({
      cause: z.enum(ARREARS_CAUSES),
      from: day,
      to: day,
      amount: decimal,
    }),
  ),
  flags: z.array(z.object({ flag: z.enum(LINE_FLAGS), count: z.number() })),
});
export type Working = z.infer<typeof workingSchema>;

const lineSchema = figuresSchema.extend({
  id,
  workerId: id,
  partyId: id,
  workerName: z.string(),
  /** Negative arrears that these earnings could not cover. A later run takes them. */
  carried: decimal,
  working: workingSchema,
  ledgerEntryId: id.nullable(),
  isOffset: z.boolean(),
  settledAt: instant.nullable(),
});
export type PayrollLine = z.infer<typeof lineSchema>;

const runSummarySchema = z.object({
  id,
  projectId: id,
  from: day,
  to: day,
  state: z.enum(RUN_STATES),
  /** These two leave out lines that were offset. */
  totals: figuresSchema,
  workerCount: z.number(),
  overtimeFactor: decimal,
  dayHours: decimal,
  createdByName: z.string().nullable(),
  createdAt: instant,
  approvedByName: z.string().nullable(),
  approvedAt: instant.nullable(),
});
export type RunSummary = z.infer<typeof runSummarySchema>;

const runSchema = runSummarySchema.extend({
  lines: z.array(lineSchema),
  /** A draft whose figures have changed since. It can't be approved. */
  isStale: z.boolean(),
});
export type PayrollRun = z.infer<typeof runSchema>;

const unrunSchema = z.object({
  amount: decimal,
  workerCount: z.number(),
  /** Of the oldest work or incentive among them. */
  firstDay: day.nullable(),
});
export type UnrunWages = z.infer<typeof unrunSchema>;

const workerEarningsSchema = z.object({
  /** `approved` and `unrun` together. */
  earned: decimal,
  approved: decimal,
  unrun: decimal,
  advanceOutstanding: decimal,
  latestRuns: z.array(
    runSummarySchema
      .pick({ id: true, from: true, to: true })
      .extend({ net: decimal }),
  ),
});
export type WorkerEarnings = z.infer<typeof workerEarningsSchema>;

const readsPay = {
  method: 'GET',
  access: MUSTER_READERS,
  reads: ['payroll', 'attendance', 'workers', 'ledger', 'company'],
} as const;

export const payrollApi = {
  list: defineOperation({
    ...readsPay,
    summary: 'List payroll runs without their lines, latest period first',
    path: '/payroll-runs',
    input: pageInput.extend({
      projectId: id.optional(),
      state: z.enum(RUN_STATES).optional(),
    }),
    output: pageOf(runSummarySchema),
    reads: ['payroll', 'ledger'],
  }),
  read: defineOperation({
    ...readsPay,
    summary: 'Read a payroll run with its lines',
    path: '/payroll-runs/:id',
    input: byId,
    output: runSchema,
  }),
  unrun: defineOperation({
    ...readsPay,
    summary:
      'Add up what has been earned and is in no approved run, up to `to` if given',
    path: '/unrun-wages',
    input: z.object({ projectId: id, to: day.optional() }),
    output: unrunSchema,
  }),
  earnings: defineOperation({
    ...readsPay,
    summary: 'Read a worker’s earnings so far and advance outstanding',
    path: '/workers/:id/earnings',
    input: byId,
    output: workerEarningsSchema,
  }),
  preview: defineOperation({
    summary:
      'Draft a run, which is its preview. The draft named in `replaces` is discarded.',
    method: 'POST',
    path: '/payroll-runs',
    access: MUSTER_KEEPERS,
    input: z
      .object({ projectId: id, from: day, to: day, replaces: id.optional() })
      .refine(({ from, to }) => from <= to, because('endsBeforeStart', 'to')),
    output: runSchema,
    changes: ['payroll'],
  }),
  approve: defineOperation({
    summary:
      'Approve a draft and post it to the ledger, unless its figures have changed',
    method: 'POST',
    path: '/payroll-runs/:id/approve',
    access: ADMINS,
    input: byId,
    output: runSchema,
    changes: ['payroll', 'advances', 'ledger'],
  }),
  discard: defineOperation({
    summary: 'Discard a draft',
    method: 'DELETE',
    path: '/payroll-runs/:id',
    access: MUSTER_KEEPERS,
    input: byId,
    output: noContent,
    changes: ['payroll'],
  }),
};
