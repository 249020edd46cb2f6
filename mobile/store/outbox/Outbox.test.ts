import AsyncStorage from '@react-native-async-storage/async-storage';
import { AxiosError } from 'axios';

import { AccountStorage } from '../AccountStorage';
import { Outbox } from './Outbox';

const NETWORK_ERROR = new AxiosError('Network Error');

let errorsByMutation;
let sentMutations;
let attemptCount;

beforeEach(() => {
  jest.useFakeTimers();
  errorsByMutation = {};
  sentMutations = [];
  attemptCount = 0;
});
afterEach(() => jest.clearAllTimers());

function buildResponseError(status) {
  return new AxiosError('Request failed', undefined, undefined, undefined, {
    status,
    data: { code: 'refused', message: 'Refused.' },
  });
}

async function openOutbox(userId = 'first-user') {
  const outbox = new Outbox(new AccountStorage(userId), {
    async sendMutation(mutation) {
      attemptCount += 1;
      if (errorsByMutation[mutation]) throw errorsByMutation[mutation];
      sentMutations.push(mutation);
    },
    discardMutation: async () => undefined,
    onFlushed: () => undefined,
  });
  await outbox.open();
  return outbox;
}

/** Enqueues mutations that are written as "ACTION ENTITY_ID [PARENT_ID]", then flushes. */
async function enqueueAll(outbox, mutations) {
  for (const mutation of mutations) {
    const [action, entityId, ...parentIds] = mutation.split(' ');
    await outbox.enqueueMutation({
      mutation,
      description: mutation,
      entityId,
      isCreate: action === 'create',
      parentIds,
    });
  }
  await outbox.flush();
}

it('sends each item once, in order', async () => {
  await enqueueAll(await openOutbox(), ['create A', 'create B', 'update A']);

  expect(sentMutations).toEqual(['create A', 'create B', 'update A']);
});

it.each([
  ['a network error', NETWORK_ERROR],
  ['a 401', buildResponseError(401)],
  ['a 400', buildResponseError(400)],
])('keeps items across a restart after %s', async (_, error) => {
  errorsByMutation = { 'create A': error };
  await enqueueAll(await openOutbox(), ['create A', 'update A']);
  errorsByMutation = {};

  await (await openOutbox()).flush();

  expect(sentMutations).toEqual(['create A', 'update A']);
});

it.each([
  ['a network error', NETWORK_ERROR],
  ['a 429', buildResponseError(429)],
  ['a 503', buildResponseError(503)],
])('retries by itself after %s', async (_, error) => {
  errorsByMutation = { 'create A': error };
  await enqueueAll(await openOutbox(), ['create A']);
  errorsByMutation = {};

  await jest.advanceTimersByTimeAsync(10_000);

  expect(sentMutations).toEqual(['create A']);
});

it.each([
  ['a network error', NETWORK_ERROR],
  ['a 429', buildResponseError(429)],
])('sends no later item after %s', async (_, error) => {
  errorsByMutation = { 'create A': error };

  await enqueueAll(await openOutbox(), ['create A', 'create B']);

  expect(sentMutations).toEqual([]);
});

it('doubles the delay between retries', async () => {
  errorsByMutation = { 'create A': NETWORK_ERROR };
  const outbox = await openOutbox();
  await outbox.enqueueMutation({ mutation: 'create A', entityId: 'A', parentIds: [] });

  await jest.advanceTimersByTimeAsync((2 + 4 + 8 + 16) * 1000);

  expect(attemptCount).toBe(5);
});

it.each([400, 500])('holds back only the dependents of an item that got %i', async (status) => {
  errorsByMutation = { 'create A': buildResponseError(status) };

  await enqueueAll(await openOutbox(), ['create A', 'update A', 'create B A', 'create C']);

  expect(sentMutations).toEqual(['create C']);
});

it('marks a refused item with the server’s message', async () => {
  errorsByMutation = { 'create A': buildResponseError(400) };
  const outbox = await openOutbox();

  await enqueueAll(outbox, ['create A']);

  expect(outbox.items).toMatchObject([{ failureMessage: 'Refused.' }]);
});

it('sends a refused item again on retry', async () => {
  errorsByMutation = { 'create A': buildResponseError(400) };
  const outbox = await openOutbox();
  await enqueueAll(outbox, ['create A']);
  errorsByMutation = {};

  await outbox.retryItem(outbox.items[0].id);

  expect(sentMutations).toEqual(['create A']);
});

it('discards the direct and indirect dependents of a discarded create', async () => {
  errorsByMutation = { 'create A': buildResponseError(400) };
  const outbox = await openOutbox();
  await enqueueAll(outbox, ['create A', 'update A', 'create B A', 'create C B']);

  await outbox.discardItem(outbox.items[0].id);

  expect((await openOutbox()).items).toEqual([]);
  expect(sentMutations).toEqual([]);
});

it('sends a delete in place of the unsent items of its entity and its descendants', async () => {
  errorsByMutation = { 'create A': buildResponseError(400) };
  const outbox = await openOutbox();
  await enqueueAll(outbox, ['create A', 'update A', 'create B A', 'create C B']);

  await outbox.enqueueDelete({ mutation: 'delete A', entityId: 'A', parentIds: [] });
  await outbox.flush();

  expect(sentMutations).toEqual(['delete A']);
});

it('keeps the items of one account from another', async () => {
  errorsByMutation = { 'create A': NETWORK_ERROR };
  await enqueueAll(await openOutbox('first-user'), ['create A']);

  expect((await openOutbox('second-user')).items).toEqual([]);
});

it('rejects an item that the phone cannot store', async () => {
  const outbox = await openOutbox();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await expect(enqueueAll(outbox, ['create A'])).rejects.toThrow('Free up some space');
});
