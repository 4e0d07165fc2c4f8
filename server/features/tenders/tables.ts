import {
  index,
  integer,
  jsonb,
  numeric,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import type { BidRates } from '../../../core/domain/tenders';
import {
  companyKey,
  companyOwned,
  companyWall,
  instant,
  refersTo,
} from '../../shared/database/columns';
import { boqItems } from '../boq';
import { parties } from '../parties';
import { projects } from '../projects';
import { workOrders } from '../workOrders';

export const tenders = pgTable(
  'tenders',
  {
    ...companyKey,
    projectId: uuid().notNull(),
    number: integer().notNull(),
    title: text().notNull(),
    createdAt: instant().notNull(),
    /** Null while the tender is open. */
    workOrderId: uuid(),
    awardedTo: uuid(),
    awardedBy: uuid(),
    awardedAt: instant(),
    awardReason: text(),
  },
  table => [
    ...companyOwned(table),
    refersTo(table, table.projectId, projects),
    refersTo(table, table.workOrderId, workOrders),
    refersTo(table, table.awardedTo, parties),
    index().on(table.companyId, table.projectId, table.createdAt, table.id),
  ],
);

export const tenderLines = pgTable(
  'tender_lines',
  {
    companyId: companyKey.companyId,
    tenderId: uuid().notNull(),
    boqItemId: uuid().notNull(),
    qty: numeric().notNull(),
  },
  table => [
    primaryKey({ columns: [table.companyId, table.tenderId, table.boqItemId] }),
    companyWall(table),
    refersTo(table, table.tenderId, tenders).onDelete('cascade'),
    refersTo(table, table.boqItemId, boqItems),
    index().on(table.companyId, table.boqItemId),
  ],
);

export const bids = pgTable(
  'bids',
  {
    companyId: companyKey.companyId,
    tenderId: uuid().notNull(),
    partyId: uuid().notNull(),
    rates: jsonb().$type<BidRates>().notNull(),
  },
  table => [
    primaryKey({ columns: [table.companyId, table.tenderId, table.partyId] }),
    companyWall(table),
    refersTo(table, table.tenderId, tenders).onDelete('cascade'),
    refersTo(table, table.partyId, parties),
  ],
);

export type TenderRow = typeof tenders.$inferSelect;
