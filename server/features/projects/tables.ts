import {
  date,
  doublePrecision,
  numeric,
  pgTable,
  text,
} from 'drizzle-orm/pg-core';
import { PROJECT_STATUSES } from '../../../core/contracts/projects';
import {
  companyKey,
  companyOwned,
  instant,
  oneOfItsValues,
} from '../../shared/database/columns';

export const projects = pgTable(
  'projects',
  {
    ...companyKey,
    name: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    startDate: date().notNull(),
    plannedEnd: date().notNull(),
    budget: numeric().notNull(),
    timeZone: text().notNull().default('UTC'),
    status: text({ enum: PROJECT_STATUSES }).notNull().default('active'),
    closedAt: instant(),
  },
  table => [...companyOwned(table), oneOfItsValues(table.status)],
);

export type ProjectRow = typeof projects.$inferSelect;
