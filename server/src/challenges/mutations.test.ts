import { buildChallengeFields } from '@exerta/domain/test/challengeBuilders';
import { beforeEach, expect, it } from 'vitest';

import { createJoinedChallenge, listChallengeTitles } from '../../test/challenges';
import { setUpTestServer } from '../../test/testServer';

const server = setUpTestServer();
const FIELDS = buildChallengeFields();
let user;

beforeEach(async () => {
  user = await server.createTestUser();
});

it('creates a challenge without an entry', async () => {
  const response = await user.post('/challenges', FIELDS);

  expect(response.statusCode).toBe(201);
  expect(response.json()).toEqual({
    ...FIELDS,
    isPublic: false,
    creator: { id: user.id, displayName: 'Test User', isCoach: false },
    entry: null,
  });
});

it('answers a repeated create with the stored challenge', async () => {
  await user.post('/challenges', FIELDS);

  const response = await user.post('/challenges', { ...FIELDS, title: 'Changed' });

  expect([response.statusCode, response.json().title]).toEqual([200, 'Hard twenty']);
});

it('answers a repeated create also after the challenge has ended', async () => {
  await user.post('/challenges', FIELDS);
  server.clock.setTime(FIELDS.endsAt);

  expect((await user.post('/challenges', FIELDS)).statusCode).toBe(200);
});

it('refuses an ID that belongs to another user', async () => {
  const otherUser = await server.createTestUser();
  await otherUser.post('/challenges', FIELDS);

  expect((await user.post('/challenges', FIELDS)).statusCode).toBe(409);
});

it('converts a window with any offset to UTC', async () => {
  const response = await user.post('/challenges', {
    ...FIELDS,
    startsAt: '2027-01-04T23:00:00+23:00',
  });

  expect(response.json().startsAt).toBe('2027-01-04T00:00:00.000Z');
});

it('accepts exactly 31 days', async () => {
  const response = await user.post('/challenges', { ...FIELDS, endsAt: '2027-02-04T00:00:00Z' });

  expect(response.statusCode).toBe(201);
});

it.each([
  [{ title: '  ' }, 'Enter a title.'],
  [{ title: 'x'.repeat(101) }, 'A title can have at most 100 characters.'],
  [{ minEffort: 101 }, 'Some of this information is missing or not valid.'],
  [{ targetMinutes: 0 }, 'A challenge needs at least 1 minute.'],
  [{ targetMinutes: 10_081 }, 'That is more minutes than the challenge lasts.'],
  [{ endsAt: '2027-02-04T00:00:01Z' }, 'A challenge can last at most 31 days.'],
  [{ startsAt: '2027-01-11T00:00:00Z' }, 'A challenge must end after it starts.'],
  [{ endsAt: '2027-01-06T00:00:00Z' }, 'A challenge must end in the future.'],
])('refuses %o', async (overrides, expectedMessage) => {
  const response = await user.post('/challenges', { ...FIELDS, ...overrides });

  expect([response.statusCode, response.json().message]).toEqual([400, expectedMessage]);
});

it('deletes a challenge that only its creator has joined', async () => {
  await user.delete(await createJoinedChallenge(user));

  expect(await listChallengeTitles(user)).toEqual([]);
});
