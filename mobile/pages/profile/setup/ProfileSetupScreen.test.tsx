import { buildUser } from '@exerta/domain/test/builders';
import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { fakeApi } from '@/test/fakeApi';
import { fillField, pressButton, pressControl } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';

const newUser = { displayName: null, birthYear: null, weightKg: null, effectiveMaxHr: null };

async function answerQuestion(label, text) {
  await fillField(label, text);
  await pressButton('Continue');
}

async function openWeightStep() {
  await renderApp({ user: newUser });
  await answerQuestion('Name', 'Lee');
  await answerQuestion('Birth year', '1997');
  await pressButton('Continue');
}

async function saveWithWeight(weightText) {
  await answerQuestion('Weight', weightText);
  await answerQuestion('Resting heart rate', '55');
  await answerQuestion('Maximum heart rate', '195');
  await pressButton('Get started');
}

function stubUnitedStatesLocale() {
  jest
    .spyOn(jest.requireMock('expo-localization'), 'getLocales')
    .mockReturnValueOnce([{ languageTag: 'en-US', measurementSystem: 'us' }]);
}

it('saves a weight in pounds as kilograms on a phone with US measurements', async () => {
  stubUnitedStatesLocale();
  fakeApi.onPatch('/me').reply(200, buildUser({ timeZone: process.env.TZ }));
  await openWeightStep();

  await saveWithWeight('160');

  expect(JSON.parse(fakeApi.history.patch[0].data)).toEqual({
    displayName: 'Lee',
    birthYear: 1997,
    sex: 'female',
    weightKg: expect.closeTo(72.575, 3),
    restingHr: 55,
    maxHr: 195,
    units: 'imperial',
  });
});

it('names the weight limits in the chosen units', async () => {
  await openWeightStep();

  await pressControl('radio', 'Imperial');
  await answerQuestion('Weight', '61');

  expect(await screen.findByRole('alert', { name: /66.2 and 661.3 lb/ })).toBeOnTheScreen();
});

it('clears an error once the figure is stepped to a valid value', async () => {
  await openWeightStep();
  await pressButton('Continue');

  await pressButton('Increase');

  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('71');
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

it('keeps the answers when the profile cannot be saved', async () => {
  fakeApi.onPatch('/me').networkError();
  await openWeightStep();

  await saveWithWeight('72,5');

  expect(await screen.findByRole('alert', { name: /can’t be reached/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('Maximum heart rate: 195 bpm')).toBeOnTheScreen();
});

it('goes back to the previous answer, on Android with the system’s back button', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderApp({ user: newUser });
  await answerQuestion('Name', 'Lee');

  if (Platform.OS === 'android') await act(async () => addEventListener.mock.lastCall[1]());
  else await pressButton('Back');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Lee');
});
