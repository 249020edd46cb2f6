import { expect, it } from 'vitest';

import { createChallenge, getEntry } from './challenges';
import { buildExampleInput, createExampleData, sendInput } from './exampleRequests';
import { overlapRequests } from './faults';
import { createComment, createPost } from './feedFixtures';
import { setUpTestServer } from './testServer';

const server = setUpTestServer();

/** Sends the request after the deletion of `user` has locked their row and deleted their posts. */
function sendDuringDeletion(user, sendRequest) {
  return overlapRequests(server, 'plan_grants', [() => user.delete('/me'), sendRequest]);
}

async function setPassword(email, password) {
  await server.anonymous.post('/auth/code', { email });
  const code = server.mailer.getLatestCode(email);
  return server.anonymous.post('/auth/verify', { email, code, password });
}

it.each([
  'PATCH /me',
  'POST /workouts',
  'POST /posts',
  'POST /posts/{id}/comments',
  'POST /posts/{id}/likes',
  'POST /reports',
  'POST /follows',
  'POST /blocks',
  'POST /nudges',
  'POST /challenges',
  'POST /challenges/{id}/entries',
])('answers %s with 401 while the caller’s account is being deleted', async (route) => {
  const data = await createExampleData(server);
  const input = await buildExampleInput(data, route);

  const statusCodes = await sendDuringDeletion(data.user, () => sendInput(data, route, input));

  expect(statusCodes).toEqual([204, 401]);
});

it('answers a follow with 404 while that person’s account is being deleted', async () => {
  const { user, stranger } = await createExampleData(server);

  const statusCodes = await sendDuringDeletion(user, () =>
    stranger.post('/follows', { followeeId: user.id }),
  );

  expect(statusCodes).toEqual([204, 404]);
});

it('answers a like with 404 while the author’s account is being deleted', async () => {
  const { user, friend, ids } = await createExampleData(server);

  const statusCodes = await sendDuringDeletion(user, () =>
    friend.post(`/posts/${ids.posts}/likes`),
  );

  expect(statusCodes).toEqual([204, 404]);
});

it('deletes two accounts that commented on each other’s posts', async () => {
  const { user, friend } = await createExampleData(server);
  await createComment(user, await createPost(friend));

  expect(await sendDuringDeletion(user, () => friend.delete('/me'))).toEqual([204, 204]);
});

it('keeps an entry that is created while the challenge’s creator is being deleted', async () => {
  const { user, friend } = await createExampleData(server);
  const challengeUrl = await createChallenge(user);

  await overlapRequests(server, 'challenge_entries', [
    () => friend.post(`${challengeUrl}/entries`),
    () => user.delete('/me'),
  ]);

  expect(await getEntry(friend, challengeUrl)).toMatchObject({ progressSec: 0 });
});

it('gives a push token to the later of two accounts that register it', async () => {
  const { user, friend } = await createExampleData(server);
  const update = { displayName: 'Maya', pushToken: 'ios:abc' };

  await overlapRequests(server, 'name_terms', [
    () => user.patch('/me', update),
    () => friend.patch('/me', update),
  ]);

  expect((await friend.get('/me')).json().pushToken).toBe('ios:abc');
});

it('lets two accounts swap their push tokens', async () => {
  const firstUser = await server.createTestUser({ pushToken: 'ios:first' });
  const secondUser = await server.createTestUser({ pushToken: 'ios:second' });

  const statusCodes = await overlapRequests(server, 'users', [
    () => firstUser.patch('/me', { pushToken: 'ios:second' }),
    () => secondUser.patch('/me', { pushToken: 'ios:first' }),
  ]);

  expect(statusCodes).toEqual([200, 200]);
});

it('refuses the old password while it is being reset', async () => {
  const email = 'maya@example.com';
  await setPassword(email, 'old password');

  const statusCodes = await overlapRequests(server, 'auth_tokens', [
    () => setPassword(email, 'new password'),
    () => server.anonymous.post('/auth/password', { email, password: 'old password' }),
  ]);

  expect(statusCodes).toEqual([200, 401]);
});
