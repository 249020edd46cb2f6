import { TEST_LOGINS } from '@exerta/dev/seed/testLogins';

import { expect, test } from './fixtures';

test('Home', async ({ app, captureScreen }) => {
  await app.openAs(TEST_LOGINS.runner);
  await expect(app.getByText('Day streak')).toBeVisible();
  await captureScreen('home');

  await app.setSimulationSwitch('Offline', true);
  await captureScreen('home-offline');

  await app.pressButton('Quick actions');
  await captureScreen('quick-actions');
});

test('Home without workouts', async ({ app, captureScreen }) => {
  await app.openAs(TEST_LOGINS.newcomer);
  await expect(app.getByText('Day streak')).toBeVisible();
  await captureScreen('home-empty');
});
