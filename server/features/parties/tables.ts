import { index, numeric, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { PARTY_TYPES } from '../../../core/contracts/parties';
import {
  companyKey,
  companyOwned,
  oneOfItsValues,
} from '../../shared/database/columns';

export const parties = pgTable(
  'parties',
  {
    ...companyKey,
    type: text({ enum: PARTY_TYPES }).notNull(),
    name: text().notNull(),
    phone: text(),
    retentionPct: numeric().notNull().default('0'),
    payoutBeneficiaryId: uuid(),
  },
  table => [
    ...companyOwned(table),
    oneOfItsValues(table.type),
    index().on(table.companyId, table.name, table.id),
  ],
);

export type PartyRow = typeof parties.$inferSelect;
