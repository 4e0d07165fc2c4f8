import * as z from 'zod';
import { ENTRY_KINDS, ENTRY_PURPOSES, ENTRY_SOURCES } from '../domain/ledger';
import { ADMINS, type Role } from '../domain/roles';
import {
  aboveZero,
  byId,
  decimal,
  id,
  instant,
  pageInput,
  pageOf,
  reason,
  sentInstant,
  text,
} from './fields';
import { defineOperation } from './operation';
import { PARTY_TYPES } from './parties';

/** A contractor reads their own party's ledger only. */
export const LEDGER_READERS: readonly Role[] = ['admin', 'contractor'];

export const chainedEntrySchema = z.object({
  id,
  companyId: id,
  seq: z.number(),
  projectId: id,
  partyId: id,
  kind: z.enum(ENTRY_KINDS),
  purpose: z.enum(ENTRY_PURPOSES).nullable(),
  amount: decimal,
  refId: id.nullable(),
  reversesId: id.nullable(),
  postedAt: instant,
  prevHash: z.string(),
  hash: z.string(),
});

const entrySchema = chainedEntrySchema.extend({
  state: z.literal('posted'),
  source: z.enum(ENTRY_SOURCES).nullable(),
  reason: z.string().nullable(),
  /** How much offsets have taken back, as a positive figure. */
  offsetAmount: decimal,
  partyName: z.string(),
  projectName: z.string(),
  postedByName: z.string().nullable(),
  /** The running balance, in a list of one party's entries. Filters other than the project don't change it. */
  balanceAfter: decimal.optional(),
});
export type LedgerEntry = z.infer<typeof entrySchema>;

const entryDetailSchema = entrySchema.extend({
  /** What was posted with it, and would be offset with it. */
  postedWith: z.array(entrySchema),
  offsets: z.array(entrySchema),
});
export type LedgerEntryDetail = z.infer<typeof entryDetailSchema>;

const balanceSchema = z.object({
  balance: decimal,
  available: decimal,
  retentionHeld: decimal,
  advanceNotYetDue: decimal,
});

const partyBalanceSchema = balanceSchema.extend({
  id,
  name: z.string(),
  type: z.enum(PARTY_TYPES),
});
export type PartyBalance = z.infer<typeof partyBalanceSchema>;

const totalsSchema = z.object({
  owedToParties: decimal,
  owedByParties: decimal,
  retentionHeld: decimal,
  advanceNotYetDue: decimal,
});
export type LedgerTotals = z.infer<typeof totalsSchema>;

export const ledgerApi = {
  balance: defineOperation({
    summary: 'Read a party’s balance, on one project or on all',
    method: 'GET',
    path: '/parties/:id/balance',
    access: LEDGER_READERS,
    input: z.object({ id, projectId: id.optional() }),
    output: partyBalanceSchema,
    reads: ['ledger', 'payouts', 'parties'],
  }),
  balances: defineOperation({
    summary: 'List parties by name, with their balances',
    method: 'GET',
    path: '/ledger/balances',
    access: ADMINS,
    input: pageInput.extend({
      projectId: id.optional(),
      type: z.enum(PARTY_TYPES).optional(),
      search: text(200).optional(),
    }),
    output: pageOf(partyBalanceSchema),
    reads: ['ledger', 'payouts', 'parties', 'workers'],
  }),
  totals: defineOperation({
    summary: 'Add up what is owed to and by all parties',
    method: 'GET',
    path: '/ledger/totals',
    access: ADMINS,
    input: z.object({ projectId: id.optional() }),
    output: totalsSchema,
    reads: ['ledger'],
  }),
  entries: defineOperation({
    summary: 'List posted entries, newest first',
    method: 'GET',
    path: '/ledger/entries',
    access: LEDGER_READERS,
    input: pageInput.extend({
      partyId: id.optional(),
      projectId: id.optional(),
      refId: id.optional(),
      kind: z.enum(ENTRY_KINDS).optional(),
      postedFrom: sentInstant.optional(),
      postedBefore: sentInstant.optional(),
    }),
    output: pageOf(entrySchema),
    reads: ['ledger'],
  }),
  entry: defineOperation({
    summary: 'Read an entry, with what was posted with it and its offsets',
    method: 'GET',
    path: '/ledger/entries/:id',
    access: LEDGER_READERS,
    input: byId,
    output: entryDetailSchema,
    reads: ['ledger'],
  }),
  offset: defineOperation({
    summary:
      'Take back an entry, and what was posted with it. Answers the new entry.',
    method: 'POST',
    path: '/ledger/entries/:id/offset',
    access: ADMINS,
    input: z.object({ id, amount: aboveZero.optional(), reason }),
    output: entrySchema,
    changes: [
      'ledger',
      'advances',
      'attendance',
      'bills',
      'fieldNotes',
      'orders',
      'payouts',
      'payroll',
      'stock',
    ],
  }),
};
