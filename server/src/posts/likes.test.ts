import { beforeEach, expect, it } from 'vitest';

import { createAudience, createPost } from '../../test/feedFixtures';
import { setUpTestServer } from '../../test/testServer';

const server = setUpTestServer();

let owner, follower, postUrl;
beforeEach(async () => {
  ({ owner, follower } = await createAudience(server));
  postUrl = `/posts/${(await createPost(owner)).id}`;
});

it('counts 20 concurrent likes by one user once', async () => {
  await Promise.all(Array.from({ length: 20 }, () => follower.post(`${postUrl}/likes`)));

  expect((await follower.get(postUrl)).json()).toMatchObject({ likeCount: 1, isLiked: true });
});

it('counts the likes of different users', async () => {
  await Promise.all([owner, follower].map((user) => user.post(`${postUrl}/likes`)));

  expect((await owner.get(postUrl)).json().likeCount).toBe(2);
});

it('removes only the caller’s like, however often it is asked', async () => {
  await owner.post(`${postUrl}/likes`);
  await follower.post(`${postUrl}/likes`);

  await follower.delete(`${postUrl}/likes`);
  await follower.delete(`${postUrl}/likes`);

  expect((await follower.get(postUrl)).json()).toMatchObject({ likeCount: 1, isLiked: false });
});
