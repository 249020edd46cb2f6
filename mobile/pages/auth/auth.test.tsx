import { buildUser } from '@exerta/domain/test/builders';
import { fireEvent, screen } from '@testing-library/react-native';

import { fakeApi } from '@/test/fakeApi';
import { fillField, pressButton } from '@/test/interactions';
import { advanceTimers, renderApp, renderScreen, restartApp } from '@/test/renderApp';

const email = 'maya@example.com';
const session = { token: 'token', user: buildUser({ timeZone: process.env.TZ }) };
const newSession = { ...session, user: { ...session.user, displayName: null } };

async function submitPassword(emailText, password) {
  await renderScreen('SignIn', { expiredEmail: null }, { user: null });
  await fillField('Email', emailText);
  await fillField('Password', password);
  await pressButton('Sign in');
}

async function submitCode(purpose, code = '123456') {
  await renderScreen('Code', { purpose, email }, { user: null });
  await fillField('Code', code);
  await pressButton('Continue');
}

async function pressReturnKey(label) {
  fireEvent(screen.getByLabelText(label), 'submitEditing');
  await advanceTimers();
}

it('explains an address that is not an email address', async () => {
  await submitPassword('maya', 'some password');

  expect(screen.getByRole('alert', { name: /like name@example.com/ })).toBeOnTheScreen();
});

it('keeps what was typed when the server refuses the password', async () => {
  fakeApi.onPost('/auth/password').reply(401, { code: 'wrong_credentials', message: 'Not right.' });

  await submitPassword(email, 'wrong password');

  expect(screen.getByRole('alert', { name: 'Not right.' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('wrong password');
});

it('stays signed in after a restart', async () => {
  fakeApi.onPost('/auth/password').reply(200, session);
  await submitPassword(email, 'right password');

  await restartApp();

  expect(screen.getByRole('heading', { name: 'Morning, Maya' })).toBeOnTheScreen();
});

it('signs up with a pasted code and no password', async () => {
  fakeApi.onPost('/auth/verify', { email, code: '123456' }).reply(200, newSession);

  await submitCode('signUp', '123 456');

  expect(screen.getByRole('heading', { name: 'What’s your name?' })).toBeOnTheScreen();
});

it('says that the account exists after a sign-up with its address', async () => {
  fakeApi.onPost('/auth/verify').reply(200, session);

  await submitCode('signUp');

  expect(screen.getByText(/^You already have an account/)).toBeOnTheScreen();
});

it('says that the account is new after a sign-in with an unknown address', async () => {
  fakeApi.onPost('/auth/verify').reply(200, newSession);

  await submitCode('signIn');

  expect(screen.getByText('New account for maya@example.com')).toBeOnTheScreen();
});

it.each([
  ['SignIn', { expiredEmail: email }, 'Password', 'right password'],
  ['Email', { purpose: 'signIn', email }, 'Email', email],
  ['Code', { purpose: 'signIn', email }, 'Code', '123456'],
])('ignores the return key while %s awaits a response', async (name, params, label, text) => {
  fakeApi.onPost().reply(() => new Promise(() => undefined));
  await renderScreen(name, params, { user: null });
  await fillField(label, text);

  await pressReturnKey(label);
  await pressReturnKey(label);

  expect(fakeApi.history.post).toHaveLength(1);
});

it('accepts an earlier code when the server refuses to send another', async () => {
  fakeApi.onPost('/auth/code').reply(429, { code: 'too_many_attempts', message: 'Too many.' });
  await renderScreen('Email', { purpose: 'signIn', email }, { user: null });
  await pressButton('Send code');

  await pressButton('Enter my latest code');

  expect(screen.getByLabelText('Code')).toBeOnTheScreen();
});

it('returns to Sign in with the address filled in after a 401', async () => {
  fakeApi.onGet('/workouts/recent').reply(401);

  await renderApp();

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('maya@example.com');
});
