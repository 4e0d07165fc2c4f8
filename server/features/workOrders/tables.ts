import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  numeric,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  companyKey,
  companyOwned,
  companyWall,
  oneOfItsValues,
  refersTo,
} from '../../shared/database/columns';
import { approvalColumns } from '../approvals';
import { boqItems } from '../boq';
import { parties } from '../parties';
import { projects } from '../projects';

export const workOrders = pgTable(
  'work_orders',
  {
    ...companyKey,
    projectId: uuid().notNull(),
    partyId: uuid().notNull(),
    number: integer().notNull(),
    title: text(),
    /** This and `billedAmount` are the sums of the lines, kept with each change. */
    amount: numeric().notNull().default('0'),
    billedAmount: numeric().notNull().default('0'),
    isClosed: boolean().notNull().default(false),
    ...approvalColumns,
  },
  table => [
    ...companyOwned(table),
    refersTo(table, table.projectId, projects),
    refersTo(table, table.partyId, parties),
    oneOfItsValues(table.state),
    index().on(table.companyId, table.projectId, table.createdAt, table.id),
  ],
);

/** Written only under `lockBilling`. */
export const workOrderLines = pgTable(
  'work_order_lines',
  {
    companyId: companyKey.companyId,
    workOrderId: uuid().notNull(),
    boqItemId: uuid().notNull(),
    qty: numeric().notNull(),
    rate: numeric().notNull(),
    amount: numeric().notNull(),
    billedQty: numeric().notNull().default('0'),
    billedAmount: numeric().notNull(),
    pendingQty: numeric().notNull().default('0'),
  },
  table => [
    primaryKey({
      columns: [table.companyId, table.workOrderId, table.boqItemId],
    }),
    companyWall(table),
    refersTo(table, table.workOrderId, workOrders).onDelete('cascade'),
    refersTo(table, table.boqItemId, boqItems),
    index().on(table.companyId, table.boqItemId),
    check(
      'work_order_lines_billed_within_order',
      sql`${table.billedQty} >= 0 and ${table.pendingQty} >= 0 and ${table.billedQty} + ${table.pendingQty} <= ${table.qty}`,
    ),
  ],
);

export type OrderRow = typeof workOrders.$inferSelect;
