import { calculateEffortPoints } from '@exerta/domain/effort';
import { addDays, getWeekStart, type LocalDate } from '@exerta/domain/localDate';
import type { Page } from '@exerta/domain/schemas/common';
import type { RecentActivity, Workout, WorkoutListQuery } from '@exerta/domain/schemas/workout';
import { and, desc, eq, gte, lte, type SQL } from 'drizzle-orm';

import { findPrecedingDay } from './dailyTotals';
import { workouts, type WorkoutRow } from './tables';
import type { Database } from '../db/connection';
import { createNotFoundError } from '../http/errors';
import { buildPage, isOlderThanCursor } from '../http/pagination';

export function convertWorkoutRow(row: WorkoutRow): Workout {
  return { ...row, status: 'saved', effortPoints: calculateEffortPoints(row.effortSec) };
}

export function isOwnWorkout(userId: string, workoutId: string): SQL | undefined {
  return and(eq(workouts.id, workoutId), eq(workouts.userId, userId));
}

export async function findOwnWorkout(
  db: Database,
  userId: string,
  workoutId: string,
): Promise<Workout | null> {
  const [row] = await db.select().from(workouts).where(isOwnWorkout(userId, workoutId));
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

export async function listWorkouts(
  db: Database,
  userId: string,
  { type, startDate, endDate, cursor, limit }: WorkoutListQuery,
): Promise<Page<Workout>> {
  const rows = await db
    .select()
    .from(workouts)
    .where(
      and(
        eq(workouts.userId, userId),
        type ? eq(workouts.type, type) : undefined,
        startDate ? gte(workouts.localDate, startDate) : undefined,
        endDate ? lte(workouts.localDate, endDate) : undefined,
        isOlderThanCursor(workouts.startedAt, workouts.id, cursor),
      ),
    )
    .orderBy(desc(workouts.startedAt), desc(workouts.id))
    .limit(limit + 1);
  return buildPage(rows.map(convertWorkoutRow), limit, ({ startedAt, id }) => [startedAt, id]);
}

export async function getRecentActivity(
  db: Database,
  userId: string,
  today: LocalDate,
): Promise<RecentActivity> {
  const startDate = addDays(getWeekStart(today), -7);
  const [rows, precedingDay] = await Promise.all([
    db
      .select()
      .from(workouts)
      .where(and(eq(workouts.userId, userId), gte(workouts.localDate, startDate)))
      .orderBy(desc(workouts.startedAt), desc(workouts.id)),
    findPrecedingDay(db, userId, startDate),
  ]);
  return { startDate, workouts: rows.map(convertWorkoutRow), precedingDay };
}
