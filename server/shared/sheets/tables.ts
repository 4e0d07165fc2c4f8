import { index, integer, json, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { companyKey, companyOwned, instant } from '../database/columns';

/** A preview and, once it is committed, the trace by which a repeat is noticed. */
export const sheetImports = pgTable(
  'sheet_imports',
  {
    ...companyKey,
    kind: text().notNull(),
    /** What the rows go into, such as a project. */
    targetId: uuid().notNull(),
    sheetHash: text().notNull(),
    itemsHash: text().notNull(),
    /** Null once committed. */
    items: json().$type<unknown[]>(),
    itemCount: integer().notNull(),
    skippedRows: integer().array().notNull(),
    createdAt: instant().notNull(),
    committedAt: instant(),
  },
  table => [
    ...companyOwned(table),
    index().on(table.companyId, table.targetId),
  ],
);
