import { randomUUID } from 'node:crypto';

import { formatInstant } from '@exerta/domain/clock';
import sharp from 'sharp';

import { blocks, follows } from '../src/people/tables';

/** Creates an author, with one user in each relationship to them. */
export async function createAudience(server) {
  const [owner, follower, stranger, blocked] = await Promise.all(
    ['Owner', 'Follower', 'Stranger', 'Blocked'].map((displayName) =>
      server.createTestUser({ displayName }),
    ),
  );
  await insertFollow(server, follower, owner);
  await insertBlock(server, owner, blocked);
  return { owner, follower, stranger, blocked, anonymous: server.anonymous };
}

export function insertFollow({ context, clock }, follower, followee) {
  return context.db.insert(follows).values({
    followerId: follower.id,
    followeeId: followee.id,
    createdAt: formatInstant(clock.now()),
  });
}

export function insertBlock({ context, clock }, blocker, blocked) {
  return context.db.insert(blocks).values({
    blockerId: blocker.id,
    blockedId: blocked.id,
    createdAt: formatInstant(clock.now()),
  });
}

export function buildNewPost(fields = {}) {
  return { id: randomUUID(), kind: 'status', text: 'Hello', ...fields };
}

export async function createPost(user, fields = {}) {
  return (await user.post('/posts', buildNewPost(fields))).json();
}

export async function createComment(user, post, text = 'Well done') {
  return (await user.post(`/posts/${post.id}/comments`, { id: randomUUID(), text })).json();
}

export function buildImage(width = 8, height = 4) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } }).jpeg();
}

export function uploadFile(user, content, fieldName = 'photo') {
  const form = new FormData();
  form.append(fieldName, new Blob([content], { type: 'image/jpeg' }), 'photo.jpg');
  return user.post('/media', form);
}

export async function uploadPhoto(user, image = buildImage()) {
  return (await uploadFile(user, await image.toBuffer())).json().url;
}
