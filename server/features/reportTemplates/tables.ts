import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { Layout } from '../../../core/domain/reportLayout';
import { companyKey, companyOwned } from '../../shared/database/columns';

export const reportTemplates = pgTable(
  'report_templates',
  {
    ...companyKey,
    name: text().notNull(),
    layout: jsonb().$type<Layout>().notNull(),
    createdBy: uuid().notNull(),
  },
  table => [
    ...companyOwned(table),
    index().on(table.companyId, table.name, table.id),
  ],
);
