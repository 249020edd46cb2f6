import { describeWeekTotals } from '@exerta/domain/insights/headline';
import { buildReports } from '@exerta/domain/insights/report';
import { renderStoredTip } from '@exerta/domain/insights/tips/tips';
import { LOOKBACK_WEEK_COUNT } from '@exerta/domain/insights/weekAnalysis';
import { addWeeks, listWeekStarts } from '@exerta/domain/insights/weeks';
import { addDays, getWeekStart, type LocalDate } from '@exerta/domain/localDate';
import type { ReportSummary, WeeklyReport } from '@exerta/domain/schemas/insightReport';

import {
  clearStaleMark,
  findLatestWeekStart,
  listAnalyzedWorkouts,
  listEarlierReports,
  replaceReports,
} from './reportStorage';
import { getDueWeekStart, getSignUpWeekStart } from './schedule';
import { lockUserIfExists } from '../account/queries';
import type { UserRow } from '../account/tables';
import type { Database } from '../db/connection';
import { enqueueJob } from '../jobs/queue';
import { sendPushJob } from '../push/sendPushJob';

/** A Monday before the earliest date that a workout can have. */
const EPOCH_WEEK_START = '1999-12-20';

/**
 * Creates the user's reports that are due, regenerates the stale ones and enqueues the push, all in
 * one transaction. A second call finds nothing to do.
 */
export async function generateInsights(db: Database, userId: string, now: number): Promise<void> {
  await db.transaction(async (transaction) => {
    const user = await lockUserIfExists(transaction, userId);
    if (!user) return;
    const staleWeekStart = await clearStaleMark(transaction, userId);
    const latestWeekStart = (await findLatestWeekStart(transaction, userId)) ?? EPOCH_WEEK_START;
    const dueWeekStart = getDueWeekStart(now, user.timeZone);
    // After a move to the west, the latest report can be ahead of the one that is due.
    const isReportDue = dueWeekStart > latestWeekStart;
    const hasStaleReport = staleWeekStart !== null && staleWeekStart <= latestWeekStart;

    const reports = await rebuildReports(
      transaction,
      user,
      hasStaleReport ? staleWeekStart : addWeeks(latestWeekStart, 1),
      isReportDue ? dueWeekStart : latestWeekStart,
    );

    const dueReport = reports.find(({ summary }) => summary.weekStart === dueWeekStart);
    // A late save sends no push for the report of a week before sign-up that it creates.
    const isBackfill = staleWeekStart !== null && dueWeekStart < getSignUpWeekStart(user);
    if (dueReport && isReportDue && !isBackfill) {
      await enqueueReportPush(transaction, user, dueReport.summary);
    }
  });
}

/** Stores a report for each week of the range that has a workout or is not before sign-up. */
async function rebuildReports(
  transaction: Database,
  user: UserRow,
  firstWeekStart: LocalDate,
  lastWeekStart: LocalDate,
): Promise<WeeklyReport[]> {
  const earlierReports = await listEarlierReports(transaction, user.id, firstWeekStart);
  const workouts = await listAnalyzedWorkouts(
    transaction,
    user.id,
    addWeeks(firstWeekStart, -LOOKBACK_WEEK_COUNT),
    addDays(lastWeekStart, 6),
  );
  const signUpWeekStart = getSignUpWeekStart(user);
  const weekStartsBeforeSignUp = workouts
    .filter(({ localDate }) => localDate >= firstWeekStart && localDate < signUpWeekStart)
    .map(({ localDate }) => getWeekStart(localDate));
  const weekStartsSinceSignUp = listWeekStarts(
    signUpWeekStart > firstWeekStart ? signUpWeekStart : firstWeekStart,
    lastWeekStart,
  );
  const weekStarts = [...new Set(weekStartsBeforeSignUp), ...weekStartsSinceSignUp];

  const reports = buildReports(weekStarts, workouts, earlierReports);
  await replaceReports(transaction, user.id, firstWeekStart, reports);
  return reports;
}

async function enqueueReportPush(
  transaction: Database,
  user: UserRow,
  summary: ReportSummary,
): Promise<void> {
  const tip = renderStoredTip(summary, user.units);
  await enqueueJob(transaction, sendPushJob, {
    userId: user.id,
    title: 'Your weekly report is ready',
    body: summary.workouts === 0 ? tip.text : `${describeWeekTotals(summary)}. ${tip.title}.`,
    data: { kind: 'insight', weekStart: summary.weekStart },
  });
}
