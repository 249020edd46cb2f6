import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { users } from '../account/tables';
import { instant } from '../db/columns';

export const authTokens = pgTable(
  'auth_tokens',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** The latest code that was sent to each address. */
export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: instant().notNull(),
});

/** Counts attempts per address in PostgreSQL, so that the limits hold across instances. */
export const attemptCounters = pgTable('attempt_counters', {
  keyHash: text().primaryKey(),
  attemptCount: integer().notNull(),
  expiresAt: instant().notNull(),
});
