import { MINUTE_MS } from '@exerta/domain/clock';
import { beforeEach, describe, expect, it } from 'vitest';

import {
  createAudience,
  createComment,
  createPost,
  insertBlock,
  insertFollow,
} from '../../test/feedFixtures';
import { setUpTestServer } from '../../test/testServer';

const server = setUpTestServer();

let owner, follower, post, commentsUrl;
beforeEach(async () => {
  ({ owner, follower } = await createAudience(server));
  post = await createPost(owner);
  commentsUrl = `/posts/${post.id}/comments`;
});

async function listTexts(user, query = '') {
  return (await user.get(commentsUrl + query)).json().items.map((comment) => comment.text);
}

async function getCommentCount(user) {
  return (await user.get(`/posts/${post.id}`)).json().commentCount;
}

it('pages from the oldest comment to the newest', async () => {
  for (const text of ['1', '2', '3']) {
    server.clock.advanceTime(MINUTE_MS);
    await createComment(follower, post, text);
  }

  const { nextCursor } = (await owner.get(`${commentsUrl}?limit=1`)).json();

  expect(await listTexts(owner, `?cursor=${nextCursor}`)).toEqual(['2', '3']);
});

it('returns the stored comment for a repeated ID', async () => {
  const { id } = await createComment(follower, post, 'First');

  const response = await follower.post(commentsUrl, { id, text: 'Second' });

  expect([response.statusCode, response.json().text]).toEqual([200, 'First']);
});

it('refuses the ID of another user’s comment', async () => {
  const { id } = await createComment(owner, post);

  expect((await follower.post(commentsUrl, { id, text: 'Hi' })).statusCode).toBe(409);
});

it.each([
  ['A comment can have at most 500 characters.', 'a'.repeat(501)],
  ['Write a comment.', ' \0 '],
])('refuses a comment with "%s"', async (expectedMessage, text) => {
  expect((await createComment(follower, post, text)).message).toBe(expectedMessage);
});

it('stops counting a deleted comment', async () => {
  await createComment(owner, post);
  const { id } = await createComment(follower, post);

  await follower.delete(`/comments/${id}`);

  expect(await getCommentCount(owner)).toBe(1);
});

describe('when one commenter has blocked another', () => {
  let blocker;
  beforeEach(async () => {
    blocker = await server.createTestUser();
    await insertFollow(server, blocker, owner);
    await createComment(blocker, post, 'By the blocker');
    await createComment(follower, post, 'By the blocked');
    await insertBlock(server, blocker, follower);
  });

  it('hides the blocked user’s comment from the blocker', async () => {
    expect(await listTexts(blocker)).toEqual(['By the blocker']);
  });

  it('hides the blocker’s comment from the blocked user', async () => {
    expect(await listTexts(follower)).toEqual(['By the blocked']);
  });

  it('counts the comments that each viewer sees', async () => {
    expect([await getCommentCount(blocker), await getCommentCount(owner)]).toEqual([1, 2]);
  });
});

describe('when a commenter has blocked the post’s author', () => {
  let reader;
  beforeEach(async () => {
    reader = await server.createTestUser();
    await insertFollow(server, reader, owner);
    await createComment(follower, post, 'An insult');
    await follower.post('/blocks', { blockedId: owner.id });
  });

  it('hides the comment from every reader', async () => {
    expect(await listTexts(reader)).toEqual([]);
  });

  it('stops counting the comment for every reader', async () => {
    expect(await getCommentCount(reader)).toBe(0);
  });
});
