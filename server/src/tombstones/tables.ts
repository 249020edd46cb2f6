import { pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';

import { users } from '../account/tables';

/**
 * The client-generated IDs that each user has asked to delete. A create that timed out on the phone
 * can reach the database after its delete, and must not bring the entity back.
 */
export const tombstones = pgTable(
  'tombstones',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    entityId: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.entityId] })],
);
