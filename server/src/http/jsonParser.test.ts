import { expect, it } from 'vitest';

import { createPost } from '../../test/feedFixtures';
import { setUpTestServer } from '../../test/testServer';

const JSON_HEADERS = { 'content-type': 'application/json' };

const server = setUpTestServer();

it.each(['post', 'delete'])('accepts a %s with a JSON content type and no body', async (method) => {
  const user = await server.createTestUser();
  const post = await createPost(user);

  const response = await user[method](`/posts/${post.id}/likes`, undefined, JSON_HEADERS);

  expect(response.statusCode).toBe(204);
});

it('refuses an empty body where the route needs one', async () => {
  const user = await server.createTestUser();

  const response = await user.post('/workouts', undefined, JSON_HEADERS);

  expect([response.statusCode, response.json().code]).toEqual([400, 'invalid_input']);
});
