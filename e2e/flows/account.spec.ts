import { TEST_LOGINS, TEST_PASSWORD } from '@exerta/dev/seed/testLogins';

import { enterEmailedCode, openSettings, signUp } from '../support/account';
import { expect, test } from '../support/fixtures';

test('acceptance check 1: a new account aged 30 has a maximum of 187 and an empty Home', async ({
  app,
}) => {
  await app.openSignedOut();
  await signUp(app, 'lee@example.com');

  await app.fillField('Name', 'Lee Okafor');
  await app.pressButton('Continue');
  await app.fillField('Birth year', '1997');
  await app.pressButton('Continue');
  await app.chooseOption('Female');
  await app.pressButton('Continue');
  await app.fillField('Weight', ' 72,5');
  await app.pressButton('Continue');
  await app.fillField('Resting heart rate', '60');
  await app.pressButton('Continue');
  await expect(app.getByText('Estimated from your age')).toBeVisible();
  await app.pressButton('Continue');

  await expect(app.getByRole('group', 'Maximum heart rate: 187 bpm')).toBeVisible();
  await app.pressButton('Get started');
  await expect(app.getByRole('button', '0 Day streak')).toBeVisible();
  await expect(app.getByText('Ready for your first workout?')).toBeVisible();
});

test('dragging the ruler changes the birth year', async ({ app, page }) => {
  await app.openSignedOut();
  await signUp(app, 'lee@example.com');
  await app.fillField('Name', 'Lee Okafor');
  await app.pressButton('Continue');

  await page
    .getByText('1990')
    .dragTo(page.getByRole('button', { name: 'Increase' }), { steps: 40 });

  await expect(app.getByRole('textbox', 'Birth year')).toHaveValue(/^19[78]\d$/);
});

test('a user changes the password and stays signed in', async ({ app, page }) => {
  const user = await app.createUser();
  await app.openAs(user);
  await openSettings(app);

  await app.pressButton(/^Password/);
  await enterEmailedCode(app, user.email);
  await app.fillField('New password', 'another password');
  await app.pressButton('Save');

  await expect(app.getByRole('heading', 'Settings')).toBeVisible();
  expect((await app.createSession(user)).code).toBe('wrong_credentials');
  await app.saveWorkout(user, '2027-01-14');
  await page.reload();
  await expect(app.getByRole('button', '24.0 Points today')).toBeVisible();
});

test('a second account on the same phone sees nothing of the first', async ({ app }) => {
  const firstUser = await app.createUser();
  const secondUser = await app.createUser(TEST_LOGINS.newcomer);
  await app.saveWorkout(firstUser, '2027-01-14');
  await app.openAs(firstUser);
  await expect(app.getByRole('button', '24.0 Points today')).toBeVisible();
  await openSettings(app);
  await app.pressButton(/^Audio prompts/);
  await app.chooseOption('2 km');
  await app.pressButton('Back');

  await app.pressButton(/^Sign out/);
  await app.pressButton('Yes, sign out');
  await app.pressButton('Sign in');
  await app.fillField('Email', secondUser.email);
  await app.fillField('Password', TEST_PASSWORD);
  await app.pressButton('Sign in');

  await expect(app.getByText('Ready for your first workout?')).toBeVisible();
  await openSettings(app);
  await expect(app.getByText('Every 5 min')).toBeVisible();
});

test('deleting the account leaves nothing on the phone or the server', async ({ app, page }) => {
  const user = await app.createUser();
  await app.saveWorkout(user, '2027-01-14');
  await app.openAs(user);
  await openSettings(app);

  await app.pressButton('Delete account');
  await app.getByRole('switch', 'I understand what I’ll lose').click();
  await app.pressButton('Delete my account');
  await app.pressButton('Delete everything');

  await expect(app.getByText('Your account has been deleted.')).toBeVisible();
  await expect(app.getByRole('button', 'Create account')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(user.id);
  expect((await app.createSession(user)).code).toBe('wrong_credentials');
});
