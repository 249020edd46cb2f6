import { TEST_PASSWORD } from '@exerta/dev/seed/testLogins';
import { revokeAllTokens } from '@exerta/server/auth/tokens';

import { expect, test } from '../support/fixtures';

test('a user signs in with a password', async ({ app }) => {
  await app.createUser();
  await app.openSignedOut();

  await app.pressButton('Sign in');
  await app.fillField('Email', ' Maya@Example.com ');
  await app.fillField('Password', TEST_PASSWORD);
  await app.pressButton('Sign in');

  await expect(app.getByRole('heading', 'Morning, Maya')).toBeVisible();
});

test('a user resets a forgotten password with an emailed code', async ({ app, server }) => {
  const { email } = await app.createUser();
  await app.openSignedOut();

  await app.pressButton('Sign in');
  await app.fillField('Email', email);
  await app.pressButton('Forgot password?');
  await app.pressButton('Send code');
  await app.fillField('New password', 'another password');
  await app.fillField('Code', server.signInCodes.get(email));
  await app.pressButton('Continue');

  await expect(app.getByRole('heading', 'Morning, Maya')).toBeVisible();
  expect((await app.createSession({ email })).code).toBe('wrong_credentials');
});

test('a revoked token returns the user to Sign in', async ({ app, server, page }) => {
  const user = await app.createUser();
  await app.openAs(user);

  await revokeAllTokens(server.context.db, user.id);
  await page.reload();

  await expect(app.getByRole('button', 'Sign in')).toBeVisible();
});
