import type { Job } from '../jobs/queue';

export const CHALLENGE_JOBS: Job[] = [];
