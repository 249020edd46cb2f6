import { TEST_LOGINS } from '@exerta/dev/seed/testLogins';

import { expect, test } from './fixtures';

test('Plans', async ({ app, captureScreen }) => {
  await app.openAs(TEST_LOGINS.runner);
  await app.openQuickAction('Plans');
  await expect(app.getByText('Hill sprints')).toBeVisible();
  await captureScreen('plans');

  await app.pressButton(/^Strength for runners/);
  await captureScreen('plan');

  await app.openAs(TEST_LOGINS.newcomer);
  await app.openQuickAction('Plans');
  await expect(app.getByText('No plans yet')).toBeVisible();
  await captureScreen('plans-empty');
});
