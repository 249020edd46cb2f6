import { buildManualUpload, buildWorkout } from '@exerta/domain/test/builders';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/stack';
import { fakeApi } from '@/test/fakeApi';
import { failAllRequests, listUploads, stubWorkoutApi } from '@/test/fakeWorkoutApi';
import { pressButton, pressControl } from '@/test/interactions';
import { advanceTimers, renderApp, renderScreen, restartApp } from '@/test/renderApp';

const RESPONSE_DELAY_MS = 1000;
const RETRY_DELAY_MS = 20_000;

async function openHistory() {
  act(() => navigationRef.navigate('Tabs', { screen: 'History' }));
  await advanceTimers();
}

it('invites a first workout', async () => {
  stubWorkoutApi();
  await renderApp();

  await openHistory();

  expect(screen.getByRole('heading', { name: 'No workouts here yet' })).toBeOnTheScreen();
});

it('shows no total for a week that continues on an unloaded page', async () => {
  const items = [buildWorkout(), buildWorkout({ startedAt: '2027-01-01T15:00:00Z' })];
  fakeApi.onGet('/workouts').reply(200, { items, nextCursor: 'next' });
  await renderApp();

  await openHistory();

  expect(screen.getAllByText('24.0 points')).toHaveLength(1);
  expect(screen.getByText('Totals show once the whole week has loaded')).toBeOnTheScreen();
});

it('finishes refreshing the cached page when the user reaches its end', async () => {
  let title = 'Old title';
  const workout = buildWorkout();
  const olderPage = { items: [buildWorkout({ title: 'Older run' })], nextCursor: null };
  fakeApi.onGet('/workouts').reply(async ({ params }) => {
    await new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS));
    return [
      200,
      params.cursor ? olderPage : { items: [{ ...workout, title }], nextCursor: 'next' },
    ];
  });
  await renderApp();
  await advanceTimers(RESPONSE_DELAY_MS);
  title = 'New title';
  await openHistory();

  fireEvent(screen.getByText('Old title'), 'endReached');
  await advanceTimers(3 * RESPONSE_DELAY_MS);

  expect(screen.getByText('New title')).toBeOnTheScreen();
  expect(screen.getByText('Older run')).toBeOnTheScreen();
});

it('lists an unsent workout on Home before Home’s figures have ever loaded', async () => {
  failAllRequests();
  await renderScreen('ManualLog');

  await pressButton('Save workout');
  await pressButton('Back');

  expect(screen.getByRole('button', { name: /Morning run/ })).toBeOnTheScreen();
});

describe('after an offline launch, with History never visited', () => {
  beforeEach(async () => {
    stubWorkoutApi([buildManualUpload(), buildManualUpload({ type: 'cycle' })]);
    await renderApp();
    failAllRequests();
    await restartApp();
    await openHistory();
  });

  it('lists the cached workouts', () => {
    expect(screen.getByText('2 workouts · 1h 00m')).toBeOnTheScreen();
  });

  it('filters them by type', async () => {
    await pressControl('radio', 'Cycle');

    expect(screen.getByText(/^Morning/)).toHaveTextContent('Morning ride');
  });
});

describe('a workout saved offline', () => {
  beforeEach(async () => {
    stubWorkoutApi();
    await renderApp();
    failAllRequests();
    await pressButton('Log one you’ve already done');
    await pressButton('Save workout');
  });

  async function expectCountedOnce() {
    expect(screen.getByRole('button', { name: '16.5 Points today' })).toBeOnTheScreen();
    await openHistory();
    expect(screen.getByText('1 workout · 30m')).toBeOnTheScreen();
  }

  it('opens in the review at once, marked as pending', () => {
    expect(screen.getByLabelText('Effort points: 16.5')).toBeOnTheScreen();
    expect(screen.getByText('Pending')).toBeOnTheScreen();
  });

  it('appears in Home and History at once', async () => {
    await pressButton('Back');

    await expectCountedOnce();
  });

  it('counts once while the server has it and the response keeps timing out', async () => {
    stubWorkoutApi(listUploads());
    fakeApi.onPost('/workouts').timeout();

    await restartApp();

    await expectCountedOnce();
    expect(screen.getByText('Pending')).toBeOnTheScreen();
  });

  it('counts once after it has synced', async () => {
    await pressButton('Back');

    stubWorkoutApi();
    await advanceTimers(RETRY_DELAY_MS);

    await expectCountedOnce();
    expect(screen.queryByText('Pending')).not.toBeOnTheScreen();
  });

  it('stays when only its upload succeeds', async () => {
    await pressButton('Back');

    fakeApi.resetHandlers();
    fakeApi.onPost('/workouts').reply(201, buildWorkout(listUploads()[0]));
    fakeApi.onGet().networkError();
    await advanceTimers(RETRY_DELAY_MS);

    await expectCountedOnce();
    expect(screen.queryByText('Pending')).not.toBeOnTheScreen();
  });
});
