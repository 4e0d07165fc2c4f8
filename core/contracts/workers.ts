import * as z from 'zod';
import { ADMINS, type Role } from '../domain/roles';
import { PAYERS, WORKER_KINDS } from '../domain/wages';
import {
  aboveZero,
  byId,
  day,
  decimal,
  id,
  name,
  noContent,
  pageInput,
  pageOf,
  text,
} from './fields';
import { defineOperation } from './operation';

export const MUSTER_KEEPERS: readonly Role[] = ['admin', 'supervisor'];
export const MUSTER_READERS: readonly Role[] = [...MUSTER_KEEPERS, 'engineer'];

const kind = z.enum(WORKER_KINDS);
const paidBy = z.enum(PAYERS);
const stint = z.object({ joinedAt: day, leftAt: day.nullable() });

/** `kind`, `paidBy` and the two rates are today's terms. `joinedAt` and `leftAt` are the latest stint. */
const workerSchema = stint.extend({
  id,
  projectId: id,
  partyId: id,
  name: z.string(),
  phone: z.string().nullable(),
  trade: z.string().nullable(),
  contractorId: id.nullable(),
  contractorName: z.string().nullable(),
  kind,
  paidBy,
  dailyWage: decimal.nullable(),
  pieceRate: decimal.nullable(),
  terms: z.array(
    z.object({ startsOn: day.nullable(), kind, rate: decimal, paidBy }),
  ),
  pastStints: z.array(stint),
  isErased: z.boolean(),
});
export type Worker = z.infer<typeof workerSchema>;

/** What a list shows of a worker, who may not have been added yet. */
export const workerFactsSchema = workerSchema.pick({
  name: true,
  phone: true,
  trade: true,
  contractorName: true,
  kind: true,
  paidBy: true,
  dailyWage: true,
  pieceRate: true,
  joinedAt: true,
  leftAt: true,
});
export type WorkerFacts = z.infer<typeof workerFactsSchema>;

const workerFields = z.object({
  name,
  phone: text(40).nullish(),
  trade: text(80).nullish(),
  contractorId: id.nullish(),
  joinedAt: day,
  leftAt: day.nullish(),
  kind,
  paidBy: paidBy.optional(),
  dailyWage: aboveZero.nullish(),
  pieceRate: aboveZero.nullish(),
});

const changesWorker = {
  access: MUSTER_KEEPERS,
  output: workerSchema,
  changes: ['workers', 'parties'],
} as const;

export const workerApi = {
  list: defineOperation({
    summary: 'List workers by name, with those who have left',
    method: 'GET',
    path: '/workers',
    access: MUSTER_READERS,
    input: pageInput.extend({ projectId: id.optional() }),
    output: pageOf(workerSchema),
    reads: ['workers', 'parties'],
  }),
  read: defineOperation({
    summary: 'Read a worker',
    method: 'GET',
    path: '/workers/:id',
    access: MUSTER_READERS,
    input: byId,
    output: workerSchema,
    reads: ['workers', 'parties'],
  }),
  create: defineOperation({
    ...changesWorker,
    summary: 'Add a worker, with a party of their own',
    method: 'POST',
    path: '/workers',
    input: workerFields.extend({ projectId: id }),
  }),
  update: defineOperation({
    ...changesWorker,
    summary: 'Change a worker. New pay holds from `startsOn`, or from today.',
    method: 'PATCH',
    path: '/workers/:id',
    input: workerFields.partial().extend({ id, startsOn: day.optional() }),
    changes: ['workers', 'parties', 'payroll', 'advances', 'ledger'],
  }),
  leave: defineOperation({
    ...changesWorker,
    summary: 'Take a worker off the roll after their last day',
    method: 'POST',
    path: '/workers/:id/leave',
    input: z.object({ id, leftAt: day }),
    changes: ['workers', 'payroll', 'advances', 'ledger'],
  }),
  rejoin: defineOperation({
    ...changesWorker,
    summary: 'Put a worker who left back on the roll',
    method: 'POST',
    path: '/workers/:id/rejoin',
    input: z.object({ id, joinedAt: day }),
  }),
  erase: defineOperation({
    summary: 'Erase a worker’s personal data, keeping their days and ledger',
    method: 'POST',
    path: '/workers/:id/erase',
    access: ADMINS,
    input: byId,
    output: workerSchema,
    changes: [
      'workers',
      'parties',
      'attendance',
      'payroll',
      'advances',
      'ledger',
      'payouts',
    ],
  }),
  remove: defineOperation({
    ...changesWorker,
    summary: 'Delete a worker who has no records',
    method: 'DELETE',
    path: '/workers/:id',
    input: byId,
    output: noContent,
  }),
};
