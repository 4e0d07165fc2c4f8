import {
  index,
  integer,
  numeric,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  companyKey,
  companyOwned,
  refersTo,
} from '../../shared/database/columns';
import { projects } from '../projects';

export const boqItems = pgTable(
  'boq_items',
  {
    ...companyKey,
    projectId: uuid().notNull(),
    /** Items sort by position, then by id, which rises with time. */
    position: integer().notNull(),
    section: text(),
    code: text().notNull().default(''),
    description: text().notNull(),
    unit: text().notNull().default(''),
    plannedQty: numeric(),
    rate: numeric(),
    /** The sum of the item's progress entries, kept with each one. */
    installedQty: numeric().notNull().default('0'),
  },
  table => [
    ...companyOwned(table),
    refersTo(table, table.projectId, projects),
    index().on(table.companyId, table.projectId, table.position, table.id),
  ],
);

export type BoqItemRow = typeof boqItems.$inferSelect;
