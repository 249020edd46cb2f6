import type { WorkoutMetrics } from '@exerta/domain/insights/workoutMetrics';
import type { ZoneValues } from '@exerta/domain/zones';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  smallint,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { users } from '../account/tables';
import { workouts } from '../workouts/tables';

/** Calculated once, when a workout is saved, so that a report never reads samples. */
export const workoutMetrics = pgTable('workout_metrics', {
  workoutId: uuid()
    .primaryKey()
    .references(() => workouts.id, { onDelete: 'cascade' }),
  trainingLoad: doublePrecision().notNull(),
  zoneEffortSec: integer().array().$type<ZoneValues>().notNull(),
  moderateSec: integer().notNull(),
  vigorousSec: integer().notNull(),
  peakEfforts: jsonb().$type<WorkoutMetrics['peakEfforts']>().notNull(),
  excessHr: smallint(),
});

/** One `WeeklyReport` per row. An earlier release may have written its parts, so readers parse them. */
export const insights = pgTable(
  'insights',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    weekStart: date().notNull(),
    summary: jsonb().notNull(),
    details: jsonb().notNull(),
    cumulativeStats: jsonb().notNull(),
    isRead: boolean().notNull().default(false),
  },
  (table) => [
    uniqueIndex().on(table.userId, table.weekStart),
    // Finds the users who have one week's report without reading any other week.
    index().on(table.weekStart, table.userId),
  ],
);

/** A row means that the user's reports from `weekStart` on await regeneration. */
export const staleInsights = pgTable('stale_insights', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  weekStart: date().notNull(),
});
