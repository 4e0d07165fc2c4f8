import * as z from 'zod';
import { SITE_MANAGERS } from '../domain/roles';
import {
  aboveZero,
  because,
  byId,
  day,
  decimal,
  id,
  instant,
  pageInput,
  pageOf,
  reason,
  text,
} from './fields';
import { defineOperation, type InputOf } from './operation';
import { photoIds } from './photos';
import { defineSyncKind } from './sync';

const dimension = aboveZero.nullish();

const measurementSchema = z
  .object({
    label: text(200).nullish(),
    number: dimension,
    length: dimension,
    breadth: dimension,
    depth: dimension,
    isDeduction: z.boolean().optional(),
  })
  .refine(
    line => line.number || line.length || line.breadth || line.depth,
    because('emptyMeasurement', 'number'),
  );

const progressEntrySchema = z.object({
  id,
  projectId: id,
  boqItemId: id,
  partyId: id.nullable(),
  partyName: z.string().nullable(),
  /** Negative in a correction. */
  qty: decimal,
  date: day,
  measurements: z.array(measurementSchema).nullable(),
  photoIds: z.array(id),
  /** Where the first of them is served. */
  photoUrl: z.string().nullable(),
  isAbovePlan: z.boolean(),
  correctsId: id.nullable(),
  /** How much of this entry later corrections took back. */
  correctedQty: decimal,
  reason: z.string().nullable(),
  createdBy: id,
  createdByName: z.string().nullable(),
  capturedAt: instant,
  /** The device claimed a later time than the server's, which stands in for it. */
  isClockAhead: z.boolean(),
  receivedAt: instant,
});
export type ProgressEntry = z.infer<typeof progressEntrySchema>;

export const progressApi = {
  list: defineOperation({
    summary: 'List progress entries, newest first',
    method: 'GET',
    path: '/progress',
    access: SITE_MANAGERS,
    input: pageInput.extend({
      projectId: id.optional(),
      boqItemId: id.optional(),
      partyId: id.optional(),
    }),
    output: pageOf(progressEntrySchema),
    reads: ['progress'],
  }),
  read: defineOperation({
    summary: 'Read a progress entry',
    method: 'GET',
    path: '/progress/:id',
    access: SITE_MANAGERS,
    input: byId,
    output: progressEntrySchema,
    reads: ['progress'],
  }),
  log: defineOperation({
    summary: 'Log installed work, as a quantity or as measurement lines',
    method: 'POST',
    path: '/progress',
    access: SITE_MANAGERS,
    input: z
      .object({
        boqItemId: id,
        qty: aboveZero.nullish(),
        measurements: z.array(measurementSchema).min(1).max(200).nullish(),
        date: day,
        partyId: id.nullish(),
        photoIds,
      })
      .refine(
        entry => entry.qty || entry.measurements,
        because('quantityMissing', 'qty'),
      ),
    output: progressEntrySchema,
    changes: ['progress'],
  }),
  correct: defineOperation({
    summary: 'Take back all or part of an entry with a linked negative one',
    method: 'POST',
    path: '/progress/:id/correct',
    access: SITE_MANAGERS,
    input: z.object({ id, qty: aboveZero, reason }),
    output: progressEntrySchema,
    changes: ['progress'],
  }),
};

export type ProgressInput = InputOf<typeof progressApi.log>;

export const progressKind = defineSyncKind('progress', progressApi.log);
