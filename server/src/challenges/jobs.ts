import { z } from 'zod';

import { deleteOrphanedChallenges } from './mutations';
import { createPublicChallenges } from './publicChallenges';
import type { Job } from '../jobs/queue';

export const CHALLENGE_JOBS: Job[] = [
  {
    name: 'create_public_challenges',
    payloadSchema: z.unknown(),
    schedule: '0 * * * *',
    run: ({ db, clock }) => createPublicChallenges(db, clock.now()),
  },
  {
    name: 'delete_orphaned_challenges',
    payloadSchema: z.unknown(),
    schedule: '20 * * * *',
    run: ({ db }) => deleteOrphanedChallenges(db),
  },
];
