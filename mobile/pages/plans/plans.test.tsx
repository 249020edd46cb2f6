import { act, screen, userEvent } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/stack';
import { fakeApi } from '@/test/fakeApi';
import { renderScreen, restartApp } from '@/test/renderApp';

const plan = {
  id: 'strength',
  title: 'Strength',
  steps: [
    { id: 'row', name: 'Rowing', durationSec: 300, reps: null, targetLow: 35, targetHigh: 50 },
    { id: 'squats', name: 'Squats', durationSec: null, reps: 12, targetLow: 55, targetHigh: 69 },
  ],
};

function renderPlans(items) {
  fakeApi.onGet('/plans').reply(200, { items, nextCursor: null });
  return renderScreen('Plans');
}

it('explains where plans come from when the account has none', async () => {
  await renderPlans([]);

  expect(await screen.findByText('Bought on the Exerta website')).toBeOnTheScreen();
});

it('starts a workout from the step that is pressed', async () => {
  await renderPlans([plan]);

  await userEvent.press(await screen.findByLabelText('Strength, 2 steps · 12 reps'));
  await userEvent.press(await screen.findByLabelText('Squats, 12 reps, target effort 55 to 69'));

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'StartWorkout',
    params: { planId: 'strength', stepId: 'squats' },
  });
});

it('opens a listed plan offline after a restart', async () => {
  await renderPlans([plan]);
  fakeApi.reset();
  fakeApi.onAny().networkError();

  await restartApp();
  act(() => navigationRef.navigate('Plan', { planId: 'strength' }));

  expect(await screen.findByLabelText('Rowing, 5 min, target effort 35 to 50')).toBeOnTheScreen();
});
