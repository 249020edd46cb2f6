import { describe, expect, it } from 'vitest';

import { insights } from './tables';
import {
  getInsight,
  listInsights,
  runInsightJobsAt,
  saveWorkoutAt,
} from '../../test/insightHelpers';
import storedReport from '../../test/storedReport-1.0.json';
import { setUpTestServer } from '../../test/testServer';

// Users sign up on Wednesday 2027-01-06.
const server = setUpTestServer();

/** Returns a user with reports for the weeks of 4, 11 and 18 January, and the first one's workout. */
async function createUserWithReports() {
  const user = await server.createTestUser();
  const workout = await saveWorkoutAt(user, '2027-01-06T08:00:00Z');
  await runInsightJobsAt(server, '2027-01-25T06:00:00Z');
  return { user, workout };
}

describe('GET /insights', () => {
  it('returns the figures and the tip of a week', async () => {
    const { user } = await createUserWithReports();

    expect((await listInsights(user)).at(-1)).toMatchObject({
      id: expect.any(String),
      userId: user.id,
      weekStart: '2027-01-04',
      workouts: 1,
      minutes: 30,
      effortPoints: 24,
      zoneSec: [0, 0, 0, 1800, 0],
      deltaPct: null,
      trainingLoad: expect.closeTo(71.36),
      loadRatio: null,
      tipCode: 'first_week',
      tip: expect.stringContaining('24 points from 1 workout'),
      isRead: false,
    });
  });

  it('continues after a cursor', async () => {
    const { user } = await createUserWithReports();
    const { nextCursor } = (await user.get('/insights?limit=2')).json();

    const response = await user.get(`/insights?limit=2&cursor=${nextCursor}`);

    expect(response.json()).toMatchObject({
      items: [{ weekStart: '2027-01-04' }],
      nextCursor: null,
    });
  });

  it('rejects a malformed cursor', async () => {
    const user = await server.createTestUser();

    expect((await user.get('/insights?cursor=abc')).statusCode).toBe(400);
  });

  it('renders a stored tip in the user’s current units', async () => {
    const user = await server.createTestUser();
    await saveWorkoutAt(user, '2026-12-22T08:00:00Z', { durationSec: 5400, distanceM: 16_093 });
    await saveWorkoutAt(user, '2026-12-29T08:00:00Z', { durationSec: 5400, distanceM: 17_703 });
    await server.runDueJobs();

    await user.patch('/me', { units: 'imperial' });

    expect((await listInsights(user))[0].tip).toContain(
      '11.0 mi beat your previous best of 10.0 mi',
    );
  });
});

describe('GET /insights/:weekStart', () => {
  it('links to the adjacent reports', async () => {
    const { user } = await createUserWithReports();

    expect(await getInsight(user, '2027-01-11')).toMatchObject({
      previousWeekStart: '2027-01-04',
      nextWeekStart: '2027-01-18',
    });
  });

  it('shows the current title of a renamed workout', async () => {
    const { user, workout } = await createUserWithReports();

    await user.patch(`/workouts/${workout.id}`, { title: 'Hill repeats' });

    expect((await getInsight(user, '2027-01-04')).weekWorkouts).toMatchObject([
      { title: 'Hill repeats' },
    ]);
  });

  it('lists the badges of the week', async () => {
    const { user } = await createUserWithReports();

    expect((await getInsight(user, '2027-01-04')).achievements.badges).toMatchObject([
      { code: 'first_workout' },
    ]);
  });

  it('does not return another user’s report', async () => {
    await createUserWithReports();
    const otherUser = await server.createTestUser();

    expect((await otherUser.get('/insights/2027-01-04')).statusCode).toBe(404);
  });

  it('rejects a date that does not exist', async () => {
    const user = await server.createTestUser();

    expect((await user.get('/insights/2027-02-30')).statusCode).toBe(400);
  });
});

describe('PUT /insights/:weekStart/read', () => {
  it('marks only that report as read', async () => {
    const { user } = await createUserWithReports();

    await user.put('/insights/2027-01-11/read');

    expect((await listInsights(user)).map(({ isRead }) => isRead)).toEqual([false, true, false]);
  });

  it('returns 404 for a week without a report', async () => {
    const user = await server.createTestUser();

    expect((await user.put('/insights/2027-01-04/read')).statusCode).toBe(404);
  });
});

// The fixture is a stored row with each list cut to one entry. Such rows exist in production, so
// a schema change must pass these tests without an edit to the fixture.
describe('a report stored by release 1.0', () => {
  async function createUserWithStoredReport(summaryOverrides = {}) {
    const user = await server.createTestUser();
    const summary = { ...storedReport.summary, ...summaryOverrides };
    await server.context.db
      .insert(insights)
      .values({ userId: user.id, weekStart: summary.weekStart, ...storedReport, summary });
    return user;
  }

  it('opens with its tip', async () => {
    const user = await createUserWithStoredReport();

    expect(await getInsight(user, '2027-01-04')).toMatchObject({
      tipTitle: 'Ease into the long run',
    });
  });

  it('opens after the rule of its tip was removed', async () => {
    const user = await createUserWithStoredReport({ tipCode: 'removed_rule' });

    expect(await getInsight(user, '2027-01-04')).toMatchObject({ tipTitle: 'Your week' });
  });

  it('sets the target of the next report', async () => {
    const user = await createUserWithStoredReport({ nextTarget: 175 });

    await runInsightJobsAt(server, '2027-01-18T06:00:00Z');

    expect(await getInsight(user, '2027-01-11')).toMatchObject({ target: 175 });
  });
});
