import { act, screen } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/stack';
import { fakeApi } from '@/test/fakeApi';
import { failAllRequests, stubWorkoutApi } from '@/test/fakeWorkoutApi';
import { fillField, pressButton } from '@/test/interactions';
import { advanceTimers, renderApp, renderScreen } from '@/test/renderApp';

describe('the offline banner', () => {
  let network;

  beforeEach(async () => {
    ({ network } = await renderApp());
  });

  async function setConnected(isConnected) {
    act(() => network.setConnected(isConnected));
    await advanceTimers();
  }

  it('clears by itself after a request failed on a screen that is now closed', async () => {
    fakeApi.onGet('/workouts/missing').networkError();
    act(() => navigationRef.navigate('SharedWorkout', { workoutId: 'missing', authorName: 'Jo' }));
    await advanceTimers();
    await pressButton('Back');
    expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();

    await advanceTimers(16_000);

    expect(screen.queryByText(/You’re offline/)).not.toBeOnTheScreen();
  });

  it('stays after the phone reconnects until the server answers', async () => {
    await setConnected(false);
    fakeApi.resetHandlers();
    fakeApi.onAny().reply(() => new Promise(() => {}));

    await setConnected(true);

    expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  });

  it('causes no request when the phone reports an unchanged connection', async () => {
    fakeApi.resetHistory();

    await setConnected(true);

    expect(fakeApi.history.get).toHaveLength(0);
  });
});

describe('a workout that the server refused', () => {
  beforeEach(async () => {
    fakeApi.onPost('/workouts').reply(400, { code: 'invalid', message: 'Check the start time.' });
    await renderScreen('ManualLog');
    await pressButton('Save workout');
  });

  it('syncs on Retry', async () => {
    await pressButton('View');
    stubWorkoutApi();

    await pressButton('Retry');

    expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
  });

  it('warns that discarding it removes the only copy', async () => {
    await pressButton('View');

    await pressButton('Discard');

    expect(screen.getByText(/“Morning run” is only on this phone/)).toBeOnTheScreen();
  });

  it('shows that its edit waits for it', async () => {
    failAllRequests();
    await pressButton(/Add notes/);
    await fillField('Notes', 'Heavy legs');
    await pressButton('Save changes');

    await pressButton('View');

    expect(screen.getByText('Waiting for an earlier change')).toBeOnTheScreen();
  });
});
