import type { LocationFix, LocationProvider } from '@exerta/mobile/services/locationProvider';
import type { Unsubscribe } from '@exerta/mobile/services/subscription';

import { sensorStore } from './sensorStore';
import { subscribeToWorkout } from './simulatedWorkout';

let stopUpdates: Unsubscribe | undefined;

export const simulatedLocation: LocationProvider = {
  getAccess: async () => sensorStore.getState().locationAccess,

  async requestAccess() {
    if (sensorStore.getState().locationAccess === 'undetermined') {
      sensorStore.setState({ locationAccess: 'granted' });
    }
    return sensorStore.getState().locationAccess;
  },

  watchForegroundFixes: watchFixes,

  async startBackgroundUpdates(listener) {
    stopUpdates?.();
    stopUpdates = watchFixes(listener);
  },

  stopBackgroundUpdates: async () => stopUpdates?.(),
};

function watchFixes(listener: (fix: LocationFix) => void): Unsubscribe {
  return subscribeToWorkout(({ lat = null, lon = null, altM = null }, timeMs) => {
    const hasAccess = sensorStore.getState().locationAccess === 'granted';
    if (!hasAccess || lat === null || lon === null) return;
    listener({ timeMs, lat, lon, accuracyM: 5, speedMps: null, altitudeM: altM });
  });
}
