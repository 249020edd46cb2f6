import { buildUser } from '@exerta/domain/test/builders';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { fakeApi } from '@/test/fakeApi';
import { createFakeServices } from '@/test/fakeServices';

import { createConnectivityStore } from './connectivity';
import { SessionManager } from './SessionManager';

beforeEach(() => jest.useFakeTimers());

function launchManager() {
  const services = createFakeServices();
  const manager = new SessionManager(services, createConnectivityStore(services.network));
  return { manager, network: services.network };
}

function listRevokedTokens() {
  return fakeApi.history.delete.map(({ headers }) => headers.Authorization);
}

it('keeps the open account when a second sign-in completes', async () => {
  const { manager } = launchManager();
  await manager.startSession({ token: 'first', user: buildUser() });

  await manager.startSession({ token: 'second', user: buildUser() });

  expect(manager.store.getState()).toMatchObject({ token: 'first' });
});

describe('after an offline sign-out', () => {
  async function signOutOffline() {
    const { manager, network } = launchManager();
    await manager.startSession({ token: 'old', user: buildUser() });
    fakeApi.onDelete('/auth/token').networkError();
    await manager.signOut();
    await jest.runOnlyPendingTimersAsync();
    fakeApi.resetHistory();
    fakeApi.onDelete('/auth/token').reply(204);
    return { manager, network };
  }

  it.each([
    ['the connection returns', ({ network }) => network.setConnected(true)],
    ['the app launches', () => launchManager()],
    [
      'someone signs in',
      ({ manager }) => manager.startSession({ token: 'new', user: buildUser() }),
    ],
  ])('revokes the token when %s', async (_event, triggerEvent) => {
    await triggerEvent(await signOutOffline());
    await jest.runOnlyPendingTimersAsync();

    expect(listRevokedTokens()).toEqual(['Bearer old']);
  });

  it.each([
    ['removes', 204, []],
    ['removes', 401, []],
    ['keeps', 503, ['unrevoked-tokens/old']],
  ])('%s the stored token after a %i', async (_result, statusCode, expectedKeys) => {
    const { network } = await signOutOffline();
    fakeApi.onDelete('/auth/token').reply(statusCode);

    network.setConnected(true);
    await jest.runOnlyPendingTimersAsync();

    expect(await AsyncStorage.getAllKeys()).toEqual(expectedKeys);
  });
});
