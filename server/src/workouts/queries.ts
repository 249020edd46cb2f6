import { calculateEffortPoints } from '@exerta/domain/effort';
import { addDays, getWeekStart, type LocalDate } from '@exerta/domain/localDate';
import type { Page } from '@exerta/domain/schemas/common';
import type { RecentActivity, Workout, WorkoutListQuery } from '@exerta/domain/schemas/workout';
import { and, desc, eq, gte, sql, type SQL } from 'drizzle-orm';

import { findPrecedingDay } from './dailyTotals';
import { workouts, type WorkoutRow } from './tables';
import type { Database } from '../db/connection';
import { prepareQuery, type PreparedQuery } from '../db/preparedQuery';
import { createNotFoundError } from '../http/errors';
import { buildPage, getPageValues, limitToDescendingPage, NEWEST_FIRST } from '../http/pagination';

const belongsToUser = eq(workouts.userId, sql.placeholder('userId'));

export function convertWorkoutRow(row: WorkoutRow): Workout {
  return { ...row, status: 'saved', effortPoints: calculateEffortPoints(row.effortSec) };
}

const selectOwnWorkout = prepareQuery('select_own_workout', (db) =>
  db
    .select()
    .from(workouts)
    .where(and(eq(workouts.id, sql.placeholder('workoutId')), belongsToUser)),
);

export async function findOwnWorkout(
  db: Database,
  userId: string,
  workoutId: string,
): Promise<Workout | null> {
  const [row] = await selectOwnWorkout(db, { userId, workoutId });
  return row ? convertWorkoutRow(row) : null;
}

export async function getOwnWorkout(
  db: Database,
  userId: string,
  workoutId: string,
): Promise<Workout> {
  const workout = await findOwnWorkout(db, userId, workoutId);
  if (!workout) throw createNotFoundError('workout');
  return workout;
}

function prepareWorkoutPage(name: string, filter?: SQL): PreparedQuery<WorkoutRow> {
  return prepareQuery(name, (db) =>
    limitToDescendingPage(db.select().from(workouts).$dynamic(), and(belongsToUser, filter), [
      workouts.startedAt,
      workouts.id,
    ]),
  );
}

// Each filter has its own statement, because each reads a different index.
const selectWorkouts = prepareWorkoutPage('select_workouts');
const selectWorkoutsOfType = prepareWorkoutPage(
  'select_workouts_of_type',
  eq(workouts.type, sql.placeholder('type')),
);
const selectWorkoutsInDateRange = prepareWorkoutPage(
  'select_workouts_in_date_range',
  sql`${workouts.type} = coalesce(${sql.placeholder('type')}, ${workouts.type})
    and ${workouts.localDate} >= coalesce(${sql.placeholder('startDate')}, date '-infinity')
    and ${workouts.localDate} <= coalesce(${sql.placeholder('endDate')}, date 'infinity')`,
);

function getListQuery({ type, startDate, endDate }: WorkoutListQuery): PreparedQuery<WorkoutRow> {
  if (startDate || endDate) return selectWorkoutsInDateRange;
  return type ? selectWorkoutsOfType : selectWorkouts;
}

export async function listWorkouts(
  db: Database,
  userId: string,
  query: WorkoutListQuery,
): Promise<Page<Workout>> {
  const { type, startDate, endDate, limit } = query;
  const selectRows = getListQuery(query);
  const rows = await selectRows(db, {
    userId,
    type,
    startDate,
    endDate,
    ...getPageValues(query, NEWEST_FIRST),
  });
  return buildPage(rows.map(convertWorkoutRow), limit, ({ startedAt, id }) => [startedAt, id]);
}

const selectRecentWorkouts = prepareQuery('select_recent_workouts', (db) =>
  db
    .select()
    .from(workouts)
    .where(and(belongsToUser, gte(workouts.localDate, sql.placeholder('startDate'))))
    .orderBy(desc(workouts.startedAt), desc(workouts.id)),
);

export async function getRecentActivity(
  db: Database,
  userId: string,
  today: LocalDate,
): Promise<RecentActivity> {
  const startDate = addDays(getWeekStart(today), -7);
  const [rows, precedingDay] = await Promise.all([
    selectRecentWorkouts(db, { userId, startDate }),
    findPrecedingDay(db, userId, startDate),
  ]);
  return { startDate, workouts: rows.map(convertWorkoutRow), precedingDay };
}
