import { TEST_LOGINS } from '@exerta/dev/seed/testLogins';

import { expect, test } from './fixtures';

async function openSection(app, login, section) {
  await app.openAs(login);
  await app.openTab('Community');
  await app.chooseOption(section);
}

test('Leaderboard', async ({ app, captureScreen }) => {
  await openSection(app, TEST_LOGINS.runner, 'Leaderboard');
  await expect(app.getByText('Jonas Okafor')).toBeVisible();
  await captureScreen('leaderboard');

  await app.setSimulationSwitch('Offline', true);
  await app.pressButton('Nudge: Leopold Fontaine-Whitaker');
  await captureScreen('leaderboard-offline');
});

test('Leaderboard with an estimated workout', async ({ app, captureScreen }) => {
  const user = await app.createUser({ email: 'ines@example.com', displayName: 'Inês Costa' });
  await app.saveWorkout(user, '2027-01-14');
  await openSection(app, user, 'Leaderboard');
  await app.chooseOption('Global');
  await expect(app.getByText('Jonas Okafor')).toBeVisible();
  await captureScreen('leaderboard-estimated');
});

test('Leaderboard and People without friends', async ({ app, captureScreen }) => {
  await openSection(app, TEST_LOGINS.newcomer, 'Leaderboard');
  await expect(app.getByText('Better with friends')).toBeVisible();
  await captureScreen('leaderboard-empty');

  await app.chooseOption('Global');
  await expect(app.getByText('Jonas Okafor')).toBeVisible();
  await captureScreen('leaderboard-global');

  await app.chooseOption('People');
  await expect(app.getByText('Find your people')).toBeVisible();
  await captureScreen('people-empty');
});

test('People', async ({ app, captureScreen }) => {
  await openSection(app, TEST_LOGINS.runner, 'People');
  await app.pressButton('Nudge: Priya Nair');
  await captureScreen('people');

  await app.chooseOption('Followers');
  await expect(app.getByText('Zoë Müller')).toBeVisible();
  await captureScreen('people-followers');

  await app.fillField('Search people', 'n');
  await expect(app.getByText('Nora Haddad')).toBeVisible();
  await captureScreen('people-search');
});

test('Person', async ({ app, captureScreen }) => {
  await openSection(app, TEST_LOGINS.runner, 'People');
  await app.chooseOption('Followers');
  await app.pressButton(/^Jonas Okafor/);
  await expect(app.getByRole('heading', 'Jonas Okafor')).toBeVisible();
  await captureScreen('person');

  await app.pressButton('Back');
  await app.pressButton(/^Zoë Müller/);
  await expect(app.getByText('Follow to see posts')).toBeVisible();
  await captureScreen('person-not-followed');

  await app.pressButton('More');
  await app.pressButton('Block this person');
  await captureScreen('person-block');

  await app.pressButton('Block');
  await app.openTab('Home');
  await app.pressButton('Profile');
  await app.pressButton('Settings');
  await app.pressButton('Blocked people');
  await expect(app.getByRole('button', 'Unblock: Zoë Müller')).toBeVisible();
  await captureScreen('blocked-people');
});

test('Notification prompt', async ({ app, captureScreen }) => {
  await app.openAs(TEST_LOGINS.runner);
  await app
    .getByRole('button', 'Notify me')
    .evaluate((button) => button.scrollIntoView({ block: 'center' }));
  await captureScreen('notification-prompt');
});
