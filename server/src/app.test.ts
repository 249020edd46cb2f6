import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../test/testServer';

async function getStatusCodes(server, forwardedAddresses) {
  const statusCodes = [];
  for (const address of forwardedAddresses) {
    const response = await server.anonymous.get('/me', undefined, { 'x-forwarded-for': address });
    statusCodes.push(response.statusCode);
  }
  return statusCodes;
}

describe('the rate limit', () => {
  const server = setUpTestServer({ RATE_LIMIT_PER_MINUTE: '2' });

  async function exceedLimit() {
    const user = await server.createTestUser();
    await user.get('/me');
    await user.get('/workouts');
    return user.get('/posts');
  }

  it('is named in the refusal', async () => {
    const response = await exceedLimit();

    expect([response.statusCode, response.json().message]).toEqual([
      429,
      'The limit is 2 requests a minute. Try again soon.',
    ]);
  });

  it('applies to each user separately', async () => {
    await exceedLimit();
    const otherUser = await server.createTestUser();

    expect((await otherUser.get('/me')).statusCode).toBe(200);
  });

  it('ignores X-Forwarded-For by default', async () => {
    const addresses = ['192.0.2.1', '192.0.2.2', '192.0.2.3'];

    expect(await getStatusCodes(server, addresses)).toEqual([401, 401, 429]);
  });
});

describe('the rate limit with TRUST_PROXY', () => {
  const server = setUpTestServer({ RATE_LIMIT_PER_MINUTE: '1', TRUST_PROXY: 'true' });

  it('applies to the address that the proxy appended', async () => {
    const addresses = ['192.0.2.1', '192.0.2.2', '192.0.2.3, 192.0.2.1'];

    expect(await getStatusCodes(server, addresses)).toEqual([401, 401, 429]);
  });
});
