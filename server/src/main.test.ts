import { describe, expect, it, onTestFinished } from 'vitest';

import { createTemporaryDatabase, dropDatabase } from '../test/databases';
import {
  blockUploads,
  buildRecentUpload,
  countPushJobs,
  enqueuePush,
  listStoredWorkoutIds,
  startPushGateway,
} from '../test/faults';
import { spawnServerProcess, startServerProcess } from '../test/serverProcess';
import { setUpTestServer } from '../test/testServer';

const server = setUpTestServer();

it('exits with the name of a missing variable', async () => {
  const serverProcess = spawnServerProcess(server, { SMTP_URL: '' });

  expect(await serverProcess.exitCode).toBe(1);
  expect(JSON.parse(serverProcess.getOutput()).msg).toBe(
    'Invalid configuration. SMTP_URL: expected an smtp:// or smtps:// URL',
  );
});

it('migrates an empty database when two instances start together', async () => {
  const environment = { DATABASE_URL: await createTemporaryDatabase() };
  onTestFinished(() => dropDatabase(environment.DATABASE_URL));
  async function getHealthOfNewInstance() {
    const serverProcess = await startServerProcess(server, environment);
    return (await serverProcess.sendRequest('GET', '/health')).statusCode;
  }

  const statusCodes = await Promise.all([getHealthOfNewInstance(), getHealthOfNewInstance()]);

  expect(statusCodes).toEqual([200, 200]);
});

describe('on SIGTERM', () => {
  it('finishes a running request', async () => {
    const user = await server.createTestUser();
    const serverProcess = await startServerProcess(server);
    const block = await blockUploads(server);
    const response = serverProcess.sendRequest('POST', '/workouts', user, buildRecentUpload());
    await block.waitForUpload();

    const exitCode = serverProcess.sendSignal('SIGTERM');
    await serverProcess.waitForOutput('Server stopping');
    await block.release();

    expect((await response).statusCode).toBe(201);
    expect(await exitCode).toBe(0);
  });

  it('finishes a running job', async () => {
    const gateway = await startPushGateway();
    await enqueuePush(server);
    const serverProcess = await startServerProcess(server, gateway.environment);
    const push = await gateway.waitForPush();

    const exitCode = serverProcess.sendSignal('SIGTERM');
    await serverProcess.waitForOutput('Server stopping');
    push.accept();

    expect(await exitCode).toBe(0);
    expect(await countPushJobs(server)).toBe(0);
  });
});

it('stores each upload exactly once when it is killed during uploads', async () => {
  const user = await server.createTestUser();
  const uploads = Array.from({ length: 6 }, () => buildRecentUpload());
  async function sendUploads(serverProcess, bodies) {
    const results = await Promise.allSettled(
      bodies.map((body) => serverProcess.sendRequest('POST', '/workouts', user, body)),
    );
    return results.map((result) => result.value?.statusCode);
  }
  const killedProcess = await startServerProcess(server);
  await sendUploads(killedProcess, uploads.slice(0, 3));
  const block = await blockUploads(server);
  const interruptedUploads = sendUploads(killedProcess, uploads.slice(3));
  await block.waitForUpload();

  await killedProcess.sendSignal('SIGKILL');
  await Promise.all([interruptedUploads, block.release()]);
  const retryStatusCodes = await sendUploads(await startServerProcess(server), uploads);

  expect(retryStatusCodes).toEqual([200, 200, 200, 201, 201, 201]);
  expect(await listStoredWorkoutIds(server)).toEqual(uploads.map(({ id }) => id).sort());
});
