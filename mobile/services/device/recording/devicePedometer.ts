import { SECOND_MS } from '@exerta/domain/clock';
import { Pedometer as ExpoPedometer } from 'expo-sensors';
import { AppState, Platform } from 'react-native';

import { getPermissionAccess } from './permissions';
import type { Pedometer } from '../../motionSensors';
import type { Unsubscribe } from '../../subscription';

const BACKGROUND_POLL_INTERVAL_MS = 3 * SECOND_MS;
/** Android allows a step counter 10 s of latency. */
const RESUME_TIMEOUT_MS = 15 * SECOND_MS;

type StepCountListener = (stepCount: number) => void;

export const devicePedometer: Pedometer = {
  async getAccess() {
    if (!(await ExpoPedometer.isAvailableAsync())) return 'unavailable';
    return getPermissionAccess(await ExpoPedometer.getPermissionsAsync());
  },

  async requestAccess() {
    if (!(await ExpoPedometer.isAvailableAsync())) return 'unavailable';
    return getPermissionAccess(await ExpoPedometer.requestPermissionsAsync());
  },

  watchSteps(listener) {
    const watchStepCount = Platform.OS === 'ios' ? watchIosStepCount : watchAndroidStepCount;
    let highestStepCount = -1;
    return watchStepCount((stepCount) => {
      if (stepCount <= highestStepCount) return;
      highestStepCount = stepCount;
      listener({ timeMs: Date.now(), stepCount });
    });
  },
};

/** The library stops its events in the background (PedometerModule.swift), but queries still work. */
function watchIosStepCount(listener: StepCountListener): Unsubscribe {
  const startDate = new Date();
  let isWatching = true;

  async function pollStepCount(): Promise<void> {
    if (AppState.currentState === 'active') return;
    // The query rejects without permission.
    const result = await ExpoPedometer.getStepCountAsync(startDate, new Date()).catch(() => null);
    if (result && isWatching) listener(result.steps);
  }

  const subscription = ExpoPedometer.watchStepCount(({ steps }) => listener(steps));
  const pollTimer = setInterval(pollStepCount, BACKGROUND_POLL_INTERVAL_MS);
  return () => {
    isWatching = false;
    subscription.remove();
    clearInterval(pollTimer);
  };
}

/**
 * A subscription pauses in the background and reports the missed steps as soon as the app returns;
 * a new one would lose them. It is replaced only if it stays silent then, which means that the app
 * was swiped away and the library ended it (SensorProxy.kt).
 */
function watchAndroidStepCount(listener: StepCountListener): Unsubscribe {
  let stepCount = 0;
  let resumeTimer: ReturnType<typeof setTimeout> | undefined;

  function subscribeToCounter(): ExpoPedometer.Subscription {
    const initialStepCount = stepCount;
    return ExpoPedometer.watchStepCount(({ steps }) => {
      clearTimeout(resumeTimer);
      // Each subscription reports 1 before any step is taken (PedometerModule.kt).
      stepCount = initialStepCount + steps - 1;
      listener(stepCount);
    });
  }

  let counterSubscription = subscribeToCounter();
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    clearTimeout(resumeTimer);
    if (state !== 'active') return;
    resumeTimer = setTimeout(() => {
      counterSubscription.remove();
      counterSubscription = subscribeToCounter();
    }, RESUME_TIMEOUT_MS);
  });

  return () => {
    clearTimeout(resumeTimer);
    counterSubscription.remove();
    appStateSubscription.remove();
  };
}
