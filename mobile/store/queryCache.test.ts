import { QueryObserver } from '@tanstack/react-query';

import { createQueryClient, writeToCache } from './queryCache';

describe('a cache write while a request is in flight', () => {
  const queryKey = ['workouts'];
  let queryClient;
  let responseResolvers;

  beforeEach(async () => {
    queryClient = createQueryClient();
    responseResolvers = [];
    const queryFn = jest.fn(() => new Promise((resolve) => responseResolvers.push(resolve)));
    new QueryObserver(queryClient, { queryKey, queryFn }).subscribe(jest.fn());
    await writeToCache(queryClient, queryKey, () => queryClient.setQueryData(queryKey, 'written'));
  });

  async function resolveRequest(requestIndex, data) {
    responseResolvers[requestIndex](data);
    await new Promise((resolve) => setImmediate(resolve));
  }

  it('is not undone by that request’s response', async () => {
    await resolveRequest(0, 'older');

    expect(queryClient.getQueryData(queryKey)).toBe('written');
  });

  it('repeats that request', async () => {
    await resolveRequest(1, 'newer');

    expect(queryClient.getQueryData(queryKey)).toBe('newer');
  });
});
