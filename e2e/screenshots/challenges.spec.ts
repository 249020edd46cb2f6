import { TEST_LOGINS } from '@exerta/dev/seed/testLogins';

import { expect, test } from './fixtures';

function scrollToCenter(locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

test('Challenges', async ({ app, captureScreen }) => {
  await app.openAs(TEST_LOGINS.runner);
  await scrollToCenter(app.getByRole('button', /^Steady 150/));
  await captureScreen('home-challenges');

  await app.pressButton('Challenges: See all');
  await captureScreen('challenges');

  await scrollToCenter(app.getByRole('button', 'Join Hard hour'));
  await captureScreen('challenges-available');

  await app.chooseOption('Completed');
  await captureScreen('challenges-completed');

  await app.chooseOption('Expired');
  await captureScreen('challenges-expired');
});

test('Challenge', async ({ app, captureScreen }) => {
  await app.openAs(TEST_LOGINS.runner);
  await app.pressButton(/^Steady 150/);
  await captureScreen('challenge');

  await scrollToCenter(app.getByRole('button', 'Leave challenge'));
  await captureScreen('challenge-friends');

  await app.pressButton('Back');
  await app.pressButton(/^Get moving/);
  await captureScreen('challenge-completed');

  await app.pressButton('Back');
  await app.pressButton('Challenges: See all');
  await app.pressButton(/^Tempo fortnight/);
  await captureScreen('challenge-available');
});

test('New challenge', async ({ app, captureScreen }) => {
  await app.openAs(TEST_LOGINS.newcomer);
  await app.pressButton(/^Find a challenge/);
  await app.chooseOption('Completed');
  await captureScreen('challenges-empty');

  await app.pressButton('Create a challenge');
  await app.pressButton('Create and join');
  await expect(app.getByText('Enter a title.')).toBeVisible();
  await captureScreen('new-challenge');

  await scrollToCenter(app.getByText(/^Workouts on these days/));
  await captureScreen('new-challenge-dates');
});

test('Badge celebration', async ({ app, captureScreen }) => {
  const user = await app.createUser({ email: 'lena@example.com', displayName: 'Lena Berg' });
  await app.openAs(user);
  await app.pressButton(/^Find a challenge/);
  await app.saveWorkout(user, '2027-01-14');
  await app.pressButton('Join Hard twenty');
  await expect(app.getByRole('status', /new badges/)).toBeVisible();
  await captureScreen('badge-celebration');
});

test('Badges', async ({ app, captureScreen }) => {
  await app.openAs(TEST_LOGINS.runner);
  await app.pressButton('Profile');
  await app.pressButton(/^Badges/);
  await captureScreen('badges');

  await scrollToCenter(app.getByRole('group', /^Century/));
  await captureScreen('badges-locked');
});
