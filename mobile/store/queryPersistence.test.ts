import { KILOBYTE } from '@exerta/domain/byteSize';
import { buildWorkout } from '@exerta/domain/test/builders';
import Constants from 'expo-constants';

import { WORKOUT_KEYS } from '@/api/workouts';

import { AccountStorage } from './AccountStorage';
import { createQueryClient } from './queryCache';
import { saveQueryCache, startQueryPersistence } from './queryPersistence';

const LIST_KEY = WORKOUT_KEYS.getList({});

const storage = new AccountStorage('user');
const workout = buildWorkout();
const activity = { startDate: '2026-12-28', workouts: [workout], precedingDay: null };

let queryClient;

beforeEach(() => {
  Constants.expoConfig.version = '1.0.0';
  queryClient = createQueryClient();
});

function buildList(pageCount) {
  const page = { items: [workout], nextCursor: null, cursorDate: null };
  return { pages: Array(pageCount).fill(page), pageParams: Array(pageCount).fill(null) };
}

/** Stores the cache, and restores it into a new client in app version `version`. */
async function restartClient(version = '1.0.0') {
  await saveQueryCache(queryClient, storage);
  Constants.expoConfig.version = version;
  queryClient = createQueryClient();
  const stopPersistence = await startQueryPersistence(queryClient, storage);
  stopPersistence();
}

it('stores the first two pages of a list', async () => {
  queryClient.setQueryData(LIST_KEY, buildList(3));

  await restartClient();

  expect(queryClient.getQueryData(LIST_KEY).pages).toHaveLength(2);
});

describe('above the size limit', () => {
  beforeEach(async () => {
    queryClient.setQueryData(LIST_KEY, buildList(2), { updatedAt: 1 });
    for (let index = 0; index < 1000; index += 1) {
      queryClient.setQueryData(['posts', index], 'x'.repeat(KILOBYTE), { updatedAt: 2 + index });
    }
    await restartClient();
  });

  it('evicts the least recently updated queries', () => {
    expect(queryClient.getQueryData(['posts', 0])).toBeUndefined();
    expect(queryClient.getQueryData(['posts', 999])).toHaveLength(1024);
  });

  it('keeps the workout list, although it is the oldest query', () => {
    expect(queryClient.getQueryData(LIST_KEY)).toEqual(buildList(2));
  });
});

describe('after an app update', () => {
  it.each([
    ['Home', WORKOUT_KEYS.recent, activity],
    ['History', LIST_KEY, buildList(1)],
  ])('keeps the workouts of %s', async (_, queryKey, data) => {
    queryClient.setQueryData(queryKey, data);

    await restartClient('1.1.0');

    expect(queryClient.getQueryData(queryKey)).toEqual(data);
  });

  it('drops workouts that no longer match the schema', async () => {
    queryClient.setQueryData(WORKOUT_KEYS.recent, { ...activity, workouts: [{ id: workout.id }] });

    await restartClient('1.1.0');

    expect(queryClient.getQueryData(WORKOUT_KEYS.recent)).toBeUndefined();
  });

  it('drops every other query', async () => {
    queryClient.setQueryData(['badges'], []);

    await restartClient('1.1.0');

    expect(queryClient.getQueryData(['badges'])).toBeUndefined();
  });
});
