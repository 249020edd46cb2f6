import { runScheduledJobs } from '@exerta/dev/server/devRoutes';

import { expect, test } from '../support/fixtures';
import { logWorkout } from '../support/manualLog';

test('acceptance check 9: a workout completes a challenge and earns its badge', async ({
  app,
  server,
}) => {
  await runScheduledJobs(server.context);
  await app.openAs(await app.createUser());
  await app.pressButton(/^Find a challenge/);
  await app.pressButton('Join Hard twenty');
  await expect(app.getByText('0 of 20 min at effort 70+')).toBeVisible();

  await logWorkout(app, { minutes: 25, effort: 70 });

  await expect(
    app.getByRole('status', '2 new badges: First workout, First challenge'),
  ).toBeVisible();
  await app.pressButton('Back');
  await expect(
    app.getByRole('button', 'Hard twenty, 25 of 20 min at effort 70+, Completed 14 Jan'),
  ).toBeVisible();
  await app.openTab('Home');
  await app.pressButton('Profile');
  await app.pressButton('Badges: 2 of 12 earned');
  await expect(
    app.getByRole('group', 'First challenge. Complete 1 challenge. Earned: Today'),
  ).toBeVisible();
});

test('a follower sees a new challenge with its creator’s progress', async ({ app }) => {
  const creator = await app.createUser();
  const follower = await app.createUser({ email: 'sam@example.com', displayName: 'Sam Reyes' });
  await app.callApi(follower, 'POST', '/follows', { followeeId: creator.id });
  await app.saveWorkout(creator, '2027-01-14');
  await app.openAs(creator);

  await app.pressButton('Challenges: See all');
  await app.pressButton('Create a challenge');
  await app.fillField('Title', 'Lunch club');
  await app.fillField('Total minutes', '90');
  await app.chooseOption('3 days');
  await app.pressButton('Create and join');
  await expect(app.getByText('60 min to go')).toBeVisible();

  await app.openAs(follower);
  await app.pressButton('Challenges: See all');
  await app.pressButton('Lunch club, 90 min at effort 60+, 3 days left');
  await expect(app.getByRole('button', 'Maya Chen, 30 of 90 min')).toBeVisible();
});

test('leaving a challenge makes it available again', async ({ app, server }) => {
  await runScheduledJobs(server.context);
  await app.openAs(await app.createUser());
  await app.pressButton('Challenges: See all');
  await app.pressButton(/^Get moving/);
  await app.pressButton('Join Get moving');

  await app.pressButton('Back');
  await app.pressButton('Leave Get moving');
  await app.pressButton('Leave');

  await expect(
    app.getByRole('button', 'Get moving, 60 min at effort 30+, 4 days left'),
  ).toBeVisible();
});
