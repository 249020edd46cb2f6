import type { Sex } from '@exerta/domain/schemas/profile';
import type { Units } from '@exerta/domain/units';
import { sql } from 'drizzle-orm';
import { boolean, doublePrecision, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../db/columns';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  passwordHash: text(),
  displayName: text(),
  /** `displayName` in lower case and without accents. */
  searchName: text().generatedAlwaysAs(sql`normalize_search_text(display_name)`),
  birthYear: smallint(),
  sex: text().$type<Sex>().notNull().default('unspecified'),
  weightKg: doublePrecision(),
  restingHr: smallint().notNull().default(60),
  maxHr: smallint(),
  isCoach: boolean().notNull().default(false),
  units: text().$type<Units>().notNull().default('metric'),
  timeZone: text().notNull().default('UTC'),
  pushToken: text().unique('users_push_token_unique'),
  createdAt: instant().notNull(),
});
export type UserRow = typeof users.$inferSelect;

/** Selects a `PublicUser`. */
export const publicUserColumns = {
  id: users.id,
  displayName: sql<string>`coalesce(${users.displayName}, 'New member')`.as('display_name'),
  isCoach: users.isCoach,
};
