import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';

import { formatInstant, HOUR_MS } from '@exerta/domain/clock';
import { buildManualUpload } from '@exerta/domain/test/builders';
import { Client } from 'pg';
import { onTestFinished } from 'vitest';

import { insertFollow } from './feedFixtures';
import { waitUntil } from './serverProcess';

/** Returns an upload that is in the past on the system clock, which a server process uses. */
export function buildRecentUpload(overrides = {}) {
  return buildManualUpload({ startedAt: formatInstant(Date.now() - HOUR_MS), ...overrides });
}

/** Blocks writes to `tableName` until the returned connection ends. */
async function lockTable({ context }, tableName) {
  const client = new Client(context.config.DATABASE_URL);
  // Some tests cut this connection.
  client.on('error', () => {});
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(`begin; lock table ${tableName} in share mode`);
  return client;
}

/**
 * Starts the requests in order, each once the previous one waits to write `tableName` or for another
 * request's lock. Then lets them all continue, and returns their status codes.
 */
export async function overlapRequests(server, tableName, requestSenders) {
  const client = await lockTable(server, tableName);
  const statement =
    "select from pg_stat_activity where datname = current_database() and backend_type = 'client backend' and wait_event_type = 'Lock'";
  const statusCodes = [];
  for (const sendRequest of requestSenders) {
    statusCodes.push(sendRequest().then((response) => response.statusCode));
    await waitUntil(
      async () =>
        (await server.context.db.$client.query(statement)).rowCount === statusCodes.length,
    );
  }
  await client.end();
  return Promise.all(statusCodes);
}

/** Blocks uploads inside their transaction, between the workout's row and its samples. */
export async function blockUploads(server) {
  const client = await lockTable(server, 'workout_timelines');
  const statement =
    "select from pg_locks where relation = 'workout_timelines'::regclass and pg_backend_pid() = any(pg_blocking_pids(pid))";
  return {
    waitForUpload: () => waitUntil(async () => (await client.query(statement)).rowCount),
    release: () => client.end(),
  };
}

/** Returns the IDs of the workouts that are stored with their samples, sorted. */
export async function listStoredWorkoutIds({ context }) {
  const { rows } = await context.db.$client.query(
    'select workout_id from workouts left join workout_timelines on workout_id = id order by id',
  );
  return rows.map((row) => row.workout_id);
}

/** Starts a loopback push gateway that leaves each request open until the test answers it. */
export async function startPushGateway() {
  const responses = [];
  const gateway = createServer((_request, response) => responses.push(response));
  await once(gateway.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => gateway.close().closeAllConnections());

  async function waitForPush() {
    const response = await waitUntil(() => responses.shift());
    return { accept: () => response.end('{"logs":[]}'), disconnect: () => response.destroy() };
  }

  return {
    environment: { PUSH_GATEWAY_URL: `http://127.0.0.1:${gateway.address().port}` },
    waitForPush,
  };
}

/** Enqueues one push, by nudging a user who is too new to be due a weekly report. */
export async function enqueuePush(server) {
  const createdAt = formatInstant(Date.now());
  const sender = await server.createTestUser();
  const receiver = await server.createTestUser({ createdAt, pushToken: `ios:${randomUUID()}` });
  await insertFollow(server, sender, receiver);
  await sender.post('/nudges', { id: randomUUID(), toId: receiver.id });
}

export async function countPushJobs({ context }) {
  const statement = "select from graphile_worker.jobs where task_identifier = 'send_push'";
  return (await context.db.$client.query(statement)).rowCount;
}
