import {
  buildManualUpload,
  buildUser,
  buildWorkout,
  TEST_USER_ID,
} from '@exerta/domain/test/builders';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/stack';
import { AccountStorage } from '@/store/AccountStorage';
import { Outbox } from '@/store/outbox/Outbox';
import { enqueueWorkoutCreate } from '@/store/outbox/workoutMutations';
import { loadDraftStore } from '@/store/postDraft';
import { fakeApi, stubRecentWorkouts } from '@/test/fakeApi';
import { createFakeServices } from '@/test/fakeServices';
import { advanceTimers, renderScreen } from '@/test/renderApp';

const user = buildUser({ timeZone: process.env.TZ });
const storage = new AccountStorage(TEST_USER_ID);

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function fillField(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

/** Call it before the app renders. The server fails every upload. */
function storeUnsyncedWorkout() {
  fakeApi.onPost('/workouts').reply(503);
  const account = { userId: TEST_USER_ID, storage, outbox: new Outbox(storage, null) };
  return enqueueWorkoutCreate(account, buildManualUpload());
}

async function openDuringWorkout(screenName) {
  await renderScreen('StartWorkout');
  await pressButton('Start run');
  await advanceTimers();
  act(() => navigationRef.navigate(screenName));
}

it('counts an unsynced workout in the current and the best streak', async () => {
  stubRecentWorkouts([buildWorkout({ startedAt: '2027-01-05T15:00:00Z' })]);
  await storeUnsyncedWorkout();

  await renderScreen('Profile');

  expect(screen.getByLabelText('Current streak: 2 days')).toBeOnTheScreen();
  expect(screen.getByLabelText('Best streak: 2 days')).toBeOnTheScreen();
});

it('previews the zones while a heart rate is typed', async () => {
  await renderScreen('EditProfile');

  await fillField('Maximum heart rate', '160');

  expect(screen.getByLabelText('Zone 5, Max: 145 to 160 bpm')).toBeOnTheScreen();
});

it('shows the stored units again after a change fails', async () => {
  fakeApi.onPatch('/me').networkError();
  await renderScreen('Settings');

  await userEvent.press(screen.getByRole('radio', { name: 'Imperial' }));

  expect(await screen.findByText(/can’t be reached/)).toBeOnTheScreen();
  expect(await screen.findByRole('radio', { name: 'Metric', checked: true })).toBeOnTheScreen();
});

it('stores a stride in inches as meters, and leaves the other stride exact', async () => {
  await renderScreen('Stride', undefined, { user: { units: 'imperial' } });

  await fillField('Running', '50');
  await pressButton('Save');

  expect(await storage.readJson('settings')).toMatchObject({
    runningStrideM: 1.27,
    walkingStrideM: 0.75,
  });
});

it('forgets the paired monitor', async () => {
  await storage.writeJson('settings', { pairedMonitor: { id: 'strap', name: 'Chest strap' } });
  await renderScreen('Settings');

  await pressButton(/Chest strap/);
  await pressButton('Forget this monitor');

  expect((await storage.readJson('settings')).pairedMonitor).toBeNull();
});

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

    expect(await screen.findByText('Not right.')).toBeOnTheScreen();
    expect(screen.getByLabelText('New password')).toHaveDisplayValue('another password');
  });

  it.each([
    ['before', 0],
    ['after', 9000],
  ])('resends an upload whose 401 arrives %s the new token', async (_order, refusalDelayMs) => {
    const delayResponse = (response, delayMs) => () =>
      new Promise((resolve) => setTimeout(() => resolve(response), delayMs));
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

    expect(await screen.findByRole('button', { name: 'Create account' })).toBeOnTheScreen();
  });

  it('keeps a workout in progress for the next sign-in', async () => {
    fakeApi.onDelete('/auth/token').reply(204);
    fakeApi.onPost('/auth/password').reply(200, { token: 'next', user });
    await openDuringWorkout('Settings');

    await pressButton(/^Sign out/);
    await pressButton('Sign out anyway');
    await pressButton('Sign in');
    await fillField('Email', user.email);
    await fillField('Password', 'right password');
    await pressButton('Sign in');

    expect(await screen.findByRole('button', { name: /^Resume/ })).toBeOnTheScreen();
  });
});

describe('deleting the account', () => {
  async function confirmDeletion() {
    fireEvent(await screen.findByLabelText('I understand what I’ll lose'), 'valueChange', true);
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
});
