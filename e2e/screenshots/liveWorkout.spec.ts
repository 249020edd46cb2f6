import { TEST_LOGINS } from '@exerta/dev/seed/testLogins';

import { expect, test } from './fixtures';
import { setHeartRate, setMonitorOn, startWorkout, submitStartScreen } from '../support/recording';

async function startPlan(app, planTitle: RegExp, setup = {}) {
  await app.openAs(TEST_LOGINS.runner);
  await app.openQuickAction('Plans');
  await app.pressButton(planTitle);
  await app.pressButton('Start plan');
  await submitStartScreen(app, setup);
}

test('Live workout with a timed plan', async ({ app, captureScreen }) => {
  await startPlan(app, /^10K tempo builder/);
  await app.advanceClocks('+5 min', '+5 min', '+1 min', '+1 min');
  await setHeartRate(app, 157);
  await app.advanceClocks('+15 s');
  await captureScreen('live');

  await setMonitorOn(app, false);
  await app.advanceClocks('+15 s');
  await captureScreen('live-sensor-lost');

  await setMonitorOn(app, true);
  await app.pressButton('Pause');
  await app.advanceClocks('+5 s');
  await captureScreen('live-paused');

  await app.pressButton('Resume');
  await app.pressButton('Minimize');
  await captureScreen('live-minimized');

  await app.page.reload();
  await expect(app.getByText('Unfinished workout')).toBeVisible();
  await captureScreen('recovery');
});

test('Live workout with a rep step', async ({ app, captureScreen }) => {
  await startPlan(app, /^Strength for runners/, { type: 'strength', indoor: true });
  await app.pressButton('Finish');
  await captureScreen('live-too-short');

  await app.pressButton('Keep going');
  await app.advanceClocks('+5 min', '+15 s');
  await captureScreen('live-strength');
});

test('Live ride in a target zone', async ({ app, captureScreen }) => {
  await app.openAs(TEST_LOGINS.runner);
  await app.changeSimulation(() => app.chooseOption('Cycling'));
  await startWorkout(app, { type: 'cycle', targetZone: 2 });
  await app.advanceClocks(...Array(13).fill('+5 min'));
  await setHeartRate(app, 187);
  await app.advanceClocks('+15 s');
  await captureScreen('live-ride');

  await app.pressButton('Finish');
  await captureScreen('live-finish');
});

test('Live workout without a monitor', async ({ app, captureScreen }) => {
  await app.openAs(TEST_LOGINS.beginner);
  await startWorkout(app, { hasMonitor: false });
  await app.advanceClocks('+5 min', '+5 min', '+15 s', '+15 s');
  await captureScreen('live-no-monitor');

  await app.pressButton('Finish');
  await captureScreen('live-estimate');
});

test('Recovery without sensors', async ({ app, captureScreen }) => {
  await app.openAs(TEST_LOGINS.beginner);
  await startWorkout(app, { type: 'strength', indoor: true, hasMonitor: false });
  await app.advanceClocks('+1 min', '+15 s');
  await captureScreen('live-no-sensors');

  await app.page.goto('about:blank');
  const { clockOffsetMs } = (await app.server.app.inject('/dev/state')).json();
  await app.server.app.inject({
    method: 'PATCH',
    url: '/dev/state',
    payload: { clockOffsetMs: clockOffsetMs + 3_600_000 },
  });
  await app.page.goto(app.server.url);
  await app.getByRole('slider', 'End time').click();
  await captureScreen('recovery-end-time');
});
