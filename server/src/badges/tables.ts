import type { BadgeCode } from '@exerta/domain/badges';
import { bigint, date, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { users } from '../account/tables';
import { instant } from '../db/columns';

export const userBadges = pgTable(
  'user_badges',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    code: text().$type<BadgeCode>().notNull(),
    /** The `endedAt` of the workout that earned the badge. */
    earnedAt: instant().notNull(),
    /** The `localDate` of that workout. */
    earnedDate: date().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.code] })],
);

/** Running sums over all workouts of a user. Whole numbers keep additions and subtractions exact. */
export const lifetimeTotals = pgTable('lifetime_totals', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  workoutCount: integer().notNull(),
  zone5Sec: bigint({ mode: 'number' }).notNull(),
  effortSec: bigint({ mode: 'number' }).notNull(),
  distanceM: bigint({ mode: 'number' }).notNull(),
  elevGainM: bigint({ mode: 'number' }).notNull(),
});
