import * as z from 'zod';
import { SITE_MANAGERS, STAFF } from '../domain/roles';
import {
  byId,
  decimal,
  id,
  noContent,
  pageInput,
  pageOf,
  requiredText,
  text,
  zeroOrMore,
} from './fields';
import { defineOperation } from './operation';

const boqItemSchema = z.object({
  id,
  projectId: id,
  section: z.string().nullable(),
  code: z.string(),
  description: z.string(),
  unit: z.string(),
  /** Null on a rate-only line. */
  plannedQty: decimal.nullable(),
  /** Null on an unpriced line, and for storekeepers and supervisors. */
  rate: decimal.nullable(),
  installedQty: decimal,
});
export type BoqItem = z.infer<typeof boqItemSchema>;

const mayBeBlank = (
  maxLength: number,
): z.ZodOptional<z.ZodType<string, string | null>> =>
  text(maxLength)
    .nullable()
    .transform(value => value ?? '')
    .optional();

const boqItemFields = z.object({
  section: text(500).nullish(),
  code: mayBeBlank(100),
  description: requiredText(4000),
  unit: mayBeBlank(100),
  plannedQty: zeroOrMore.nullish(),
  rate: zeroOrMore.nullish(),
});

export const boqApi = {
  list: defineOperation({
    summary: 'List a project’s BOQ items in the bill’s order',
    method: 'GET',
    path: '/boq-items',
    access: STAFF,
    input: pageInput.extend({
      projectId: id.optional(),
      search: text(200).optional(),
    }),
    output: pageOf(boqItemSchema),
    reads: ['boq', 'progress'],
  }),
  read: defineOperation({
    summary: 'Read a BOQ item',
    method: 'GET',
    path: '/boq-items/:id',
    access: STAFF,
    input: byId,
    output: boqItemSchema,
    reads: ['boq', 'progress'],
  }),
  create: defineOperation({
    summary: 'Add a BOQ item at the end of its section',
    method: 'POST',
    path: '/boq-items',
    access: SITE_MANAGERS,
    input: boqItemFields.extend({ projectId: id }),
    output: boqItemSchema,
    changes: ['boq'],
  }),
  update: defineOperation({
    summary: 'Change a BOQ item',
    method: 'PATCH',
    path: '/boq-items/:id',
    access: SITE_MANAGERS,
    input: boqItemFields.partial().extend({ id }),
    output: boqItemSchema,
    changes: ['boq'],
  }),
  remove: defineOperation({
    summary: 'Delete an unused BOQ item',
    method: 'DELETE',
    path: '/boq-items/:id',
    access: SITE_MANAGERS,
    input: byId,
    output: noContent,
    changes: ['boq'],
  }),
};
