import { ACTIVITIES } from '@exerta/domain/activity';
import { renderFollowUp, renderStoredTip } from '@exerta/domain/insights/tips/tips';
import { addDays, type LocalDate } from '@exerta/domain/localDate';
import { localDateSchema, type Page, type PageQuery } from '@exerta/domain/schemas/common';
import type { Insight, InsightDetail } from '@exerta/domain/schemas/insight';
import { reportDetailsSchema, reportSummarySchema } from '@exerta/domain/schemas/insightReport';
import type { Units } from '@exerta/domain/units';
import { and, between, desc, eq, gt, lt, lte, max, min, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { insights, staleInsights } from './tables';
import type { RequestUser } from '../auth/accessControl';
import { listAchievements } from '../badges/achievements';
import type { Database } from '../db/connection';
import { prepareQuery } from '../db/preparedQuery';
import { createNotFoundError } from '../http/errors';
import { buildPage, decodeCursor, ROW_LIMIT } from '../http/pagination';
import { workouts } from '../workouts/tables';

type InsightRow = Pick<Insight, 'id' | 'userId' | 'isRead' | 'isStale'> & { summary: unknown };

const insightColumns = {
  id: insights.id,
  userId: insights.userId,
  isRead: insights.isRead,
  isStale: sql<boolean>`${staleInsights.userId} is not null`,
  summary: insights.summary,
};

const isMarkedStale = and(
  eq(staleInsights.userId, insights.userId),
  lte(staleInsights.weekStart, insights.weekStart),
);
const isOwnInsight = eq(insights.userId, sql.placeholder('userId'));

const selectInsights = prepareQuery('select_insights', (db) =>
  db
    .select(insightColumns)
    .from(insights)
    .leftJoin(staleInsights, isMarkedStale)
    .where(and(isOwnInsight, lt(insights.weekStart, sql.placeholder('beforeDate'))))
    .orderBy(desc(insights.weekStart))
    .limit(ROW_LIMIT),
);

export async function listInsights(
  db: Database,
  user: RequestUser,
  { cursor, limit }: PageQuery,
): Promise<Page<Insight>> {
  const beforeDate = cursor ? decodeCursor(cursor, localDateSchema) : 'infinity';
  const rows = await selectInsights(db, { userId: user.id, beforeDate, rowLimit: limit + 1 });
  const items = rows.map((row) => convertInsightRow(row, user.units));
  return buildPage(items, limit, (insight) => insight.weekStart);
}

const selectInsight = prepareQuery('select_insight', (db) => {
  const otherInsights = alias(insights, 'other_insights');
  const isSameUser = eq(otherInsights.userId, insights.userId);
  const previousWeekQuery = db
    .select({ weekStart: max(otherInsights.weekStart) })
    .from(otherInsights)
    .where(and(isSameUser, lt(otherInsights.weekStart, insights.weekStart)));
  const nextWeekQuery = db
    .select({ weekStart: min(otherInsights.weekStart) })
    .from(otherInsights)
    .where(and(isSameUser, gt(otherInsights.weekStart, insights.weekStart)));
  // Titles can be edited at any time, so a report does not store them.
  const titlesQuery = db
    .select({ titlesById: sql`json_object_agg(${workouts.id}, ${workouts.title})` })
    .from(workouts)
    .where(
      and(
        eq(workouts.userId, insights.userId),
        between(workouts.localDate, insights.weekStart, sql`${insights.weekStart} + 6`),
      ),
    );
  return db
    .select({
      ...insightColumns,
      details: insights.details,
      previousWeekStart: sql<LocalDate | null>`${previousWeekQuery}`,
      nextWeekStart: sql<LocalDate | null>`${nextWeekQuery}`,
      titlesById: sql<Record<string, string> | null>`${titlesQuery}`,
    })
    .from(insights)
    .leftJoin(staleInsights, isMarkedStale)
    .where(and(isOwnInsight, eq(insights.weekStart, sql.placeholder('weekStart'))));
});

export async function getInsight(
  db: Database,
  user: RequestUser,
  weekStart: LocalDate,
): Promise<InsightDetail> {
  const [[row], achievements] = await Promise.all([
    selectInsight(db, { userId: user.id, weekStart }),
    listAchievements(db, user.id, weekStart, addDays(weekStart, 6)),
  ]);
  if (!row) throw createNotFoundError('report');
  const details = reportDetailsSchema.parse(row.details);
  return {
    ...convertInsightRow(row, user.units),
    ...details,
    followUp: details.followUp && renderFollowUp(details.followUp),
    // A deleted workout has no title, and stays in a stale report until it is regenerated.
    weekWorkouts: details.weekWorkouts.map((workout) => ({
      ...workout,
      title: row.titlesById?.[workout.id] ?? ACTIVITIES[workout.type].label,
    })),
    achievements,
    previousWeekStart: row.previousWeekStart,
    nextWeekStart: row.nextWeekStart,
  };
}

function convertInsightRow(row: InsightRow, units: Units): Insight {
  const { id, userId, isRead, isStale } = row;
  const summary = reportSummarySchema.parse(row.summary);
  const tip = renderStoredTip(summary, units);
  return { id, userId, ...summary, isRead, isStale, tipTitle: tip.title, tip: tip.text };
}

export async function markInsightRead(
  db: Database,
  userId: string,
  weekStart: LocalDate,
): Promise<void> {
  const { rowCount } = await db
    .update(insights)
    .set({ isRead: true })
    .where(and(eq(insights.userId, userId), eq(insights.weekStart, weekStart)));
  if (rowCount === 0) throw createNotFoundError('report');
}
