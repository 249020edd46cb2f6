import { DAY_MS, MINUTE_MS, SECOND_MS } from '@exerta/domain/clock';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { navigationRef } from '@/navigation/stack';
import { fakeApi } from '@/test/fakeApi';
import { pressButton } from '@/test/interactions';
import { advanceTimers, renderScreen, restartApp } from '@/test/renderApp';

const PEOPLE_TAB = { screen: 'Community', params: { section: 'people' } };
const SAM = { id: 'sam', displayName: 'Sam', isCoach: false, isFollowed: true, isFollower: false };
const SAM_PROFILE = { ...SAM, followerCount: 1, followingCount: 0 };

beforeEach(() => {
  fakeApi.onGet('/follows').reply(200, { items: [SAM], nextCursor: null });
  fakeApi.onGet('/nudges/today').reply(200, { nudges: [] });
  fakeApi.onPost('/nudges').reply(201, { toId: SAM.id, localDate: '2027-01-06' });
});

async function nudgeSam() {
  const services = await renderScreen('Tabs', PEOPLE_TAB);
  await pressButton('Nudge: Sam');
  return services;
}

it('sends one nudge for a double tap', async () => {
  await renderScreen('Tabs', PEOPLE_TAB);

  fireEvent.press(screen.getByRole('button', { name: 'Nudge: Sam' }));
  await pressButton('Nudge: Sam');

  expect(fakeApi.history.post).toHaveLength(1);
});

it('keeps Nudge disabled after an offline restart', async () => {
  await nudgeSam();
  fakeApi.reset();
  fakeApi.onAny().networkError();

  await restartApp();
  act(() => navigationRef.navigate('Tabs', PEOPLE_TAB));
  await advanceTimers();

  expect(screen.getByRole('button', { name: 'Nudged: Sam' })).toBeDisabled();
});

it('enables Nudge again on the next day', async () => {
  const { clock } = await nudgeSam();

  clock.advanceTime(DAY_MS);
  await advanceTimers(SECOND_MS);

  expect(screen.getByRole('button', { name: 'Nudge: Sam' })).toBeEnabled();
});

it('shows a nudge as sent when another phone has already sent one', async () => {
  fakeApi.onPost('/nudges').reply(409, { code: 'already_nudged', message: 'Already nudged.' });

  await nudgeSam();

  expect(screen.getByRole('button', { name: 'Nudged: Sam' })).toBeDisabled();
});

it('shows an offline nudge as pending', async () => {
  fakeApi.onPost('/nudges').networkError();

  await nudgeSam();

  expect(screen.getByRole('button', { name: 'Pending: Sam' })).toBeDisabled();
});

it.each([
  ['23:59', 1, '2027-01-07T04:59:00Z'],
  ['00:00', 0, '2027-01-07T05:00:00Z'],
])('on reconnecting at %s sends %i queued nudges', async (_localTime, expectedCount, instant) => {
  fakeApi.onPost('/nudges').networkError();
  const { clock } = await nudgeSam();
  fakeApi.resetHistory();

  clock.setTime(instant);
  fakeApi.onPost('/nudges').reply(201, {});
  await advanceTimers(MINUTE_MS);

  expect(fakeApi.history.post).toHaveLength(expectedCount);
});

it('explains a follow that failed', async () => {
  fakeApi.onGet('/users/sam').reply(200, { ...SAM_PROFILE, isFollowed: false });
  fakeApi.onPost('/follows').networkError();
  await renderScreen('Person', { userId: SAM.id });

  await pressButton('Follow: Sam');

  expect(await screen.findByText(/Exerta can’t be reached/)).toBeOnTheScreen();
});

describe('pull to refresh on a profile', () => {
  beforeEach(async () => {
    fakeApi.onGet('/users/sam').reply(200, SAM_PROFILE);
    await renderScreen('Person', { userId: SAM.id });
  });

  async function pullToRefresh() {
    fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');
    await advanceTimers();
  }

  it('updates the follower count', async () => {
    fakeApi.onGet('/users/sam').reply(200, { ...SAM_PROFILE, followerCount: 37 });

    await pullToRefresh();

    expect(screen.getByText('37')).toBeOnTheScreen();
  });

  it('replaces a profile that the server no longer shows', async () => {
    fakeApi.onGet('/users/sam').reply(404);

    await pullToRefresh();

    expect(screen.getByText('This profile isn’t available')).toBeOnTheScreen();
  });
});
