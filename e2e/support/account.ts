import { expect } from '@playwright/test';

import type { AppDriver } from './AppDriver';

/** Goes from Welcome to the first step of profile setup, with the emailed code. */
export async function signUp(app: AppDriver, email: string) {
  await app.pressButton('Create account');
  await app.fillField('Email', email);
  await enterEmailedCode(app, email);
  await app.pressButton('Continue');
  await expect(app.getByRole('heading', 'What’s your name?')).toBeVisible();
}

export async function enterEmailedCode(app: AppDriver, email: string) {
  await app.pressButton('Send code');
  await expect(app.getByRole('textbox', 'Code')).toBeVisible();
  await app.fillField('Code', app.server.signInCodes.get(email));
}

export async function openSettings(app: AppDriver) {
  await app.pressButton('Profile');
  await app.pressButton('Settings');
}
