import { HOUR_MS, MINUTE_MS } from '@exerta/domain/clock';
import { expect, it, vi } from 'vitest';

import { authTokens, signInCodes } from './tables';
import { setUpTestServer } from '../../test/testServer';

const server = setUpTestServer();
const email = 'maya@example.com';

async function requestCode() {
  await server.anonymous.post('/auth/code', { email });
  return server.mailer.getLatestCode(email);
}

function verifyCode(code) {
  return server.anonymous.post('/auth/verify', { email, code });
}

function getWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

it('creates the account when the first code is verified', async () => {
  const { token } = (await verifyCode(await requestCode())).json();

  const response = await server.createClient(token).get('/me');

  expect(response.json()).toMatchObject({ email, displayName: null, restingHr: 60 });
});

it('signs in to the same account the second time', async () => {
  const firstSession = (await verifyCode(await requestCode())).json();

  const secondSession = (await verifyCode(await requestCode())).json();

  expect(secondSession.user.id).toBe(firstSession.user.id);
});

it('accepts an address in any letter case with surrounding spaces', async () => {
  await server.anonymous.post('/auth/code', { email: ' Maya@Example.COM ' });

  expect((await verifyCode(server.mailer.getLatestCode(email))).statusCode).toBe(200);
});

it('accepts a pasted code with a space in it', async () => {
  const code = await requestCode();

  expect((await verifyCode(`${code.slice(0, 3)} ${code.slice(3)}`)).statusCode).toBe(200);
});

it('rejects a wrong code', async () => {
  const response = await verifyCode(getWrongCode(await requestCode()));

  expect(response.json().code).toBe('wrong_code');
});

it('accepts a code once when it is sent twice at the same time', async () => {
  const code = await requestCode();

  const responses = await Promise.all([verifyCode(code), verifyCode(code)]);

  expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 401]);
});

it('rejects a code after 10 minutes', async () => {
  const code = await requestCode();
  server.clock.advanceTime(10 * MINUTE_MS);

  expect((await verifyCode(code)).json().code).toBe('expired_code');
});

it('rejects the right code after 5 wrong attempts', async () => {
  const code = await requestCode();
  for (let attempt = 0; attempt < 5; attempt += 1) await verifyCode(getWrongCode(code));

  expect((await verifyCode(code)).statusCode).toBe(429);
});

it('refuses a sixth code within an hour', async () => {
  for (let count = 0; count < 5; count += 1) await requestCode();

  expect((await server.anonymous.post('/auth/code', { email })).statusCode).toBe(429);
});

it('sends codes again after the hour', async () => {
  for (let count = 0; count < 6; count += 1) await requestCode();
  server.clock.advanceTime(HOUR_MS);

  expect((await server.anonymous.post('/auth/code', { email })).statusCode).toBe(204);
});

it('keeps the previous code valid when a delivery fails', async () => {
  const code = await requestCode();
  vi.spyOn(server.mailer, 'sendMail').mockRejectedValue(new Error('ECONNREFUSED'));
  await server.anonymous.post('/auth/code', { email });

  expect((await verifyCode(code)).statusCode).toBe(200);
});

it('stores the code as an argon2 hash', async () => {
  await requestCode();

  const [row] = await server.context.db.select().from(signInCodes);

  expect(row.codeHash).toMatch(/^\$argon2id\$/);
});

it('does not store the token', async () => {
  const { token } = (await verifyCode(await requestCode())).json();

  const rows = await server.context.db.select().from(authTokens);

  expect(JSON.stringify(rows)).not.toContain(token);
});
