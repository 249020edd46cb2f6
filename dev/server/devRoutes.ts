import { setTimeout } from 'node:timers/promises';

import type { ServerContext } from '@exerta/server/context';
import type { App } from '@exerta/server/http/routes';
import { enqueueScheduledJobs } from '@exerta/server/jobs/worker';
import type { InMemoryPushSender } from '@exerta/server/test/InMemoryPushSender';
import cors from '@fastify/cors';

import { devStateSchema, type DevState } from '../devState';

const JOB_POLL_INTERVAL_MS = 25;
const MAX_JOB_POLL_COUNT = 2400;

/** Adds what only development needs to the production API. */
export async function registerDevRoutes(
  app: App,
  context: ServerContext & { pushSender: InMemoryPushSender },
  state: DevState,
): Promise<void> {
  await app.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'] });

  app.addHook('onRequest', async (request, reply) => {
    if (!state.isOffline || request.url.startsWith('/dev/')) return;
    void reply.hijack();
    request.socket.destroy();
  });

  app.get('/dev/state', { config: { access: 'public' } }, () => state);

  app.patch(
    '/dev/state',
    { config: { access: 'public' }, schema: { body: devStateSchema.partial() } },
    async ({ body }) => {
      Object.assign(state, body);
      if (body.clockOffsetMs !== undefined) await runScheduledJobs(context);
      return state;
    },
  );

  app.get('/dev/pushes', { config: { access: 'public' } }, () => context.pushSender.sentPushes);
}

/** Runs what cron would have run by the simulated time, and waits until the worker is idle. */
export async function runScheduledJobs({ db }: ServerContext): Promise<void> {
  await enqueueScheduledJobs(db);
  for (let pollCount = 0; pollCount < MAX_JOB_POLL_COUNT; pollCount += 1) {
    const { rowCount } = await db.$client.query(
      'select from graphile_worker.jobs where run_at <= now() and last_error is null limit 1',
    );
    if (rowCount === 0) return;
    await setTimeout(JOB_POLL_INTERVAL_MS);
  }
  throw new Error(`Jobs were still due after ${MAX_JOB_POLL_COUNT * JOB_POLL_INTERVAL_MS} ms`);
}
