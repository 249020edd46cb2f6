import { MEGABYTE } from '@exerta/domain/byteSize';
import {
  buildManualUpload,
  buildSensorUpload,
  buildUser,
  buildWorkout,
} from '@exerta/domain/test/builders';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryObserver } from '@tanstack/react-query';

import { createApiClient } from '@/api/client';
import { WORKOUT_KEYS } from '@/api/workouts';
import { fakeApi } from '@/test/fakeApi';
import { createFakeServices } from '@/test/fakeServices';
import { failAllRequests, listUploads, stubWorkoutApi } from '@/test/fakeWorkoutApi';

import { openAccount } from '../account';
import { findCachedWorkout } from './workoutCache';
import {
  enqueueWorkoutCreate,
  enqueueWorkoutDelete,
  enqueueWorkoutUpdate,
} from './workoutMutations';

let account;

async function reopenAccount() {
  account?.close();
  const api = createApiClient({ token: 'token', onRequestSettled: jest.fn() });
  account = await openAccount(buildUser(), api, createFakeServices());
}

/** Lets the failing requests settle, and then records only the requests that reach the server. */
async function restoreConnection() {
  await account.outbox.flush();
  fakeApi.resetHistory();
  stubWorkoutApi();
}

function buildOneHourUpload() {
  const upload = buildSensorUpload([{ durationSec: 3600, effort: 70 }]);
  const samples = upload.samples.map((sample) => ({
    ...sample,
    lat: 52.52 + sample.t / 37_001,
    lon: 13.35 + sample.t / 91_003,
    altM: 60 + sample.t / 701,
    distanceM: sample.t * 3.1,
    steps: sample.t * 3,
  }));
  return { ...upload, samples };
}

beforeEach(async () => {
  jest.useFakeTimers({ advanceTimers: 1 });
  failAllRequests();
  await reopenAccount();
});

afterEach(() => {
  account.close();
  jest.clearAllTimers();
});

it('uploads 50 offline one-hour workouts exactly once after a restart and a 401', async () => {
  const uploads = Array.from({ length: 50 }, buildOneHourUpload);
  for (const upload of uploads) await enqueueWorkoutCreate(account, upload);
  await account.outbox.flush();
  await reopenAccount();
  fakeApi.resetHandlers();
  fakeApi.onAny().reply(401);
  await restoreConnection();
  await reopenAccount();

  await account.outbox.flush();
  await reopenAccount();
  await account.outbox.flush();

  expect(listUploads().map(({ id, samples }) => [id, samples.length])).toEqual(
    uploads.map(({ id }) => [id, 3600]),
  );
});

it('stores 50 one-hour workouts with no value above 1 MB', async () => {
  for (let index = 0; index < 50; index += 1) {
    await enqueueWorkoutCreate(account, buildOneHourUpload());
  }

  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  expect(Math.max(...entries.map(([, value]) => Buffer.byteLength(value)))).toBeLessThan(MEGABYTE);
});

it('repeats an upload that timed out under the same ID', async () => {
  const upload = buildManualUpload();
  fakeApi.resetHandlers();
  fakeApi.onPost('/workouts').timeout();
  await enqueueWorkoutCreate(account, upload);
  await restoreConnection();

  await account.outbox.flush();

  expect(listUploads()).toEqual([upload]);
});

it('queues a workout once when it is saved twice', async () => {
  const upload = buildManualUpload();

  await enqueueWorkoutCreate(account, upload);
  await enqueueWorkoutCreate(account, upload);

  expect(account.outbox.items).toHaveLength(1);
});

it('keeps retrying a workout when a proxy answers 200', async () => {
  fakeApi.resetHandlers();
  fakeApi.onPost('/workouts').reply(200, '<html>Sign in to the hotel network</html>');

  await enqueueWorkoutCreate(account, buildManualUpload());
  await account.outbox.flush();

  expect(account.outbox.items).toMatchObject([{ failureMessage: null }]);
});

