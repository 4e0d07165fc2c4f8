import * as z from 'zod';
import { ADMINS } from '../domain/roles';
import { because, id, instant, nothing, pageInput, pageOf } from './fields';
import { LEDGER_READERS } from './ledger';
import { defineOperation } from './operation';

const breakSchema = z.object({
  /** Null for a stored balance, which belongs to no one entry. */
  seq: z.number().nullable(),
  entryId: id.nullable(),
  partyId: id.nullable(),
  reason: z.enum([
    'entryChanged',
    'linkBroken',
    'entriesMissing',
    'entryUnsealed',
    'headForged',
    'tailMissing',
    'chainRewritten',
    'keptHeadMissing',
    'balanceDiffers',
  ]),
});
export type ChainBreak = z.infer<typeof breakSchema>;

const findingsSchema = z.object({
  ok: z.boolean(),
  checked: z.number(),
  /** The first 100. */
  breaks: z.array(breakSchema),
  breakCount: z.number(),
});
export type AuditFindings = z.infer<typeof findingsSchema>;

const auditSchema = z.object({
  id,
  startedAt: instant,
  isNightly: z.boolean(),
  keptHead: z.object({ seq: z.number(), hash: z.string() }).nullable(),
  total: z.number(),
  checked: z.number(),
  /** Null while it runs. */
  findings: findingsSchema.nullable(),
});
export type LedgerAudit = z.infer<typeof auditSchema>;

const keptHeadInput = z
  .object({
    seq: z.coerce.number<number>().int().min(0).optional(),
    hash: z
      .string()
      .toLowerCase()
      .regex(/^[0-9a-f]{64}$/, because('notAHash'))
      .optional(),
  })
  .refine(
    ({ seq, hash }) => (seq === undefined) === (hash === undefined),
    because('headIncomplete', 'hash'),
  );

const sealSchema = z.object({
  seq: z.number(),
  hash: z.string(),
  signature: z.string().nullable(),
  publicKey: z.string(),
});

export const ledgerAuditApi = {
  run: defineOperation({
    summary:
      'Check the whole chain, and that it still holds a head kept outside',
    method: 'GET',
    path: '/ledger/audit',
    access: ADMINS,
    input: keptHeadInput,
    output: findingsSchema,
  }),
  start: defineOperation({
    summary:
      'Start an audit that is kept on record. A long chain is checked in the background.',
    method: 'POST',
    path: '/ledger/audits',
    access: ADMINS,
    input: keptHeadInput,
    output: auditSchema,
    changes: ['ledger'],
  }),
  list: defineOperation({
    summary: 'List audits with their progress and findings, newest first',
    method: 'GET',
    path: '/ledger/audits',
    access: ADMINS,
    input: pageInput,
    output: pageOf(auditSchema),
    reads: ['ledger'],
  }),
  seal: defineOperation({
    summary: 'Read the chain’s signed head and the company’s public key',
    method: 'GET',
    path: '/ledger/head',
    access: LEDGER_READERS,
    input: nothing,
    output: sealSchema,
    reads: ['ledger'],
  }),
};
