import type { Job } from '../jobs/queue';

export const INSIGHT_JOBS: Job[] = [];
