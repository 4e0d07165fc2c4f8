import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  jsonb,
  numeric,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Measurement } from '../../../core/domain/measurement';
import {
  companyKey,
  companyOwned,
  companyWall,
  instant,
  refersTo,
} from '../../shared/database/columns';
import { boqItems } from '../boq';
import { parties } from '../parties';

export const progressEntries = pgTable(
  'progress_entries',
  {
    ...companyKey,
    /** Copied from the item, so that a project's days are one index range. */
    projectId: uuid().notNull(),
    boqItemId: uuid().notNull(),
    partyId: uuid(),
    qty: numeric().notNull(),
    date: date().notNull(),
    measurements: jsonb().$type<Measurement[]>(),
    photoIds: uuid().array().notNull().default([]),
    isAbovePlan: boolean().notNull().default(false),
    correctsId: uuid(),
    correctedQty: numeric().notNull().default('0'),
    reason: text(),
    createdBy: uuid().notNull(),
    capturedAt: instant()
      .notNull()
      .default(sql`now()`),
    isClockAhead: boolean().notNull().default(false),
    receivedAt: instant().notNull(),
  },
  table => [
    ...companyOwned(table),
    refersTo(table, table.boqItemId, boqItems),
    refersTo(table, table.partyId, parties),
    index().on(table.companyId, table.projectId, table.date, table.id),
    index().on(table.companyId, table.boqItemId),
    index().on(table.companyId, table.partyId, table.date),
  ],
);

/** Each party's entries on each item, added up by a trigger. */
export const progressTotals = pgTable(
  'progress_totals',
  {
    companyId: companyKey.companyId,
    boqItemId: uuid().notNull(),
    partyId: uuid(),
    qty: numeric().notNull(),
  },
  table => [
    companyWall(table),
    unique()
      .on(table.companyId, table.boqItemId, table.partyId)
      .nullsNotDistinct(),
  ],
);

/** Running sums of the value that each party installed each day, at the items' present rates. */
export const progressSums = pgTable(
  'progress_sums',
  {
    companyId: companyKey.companyId,
    projectId: uuid().notNull(),
    date: date().notNull(),
    partyId: uuid(),
    value: numeric().notNull(),
  },
  table => [
    companyWall(table),
    index().on(table.companyId, table.projectId, table.date),
  ],
);
