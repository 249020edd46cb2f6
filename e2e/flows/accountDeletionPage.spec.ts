import { expect, test } from '../support/fixtures';

test('deletes an account on the web with an emailed code', async ({ app, page, server }) => {
  const user = await app.createUser();
  async function submitCode(code) {
    await page.getByLabel('6-digit code').fill(code);
    await app.getByRole('button', 'Delete my account').click();
  }
  await page.goto(`${server.context.config.PUBLIC_URL}/delete-account`);
  await page.getByLabel('Email address').fill(user.email);
  await app.getByRole('button', 'Send code').click();

  await submitCode('12');
  await expect(page.getByRole('alert')).toHaveText('Enter the 6-digit code from the email.');
  await submitCode(server.signInCodes.get(user.email));

  await expect(app.getByRole('heading', 'Your account is deleted')).toBeVisible();
  expect((await app.createSession(user)).code).toBe('wrong_credentials');
});
