import { buildUser, buildWorkout, TEST_USER_ID } from '@exerta/domain/test/builders';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/stack';
import { AccountStorage } from '@/store/AccountStorage';
import { loadDraftStore } from '@/store/postDraft';
import { fakeApi } from '@/test/fakeApi';
import { createFakeServices } from '@/test/fakeServices';
import { fillField, pressButton } from '@/test/interactions';
import { advanceTimers, renderScreen } from '@/test/renderApp';
import { storeUnsyncedWorkout } from '@/test/storeUnsyncedWorkout';

const user = buildUser({ timeZone: process.env.TZ });
const storage = new AccountStorage(TEST_USER_ID);

function delayResponse(response, delayMs) {
  return () => new Promise((resolve) => setTimeout(() => resolve(response), delayMs));
}

async function openDuringWorkout(screenName) {
  await renderScreen('StartWorkout');
  await pressButton('Start run');
  await advanceTimers();
  act(() => navigationRef.navigate(screenName));
}

describe('changing the password', () => {
  async function submitPassword() {
    fakeApi.onPost('/auth/code').reply(204);
    await renderScreen('Password');
    await pressButton('Send code');
    await fillField('Code', '123456');
    await fillField('New password', 'another password');
    await pressButton('Save');
  }

  it('keeps the user signed in and the form filled after a wrong code', async () => {
    fakeApi.onPost('/auth/verify').reply(401, { code: 'wrong_code', message: 'Not right.' });

    await submitPassword();

    expect(screen.getByText('Not right.')).toBeOnTheScreen();
    expect(screen.getByLabelText('New password')).toHaveDisplayValue('another password');
  });

  it.each([
    ['before', 0],
    ['after', 9000],
  ])('resends an upload whose 401 arrives %s the new token', async (_order, refusalDelayMs) => {
    await storeUnsyncedWorkout();
    fakeApi.onPost('/auth/verify').reply(delayResponse([200, { token: 'renewed', user }], 9000));
    await submitPassword();
    fakeApi.resetHistory();

    fakeApi
      .onPost('/workouts')
      .reply(({ headers }) =>
        headers.Authorization === 'Bearer renewed'
          ? [201, buildWorkout()]
          : delayResponse([401], refusalDelayMs)(),
      );
    await advanceTimers(20_000);

    const tokens = fakeApi.history.post.map(({ headers }) => headers.Authorization);
    expect(tokens).toEqual(['Bearer token', 'Bearer renewed']);
  });
});

describe('signing out', () => {
  async function signIn() {
    await pressButton('Sign in');
    await fillField('Email', user.email);
    await fillField('Password', 'right password');
    await pressButton('Sign in');
  }

  it('warns about unsynced changes', async () => {
    await storeUnsyncedWorkout();
    await renderScreen('Settings');

    await pressButton(/^Sign out/);

    expect(screen.getByText(/^1 change won’t sync/)).toBeOnTheScreen();
  });

  it('does not wait for the server', async () => {
    fakeApi.onDelete('/auth/token').reply(() => new Promise(() => undefined));
    await renderScreen('Settings');

    await pressButton(/^Sign out/);
    await pressButton('Yes, sign out');

    expect(screen.getByRole('button', { name: 'Create account' })).toBeOnTheScreen();
  });

  it('registers the push token again when the revocation completes after a new sign-in', async () => {
    const services = createFakeServices();
    services.notifier.permission = 'granted';
    const registeredUser = { ...user, pushToken: 'ios:a1b2' };
    fakeApi.onDelete('/auth/token').reply(delayResponse([204], 5000));
    fakeApi.onPost('/auth/password').reply(200, { token: 'next', user: registeredUser });
    fakeApi.onPatch('/me').reply(200, registeredUser);
    await renderScreen('Settings', undefined, { services, user: registeredUser });
    await pressButton(/^Sign out/);
    await pressButton('Yes, sign out');
    await signIn();

    fakeApi.onGet('/me').reply(200, { ...user, pushToken: null });
    await advanceTimers(5000);

    expect(JSON.parse(fakeApi.history.patch[0].data)).toEqual({ pushToken: 'ios:a1b2' });
  });

  it('keeps a workout in progress for the next sign-in', async () => {
    fakeApi.onDelete('/auth/token').reply(204);
    fakeApi.onPost('/auth/password').reply(200, { token: 'next', user });
    await openDuringWorkout('Settings');

    await pressButton(/^Sign out/);
    await pressButton('Sign out anyway');
    await signIn();

    expect(screen.getByRole('button', { name: /^Resume/ })).toBeOnTheScreen();
  });
});

describe('deleting the account', () => {
  async function confirmDeletion() {
    fireEvent(screen.getByLabelText('I understand what I’ll lose'), 'valueChange', true);
    await pressButton('Delete my account');
    await pressButton('Delete everything');
    await advanceTimers(2000);
  }

  it('removes the outbox, the workout in progress and every other stored key', async () => {
    fakeApi.onDelete('/me').reply(204);
    await storeUnsyncedWorkout();
    await openDuringWorkout('DeleteAccount');

    await confirmDeletion();

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it('removes the photo files of a draft', async () => {
    fakeApi.onDelete('/me').reply(204);
    const services = createFakeServices();
    const photos = [await services.photos.storePhoto('summit.jpg')];
    await (await loadDraftStore(storage)).getState().updateDraft({ photos });
    await renderScreen('DeleteAccount', undefined, { services });

    await confirmDeletion();

    expect(services.photos.storedFileNames.size).toBe(0);
  });

  it('keeps unsynced workouts when the server cannot be reached', async () => {
    fakeApi.onDelete('/me').networkError();
    await storeUnsyncedWorkout();
    await renderScreen('DeleteAccount');

    await confirmDeletion();

    expect(screen.getByText(/can’t be reached/)).toBeOnTheScreen();
    expect(await storage.readAllJson('outbox/')).toHaveLength(1);
  });

  describe('without a response', () => {
    async function loseResponse() {
      fakeApi.onDelete('/me').timeoutOnce().onDelete('/me').replyOnce(401);
      await storeUnsyncedWorkout();
      await renderScreen('DeleteAccount');
      await confirmDeletion();
    }

    it('removes every stored key when the second attempt gets a 401', async () => {
      await loseResponse();

      await confirmDeletion();

      expect(screen.getByText('Your account has been deleted.')).toBeOnTheScreen();
      expect(await AsyncStorage.getAllKeys()).toEqual([]);
    });

    it('keeps unsynced workouts when a 401 arrives after the user has left the screen', async () => {
      await loseResponse();
      await pressButton('Back');

      fakeApi.onPost('/workouts').reply(401);
      await advanceTimers(60_000);

      expect(screen.getByText(/^You were signed out/)).toBeOnTheScreen();
      expect(await storage.readAllJson('outbox/')).toHaveLength(1);
    });
  });
});
