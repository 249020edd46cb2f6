import { formatInstant } from '@exerta/domain/clock';
import { lte } from 'drizzle-orm';
import { z } from 'zod';

import { attemptCounters, signInCodes } from './tables';
import type { Job } from '../jobs/queue';

export const deleteExpiredAuthRecordsJob: Job = {
  name: 'delete_expired_auth_records',
  payloadSchema: z.unknown(),
  schedule: '40 * * * *',
  async run({ db, clock }) {
    const now = formatInstant(clock.now());
    await db.delete(signInCodes).where(lte(signInCodes.expiresAt, now));
    await db.delete(attemptCounters).where(lte(attemptCounters.expiresAt, now));
  },
};
