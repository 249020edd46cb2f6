import { buildSensorUpload } from '@exerta/domain/test/builders';
import { beforeEach, describe, expect, it } from 'vitest';

import { createChallenge, getEntry, saveWorkout } from '../../test/challenges';
import { setUpTestServer } from '../../test/testServer';

const server = setUpTestServer();
let user;
let challengeUrl;

beforeEach(async () => {
  user = await server.createTestUser();
  challengeUrl = await createChallenge(user);
});

function joinChallenge() {
  return user.post(`${challengeUrl}/entries`);
}

describe.each([
  {
    order: 'saved after joining',
    async joinAndSave(upload) {
      await joinChallenge();
      await saveWorkout(user, upload);
    },
  },
  {
    order: 'saved before joining',
    async joinAndSave(upload) {
      await saveWorkout(user, upload);
      await joinChallenge();
    },
  },
  {
    order: 'saved while joining',
    joinAndSave: (upload) => Promise.all([saveWorkout(user, upload), joinChallenge()]),
  },
])('a workout $order', ({ joinAndSave }) => {
  it('completes a 20-minute challenge with 25 minutes', async () => {
    await joinAndSave({ durationSec: 1500 });

    expect(await getEntry(user, challengeUrl)).toMatchObject({
      progressMin: 25,
      completedAt: '2027-01-06T08:25:00.000Z',
    });
  });

  it('leaves the entry incomplete 1 second short of the target', async () => {
    await joinAndSave({ durationSec: 1199 });

    expect(await getEntry(user, challengeUrl)).toMatchObject({
      progressSec: 1199,
      completedAt: null,
    });
  });

  it('counts effort exactly at minEffort, and none below it', async () => {
    await joinAndSave(
      buildSensorUpload([
        { durationSec: 100, effort: 69 },
        { durationSec: 90, effort: 70 },
      ]),
    );

    expect((await getEntry(user, challengeUrl)).progressMin).toBe(1.5);
  });

  it('counts only the part after the start of the challenge', async () => {
    await joinAndSave({ startedAt: '2027-01-03T23:40:00Z' });

    expect((await getEntry(user, challengeUrl)).progressMin).toBe(10);
  });

  it('counts only the part before the end of the challenge', async () => {
    server.clock.setTime('2027-01-10T23:59:00Z');

    await joinAndSave({ startedAt: '2027-01-10T23:55:00Z', durationSec: 600 });

    expect((await getEntry(user, challengeUrl)).progressMin).toBe(5);
  });

  it('counts what follows a pause across the start of the challenge', async () => {
    await joinAndSave({
      startedAt: '2027-01-03T23:20:00Z',
      pauses: [{ t: 720, durationSec: 3600 }],
    });

    expect((await getEntry(user, challengeUrl)).progressMin).toBe(18);
  });
});

describe('with an entry', () => {
  beforeEach(async () => {
    await joinChallenge();
  });

  it('adds up two workouts that are saved at once', async () => {
    await Promise.all([
      saveWorkout(user, { durationSec: 600 }),
      saveWorkout(user, { durationSec: 600 }),
    ]);

    expect(await getEntry(user, challengeUrl)).toMatchObject({
      progressMin: 20,
      completedAt: '2027-01-06T08:10:00.000Z',
    });
  });

  it('counts a repeated upload once', async () => {
    const { id } = await saveWorkout(user);

    await saveWorkout(user, { id });

    expect((await getEntry(user, challengeUrl)).progressMin).toBe(30);
  });

  it('counts a workout that syncs after the challenge has ended', async () => {
    server.clock.setTime('2027-01-20T12:00:00Z');

    await saveWorkout(user);

    expect((await getEntry(user, challengeUrl)).completedAt).toBe('2027-01-06T08:30:00.000Z');
  });

  it('dates the completion by the later workout when the earlier one is saved last', async () => {
    await saveWorkout(user, { durationSec: 600 });

    await saveWorkout(user, { durationSec: 600, startedAt: '2027-01-04T08:00:00Z' });

    expect((await getEntry(user, challengeUrl)).completedAt).toBe('2027-01-06T08:10:00.000Z');
  });

  it('ignores the workouts of other users', async () => {
    await saveWorkout(await server.createTestUser());

    expect((await getEntry(user, challengeUrl)).progressMin).toBe(0);
  });

  it('reopens the entry when a delete takes it below the target', async () => {
    await saveWorkout(user, { durationSec: 300 });
    const workout = await saveWorkout(user);

    await user.delete(`/workouts/${workout.id}`);

    expect(await getEntry(user, challengeUrl)).toMatchObject({ progressMin: 5, completedAt: null });
  });

  it('dates the completion by a remaining workout after a delete', async () => {
    const workout = await saveWorkout(user, { startedAt: '2027-01-05T08:00:00Z' });
    await saveWorkout(user);

    await user.delete(`/workouts/${workout.id}`);

    expect((await getEntry(user, challengeUrl)).completedAt).toBe('2027-01-06T08:30:00.000Z');
  });

  it('removes the entry on leaving', async () => {
    await user.delete(`${challengeUrl}/entries`);

    expect(await getEntry(user, challengeUrl)).toBeNull();
  });
});

it('answers the first join with 201 and a repeated one with 200', async () => {
  const responses = [await joinChallenge(), await joinChallenge()];

  expect(responses.map((response) => response.statusCode)).toEqual([201, 200]);
});

it('accepts leaving without an entry', async () => {
  expect((await user.delete(`${challengeUrl}/entries`)).statusCode).toBe(204);
});

it('refuses to join a challenge that has ended', async () => {
  server.clock.setTime('2027-01-11T00:00:00Z');

  expect((await joinChallenge()).json().code).toBe('challenge_ended');
});
