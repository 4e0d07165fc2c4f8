import { isNull } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  numeric,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  companyKey,
  companyOwned,
  instant,
  refersTo,
} from '../../shared/database/columns';
import { boqItems } from '../boq';
import { workers } from '../workers';

export const pieceWork = pgTable(
  'piece_work',
  {
    ...companyKey,
    projectId: uuid().notNull(),
    workerId: uuid().notNull(),
    boqItemId: uuid().notNull(),
    qty: numeric().notNull(),
    date: date().notNull(),
    firstQty: numeric(),
    reason: text(),
    correctedBy: uuid(),
    payrollRunId: uuid(),
    createdBy: uuid().notNull(),
    capturedAt: instant().notNull(),
    isClockAhead: boolean().notNull(),
    receivedAt: instant().notNull(),
  },
  table => [
    ...companyOwned(table),
    refersTo(table, table.workerId, workers),
    refersTo(table, table.boqItemId, boqItems),
    index().on(table.companyId, table.projectId, table.date, table.id),
    index().on(table.companyId, table.workerId, table.date),
    index().on(table.companyId, table.boqItemId),
    index('piece_work_unrun')
      .on(table.companyId, table.projectId, table.date)
      .where(isNull(table.payrollRunId)),
  ],
);

export type PieceRow = typeof pieceWork.$inferSelect;
