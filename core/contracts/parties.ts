import * as z from 'zod';
import { ADMINS, ROLES, STAFF } from '../domain/roles';
import {
  byId,
  decimal,
  id,
  name,
  noContent,
  pageInput,
  pageOf,
  percent,
  queryFlag,
  text,
} from './fields';
import { defineOperation } from './operation';

/** The parties that people add by hand. A worker's party is made with the worker. */
export const FIRM_TYPES = ['contractor', 'subcontractor', 'vendor'] as const;
export const PARTY_TYPES = [...FIRM_TYPES, 'worker'] as const;
export type FirmType = (typeof FIRM_TYPES)[number];

const partySchema = z.object({
  id,
  companyId: id,
  type: z.enum(PARTY_TYPES),
  name: z.string(),
  phone: z.string().nullable(),
  /** Null for storekeepers and supervisors, who need only names. */
  retentionPct: decimal.nullable(),
  payoutBeneficiaryId: id.nullable(),
});
export type Party = z.infer<typeof partySchema>;

const partyFields = z.object({
  type: z.enum(FIRM_TYPES),
  name,
  phone: text(40).nullish(),
  retentionPct: percent.nullish(),
});

export const partyApi = {
  list: defineOperation({
    summary: 'List parties by name',
    method: 'GET',
    path: '/parties',
    access: ROLES,
    input: pageInput.extend({
      type: z.enum(PARTY_TYPES).optional(),
      firmsOnly: queryFlag.optional(),
    }),
    output: pageOf(partySchema),
    reads: ['parties'],
  }),
  read: defineOperation({
    summary: 'Read a party',
    method: 'GET',
    path: '/parties/:id',
    access: ROLES,
    input: byId,
    output: partySchema,
    reads: ['parties'],
  }),
  create: defineOperation({
    summary: 'Add a party. Only an admin sets retention.',
    method: 'POST',
    path: '/parties',
    access: STAFF,
    input: partyFields,
    output: partySchema,
    changes: ['parties'],
  }),
  update: defineOperation({
    summary: 'Change a contractor, subcontractor or vendor',
    method: 'PATCH',
    path: '/parties/:id',
    access: ADMINS,
    input: partyFields.partial().extend({ id }),
    output: partySchema,
    changes: ['parties'],
  }),
  remove: defineOperation({
    summary: 'Delete a party that nothing refers to',
    method: 'DELETE',
    path: '/parties/:id',
    access: ADMINS,
    input: byId,
    output: noContent,
    changes: ['parties'],
  }),
};
