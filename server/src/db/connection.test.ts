import { afterEach, expect, it, onTestFinished, vi } from 'vitest';

import { acquireAdvisoryLock } from './advisoryLock';
import { connectDatabase } from './connection';
import { disableDatabase, enableDatabase } from '../../test/databases';
import {
  blockUploads,
  buildRecentUpload,
  enqueuePush,
  listStoredWorkoutIds,
  startPushGateway,
} from '../../test/faults';
import { startServerProcess, waitUntil } from '../../test/serverProcess';
import { setUpTestServer } from '../../test/testServer';

const RETRYABLE_ERROR = [500, 'Something went wrong on our side. Please try again.'];

const server = setUpTestServer();

function startOutage() {
  return disableDatabase(server.context.config.DATABASE_URL);
}

async function endOutage() {
  await enableDatabase(server.context.config.DATABASE_URL);
  await expect.poll(async () => (await server.anonymous.get('/health')).statusCode).toBe(200);
}

afterEach(endOutage);

it('asks for a retry, and not for a sign-in, while the database is unreachable', async () => {
  const user = await server.createTestUser();
  await startOutage();

  const response = await user.get('/me');

  expect([response.statusCode, response.json().message]).toEqual(RETRYABLE_ERROR);
});

it('asks for a retry while every connection is busy', async () => {
  const user = await server.createTestUser();
  const pool = server.context.db.$client;
  const clients = await Promise.all(Array.from({ length: pool.options.max }, () => pool.connect()));
  const timeoutSpy = vi.spyOn(pool.options, 'connectionTimeoutMillis', 'get').mockReturnValue(50);

  const response = await user.get('/me');
  timeoutSpy.mockRestore();
  for (const client of clients) client.release();

  expect([response.statusCode, response.json().message]).toEqual(RETRYABLE_ERROR);
});

it('releases a connection that is lost just before a transaction begins', async () => {
  const db = connectDatabase(server.context.config.DATABASE_URL, server.context.logger);
  onTestFinished(() => db.$client.end());
  db.$client.once('acquire', (client) => client.end());

  await expect(db.transaction(async () => {})).rejects.toThrow('begin');

  expect(db.$client.totalCount).toBe(0);
});

it('repeats the transaction that a deadlock rolled back', async () => {
  let attemptCount = 0;
  function acquireLocks(firstName, secondName) {
    return server.context.db.transaction(async (transaction) => {
      await acquireAdvisoryLock(transaction, firstName);
      attemptCount += 1;
      await waitUntil(() => attemptCount >= 2);
      await acquireAdvisoryLock(transaction, secondName);
    });
  }

  await Promise.all([acquireLocks('a', 'b'), acquireLocks('b', 'a')]);

  expect(attemptCount).toBe(3);
});

it('stores an upload exactly once when its connection is cut', async () => {
  const user = await server.createTestUser();
  const upload = buildRecentUpload();
  const serverProcess = await startServerProcess(server);
  async function sendUpload() {
    return (await serverProcess.sendRequest('POST', '/workouts', user, upload)).statusCode;
  }
  const block = await blockUploads(server);
  const interruptedStatusCode = sendUpload();
  await block.waitForUpload();

  await startOutage();
  await endOutage();

  expect(await interruptedStatusCode).toBe(500);
  await expect.poll(sendUpload).toBe(201);
  expect(await listStoredWorkoutIds(server)).toEqual([upload.id]);
});

it('runs new jobs after an outage that interrupted a job', async () => {
  const gateway = await startPushGateway();
  await enqueuePush(server);
  const serverProcess = await startServerProcess(server, gateway.environment);
  const interruptedPush = await gateway.waitForPush();
  await startOutage();
  interruptedPush.accept();
  await serverProcess.waitForOutput('Unhandled rejection');
  await endOutage();

  await enqueuePush(server);

  await expect(gateway.waitForPush()).resolves.toBeDefined();
});
