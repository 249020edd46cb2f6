import { randomUUID } from 'node:crypto';

import { buildRecordedContent } from '@exerta/dev/seed/workouts';
import { buildImage } from '@exerta/server/test/feedFixtures';

import { choosePhotos } from '../support/choosePhotos';
import { expect, test } from '../support/fixtures';

const TODAY = '2027-01-14';

async function listServerPosts(app, user) {
  return (await app.callApi(user, 'GET', '/posts')).json().items;
}

test('acceptance check 8: an offline post is pending and publishes after reconnecting', async ({
  app,
}) => {
  const user = await app.createUser();
  await app.openAs(user);
  await app.setSimulationSwitch('Offline', true);

  await app.openQuickAction('New post');
  await app.fillField('Post text', 'Trail was frozen solid.');
  await app.pressButton('Post');
  await expect(app.getByText('Pending')).toBeVisible();
  await app.setSimulationSwitch('Offline', false);

  await expect(app.getByRole('button', 'Like, 0 likes')).toBeVisible();
  await expect(app.getByText('Pending')).toBeHidden();
  expect(await listServerPosts(app, user)).toMatchObject([{ text: 'Trail was frozen solid.' }]);
});

test('acceptance check 12: deleting a shared workout removes its post and its points', async ({
  app,
}) => {
  const user = await app.createUser();
  await app.saveWorkout(user, TODAY, { title: 'Canal loop' });
  await app.openAs(user);
  await app.openTab('History');
  await app.pressButton(/Canal loop/);
  await app.pressButton('Share to feed');
  await app.pressButton('Post');
  await expect(app.getByRole('button', 'Like, 0 likes')).toBeVisible();
  await app.chooseOption('Leaderboard');
  await expect(app.getByRole('button', /^You, .* 12.0 points$/)).toBeVisible();

  await app.chooseOption('Feed');
  await app.pressButton(/Canal loop/);
  await app.pressButton('Workout options');
  await app.pressButton('Delete workout');
  await app.pressButton('Delete');

  await expect(app.getByText('Training is better together')).toBeVisible();
  await app.chooseOption('Leaderboard');
  await expect(app.getByRole('button', 'You, no points yet')).toBeVisible();
  await expect.poll(() => listServerPosts(app, user)).toEqual([]);
});

test('a photo stays in the draft across a restart and is posted at 2048 px', async ({
  app,
  page,
}) => {
  await app.openAs(await app.createUser());
  await app.openQuickAction('New post');
  await choosePhotos(app, [await buildImage(3000, 1500).toBuffer()]);

  await page.reload();
  await app.openQuickAction('New post');
  await app.pressButton('Post');

  await expect(page.locator('img[src*="/media/"]')).toHaveJSProperty('naturalWidth', 2048);
});

test('a coach reviews a shared workout and comments on it', async ({ app }) => {
  const athlete = await app.createUser();
  const coach = await app.createUser({ email: 'coach@example.com', isCoach: true });
  const recording = { type: 'run', seed: 1, segments: [{ durationSec: 1200, effort: 70 }] };
  const { id: workoutId } = await app.saveWorkout(
    athlete,
    TODAY,
    buildRecordedContent(recording, athlete.profile),
  );
  await app.callApi(athlete, 'POST', '/posts', { id: randomUUID(), kind: 'workout', workoutId });
  await app.callApi(coach, 'POST', '/follows', { followeeId: athlete.id });
  await app.openAs(coach);
  await app.openTab('Community');

  await app.pressButton(/Morning run/);
  await expect(app.getByRole('heading', 'Maya Chen’s workout')).toBeVisible();
  await expect(app.getByRole('img', 'Route map, colored by effort')).toBeVisible();
  await app.pressButton('Back');
  await app.pressButton('0 comments');
  await app.fillField('Comment', 'Nicely paced.');
  await app.pressButton('Send');

  await expect(app.getByRole('button', '1 comment')).toBeVisible();
  await expect.poll(() => listServerPosts(app, athlete)).toMatchObject([{ commentCount: 1 }]);
});
