import { TEST_LOGINS } from '@exerta/dev/seed/testLogins';

import { expect, test } from './fixtures';
import { enterEmailedCode, openSettings, signUp } from '../support/account';

test('profile setup', async ({ app, captureScreen }) => {
  await app.openSignedOut();
  await signUp(app, 'lee@example.com');
  await app.fillField('Name', 'Lee Okafor');
  await captureScreen('setup-name');

  await app.pressButton('Continue');
  await captureScreen('setup-birth-year');

  await app.fillField('Birth year', '1997');
  await app.pressButton('Continue');
  await app.chooseOption('Female');
  await captureScreen('setup-sex');

  await app.pressButton('Continue');
  await app.chooseOption('Imperial');
  await app.fillField('Weight', '61,5');
  await app.pressButton('Continue');
  await captureScreen('setup-weight-error');

  await app.chooseOption('Metric');
  await captureScreen('setup-weight');

  await app.pressButton('Continue');
  await captureScreen('setup-resting-heart-rate');

  await app.pressButton('Continue');
  await captureScreen('setup-maximum-heart-rate');

  await app.pressButton('Continue');
  await captureScreen('setup-zones');
});

test('Profile and Settings', async ({ app, captureScreen }) => {
  await app.openAs(TEST_LOGINS.runner);
  await app.pressButton('Profile');
  await expect(app.getByText('Best streak')).toBeVisible();
  await captureScreen('profile');

  await app.getByText('Audio, units and account').scrollIntoViewIfNeeded();
  await captureScreen('profile-scrolled');

  await app.pressButton('Settings');
  await captureScreen('settings');

  await app.getByText(/^Exerta \d/).scrollIntoViewIfNeeded();
  await captureScreen('settings-scrolled');

  await app.pressButton(/^Sign out/);
  await captureScreen('sign-out');

  await app.pressButton('Cancel');
  await app.pressButton('Delete account');
  await captureScreen('delete-account');

  await app.getByRole('switch', /^I understand/).click();
  await app.pressButton('Delete my account');
  await captureScreen('delete-account-confirmation');
});

test('Settings forms', async ({ app, captureScreen }) => {
  await app.openAs(TEST_LOGINS.runner);
  await openSettings(app);
  await app.pressButton(/^Profile and zones/);
  await captureScreen('settings-profile');

  await app.pressButton('Back');
  await app.pressButton(/^Audio prompts/);
  await captureScreen('settings-audio');

  await app.pressButton('Back');
  await app.pressButton(/^Stride length/);
  await captureScreen('settings-stride');

  await app.pressButton('Back');
  await app.pressButton(/^Password/);
  await captureScreen('settings-password');

  await enterEmailedCode(app, TEST_LOGINS.runner.email);
  await captureScreen('settings-password-code');
});
