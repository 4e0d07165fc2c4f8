import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { ActivityKind } from '../../../core/contracts/activity';
import { companyKey, companyOwned, instant } from '../database/columns';

export const activity = pgTable(
  'activity',
  {
    ...companyKey,
    kind: text().$type<ActivityKind>().notNull(),
    actorId: uuid().notNull(),
    subjectId: uuid(),
    before: text(),
    after: text(),
    at: instant().notNull(),
  },
  table => [
    ...companyOwned(table),
    index().on(table.companyId, table.at, table.id),
  ],
);
