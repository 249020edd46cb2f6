import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { badCursorArbitrary, createBadValueArbitrary, malformedBodyArbitrary } from './badValues';
import { buildExampleInput, createExampleData, sendInput } from './exampleRequests';
import { runInsightJobsAt } from './insightHelpers';
import { setUpTestServer, TestServer } from './testServer';

const RUNS_PER_FIELD = 20;

const operations = await listOperations();
const server = setUpTestServer();

/** Reads the routes from the app, so that a new route is covered without a change here. */
async function listOperations() {
  const temporaryServer = new TestServer();
  await temporaryServer.start({});
  const { paths } = (await temporaryServer.anonymous.get('/openapi.json')).json();
  await temporaryServer.stop();
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { parameters = [], requestBody }]) => ({
      route: `${method.toUpperCase()} ${path}`,
      queryNames: parameters.filter((entry) => entry.in === 'query').map(({ name }) => name),
      hasFields: parameters.length > 0 || requestBody !== undefined,
    })),
  );
}

/** Lists `value` and everything inside it. The first item of an array represents the others. */
function listFields(value, path) {
  if (value === undefined) return [];
  const entries = typeof value === 'object' ? Object.entries(value) : [];
  const children = Array.isArray(value) ? entries.slice(0, 1) : entries;
  return [
    { path, arbitrary: createBadValueArbitrary(value) },
    ...children.flatMap(([key, child]) => listFields(child, [...path, key])),
  ];
}

function listInputFields({ params, body }, queryNames) {
  return [
    ...Object.entries(params).flatMap(([name, value]) => listFields(value, ['params', name])),
    ...queryNames.flatMap((name) => listFields('', ['query', name])),
    ...(queryNames.includes('cursor')
      ? [{ path: ['query', 'cursor'], arbitrary: badCursorArbitrary }]
      : []),
    ...listFields(body, ['body']),
  ];
}

function createMutationArbitrary(fields) {
  return fc.oneof(...fields.map(({ path, arbitrary }) => fc.tuple(fc.constant(path), arbitrary)));
}

/** Returns a copy of `target` with `value` at the given path. */
function replaceField(target, [key, ...remainingKeys], value) {
  if (key === undefined) return value;
  const copy = structuredClone(target);
  copy[key] = replaceField(target[key], remainingKeys, value);
  return copy;
}

async function expectNoServerError(data, route, input) {
  expect((await sendInput(data, route, input)).statusCode, route).toBeLessThan(500);
}

// A value that a write accepts must not break a later read.
async function expectReadsToSucceed(data) {
  for (const { route } of operations.filter(isRead)) {
    await expectNoServerError(data, route, await buildExampleInput(data, route));
  }
}

function isRead({ route }) {
  return route.startsWith('GET ');
}

describe('with one bad field in valid input', () => {
  it.for(operations.filter(({ hasFields }) => hasFields))(
    '$route gives no 5xx',
    async (operation) => {
      const { route, queryNames } = operation;
      const data = await createExampleData(server);
      const validInput = await buildExampleInput(data, route);
      const fields = listInputFields(validInput, queryNames);
      const { statusCode, body } = await sendInput(data, route, validInput);
      expect(statusCode, `exampleRequests.ts has no valid input: ${body}`).not.toBe(400);

      await fc.assert(
        fc.asyncProperty(createMutationArbitrary(fields), async ([path, value]) => {
          const input = replaceField(await buildExampleInput(data, route), path, value);
          await expectNoServerError(data, route, input);
        }),
        { numRuns: fields.length * RUNS_PER_FIELD, unbiased: true },
      );
      if (!isRead(operation)) await expectReadsToSucceed(data);
    },
  );
});

describe('with a malformed body', () => {
  it.for(operations.filter((operation) => !isRead(operation)))(
    '$route gives no 5xx',
    async ({ route }) => {
      const data = await createExampleData(server);
      const validInput = await buildExampleInput(data, route);

      await fc.assert(
        fc.asyncProperty(malformedBodyArbitrary, (malformedInput) =>
          expectNoServerError(data, route, { ...validInput, ...malformedInput }),
        ),
        { numRuns: 2 * RUNS_PER_FIELD, unbiased: true },
      );
    },
  );
});

it('serves the review and the weekly report of any workout that it accepts', async () => {
  const input = await buildExampleInput({}, 'POST /workouts');
  // The workout has to stay in the week that is reported.
  const fields = listFields({ ...input.body, startedAt: undefined }, ['body']);
  const user = await server.createTestUser();

  await fc.assert(
    fc.asyncProperty(createMutationArbitrary(fields), async ([path, value]) => {
      const response = await sendInput(
        { server, user },
        'POST /workouts',
        replaceField(await buildExampleInput({}, 'POST /workouts'), path, value),
      );
      fc.pre(response.statusCode === 201);
      const workoutUrl = `/workouts/${response.json().id}`;
      await runInsightJobsAt(server, '2027-01-11T06:00:00Z');

      expect((await user.get(workoutUrl)).statusCode).toBe(200);
      expect((await user.get('/insights/2027-01-04')).json()).toMatchObject({ isStale: false });
      await user.delete(workoutUrl);
    }),
    { numRuns: 2 * RUNS_PER_FIELD, unbiased: true },
  );
});
