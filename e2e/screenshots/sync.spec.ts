import { TEST_LOGINS } from '@exerta/dev/seed/testLogins';
import { FUTURE_WORKOUT_MESSAGE } from '@exerta/domain/workout/timeline';

import { expect, test } from './fixtures';
import { logWorkout } from '../support/manualLog';

test('Waiting to sync', async ({ app, page, captureScreen }) => {
  await app.openAs(TEST_LOGINS.beginner);
  await page.route('**/workouts', (route) =>
    route.request().method() === 'POST'
      ? route.fulfill({ status: 400, json: { code: 'invalid', message: FUTURE_WORKOUT_MESSAGE } })
      : route.continue(),
  );
  await logWorkout(app, { minutes: 30, effort: 60 });
  await app.pressButton(/Add notes/);
  await app.fillField('Notes', 'Heavy legs');
  await app.pressButton('Save changes');
  await app.pressButton('View');
  await captureScreen('sync');

  await app.pressButton('Discard');
  await captureScreen('sync-discard');

  await app.pressButton('Keep it');
  await page.unroute('**/workouts');
  await app.pressButton('Retry');
  await expect(app.getByText('Everything is synced')).toBeVisible();
  await captureScreen('sync-empty');
});
