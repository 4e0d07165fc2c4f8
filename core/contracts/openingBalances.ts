import * as z from 'zod';
import { ADMINS, SITE_MANAGERS } from '../domain/roles';
import { recoveryPercent } from './advances';
import {
  approvalSchema,
  approvalStateFilter,
  decisionInput,
} from './approvals';
import {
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

const openingBalanceSchema = approvalSchema.extend({
  projectId: id,
  partyId: id,
  partyName: z.string(),
  projectName: z.string(),
  /** Payable now, with retention left out. */
  owed: decimal,
  retentionHeld: decimal,
  /** Given earlier and still to be recovered. */
  advance: decimal,
  recoveryPct: decimal.nullable(),
  note: z.string().nullable(),
});
export type OpeningBalance = z.infer<typeof openingBalanceSchema>;

const figures = z.object({
  owed: zeroOrMore.nullish(),
  retentionHeld: zeroOrMore.nullish(),
  advance: zeroOrMore.nullish(),
  recoveryPct: recoveryPercent.nullish(),
  note: text(1000).nullish(),
});

const decision = {
  method: 'POST',
  input: decisionInput,
  output: openingBalanceSchema,
  changes: ['ledger'],
} as const;

export const openingBalanceApi = {
  list: defineOperation({
    summary: 'List opening balances, newest first',
    method: 'GET',
    path: '/opening-balances',
    access: SITE_MANAGERS,
    input: pageInput.extend({
      projectId: id.optional(),
      partyId: id.optional(),
      state: approvalStateFilter,
    }),
    output: pageOf(openingBalanceSchema),
    reads: ['ledger'],
  }),
  read: defineOperation({
    summary: 'Read an opening balance',
    method: 'GET',
    path: '/opening-balances/:id',
    access: SITE_MANAGERS,
    input: byId,
    output: openingBalanceSchema,
    reads: ['ledger'],
  }),
  create: defineOperation({
    summary: 'Draft where a party stood on a project before the ledger began',
    method: 'POST',
    path: '/opening-balances',
    access: ADMINS,
    input: figures.extend({ projectId: id, partyId: id }),
    output: openingBalanceSchema,
    changes: ['ledger'],
  }),
  update: defineOperation({
    summary: 'Change an opening balance, which returns it to draft',
    method: 'PATCH',
    path: '/opening-balances/:id',
    access: ADMINS,
    input: figures.extend({ id }),
    output: openingBalanceSchema,
    changes: ['ledger'],
  }),
  remove: defineOperation({
    summary: 'Delete an opening balance that is not yet decided',
    method: 'DELETE',
    path: '/opening-balances/:id',
    access: ADMINS,
    input: byId,
    output: noContent,
    changes: ['ledger'],
  }),
  verify: defineOperation({
    ...decision,
    summary: 'Verify an opening amount owed',
    path: '/opening-balances/:id/verify',
    access: SITE_MANAGERS,
  }),
  approve: defineOperation({
    ...decision,
    summary: 'Approve an opening balance, which posts it',
    path: '/opening-balances/:id/approve',
    access: ADMINS,
  }),
  reject: defineOperation({
    ...decision,
    summary: 'Reject an opening balance',
    path: '/opening-balances/:id/reject',
    access: SITE_MANAGERS,
  }),
};
