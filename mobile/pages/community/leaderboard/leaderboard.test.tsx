import { DAY_MS, SECOND_MS } from '@exerta/domain/clock';
import { buildWorkout } from '@exerta/domain/test/builders';
import { screen } from '@testing-library/react-native';

import { fakeApi, stubRecentWorkouts } from '@/test/fakeApi';
import { advanceTimers, renderApp, renderScreen, restartApp } from '@/test/renderApp';

const LEADERBOARD_TAB = { screen: 'Community', params: { section: 'leaderboard' } };

/** Earns 24 points today. */
const ESTIMATED_WORKOUT = buildWorkout();

function stubLeaderboard({ rank, effortPoints = 12, localDate = '2027-01-06' }) {
  const leader = { id: 'jonas', displayName: 'Jonas', isCoach: false };
  fakeApi.onGet('/leaderboard').reply(200, {
    localDate,
    currentUser: { rank, effortPoints },
    followingCount: 29,
    items: [{ rank: 1, effortPoints: 41.2, user: leader }],
    nextCursor: null,
  });
}

beforeEach(() => stubRecentWorkouts([ESTIMATED_WORKOUT]));

it('shows the rank among friends on Home', async () => {
  stubLeaderboard({ rank: 2 });

  await renderApp();

  expect(await screen.findByRole('button', { name: '2nd of 30 today' })).toBeOnTheScreen();
});

it('shows no rank on Home until the ranking includes today’s workouts', async () => {
  stubLeaderboard({ rank: 9, effortPoints: 3 });

  await renderApp();

  expect(await screen.findByRole('button', { name: '– Rank after sync' })).toBeOnTheScreen();
});

it('says that the ranking lacks an unsynced workout', async () => {
  stubLeaderboard({ rank: null, effortPoints: 0 });

  await renderScreen('Tabs', LEADERBOARD_TAB);

  expect(screen.getByText(/Your rank updates once today’s workouts sync/)).toBeOnTheScreen();
});

it('explains why an estimated workout ranks below its points', async () => {
  stubLeaderboard({ rank: 2 });

  await renderScreen('Tabs', LEADERBOARD_TAB);

  expect(screen.getByText(/^Your 24.0 points today count as 12.0 here/)).toBeOnTheScreen();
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
  stubLeaderboard({ rank: null, effortPoints: 0, localDate: '2027-01-07' });

  clock.advanceTime(DAY_MS);
  await advanceTimers(SECOND_MS);

  expect(await screen.findByText('No rank yet')).toBeOnTheScreen();
});

it('pins the user’s row when it is below the loaded rows', async () => {
  stubLeaderboard({ rank: 25 });

  await renderScreen('Tabs', LEADERBOARD_TAB);

  expect(screen.getByRole('button', { name: 'You, 25th, 12.0 points' })).toBeOnTheScreen();
});

it('counts down to midnight on the phone', async () => {
  await renderScreen('Tabs', LEADERBOARD_TAB);

  expect(screen.getByText('Resets in 17h 00m')).toBeOnTheScreen();
});
