import { buildEffortSamples } from '@exerta/domain/test/builders';

import { expect, test } from '../support/fixtures';
import { logWorkout } from '../support/manualLog';

function buildSteadyRun(effort: number) {
  const samples = buildEffortSamples([{ durationSec: 1800, effort }]);
  return { source: 'sensor', samples };
}

async function listStoredWorkouts(app, user) {
  return (await app.callApi(user, 'GET', '/workouts')).json().items;
}

test('acceptance check 3: 30 minutes at effort 80 earn 24 points in zone 4', async ({ app }) => {
  const user = await app.createUser();
  await app.openAs(user);

  await logWorkout(app, { minutes: 30, effort: 80 });

  await expect(app.getByRole('group', 'Effort points: 24.0')).toBeVisible();
  await expect(app.getByRole('group', '4 Hard: 30:00, 100%')).toBeVisible();
  await expect.poll(() => listStoredWorkouts(app, user)).toMatchObject([{ effortPoints: 24 }]);
});

test('acceptance check 6: a workout after a skipped day makes the streak 1', async ({ app }) => {
  const user = await app.createUser();
  await app.saveWorkout(user, '2027-01-12');
  await app.saveWorkout(user, '2027-01-13');
  await app.openAs(user);
  await expect(app.getByRole('button', '2 Day streak')).toBeVisible();

  await app.advanceClocks('+1 day');
  await expect(app.getByRole('button', '0 Day streak')).toBeVisible();
  await logWorkout(app, { minutes: 30, effort: 60 });
  await app.pressButton('Back');

  await expect(app.getByRole('button', '1 Day streak')).toBeVisible();
});

test('acceptance check 10: Compare overlays two runs with their average effort', async ({
  app,
}) => {
  const user = await app.createUser();
  await app.saveWorkout(user, '2027-01-12', buildSteadyRun(70));
  await app.saveWorkout(user, '2027-01-13', buildSteadyRun(66));
  await app.openAs(user);

  await app.openTab('History');
  await app.pressButton('Compare');
  const chart = app.getByRole('slider', /Effort chart/);
  await chart.click();

  await expect(chart.getByTestId('chart-line')).toHaveCount(2);
  await expect(chart).toHaveAttribute('aria-valuetext', /Effort 66, Effort 70/);
  await expect(app.getByRole('group', 'Avg effort: 66 and 70')).toBeVisible();
});

test('a workout saved offline survives a restart and then syncs', async ({ app, page }) => {
  const user = await app.createUser();
  await app.openAs(user);
  await app.setSimulationSwitch('Offline', true);
  await logWorkout(app, { minutes: 45, effort: 60 });
  await page.reload();
  await app.openTab('History');
  await expect(app.getByRole('button', /Morning run.*Pending/)).toBeVisible();

  await app.setSimulationSwitch('Offline', false);

  await expect(page.getByText('Pending')).toHaveCount(0);
  expect(await listStoredWorkouts(app, user)).toMatchObject([{ effortPoints: 27 }]);
});

test('an upload repeated after a timeout is stored once', async ({ app, page }) => {
  const user = await app.createUser();
  await app.openAs(user);
  const statusCodes = [];
  await page.route('**/workouts', async (route) => {
    if (route.request().method() !== 'POST') return route.continue();
    const response = await route.fetch();
    statusCodes.push(response.status());
    return statusCodes.length === 1 ? route.abort('timedout') : route.fulfill({ response });
  });

  await logWorkout(app, { minutes: 30, effort: 80 });

  await expect.poll(() => statusCodes).toEqual([201, 200]);
  expect(await listStoredWorkouts(app, user)).toHaveLength(1);
});
