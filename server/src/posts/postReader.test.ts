import { MINUTE_MS } from '@exerta/domain/clock';
import { beforeEach, expect, it } from 'vitest';

import { createAudience, createPost, insertFollow } from '../../test/feedFixtures';
import { setUpTestServer } from '../../test/testServer';

const server = setUpTestServer();

let owner, follower;
beforeEach(async () => {
  ({ owner, follower } = await createAudience(server));
});

async function listAllTexts(user, limit, cursor = '') {
  const { items, nextCursor } = (await user.get(`/posts?limit=${limit}&cursor=${cursor}`)).json();
  const laterTexts = nextCursor ? await listAllTexts(user, limit, nextCursor) : [];
  return [...items.map((post) => post.text), ...laterTexts];
}

it('merges more authors than a page holds, newest first', async () => {
  const authors = await Promise.all([0, 1, 2, 3].map(() => server.createTestUser()));
  for (const author of authors) await insertFollow(server, follower, author);
  for (const [index, authorIndex] of [0, 1, 2, 3, 1, 0, 0, 0].entries()) {
    server.clock.advanceTime(MINUTE_MS);
    await createPost(authors[authorIndex], { text: String(index) });
  }

  expect(await listAllTexts(follower, 2)).toEqual(['7', '6', '5', '4', '3', '2', '1', '0']);
});

it('pages through posts of the same instant without repeating or skipping one', async () => {
  for (const text of ['a', 'b', 'c']) await createPost(owner, { text });

  expect((await listAllTexts(follower, 1)).sort()).toEqual(['a', 'b', 'c']);
});

it('lists only the posts of authorId', async () => {
  await createPost(owner, { text: 'Theirs' });
  await createPost(follower, { text: 'Mine' });

  const response = await follower.get(`/posts?authorId=${owner.id}`);

  expect(response.json().items).toMatchObject([{ text: 'Theirs' }]);
});

it('gives only the public fields of the author', async () => {
  await createPost(owner);

  const [post] = (await follower.get('/posts')).json().items;

  expect(post.author).toEqual({ id: owner.id, displayName: 'Owner', isCoach: false });
});

it('rejects a malformed cursor', async () => {
  expect((await follower.get('/posts?cursor=abc')).statusCode).toBe(400);
});
