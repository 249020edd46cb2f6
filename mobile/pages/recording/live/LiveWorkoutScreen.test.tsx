import { SECOND_MS } from '@exerta/domain/clock';
import { TEST_USER_ID } from '@exerta/domain/test/builders';
import { buildCoordinate } from '@exerta/domain/test/recordingBuilders';
import { act, screen } from '@testing-library/react-native';

import * as textModule from '@/components/ui/Text';
import { navigationRef } from '@/navigation/stack';
import { AccountStorage } from '@/store/AccountStorage';
import { fakeApi } from '@/test/fakeApi';
import { FAKE_MONITOR_DEVICE } from '@/test/FakeHeartRateMonitor';
import { pressButton } from '@/test/interactions';
import { advanceTimers, renderScreen, restartApp } from '@/test/renderApp';

// Every screen consists of texts, so their renders show which parts of the app re-render.
jest.mock('@/components/ui/Text', () => ({
  Text: jest.fn(jest.requireActual('@/components/ui/Text').Text),
}));

async function startWorkout({ type = 'run', pairedMonitor = FAKE_MONITOR_DEVICE, user = {} } = {}) {
  await new AccountStorage(TEST_USER_ID).writeJson('settings', {
    pairedMonitor,
    lastActivity: { type, indoor: false },
  });
  fakeApi.onPost('/workouts').networkError();
  const services = await renderScreen('StartWorkout', undefined, { user });
  await pressButton(/^Start (run|ride)$/);
  return services;
}

/** Emits 124 bpm and 5 m/s. */
function recordSeconds({ clock, recording }, secondCount) {
  return act(async () => {
    for (let second = 1; second <= secondCount; second += 1) {
      clock.advanceTime(SECOND_MS);
      recording.location.emitFix(buildCoordinate(second * 5));
      recording.heartRateMonitor.emitHeartRate(124);
    }
  });
}

function readUpload() {
  return JSON.parse(fakeApi.history.post.find(({ url }) => url === '/workouts').data);
}

function listRouteNames() {
  return navigationRef.getRootState().routes.map(({ name }) => name);
}

async function listTextsRenderedInOneSecond(services) {
  const textSpy = jest.mocked(textModule.Text).mockClear();
  await recordSeconds(services, 1);
  return textSpy.mock.calls.map(([{ children }]) => children);
}

it('shows speed in the user’s units on a ride', async () => {
  const services = await startWorkout({ type: 'cycle', user: { units: 'imperial' } });

  await recordSeconds(services, 20);

  expect(screen.getByLabelText('Speed: 11.2 mph')).toBeOnTheScreen();
});

it('loses no time to an accidental tap on Finish', async () => {
  const services = await startWorkout();
  await recordSeconds(services, 61);

  await pressButton('Finish');
  await recordSeconds(services, 30);
  await pressButton('Keep going');

  expect(screen.getByLabelText('Time: 1:31, lap 1')).toBeOnTheScreen();
});

it('resumes a paused workout that is too short on Keep going', async () => {
  await recordSeconds(await startWorkout(), 40);
  await pressButton('Pause');

  await pressButton('Finish');
  await pressButton('Keep going');

  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

it('speaks no further prompts after audio is turned off', async () => {
  const services = await startWorkout();
  await recordSeconds(services, 300);

  await pressButton('Turn audio off');
  await recordSeconds(services, 300);

  expect(services.recording.speech.spokenTexts).toEqual([expect.stringMatching(/^5 minutes\./)]);
});

it('asks for an estimate when no heart rate was recorded', async () => {
  const services = await startWorkout({ pairedMonitor: null });
  await recordSeconds(services, 61);

  await pressButton('Finish');
  await pressButton('Increase effort');
  await pressButton('Save with estimate');

  expect(readUpload()).toMatchObject({ source: 'gps', estimatedEffort: 56, distanceM: 300 });
});

it('reports a failed save, and saves on the next attempt', async () => {
  const services = await startWorkout();
  await recordSeconds(services, 61);
  const writeSpy = jest.spyOn(AccountStorage.prototype, 'writeJson').mockRejectedValue(new Error());

  await pressButton('Finish');
  await pressButton('Finish and save');
  writeSpy.mockRestore();
  expect(screen.getByText(/Your workout is still here/)).toBeOnTheScreen();

  await pressButton('Finish');
  expect(listRouteNames()).toEqual(['Tabs', 'WorkoutReview']);
});

it('opens the review above the tabs when the user goes back during the save', async () => {
  const services = await startWorkout();
  await recordSeconds(services, 61);
  services.recording.backgroundExecution.stopService = () =>
    new Promise((resolve) => setTimeout(resolve, SECOND_MS));
  await pressButton('Finish');
  await pressButton('Finish and save');

  act(() => navigationRef.goBack());
  await advanceTimers(SECOND_MS);

  expect(listRouteNames()).toEqual(['Tabs', 'WorkoutReview']);
});

it('discards a recovered workout only after a confirmation', async () => {
  await recordSeconds(await startWorkout(), 61);
  await restartApp();

  await pressButton('Discard');
  await pressButton('Discard workout');
  await restartApp();

  expect(screen.queryByText('Unfinished workout')).not.toBeOnTheScreen();
});

it('re-renders only the minimized bar after Back', async () => {
  const services = await startWorkout();
  act(() => navigationRef.goBack());
  await advanceTimers();

  const texts = await listTextsRenderedInOneSecond(services);

  expect(texts).toEqual([50, 'Outdoor run', '0:01 · 0.00 km']);
});

it('does not re-render Home under the live screen', async () => {
  const services = await startWorkout();

  const texts = await listTextsRenderedInOneSecond(services);

  expect(texts).toContain('Zone 2 · Steady');
  expect(texts).not.toContain('Back to workout');
  expect(texts).not.toContain('Home');
});
