import { beforeEach, expect, it } from 'vitest';

import { createAudience, createComment, createPost, uploadPhoto } from '../../test/feedFixtures';
import { setUpTestServer } from '../../test/testServer';

const server = setUpTestServer();

let owner, follower, stranger, post;
beforeEach(async () => {
  ({ owner, follower, stranger } = await createAudience(server));
  post = await createPost(owner, { text: 'Buy now', photoUrls: [await uploadPhoto(owner)] });
});

function reportPost() {
  return follower.post('/reports', { postId: post.id, reason: 'spam' });
}

async function listReports() {
  return (await server.admin.get('/admin/reports')).json().items;
}

it('lists a reported post with its content', async () => {
  await reportPost();

  expect(await listReports()).toMatchObject([
    { reason: 'spam', text: 'Buy now', photoUrls: post.photoUrls, author: { id: owner.id } },
  ]);
});

it('lists a reported comment with its own text and author', async () => {
  const { id: commentId } = await createComment(follower, post, 'Too slow');

  await owner.post('/reports', { postId: post.id, commentId, reason: 'harassment' });

  expect(await listReports()).toMatchObject([
    { commentId, text: 'Too slow', photoUrls: [], author: { id: follower.id } },
  ]);
});

it('stores a repeated report once', async () => {
  await reportPost();
  await reportPost();

  expect(await listReports()).toHaveLength(1);
});

it('refuses a report of a comment under a post that the reporter cannot see', async () => {
  const { id: commentId } = await createComment(stranger, await createPost(stranger));

  const response = await follower.post('/reports', { postId: post.id, commentId, reason: 'spam' });

  expect(response.statusCode).toBe(404);
});

it('dismisses a report', async () => {
  await reportPost();
  const [report] = await listReports();

  await server.admin.delete(`/admin/reports/${report.id}`);

  expect(await listReports()).toEqual([]);
});

it('removes a post', async () => {
  await server.admin.delete(`/admin/posts/${post.id}`);

  expect((await owner.get(`/posts/${post.id}`)).statusCode).toBe(404);
});

it('removes a comment', async () => {
  const comment = await createComment(follower, post);

  await server.admin.delete(`/admin/comments/${comment.id}`);

  expect((await owner.get(`/posts/${post.id}/comments`)).json().items).toEqual([]);
});

it.each([
  ['get', '/admin/reports'],
  ['delete', '/admin/reports/:id'],
  ['delete', '/admin/posts/:id'],
  ['delete', '/admin/comments/:id'],
])('refuses to %s %s without the admin token', async (method, route) => {
  const url = route.replace(':id', post.id);

  const responses = await Promise.all([owner[method](url), server.anonymous[method](url)]);

  expect(responses.map((response) => response.statusCode)).toEqual([401, 401]);
});
