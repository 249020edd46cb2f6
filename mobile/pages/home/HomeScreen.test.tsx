import { DAY_MS } from '@exerta/domain/clock';
import { buildWorkout } from '@exerta/domain/test/builders';
import { screen } from '@testing-library/react-native';

import { fakeApi, stubRecentWorkouts } from '@/test/fakeApi';
import { renderApp, restartApp } from '@/test/renderApp';

it('invites the first workout', async () => {
  await renderApp();

  expect(screen.getByRole('heading', { name: 'Ready for your first workout?' })).toBeOnTheScreen();
});

it('shows cached figures under the offline banner after an offline launch', async () => {
  stubRecentWorkouts([buildWorkout()]);
  await renderApp();
  fakeApi.reset();
  fakeApi.onAny().networkError();

  await restartApp();

  expect(screen.getByRole('alert', { name: /offline/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '24.0 Points today' })).toBeOnTheScreen();
});

it('shows a failed request as an error, not as zeros', async () => {
  fakeApi.onGet('/workouts/recent').reply(500);

  await renderApp();

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByText('Points today')).not.toBeOnTheScreen();
});

it('resets the streak when a day without a workout ends while the app is open', async () => {
  stubRecentWorkouts([buildWorkout({ startedAt: '2027-01-05T15:00:00Z' })]);
  const { clock } = await renderApp();

  clock.advanceTime(DAY_MS);

  expect(await screen.findByRole('button', { name: '0 Day streak' })).toBeOnTheScreen();
});
