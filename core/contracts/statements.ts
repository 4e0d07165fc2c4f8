import * as z from 'zod';
import { CURRENCIES } from '../domain/money';
import { byId, fileAnswer, id } from './fields';
import { chainedEntrySchema, LEDGER_READERS } from './ledger';
import { defineOperation } from './operation';

export const STATEMENT_FORMAT = 'plinthbook-statement';

const hex = (bytes: number): z.ZodString =>
  z.string().regex(new RegExp(`^[0-9a-f]{${bytes * 2}}$`));
const figure = z.string().regex(/^-?\d{1,40}(\.\d{1,40})?$/);
const named = z.object({ id, name: z.string() });

export const statementSchema = z.object({
  format: z.literal(STATEMENT_FORMAT),
  v: z.literal(1),
  company: named.extend({
    currency: z.string().refine(code => CURRENCIES.has(code)),
  }),
  party: named,
  projects: z.array(named),
  issuedAt: z.iso.datetime(),
  balance: figure,
  retentionHeld: figure,
  advanceNotYetDue: figure,
  entries: z.array(
    chainedEntrySchema.extend({ amount: figure, postedAt: z.iso.datetime() }),
  ),
  head: z.object({
    seq: z.int().min(0),
    hash: z.string(),
    signature: z.string().nullable(),
  }),
  publicKey: hex(32),
  signature: hex(64),
});
export type Statement = z.infer<typeof statementSchema>;

export const statementApi = {
  download: defineOperation({
    summary: 'Download a signed statement of all of one party’s entries',
    method: 'GET',
    path: '/parties/:id/statement',
    access: LEDGER_READERS,
    input: byId,
    output: fileAnswer,
    ignoresIdempotencyKey: true,
  }),
};
