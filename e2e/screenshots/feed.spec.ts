import { renderPicture } from '@exerta/dev/seed/pictures';
import { TEST_LOGINS } from '@exerta/dev/seed/testLogins';

import { expect, test } from './fixtures';
import { choosePhotos } from '../support/choosePhotos';

/** Scrolls until the virtualized list renders the post with `text`, and puts it at the top. */
async function scrollToPost({ page }, text) {
  const post = page.getByRole('article').filter({ hasText: text });
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 200);
    await expect(post).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [50] });
  await post.evaluate((element) => element.scrollIntoView());
}

test('Feed', async ({ app, captureScreen }) => {
  await app.openAs(TEST_LOGINS.runner);
  await app.openTab('Community');
  await expect(app.getByText('Four by four along the river.')).toBeVisible();
  await captureScreen('feed');

  await scrollToPost(app, 'easy days');
  await captureScreen('feed-question-and-photos');

  await app.pressButton('Open photo 2 of 3');
  await expect(app.getByText('2 of 3')).toBeVisible();
  await captureScreen('photo-viewer');
  await app.pressButton('Close');

  await scrollToPost(app, 'Took the stairs');
  await captureScreen('feed-status');

  await scrollToPost(app, 'Not a breath');
  await captureScreen('feed-workout-with-photo');
});

test('Feed without posts', async ({ app, captureScreen }) => {
  await app.openAs(TEST_LOGINS.newcomer);
  await app.openTab('Community');
  await expect(app.getByRole('button', 'Find people')).toBeVisible();
  await captureScreen('feed-empty');
});

test('Comments and reporting', async ({ app, captureScreen }) => {
  await app.openAs(TEST_LOGINS.runner);
  await app.openTab('Community');
  await app.pressButton('3 answers');
  await expect(app.getByText(/^Shorter steps/)).toBeVisible();
  await captureScreen('post-comments');

  await app.pressButton('Post options');
  await captureScreen('post-menu');

  await app.pressButton(/^Report post/);
  await captureScreen('post-report');

  await app.pressButton('Spam or a scam');
  await expect(app.getByText('Thanks. We’ll review this post.')).toBeVisible();
});

test('Composer', async ({ app, captureScreen }) => {
  await app.openAs(TEST_LOGINS.runner);
  await app.openQuickAction('New post');
  await captureScreen('composer-empty');

  await app.fillField('Post text', 'Trail was frozen solid. Worth it.');
  await choosePhotos(app, [await renderPicture('alpine'), await renderPicture('eveningLake')]);
  await app.pressButton(/^Attach a workout/);
  await captureScreen('composer-workouts');

  const picker = app.getByRole('dialog', 'Choose a workout');
  await picker.getByRole('button', { name: /km/ }).first().click();
  await captureScreen('composer');

  await app.setSimulationSwitch('Offline', true);
  await app.pressButton('Post');
  await expect(app.getByText('Pending')).toBeVisible();
  await captureScreen('feed-pending');
});

test('A refused post', async ({ app, page, captureScreen }) => {
  await app.openAs(TEST_LOGINS.runner);
  await page.route('**/media', (route) =>
    route.fulfill({
      status: 413,
      json: { code: 'too_large', message: 'A photo can be at most 10 MB.' },
    }),
  );
  await app.openQuickAction('New post');
  await app.fillField('Post text', 'Last light on the way home.');
  await choosePhotos(app, [await renderPicture('autumn')]);
  await app.pressButton('Post');
  await expect(app.getByRole('button', 'Retry')).toBeVisible();
  await captureScreen('feed-refused');
});

test('A shared weekly report', async ({ app, captureScreen }) => {
  await app.openAs(TEST_LOGINS.runner);
  await app.pressButton(/^Your weekly report is ready/);
  await app.pressButton('Share this week');
  await app.pressButton('Share to feed');
  await expect(app.getByRole('button', 'Remove photo 1')).toBeVisible();
  await app.pressButton('Post');
  await expect(app.getByRole('button', 'Like, 0 likes')).toBeVisible();
  await captureScreen('feed-report');
});
