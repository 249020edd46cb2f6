import { TEST_LOGINS } from '@exerta/dev/seed/testLogins';

import { expect, test } from './fixtures';

test('Loading', async ({ app, page, captureScreen }) => {
  await app.openAs(TEST_LOGINS.runner);
  // The handler leaves each request unanswered.
  await page.route('**/posts*', () => {});
  await app.openTab('Community');
  await expect(app.getByRole('progressbar', 'Loading')).toBeVisible();
  await captureScreen('feed-loading');
});

test('A failed request', async ({ app, page, captureScreen }) => {
  await page.route(/\/workouts/, (route) => route.fulfill({ status: 503 }));
  await app.openAs(TEST_LOGINS.runner);
  await expect(app.getByRole('button', 'Retry')).toBeVisible();
  await captureScreen('home-error');

  await app.setSimulationSwitch('Offline', true);
  await app.openQuickAction('Plans');
  await expect(app.getByRole('button', 'Retry')).toBeVisible();
  await captureScreen('plans-offline');
});
