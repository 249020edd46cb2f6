import { DAY_MS, SECOND_MS } from '@exerta/domain/clock';
import { screen } from '@testing-library/react-native';

import { fakeApi } from '@/test/fakeApi';
import { advanceTimers, renderApp, renderScreen, restartApp } from '@/test/renderApp';

const LEADERBOARD_TAB = { screen: 'Community', params: { section: 'leaderboard' } };

function stubLeaderboard({ rank, localDate = '2027-01-06' }) {
  const leader = { id: 'jonas', displayName: 'Jonas', isCoach: false };
  fakeApi.onGet('/leaderboard').reply(200, {
    localDate,
    currentUser: { rank, effortPoints: 24.6 },
    followingCount: 29,
    items: [{ rank: 1, effortPoints: 41.2, user: leader }],
    nextCursor: null,
  });
}

it('shows the rank among friends on Home', async () => {
  stubLeaderboard({ rank: 2 });

  await renderApp();

  expect(await screen.findByRole('button', { name: '2nd of 30 friends' })).toBeOnTheScreen();
});

it('does not show yesterday’s cached rank when today’s request fails', async () => {
  stubLeaderboard({ rank: 2 });
  const services = await renderApp();
  await screen.findByText('2nd');
  fakeApi.onGet('/leaderboard').networkError();
  services.clock.advanceTime(DAY_MS);

  await restartApp(services);

  expect(await screen.findByRole('button', { name: '– Rank didn’t load' })).toBeOnTheScreen();
});

it('loads the new ranking when midnight passes', async () => {
  stubLeaderboard({ rank: 2 });
  const { clock } = await renderApp();
  await screen.findByText('2nd');
  stubLeaderboard({ rank: 3, localDate: '2027-01-07' });

  clock.advanceTime(DAY_MS);
  await advanceTimers(SECOND_MS);

  expect(await screen.findByText('3rd')).toBeOnTheScreen();
});

it('pins the user’s row when it is below the loaded rows', async () => {
  stubLeaderboard({ rank: 25 });

  await renderScreen('Tabs', LEADERBOARD_TAB);

  expect(screen.getByRole('button', { name: 'You, 25th, 24.6 points' })).toBeOnTheScreen();
});

it('counts down to midnight on the phone', async () => {
  await renderScreen('Tabs', LEADERBOARD_TAB);

  expect(screen.getByText('Resets in 17h 00m')).toBeOnTheScreen();
});
