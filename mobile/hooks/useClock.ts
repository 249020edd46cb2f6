import { MINUTE_MS, SECOND_MS } from '@exerta/domain/clock';
import type { LocalDate } from '@exerta/domain/localDate';
import { useSyncExternalStore } from 'react';

import { getDeviceDate } from '@/helper/dates';
import type { Unsubscribe } from '@/services/subscription';

import { useServices } from './useRuntime';

/** Returns the start of the current minute in epoch milliseconds, and re-renders when it changes. */
export function useCurrentMinute(): number {
  const { clock } = useServices();
  return useSyncExternalStore(
    subscribeToSeconds,
    () => Math.floor(clock.now() / MINUTE_MS) * MINUTE_MS,
  );
}

/** Returns the phone's date, and re-renders at midnight. */
export function useToday(): LocalDate {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToSeconds, () => getDeviceDate(clock.now()));
}

function subscribeToSeconds(listener: () => void): Unsubscribe {
  const timer = setInterval(listener, SECOND_MS);
  return () => clearInterval(timer);
}
