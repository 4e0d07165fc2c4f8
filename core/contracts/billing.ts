import * as z from 'zod';
import { NOTE_TYPES } from '../domain/fieldNotes';
import { SITE_MANAGERS } from '../domain/roles';
import { billedReceiptSchema } from './bills';
import { byId, day, decimal, id, pageInput, pageOf } from './fields';
import { defineOperation } from './operation';
import { BILLING_ROLES } from './workOrders';

/** An open order, or with no `workOrderId` a vendor's receipts. */
const billableSchema = z.object({
  id,
  partyId: id,
  partyName: z.string(),
  workOrderId: id.nullable(),
  orderNumber: z.number().nullable(),
  orderTitle: z.string().nullable(),
  /** Of lines or receipts that are on no bill. */
  count: z.number(),
  amount: decimal,
  /** As on the party's latest bill. */
  taxPct: decimal.nullable(),
  withholdingPct: decimal.nullable(),
});
export type Billable = z.infer<typeof billableSchema>;

const billChecksSchema = z.object({
  lines: z.array(
    z.object({
      boqItemId: id,
      orderedQty: decimal,
      measuredQty: decimal,
      photoCount: z.number(),
    }),
  ),
  /** The party's notes that are unresolved, or carry a penalty that is not charged. */
  notes: z.array(
    z.object({
      id,
      type: z.enum(NOTE_TYPES),
      text: z.string(),
      isOpen: z.boolean(),
      unchargedPenalty: decimal.nullable(),
    }),
  ),
  materialAboveNorm: z.array(
    z.object({
      materialId: id,
      materialName: z.string(),
      unit: z.string(),
      qty: decimal,
      cost: decimal,
    }),
  ),
  advancesOutstanding: decimal,
  /** Billed on account, and still not covered by work after this bill. */
  onAccountLeft: decimal,
  likelyDuplicates: z.array(
    z.object({
      id,
      number: z.number(),
      invoiceNumber: z.string().nullable(),
      date: day,
      claimed: decimal,
    }),
  ),
});
export type BillChecks = z.infer<typeof billChecksSchema>;

export const billingApi = {
  billable: defineOperation({
    summary: 'What can be billed now: open orders, and vendors’ receipts',
    method: 'GET',
    path: '/billable',
    access: BILLING_ROLES,
    input: z.object({ projectId: id }),
    output: z.object({ items: z.array(billableSchema) }),
    reads: ['bills', 'orders', 'ledger', 'progress', 'stock'],
  }),
  receipts: defineOperation({
    summary: 'A vendor’s accepted receipts that are on no bill, oldest first',
    method: 'GET',
    path: '/billable/receipts',
    access: BILLING_ROLES,
    input: pageInput.extend({ projectId: id, partyId: id }),
    output: pageOf(billedReceiptSchema),
    reads: ['bills', 'ledger', 'stock'],
  }),
  checks: defineOperation({
    summary: 'What to look at before verifying a bill',
    method: 'GET',
    path: '/bills/:id/checks',
    access: SITE_MANAGERS,
    input: byId,
    output: billChecksSchema,
    reads: ['bills', 'ledger', 'orders', 'progress', 'fieldNotes', 'stock'],
  }),
};
