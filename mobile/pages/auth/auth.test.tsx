import { buildUser } from '@exerta/domain/test/builders';
import { screen, userEvent } from '@testing-library/react-native';

import { fakeApi } from '@/test/fakeApi';
import { renderApp, renderScreen, restartApp } from '@/test/renderApp';

const session = { token: 'token', user: buildUser({ timeZone: process.env.TZ }) };

async function submitPassword(email, password) {
  await renderScreen('SignIn', { expiredEmail: null }, { user: null });
  await userEvent.paste(screen.getByLabelText('Email'), email);
  await userEvent.paste(screen.getByLabelText('Password'), password);
  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

it('explains an address that is not an email address', async () => {
  await submitPassword('maya', 'some password');

  expect(await screen.findByRole('alert', { name: /like name@example.com/ })).toBeOnTheScreen();
});

it('keeps what was typed when the server refuses the password', async () => {
  fakeApi.onPost('/auth/password').reply(401, { code: 'wrong_credentials', message: 'Not right.' });

  await submitPassword('maya@example.com', 'wrong password');

  expect(await screen.findByRole('alert', { name: 'Not right.' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('wrong password');
});

it('stays signed in after a restart', async () => {
  fakeApi.onPost('/auth/password').reply(200, session);
  await submitPassword('maya@example.com', 'right password');

  await restartApp();

  expect(screen.getByRole('heading', { name: 'Morning, Maya' })).toBeOnTheScreen();
});

it('signs up with a pasted code and no password', async () => {
  fakeApi.onPost('/auth/verify', { email: 'maya@example.com', code: '123456' }).reply(200, session);
  await renderScreen('Code', { purpose: 'signUp', email: 'maya@example.com' }, { user: null });

  await userEvent.paste(screen.getByLabelText('Code'), '123 456');
  await userEvent.press(screen.getByRole('button', { name: 'Continue' }));

  expect(await screen.findByRole('heading', { name: 'Morning, Maya' })).toBeOnTheScreen();
});

it('returns to Sign in with the address filled in after a 401', async () => {
  fakeApi.onGet('/workouts/recent').reply(401);

  await renderApp();

  expect(await screen.findByLabelText('Email')).toHaveDisplayValue('maya@example.com');
});
