import * as z from 'zod';
import { ADMINS } from '../domain/roles';
import {
  aboveZero,
  byId,
  day,
  decimal,
  id,
  noContent,
  pageInput,
  pageOf,
  text,
} from './fields';
import { defineOperation } from './operation';

const clientReceiptSchema = z.object({
  id,
  projectId: id,
  amount: decimal,
  date: day,
  reference: z.string().nullable(),
  note: z.string().nullable(),
});
export type ClientReceipt = z.infer<typeof clientReceiptSchema>;

export const clientReceiptFields = z.object({
  amount: aboveZero,
  date: day,
  reference: text(100).nullish(),
  note: text(200).nullish(),
});

const write = {
  access: ADMINS,
  output: clientReceiptSchema,
  changes: ['clientReceipts'],
} as const;

export const clientReceiptApi = {
  list: defineOperation({
    summary: 'List money received from clients, newest first',
    method: 'GET',
    path: '/client-receipts',
    access: ADMINS,
    input: pageInput.extend({ projectId: id.optional() }),
    output: pageOf(clientReceiptSchema),
    reads: ['clientReceipts'],
  }),
  create: defineOperation({
    ...write,
    summary:
      'Record money received from the client. It stays outside the ledger.',
    method: 'POST',
    path: '/client-receipts',
    input: clientReceiptFields.extend({ projectId: id }),
  }),
  update: defineOperation({
    ...write,
    summary: 'Correct a client receipt',
    method: 'PATCH',
    path: '/client-receipts/:id',
    input: clientReceiptFields.partial().extend({ id }),
  }),
  remove: defineOperation({
    ...write,
    summary: 'Delete a client receipt',
    method: 'DELETE',
    path: '/client-receipts/:id',
    input: byId,
    output: noContent,
  }),
};
