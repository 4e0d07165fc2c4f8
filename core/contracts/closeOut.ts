import * as z from 'zod';
import { ACCOUNT_HEADS, CLOSE_OUT_CHECKS } from '../domain/closeOut';
import { ADMINS } from '../domain/roles';
import {
  byId,
  decimal,
  id,
  instant,
  pageInput,
  pageOf,
  queryFlag,
} from './fields';
import { LEDGER_READERS } from './ledger';
import { defineOperation } from './operation';
import { PARTY_TYPES } from './parties';
import { PROJECT_STATUSES } from './projects';

const checkSchema = z.object({
  key: z.enum(CLOSE_OUT_CHECKS),
  /** How many records, items or parties are still open. 0 is clear. */
  count: z.number(),
  amount: decimal.nullable(),
});
export type Check = z.infer<typeof checkSchema>;

const closeOutSchema = z.object({
  id,
  status: z.enum(PROJECT_STATUSES),
  closedAt: instant.nullable(),
  checks: z.array(checkSchema),
});
export type CloseOut = z.infer<typeof closeOutSchema>;

const finalAccountSchema = z.object({
  /** The party's. */
  id,
  name: z.string(),
  type: z.enum(PARTY_TYPES),
  lines: z.array(z.object({ head: z.enum(ACCOUNT_HEADS), amount: decimal })),
  /** The sum of the lines: the balance, plus retention held, less the advance not yet due. */
  toSettle: decimal,
  balance: decimal,
  retentionHeld: decimal,
  advanceNotYetDue: decimal,
  /** Measured work and accepted deliveries that are on no posted bill. Not part of `toSettle`. */
  unbilled: decimal,
});
export type FinalAccount = z.infer<typeof finalAccountSchema>;

const ACCOUNT_TOPICS = [
  'ledger',
  'bills',
  'orders',
  'progress',
  'stock',
] as const;
const byParty = z.object({ projectId: id, partyId: id });

export const closeOutApi = {
  read: defineOperation({
    summary: 'What is still open on a project',
    method: 'GET',
    path: '/projects/:id/close-out',
    access: ADMINS,
    input: byId,
    output: closeOutSchema,
    reads: [
      ...ACCOUNT_TOPICS,
      'projects',
      'fieldNotes',
      'indents',
      'attendance',
      'payroll',
    ],
  }),
  close: defineOperation({
    summary:
      'Close a project to new site records. With checks still open it needs `confirmOpenChecks`.',
    method: 'POST',
    path: '/projects/:id/close',
    access: ADMINS,
    input: byId.extend({ confirmOpenChecks: z.boolean().optional() }),
    output: closeOutSchema,
    changes: ['projects'],
  }),
  reopen: defineOperation({
    summary: 'Reopen a closed project',
    method: 'POST',
    path: '/projects/:id/reopen',
    access: ADMINS,
    input: byId,
    output: closeOutSchema,
    changes: ['projects'],
  }),
  accounts: defineOperation({
    summary:
      'List the final accounts of a project’s firms, or of its workers, by name',
    method: 'GET',
    path: '/final-accounts',
    access: ADMINS,
    input: pageInput.extend({ projectId: id, ofWorkers: queryFlag.optional() }),
    output: pageOf(finalAccountSchema),
    reads: ACCOUNT_TOPICS,
  }),
  account: defineOperation({
    summary:
      'Read a party’s final account on a project. A contractor gets only their own.',
    method: 'GET',
    path: '/final-accounts/:partyId',
    access: LEDGER_READERS,
    input: byParty,
    output: finalAccountSchema,
    reads: ACCOUNT_TOPICS,
  }),
  callInAdvances: defineOperation({
    summary:
      'Make the rest of a party’s advances fall due, when no bill is left to recover them',
    method: 'POST',
    path: '/final-accounts/:partyId/call-in-advances',
    access: ADMINS,
    input: byParty,
    output: finalAccountSchema,
    changes: ['ledger', 'advances'],
  }),
};
