import { sql } from 'drizzle-orm';
import { z } from 'zod';

import type { Job } from './queue';

/** Unlocks the jobs of a killed or disconnected server, for which graphile-worker waits 4 hours. */
export const unlockAbandonedJobsJob: Job = {
  name: 'unlock_abandoned_jobs',
  payloadSchema: z.unknown(),
  schedule: '*/5 * * * *',
  async run({ db }) {
    // PostgreSQL's clock sets `locked_at`, so it also measures the lock's age.
    await db.execute(sql`
      select graphile_worker.force_unlock_workers(array(
        select locked_by from graphile_worker.jobs where locked_at < now() - interval '10 minutes'
      ))`);
  },
};
