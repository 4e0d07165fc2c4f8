import * as z from 'zod';
import { ADMINS, SITE_MANAGERS, type Role } from '../domain/roles';
import {
  approvalSchema,
  approvalStateFilter,
  decisionInput,
} from './approvals';
import {
  aboveZero,
  because,
  byId,
  decimal,
  id,
  noContent,
  pageInput,
  pageOf,
  text,
  zeroOrMore,
} from './fields';
import { defineOperation } from './operation';

/** A contractor sees only their own orders and bills. */
export const BILLING_ROLES: readonly Role[] = [...SITE_MANAGERS, 'contractor'];

export const MOST_LINES = 5000;

/** Lines that name each BOQ item once. */
export const itemLines = <Line extends z.ZodType<{ boqItemId: string }>>(
  line: Line,
): z.ZodArray<Line> =>
  z
    .array(line)
    .min(1)
    .max(MOST_LINES)
    .refine(
      lines => new Set(lines.map(each => each.boqItemId)).size === lines.length,
      because('itemRepeated'),
    );

export const billingFilter = pageInput.extend({
  projectId: id.optional(),
  partyId: id.optional(),
  state: approvalStateFilter,
});

/** A BOQ item at the rate that the contractor is paid. */
export const pricedItemSchema = z.object({
  boqItemId: id,
  code: z.string(),
  description: z.string(),
  unit: z.string(),
  qty: decimal,
  rate: decimal,
  amount: decimal,
});
export type PricedItem = z.infer<typeof pricedItemSchema>;

const orderLineSchema = pricedItemSchema.extend({
  /** All that the party has installed of this item. */
  measuredQty: decimal,
  billedQty: decimal,
  billedAmount: decimal,
  /** On bills that are not posted yet. */
  pendingQty: decimal,
  /** The most that a new bill may take. */
  billableQty: decimal,
  /** By how much all orders together exceed the BOQ. Always null for a contractor. */
  aboveBoqQty: decimal.nullable(),
});
export type OrderLine = z.infer<typeof orderLineSchema>;

const orderSummarySchema = approvalSchema.extend({
  projectId: id,
  partyId: id,
  partyName: z.string(),
  projectName: z.string(),
  number: z.number(),
  title: z.string().nullable(),
  amount: decimal,
  billedAmount: decimal,
  isClosed: z.boolean(),
  isAboveBoq: z.boolean(),
});
export type OrderSummary = z.infer<typeof orderSummarySchema>;

const workOrderSchema = orderSummarySchema.extend({
  lines: z.array(orderLineSchema),
});
export type WorkOrder = z.infer<typeof workOrderSchema>;

export const orderLineInput = z.object({
  boqItemId: id,
  qty: aboveZero,
  rate: zeroOrMore,
});
export type NewOrderLine = z.infer<typeof orderLineInput>;

const orderFields = z.object({
  title: text(200).nullish(),
  lines: itemLines(orderLineInput),
});

const adminAction = {
  method: 'POST',
  access: ADMINS,
  output: workOrderSchema,
  changes: ['orders'],
} as const;

export const workOrderApi = {
  list: defineOperation({
    summary: 'List work orders, newest first',
    method: 'GET',
    path: '/work-orders',
    access: BILLING_ROLES,
    input: billingFilter,
    output: pageOf(orderSummarySchema),
    reads: ['orders', 'ledger', 'boq'],
  }),
  read: defineOperation({
    summary: 'Read a work order, with what is measured and billed on each line',
    method: 'GET',
    path: '/work-orders/:id',
    access: BILLING_ROLES,
    input: byId,
    output: workOrderSchema,
    reads: ['orders', 'bills', 'ledger', 'boq', 'progress'],
  }),
  ordered: defineOperation({
    summary: 'How much of each BOQ item is on orders',
    method: 'GET',
    path: '/ordered-quantities',
    access: SITE_MANAGERS,
    input: z.object({ projectId: id }),
    output: z.object({
      items: z.array(z.object({ boqItemId: id, qty: decimal })),
    }),
    reads: ['orders', 'ledger'],
  }),
  create: defineOperation({
    summary:
      'Make a work order. An admin’s is in force at once; an engineer’s waits for an admin.',
    method: 'POST',
    path: '/work-orders',
    access: SITE_MANAGERS,
    input: orderFields.extend({ projectId: id, partyId: id }),
    output: workOrderSchema,
    changes: ['orders'],
  }),
  update: defineOperation({
    summary:
      'Change an order that no bill stands on. A rejected one returns to draft. Once it is in force, only an admin may.',
    method: 'PATCH',
    path: '/work-orders/:id',
    access: SITE_MANAGERS,
    input: orderFields.partial().extend({ id }),
    output: workOrderSchema,
    changes: ['orders'],
  }),
  remove: defineOperation({
    summary:
      'Delete an order that nothing refers to. Once it is in force, only an admin may.',
    method: 'DELETE',
    path: '/work-orders/:id',
    access: SITE_MANAGERS,
    input: byId,
    output: noContent,
    changes: ['orders'],
  }),
  approve: defineOperation({
    ...adminAction,
    summary: 'Put an engineer’s order in force',
    path: '/work-orders/:id/approve',
    input: decisionInput,
  }),
  reject: defineOperation({
    ...adminAction,
    summary: 'Reject an engineer’s order, which they can then edit or delete',
    path: '/work-orders/:id/reject',
    input: decisionInput,
  }),
  close: defineOperation({
    ...adminAction,
    summary: 'Close an order, so that the rest is neither billed nor committed',
    path: '/work-orders/:id/close',
    input: byId,
  }),
  reopen: defineOperation({
    ...adminAction,
    summary: 'Reopen a closed order',
    path: '/work-orders/:id/reopen',
    input: byId,
  }),
};
