import Big from 'big.js';
import * as z from 'zod';
import type { Role } from '../domain/roles';
import {
  aboveZero,
  because,
  byId,
  day,
  decimal,
  id,
  instant,
  pageInput,
  pageOf,
  percent,
  queryFlag,
  text,
} from './fields';
import { defineOperation } from './operation';

const ADVANCE_GIVERS: readonly Role[] = ['admin', 'supervisor'];
/** Supervisors and engineers see workers' advances only, and a contractor their own. */
export const ADVANCE_READERS: readonly Role[] = [
  ...ADVANCE_GIVERS,
  'engineer',
  'contractor',
];

export const recoveryPercent = percent.refine(
  value => Big(value).gt(0),
  because('notAboveZero'),
);

const advanceSchema = z.object({
  id,
  projectId: id,
  partyId: id,
  partyName: z.string(),
  amount: decimal,
  date: day,
  recoveryPct: decimal.nullable(),
  recovered: decimal,
  outstanding: decimal,
  notYetDue: decimal,
  isOffset: z.boolean(),
  note: z.string().nullable(),
  ledgerEntryId: id,
  createdByName: z.string().nullable(),
  createdAt: instant,
});
export type Advance = z.infer<typeof advanceSchema>;

export const advanceApi = {
  list: defineOperation({
    summary: 'List advances, newest first',
    method: 'GET',
    path: '/advances',
    access: ADVANCE_READERS,
    input: pageInput.extend({
      projectId: id.optional(),
      partyId: id.optional(),
      workersOnly: queryFlag.optional(),
    }),
    output: pageOf(advanceSchema),
    reads: ['advances', 'ledger'],
  }),
  read: defineOperation({
    summary: 'Read an advance',
    method: 'GET',
    path: '/advances/:id',
    access: ADVANCE_READERS,
    input: byId,
    output: advanceSchema,
    reads: ['advances', 'ledger'],
  }),
  give: defineOperation({
    summary:
      'Give an advance. Supervisors give to workers only, and only an admin sets instalments.',
    method: 'POST',
    path: '/advances',
    access: ADVANCE_GIVERS,
    input: z.object({
      projectId: id,
      partyId: id,
      amount: aboveZero,
      date: day,
      recoveryPct: recoveryPercent.nullish(),
      note: text(1000).nullish(),
    }),
    output: advanceSchema,
    changes: ['advances', 'ledger'],
  }),
};
