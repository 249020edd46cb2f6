import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';
import type { z } from 'zod';

import type { ServerContext } from '../context';
import type { Database } from '../db/connection';

/** Background work. A job that throws is retried with backoff, so `run` must be idempotent. */
export interface Job<Payload = unknown> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
  /** A cron expression in UTC. A scheduled job also runs once when the server starts. */
  schedule?: string;
  /** A job with a higher number waits for those with a lower one. The default is 0. */
  priority?: number;
  run(context: ServerContext, payload: Payload): Promise<void>;
}

/**
 * Adds a job; in a transaction it commits or rolls back with it. It replaces a waiting job with the
 * same name, `payload.userId` and `deduplicationKey`.
 */
export async function enqueueJob<Payload>(
  db: Database,
  job: Job<Payload>,
  payload: NoInfer<Payload> & { userId?: string },
  deduplicationKey: string = randomUUID(),
): Promise<void> {
  const jobKey = [payload.userId, job.name, deduplicationKey].join(':');
  await db.execute(
    sql`select graphile_worker.add_job(${job.name}, ${JSON.stringify(payload)}, job_key => ${jobKey}, priority => ${job.priority ?? 0})`,
  );
}

/** Removes the waiting jobs whose `payload.userId` is `userId`. */
export async function removeUserJobs(db: Database, userId: string): Promise<void> {
  await db.execute(
    sql`select graphile_worker.remove_job(key) from graphile_worker.jobs where starts_with(key, ${userId})`,
  );
}
