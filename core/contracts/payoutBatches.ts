import * as z from 'zod';
import { OUTCOMES } from '../domain/payouts';
import { ADMINS } from '../domain/roles';
import {
  byId,
  day,
  decimal,
  fileAnswer,
  id,
  instant,
  pageInput,
  pageOf,
} from './fields';
import { defineOperation } from './operation';
import { confirmation } from './payouts';
import {
  IMPORT_LIMITS,
  sheetCommit,
  sheetImported,
  sheetPreview,
  sheetUpload,
} from './sheets';

export const BANK_FILE_FORMATS = ['csv', 'xml'] as const;
export type BankFileFormat = (typeof BANK_FILE_FORMATS)[number];

const LARGEST_BATCH = 10_000;

const batchSchema = z.object({
  id,
  reference: z.string(),
  /** The day that the bank is asked to pay on. */
  date: day,
  amount: decimal,
  payoutCount: z.number(),
  processingCount: z.number(),
  failedCount: z.number(),
  createdByName: z.string().nullable(),
  createdAt: instant,
});
export type PayoutBatch = z.infer<typeof batchSchema>;

const bankResultSchema = z.object({
  reference: z.string(),
  outcome: z.enum(OUTCOMES),
  providerRef: z.string().nullish(),
  reason: z.string().nullish(),
  partyId: id,
  partyName: z.string(),
  amount: decimal,
});
export type BankResult = z.infer<typeof bankResultSchema>;

export const payoutBatchApi = {
  list: defineOperation({
    summary: 'List payout batches, newest first',
    method: 'GET',
    path: '/payout-batches',
    access: ADMINS,
    input: pageInput,
    output: pageOf(batchSchema),
    reads: ['payouts'],
  }),
  read: defineOperation({
    summary: 'Read a payout batch',
    method: 'GET',
    path: '/payout-batches/:id',
    access: ADMINS,
    input: byId,
    output: batchSchema,
    reads: ['payouts'],
  }),
  create: defineOperation({
    summary: 'Gather pending payouts into a batch. They become processing.',
    method: 'POST',
    path: '/payout-batches',
    access: ADMINS,
    input: z.object({ payoutIds: z.array(id).min(1).max(LARGEST_BATCH) }),
    output: batchSchema,
    changes: ['payouts'],
  }),
  file: defineOperation({
    summary:
      'Save the bank’s bulk-payment file, with the batch’s payouts that are still processing',
    method: 'GET',
    path: '/payout-batches/:id/file',
    access: ADMINS,
    input: z.object({ id, format: z.enum(BANK_FILE_FORMATS).default('csv') }),
    output: fileAnswer,
  }),
  previewResults: defineOperation({
    summary: 'Read the bank’s result sheet for a batch, and change nothing',
    method: 'POST',
    path: '/payout-results',
    access: ADMINS,
    input: sheetUpload.extend({ batchId: id }),
    output: sheetPreview.extend({ items: z.array(bankResultSchema) }),
    uploadMegabytes: IMPORT_LIMITS.megabytes,
  }),
  commitResults: defineOperation({
    summary: 'Settle the payouts of a previewed result sheet',
    method: 'POST',
    path: '/payout-results/:id/commit',
    access: ADMINS,
    input: sheetCommit.extend(confirmation.shape),
    output: sheetImported,
    changes: ['payouts', 'ledger', 'payroll'],
  }),
};
