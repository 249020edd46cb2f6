import { addWeeks, REPORT_HOUR } from '@exerta/domain/insights/weeks';
import { addDays, getWeekStart, type LocalDate } from '@exerta/domain/localDate';
import { and, between, eq, exists, inArray, notExists } from 'drizzle-orm';

import { users, type UserRow } from '../account/tables';
import type { Database } from '../db/connection';
import { getLocalDate, getLocalHour } from '../timeZone';
import { insights } from './tables';
import { workouts } from '../workouts/tables';

/** Returns the Monday of the latest week whose report time has passed in `timeZone`. */
export function getDueWeekStart(now: number, timeZone: string): LocalDate {
  const today = getLocalDate(now, timeZone);
  const weekStart = getWeekStart(today);
  const isBeforeReportTime = today === weekStart && getLocalHour(now, timeZone) < REPORT_HOUR;
  return addWeeks(weekStart, isBeforeReportTime ? -2 : -1);
}

export function getSignUpWeekStart(user: Pick<UserRow, 'createdAt' | 'timeZone'>): LocalDate {
  return getWeekStart(getLocalDate(Date.parse(user.createdAt), user.timeZone));
}

/** Returns the users who lack the report that is due in their time zone. */
export async function listDueUserIds(db: Database, now: number): Promise<string[]> {
  const rows = await db.selectDistinct({ timeZone: users.timeZone }).from(users);
  const timeZones = rows.map((row) => row.timeZone);
  // All time zones together have at most two due weeks.
  const dueWeekStarts = new Set(timeZones.map((timeZone) => getDueWeekStart(now, timeZone)));
  const userIdLists = await Promise.all(
    [...dueWeekStarts].map((weekStart) =>
      listUnreportedUserIds(
        db,
        weekStart,
        timeZones.filter((timeZone) => getDueWeekStart(now, timeZone) === weekStart),
      ),
    ),
  );
  return userIdLists.flat();
}

async function listUnreportedUserIds(
  db: Database,
  weekStart: LocalDate,
  timeZones: string[],
): Promise<string[]> {
  const reportQuery = db
    .select({ userId: insights.userId })
    .from(insights)
    .where(and(eq(insights.userId, users.id), eq(insights.weekStart, weekStart)));
  const workoutQuery = db
    .select({ userId: workouts.userId })
    .from(workouts)
    .where(
      and(
        eq(workouts.userId, users.id),
        between(workouts.localDate, weekStart, addDays(weekStart, 6)),
      ),
    );
  const candidates = await db
    .select({
      id: users.id,
      createdAt: users.createdAt,
      timeZone: users.timeZone,
      hasWorkout: exists(workoutQuery).mapWith(Boolean),
    })
    .from(users)
    .where(and(inArray(users.timeZone, timeZones), notExists(reportQuery)));
  return candidates
    .filter((user) => user.hasWorkout || getSignUpWeekStart(user) <= weekStart)
    .map((user) => user.id);
}
