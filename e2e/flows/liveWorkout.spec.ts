import { expect, test } from '../support/fixtures';
import { readSpokenPrompts, setHeartRate, setMonitorOn, startWorkout } from '../support/recording';

async function startRunAt124Bpm(app) {
  const user = await app.createUser();
  await app.openAs(user);
  await setHeartRate(app, 124);
  await startWorkout(app);
  return user;
}

function getGauge(app) {
  return app.getByRole('img', /^Effort \d+,/);
}

async function listWorkouts(app, user) {
  return (await app.callApi(user, 'GET', '/workouts')).json().items;
}

function waitForUpload({ page }) {
  return page.waitForResponse(
    (response) => response.url().endsWith('/workouts') && response.status() === 201,
  );
}

test('acceptance check 2: 124 bpm shows effort 50 in zone 2, and is saved so', async ({ app }) => {
  const user = await startRunAt124Bpm(app);

  await expect(getGauge(app).getByText('50', { exact: true })).toBeVisible();
  await expect(app.getByText('Zone 2 · Steady')).toBeVisible();

  await app.advanceClocks('+1 min');
  await app.pressButton('Finish');
  await Promise.all([waitForUpload(app), app.pressButton('Finish and save')]);
  await expect(app.getByRole('heading', 'Morning run')).toBeVisible();
  expect(await listWorkouts(app, user)).toMatchObject([{ source: 'sensor', avgEffort: 50 }]);
});

test('acceptance check 4: a workout of 40 seconds is too short to save', async ({ app }) => {
  await app.openAs(await app.createUser());
  // Only the simulation advances time, however slowly the test runs.
  await app.page.clock.setFixedTime(Date.now());
  await startWorkout(app);
  await app.advanceClocks('+15 s', '+15 s', '+5 s', '+5 s');
  await expect(app.getByText('0:40')).toBeVisible();

  await app.pressButton('Finish');

  await expect(app.getByText(/^This workout is too short to save/)).toBeVisible();
  await app.pressButton('Discard');
  await expect(app.getByRole('button', 'Start workout')).toBeVisible();
});

test('acceptance check 5: a lost sensor is shown and spoken, and effort resumes', async ({
  app,
}) => {
  await startRunAt124Bpm(app);
  await expect(getGauge(app).getByText('50', { exact: true })).toBeVisible();

  await setMonitorOn(app, false);
  await app.advanceClocks('+15 s');
  await expect(app.getByText('Sensor lost')).toBeVisible();
  await expect(app.getByText('No reading')).toBeVisible();

  await setMonitorOn(app, true);
  await expect(getGauge(app).getByText('50', { exact: true })).toBeVisible();
  await expect(app.getByText('Sensor lost')).toBeHidden();
  expect(await readSpokenPrompts(app)).toEqual(['Sensor lost.', 'Sensor is back.']);
});

test('a workout is resumed after one reload and saved after another', async ({ app }) => {
  const user = await startRunAt124Bpm(app);
  await app.advanceClocks('+5 min');

  await app.page.reload();
  await app.pressButton('Resume');
  await expect(app.getByRole('timer', /^Time: 5:/)).toBeVisible();
  await app.advanceClocks('+5 min');

  await app.page.reload();
  await Promise.all([waitForUpload(app), app.pressButton('Save')]);

  await expect(app.getByRole('heading', 'Morning run')).toBeVisible();
  const workouts = await listWorkouts(app, user);
  expect(workouts).toHaveLength(1);
  expect(workouts[0].durationSec).toBeGreaterThanOrEqual(590);
});

test('a minimized workout without a monitor is reopened and saved with an estimate', async ({
  app,
}) => {
  const user = await app.createUser();
  await app.openAs(user);
  await startWorkout(app, { hasMonitor: false });
  await app.pressButton('Minimize');
  await app.advanceClocks('+1 min');

  await app.pressButton(/^Open workout: Outdoor run, 1:/);
  await app.pressButton('Finish');
  await Promise.all([waitForUpload(app), app.pressButton('Save with estimate')]);

  await expect(app.getByText('How hard was it?')).toBeHidden();
  await expect(app.getByRole('heading', 'Morning run')).toBeVisible();
  expect(await listWorkouts(app, user)).toMatchObject([{ source: 'gps', avgEffort: 55 }]);
});
