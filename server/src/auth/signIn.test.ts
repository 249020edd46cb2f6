import { MINUTE_MS } from '@exerta/domain/clock';
import { expect, it } from 'vitest';

import { setUpTestServer } from '../../test/testServer';

const server = setUpTestServer();
const email = 'maya@example.com';

async function signInWithCode(password) {
  await server.anonymous.post('/auth/code', { email });
  const code = server.mailer.getLatestCode(email);
  return server.anonymous.post('/auth/verify', { email, code, password });
}

function signInWithPassword(password) {
  return server.anonymous.post('/auth/password', { email, password });
}

it('signs in with the password that was set with a code', async () => {
  await signInWithCode('first password');

  expect((await signInWithPassword('first password')).json().user.email).toBe(email);
});

it('answers a wrong password like an unknown address', async () => {
  const unknownAddressResponse = await signInWithPassword('wrong password');
  await signInWithCode('first password');

  const wrongPasswordResponse = await signInWithPassword('wrong password');

  expect(wrongPasswordResponse.statusCode).toBe(401);
  expect(wrongPasswordResponse.body).toBe(unknownAddressResponse.body);
});

it('keeps the password after a sign-in by code alone', async () => {
  await signInWithCode('first password');
  await signInWithCode();

  expect((await signInWithPassword('first password')).statusCode).toBe(200);
});

it('rejects the old password after a reset', async () => {
  await signInWithCode('first password');
  await signInWithCode('second password');

  expect((await signInWithPassword('first password')).statusCode).toBe(401);
});

it('revokes other tokens on a password reset', async () => {
  const otherPhone = await server.createTestUser({ email });

  await signInWithCode('second password');

  expect((await otherPhone.get('/me')).statusCode).toBe(401);
});

it.each([7, 129])('rejects a password of %i characters', async (length) => {
  const response = await signInWithCode('x'.repeat(length));

  expect(response.json().message).toBe('Use a password of 8 to 128 characters.');
});

it('refuses the right password after 10 wrong ones', async () => {
  await signInWithCode('first password');
  for (let attempt = 0; attempt < 10; attempt += 1) await signInWithPassword('wrong password');

  expect((await signInWithPassword('first password')).statusCode).toBe(429);
});

it('accepts passwords again 15 minutes after 10 wrong ones', async () => {
  await signInWithCode('first password');
  for (let attempt = 0; attempt < 10; attempt += 1) await signInWithPassword('wrong password');
  server.clock.advanceTime(15 * MINUTE_MS);

  expect((await signInWithPassword('first password')).statusCode).toBe(200);
});

it('revokes the token on sign-out', async () => {
  const user = await server.createTestUser();

  await user.delete('/auth/token');

  expect((await user.get('/me')).statusCode).toBe(401);
});

it('clears the push token on sign-out', async () => {
  const user = await server.createTestUser({ email, pushToken: 'ios:abc' });

  await user.delete('/auth/token');

  expect((await signInWithCode()).json().user.pushToken).toBeNull();
});
