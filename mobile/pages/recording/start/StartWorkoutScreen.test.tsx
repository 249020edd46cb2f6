import { act, screen } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/stack';
import { fakeApi } from '@/test/fakeApi';
import { createFakeServices } from '@/test/fakeServices';
import { pressControl } from '@/test/interactions';
import { setAppState } from '@/test/platform';
import { advanceTimers, renderScreen } from '@/test/renderApp';

async function renderStartScreen({ location = {}, pedometer = {}, barometer = {} } = {}) {
  const services = createFakeServices();
  Object.assign(services.recording.location, location);
  Object.assign(services.recording.pedometer, pedometer);
  Object.assign(services.recording.barometer, barometer);
  jest.spyOn(services.recording.heartRateMonitor, 'watchStatus');
  await renderScreen('StartWorkout', undefined, { services });
  return services.recording;
}

it('does not use Bluetooth without a paired monitor', async () => {
  const { heartRateMonitor } = await renderStartScreen();

  expect(heartRateMonitor.watchStatus).not.toHaveBeenCalled();
});

it('asks for location when an outdoor workout starts, and not before', async () => {
  const { location } = await renderStartScreen({ location: { access: 'undetermined' } });
  expect(location.access).toBe('undetermined');

  await pressControl('button', 'Start run');

  expect(location).toMatchObject({ access: 'granted', hasBackgroundUpdates: true });
});

it('starts a strength workout indoors, without asking for location', async () => {
  const { location } = await renderStartScreen({ location: { access: 'undetermined' } });

  await pressControl('radio', 'Strength');
  await pressControl('button', 'Start strength workout');

  expect(location.access).toBe('undetermined');
});

it.each([
  ['denied', 'Location isn’t allowed'],
  ['approximate', 'Precise location is off'],
  ['servicesOff', 'Location is off'],
])('explains the location access %s and starts without GPS', async (access, expectedText) => {
  const { location } = await renderStartScreen({ location: { access } });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();

  await pressControl('button', 'Start run');

  expect(navigationRef.getCurrentRoute().name).toBe('LiveWorkout');
  expect(location.hasBackgroundUpdates).toBe(false);
});

it('notices location access that was granted in the system settings', async () => {
  const { location } = await renderStartScreen({ location: { access: 'denied' } });

  act(() => setAppState('background'));
  location.access = 'granted';
  act(() => setAppState('active'));

  expect(await screen.findByText('Finding GPS…')).toBeOnTheScreen();
});

it.each([
  [25, 'GPS ready'],
  [26, 'Weak GPS signal'],
])('shows an accuracy of %i m as "%s"', async (accuracyM, expectedText) => {
  const { location } = await renderStartScreen();

  act(() => location.emitFix({ accuracyM }));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('says what an indoor run lacks on a phone without a step counter', async () => {
  await renderStartScreen({ pedometer: { access: 'unavailable' } });

  await pressControl('radio', 'Indoor');

  expect(screen.getByText('You can still start, without steps and distance')).toBeOnTheScreen();
});

describe('an outdoor ride', () => {
  async function chooseRide(barometer) {
    const sensors = await renderStartScreen({ pedometer: { access: 'undetermined' }, barometer });
    await pressControl('radio', 'Cycle');
    return sensors;
  }

  it('gives the reason for motion access where the barometer needs it', async () => {
    await chooseRide({ needsMotionAccess: true });

    expect(screen.getByText('To measure your climb precisely')).toBeOnTheScreen();
  });

  it.each([
    { needsMotionAccess: true, expectedAccess: 'granted' },
    { needsMotionAccess: false, expectedAccess: 'undetermined' },
  ])(
    'starts with motion access $expectedAccess if needsMotionAccess is $needsMotionAccess',
    async ({ needsMotionAccess, expectedAccess }) => {
      const { pedometer } = await chooseRide({ needsMotionAccess });

      await pressControl('button', 'Start ride');

      expect(pedometer.access).toBe(expectedAccess);
    },
  );
});

it('starts a plan at the chosen step', async () => {
  const step = { durationSec: 60, reps: null, targetLow: 50, targetHigh: 60 };
  const steps = ['Warm-up', 'Tempo'].map((name) => ({ ...step, id: name, name }));
  fakeApi
    .onGet('/plans')
    .reply(200, { items: [{ id: 'plan', title: '10K', steps }], nextCursor: null });
  await renderStartScreen();

  await pressControl('button', /^Follow a plan/);
  await pressControl('button', /^10K/);
  await pressControl('button', /^Warm-up/);
  await pressControl('button', /^Tempo/);
  await pressControl('button', 'Start run');

  expect(navigationRef.getCurrentRoute().name).toBe('LiveWorkout');
  expect(screen.getByText(/^Tempo/)).toBeOnTheScreen();
});

it('opens the workout in progress instead of starting another', async () => {
  await renderStartScreen();
  await pressControl('button', 'Start run');
  act(() => navigationRef.goBack());

  act(() => navigationRef.navigate('StartWorkout'));
  await advanceTimers();

  expect(navigationRef.getCurrentRoute().name).toBe('LiveWorkout');
});
