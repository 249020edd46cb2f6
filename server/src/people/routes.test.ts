import { randomUUID } from 'node:crypto';

import { SECOND_MS } from '@exerta/domain/clock';
import { beforeEach, describe, expect, it } from 'vitest';

import { setUpTestServer } from '../../test/testServer';

const server = setUpTestServer();
let maya;
let jonas;

beforeEach(async () => {
  maya = await server.createTestUser({ displayName: 'Maya' });
  jonas = await server.createTestUser({ displayName: 'Jonas', isCoach: true });
});

async function listNames(viewer, url) {
  return (await viewer.get(url)).json().items.map((item) => item.displayName);
}

describe.each([
  ['/follows', 'followeeId'],
  ['/blocks', 'blockedId'],
])('%s', (url, idField) => {
  it('stores a repeated request once', async () => {
    await maya.post(url, { [idField]: jonas.id });

    const response = await maya.post(url, { [idField]: jonas.id });

    expect(response.statusCode).toBe(204);
    expect(await listNames(maya, url)).toEqual(['Jonas']);
  });

  it('removes a person', async () => {
    await maya.post(url, { [idField]: jonas.id });

    await maya.delete(`${url}/${jonas.id}`);

    expect(await listNames(maya, url)).toEqual([]);
  });

  it('accepts the removal of a person who is not listed', async () => {
    expect((await maya.delete(`${url}/${jonas.id}`)).statusCode).toBe(204);
  });

  it('does not let the other person remove it', async () => {
    await maya.post(url, { [idField]: jonas.id });

    await jonas.delete(`${url}/${maya.id}`);
    await jonas.delete(`${url}/${jonas.id}`);

    expect(await listNames(maya, url)).toEqual(['Jonas']);
  });

  it('pages from newest to oldest', async () => {
    await maya.post(url, { [idField]: jonas.id });
    server.clock.advanceTime(SECOND_MS);
    await maya.post(url, { [idField]: (await server.createTestUser()).id });

    const { nextCursor } = (await maya.get(`${url}?limit=1`)).json();

    expect(await listNames(maya, `${url}?cursor=${nextCursor}`)).toEqual(['Jonas']);
  });

  it('rejects the caller’s own ID', async () => {
    expect((await maya.post(url, { [idField]: maya.id })).statusCode).toBe(400);
  });

  it('answers 404 for an unknown ID', async () => {
    expect((await maya.post(url, { [idField]: randomUUID() })).statusCode).toBe(404);
  });
});

it('lists a follower who is not followed back', async () => {
  await jonas.post('/follows', { followeeId: maya.id });

  const { items } = (await maya.get('/follows?direction=followers')).json();

  expect(items).toEqual([
    { id: jonas.id, displayName: 'Jonas', isCoach: true, isFollowed: false, isFollower: true },
  ]);
});

it('returns a profile with its relationship and counts', async () => {
  await maya.post('/follows', { followeeId: jonas.id });

  expect((await maya.get(`/users/${jonas.id}`)).json()).toEqual({
    id: jonas.id,
    displayName: 'Jonas',
    isCoach: true,
    isFollowed: true,
    isFollower: false,
    followerCount: 1,
    followingCount: 0,
  });
});

it('removes the follows in both directions on a block', async () => {
  await maya.post('/follows', { followeeId: jonas.id });
  await jonas.post('/follows', { followeeId: maya.id });

  await maya.post('/blocks', { blockedId: jonas.id });

  expect(await listNames(maya, '/follows')).toEqual([]);
  expect(await listNames(jonas, '/follows')).toEqual([]);
});

it('leaves no follow when follows race with a block', async () => {
  const requests = Array.from({ length: 9 }, (_, index) =>
    index === 4
      ? maya.post('/blocks', { blockedId: jonas.id })
      : jonas.post('/follows', { followeeId: maya.id }),
  );

  await Promise.all(requests);

  expect(await listNames(jonas, '/follows')).toEqual([]);
});

it('lets an unblocked person follow again', async () => {
  await maya.post('/blocks', { blockedId: jonas.id });
  await maya.delete(`/blocks/${jonas.id}`);

  expect((await jonas.post('/follows', { followeeId: maya.id })).statusCode).toBe(204);
});
