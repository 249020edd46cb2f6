import { readFile } from 'node:fs/promises';

import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';

import { createApp } from './app';
import { createLogger } from './logger';
import { setUpTestServer } from '../test/testServer';

const server = setUpTestServer();

async function captureLog(writeLog) {
  let log = '';
  await writeLog(createLogger({ write: (line) => (log += line) }));
  return log;
}

async function captureErrorLog(causeError) {
  const error = await causeError().then(
    () => expect.unreachable(),
    (reason) => reason,
  );
  return captureLog((logger) => logger.error({ err: error }));
}

function captureRequestLog(url, headers = {}) {
  return captureLog(async (logger) => {
    const app = await createApp({ ...server.context, logger });
    await app.inject({ url, headers });
    await app.close();
  });
}

async function insertDuplicateUser() {
  await server.createTestUser({ email: 'maya@example.com' });
  await server.createTestUser({ email: 'maya@example.com', displayName: 'x\n    at maya' });
}

it.each([
  ['the row in a constraint violation', insertDuplicateUser, /maya/],
  [
    'a value that PostgreSQL refuses',
    () => server.context.db.execute(sql`select ${'52.52001'}::integer`),
    /52\.52/,
  ],
  ['the text around a JSON syntax error', async () => JSON.parse('{"lat":52.52,"a":x}'), /52\.52/],
  ['the file name in a file system error', () => readFile('missing/0a1b2c.jpg'), /0a1b2c/],
  [
    'the address and code in an SMTP reply',
    () => Promise.reject(new Error('550 <maya@example.com>: 004217 is your Exerta code')),
    /maya|\b004217\b/,
  ],
])('omits %s', async (_name, causeError, sensitivePattern) => {
  expect(await captureErrorLog(causeError)).not.toMatch(sensitivePattern);
});

it('keeps the statement, code and constraint of a failed query', async () => {
  const { err } = JSON.parse(await captureErrorLog(insertDuplicateUser));

  expect(err).toMatchObject({
    query: expect.stringContaining('insert into "users"'),
    cause: { code: '23505', constraint: 'users_email_unique' },
  });
});

it('logs the pattern of a request’s route', async () => {
  expect(await captureRequestLog('/media/a.jpg')).toContain(
    '"req":{"method":"GET","route":"/media/:fileName"}',
  );
});

it.each(['/users?query=maya', '/media/maya.jpg', '/maya', '/users/maya%'])(
  'omits the URL %s',
  async (url) => {
    expect(await captureRequestLog(url)).not.toContain('maya');
  },
);

it('omits the token', async () => {
  const { token } = await server.createTestUser();

  expect(await captureRequestLog('/me', { authorization: `Bearer ${token}` })).not.toContain(token);
});
