import * as z from 'zod';
import {
  MOVEMENT_KINDS,
  MOVEMENT_PURPOSES,
  QUALITY_GRADES,
  STORE_ROLES,
} from '../domain/stock';
import {
  aboveZero,
  becauseMissing,
  byId,
  day,
  decimal,
  id,
  instant,
  pageInput,
  pageOf,
  reason,
  text,
  zeroOrMore,
} from './fields';
import { defineOperation } from './operation';
import { photoIds } from './photos';
import { defineSyncKind } from './sync';

const stockTxnSchema = z.object({
  id,
  projectId: id,
  materialId: id,
  materialName: z.string(),
  unit: z.string(),
  kind: z.enum(MOVEMENT_KINDS),
  purpose: z.enum(MOVEMENT_PURPOSES).nullable(),
  qty: decimal,
  date: day,
  rate: decimal.nullable(),
  /** As posted. It never changes. */
  value: decimal,
  /** What corrections of earlier movements have since added to its cost. */
  costAdjustment: decimal,
  vendorId: id.nullable(),
  vendorName: z.string().nullable(),
  qualityGrade: z.enum(QUALITY_GRADES).nullable(),
  deliveryNote: z.string().nullable(),
  toPartyId: id.nullable(),
  toPartyName: z.string().nullable(),
  boqItemId: id.nullable(),
  remarks: z.string().nullable(),
  photoIds: z.array(id),
  correctsId: id.nullable(),
  /** A cancelled or corrected movement stays on record, and counts for nothing. */
  cancelledAt: instant.nullable(),
  cancelledByName: z.string().nullable(),
  cancelReason: z.string().nullable(),
  createdByName: z.string().nullable(),
  capturedAt: instant,
  isClockAhead: z.boolean(),
  receivedAt: instant,
});
export type StockTxn = z.infer<typeof stockTxnSchema>;

const movementFields = z.object({
  qty: aboveZero,
  date: day,
  vendorId: id.nullish(),
  rate: zeroOrMore.nullish(),
  qualityGrade: z.enum(QUALITY_GRADES).nullish(),
  deliveryNote: text(100).nullish(),
  toPartyId: id.nullish(),
  boqItemId: id.nullish(),
  remarks: text(1000).nullish(),
});

const stockEntry = movementFields
  .extend({
    materialId: id,
    kind: z.enum(MOVEMENT_KINDS),
    /** The part of a delivery that was sent back, beside the `qty` that was taken in. */
    rejectedQty: zeroOrMore.nullish(),
    /** For wastage. Naming a contractor or a BOQ item says the same. */
    isAlreadyIssued: z.boolean().nullish(),
    photoIds,
  })
  .refine(
    entry => entry.kind !== 'receive' || entry.vendorId,
    becauseMissing('vendorMissing', 'vendorId'),
  )
  .refine(
    entry => entry.kind !== 'receive' || entry.rate,
    becauseMissing('receiptRateMissing', 'rate'),
  )
  .refine(
    entry => entry.kind !== 'receive' || entry.qualityGrade,
    becauseMissing('gradeMissing', 'qualityGrade'),
  )
  .refine(
    entry => entry.kind !== 'issue' || entry.toPartyId || entry.boqItemId,
    becauseMissing('destinationMissing', 'toPartyId'),
  );
export type StockEntryInput = z.input<typeof stockEntry>;

export const stockApi = {
  list: defineOperation({
    summary: 'List stock movements, newest first',
    method: 'GET',
    path: '/stock-transactions',
    access: STORE_ROLES,
    input: pageInput.extend({
      projectId: id.optional(),
      materialId: id.optional(),
      kind: z.enum(MOVEMENT_KINDS).optional(),
    }),
    output: pageOf(stockTxnSchema),
    reads: ['stock', 'parties'],
  }),
  read: defineOperation({
    summary: 'Read a stock movement',
    method: 'GET',
    path: '/stock-transactions/:id',
    access: STORE_ROLES,
    input: byId,
    output: stockTxnSchema,
    reads: ['stock', 'parties'],
  }),
  record: defineOperation({
    summary: 'Record a receipt, an issue, a return or wastage',
    method: 'POST',
    path: '/stock-transactions',
    access: STORE_ROLES,
    input: stockEntry,
    output: stockTxnSchema,
    changes: ['stock', 'alerts'],
  }),
  correct: defineOperation({
    summary: 'Cancel a mistyped movement and put a right one in its place',
    method: 'POST',
    path: '/stock-transactions/:id/correct',
    access: STORE_ROLES,
    input: movementFields.partial().extend({ id, reason }),
    output: stockTxnSchema,
    changes: ['stock', 'alerts'],
  }),
  cancel: defineOperation({
    summary: 'Cancel a movement that never happened',
    method: 'POST',
    path: '/stock-transactions/:id/cancel',
    access: STORE_ROLES,
    input: z.object({ id, reason }),
    output: stockTxnSchema,
    changes: ['stock', 'alerts'],
  }),
};

export const stockTxnKind = defineSyncKind('stockTxn', stockApi.record);
