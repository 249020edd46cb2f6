import { expect, it } from 'vitest';

import { setUpTestServer } from '../../test/testServer';

const server = setUpTestServer();

it('requires a token', async () => {
  expect((await server.anonymous.get('/me')).statusCode).toBe(401);
});

it('estimates a maximum heart rate of 187 at age 30', async () => {
  const user = await server.createTestUser({ birthYear: null });

  const response = await user.patch('/me', { birthYear: 1997 });

  expect(response.json().effectiveMaxHr).toBe(187);
});

it('prefers an entered maximum heart rate', async () => {
  const user = await server.createTestUser();

  expect((await user.patch('/me', { maxHr: 199 })).json().effectiveMaxHr).toBe(199);
});

it.each([
  [{ birthYear: 2015 }, 'between 1927 and 2014'],
  [{ birthYear: 1926 }, 'between 1927 and 2014'],
  [{ weightKg: 29.9 }, 'between 30 and 300 kg'],
  [{ weightKg: 301 }, 'between 30 and 300 kg'],
  [{ restingHr: 111 }, 'between 30 and 110'],
  [{ maxHr: 231 }, 'between 100 and 230'],
  [{ restingHr: 100, maxHr: 119 }, 'at least 20 above'],
  [{ displayName: '  ' }, 'Enter your name'],
  [{ displayName: 'x'.repeat(51) }, 'at most 50 characters'],
  [{ timeZone: 'Mars/Olympus' }, 'time zone'],
  [{ units: 'nautical' }, 'missing or not valid'],
])('rejects %j with a message that says "%s"', async (update, expectedText) => {
  const user = await server.createTestUser();

  const response = await user.patch('/me', update);

  expect(response.statusCode).toBe(400);
  expect(response.json().message).toContain(expectedText);
});

it('checks a new resting heart rate against the stored maximum', async () => {
  const user = await server.createTestUser({ maxHr: 110 });

  expect((await user.patch('/me', { restingHr: 91 })).statusCode).toBe(400);
});

it('takes a push token away from the account that had it', async () => {
  const firstUser = await server.createTestUser({ pushToken: 'ios:abc' });
  const secondUser = await server.createTestUser();

  await secondUser.patch('/me', { pushToken: 'ios:abc' });

  expect((await firstUser.get('/me')).json().pushToken).toBeNull();
});
