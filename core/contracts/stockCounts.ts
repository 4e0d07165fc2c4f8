import * as z from 'zod';
import { ADMINS } from '../domain/roles';
import { STORE_ROLES } from '../domain/stock';
import { COUNT_STATES } from '../domain/stockCounts';
import {
  byId,
  day,
  decimal,
  id,
  instant,
  noContent,
  pageInput,
  pageOf,
  reason,
  zeroOrMore,
} from './fields';
import { materialLines, namedMaterial } from './materials';
import { defineOperation } from './operation';

const stockCountSchema = z.object({
  id,
  projectId: id,
  date: day,
  state: z.enum(COUNT_STATES),
  lines: z.array(
    namedMaterial.extend({
      id,
      countedQty: decimal,
      /** What the movements up to the count add up to. */
      bookQty: decimal,
      difference: decimal,
      differenceValue: decimal,
    }),
  ),
  countedByName: z.string().nullable(),
  countedAt: instant,
  decidedByName: z.string().nullable(),
  decidedAt: instant.nullable(),
  rejectionReason: z.string().nullable(),
});
export type StockCount = z.infer<typeof stockCountSchema>;

export const stockCountApi = {
  list: defineOperation({
    summary: 'List stock counts, newest first',
    method: 'GET',
    path: '/stock-counts',
    access: STORE_ROLES,
    input: pageInput.extend({
      projectId: id.optional(),
      state: z.enum(COUNT_STATES).optional(),
    }),
    output: pageOf(stockCountSchema),
    reads: ['stock'],
  }),
  read: defineOperation({
    summary: 'Read a stock count',
    method: 'GET',
    path: '/stock-counts/:id',
    access: STORE_ROLES,
    input: byId,
    output: stockCountSchema,
    reads: ['stock'],
  }),
  submit: defineOperation({
    summary: 'Submit what was counted in the store',
    method: 'POST',
    path: '/stock-counts',
    access: STORE_ROLES,
    input: z.object({
      projectId: id,
      date: day,
      lines: materialLines(
        z.object({ materialId: id, countedQty: zeroOrMore }),
      ),
    }),
    output: stockCountSchema,
    changes: ['stock'],
  }),
  approve: defineOperation({
    summary: 'Approve a count, which posts its differences',
    method: 'POST',
    path: '/stock-counts/:id/approve',
    access: ADMINS,
    input: byId,
    output: stockCountSchema,
    changes: ['stock', 'alerts'],
  }),
  reject: defineOperation({
    summary: 'Reject a count',
    method: 'POST',
    path: '/stock-counts/:id/reject',
    access: ADMINS,
    input: z.object({ id, reason }),
    output: stockCountSchema,
    changes: ['stock', 'alerts'],
  }),
  withdraw: defineOperation({
    summary: 'Withdraw a count that still waits',
    method: 'DELETE',
    path: '/stock-counts/:id',
    access: STORE_ROLES,
    input: byId,
    output: noContent,
    changes: ['stock', 'alerts'],
  }),
};
