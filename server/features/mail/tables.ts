import { sql } from 'drizzle-orm';
import { index, pgPolicy, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../shared/database/columns';

/** Mail that waits to be sent. It is encrypted, since it holds codes and reports. */
export const letters = pgTable(
  'letters',
  {
    id: uuid().primaryKey(),
    addressDigest: text().notNull(),
    sealed: text().notNull(),
    queuedAt: instant()
      .notNull()
      .default(sql`now()`),
  },
  table => [
    index().on(table.addressDigest),
    pgPolicy('post_only', { for: 'insert', withCheck: sql`true` }),
  ],
);
