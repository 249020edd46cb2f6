import { beforeEach, expect, it } from 'vitest';

import {
  createChallenge,
  createJoinedChallenge,
  listChallengeTitles,
  saveWorkout,
} from '../../test/challenges';
import { setUpTestServer } from '../../test/testServer';

const server = setUpTestServer();
let user;

beforeEach(async () => {
  user = await server.createTestUser();
  await saveWorkout(user);
  await createChallenge(user, { title: 'Never joined', endsAt: '2027-01-07T00:00:00Z' });
  await createJoinedChallenge(user, { title: 'Completed', endsAt: '2027-01-08T00:00:00Z' });
  await createJoinedChallenge(user, {
    title: 'Expired',
    endsAt: '2027-01-09T00:00:00Z',
    targetMinutes: 90,
  });
  await createChallenge(user, { title: 'Available', endsAt: '2027-01-10T00:00:00Z' });
  await createJoinedChallenge(user, { title: 'Joined', targetMinutes: 90 });
  server.clock.setTime('2027-01-09T00:00:00Z');
});

it.each([
  ['', ['Joined', 'Available', 'Expired', 'Completed']],
  ['?status=current', ['Joined', 'Available']],
  ['?status=completed', ['Completed']],
  ['?status=expired', ['Expired']],
])('lists /challenges%s, the last to end first', async (queryString, expectedTitles) => {
  expect(await listChallengeTitles(user, queryString)).toEqual(expectedTitles);
});

it('continues after the cursor', async () => {
  const { nextCursor } = (await user.get('/challenges?limit=2')).json();

  expect(await listChallengeTitles(user, `?cursor=${nextCursor}`)).toEqual([
    'Expired',
    'Completed',
  ]);
});

it('refuses a malformed cursor', async () => {
  expect((await user.get('/challenges?cursor=abc')).statusCode).toBe(400);
});
