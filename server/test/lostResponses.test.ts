import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { DAY_MS, MINUTE_MS } from '@exerta/domain/clock';
import { beforeEach, describe, expect, it } from 'vitest';

import { runScheduledJobs } from './challenges';
import { buildExampleInput, createExampleData, sendInput } from './exampleRequests';
import { createPost, uploadPhoto } from './feedFixtures';
import { listTableNames, setUpTestServer } from './testServer';

// To the server, a response that is lost after the commit is a request that arrives again.
const CREATE_ROUTES = [
  ['POST /workouts', 200],
  ['POST /posts', 200],
  ['POST /posts/{id}/comments', 200],
  ['POST /posts/{id}/likes', 204],
  ['POST /reports', 204],
  ['POST /follows', 204],
  ['POST /blocks', 204],
  ['POST /nudges', 200],
  ['POST /challenges', 200],
  ['POST /challenges/{id}/entries', 200],
  ['PUT /admin/plans/{id}', 200],
  ['POST /admin/plans/{id}/grants', 200],
];

const server = setUpTestServer();

async function readAllRows() {
  const pool = server.context.db.$client;
  const columns = [...(await listTableNames(pool)), 'graphile_worker.jobs'].map(
    (name) => `array(select entry::text from ${name} entry order by 1) as "${name}"`,
  );
  return (await pool.query(`select ${columns.join(', ')}`)).rows[0];
}

async function prepareRequest(route) {
  const data = await createExampleData(server);
  const input = await buildExampleInput(data, route);
  return () => sendInput(data, route, input);
}

it.each(CREATE_ROUTES)('changes nothing when %s is retried', async (route, expectedStatusCode) => {
  const sendRequest = await prepareRequest(route);
  const initialRows = await readAllRows();
  const lostResponse = await sendRequest();
  const committedRows = await readAllRows();
  server.clock.advanceTime(MINUTE_MS);

  const response = await sendRequest();

  expect([response.statusCode, response.body]).toEqual([expectedStatusCode, lostResponse.body]);
  expect(committedRows).not.toEqual(initialRows);
  expect(await readAllRows()).toEqual(committedRows);
});

it.each(CREATE_ROUTES)(
  'accepts retries of %s that overlap the first attempt',
  async (route, expectedStatusCode) => {
    const sendRequest = await prepareRequest(route);

    const responses = await Promise.all([sendRequest(), sendRequest(), sendRequest()]);

    expect(responses.map((response) => response.statusCode).sort()).toEqual([
      expectedStatusCode,
      expectedStatusCode,
      expect.toBeOneOf([expectedStatusCode, 201]),
    ]);
  },
);

describe.each([
  ['POST /workouts', '/workouts'],
  ['POST /posts', '/posts'],
  ['POST /posts/{id}/comments', '/comments'],
  ['POST /challenges', '/challenges'],
])('%s after the DELETE of its ID', (route, collectionUrl) => {
  let data, input, entityUrl;
  beforeEach(async () => {
    data = await createExampleData(server);
    input = await buildExampleInput(data, route);
    entityUrl = `${collectionUrl}/${input.body.id}`;
  });

  it('is refused as a delayed first attempt', async () => {
    await data.user.delete(entityUrl);

    expect((await sendInput(data, route, input)).statusCode).toBe(410);
  });

  it('is refused as a retry', async () => {
    await sendInput(data, route, input);
    await data.user.delete(entityUrl);

    expect((await sendInput(data, route, input)).statusCode).toBe(410);
  });

  it('is accepted when another user sent the DELETE', async () => {
    await data.friend.delete(entityUrl);

    expect((await sendInput(data, route, input)).statusCode).toBe(201);
  });
});

it('deletes the copy of a photo whose URL never reached the app', async () => {
  const user = await server.createTestUser();
  const lostUrl = await uploadPhoto(user);
  const receivedUrl = await uploadPhoto(user);
  await createPost(user, { photoUrls: [receivedUrl] });

  server.clock.advanceTime(7 * DAY_MS);
  await runScheduledJobs(server);

  const fileNames = await readdir(server.context.config.MEDIA_DIRECTORY);
  expect(fileNames).toContain(path.basename(receivedUrl));
  expect(fileNames).not.toContain(path.basename(lostUrl));
});
