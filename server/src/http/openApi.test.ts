import { expect, it } from 'vitest';

import { setUpTestServer } from '../../test/testServer';

const server = setUpTestServer();

async function getOperation(method, path) {
  return (await server.anonymous.get('/openapi.json')).json().paths[path][method];
}

it('describes a body with its limits', async () => {
  const { requestBody } = await getOperation('post', '/workouts');

  expect(requestBody.content['application/json'].schema.properties.durationSec).toEqual({
    type: 'integer',
    minimum: 60,
    maximum: 86_400,
  });
});

it('describes the error body', async () => {
  const { responses } = await getOperation('get', '/me');

  expect(responses.default.content['application/json'].schema.required).toEqual([
    'code',
    'message',
  ]);
});

it.each([
  ['/health', []],
  ['/me', [{ userToken: [] }]],
  ['/admin/reports', [{ adminToken: [] }]],
])('names the token that %s needs', async (path, expectedSecurity) => {
  expect((await getOperation('get', path)).security).toEqual(expectedSecurity);
});
