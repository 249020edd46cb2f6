import { sql } from 'drizzle-orm';
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { users } from '../account/tables';
import { instant } from '../db/columns';

export const follows = pgTable(
  'follows',
  {
    followerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    followeeId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.followerId, table.followeeId] }),
    index().on(table.followerId, table.createdAt, table.followeeId),
    index().on(table.followeeId, table.createdAt, table.followerId),
  ],
);

export const blocks = pgTable(
  'blocks',
  {
    blockerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    blockedId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index().on(table.blockedId, table.blockerId),
  ],
);

/**
 * The words of each `users.searchName`, which the trigger `refresh_name_terms` maintains. A search
 * reads one range of its index, so its cost does not grow with the number of users.
 */
export const nameTerms = pgTable(
  'name_terms',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    term: text().notNull(),
    searchName: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.term] }),
    // Only byte order keeps all terms with one prefix adjacent.
    index('name_terms_search_index').on(
      sql`${table.term} collate "C"`,
      table.searchName,
      table.userId,
    ),
  ],
);
