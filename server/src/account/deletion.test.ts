import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { expect, it } from 'vitest';

import {
  createChallenge,
  createJoinedChallenge,
  getEntry,
  runScheduledJobs,
  saveWorkout,
} from '../../test/challenges';
import { createComment, createPost, uploadPhoto } from '../../test/feedFixtures';
import { setUpTestServer } from '../../test/testServer';
import { enqueueRegeneration } from '../insights/jobs';

const server = setUpTestServer();

const TABLES_WITHOUT_USER_DATA = ['attempt_counters', 'plans', 'score_buckets'];

async function createFriends() {
  const createdAt = '2026-12-20T12:00:00Z';
  const user = await server.createTestUser({ createdAt, pushToken: 'ios:user' });
  const friend = await server.createTestUser({ createdAt, pushToken: 'ios:friend' });
  await user.post('/follows', { followeeId: friend.id });
  await friend.post('/follows', { followeeId: user.id });
  return { user, friend };
}

async function addActivity(user, friend) {
  await saveWorkout(user, { startedAt: '2026-12-30T08:00:00Z' });
  await createJoinedChallenge(user);
  const workout = await saveWorkout(user);
  const photoUrls = [await uploadPhoto(user)];
  const post = await createPost(user, { kind: 'workout', workoutId: workout.id, photoUrls });
  await uploadPhoto(user);
  await friend.post(`/posts/${post.id}/likes`);
  await createComment(friend, post);
  await friend.post('/reports', { postId: post.id, reason: 'spam' });
}

async function grantPlan({ email }) {
  const planUrl = `/admin/plans/${randomUUID()}`;
  const steps = [{ name: 'Jog', targetLow: 40, targetHigh: 55 }];
  await server.admin.put(planUrl, { title: 'Base', steps });
  await server.admin.post(`${planUrl}/grants`, { email });
}

/** Also returns the `identifiers` that rows use to refer to the user or to their workouts. */
async function createUserOfEveryFeature() {
  const { user, friend } = await createFriends();
  await addActivity(user, friend);
  await addActivity(friend, user);
  await grantPlan(user);
  await user.delete(`/posts/${(await createPost(user)).id}`);
  await user.post('/blocks', { blockedId: (await server.createTestUser()).id });
  await (await server.createTestUser()).post('/blocks', { blockedId: user.id });
  await server.anonymous.post('/auth/code', { email: user.email });
  await runScheduledJobs(server);

  // These leave a report regeneration and two pushes in the job queue.
  await saveWorkout(user, { startedAt: '2026-12-31T08:00:00Z' });
  await user.post('/nudges', { id: randomUUID(), toId: friend.id });
  await friend.post('/nudges', { id: randomUUID(), toId: user.id });

  const workoutIds = (await user.get('/workouts')).json().items.map((workout) => workout.id);
  return { user, identifiers: [user.id, user.email, ...workoutIds] };
}

/** Returns every table, including those of the job queue, with its rows as text. */
async function dumpTables() {
  const pool = server.context.db.$client;
  const { rows: tables } = await pool.query(`
    select schemaname as schema, tablename as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema') order by name`);
  return Promise.all(
    tables.map(async ({ schema, name }) => {
      const { rows } = await pool.query(`select * from "${schema}"."${name}"`);
      return { schema, name, content: JSON.stringify(rows) };
    }),
  );
}

async function listTablesContaining(...texts) {
  return (await dumpTables())
    .filter(({ content }) => texts.some((text) => content.includes(text)))
    .map((table) => table.name);
}

// Fails for a new table until createUserOfEveryFeature fills it, which keeps the next test complete.
it('finds the user of every feature in every table and in the job queue', async () => {
  const { identifiers } = await createUserOfEveryFeature();
  const appTables = (await dumpTables())
    .filter(({ schema, name }) => schema === 'public' && !TABLES_WITHOUT_USER_DATA.includes(name))
    .map((table) => table.name);

  expect(await listTablesContaining(...identifiers)).toEqual(['_private_jobs', ...appTables]);
});

it('leaves neither the ID nor the email address in any table', async () => {
  const { user, identifiers } = await createUserOfEveryFeature();

  const response = await user.delete('/me');

  expect(response.statusCode).toBe(204);
  expect(await listTablesContaining(...identifiers)).toEqual([]);
});

it('leaves no failed job when a report was scheduled during the deletion', async () => {
  const user = await server.createTestUser();
  await user.delete('/me');

  await enqueueRegeneration(server.context.db, user.id);
  await server.runDueJobs();

  await expect.poll(() => listTablesContaining(user.id)).toEqual([]);
});

it('leaves only the photos of other people in the media directory', async () => {
  const { directory } = server.context.mediaStore;
  const earlierFileNames = await readdir(directory);
  const { user, friend } = await createFriends();
  await addActivity(user, friend);
  const friendFileName = path.basename(await uploadPhoto(friend));

  await user.delete('/me');
  await server.runDueJobs();

  expect(new Set(await readdir(directory))).toEqual(new Set([...earlierFileNames, friendFileName]));
});

it('keeps the like and comment counts of other posts right', async () => {
  const { user, friend } = await createFriends();
  const post = await createPost(friend);
  for (const reader of [user, friend]) {
    await reader.post(`/posts/${post.id}/likes`);
    await createComment(reader, post);
  }

  await user.delete('/me');

  const response = await friend.get(`/posts/${post.id}`);
  expect(response.json()).toMatchObject({ likeCount: 1, commentCount: 1 });
});

it('subtracts a like once when the deletion is sent twice at the same time', async () => {
  const { user, friend } = await createFriends();
  const post = await createPost(friend);
  await user.post(`/posts/${post.id}/likes`);

  await Promise.all([user.delete('/me'), user.delete('/me')]);

  expect((await friend.get(`/posts/${post.id}`)).json().likeCount).toBe(0);
});

it('deletes two friends at the same time', async () => {
  const { user, friend } = await createFriends();
  await addActivity(user, friend);
  await addActivity(friend, user);

  const responses = await Promise.all([user.delete('/me'), friend.delete('/me')]);

  expect(responses.map((response) => response.statusCode)).toEqual([204, 204]);
});

it('deletes a created challenge that nobody else joined', async () => {
  const user = await server.createTestUser();
  await createJoinedChallenge(user, { title: 'My comeback' });

  await user.delete('/me');

  expect(await listTablesContaining('My comeback')).toEqual([]);
});

it('keeps the progress of a friend in a challenge that the user created', async () => {
  const { user, friend } = await createFriends();
  const challengeUrl = await createChallenge(user);
  await friend.post(`${challengeUrl}/entries`);
  await saveWorkout(friend);

  await user.delete('/me');

  expect((await getEntry(friend, challengeUrl)).progressMin).toBe(30);
});

it('refuses the token of a deleted account', async () => {
  const user = await server.createTestUser();

  await user.delete('/me');

  expect((await user.get('/me')).statusCode).toBe(401);
});
