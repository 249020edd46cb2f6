import type { ActivityType } from '@exerta/domain/activity';
import type { WorkoutProfile } from '@exerta/domain/schemas/profile';
import type { WorkoutSource } from '@exerta/domain/schemas/workout';
import type { ZoneValues } from '@exerta/domain/zones';
import {
  bigint,
  boolean,
  customType,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { users } from '../account/tables';
import { instant } from '../db/columns';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const workouts = pgTable(
  'workouts',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    type: text().$type<ActivityType>().notNull(),
    indoor: boolean().notNull(),
    source: text().$type<WorkoutSource>().notNull(),
    startedAt: instant().notNull(),
    /** The wall-clock end, including pauses. */
    endedAt: instant().notNull(),
    timeZone: text().notNull(),
    localDate: date().notNull(),
    durationSec: integer().notNull(),
    distanceM: doublePrecision(),
    steps: integer(),
    elevGainM: doublePrecision(),
    planStepId: uuid(),
    title: text().notNull(),
    notes: text(),
    profile: jsonb().$type<WorkoutProfile>().notNull(),
    avgEffort: smallint().notNull(),
    maxEffort: smallint().notNull(),
    avgHr: smallint(),
    effortSec: integer().notNull(),
    zoneSec: integer().array().$type<ZoneValues>().notNull(),
    calories: integer().notNull(),
  },
  (table) => [
    index().on(table.userId, table.startedAt, table.id),
    index().on(table.userId, table.type, table.startedAt, table.id),
    index().on(table.userId, table.localDate),
  ],
);
export type WorkoutRow = typeof workouts.$inferSelect;

/** One row per workout, because a row per sample takes several times the disk space. */
export const workoutTimelines = pgTable('workout_timelines', {
  workoutId: uuid()
    .primaryKey()
    .references(() => workouts.id, { onDelete: 'cascade' }),
  /** A `Timeline` as gzip-compressed JSON. */
  content: bytea().notNull(),
});

/** One row per user and local date with a workout. */
export const dailyTotals = pgTable(
  'daily_totals',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    localDate: date().notNull(),
    /** See `calculateLeaderboardScore`. */
    leaderboardScore: bigint({ mode: 'number' }).notNull(),
    streakLength: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.localDate] }),
    index().on(table.userId, table.streakLength),
    // The global leaderboard reads a date in score order; the friends leaderboard looks up users.
    index().on(table.localDate, table.leaderboardScore, table.userId),
    index().on(table.localDate, table.userId, table.leaderboardScore),
  ],
);
