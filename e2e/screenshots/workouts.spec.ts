import { TEST_LOGINS } from '@exerta/dev/seed/testLogins';
import { buildSegment, repeatSegments } from '@exerta/dev/seed/trainingWeeks';
import { buildRecordedContent } from '@exerta/dev/seed/workouts';

import { expect, test } from './fixtures';
import { setEffort } from '../support/manualLog';

/** Scrolls at the smaller phone's size, which is captured first and can scroll further. */
async function scrollToText(app, text) {
  await app.page.setViewportSize({ width: 360, height: 640 });
  await app.getByText(text).evaluate((element) => element.scrollIntoView());
}

function tapChart(app) {
  return app.getByRole('slider', /chart/).click({ position: { x: 150, y: 60 } });
}

async function openWorkout(app, name) {
  await app.openTab('History');
  await app.getByRole('button', name).first().click();
  await expect(app.getByRole('slider', /chart/)).toBeVisible();
}

test('History without workouts', async ({ app, captureScreen }) => {
  await app.openAs(TEST_LOGINS.newcomer);
  await app.openTab('History');
  await expect(app.getByText('No workouts here yet')).toBeVisible();
  await captureScreen('history-empty');
});

test('History and review', async ({ app, captureScreen }) => {
  await app.openAs(TEST_LOGINS.runner);
  await scrollToText(app, 'Recent workouts');
  await captureScreen('home-recent-workouts');

  await app.openTab('History');
  await captureScreen('history');

  await openWorkout(app, /Riverside intervals/);
  await tapChart(app);
  await scrollToText(app, 'Riverside intervals');
  await captureScreen('review');

  await app.chooseOption('Pace');
  await scrollToText(app, 'Heart rate');
  await captureScreen('review-pace');

  await scrollToText(app, 'Laps');
  await captureScreen('review-laps');

  await app.pressButton(/Add notes/);
  await captureScreen('review-edit');

  await app.pressButton('Back');
  await app.pressButton('Back');
  await openWorkout(app, /Legs and core/);
  await captureScreen('review-indoor');

  await app.pressButton('Workout options');
  await app.pressButton('Delete workout');
  await captureScreen('review-delete');
});

test('Review of a long ride with targets, in imperial units', async ({ app, captureScreen }) => {
  const user = await app.createUser({ email: 'rider@example.com' });
  await app.callApi(user, 'PATCH', '/me', { units: 'imperial' });
  const segments = repeatSegments(5, [
    buildSegment(100, 55),
    { durationSec: 30, effort: 55, isSensorLost: true },
    buildSegment(20, 78),
  ]);
  await app.saveWorkout(user, '2027-01-13', {
    ...buildRecordedContent({ type: 'cycle', segments, seed: 4 }, user.profile),
    title: 'All the way around the lakes with the Wednesday club',
    targets: [
      { startT: 0, endT: 20_000, targetLow: 50, targetHigh: 59 },
      { startT: 20_000, endT: 30_000, targetLow: 70, targetHigh: 84 },
    ],
  });
  await app.openAs(user);
  await openWorkout(app, /All the way/);
  await captureScreen('review-ride');

  await scrollToText(app, 'Heart rate');
  await captureScreen('review-target');

  await app.pressButton('Compare');
  await expect(app.getByText('Nothing to compare yet')).toBeVisible();
  await captureScreen('compare-empty');
});

test('Compare', async ({ app, captureScreen }) => {
  await app.openAs(TEST_LOGINS.runner);
  await openWorkout(app, /Riverside intervals/);
  await app.pressButton('Compare');
  await app.pressButton(/Change second workout/);
  await captureScreen('compare-picker');

  await app
    .getByRole('button', /Canal loop/)
    .first()
    .click();
  await tapChart(app);
  await captureScreen('compare');

  await scrollToText(app, 'Time in zones');
  await captureScreen('compare-zones');
});

test('Manual log', async ({ app, captureScreen }) => {
  await app.openAs(TEST_LOGINS.beginner);
  await app.openQuickAction('Log a workout');
  await setEffort(app, 65);
  await captureScreen('manual-log');

  await app.fillField('Distance', '5000');
  await app.pressButton('Save workout');
  await scrollToText(app, /too far/);
  await captureScreen('manual-log-error');

  await app.setSimulationSwitch('Offline', true);
  await app.fillField('Distance', '4,2');
  await app.pressButton('Save workout');
  await captureScreen('review-manual');

  await app.pressButton('Back');
  await app.openTab('History');
  await captureScreen('history-offline');
});

test('Another user’s workout', async ({ app, captureScreen }) => {
  await app.openAs(TEST_LOGINS.runner);
  await app.openTab('Community');
  await app
    .getByRole('img', /Route map/)
    .first()
    .click();
  await tapChart(app);
  await captureScreen('review-shared');
});
