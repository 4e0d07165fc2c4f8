import * as z from 'zod';
import {
  BY_HAND,
  OUTCOMES,
  PAYOUT_METHODS,
  PAYOUT_STATES,
} from '../domain/payouts';
import { RUN_STATES } from '../domain/payroll';
import { ADMINS } from '../domain/roles';
import { pin } from './accounts';
import { maskedAccount } from './beneficiaries';
import {
  aboveZero,
  becauseMissing,
  byId,
  decimal,
  id,
  instant,
  pageInput,
  pageOf,
  requiredText,
  text,
} from './fields';
import { chainedEntrySchema } from './ledger';
import { defineOperation } from './operation';

/** One of the two is needed. The server checks whichever it gets. */
export const confirmation = z.object({
  pin: pin.nullish(),
  deviceSecret: z.string().max(200).nullish(),
});
export type Confirmation = z.infer<typeof confirmation>;

export const LONGEST_REFERENCE = 100;

const payment = z.object({ projectId: id, partyId: id, amount: aboveZero });

const paidBy = z
  .object({
    method: z.enum(PAYOUT_METHODS),
    providerRef: text(LONGEST_REFERENCE).nullish(),
  })
  .refine(
    ({ method, providerRef }) => method === 'bank' || providerRef,
    becauseMissing('referenceNeeded', 'providerRef'),
  );

/** A payment by any method, before it is quoted or recorded. */
export const payoutDraft = paidBy.safeExtend(payment.shape);

const quoteSchema = z.object({
  id,
  projectId: id,
  partyId: id,
  amount: decimal,
  fee: decimal,
  /** What leaves the company: the fee comes on top. */
  total: decimal,
  beneficiary: maskedAccount,
  expiresAt: instant,
});
export type PayoutQuote = z.infer<typeof quoteSchema>;

const payoutSchema = quoteSchema.omit({ expiresAt: true }).extend({
  partyName: z.string(),
  projectName: z.string(),
  method: z.enum(PAYOUT_METHODS),
  state: z.enum(PAYOUT_STATES),
  /** Ours, by which the bank knows it. It never changes. */
  reference: z.string(),
  /** The bank's reference, or the number of the voucher or cheque. */
  providerRef: z.string().nullable(),
  /** As it stood when the payout was confirmed. Null for cash and cheques, and once erased. */
  beneficiary: maskedAccount.nullable(),
  /** It goes to the bank by itself, with no file. */
  isLinked: z.boolean(),
  /** It is pending, and the party's balance has since fallen below what is on its way to them. */
  isUncovered: z.boolean(),
  isCancelled: z.boolean(),
  failureReason: z.string().nullable(),
  batchId: id.nullable(),
  payrollRunId: id.nullable(),
  /** Null until it is paid. */
  ledgerEntryId: id.nullable(),
  createdByName: z.string().nullable(),
  createdAt: instant,
  sentAt: instant.nullable(),
  settledByName: z.string().nullable(),
  settledAt: instant.nullable(),
  /** When its entry was offset because the money came back. */
  returnedAt: instant.nullable(),
});
export type Payout = z.infer<typeof payoutSchema>;

const payoutDetailSchema = payoutSchema.extend({
  /** The entries that it pays, oldest first. `part` is how much of each. */
  settles: z.array(chainedEntrySchema.extend({ part: decimal })),
});
export type PayoutDetail = z.infer<typeof payoutDetailSchema>;

const tally = z.object({ count: z.number(), amount: decimal });
const inFlightSchema = z.object({ pending: tally, processing: tally });
export type PayoutsInFlight = z.infer<typeof inFlightSchema>;

