import { expect, it, vi } from 'vitest';

import { enqueueScheduledJobs } from './worker';
import { countPushJobs, enqueuePush, startPushGateway } from '../../test/faults';
import { startServerProcess } from '../../test/serverProcess';
import { setUpTestServer } from '../../test/testServer';

const server = setUpTestServer();

it('retries a push until the gateway is back', async () => {
  const gateway = await startPushGateway();
  await enqueuePush(server);
  await startServerProcess(server, gateway.environment);

  (await gateway.waitForPush()).disconnect();
  (await gateway.waitForPush()).accept();

  await expect.poll(() => countPushJobs(server)).toBe(0);
});

it('runs the job of a killed server once its lock is 10 minutes old', async () => {
  async function countPushesAtLockAge(lockAge) {
    await server.context.db.$client.query(
      'update graphile_worker._private_jobs set locked_at = now() - $1::interval where locked_at is not null',
      [lockAge],
    );
    await enqueueScheduledJobs(server.context.db);
    await server.runDueJobs();
    return server.pushSender.sentPushes.filter(({ data }) => data.kind === 'nudge').length;
  }
  const gateway = await startPushGateway();
  await enqueuePush(server);
  const serverProcess = await startServerProcess(server, gateway.environment);
  await gateway.waitForPush();

  await serverProcess.sendSignal('SIGKILL');

  expect(await countPushesAtLockAge('9 minutes')).toBe(0);
  expect(await countPushesAtLockAge('10 minutes')).toBe(1);
});

it('stores a job’s error without personal data', async () => {
  vi.spyOn(server.pushSender, 'send').mockRejectedValue(new Error('Refused maya@example.com'));
  await enqueuePush(server);

  await server.runDueJobs();

  await expect
    .poll(() => server.context.db.$client.query('select last_error from graphile_worker.jobs'))
    .toMatchObject({ rows: [{ last_error: 'Error: Refused [redacted]' }] });
});
