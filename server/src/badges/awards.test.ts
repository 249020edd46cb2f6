import { beforeEach, expect, it } from 'vitest';

import { createJoinedChallenge, saveWorkout } from '../../test/challenges';
import { setUpTestServer } from '../../test/testServer';

const server = setUpTestServer();
let user;

beforeEach(async () => {
  user = await server.createTestUser();
});

async function getBadge(code) {
  return (await user.get('/badges')).json().items.find((badge) => badge.code === code);
}

it('lists 12 locked badges for a new user', async () => {
  await saveWorkout(await server.createTestUser());

  const { items } = (await user.get('/badges')).json();

  expect(items.map((badge) => badge.earnedAt)).toEqual(Array(12).fill(null));
});

it('needs a token', async () => {
  expect((await server.anonymous.get('/badges')).statusCode).toBe(401);
});

it('awards a badge once, at the end of the workout that earned it', async () => {
  await saveWorkout(user, { startedAt: '2027-01-05T08:00:00Z' });
  await saveWorkout(user);

  expect(await getBadge('first_workout')).toEqual({
    code: 'first_workout',
    name: 'First workout',
    rule: 'Save 1 workout',
    earnedAt: '2027-01-05T08:30:00.000Z',
    progress: null,
  });
});

it('adds up the zone 5 time of two workouts that are saved at once', async () => {
  await Promise.all([
    saveWorkout(user, { estimatedEffort: 85 }),
    saveWorkout(user, { estimatedEffort: 85 }),
  ]);

  expect((await getBadge('zone5_60')).earnedAt).toBe('2027-01-06T08:30:00.000Z');
});

it('awards a streak when a late workout fills its gap', async () => {
  for (const day of [21, 22, 23, 25, 26, 27, 24]) {
    await saveWorkout(user, { startedAt: `2026-12-${day}T08:00:00Z` });
  }

  expect((await getBadge('streak_7')).earnedAt).toBe('2026-12-24T08:30:00.000Z');
});

it('awards first_challenge when a workout completes a challenge', async () => {
  await createJoinedChallenge(user);

  await saveWorkout(user);

  expect((await getBadge('first_challenge')).earnedAt).toBe('2027-01-06T08:30:00.000Z');
});

it('awards first_challenge when joining completes a challenge', async () => {
  await saveWorkout(user);

  await createJoinedChallenge(user);

  expect((await getBadge('first_challenge')).earnedAt).toBe('2027-01-06T08:30:00.000Z');
});

it('counts a challenge once when it is left and joined again', async () => {
  await saveWorkout(user);
  const entriesUrl = `${await createJoinedChallenge(user)}/entries`;

  await user.delete(entriesUrl);
  await user.post(entriesUrl);

  expect((await getBadge('challenges_5')).progress.text).toBe('1 of 5 challenges');
});

it('keeps an earned badge when its workout is deleted', async () => {
  const workout = await saveWorkout(user);

  await user.delete(`/workouts/${workout.id}`);

  expect((await getBadge('first_workout')).earnedAt).toBe('2027-01-06T08:30:00.000Z');
});

it('takes a deleted workout out of the progress of a locked badge', async () => {
  await saveWorkout(user);
  const workout = await saveWorkout(user);

  await user.delete(`/workouts/${workout.id}`);

  expect((await getBadge('points_1000')).progress).toEqual({
    fraction: 0.024,
    text: '24 of 1,000 points',
  });
});

it.each([
  ['marathon_distance', '12 of 26.2 mi'],
  ['everest_climb', '656 of 29,032 ft'],
])('shows the progress of %s in the user’s units', async (code, expectedText) => {
  await user.patch('/me', { units: 'imperial' });
  await saveWorkout(user, { distanceM: 10_000.4, elevGainM: 100 });
  await saveWorkout(user, { distanceM: 10_000.4, elevGainM: 100 });

  expect((await getBadge(code)).progress.text).toBe(expectedText);
});
