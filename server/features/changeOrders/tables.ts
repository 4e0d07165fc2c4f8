import {
  boolean,
  index,
  integer,
  numeric,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { CHANGE_SORTS } from '../../../core/domain/changeOrders';
import {
  companyKey,
  companyOwned,
  companyWall,
  instant,
  oneOfItsValues,
  refersTo,
} from '../../shared/database/columns';
import { approvalColumns } from '../approvals';
import { boqItems } from '../boq';
import { parties } from '../parties';
import { projects } from '../projects';
import { workOrders } from '../workOrders';

export const changeOrders = pgTable(
  'change_orders',
  {
    ...companyKey,
    number: integer().notNull(),
    sort: text({ enum: CHANGE_SORTS }).notNull(),
    projectId: uuid().notNull(),
    partyId: uuid().notNull(),
    /** Null for a lump sum. */
    workOrderId: uuid(),
    amount: numeric().notNull(),
    extraDays: integer().notNull(),
    reason: text().notNull(),
    isIncentive: boolean().notNull().default(false),
    approvedAt: instant(),
    ledgerEntryId: uuid(),
    ...approvalColumns,
  },
  table => [
    ...companyOwned(table),
    refersTo(table, table.workOrderId, workOrders),
    refersTo(table, table.projectId, projects),
    refersTo(table, table.partyId, parties),
    oneOfItsValues(table.sort),
    oneOfItsValues(table.state),
    index().on(table.companyId, table.projectId, table.createdAt, table.id),
  ],
);

export const variationLines = pgTable(
  'variation_lines',
  {
    companyId: companyKey.companyId,
    changeOrderId: uuid().notNull(),
    boqItemId: uuid().notNull(),
    qty: numeric().notNull(),
    rate: numeric().notNull(),
    amount: numeric().notNull(),
  },
  table => [
    primaryKey({
      columns: [table.companyId, table.changeOrderId, table.boqItemId],
    }),
    companyWall(table),
    refersTo(table, table.changeOrderId, changeOrders).onDelete('cascade'),
    refersTo(table, table.boqItemId, boqItems),
    index().on(table.companyId, table.boqItemId),
  ],
);

export type ChangeRow = typeof changeOrders.$inferSelect;
