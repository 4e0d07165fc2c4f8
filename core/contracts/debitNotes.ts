import * as z from 'zod';
import { ADMINS, SITE_MANAGERS, type Role } from '../domain/roles';
import {
  approvalSchema,
  approvalStateFilter,
  decisionInput,
} from './approvals';
import {
  aboveZero,
  byId,
  decimal,
  id,
  noContent,
  pageInput,
  pageOf,
  reason,
} from './fields';
import { defineOperation } from './operation';

/** A contractor sees their own, once they are on the ledger. */
export const DEBIT_NOTE_READERS: readonly Role[] = [
  ...SITE_MANAGERS,
  'contractor',
];

const debitNoteSchema = approvalSchema.extend({
  projectId: id,
  partyId: id,
  partyName: z.string(),
  projectName: z.string(),
  amount: decimal,
  reason: z.string(),
  offsetAmount: decimal,
  ledgerEntryId: id.nullable(),
});
export type DebitNote = z.infer<typeof debitNoteSchema>;

const debitNoteFields = z.object({ partyId: id, amount: aboveZero, reason });

export const debitNoteApi = {
  list: defineOperation({
    summary: 'List debit notes, newest first',
    method: 'GET',
    path: '/debit-notes',
    access: DEBIT_NOTE_READERS,
    input: pageInput.extend({
      projectId: id.optional(),
      partyId: id.optional(),
      state: approvalStateFilter,
    }),
    output: pageOf(debitNoteSchema),
    reads: ['ledger'],
  }),
  read: defineOperation({
    summary: 'Read a debit note',
    method: 'GET',
    path: '/debit-notes/:id',
    access: DEBIT_NOTE_READERS,
    input: byId,
    output: debitNoteSchema,
    reads: ['ledger'],
  }),
  create: defineOperation({
    summary: 'Draft a debit note',
    method: 'POST',
    path: '/debit-notes',
    access: SITE_MANAGERS,
    input: debitNoteFields.extend({ projectId: id }),
    output: debitNoteSchema,
    changes: ['ledger'],
  }),
  update: defineOperation({
    summary: 'Change a draft debit note',
    method: 'PATCH',
    path: '/debit-notes/:id',
    access: SITE_MANAGERS,
    input: debitNoteFields.partial().extend({ id }),
    output: debitNoteSchema,
    changes: ['ledger'],
  }),
  remove: defineOperation({
    summary: 'Delete a draft debit note',
    method: 'DELETE',
    path: '/debit-notes/:id',
    access: SITE_MANAGERS,
    input: byId,
    output: noContent,
    changes: ['ledger'],
  }),
  approve: defineOperation({
    summary: 'Approve a debit note, which posts it',
    method: 'POST',
    path: '/debit-notes/:id/approve',
    access: ADMINS,
    input: decisionInput,
    output: debitNoteSchema,
    changes: ['ledger'],
  }),
  reject: defineOperation({
    summary: 'Reject a debit note for good',
    method: 'POST',
    path: '/debit-notes/:id/reject',
    access: ADMINS,
    input: decisionInput,
    output: debitNoteSchema,
    changes: ['ledger'],
  }),
};
