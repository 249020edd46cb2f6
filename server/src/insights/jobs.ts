import { idSchema } from '@exerta/domain/schemas/common';
import { sql } from 'drizzle-orm';
import { z } from 'zod';

import { generateInsights } from './generation';
import { listDueUserIds } from './schedule';
import { staleInsights } from './tables';
import type { Database } from '../db/connection';
import { enqueueJob, type Job } from '../jobs/queue';

/** From this many waiting jobs on, PostgreSQL should read the queue through its indexes. */
const LARGE_BATCH_JOB_COUNT = 500;

const regenerateInsightsJob: Job<{ userId: string }> = {
  name: 'regenerate_insights',
  payloadSchema: z.object({ userId: idSchema }),
  run: ({ db, clock }, { userId }) => generateInsights(db, userId, clock.now()),
};

/** Has a lower priority than pushes and than the regeneration after a late save. */
const generateDueInsightsJob = {
  ...regenerateInsightsJob,
  name: 'generate_due_insights',
  priority: 1,
};

const enqueueDueInsightsJob: Job = {
  name: 'enqueue_due_insights',
  payloadSchema: z.unknown(),
  // Every time zone's offset is a multiple of 15 minutes.
  schedule: '*/15 * * * *',
  run: ({ db, clock }) => enqueueDueInsights(db, clock.now()),
};

export const INSIGHT_JOBS: Job[] = [
  regenerateInsightsJob,
  generateDueInsightsJob,
  enqueueDueInsightsJob,
];

/**
 * Enqueues one job for each user whose Monday 06:00 has passed without a report, so that one user's
 * failure delays nobody else.
 */
export async function enqueueDueInsights(db: Database, now: number): Promise<void> {
  // The job of a crashed worker stays locked for 10 minutes, so stale reports get a new one.
  for (const { userId } of await db.select().from(staleInsights)) {
    await enqueueRegeneration(db, userId);
  }

  const dueUserIds = await listDueUserIds(db, now);
  for (const [index, userId] of dueUserIds.entries()) {
    if (index === LARGE_BATCH_JOB_COUNT) await refreshQueueStatistics(db);
    await enqueueJob(db, generateDueInsightsJob, { userId }, 'due');
  }
}

export function enqueueRegeneration(db: Database, userId: string): Promise<void> {
  return enqueueJob(db, regenerateInsightsJob, { userId }, 'stale');
}

/**
 * The queue is almost empty all week, so its cached query plans scan the whole table. Until
 * autovacuum noticed a large batch, the batch's cost would grow with the square of its size.
 */
async function refreshQueueStatistics(db: Database): Promise<void> {
  await db.execute(sql`analyze graphile_worker._private_jobs`);
}
