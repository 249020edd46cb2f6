import { expect, test } from './fixtures';

test('sign-in screens', async ({ app, captureScreen }) => {
  await app.openSignedOut();
  await expect(app.getByText('Know your effort.')).toBeVisible();
  await captureScreen('welcome');

  await app.pressButton('Sign in');
  await app.fillField('Email', 'maya@example.com');
  await app.fillField('Password', 'wrong password');
  await app.pressButton('Sign in');
  await expect(app.getByText(/is not right/)).toBeVisible();
  await captureScreen('sign-in-error');

  await app.pressButton('Back');
  await app.pressButton('Create account');
  await app.fillField('Email', 'lee@example.com');
  await captureScreen('sign-up');

  await app.pressButton('Send code');
  await expect(app.getByText('Check your email')).toBeVisible();
  await captureScreen('sign-up-code');
});

test('password reset', async ({ app, captureScreen }) => {
  await app.openSignedOut();
  await app.pressButton('Sign in');
  await app.fillField('Email', 'maya@example.com');
  await app.pressButton('Forgot password?');
  await app.pressButton('Send code');
  await expect(app.getByText('Check your email')).toBeVisible();
  await captureScreen('reset-password');
});
