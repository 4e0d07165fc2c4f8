import { pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../shared/database/columns';

/** Each process that runs jobs, under the name that the queue locks them with. */
export const jobRunners = pgTable('job_runners', {
  id: text().primaryKey(),
  seenAt: instant().notNull(),
});
