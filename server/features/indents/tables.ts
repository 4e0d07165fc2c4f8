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
import { INDENT_STATES } from '../../../core/domain/indents';
import {
  companyKey,
  companyOwned,
  instant,
  oneOfItsValues,
  refersTo,
} from '../../shared/database/columns';
import { projects } from '../projects';
import { materials, stockTransactions } from '../stock';

export const indents = pgTable(
  'indents',
  {
    ...companyKey,
    projectId: uuid().notNull(),
    number: integer().notNull(),
    state: text({ enum: INDENT_STATES }).notNull().default('draft'),
    neededBy: date().notNull(),
    remarks: text(),
    requestedBy: uuid().notNull(),
    createdAt: instant().notNull(),
    submittedAt: instant(),
    decidedBy: uuid(),
    decidedAt: instant(),
    fulfilledAt: instant(),
    isClosedShort: boolean().notNull().default(false),
    reason: text(),
  },
  table => [
    ...companyOwned(table),
    refersTo(table, table.projectId, projects),
    oneOfItsValues(table.state),
    uniqueIndex().on(table.companyId, table.projectId, table.number),
  ],
);

export const indentLines = pgTable(
  'indent_lines',
  {
    ...companyKey,
    indentId: uuid().notNull(),
    materialId: uuid().notNull(),
    qty: numeric().notNull(),
  },
  table => [
    ...companyOwned(table),
    refersTo(table, table.indentId, indents).onDelete('cascade'),
    refersTo(table, table.materialId, materials),
    index().on(table.companyId, table.indentId),
    index().on(table.companyId, table.materialId),
  ],
);

/** How much of a receipt went to a line. */
export const indentFills = pgTable(
  'indent_fills',
  {
    ...companyKey,
    lineId: uuid().notNull(),
    receiptId: uuid().notNull(),
    qty: numeric().notNull(),
  },
  table => [
    ...companyOwned(table),
    refersTo(table, table.lineId, indentLines),
    refersTo(table, table.receiptId, stockTransactions),
    index().on(table.companyId, table.lineId),
    index().on(table.companyId, table.receiptId),
  ],
);
