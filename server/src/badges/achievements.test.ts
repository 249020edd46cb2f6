import { beforeEach, expect, it } from 'vitest';

import { listAchievements } from './achievements';
import { createJoinedChallenge, saveWorkout } from '../../test/challenges';
import { setUpTestServer } from '../../test/testServer';

const server = setUpTestServer();
let user;

beforeEach(async () => {
  user = await server.createTestUser();
  await createJoinedChallenge(user, { endsAt: '2027-01-18T00:00:00Z' });
  server.clock.setTime('2027-01-12T18:00:00Z');
  await saveWorkout(user, {
    startedAt: '2027-01-10T20:00:00-08:00',
    timeZone: 'America/Los_Angeles',
  });
});

it('lists what a Sunday workout earned in its own week when it syncs on Tuesday', async () => {
  const achievements = await listAchievements(
    server.context.db,
    user.id,
    '2027-01-04',
    '2027-01-10',
  );

  expect(achievements).toMatchObject({
    badges: [
      { code: 'first_challenge', name: 'First challenge' },
      { code: 'first_workout', name: 'First workout' },
    ],
    challenges: [{ title: 'Hard twenty' }],
  });
});

it('lists nothing in the week of the sync', async () => {
  const achievements = await listAchievements(
    server.context.db,
    user.id,
    '2027-01-11',
    '2027-01-17',
  );

  expect(achievements).toEqual({ badges: [], challenges: [] });
});
