import type { Job } from '../jobs/queue';

export const MEDIA_JOBS: Job[] = [];
