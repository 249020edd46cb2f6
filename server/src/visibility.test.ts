import { randomUUID } from 'node:crypto';

import { buildManualUpload } from '@exerta/domain/test/builders';
import { beforeEach, expect, it } from 'vitest';

import { setUpTestServer } from '../test/testServer';

const PRIVATE_FIELD_PATTERN =
  /"(email|authId|birthYear|sex|weightKg|restingHr|maxHr|pushToken|timeZone|passwordHash)"/;

const server = setUpTestServer();
let owner;
let viewers;

beforeEach(async () => {
  owner = await server.createTestUser({ displayName: 'Maya', pushToken: 'ios:a1b2' });
  viewers = { owner, anonymous: server.anonymous };
  for (const role of ['follower', 'stranger', 'blocked', 'blocker']) {
    viewers[role] = await server.createTestUser();
    if (role !== 'stranger') await viewers[role].post('/follows', { followeeId: owner.id });
  }
  await owner.post('/workouts', buildManualUpload());
  await owner.post('/blocks', { blockedId: viewers.blocked.id });
  await viewers.blocker.post('/blocks', { blockedId: owner.id });
});

async function groupRolesByStatus(sendRequest) {
  const rolesByStatus = {};
  for (const [role, viewer] of Object.entries(viewers)) {
    const { statusCode } = await sendRequest(viewer);
    (rolesByStatus[statusCode] ??= []).push(role);
  }
  return rolesByStatus;
}

it('shows a profile unless there is a block', async () => {
  expect(await groupRolesByStatus((viewer) => viewer.get(`/users/${owner.id}`))).toEqual({
    200: ['owner', 'follower', 'stranger'],
    401: ['anonymous'],
    404: ['blocked', 'blocker'],
  });
});

it('accepts a follow unless there is a block', async () => {
  const sendFollow = (viewer) => viewer.post('/follows', { followeeId: owner.id });

  expect(await groupRolesByStatus(sendFollow)).toEqual({
    204: ['follower', 'stranger'],
    400: ['owner'],
    401: ['anonymous'],
    404: ['blocked', 'blocker'],
  });
});

it('accepts a block from every other user', async () => {
  const sendBlock = (viewer) => viewer.post('/blocks', { blockedId: owner.id });

  expect(await groupRolesByStatus(sendBlock)).toEqual({
    204: ['follower', 'stranger', 'blocked', 'blocker'],
    400: ['owner'],
    401: ['anonymous'],
  });
});

it('accepts a nudge from a follower only', async () => {
  const sendNudge = (viewer) => viewer.post('/nudges', { id: randomUUID(), toId: owner.id });

  expect(await groupRolesByStatus(sendNudge)).toEqual({
    201: ['follower'],
    401: ['anonymous'],
    403: ['owner', 'stranger', 'blocked', 'blocker'],
  });
});

it.each([
  ['get', '/users?query=maya'],
  ['get', '/follows'],
  ['delete', '/follows/OWNER_ID'],
  ['get', '/blocks'],
  ['delete', '/blocks/OWNER_ID'],
  ['get', '/nudges/today'],
  ['get', '/leaderboard'],
])('refuses %s %s without a token', async (method, url) => {
  const response = await server.anonymous[method](url.replace('OWNER_ID', owner.id));

  expect(response.statusCode).toBe(401);
});

const ROLES_THAT_SEE_OWNER = [
  ['/users/OWNER_ID', ['owner', 'follower', 'stranger']],
  ['/users?query=maya', ['follower', 'stranger']],
  ['/follows', ['follower']],
  ['/blocks', ['blocker']],
  ['/leaderboard?scope=friends', ['owner', 'follower']],
  ['/leaderboard?scope=global', ['owner', 'follower', 'stranger']],
];

async function listRolesReceiving(url, pattern) {
  const roles = [];
  for (const [role, viewer] of Object.entries(viewers)) {
    const { body } = await viewer.get(url.replace('OWNER_ID', owner.id));
    if (body.match(pattern)) roles.push(role);
  }
  return roles;
}

it.each(ROLES_THAT_SEE_OWNER)('returns the owner in %s to %j', async (url, expectedRoles) => {
  expect(await listRolesReceiving(url, owner.id)).toEqual(expectedRoles);
});

it.each(ROLES_THAT_SEE_OWNER)('returns no private field in %s', async (url) => {
  expect(await listRolesReceiving(url, PRIVATE_FIELD_PATTERN)).toEqual([]);
});
