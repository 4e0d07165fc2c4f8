import * as z from 'zod';
import { ROLES } from '../domain/roles';
import { id, requiredText } from './fields';
import { defineOperation, type Operation } from './operation';
import { problemSchema } from './problem';

export const SYNC_KIND_NAMES = [
  'attendance',
  'progress',
  'fieldNote',
  'stockTxn',
  'pieceWork',
] as const;
export type SyncKindName = (typeof SYNC_KIND_NAMES)[number];

export const LARGEST_BATCH = 500;

/** A POST that can wait in a device's outbox. */
export interface SyncKind<Op extends Operation = Operation> {
  name: SyncKindName;
  operation: Op;
}

export const defineSyncKind = <Op extends Operation>(
  name: SyncKindName,
  operation: Op,
): SyncKind<Op> => ({ name, operation });

// Time, kind and payload are checked item by item, so that a bad one is refused alone.
const syncItemSchema = z.object({
  id,
  createdAt: z.string(),
  /** With it, a refusal is final until the item comes again with a higher number. */
  revision: z.int32().min(0).optional(),
  op: z.object({ kind: z.string(), payload: z.unknown() }),
});
export type SyncItem = z.infer<typeof syncItemSchema>;

const syncResultSchema = z.object({
  id,
  status: z.enum(['applied', 'conflict', 'refused']),
  record: z.unknown().optional(),
  problem: problemSchema.optional(),
});
export type SyncResult = z.infer<typeof syncResultSchema>;

export const syncApi = {
  send: defineOperation({
    summary: 'Apply what a device queued, in order and once only',
    method: 'POST',
    path: '/sync',
    access: ROLES,
    status: 200,
    input: z.object({
      deviceId: requiredText(200),
      items: z.array(syncItemSchema).max(LARGEST_BATCH),
    }),
    output: z.object({ results: z.array(syncResultSchema) }),
    ignoresIdempotencyKey: true,
  }),
};
