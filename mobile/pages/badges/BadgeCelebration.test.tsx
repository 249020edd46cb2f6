import { act, screen } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/stack';
import { fakeApi } from '@/test/fakeApi';
import { pressButton } from '@/test/interactions';
import { advanceTimers, renderApp, renderScreen, restartApp } from '@/test/renderApp';

const EARNED = { rule: '', earnedAt: '2027-01-06T08:30:00.000Z', progress: null };
const FIRST_WORKOUT = { ...EARNED, code: 'first_workout', name: 'First workout' };
const MARATHON = { ...EARNED, code: 'marathon_distance', name: 'Marathon' };

function stubBadges(items) {
  fakeApi.onGet('/badges').reply(200, { items, nextCursor: null });
}

/** Reconnecting refetches every query, as a synced workout does. */
async function receiveBadges({ network }, badges) {
  stubBadges(badges);
  act(() => network.setConnected(false));
  act(() => network.setConnected(true));
  await advanceTimers();
  await advanceTimers();
}

function queryCelebration() {
  return screen.queryByRole('status', { name: /new badge/i });
}

beforeEach(() => stubBadges([]));

it('shows badges that arrive together in one card', async () => {
  await receiveBadges(await renderApp(), [FIRST_WORKOUT, MARATHON]);

  expect(queryCelebration()).toHaveAccessibleName('2 new badges: First workout, Marathon');
});

it('leaves out the badges from before the first launch on this phone', async () => {
  stubBadges([FIRST_WORKOUT]);

  await receiveBadges(await renderApp(), [FIRST_WORKOUT, MARATHON]);

  expect(queryCelebration()).toHaveAccessibleName('New badge: Marathon');
});

it('dismisses itself after 6 seconds', async () => {
  await receiveBadges(await renderApp(), [FIRST_WORKOUT]);

  await advanceTimers(6000);

  expect(queryCelebration()).not.toBeOnTheScreen();
});

it('does not repeat after a restart', async () => {
  await receiveBadges(await renderApp(), [FIRST_WORKOUT]);

  await restartApp();

  expect(queryCelebration()).not.toBeOnTheScreen();
});

it('waits until Live workout is minimized', async () => {
  const services = await renderScreen('StartWorkout');
  await pressButton('Start run');
  await receiveBadges(services, [FIRST_WORKOUT]);
  expect(queryCelebration()).not.toBeOnTheScreen();

  act(() => navigationRef.goBack());
  await advanceTimers();

  expect(queryCelebration()).toHaveAccessibleName('New badge: First workout');
});
