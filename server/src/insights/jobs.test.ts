import { sql } from 'drizzle-orm';
import { expect, it, vi } from 'vitest';

import { enqueueDueInsights } from './jobs';
import { insights } from './tables';
import { runInsightJobsAt } from '../../test/insightHelpers';
import { setUpTestServer } from '../../test/testServer';
import { users } from '../account/tables';

const server = setUpTestServer();

const REPORT_TIME = '2027-01-11T06:00:00Z';

function createUsers(userCount: number) {
  return server.context.db.insert(users).values(
    Array.from({ length: userCount }, (_, index) => ({
      email: `${index}@example.com`,
      pushToken: `ios:${index}`,
      createdAt: '2027-01-06T12:00:00Z',
    })),
  );
}

async function enqueueAndCountJobs() {
  await enqueueDueInsights(server.context.db, Date.parse(REPORT_TIME));
  return server.context.db.$count(sql`graphile_worker.jobs`);
}

it('enqueues one job for each user of a large batch', async () => {
  await createUsers(501);

  expect(await enqueueAndCountJobs()).toBe(501);
});

it('enqueues no second job for a user who is still waiting', async () => {
  await createUsers(1);
  await enqueueAndCountJobs();

  expect(await enqueueAndCountJobs()).toBe(1);
});

it('sends a push without waiting for the rest of the batch', async () => {
  await createUsers(3);
  const reportCounts = [];
  vi.spyOn(server.pushSender, 'send').mockImplementation(async () => {
    reportCounts.push(await server.context.db.$count(insights));
  });

  await runInsightJobsAt(server, REPORT_TIME);

  expect(reportCounts).toEqual([1, 2, 3]);
});
