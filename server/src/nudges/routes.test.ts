import { randomUUID } from 'node:crypto';

import { beforeEach, expect, it } from 'vitest';

import { setUpTestServer } from '../../test/testServer';

const server = setUpTestServer();
let sender;
let receiver;

async function createFollower(fields = {}) {
  const follower = await server.createTestUser(fields);
  await follower.post('/follows', { followeeId: receiver.id });
  return follower;
}

function postNudge(user, id = randomUUID()) {
  return user.post('/nudges', { id, toId: receiver.id });
}

async function deliverPushes() {
  await server.runDueJobs();
  return server.pushSender.sentPushes;
}

beforeEach(async () => {
  receiver = await server.createTestUser({ pushToken: 'ios:a1b2' });
  sender = await createFollower({ displayName: 'Maya', timeZone: 'America/Los_Angeles' });
});

it('pushes a nudge to the receiver', async () => {
  await postNudge(sender);

  expect(await deliverPushes()).toEqual([
    {
      token: 'ios:a1b2',
      title: 'Maya nudged you',
      body: 'Up for a workout today? Any effort counts.',
      data: { kind: 'nudge' },
    },
  ]);
});

it('sends no push to a phone that has signed out since the nudge', async () => {
  await postNudge(sender);

  await receiver.delete('/auth/token');

  expect(await deliverPushes()).toEqual([]);
});

it.each([
  ['23:59', 409, '2027-01-07T07:59:00Z'],
  ['00:00', 201, '2027-01-07T08:00:00Z'],
])('answers a second nudge at the sender’s %s with %i', async (_time, expectedStatus, instant) => {
  await postNudge(sender);
  server.clock.setTime(instant);

  expect((await postNudge(sender)).statusCode).toBe(expectedStatus);
});

it('applies the limit to each sender separately', async () => {
  await postNudge(sender);

  expect((await postNudge(await createFollower())).statusCode).toBe(201);
});

it('answers a repeated ID with 200 and no second push', async () => {
  const id = randomUUID();
  await postNudge(sender, id);

  const response = await postNudge(sender, id);

  expect(response.statusCode).toBe(200);
  expect(await deliverPushes()).toHaveLength(1);
});

it('rejects an ID that belongs to another sender', async () => {
  const id = randomUUID();
  await postNudge(sender, id);

  expect((await postNudge(await createFollower(), id)).json().code).toBe('id_conflict');
});

it('sends one push for 20 concurrent nudges', async () => {
  const responses = await Promise.all(Array.from({ length: 20 }, () => postNudge(sender)));

  expect(responses.filter(({ statusCode }) => statusCode === 409)).toHaveLength(19);
  expect(await deliverPushes()).toHaveLength(1);
});

it('lists only the caller’s nudges of today', async () => {
  await postNudge(sender);
  server.clock.setTime('2027-01-07T12:00:00Z');
  await postNudge(sender);
  await postNudge(await createFollower());

  const { nudges } = (await sender.get('/nudges/today')).json();

  expect(nudges).toMatchObject([{ fromId: sender.id, toId: receiver.id, localDate: '2027-01-07' }]);
});