it('gives a workout at 23:30 its local date', async () => {
  const upload = buildManualUpload({ startedAt: '2027-01-06T04:30:00Z', timeZone: process.env.TZ });

  expect((await enqueueWorkoutCreate(account, upload)).localDate).toBe('2027-01-05');
});

it('leaves no chunks behind when the storage fills up', async () => {
  const writeJson = account.storage.writeJson.bind(account.storage);
  jest
    .spyOn(account.storage, 'writeJson')
    .mockImplementationOnce(writeJson)
    .mockRejectedValueOnce(new Error('Disk full'));

  await expect(enqueueWorkoutCreate(account, buildOneHourUpload())).rejects.toThrow('Disk full');

  expect(await account.storage.readAllJson('timelines/')).toEqual([]);
});

it('caches an offline edit once it is acknowledged', async () => {
  const workout = await enqueueWorkoutCreate(account, buildManualUpload());
  await enqueueWorkoutUpdate(account, workout, { title: 'Hill repeats' });
  await restoreConnection();
  fakeApi.onPatch(`/workouts/${workout.id}`).reply(200);

  await account.outbox.flush();

  expect(findCachedWorkout(account.queryClient, workout.id).title).toBe('Hill repeats');
});

it('never uploads a workout that was deleted offline', async () => {
  const workout = await enqueueWorkoutCreate(account, buildManualUpload());
  await enqueueWorkoutDelete(account, workout);
  await restoreConnection();

  await account.outbox.flush();

  expect(fakeApi.history.map(({ method }) => method)).toEqual(['delete']);
});

it('keeps an unsent workout whose delete cannot be stored', async () => {
  const workout = await enqueueWorkoutCreate(account, buildManualUpload());
  jest.spyOn(account.storage, 'writeJson').mockRejectedValueOnce(new Error('Disk full'));

  await expect(enqueueWorkoutDelete(account, workout)).rejects.toThrow('Disk full');

  expect(account.outbox.items).toMatchObject([{ mutation: { action: 'create' } }]);
});

it('deletes a workout whose upload was in flight', async () => {
  await restoreConnection();
  fakeApi.onPost('/workouts').reply(async ({ data }) => {
    const workout = buildWorkout(JSON.parse(data));
    await enqueueWorkoutDelete(account, workout);
    return [201, workout];
  });

  const { id } = await enqueueWorkoutCreate(account, buildManualUpload());
  await jest.advanceTimersByTimeAsync(100);

  expect(fakeApi.history.map(({ method }) => method)).toEqual(['post', 'delete']);
  expect(findCachedWorkout(account.queryClient, id)).toBeUndefined();
});

it('still has a workout when the app is killed just after its upload', async () => {
  account.queryClient.setQueryData(['starts the write throttle'], true);
  await restoreConnection();
  const workout = await enqueueWorkoutCreate(account, buildManualUpload());
  await account.outbox.flush();

  jest.clearAllTimers();
  await reopenAccount();

  expect(findCachedWorkout(account.queryClient, workout.id)).toEqual(workout);
});

it('caches an uploaded workout on the first page only', async () => {
  const listKey = WORKOUT_KEYS.getList({});
  account.queryClient.setQueryData(listKey, { pages: [{ items: [] }, { items: [] }] });
  await restoreConnection();

  const workout = await enqueueWorkoutCreate(account, buildManualUpload());
  await account.outbox.flush();

  const { pages } = account.queryClient.getQueryData(listKey);
  expect(pages).toEqual([{ items: [workout] }, { items: [] }]);
});

it('refetches derived data once after 50 queued uploads', async () => {
  const queryFn = jest.fn(async () => []);
  const options = { queryKey: ['badges'], queryFn, initialData: [], staleTime: Infinity };
  new QueryObserver(account.queryClient, options).subscribe(jest.fn());
  for (let index = 0; index < 50; index += 1) {
    await enqueueWorkoutCreate(account, buildManualUpload());
  }
  await restoreConnection();

  await account.outbox.flush();

  expect(queryFn).toHaveBeenCalledTimes(1);
});
