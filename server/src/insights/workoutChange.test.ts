import { addDays, getWeekStart } from '@exerta/domain/localDate';
import { sumWorkouts } from '@exerta/domain/workout/totals';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  getInsight,
  listInsights,
  listReportedWeeks,
  runInsightJobsAt,
  saveWorkoutAt,
} from '../../test/insightHelpers';
import { setUpTestServer } from '../../test/testServer';

// Users sign up on Wednesday 2027-01-06 unless a test sets `createdAt`.
const server = setUpTestServer();

describe('a Sunday workout synced on Tuesday', () => {
  async function syncAfterReadingReport() {
    const user = await server.createTestUser({ pushToken: 'ios:token' });
    await runInsightJobsAt(server, '2027-01-11T06:00:00Z');
    await user.put('/insights/2027-01-04/read');
    server.clock.setTime('2027-01-12T12:00:00Z');
    await saveWorkoutAt(user, '2027-01-10T08:00:00Z');
    return user;
  }

  it('marks the report stale until its job has run', async () => {
    const user = await syncAfterReadingReport();

    expect(await listInsights(user)).toMatchObject([{ effortPoints: 0, isStale: true }]);
  });

  it('regenerates the report', async () => {
    const user = await syncAfterReadingReport();

    await server.runDueJobs();

    expect(await listInsights(user)).toMatchObject([{ effortPoints: 24, isStale: false }]);
  });

  it('keeps the read state', async () => {
    const user = await syncAfterReadingReport();

    await server.runDueJobs();

    expect(await listInsights(user)).toMatchObject([{ isRead: true }]);
  });

  it('sends no second push', async () => {
    await syncAfterReadingReport();

    await server.runDueJobs();

    expect(server.pushSender.sentPushes).toHaveLength(1);
  });
});

it('announces a report that a save creates just before the weekly job does', async () => {
  const user = await server.createTestUser({ pushToken: 'ios:token' });
  server.clock.setTime('2027-01-11T06:00:00Z');

  await saveWorkoutAt(user, '2027-01-10T08:00:00Z');
  await server.runDueJobs();

  expect(server.pushSender.sentPushes).toHaveLength(1);
});

it('regenerates the report of a deleted workout and the later ones', async () => {
  const user = await server.createTestUser({ createdAt: '2026-12-21T12:00:00Z' });
  const workout = await saveWorkoutAt(user, '2026-12-22T08:00:00Z');
  await saveWorkoutAt(user, '2026-12-29T08:00:00Z');
  await server.runDueJobs();

  await user.delete(`/workouts/${workout.id}`);
  await server.runDueJobs();

  expect(await listInsights(user)).toMatchObject([
    { weekStart: '2026-12-28', deltaPct: null, tipCode: 'first_week' },
    { weekStart: '2026-12-21', workouts: 0 },
  ]);
});

describe('before sign-up', () => {
  it('reports only the weeks that have a workout', async () => {
    const user = await server.createTestUser();

    await saveWorkoutAt(user, '2026-12-22T08:00:00Z');
    await saveWorkoutAt(user, '2000-01-01T00:00:00Z');
    await server.runDueJobs();

    expect(await listReportedWeeks(user)).toEqual(['2026-12-21', '1999-12-27']);
  });

  it('sends no push', async () => {
    const user = await server.createTestUser({ pushToken: 'ios:token' });

    await saveWorkoutAt(user, '2026-12-29T08:00:00Z');
    await server.runDueJobs();

    expect(server.pushSender.sentPushes).toEqual([]);
  });

  it('removes a report with its last workout', async () => {
    const user = await server.createTestUser();
    const workout = await saveWorkoutAt(user, '2026-12-22T08:00:00Z');
    await server.runDueJobs();

    await user.delete(`/workouts/${workout.id}`);
    await server.runDueJobs();

    expect(await listReportedWeeks(user)).toEqual([]);
  });
});

describe('after any order of saves, deletes and job runs', () => {
  const saveArbitrary = fc.record({
    kind: fc.constant('save'),
    dayIndex: fc.nat(41),
    durationSec: fc.integer({ min: 60, max: 600 }),
    estimatedEffort: fc.nat(100),
    distanceM: fc.option(fc.nat(20_000)),
  });
  const operationArbitrary = fc.oneof(
    { arbitrary: saveArbitrary, weight: 2 },
    fc.record({ kind: fc.constant('delete'), index: fc.nat() }),
    fc.constant({ kind: 'runJobs' }),
  );

  async function listWorkouts(user) {
    return (await user.get('/workouts')).json().items;
  }

  async function applyOperation(user, { kind, dayIndex, index, ...upload }) {
    if (kind === 'runJobs') return server.runDueJobs();
    if (kind === 'save') {
      return saveWorkoutAt(user, `${addDays('2026-11-23', dayIndex)}T08:00:00Z`, upload);
    }
    const workouts = await listWorkouts(user);
    if (workouts.length > 0) await user.delete(`/workouts/${workouts[index % workouts.length].id}`);
  }

  it('has totals that equal the workouts’ totals', async () => {
    const operationsArbitrary = fc.array(operationArbitrary, { minLength: 4, maxLength: 12 });
    const property = fc.asyncProperty(operationsArbitrary, async (operations) => {
      const user = await server.createTestUser({ createdAt: '2026-12-16T12:00:00Z' });
      for (const operation of operations) await applyOperation(user, operation);
      await server.runDueJobs();

      const workouts = await listWorkouts(user);
      const activeWeeks = workouts.map((workout) => getWeekStart(workout.localDate));
      for (const weekStart of new Set([...activeWeeks, ...(await listReportedWeeks(user))])) {
        const weekWorkouts = workouts.filter((_, index) => activeWeeks[index] === weekStart);
        expect((await getInsight(user, weekStart)).totals).toEqual(sumWorkouts(weekWorkouts));
      }
    });

    await fc.assert(property, { seed: 1, numRuns: 15 });
  });
});
