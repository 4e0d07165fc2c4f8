import { numeric, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import {
  companyKey,
  companyWall,
  refersTo,
} from '../../shared/database/columns';
import { projects } from '../projects';

export const budgetSplits = pgTable(
  'budget_splits',
  {
    companyId: companyKey.companyId,
    projectId: uuid().notNull(),
    contracts: numeric().notNull(),
    materials: numeric().notNull(),
    labour: numeric().notNull(),
  },
  table => [
    primaryKey({ columns: [table.companyId, table.projectId] }),
    companyWall(table),
    refersTo(table, table.projectId, projects),
  ],
);
