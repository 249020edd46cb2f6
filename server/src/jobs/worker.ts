import { parseCronItems, run, runOnce, type Runner, type RunnerOptions } from 'graphile-worker';

import { enqueueJob, type Job } from './queue';
import { unlockAbandonedJobsJob } from './unlockJob';
import { createWorkerLogger } from './workerLogger';
import { deleteExpiredAuthRecordsJob } from '../auth/cleanupJob';
import { CHALLENGE_JOBS } from '../challenges/jobs';
import type { ServerContext } from '../context';
import type { Database } from '../db/connection';
import { INSIGHT_JOBS } from '../insights/jobs';
import { redactText } from '../logger';
import { MEDIA_JOBS } from '../media/jobs';
import { sendPushJob } from '../push/sendPushJob';

const JOBS: Job[] = [
  deleteExpiredAuthRecordsJob,
  sendPushJob,
  unlockAbandonedJobsJob,
  ...INSIGHT_JOBS,
  ...MEDIA_JOBS,
  ...CHALLENGE_JOBS,
];

const CRON_ITEMS = JOBS.flatMap(({ name, schedule }) =>
  schedule ? [{ task: name, match: schedule }] : [],
);

export async function startWorker(context: ServerContext): Promise<Runner> {
  await enqueueScheduledJobs(context.db);
  return run({
    ...buildRunnerOptions(context),
    concurrency: 3,
    parsedCronItems: parseCronItems(CRON_ITEMS),
  });
}

/** Enqueues every job that has a schedule, without waiting for its next run. */
export async function enqueueScheduledJobs(db: Database): Promise<void> {
  for (const job of JOBS.filter(({ schedule }) => schedule !== undefined)) {
    await enqueueJob(db, job, {}, 'scheduled');
  }
}

/** Runs jobs, including those that they enqueue, until none is due. */
export async function runDueJobs(context: ServerContext): Promise<void> {
  await runOnce(buildRunnerOptions(context));
}

function buildRunnerOptions(context: ServerContext): RunnerOptions {
  return {
    pgPool: context.db.$client,
    logger: createWorkerLogger(context.logger),
    noHandleSignals: true,
    taskList: Object.fromEntries(
      JOBS.map((job) => [job.name, (payload: unknown) => runJob(context, job, payload)]),
    ),
  };
}

async function runJob(context: ServerContext, job: Job, payload: unknown): Promise<void> {
  try {
    await job.run(context, job.payloadSchema.parse(payload));
  } catch (cause) {
    // graphile-worker stores the message in the job's `last_error`.
    throw new Error(redactText(cause), { cause });
  }
}
