import { buildManualUpload, buildSensorUpload } from '@exerta/domain/test/builders';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../../test/testServer';

const server = setUpTestServer();

/** Creates a user who has earned `effortPoints` today with a heart rate monitor. */
async function createAthlete(displayName, effortPoints, fields = {}) {
  const athlete = await server.createTestUser({ displayName, ...fields });
  const segment = { durationSec: effortPoints * 60, effort: 100 };
  await athlete.post('/workouts', buildSensorUpload([segment]));
  return athlete;
}

async function followAll(follower, followees) {
  for (const { id } of followees) await follower.post('/follows', { followeeId: id });
}

async function getLeaderboard(viewer, queryString) {
  return (await viewer.get(`/leaderboard?${queryString}`)).json();
}

function listRows({ items }) {
  return items.map(({ rank, user, effortPoints }) => [rank, user.displayName, effortPoints]);
}

describe.each(['friends', 'global'])('the %s leaderboard', (scope) => {
  it('ranks by points', async () => {
    const maya = await createAthlete('Maya', 2);
    await followAll(maya, [await createAthlete('Jonas', 3), await createAthlete('Priya', 1)]);

    const leaderboard = await getLeaderboard(maya, `scope=${scope}`);

    expect(listRows(leaderboard)).toEqual([
      [1, 'Jonas', 3],
      [2, 'Maya', 2],
      [3, 'Priya', 1],
    ]);
  });

  it('gives a tie one rank and skips the next', async () => {
    const maya = await createAthlete('Maya', 2);
    await followAll(maya, [await createAthlete('Jonas', 2), await createAthlete('Priya', 1)]);

    const { items, currentUser } = await getLeaderboard(maya, `scope=${scope}`);

    expect(items.map((item) => item.rank)).toEqual([1, 1, 3]);
    expect(currentUser.rank).toBe(1);
  });

  it('gives the rank of a caller who is not on the page', async () => {
    const maya = await createAthlete('Maya', 1);
    await followAll(maya, [await createAthlete('Jonas', 3), await createAthlete('Priya', 2)]);

    const { currentUser } = await getLeaderboard(maya, `scope=${scope}&limit=1`);

    expect(currentUser).toEqual({ rank: 3, effortPoints: 1 });
  });

  it('continues a tie on the next page', async () => {
    const maya = await createAthlete('Maya', 1);
    await followAll(maya, [await createAthlete('Tied', 2), await createAthlete('Tied', 2)]);
    const { nextCursor } = await getLeaderboard(maya, `scope=${scope}&limit=1`);

    const secondPage = await getLeaderboard(maya, `scope=${scope}&cursor=${nextCursor}`);

    expect(listRows(secondPage)).toEqual([
      [1, 'Tied', 2],
      [3, 'Maya', 1],
    ]);
  });

  it('counts an estimated workout half', async () => {
    const maya = await createAthlete('Maya', 1);
    await maya.post('/workouts', buildManualUpload({ durationSec: 1800, estimatedEffort: 80 }));

    const { currentUser } = await getLeaderboard(maya, `scope=${scope}`);

    expect(currentUser.effortPoints).toBe(13);
  });

  it('drops the points of a deleted workout', async () => {
    const maya = await server.createTestUser();
    const upload = buildManualUpload();
    await maya.post('/workouts', upload);
    await maya.delete(`/workouts/${upload.id}`);

    const { currentUser } = await getLeaderboard(maya, `scope=${scope}`);

    expect(currentUser).toEqual({ rank: null, effortPoints: 0 });
  });

  it('gives no rank for a workout without points', async () => {
    const maya = await server.createTestUser();
    await maya.post('/workouts', buildManualUpload({ estimatedEffort: 0 }));

    const { currentUser } = await getLeaderboard(maya, `scope=${scope}`);

    expect(currentUser).toEqual({ rank: null, effortPoints: 0 });
  });

  it.each([
    ['23:59', '2027-01-06T18:14:00Z', { localDate: '2027-01-06', currentUser: { rank: 1 } }],
    ['00:00', '2027-01-06T18:15:00Z', { localDate: '2027-01-07', currentUser: { rank: null } }],
  ])('follows the viewer’s date at %s in Kathmandu', async (_localTime, instant, expected) => {
    const maya = await createAthlete('Maya', 1, { timeZone: 'Asia/Kathmandu' });
    server.clock.setTime(instant);

    expect(await getLeaderboard(maya, `scope=${scope}`)).toMatchObject(expected);
  });
});

