import { sql } from 'drizzle-orm';
import { customType, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import {
  companyKey,
  companyOwned,
  instant,
} from '../../shared/database/columns';

const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const photos = pgTable(
  'photos',
  {
    ...companyKey,
    uploadedBy: uuid().notNull(),
    uploadedAt: instant().notNull(),
    /** Both null until the record that shows the photo arrives. */
    recordKind: text(),
    recordId: uuid(),
  },
  table => [
    ...companyOwned(table),
    index('photos_unattached_index')
      .on(table.uploadedAt)
      .where(sql`${table.recordId} is null`),
  ],
);

export const photoFiles = pgTable(
  'photo_files',
  { ...companyKey, thumbnail: bytes().notNull(), full: bytes().notNull() },
  table => companyOwned(table),
);
