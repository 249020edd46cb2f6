import { LOOKBACK_WEEK_COUNT, type EarlierReport } from '@exerta/domain/insights/weekAnalysis';
import type { AnalyzedWorkout } from '@exerta/domain/insights/workoutMetrics';
import type { LocalDate } from '@exerta/domain/localDate';
import {
  cumulativeStatsSchema,
  reportSummarySchema,
  type WeeklyReport,
} from '@exerta/domain/schemas/insightReport';
import {
  and,
  between,
  desc,
  eq,
  getTableColumns,
  gte,
  lt,
  max,
  notInArray,
  sql,
} from 'drizzle-orm';

import { insights, staleInsights, workoutMetrics } from './tables';
import type { Database } from '../db/connection';
import { getOnlyRow } from '../db/rows';
import { workouts } from '../workouts/tables';

export async function findLatestWeekStart(db: Database, userId: string): Promise<LocalDate | null> {
  const rows = await db
    .select({ weekStart: max(insights.weekStart) })
    .from(insights)
    .where(eq(insights.userId, userId));
  return getOnlyRow(rows).weekStart;
}

export async function markReportsStale(
  transaction: Database,
  userId: string,
  weekStart: LocalDate,
): Promise<void> {
  await transaction
    .insert(staleInsights)
    .values({ userId, weekStart })
    .onConflictDoUpdate({
      target: staleInsights.userId,
      set: { weekStart: sql`least(${staleInsights.weekStart}, excluded.week_start)` },
    });
}

/** Removes the mark of `markReportsStale`, and returns the earliest week that it covered. */
export async function clearStaleMark(
  transaction: Database,
  userId: string,
): Promise<LocalDate | null> {
  const [row] = await transaction
    .delete(staleInsights)
    .where(eq(staleInsights.userId, userId))
    .returning();
  return row?.weekStart ?? null;
}

/** Returns the workouts from `startDate` through `endDate`, oldest first. */
export function listAnalyzedWorkouts(
  db: Database,
  userId: string,
  startDate: LocalDate,
  endDate: LocalDate,
): Promise<AnalyzedWorkout[]> {
  const { workoutId, ...metricColumns } = getTableColumns(workoutMetrics);
  return db
    .select({
      id: workouts.id,
      type: workouts.type,
      indoor: workouts.indoor,
      source: workouts.source,
      localDate: workouts.localDate,
      durationSec: workouts.durationSec,
      distanceM: workouts.distanceM,
      elevGainM: workouts.elevGainM,
      profile: workouts.profile,
      avgEffort: workouts.avgEffort,
      effortSec: workouts.effortSec,
      zoneSec: workouts.zoneSec,
      calories: workouts.calories,
      ...metricColumns,
    })
    .from(workouts)
    .innerJoin(workoutMetrics, eq(workoutId, workouts.id))
    .where(and(eq(workouts.userId, userId), between(workouts.localDate, startDate, endDate)))
    .orderBy(workouts.localDate, workouts.startedAt, workouts.id);
}

/** Returns the reports that the report of `weekStart` builds on, oldest first. */
export async function listEarlierReports(
  db: Database,
  userId: string,
  weekStart: LocalDate,
): Promise<EarlierReport[]> {
  const rows = await db
    .select({ summary: insights.summary, cumulativeStats: insights.cumulativeStats })
    .from(insights)
    .where(and(eq(insights.userId, userId), lt(insights.weekStart, weekStart)))
    .orderBy(desc(insights.weekStart))
    .limit(LOOKBACK_WEEK_COUNT);
  return rows.reverse().map((row) => ({
    summary: reportSummarySchema.parse(row.summary),
    cumulativeStats: cumulativeStatsSchema.parse(row.cumulativeStats),
  }));
}

/** Makes `reports` the only ones from `firstWeekStart` on. A week keeps its ID and read state. */
export async function replaceReports(
  transaction: Database,
  userId: string,
  firstWeekStart: LocalDate,
  reports: WeeklyReport[],
): Promise<void> {
  const rows = reports.map((report) => ({
    userId,
    weekStart: report.summary.weekStart,
    ...report,
  }));
  const weekStarts = rows.map((row) => row.weekStart);
  await transaction
    .delete(insights)
    .where(
      and(
        eq(insights.userId, userId),
        gte(insights.weekStart, firstWeekStart),
        notInArray(insights.weekStart, weekStarts),
      ),
    );
  if (rows.length === 0) return;
  await transaction
    .insert(insights)
    .values(rows)
    .onConflictDoUpdate({
      target: [insights.userId, insights.weekStart],
      set: {
        summary: sql`excluded.summary`,
        details: sql`excluded.details`,
        cumulativeStats: sql`excluded.cumulative_stats`,
      },
    });
}
