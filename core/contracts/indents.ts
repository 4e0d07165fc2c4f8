import * as z from 'zod';
import {
  INDENT_STATES,
  INDENT_WORKFLOW,
  type IndentAction,
} from '../domain/indents';
import type { Role } from '../domain/roles';
import { STORE_ROLES } from '../domain/stock';
import {
  aboveZero,
  byId,
  day,
  decimal,
  id,
  instant,
  noContent,
  pageInput,
  pageOf,
  reason,
  text,
} from './fields';
import { materialLines, namedMaterial } from './materials';
import { defineOperation, type Operation } from './operation';

const indentSchema = z.object({
  id,
  projectId: id,
  number: z.number(),
  state: z.enum(INDENT_STATES),
  lines: z.array(
    namedMaterial.extend({
      qty: decimal,
      receivedQty: decimal,
      onHand: decimal,
    }),
  ),
  neededBy: day,
  remarks: z.string().nullable(),
  requestedBy: id,
  requestedByName: z.string().nullable(),
  createdAt: instant,
  submittedAt: instant.nullable(),
  decidedByName: z.string().nullable(),
  decidedAt: instant.nullable(),
  fulfilledAt: instant.nullable(),
  isClosedShort: z.boolean(),
  /** Why it was rejected or closed short. */
  reason: z.string().nullable(),
});
export type Indent = z.infer<typeof indentSchema>;

const indentFields = z.object({
  lines: materialLines(z.object({ materialId: id, qty: aboveZero })),
  neededBy: day,
  remarks: text(1000).nullish(),
});

const withReason = z.object({ id, reason: reason.nullish() });

const action = <Input extends z.ZodObject>(
  verb: IndentAction,
  summary: string,
  input: Input,
): Operation<Input, typeof indentSchema, readonly Role[]> => ({
  summary,
  method: 'POST',
  path: `/indents/:id/${verb}`,
  access: INDENT_WORKFLOW[verb].roles,
  input,
  output: indentSchema,
  changes: ['indents', 'alerts'],
});

export const indentApi = {
  list: defineOperation({
    summary: 'List indents, newest first',
    method: 'GET',
    path: '/indents',
    access: STORE_ROLES,
    input: pageInput.extend({
      projectId: id.optional(),
      state: z.enum(INDENT_STATES).optional(),
      /** Only indents that still ask for this material. */
      awaitingMaterialId: id.optional(),
    }),
    output: pageOf(indentSchema),
    reads: ['indents', 'stock'],
  }),
  read: defineOperation({
    summary: 'Read an indent',
    method: 'GET',
    path: '/indents/:id',
    access: STORE_ROLES,
    input: byId,
    output: indentSchema.extend({
      receipts: z.array(
        z.object({
          receiptId: id,
          materialId: id,
          qty: decimal,
          date: day,
          vendorName: z.string().nullable(),
        }),
      ),
    }),
    reads: ['indents', 'stock'],
  }),
  create: defineOperation({
    summary: 'Draft an indent',
    method: 'POST',
    path: '/indents',
    access: STORE_ROLES,
    input: indentFields.extend({ projectId: id }),
    output: indentSchema,
    changes: ['indents'],
  }),
  reorder: defineOperation({
    summary:
      'Draft an indent for one material, or answer the one that already asks for it',
    method: 'POST',
    path: '/materials/:id/reorder',
    access: STORE_ROLES,
    input: byId,
    output: indentSchema,
    changes: ['indents'],
  }),
  update: defineOperation({
    summary:
      'Change an indent that is not approved, which makes it a draft again',
    method: 'PATCH',
    path: '/indents/:id',
    access: STORE_ROLES,
    input: indentFields.partial().extend({ id }),
    output: indentSchema,
    changes: ['indents', 'alerts'],
  }),
  remove: defineOperation({
    summary: 'Delete a draft indent',
    method: 'DELETE',
    path: '/indents/:id',
    access: STORE_ROLES,
    input: byId,
    output: noContent,
    changes: ['indents'],
  }),
  submit: action('submit', 'Send an indent for approval', byId),
  approve: action(
    'approve',
    'Approve an indent, so that receipts fill it',
    byId,
  ),
  reject: action('reject', 'Reject an indent', withReason),
  close: action(
    'close',
    'Close an indent whose rest will not come',
    withReason,
  ),
};
