import Big from 'big.js';
import * as z from 'zod';
import { CHANGE_SORTS } from '../domain/changeOrders';
import { ADMINS, SITE_MANAGERS } from '../domain/roles';
import { approvalSchema, decisionInput } from './approvals';
import {
  because,
  byId,
  decimal,
  id,
  instant,
  noContent,
  pageOf,
  reason,
  signedDecimal,
  zeroOrMore,
} from './fields';
import { defineOperation } from './operation';
import {
  BILLING_ROLES,
  billingFilter,
  itemLines,
  pricedItemSchema,
} from './workOrders';

const MOST_DAYS = 3650;

const changeSummarySchema = approvalSchema.extend({
  number: z.number(),
  sort: z.enum(CHANGE_SORTS),
  projectId: id,
  projectName: z.string(),
  partyId: id,
  partyName: z.string(),
  workOrderId: id.nullable(),
  /** Negative for an omission. */
  amount: decimal,
  extraDays: z.number(),
  reason: z.string(),
  isIncentive: z.boolean(),
  approvedAt: instant.nullable(),
  ledgerEntryId: id.nullable(),
});
export type ChangeSummary = z.infer<typeof changeSummarySchema>;

const changeOrderSchema = changeSummarySchema.extend({
  lines: z.array(pricedItemSchema),
});
export type ChangeOrder = z.infer<typeof changeOrderSchema>;

const effectSchema = z.object({
  count: z.number(),
  amount: decimal,
  extraDays: z.number(),
});
const changeEffectSchema = z.object({
  approved: effectSchema,
  waiting: effectSchema,
});
export type ChangeEffect = z.infer<typeof changeEffectSchema>;

const change = signedDecimal.refine(
  value => !Big(value).eq(0),
  because('changeIsZero'),
);

const variationLine = z.object({
  boqItemId: id,
  qty: change,
  /** For an item that is new to the order. */
  rate: zeroOrMore.nullish(),
});
export type VariationLine = z.infer<typeof variationLine>;

const changeFields = z.object({
  /** A variation's amount comes from its lines, whatever is sent here. */
  amount: signedDecimal.nullish(),
  lines: itemLines(variationLine).nullish(),
  reason,
  /** Approval moves the project's planned end by this many days. */
  extraDays: z.number().int().min(-MOST_DAYS).max(MOST_DAYS).nullish(),
});

const write = {
  access: SITE_MANAGERS,
  output: changeOrderSchema,
  changes: ['orders'],
} as const;
const decision = { ...write, method: 'POST', input: decisionInput } as const;

export const changeOrderApi = {
  list: defineOperation({
    summary:
      'List change orders, newest first. A contractor gets their own, once approved.',
    method: 'GET',
    path: '/change-orders',
    access: BILLING_ROLES,
    input: billingFilter,
    output: pageOf(changeSummarySchema),
    reads: ['orders', 'ledger'],
  }),
  read: defineOperation({
    summary: 'Read a change order',
    method: 'GET',
    path: '/change-orders/:id',
    access: BILLING_ROLES,
    input: byId,
    output: changeOrderSchema,
    reads: ['orders', 'ledger'],
  }),
  effect: defineOperation({
    summary:
      'What a project’s change orders add to its cost and its planned end',
    method: 'GET',
    path: '/projects/:id/change-effect',
    access: SITE_MANAGERS,
    input: byId,
    output: changeEffectSchema,
    reads: ['orders', 'ledger'],
  }),
  create: defineOperation({
    ...write,
    summary:
      'Draft a lump sum or, with `lines`, a variation of `workOrderId` (left out: the party’s one open order). Omissions are negative.',
    method: 'POST',
    path: '/change-orders',
    input: changeFields.extend({
      projectId: id,
      partyId: id,
      workOrderId: id.nullish(),
    }),
  }),
  update: defineOperation({
    ...write,
    summary: 'Change an undecided change order, which returns it to draft',
    method: 'PATCH',
    path: '/change-orders/:id',
    input: changeFields.partial().extend({ id }),
  }),
  remove: defineOperation({
    ...write,
    summary: 'Delete an undecided change order',
    method: 'DELETE',
    path: '/change-orders/:id',
    input: byId,
    output: noContent,
  }),
  verify: defineOperation({
    ...decision,
    summary: 'Verify a change order',
    path: '/change-orders/:id/verify',
  }),
  reject: defineOperation({
    ...decision,
    summary: 'Return a verified change order to draft',
    path: '/change-orders/:id/reject',
  }),
  approve: defineOperation({
    ...decision,
    summary:
      'Approve a change order: a lump sum posts, and a variation changes the order and the BOQ',
    path: '/change-orders/:id/approve',
    access: ADMINS,
    changes: ['orders', 'ledger', 'boq', 'projects'],
  }),
};
