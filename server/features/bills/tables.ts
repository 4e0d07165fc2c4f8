import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  numeric,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { BILL_BASES } from '../../../core/domain/bills';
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
import { stockTransactions } from '../stock';
import { workOrders } from '../workOrders';

/** The figures of a bill that is not posted are as they stood at its last change. */
export const bills = pgTable(
  'bills',
  {
    ...companyKey,
    projectId: uuid().notNull(),
    partyId: uuid().notNull(),
    number: integer().notNull(),
    basis: text({ enum: BILL_BASES }).notNull(),
    workOrderId: uuid(),
    invoiceNumber: text(),
    date: date().notNull(),
    description: text(),
    isClaim: boolean().notNull(),
    isFinal: boolean().notNull().default(false),
    isOnAccount: boolean().notNull().default(false),
    claimed: numeric().notNull().default('0'),
    work: numeric().notNull().default('0'),
    onAccountDeducted: numeric().notNull().default('0'),
    amount: numeric().notNull().default('0'),
    taxPct: numeric(),
    tax: numeric().notNull().default('0'),
    retentionPct: numeric().notNull(),
    retention: numeric().notNull().default('0'),
    withholdingPct: numeric(),
    withholding: numeric().notNull().default('0'),
    advanceRecovery: numeric().notNull().default('0'),
    net: numeric().notNull().default('0'),
    ledgerEntryId: uuid(),
    ...approvalColumns,
  },
  table => [
    ...companyOwned(table),
    refersTo(table, table.projectId, projects),
    refersTo(table, table.partyId, parties),
    refersTo(table, table.workOrderId, workOrders),
    oneOfItsValues(table.basis),
    oneOfItsValues(table.state),
    index().on(table.companyId, table.projectId, table.createdAt, table.id),
    index().on(table.companyId, table.partyId),
  ],
);

export const billLines = pgTable(
  'bill_lines',
  {
    companyId: companyKey.companyId,
    billId: uuid().notNull(),
    boqItemId: uuid().notNull(),
    rate: numeric().notNull(),
    claimedQty: numeric().notNull(),
    qty: numeric().notNull(),
    reason: text(),
    /** This and `previousAmount` are fixed at posting. Until then they are the order line's. */
    previousQty: numeric(),
    previousAmount: numeric(),
  },
  table => [
    primaryKey({ columns: [table.companyId, table.billId, table.boqItemId] }),
    companyWall(table),
    refersTo(table, table.billId, bills).onDelete('cascade'),
    refersTo(table, table.boqItemId, boqItems),
  ],
);

export const billReceipts = pgTable(
  'bill_receipts',
  {
    companyId: companyKey.companyId,
    billId: uuid().notNull(),
    receiptId: uuid().notNull(),
    /** The bill was offset, so the receipt can be billed again. */
    isFreed: boolean().notNull().default(false),
  },
  table => [
    primaryKey({ columns: [table.companyId, table.billId, table.receiptId] }),
    companyWall(table),
    refersTo(table, table.billId, bills).onDelete('cascade'),
    refersTo(table, table.receiptId, stockTransactions),
    uniqueIndex('bill_receipts_billed_once')
      .on(table.companyId, table.receiptId)
      .where(sql`not ${table.isFreed}`),
  ],
);

export type BillRow = typeof bills.$inferSelect;
