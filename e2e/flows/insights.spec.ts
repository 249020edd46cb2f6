import { runScheduledJobs } from '@exerta/dev/server/devRoutes';

import { expect, test } from '../support/fixtures';

// The clocks start on Thursday 2027-01-14.

/** Opens the report of 4 to 10 January, which has a 24-point run on each of `localDates`. */
async function openLastWeekReport(app, localDates: string[]) {
  const user = await app.createUser();
  for (const localDate of localDates) await app.saveWorkout(user, localDate);
  await runScheduledJobs(app.server.context);
  await app.openAs(user);
  await app.pressButton(/^Your weekly report is ready/);
}

test('acceptance check 11: Monday 06:00 brings a new insight and a push', async ({
  app,
  server,
}) => {
  const user = await app.createUser();
  await app.callApi(user, 'PATCH', '/me', { pushToken: 'ios:token' });
  await app.saveWorkout(user, '2027-01-12');
  await app.openAs(user);
  await app.openTab('Insights');
  await expect(app.getByText('Your first report arrives')).toBeVisible();

  await app.advanceClocks('Next Monday 06:00');

  await expect(app.getByRole('button', /^11 – 17 January\. Unread\. 24 points/)).toBeVisible();
  expect(server.context.pushSender.sentPushes).toMatchObject([
    { token: 'ios:token', data: { kind: 'insight', weekStart: '2027-01-11' } },
  ]);
});

test('deleting a workout from a report updates the report', async ({ app }) => {
  await openLastWeekReport(app, ['2027-01-05', '2027-01-07']);
  await expect(app.getByRole('group', '48 points')).toBeVisible();

  await app.pressButton(/^Tuesday:/);
  await app.getByRole('dialog', 'Tuesday 5 January').getByText('Morning run').click();
  await app.pressButton('Workout options');
  await app.pressButton('Delete workout');
  await app.pressButton('Delete');

  await expect(app.getByRole('group', '24 points')).toBeVisible();
});

test('the summary image goes to the composer', async ({ app }) => {
  await openLastWeekReport(app, ['2027-01-05']);

  await app.pressButton('Share this week');
  await app.pressButton('Share to feed');

  await expect(app.getByRole('button', 'Remove photo 1')).toBeVisible();
});
