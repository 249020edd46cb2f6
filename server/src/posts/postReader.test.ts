import { MINUTE_MS } from '@exerta/domain/clock';
import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';

import { createAudience, createPost, insertFollow } from '../../test/feedFixtures';
import { setUpTestServer } from '../../test/testServer';

const server = setUpTestServer();

let owner, follower, stranger;
beforeEach(async () => {
  ({ owner, follower, stranger } = await createAudience(server));
});

async function listAllTexts(user, limit, cursor = '') {
  const { items, nextCursor } = (await user.get(`/posts?limit=${limit}&cursor=${cursor}`)).json();
  const laterTexts = nextCursor ? await listAllTexts(user, limit, nextCursor) : [];
  return [...items.map((post) => post.text), ...laterTexts];
}

describe.each([0, 700])('following four authors and %i people without posts', (inactiveCount) => {
  const expectedTexts = ['7', '6', '5', '4', '3', '2', '1', '0'];

  beforeEach(async () => {
    await server.context.db.execute(sql`
      with followee as (
        insert into users (email, created_at)
        select n || '@example.com', now() from generate_series(1, ${inactiveCount}::int) as n
        returning id
      )
      insert into follows (follower_id, followee_id, created_at)
      select ${follower.id}, id, now() from followee`);
    const authors = await Promise.all([0, 1, 2, 3].map(() => server.createTestUser()));
    for (const author of authors) await insertFollow(server, follower, author);
    for (const [index, authorIndex] of [0, 1, 2, 3, 1, 0, 0, 0].entries()) {
      server.clock.advanceTime(MINUTE_MS);
      await createPost(authors[authorIndex], { text: String(index) });
    }
  });

  it('merges their posts, newest first', async () => {
    expect(await listAllTexts(follower, 2)).toEqual(expectedTexts);
  });

  it('finds their posts behind 4,000 newer posts of a stranger', async () => {
    await server.context.db.execute(sql`
      insert into posts (id, user_id, kind, text, photo_file_names, created_at)
      select gen_random_uuid(), ${stranger.id}, 'status', 'Hidden', '{}', '2028-01-01'
      from generate_series(1, 4000)`);

    expect(await listAllTexts(follower, 2)).toEqual(expectedTexts);
  });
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
