import { buildUser } from '@exerta/domain/test/builders';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, render, screen } from '@testing-library/react-native';

import { createApp } from '@/App';
import { navigationRef } from '@/navigation/stack';
import { SESSION_STORAGE_KEY } from '@/store/SessionManager';

import { fakeApi } from './fakeApi';
import { createFakeServices } from './fakeServices';

configure({ asyncUtilTimeout: 5000 });

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));
afterEach(() => jest.clearAllTimers());

/** Runs the timers of the next `durationMs`, and the promises and renders that they cause. */
export function advanceTimers(durationMs = 50) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app on fake services. `user` overrides the signed-in user; null signs out. */
export async function renderApp({ user = {}, services = createFakeServices() } = {}) {
  if (user) {
    const session = { token: 'token', user: buildUser({ timeZone: process.env.TZ, ...user }) };
    await AsyncStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session));
    fakeApi.onGet('/me').reply(200, session.user);
  }
  const App = createApp(services);
  render(<App />);
  await advanceTimers();
  await advanceTimers();
  return services;
}

/** Renders the app and navigates to the screen `name`. */
export async function renderScreen(name, params?, options?) {
  const services = await renderApp(options);
  act(() => navigationRef.navigate(name, params));
  await advanceTimers();
  return services;
}

/** Ends the process after its pending writes, and launches the app on what it stored. */
export async function restartApp(services = createFakeServices()) {
  await advanceTimers(2000);
  screen.unmount();
  jest.clearAllTimers();
  return renderApp({ user: null, services });
}
