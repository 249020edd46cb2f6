import { index, pgTable, real, text, uuid } from 'drizzle-orm/pg-core';

import { users } from '../account/tables';
import { instant } from '../db/columns';

/** Photos that wait for their post. Attaching one moves its file name to the post's row. */
export const unattachedPhotos = pgTable(
  'unattached_photos',
  {
    fileName: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    aspectRatio: real().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);
export type PhotoRow = typeof unattachedPhotos.$inferSelect;
