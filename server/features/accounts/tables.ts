import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../../shared/database/tables';

export const credentials = pgTable('credentials', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  passwordHash: text(),
});
