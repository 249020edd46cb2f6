import { formatInstant, MINUTE_MS } from '@exerta/domain/clock';
import { describe, expect, it } from 'vitest';

import {
  getInsight,
  listInsights,
  listReportedWeeks,
  runInsightJobsAt,
  saveWorkoutAt,
} from '../../test/insightHelpers';
import { setUpTestServer } from '../../test/testServer';
import { enqueueScheduledJobs } from '../jobs/worker';

// Users sign up on Wednesday 2027-01-06 unless a test sets `createdAt`.
const server = setUpTestServer();

describe.each([
  ['UTC', 'UTC', '2027-01-04', '2027-01-11T06:00:00Z'],
  ['Kathmandu', 'Asia/Kathmandu', '2027-01-04', '2027-01-11T00:15:00Z'],
  ['Kolkata', 'Asia/Kolkata', '2027-01-04', '2027-01-11T00:30:00Z'],
  ['Auckland', 'Pacific/Auckland', '2027-01-04', '2027-01-10T17:00:00Z'],
  ['Los Angeles', 'America/Los_Angeles', '2027-01-04', '2027-01-11T14:00:00Z'],
  ['the week of 167 hours', 'Europe/Berlin', '2027-03-22', '2027-03-29T04:00:00Z'],
  ['the week of 169 hours', 'Europe/Berlin', '2027-10-25', '2027-11-01T05:00:00Z'],
  ['the week across New Year', 'UTC', '2026-12-28', '2027-01-04T06:00:00Z'],
])('in %s', (_, timeZone, weekStart, reportInstant) => {
  const createUser = () => server.createTestUser({ timeZone, createdAt: `${weekStart}T12:00:00Z` });

  it('has no report on Monday at 05:59', async () => {
    const user = await createUser();

    await runInsightJobsAt(server, formatInstant(Date.parse(reportInstant) - MINUTE_MS));

    expect(await listReportedWeeks(user)).toEqual([]);
  });

  it('has the report on Monday at 06:00', async () => {
    const user = await createUser();

    await runInsightJobsAt(server, reportInstant);

    expect(await listReportedWeeks(user)).toEqual([weekStart]);
  });
});

it('runs as a scheduled job', async () => {
  const user = await server.createTestUser();
  server.clock.setTime('2027-01-11T06:00:00Z');

  await enqueueScheduledJobs(server.context.db);
  await server.runDueJobs();

  expect(await listReportedWeeks(user)).toEqual(['2027-01-04']);
});

it('serves time zones whose due weeks differ in one run', async () => {
  const easternUser = await server.createTestUser({ timeZone: 'Pacific/Auckland' });
  const westernUser = await server.createTestUser({ timeZone: 'America/Los_Angeles' });

  await runInsightJobsAt(server, '2027-01-18T06:00:00Z');

  expect(await listReportedWeeks(easternUser)).toEqual(['2027-01-11', '2027-01-04']);
  expect(await listReportedWeeks(westernUser)).toEqual(['2027-01-04']);
});

it('puts the workouts of both years into the week across New Year', async () => {
  const user = await server.createTestUser();
  await saveWorkoutAt(user, '2026-12-31T08:00:00Z');
  await saveWorkoutAt(user, '2027-01-01T08:00:00Z');

  await server.runDueJobs();

  expect(await listInsights(user)).toMatchObject([{ weekStart: '2026-12-28', workouts: 2 }]);
});

it('counts a workout across Sunday midnight in the week of its start', async () => {
  const timeZone = 'America/Los_Angeles';
  const user = await server.createTestUser({ timeZone });
  server.clock.setTime('2027-01-11T01:00:00-08:00');
  await saveWorkoutAt(user, '2027-01-10T23:45:00-08:00', { timeZone });

  await runInsightJobsAt(server, '2027-01-18T06:00:00-08:00');

  expect(await listInsights(user)).toMatchObject([
    { weekStart: '2027-01-11', minutes: 0 },
    { weekStart: '2027-01-04', minutes: 30 },
  ]);
});

it('reports at 06:00 on a workout that was logged after a sign-up earlier that Monday', async () => {
  server.clock.setTime('2027-01-11T05:00:00Z');
  const user = await server.createTestUser();
  await saveWorkoutAt(user, '2027-01-10T08:00:00Z');
  await server.runDueJobs();

  await runInsightJobsAt(server, '2027-01-11T06:00:00Z');

  expect(await listReportedWeeks(user)).toEqual(['2027-01-04']);
});

describe('after a time zone change', () => {
  async function moveWestAfterReport() {
    const user = await server.createTestUser({ timeZone: 'Pacific/Auckland', pushToken: 'ios:a' });
    await runInsightJobsAt(server, '2027-01-10T17:00:00Z');
    await user.patch('/me', { timeZone: 'America/Los_Angeles' });
    return user;
  }

  it('follows the new time zone', async () => {
    const user = await server.createTestUser();
    await user.patch('/me', { timeZone: 'Pacific/Auckland' });

    await runInsightJobsAt(server, '2027-01-10T17:00:00Z');

    expect(await listReportedWeeks(user)).toEqual(['2027-01-04']);
  });

  it('announces a week once when Monday 06:00 passes twice', async () => {
    await moveWestAfterReport();

    await runInsightJobsAt(server, '2027-01-11T14:00:00Z');

    expect(server.pushSender.sentPushes).toHaveLength(1);
  });

  it('adds a workout of the repeated Sunday to the existing report', async () => {
    const user = await moveWestAfterReport();

    await saveWorkoutAt(user, '2027-01-10T08:00:00-08:00', { timeZone: 'America/Los_Angeles' });
    await server.runDueJobs();

    expect(await getInsight(user, '2027-01-04')).toMatchObject({ workouts: 1 });
  });
});
