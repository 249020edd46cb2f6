import { randomUUID } from 'node:crypto';

import { buildManualUpload } from '@exerta/domain/test/builders';
import { beforeEach, describe, expect, it } from 'vitest';

import { createAudience, createComment, createPost } from '../../test/feedFixtures';
import { setUpTestServer } from '../../test/testServer';

const server = setUpTestServer();

let audience, workout, post, comment;
beforeEach(async () => {
  audience = await createAudience(server);
  workout = (await audience.owner.post('/workouts', buildManualUpload())).json();
  post = await createPost(audience.owner, { kind: 'workout', workoutId: workout.id });
  comment = await createComment(audience.owner, post);
});

const REQUESTS = {
  'GET /posts/:id': (user) => user.get(`/posts/${post.id}`),
  'DELETE /posts/:id': (user) => user.delete(`/posts/${post.id}`),
  'POST /posts/:id/likes': (user) => user.post(`/posts/${post.id}/likes`),
  'DELETE /posts/:id/likes': (user) => user.delete(`/posts/${post.id}/likes`),
  'GET /posts/:id/comments': (user) => user.get(`/posts/${post.id}/comments`),
  'POST /posts/:id/comments': (user) =>
    user.post(`/posts/${post.id}/comments`, { id: randomUUID(), text: 'Hi' }),
  'DELETE /comments/:id': (user) => user.delete(`/comments/${comment.id}`),
  'GET /workouts/:id': (user) => user.get(`/workouts/${workout.id}`),
  'POST /reports': (user) => user.post('/reports', { postId: post.id, reason: 'spam' }),
};

describe.each([
  ['GET /posts/:id', 200, 200],
  ['DELETE /posts/:id', 204, 404],
  ['POST /posts/:id/likes', 204, 204],
  ['DELETE /posts/:id/likes', 204, 204],
  ['GET /posts/:id/comments', 200, 200],
  ['POST /posts/:id/comments', 201, 201],
  ['DELETE /comments/:id', 204, 404],
  ['GET /workouts/:id', 200, 200],
  ['POST /reports', 204, 204],
])('%s', (route, ownerStatus, followerStatus) => {
  it.each([
    ['owner', ownerStatus],
    ['follower', followerStatus],
    ['stranger', 404],
    ['blocked', 404],
    ['anonymous', 401],
  ])('answers the %s caller with %i', async (role, expectedStatus) => {
    expect((await REQUESTS[route](audience[role])).statusCode).toBe(expectedStatus);
  });
});

describe.each([
  ['owner', 1],
  ['follower', 1],
  ['stranger', 0],
  ['blocked', 0],
])('GET /posts for the %s caller', (role, expectedCount) => {
  it(`has ${expectedCount} in the feed`, async () => {
    expect((await audience[role].get('/posts')).json().items).toHaveLength(expectedCount);
  });

  it(`has ${expectedCount} by the author`, async () => {
    const response = await audience[role].get(`/posts?authorId=${audience.owner.id}`);

    expect(response.json().items).toHaveLength(expectedCount);
  });
});

it.each([
  ['get', '/posts'],
  ['post', '/posts'],
  ['post', '/media'],
])('refuses to %s %s without a token', async (method, url) => {
  expect((await server.anonymous[method](url)).statusCode).toBe(401);
});
