import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  numeric,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  MOVEMENT_KINDS,
  MOVEMENT_PURPOSES,
  QUALITY_GRADES,
} from '../../../core/domain/stock';
import { COUNT_STATES } from '../../../core/domain/stockCounts';
import {
  companyKey,
  companyOwned,
  companyWall,
  instant,
  oneOfItsValues,
  refersTo,
} from '../../shared/database/columns';
import { boqItems } from '../boq';
import { parties } from '../parties';
import { projects } from '../projects';

/** The running figures are written with each movement, under this row's lock. */
export const materials = pgTable(
  'materials',
  {
    ...companyKey,
    projectId: uuid().notNull(),
    name: text().notNull(),
    unit: text().notNull(),
    reorderLevel: numeric().notNull(),
    onHand: numeric().notNull().default('0'),
    stockValue: numeric().notNull().default('0'),
    averageRate: numeric().notNull().default('0'),
    issuedQty: numeric().notNull().default('0'),
    returnedQty: numeric().notNull().default('0'),
    wastedQty: numeric().notNull().default('0'),
    lastSeq: integer().notNull().default(0),
    lastMovedOn: date(),
    lastCountedOn: date(),
    isAlertRaised: boolean().notNull().default(false),
    /** False from any movement until its receipts have been traced again. */
    isTraced: boolean().notNull().default(false),
  },
  table => [
    ...companyOwned(table),
    refersTo(table, table.projectId, projects),
    index().on(table.companyId, table.projectId, table.name, table.id),
    index('materials_untraced')
      .on(table.companyId)
      .where(sql`not ${table.isTraced}`),
  ],
);

export const stockTransactions = pgTable(
  'stock_transactions',
  {
    ...companyKey,
    projectId: uuid().notNull(),
    materialId: uuid().notNull(),
    /** The order in which the material's movements were accepted. A correction keeps the mistake's place. */
    seq: integer().notNull(),
    kind: text({ enum: MOVEMENT_KINDS }).notNull(),
    purpose: text({ enum: MOVEMENT_PURPOSES }),
    qty: numeric().notNull(),
    date: date().notNull(),
    rate: numeric(),
    value: numeric().notNull(),
    costAdjustment: numeric().notNull().default('0'),
    vendorId: uuid(),
    qualityGrade: text({ enum: QUALITY_GRADES }),
    deliveryNote: text(),
    toPartyId: uuid(),
    boqItemId: uuid(),
    remarks: text(),
    photoIds: uuid().array().notNull().default([]),
    correctsId: uuid(),
    cancelledAt: instant(),
    cancelledBy: uuid(),
    cancelReason: text(),
    createdBy: uuid().notNull(),
    capturedAt: instant().notNull(),
    isClockAhead: boolean().notNull().default(false),
    receivedAt: instant().notNull(),
  },
  table => [
    ...companyOwned(table),
    refersTo(table, table.materialId, materials),
    refersTo(table, table.vendorId, parties),
    refersTo(table, table.toPartyId, parties),
    refersTo(table, table.boqItemId, boqItems),
    oneOfItsValues(table.kind),
    oneOfItsValues(table.purpose),
    oneOfItsValues(table.qualityGrade),
    index().on(table.companyId, table.projectId, table.date, table.id),
    index().on(table.companyId, table.materialId, table.date, table.id),
    index()
      .on(table.companyId, table.boqItemId)
      .where(sql`${table.boqItemId} is not null`),
    index()
      .on(table.companyId, table.vendorId)
      .where(sql`${table.vendorId} is not null`),
    index()
      .on(table.companyId, table.toPartyId, table.date)
      .where(sql`${table.toPartyId} is not null`),
    index('stock_transactions_delivered')
      .on(
        table.companyId,
        table.projectId,
        table.vendorId,
        table.qualityGrade,
        table.value,
      )
      .where(
        sql`${table.vendorId} is not null and ${table.cancelledAt} is null`,
      ),
  ],
);

/** Running sums of the movements that stand. */
export const stockSums = pgTable(
  'stock_sums',
  {
    companyId: companyKey.companyId,
    projectId: uuid().notNull(),
    vendorId: uuid(),
    materialId: uuid().notNull(),
    kind: text({ enum: MOVEMENT_KINDS }).notNull(),
    purpose: text({ enum: MOVEMENT_PURPOSES }),
    qualityGrade: text({ enum: QUALITY_GRADES }),
    toPartyId: uuid(),
    boqItemId: uuid(),
    qty: numeric().notNull(),
    value: numeric().notNull(),
    costAdjustment: numeric().notNull(),
  },
  table => [
    companyWall(table),
    index().on(table.companyId, table.projectId, table.vendorId),
  ],
);

export const stockCounts = pgTable(
  'stock_counts',
  {
    ...companyKey,
    projectId: uuid().notNull(),
    date: date().notNull(),
    state: text({ enum: COUNT_STATES }).notNull().default('submitted'),
    /** A count that is entered on a later day covers all of its own. */
    isAtDayEnd: boolean().notNull(),
    countedBy: uuid().notNull(),
    countedAt: instant().notNull(),
    decidedBy: uuid(),
    decidedAt: instant(),
    rejectionReason: text(),
  },
  table => [
    ...companyOwned(table),
    refersTo(table, table.projectId, projects),
    oneOfItsValues(table.state),
    index().on(table.companyId, table.projectId, table.date, table.id),
  ],
);

export const stockCountLines = pgTable(
  'stock_count_lines',
  {
    ...companyKey,
    countId: uuid().notNull(),
    materialId: uuid().notNull(),
    countedQty: numeric().notNull(),
    /** Null until the count is decided. */
    bookQty: numeric(),
    /** The movement that posts the difference. Once an admin cancels it, the line counts for nothing. */
    differenceId: uuid(),
  },
  table => [
    ...companyOwned(table),
    refersTo(table, table.countId, stockCounts).onDelete('cascade'),
    refersTo(table, table.materialId, materials),
    uniqueIndex().on(table.companyId, table.countId, table.materialId),
    index().on(table.companyId, table.materialId),
  ],
);

export type MaterialRow = typeof materials.$inferSelect;
export type MovementRow = typeof stockTransactions.$inferSelect;
export type NewMovement = typeof stockTransactions.$inferInsert & {
  id: string;
};
