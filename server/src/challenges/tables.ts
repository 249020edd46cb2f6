import { isNotNull } from 'drizzle-orm';
import {
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { users } from '../account/tables';
import { instant } from '../db/columns';

export const challenges = pgTable(
  'challenges',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Does not cascade, so that participants keep their results when the creator is deleted. */
    creatorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** Identifies the template and period of a public challenge. Null when a user created it. */
    recurrenceKey: text().unique('challenges_recurrence_key_unique'),
    title: text().notNull(),
    minEffort: smallint().notNull(),
    targetMinutes: integer().notNull(),
    /** A public challenge stores its window for UTC; `getWindowInTimeZone` converts it. */
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
  },
  (table) => [
    index().on(table.creatorId, table.endsAt),
    index('challenges_public_ends_at_index').on(table.endsAt).where(isNotNull(table.recurrenceKey)),
  ],
);
export type ChallengeRow = typeof challenges.$inferSelect;

export const challengeEntries = pgTable(
  'challenge_entries',
  {
    challengeId: uuid()
      .notNull()
      .references(() => challenges.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** The challenge's window for this user, fixed when they join. */
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
    progressSec: integer().notNull(),
    /** The `endedAt` of the workout that reached the target. */
    completedAt: instant(),
    /** The `localDate` of that workout. */
    completedDate: date(),
  },
  (table) => [
    primaryKey({ columns: [table.challengeId, table.userId] }),
    index().on(table.userId, table.endsAt, table.challengeId),
    index().on(table.userId, table.completedDate).where(isNotNull(table.completedDate)),
  ],
);
export type ChallengeEntryRow = typeof challengeEntries.$inferSelect;
