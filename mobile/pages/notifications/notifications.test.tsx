import { buildUser, buildWorkout } from '@exerta/domain/test/builders';
import { act, screen } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/stack';
import { fakeApi, stubRecentWorkouts } from '@/test/fakeApi';
import { createFakeServices } from '@/test/fakeServices';
import { pressButton } from '@/test/interactions';
import { advanceTimers, renderApp, renderScreen, restartApp } from '@/test/renderApp';

function createServices(notifierState) {
  const services = createFakeServices();
  Object.assign(services.notifier, notifierState);
  return services;
}

function listUserUpdates() {
  return fakeApi.history.patch.map((request) => JSON.parse(request.data));
}

beforeEach(() => {
  const user = buildUser({ timeZone: process.env.TZ });
  fakeApi.onPatch('/me').reply(({ data }) => [200, { ...user, ...JSON.parse(data) }]);
});

it('does not ask for permission before the first workout', async () => {
  const { notifier } = await renderApp();

  expect(screen.queryByRole('button', { name: 'Notify me' })).not.toBeOnTheScreen();
  expect(notifier.permission).toBe('undetermined');
});

it('sends the token once the user accepts the card on Home', async () => {
  stubRecentWorkouts([buildWorkout()]);
  await renderApp();
  await screen.findByText('Notify me');

  await pressButton('Notify me');
  await advanceTimers();

  expect(listUserUpdates()).toEqual([{ pushToken: 'ios:a1b2' }]);
});

it('does not show a dismissed card after a restart', async () => {
  stubRecentWorkouts([buildWorkout()]);
  await renderApp();
  await screen.findByText('Not now');
  await pressButton('Not now');

  await restartApp();

  expect(screen.queryByRole('button', { name: 'Notify me' })).not.toBeOnTheScreen();
});

it.each([
  ['ios:old', [{ pushToken: 'ios:a1b2' }]],
  ['ios:a1b2', []],
])('at a launch with the stored token %s sends %j', async (pushToken, expectedUpdates) => {
  await renderApp({ user: { pushToken }, services: createServices({ permission: 'granted' }) });
  await advanceTimers();

  expect(listUserUpdates()).toEqual(expectedUpdates);
});

it('turns notifications on from Settings', async () => {
  await renderScreen('Settings');

  await pressButton(/^Notifications/);

  expect(await screen.findByText('On for weekly reports and nudges')).toBeOnTheScreen();
});

it('opens the phone’s settings when the permission is denied', async () => {
  const services = createServices({ permission: 'denied' });
  await renderScreen('Settings', undefined, { services });

  await pressButton(/^Notifications/);

  expect(services.recording.openedSettingsPages).toEqual(['app']);
});

it('opens the report whose push launched the app', async () => {
  const launchData = { kind: 'insight', weekStart: '2026-12-28' };

  await renderApp({ services: createServices({ launchData }) });

  expect(navigationRef.getRootState().routes).toMatchObject([
    { name: 'Tabs' },
    { name: 'InsightReport', params: { weekStart: '2026-12-28' } },
  ]);
});

it('opens Start workout for a tapped nudge', async () => {
  const { notifier } = await renderApp();

  act(() => notifier.tapPush({ kind: 'nudge' }));
  await advanceTimers();

  expect(navigationRef.getCurrentRoute().name).toBe('StartWorkout');
});

it('refreshes the screen when a push arrives', async () => {
  const { notifier } = await renderApp();
  stubRecentWorkouts([buildWorkout()]);

  act(() => notifier.receivePush({ kind: 'nudge' }));
  await advanceTimers();

  expect(screen.getByRole('button', { name: '24.0 Points today' })).toBeOnTheScreen();
});
