import { expect, test } from '../support/fixtures';
import { pairMonitor, setHeartRate } from '../support/recording';

test.beforeEach(async ({ app }) => {
  await app.openAs(await app.createUser());
  await app.openQuickAction('Start workout');
  await pairMonitor(app);
});

test('a paired monitor reconnects after the app restarts', async ({ app, page }) => {
  await page.reload();
  await setHeartRate(app, 72);

  await app.openQuickAction('Start workout');

  await expect(app.getByRole('group', 'Heart rate: 72 bpm')).toBeVisible();
});

test('a forgotten monitor returns to the scan list', async ({ app }) => {
  await app.pressButton('Change monitor');

  await app.pressButton('Forget monitor');
  await app.pressButton('Yes, forget it');

  await expect(app.getByRole('button', 'Pair Simulated monitor')).toBeVisible();
});