const runPaymentSchema = z.object({
  id,
  state: z.enum(RUN_STATES),
  /** Workers who would be paid. */
  payoutCount: z.number(),
  amount: decimal,
  fee: decimal,
  total: decimal,
  /** What advances, charges and other payments since approval have taken of their nets. */
  setOff: decimal,
  /** Workers who would be settled with nothing to pay. */
  nothingDueCount: z.number(),
  /** Workers who would be left out. */
  withoutBankDetails: z.array(z.object({ id, name: z.string() })),
  /** Workers whose money is on its way. */
  inFlightCount: z.number(),
  /** Binds each worker's amount, fee and bank account. */
  fingerprint: z.string(),
});
export type RunPayment = z.infer<typeof runPaymentSchema>;

const readsPayouts = {
  method: 'GET',
  access: ADMINS,
  reads: ['payouts', 'ledger', 'parties'],
} as const;
const movesMoney = {
  method: 'POST',
  access: ADMINS,
  output: payoutSchema,
  changes: ['payouts', 'ledger', 'payroll'],
} as const;

export const payoutApi = {
  list: defineOperation({
    ...readsPayouts,
    summary: 'List payouts, newest first',
    path: '/payouts',
    input: pageInput.extend({
      projectId: id.optional(),
      partyId: id.optional(),
      batchId: id.optional(),
      payrollRunId: id.optional(),
      state: z.enum(PAYOUT_STATES).optional(),
      search: text(200).optional(),
    }),
    output: pageOf(payoutSchema),
  }),
  inFlight: defineOperation({
    ...readsPayouts,
    summary: 'Add up the payouts that are pending or processing',
    path: '/payouts/in-flight',
    input: z.object({ projectId: id.optional() }),
    output: inFlightSchema,
  }),
  read: defineOperation({
    ...readsPayouts,
    summary: 'Read a payout, with the entries that it pays',
    path: '/payouts/:id',
    input: byId,
    output: payoutDetailSchema,
  }),
  quote: defineOperation({
    summary:
      'Check a payout and get its fee. The quote works once, and expires.',
    method: 'POST',
    path: '/payouts/quote',
    access: ADMINS,
    input: payment,
    output: quoteSchema,
  }),
  confirm: defineOperation({
    ...movesMoney,
    summary: 'Confirm a quote, which makes a pending payout',
    path: '/payouts',
    input: confirmation.extend({ quoteId: id }),
  }),
  record: defineOperation({
    ...movesMoney,
    summary: 'Record a payment in cash or by cheque, which has no fee',
    path: '/payouts/by-hand',
    input: payment.extend({
      ...confirmation.shape,
      method: z.enum(BY_HAND),
      providerRef: requiredText(LONGEST_REFERENCE),
    }),
  }),
  cancel: defineOperation({
    ...movesMoney,
    summary: 'Cancel a payout that has not gone to the bank',
    path: '/payouts/:id/cancel',
    input: byId,
  }),
  settle: defineOperation({
    ...movesMoney,
    summary:
      'Record the bank’s answer. A payout that is paid posts to the ledger.',
    path: '/payouts/:id/settle',
    input: confirmation
      .extend({
        id,
        outcome: z.enum(OUTCOMES),
        providerRef: text(LONGEST_REFERENCE).nullish(),
        reason: text(1000).nullish(),
      })
      .refine(
        ({ outcome, providerRef }) => outcome === 'failed' || providerRef,
        becauseMissing('referenceNeeded', 'providerRef'),
      ),
  }),
  quoteRun: defineOperation({
    ...readsPayouts,
    summary: 'Work out what paying the rest of a payroll run would come to',
    path: '/payroll-runs/:id/payment',
    input: z.object({ id, method: z.enum(PAYOUT_METHODS) }),
    output: runPaymentSchema,
    reads: [...readsPayouts.reads, 'payroll', 'company'],
  }),
  payRun: defineOperation({
    ...movesMoney,
    summary:
      'Pay the rest of a payroll run as it was worked out. Answers what was paid.',
    path: '/payroll-runs/:id/pay',
    input: paidBy.safeExtend({
      ...confirmation.shape,
      id,
      fingerprint: z.string().max(100),
    }),
    output: runPaymentSchema,
  }),
};
