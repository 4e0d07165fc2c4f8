import * as z from 'zod';
import {
  aboveZero,
  byId,
  day,
  decimal,
  id,
  instant,
  pageInput,
  pageOf,
  reason,
  zeroOrMore,
} from './fields';
import { defineOperation, type InputOf } from './operation';
import { defineSyncKind } from './sync';
import { MUSTER_KEEPERS, MUSTER_READERS } from './workers';

const pieceEntrySchema = z.object({
  id,
  projectId: id,
  workerId: id,
  partyId: id,
  workerName: z.string(),
  boqItemId: id,
  qty: decimal,
  date: day,
  /** What was first entered, once it has been corrected. */
  firstQty: decimal.nullable(),
  reason: z.string().nullable(),
  /** All the piece work on its item is more than the progress logged so far. */
  isAboveMeasured: z.boolean(),
  payrollRunId: id.nullable(),
  createdByName: z.string().nullable(),
  capturedAt: instant,
  isClockAhead: z.boolean(),
  receivedAt: instant,
});
export type PieceEntry = z.infer<typeof pieceEntrySchema>;

const itemTotalSchema = z.object({
  boqItemId: id,
  pieceQty: decimal,
  installedQty: decimal,
});
export type ItemTotal = z.infer<typeof itemTotalSchema>;

const readsPieceWork = {
  method: 'GET',
  access: MUSTER_READERS,
  reads: ['payroll', 'progress', 'workers'],
} as const;

export const pieceWorkApi = {
  list: defineOperation({
    ...readsPieceWork,
    summary: 'List piece work, newest first',
    path: '/piece-work',
    input: pageInput.extend({
      projectId: id.optional(),
      workerId: id.optional(),
    }),
    output: pageOf(pieceEntrySchema),
  }),
  read: defineOperation({
    ...readsPieceWork,
    summary: 'Read an entry of piece work',
    path: '/piece-work/:id',
    input: byId,
    output: pieceEntrySchema,
  }),
  totals: defineOperation({
    ...readsPieceWork,
    summary: 'Set each BOQ item’s piece work beside its measured progress',
    path: '/piece-work-totals',
    input: z.object({ projectId: id }),
    output: z.object({ items: z.array(itemTotalSchema) }),
  }),
  log: defineOperation({
    summary: 'Log what a piece-rate worker did on a day',
    method: 'POST',
    path: '/piece-work',
    access: MUSTER_KEEPERS,
    input: z.object({ workerId: id, boqItemId: id, qty: aboveZero, date: day }),
    output: pieceEntrySchema,
    changes: ['payroll'],
  }),
  correct: defineOperation({
    summary:
      'Put an entry’s quantity right; 0 cancels it. After payroll, the difference becomes arrears.',
    method: 'POST',
    path: '/piece-work/:id/correct',
    access: MUSTER_KEEPERS,
    input: z.object({ id, qty: zeroOrMore, reason }),
    output: pieceEntrySchema,
    changes: ['payroll'],
  }),
};

export type PieceInput = InputOf<typeof pieceWorkApi.log>;

export const pieceWorkKind = defineSyncKind('pieceWork', pieceWorkApi.log);
