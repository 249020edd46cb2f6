import { idSchema } from '@exerta/domain/schemas/common';
import { z } from 'zod';

import { generateInsights } from './generation';
import { listDueUserIds } from './schedule';
import { staleInsights } from './tables';
import type { Database } from '../db/connection';
import { enqueueJob, type Job } from '../jobs/queue';

/** One job per user, so that one user's failure delays nobody else. */
const generateInsightsJob: Job<{ userId: string }> = {
  name: 'generate_insights',
  payloadSchema: z.object({ userId: idSchema }),
  run: ({ db, clock }, { userId }) => generateInsights(db, userId, clock.now()),
};

const enqueueDueInsightsJob: Job = {
  name: 'enqueue_due_insights',
  payloadSchema: z.unknown(),
  // Every time zone's offset is a multiple of 15 minutes.
  schedule: '*/15 * * * *',
  run: ({ db, clock }) => enqueueDueInsights(db, clock.now()),
};

export const INSIGHT_JOBS: Job[] = [generateInsightsJob, enqueueDueInsightsJob];

/** Enqueues a job for each user whose Monday 06:00 has passed without a report. */
export async function enqueueDueInsights(db: Database, now: number): Promise<void> {
  // The job of a crashed worker stays locked for hours, so stale reports get a new one.
  const staleRows = await db.select({ userId: staleInsights.userId }).from(staleInsights);
  const dueUserIds = await listDueUserIds(db, now);
  for (const userId of new Set([...dueUserIds, ...staleRows.map((row) => row.userId)])) {
    await enqueueInsightGeneration(db, userId);
  }
}

export function enqueueInsightGeneration(db: Database, userId: string): Promise<void> {
  return enqueueJob(db, generateInsightsJob, { userId }, 'all_weeks');
}
