import { sql } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';

import { generateInsights } from './generation';
import { insights } from './tables';
import {
  getInsight,
  listReportedWeeks,
  runInsightJobsAt,
  saveWorkoutAt,
} from '../../test/insightHelpers';
import { setUpTestServer } from '../../test/testServer';
import * as queue from '../jobs/queue';

// Users sign up on Wednesday 2027-01-06.
const server = setUpTestServer();

const FIRST_REPORT_TIME = '2027-01-11T06:00:00Z';

function createUserWithPushToken() {
  return server.createTestUser({ pushToken: 'ios:token' });
}

function listAnnouncedWeeks() {
  return server.pushSender.sentPushes.map(({ data }) => data.weekStart);
}

it('announces a report with a push that opens it', async () => {
  const user = await createUserWithPushToken();
  await saveWorkoutAt(user, '2027-01-06T08:00:00Z');

  await runInsightJobsAt(server, FIRST_REPORT_TIME);

  expect(server.pushSender.sentPushes).toEqual([
    {
      token: 'ios:token',
      title: 'Your weekly report is ready',
      body: '24 points from 1 workout. Your starting point.',
      data: { kind: 'insight', weekStart: '2027-01-04' },
    },
  ]);
});

it('reports an empty week with zeros', async () => {
  const user = await server.createTestUser();
  await saveWorkoutAt(user, '2027-01-06T08:00:00Z');

  await runInsightJobsAt(server, '2027-01-18T06:00:00Z');

  expect(await getInsight(user, '2027-01-11')).toMatchObject({
    workouts: 0,
    minutes: 0,
    effortPoints: 0,
    zoneSec: [0, 0, 0, 0, 0],
    deltaPct: -100,
    tipCode: 'empty_week',
  });
});

it('has no deltaPct in the week after an empty one', async () => {
  const user = await server.createTestUser();
  await runInsightJobsAt(server, '2027-01-13T12:00:00Z');
  await saveWorkoutAt(user, '2027-01-13T08:00:00Z');

  await runInsightJobsAt(server, '2027-01-18T06:00:00Z');

  expect(await getInsight(user, '2027-01-11')).toMatchObject({ effortPoints: 24, deltaPct: null });
});

it('remembers a record from before the 12 weeks that a report reads', async () => {
  const user = await server.createTestUser();
  await saveWorkoutAt(user, '2025-01-06T08:00:00Z');
  await server.runDueJobs();
  await saveWorkoutAt(user, '2027-01-06T08:00:00Z', { durationSec: 3600 });

  await runInsightJobsAt(server, FIRST_REPORT_TIME);

  expect((await getInsight(user, '2027-01-04')).records).toEqual([
    { kind: 'week', points: 48, priorBestPoints: 24 },
  ]);
});

describe('after three weeks of downtime', () => {
  async function runAfterDowntime() {
    const user = await createUserWithPushToken();
    await runInsightJobsAt(server, FIRST_REPORT_TIME);
    await runInsightJobsAt(server, '2027-02-02T12:00:00Z');
    return user;
  }

  it('creates every missed report', async () => {
    const user = await runAfterDowntime();

    expect(await listReportedWeeks(user)).toEqual([
      '2027-01-25',
      '2027-01-18',
      '2027-01-11',
      '2027-01-04',
    ]);
  });

  it('announces only the newest of them', async () => {
    await runAfterDowntime();

    expect(listAnnouncedWeeks()).toEqual(['2027-01-04', '2027-01-25']);
  });
});

it('produces one report and one push when two workers run at once', async () => {
  const user = await createUserWithPushToken();
  const runWorker = () =>
    generateInsights(server.context.db, user.id, Date.parse(FIRST_REPORT_TIME));

  await Promise.all([runWorker(), runWorker()]);
  await server.runDueJobs();

  expect(await listReportedWeeks(user)).toEqual(['2027-01-04']);
  expect(listAnnouncedWeeks()).toEqual(['2027-01-04']);
});

it('announces a report whose first attempt failed after storing it', async () => {
  const user = await createUserWithPushToken();
  vi.spyOn(queue, 'enqueueJob').mockRejectedValueOnce(new Error('Connection terminated'));
  await expect(
    generateInsights(server.context.db, user.id, Date.parse(FIRST_REPORT_TIME)),
  ).rejects.toThrow();

  await runInsightJobsAt(server, FIRST_REPORT_TIME);

  expect(listAnnouncedWeeks()).toEqual(['2027-01-04']);
});

it('reports for the other users when one user’s job fails', async () => {
  const failingUser = await server.createTestUser();
  const otherUser = await server.createTestUser();
  const unreadableReport = { summary: {}, details: {}, cumulativeStats: {} };
  await server.context.db
    .insert(insights)
    .values({ userId: failingUser.id, weekStart: '2026-12-28', ...unreadableReport });

  await runInsightJobsAt(server, FIRST_REPORT_TIME);

  expect(await listReportedWeeks(otherUser)).toEqual(['2027-01-04']);
});

describe('with a failing gateway', () => {
  async function runWithFailedPush() {
    const user = await createUserWithPushToken();
    vi.spyOn(server.pushSender, 'send').mockRejectedValueOnce(new Error('Gateway returned 503'));
    await runInsightJobsAt(server, FIRST_REPORT_TIME);
    return user;
  }

  function skipBackoff() {
    return server.context.db.execute(
      sql`select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())`,
    );
  }

  it('keeps the report', async () => {
    const user = await runWithFailedPush();

    expect(await listReportedWeeks(user)).toEqual(['2027-01-04']);
  });

  it('sends the push after the backoff', async () => {
    await runWithFailedPush();

    // The worker records the failure after `runDueJobs` has returned.
    await vi.waitFor(async () => {
      await skipBackoff();
      await server.runDueJobs();
      expect(listAnnouncedWeeks()).toEqual(['2027-01-04']);
    }, 10_000);
  });
});