it('lists a friend without points last and without a rank', async () => {
  const maya = await createAthlete('Maya', 1);
  await followAll(maya, [await server.createTestUser({ displayName: 'Sam' })]);

  expect(listRows(await getLeaderboard(maya, 'scope=friends'))).toEqual([
    [1, 'Maya', 1],
    [null, 'Sam', 0],
  ]);
});

it('does not count a follower as a friend', async () => {
  const maya = await createAthlete('Maya', 1);
  await followAll(await createAthlete('Jonas', 2), [maya]);

  expect(listRows(await getLeaderboard(maya, 'scope=friends'))).toEqual([[1, 'Maya', 1]]);
});

it('lists only people with points globally', async () => {
  const sam = await server.createTestUser();
  await createAthlete('Zoë', 2);

  expect(listRows(await getLeaderboard(sam, 'scope=global'))).toEqual([[1, 'Zoë', 2]]);
});

it('does not list an unfinished profile globally', async () => {
  const sam = await server.createTestUser();
  await createAthlete(null, 2);

  expect((await getLeaderboard(sam, 'scope=global')).items).toEqual([]);
});

it('does not improve a global rank by blocking the leader', async () => {
  const maya = await createAthlete('Maya', 1);
  const leader = await createAthlete('Zoë', 2);
  await maya.post('/blocks', { blockedId: leader.id });

  const leaderboard = await getLeaderboard(maya, 'scope=global');

  expect(listRows(leaderboard)).toEqual([[2, 'Maya', 1]]);
  expect(leaderboard.currentUser.rank).toBe(2);
});

it('counts the people whom the caller follows', async () => {
  const maya = await server.createTestUser();
  await followAll(maya, [await server.createTestUser(), await server.createTestUser()]);

  expect((await getLeaderboard(maya, 'scope=friends')).followingCount).toBe(2);
});

it('improves a global rank when the leader deletes their account', async () => {
  const maya = await createAthlete('Maya', 1);
  const leader = await createAthlete('Zoë', 5);

  await leader.delete('/me');

  expect((await getLeaderboard(maya, 'scope=global')).currentUser.rank).toBe(1);
});

it('keeps each global rank consistent with the points after any saves and deletes', async () => {
  const athletes = await Promise.all([1, 2, 3].map(() => server.createTestUser()));
  const steps = fc.record({
    athleteIndex: fc.nat(2),
    estimatedEffort: fc.nat(100),
    isDeleted: fc.boolean(),
  });

  await fc.assert(
    fc.asyncProperty(steps, async ({ athleteIndex, estimatedEffort, isDeleted }) => {
      const upload = buildManualUpload({ durationSec: 120, estimatedEffort });
      await athletes[athleteIndex].post('/workouts', upload);
      if (isDeleted) await athletes[athleteIndex].delete(`/workouts/${upload.id}`);

      for (const athlete of athletes) {
        const { items, currentUser } = await getLeaderboard(athlete, 'scope=global');
        const higherItems = items.filter((item) => item.effortPoints > currentUser.effortPoints);
        expect(currentUser.rank).toBe(currentUser.effortPoints > 0 ? higherItems.length + 1 : null);
      }
    }),
    // The steps build on one another, so shrinking one of them would not reproduce a failure.
    { numRuns: 25, endOnFailure: true },
  );
});

it.each(['scope=weekly', 'cursor=invalid', 'limit=101'])('rejects %s', async (queryString) => {
  const maya = await server.createTestUser();

  expect((await maya.get(`/leaderboard?${queryString}`)).statusCode).toBe(400);
});
