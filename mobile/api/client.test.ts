import { KILOBYTE } from '@exerta/domain/byteSize';
import { SECOND_MS } from '@exerta/domain/clock';

import { fakeApi } from '@/test/fakeApi';

import { createApiClient, postUpload } from './client';
import { isNetworkError } from './errors';

const api = createApiClient({ onRequestSettled: jest.fn() });

it('treats a web page with status 200 as a network error', async () => {
  fakeApi.onGet('/me').reply(200, '<html>Sign in to the hotel network</html>');

  expect(await api.get('/me').catch(isNetworkError)).toBe(true);
});

describe('postUpload', () => {
  let request;

  beforeEach(async () => {
    jest.useFakeTimers();
    fakeApi.onPost('/workouts').reply((config) => {
      request = config;
      return new Promise(() => {});
    });
    void postUpload(api, '/workouts', '{}');
    await jest.advanceTimersByTimeAsync(0);
  });

  afterEach(() => jest.useRealTimers());

  it('aborts after 10 s without progress', () => {
    jest.advanceTimersByTime(10 * SECOND_MS);

    expect(request.signal.aborted).toBe(true);
  });

  it('continues for as long as there is progress', () => {
    for (let loaded = 1; loaded <= 20; loaded += 1) {
      jest.advanceTimersByTime(9 * SECOND_MS);
      request.onUploadProgress({ loaded });
    }

    expect(request.signal.aborted).toBe(false);
  });

  it.each([
    [60, 25],
    [5000, 138],
  ])('gives %i KB that the system has buffered %i s to arrive', (kilobyteCount, timeoutSec) => {
    request.onUploadProgress({ loaded: kilobyteCount * KILOBYTE });

    jest.advanceTimersByTime(timeoutSec * SECOND_MS - 1);
    expect(request.signal.aborted).toBe(false);
    jest.advanceTimersByTime(1);
    expect(request.signal.aborted).toBe(true);
  });
});
