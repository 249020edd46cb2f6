import { DAY_MS, SECOND_MS, type Clock } from '@exerta/domain/clock';
import { getApiBaseUrl } from '@exerta/mobile/constants/appConfig';
import type { Unsubscribe } from '@exerta/mobile/services/subscription';
import { focusManager } from '@tanstack/react-query';
import { create as createAxios } from 'axios';
import { createStore } from 'zustand/vanilla';

import type { DevState } from '../devState';

export const devApi = createAxios({ baseURL: `${getApiBaseUrl()}/dev` });
export const networkStore = createStore(() => ({ isOffline: false }));

const secondListeners = new Set<() => void>();
let clockOffsetMs = 0;

export const simulatedClock: Clock = { now: () => Date.now() + clockOffsetMs };

export async function loadDevState(): Promise<void> {
  const { data } = await devApi.get<DevState>('/state');
  clockOffsetMs = data.clockOffsetMs;
  networkStore.setState({ isOffline: data.isOffline });
}

/** Calls `listener` for every second of `simulatedClock`, including those that it skips. */
export function subscribeToSimulatedSeconds(listener: () => void): Unsubscribe {
  const timer = setInterval(listener, SECOND_MS);
  secondListeners.add(listener);
  return () => {
    clearInterval(timer);
    secondListeners.delete(listener);
  };
}

/** Advances the server's clock and then the app's, so that no upload appears to be in the future. */
export async function advanceClocks(durationMs: number): Promise<void> {
  const targetOffsetMs = clockOffsetMs + durationMs;
  await devApi.patch('/state', { clockOffsetMs: targetOffsetMs });

  // No recording lasts longer than a day, so later seconds need no sensor events.
  const secondCount = Math.floor(Math.min(durationMs, DAY_MS) / SECOND_MS);
  for (let second = 0; second < secondCount; second += 1) {
    clockOffsetMs += SECOND_MS;
    secondListeners.forEach((listener) => listener());
  }
  clockOffsetMs = targetOffsetMs;

  // Queries refetch as they do when the user returns to the app after that much time.
  focusManager.onFocus();
}

export async function setOffline(isOffline: boolean): Promise<void> {
  await devApi.patch('/state', { isOffline });
  networkStore.setState({ isOffline });
}
