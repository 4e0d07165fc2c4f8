import * as z from 'zod';
import { BILL_BASES } from '../domain/bills';
import { ADMINS, SITE_MANAGERS } from '../domain/roles';
import { approvalSchema, decisionInput } from './approvals';
import {
  aboveZero,
  because,
  byId,
  day,
  decimal,
  id,
  noContent,
  pageOf,
  percent,
  reason,
  text,
  zeroOrMore,
} from './fields';
import { defineOperation } from './operation';
import {
  BILLING_ROLES,
  billingFilter,
  itemLines,
  MOST_LINES,
  pricedItemSchema,
} from './workOrders';

/** `qty` is what this bill certifies. */
const billLineSchema = pricedItemSchema.extend({
  claimedQty: decimal,
  previousQty: decimal,
  toDateQty: decimal,
  /** Why less was certified than claimed. */
  reason: z.string().nullable(),
});
export type BillLine = z.infer<typeof billLineSchema>;

export const billedReceiptSchema = z.object({
  id,
  materialName: z.string(),
  unit: z.string(),
  qty: decimal,
  rate: decimal.nullable(),
  value: decimal,
  date: day,
  deliveryNote: z.string().nullable(),
});
export type BilledReceipt = z.infer<typeof billedReceiptSchema>;

const billSummarySchema = approvalSchema.extend({
  projectId: id,
  partyId: id,
  partyName: z.string(),
  projectName: z.string(),
  /** Counts the party's bills on the project. */
  number: z.number(),
  basis: z.enum(BILL_BASES),
  workOrderId: id.nullable(),
  invoiceNumber: z.string().nullable(),
  date: day,
  description: z.string().nullable(),
  /** The contractor sent it. */
  isClaim: z.boolean(),
  isFinal: z.boolean(),
  isOnAccount: z.boolean(),
  claimed: decimal,
  /** What is certified, before tax. */
  work: decimal,
  onAccountDeducted: decimal,
  /** The work less what was billed on account. It posts as the bill, and the percentages apply to it. */
  amount: decimal,
  taxPct: decimal.nullable(),
  tax: decimal,
  retentionPct: decimal,
  retention: decimal,
  withholdingPct: decimal.nullable(),
  withholding: decimal,
  advanceRecovery: decimal,
  net: decimal,
  ledgerEntryId: id.nullable(),
});
export type BillSummary = z.infer<typeof billSummarySchema>;

const billSchema = billSummarySchema.extend({
  lines: z.array(billLineSchema),
  receipts: z.array(billedReceiptSchema),
});
export type Bill = z.infer<typeof billSchema>;

const claimedLine = z.object({ boqItemId: id, qty: zeroOrMore });
export type ClaimedLine = z.infer<typeof claimedLine>;

const billFields = z.object({
  amount: aboveZero.nullish(),
  receiptIds: z.array(id).min(1).max(MOST_LINES).nullish(),
  /** This bill's quantities. Null, or left out of a new bill, takes all unbilled measured work. */
  lines: itemLines(claimedLine).nullish(),
  taxPct: percent.nullish(),
  withholdingPct: percent.nullish(),
  invoiceNumber: text(100).nullish(),
  date: day.optional(),
  description: text(1000).nullish(),
  isFinal: z.boolean().optional(),
});
export type BillFields = z.infer<typeof billFields>;

const action = {
  method: 'POST',
  output: billSchema,
  changes: ['bills'],
} as const;

export const billApi = {
  list: defineOperation({
    summary: 'List bills, newest first',
    method: 'GET',
    path: '/bills',
    access: BILLING_ROLES,
    input: billingFilter,
    output: pageOf(billSummarySchema),
    reads: ['bills', 'ledger'],
  }),
  read: defineOperation({
    summary:
      'Read a bill. Until it is posted, its deductions are worked out afresh.',
    method: 'GET',
    path: '/bills/:id',
    access: BILLING_ROLES,
    input: byId,
    output: billSchema,
    reads: ['bills', 'ledger', 'orders'],
  }),
  create: defineOperation({
    summary: 'Draft a bill from a work order, from receipts or for an amount',
    method: 'POST',
    path: '/bills',
    access: BILLING_ROLES,
    input: billFields
      .extend({ projectId: id, partyId: id, workOrderId: id.nullish() })
      .refine(
        ({ amount, receiptIds, workOrderId }) =>
          amount || receiptIds || workOrderId,
        because('billHasNoBasis', 'amount'),
      ),
    output: billSchema,
    changes: ['bills'],
  }),
  update: defineOperation({
    summary: 'Change a bill that is not posted, which returns it to draft',
    method: 'PATCH',
    path: '/bills/:id',
    access: BILLING_ROLES,
    input: billFields.extend({ id }),
    output: billSchema,
    changes: ['bills'],
  }),
  remove: defineOperation({
    summary: 'Delete a bill that is not posted',
    method: 'DELETE',
    path: '/bills/:id',
    access: BILLING_ROLES,
    input: byId,
    output: noContent,
    changes: ['bills'],
  }),
  certify: defineOperation({
    ...action,
    summary:
      'Certify less than was claimed, on some lines or of an amount. The bill returns to draft.',
    path: '/bills/:id/certify',
    access: SITE_MANAGERS,
    input: billFields
      .pick({ lines: true, amount: true })
      .extend({ id, reason })
      .refine(
        ({ amount, lines }) => amount || lines,
        because('billHasNoBasis', 'amount'),
      ),
  }),
  verify: defineOperation({
    ...action,
    summary: 'Verify a bill',
    path: '/bills/:id/verify',
    access: SITE_MANAGERS,
    input: decisionInput,
  }),
  approve: defineOperation({
    ...action,
    summary: 'Approve a bill that someone else verified, which posts it',
    path: '/bills/:id/approve',
    access: ADMINS,
    input: decisionInput,
    changes: ['bills', 'ledger', 'advances', 'orders'],
  }),
  reject: defineOperation({
    ...action,
    summary: 'Send a verified bill, or a contractor’s claim, back to draft',
    path: '/bills/:id/reject',
    access: SITE_MANAGERS,
    input: decisionInput,
  }),
  cancel: defineOperation({
    ...action,
    summary:
      'Take back an approved bill that came to nothing, and so has no entry to offset',
    path: '/bills/:id/cancel',
    access: ADMINS,
    input: z.object({ id, reason }),
    changes: ['bills', 'orders'],
  }),
};
