import { buildWorkout, TEST_USER_ID } from '@exerta/domain/test/builders';
import { screen } from '@testing-library/react-native';

import { AccountStorage } from '@/store/AccountStorage';
import { fakeApi, stubRecentWorkouts } from '@/test/fakeApi';
import { fillField, pressButton, pressControl } from '@/test/interactions';
import { renderScreen } from '@/test/renderApp';
import { storeUnsyncedWorkout } from '@/test/storeUnsyncedWorkout';

const storage = new AccountStorage(TEST_USER_ID);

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

  await pressControl('radio', 'Imperial');

  expect(screen.getByText(/can’t be reached/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Metric', checked: true })).toBeOnTheScreen();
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
  await pressButton('Forget monitor');
  await pressButton('Yes, forget it');

  expect((await storage.readJson('settings')).pairedMonitor).toBeNull();
});
