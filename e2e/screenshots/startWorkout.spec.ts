import { TEST_LOGINS } from '@exerta/dev/seed/testLogins';

import { expect, test } from './fixtures';
import { pairMonitor, setSensorAccess } from '../support/recording';

test('Start workout and pairing', async ({ app, captureScreen }) => {
  await app.openAs(TEST_LOGINS.runner);
  await setSensorAccess(app, 'Location', 'Not asked');
  await app.openQuickAction('Start workout');
  await captureScreen('start-unpaired');

  await app.pressButton('Pair a monitor');
  await captureScreen('monitor-scan');

  await app.pressButton('Pair Simulated monitor');
  await expect(app.getByText('Connected and ready')).toBeVisible();
  await captureScreen('monitor-paired');

  await app.pressButton('Done');
  await app.pressButton(/^Allow location/);
  await expect(app.getByText('GPS ready')).toBeVisible();
  await app.chooseOption('Zone 4, Hard');
  await captureScreen('start');

  await app.pressButton(/^Follow a plan/);
  await captureScreen('start-plans');
});

test('Start workout from a plan', async ({ app, captureScreen }) => {
  await app.openAs(TEST_LOGINS.runner);
  await app.openQuickAction('Plans');
  await app.pressButton(/10K tempo builder/);
  await app.pressButton(/^Warm-up jog/);
  await expect(app.getByText('Starting with')).toBeVisible();
  await captureScreen('start-plan');

  await app.pressButton(/^Warm-up jog/);
  await captureScreen('start-plan-steps');
});

test('Start workout without sensors', async ({ app, captureScreen }) => {
  await app.openAs(TEST_LOGINS.newcomer);
  await app.openQuickAction('Start workout');
  await pairMonitor(app);
  await setSensorAccess(app, 'Location', 'Approximate');
  await setSensorAccess(app, 'Step counter', 'Missing');
  await captureScreen('start-location-problem');

  await setSensorAccess(app, 'Bluetooth', 'Off');
  await captureScreen('start-bluetooth-off');

  await setSensorAccess(app, 'Bluetooth', 'Denied');
  await app.pressButton('Change monitor');
  await captureScreen('monitor-denied');

  await app.pressButton('Open simulation');
  await captureScreen('simulation-panel');
});
