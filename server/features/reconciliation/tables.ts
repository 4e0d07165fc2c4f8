import {
  index,
  jsonb,
  numeric,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  CHECK_OUTCOMES,
  CHECK_STAGES,
} from '../../../core/domain/reconciliation';
import type { ReceiptTrace } from '../../../core/domain/stockTrace';
import {
  companyKey,
  companyOwned,
  instant,
  oneOfItsValues,
  refersTo,
} from '../../shared/database/columns';
import { boqItems } from '../boq';
import { debitNotes } from '../debitNotes';
import { fieldNotes } from '../fieldNotes';
import { materials } from '../stock';

export const norms = pgTable(
  'norms',
  {
    ...companyKey,
    projectId: uuid().notNull(),
    boqItemId: uuid().notNull(),
    materialId: uuid().notNull(),
    qtyPerUnit: numeric().notNull(),
    allowedWastePct: numeric().notNull(),
  },
  table => [
    ...companyOwned(table),
    refersTo(table, table.boqItemId, boqItems).onDelete('cascade'),
    refersTo(table, table.materialId, materials).onDelete('cascade'),
    uniqueIndex().on(table.companyId, table.boqItemId, table.materialId),
    index().on(table.companyId, table.projectId),
  ],
);

/** Where each receipt went, under the receipt's id. Read it only after `retrace`. */
export const receiptTraces = pgTable(
  'receipt_traces',
  {
    ...companyKey,
    materialId: uuid().notNull(),
    trace: jsonb().$type<ReceiptTrace>().notNull(),
  },
  table => [
    ...companyOwned(table),
    refersTo(table, table.materialId, materials).onDelete('cascade'),
    index().on(table.companyId, table.materialId),
  ],
);

/** The quantity behind a debit note for use above norm. */
export const excessCharges = pgTable(
  'excess_charges',
  {
    ...companyKey,
    materialId: uuid().notNull(),
    /** Whose excess it was, even if the note is then made out to another. */
    partyId: uuid().notNull(),
    debitNoteId: uuid().notNull(),
    qty: numeric().notNull(),
  },
  table => [
    ...companyOwned(table),
    refersTo(table, table.materialId, materials),
    refersTo(table, table.debitNoteId, debitNotes).onDelete('cascade'),
    uniqueIndex().on(table.companyId, table.debitNoteId),
  ],
);

/** Checks are never changed. An item's latest of each stage is the one that stands. */
export const itemChecks = pgTable(
  'item_checks',
  {
    ...companyKey,
    projectId: uuid().notNull(),
    boqItemId: uuid().notNull(),
    stage: text({ enum: CHECK_STAGES }).notNull(),
    outcome: text({ enum: CHECK_OUTCOMES }).notNull(),
    remarks: text(),
    fieldNoteId: uuid(),
    checkedBy: uuid().notNull(),
    checkedAt: instant().notNull(),
  },
  table => [
    ...companyOwned(table),
    refersTo(table, table.boqItemId, boqItems),
    refersTo(table, table.fieldNoteId, fieldNotes).onDelete('cascade'),
    oneOfItsValues(table.stage),
    oneOfItsValues(table.outcome),
    index().on(table.companyId, table.boqItemId),
    index().on(table.companyId, table.projectId, table.checkedAt),
  ],
);
