import { SECOND_MS } from '@exerta/domain/clock';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { getPermissionAccess } from './permissions';
import type { LocationAccess, LocationFix, LocationProvider } from '../../locationProvider';

const TASK_NAME = 'workout-location';

// Without `distanceInterval`, Android can wait for up to 100 m between fixes.
const FIX_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  distanceInterval: 0,
  timeInterval: SECOND_MS,
};

const BACKGROUND_OPTIONS: Location.LocationTaskOptions = {
  ...FIX_OPTIONS,
  activityType: Location.ActivityType.Fitness,
  // The default is true (EXLocationTaskConsumer.m), and iOS does not resume paused updates.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  // With this service, Android needs no background location permission.
  foregroundService: {
    notificationTitle: 'Recording your route',
    notificationBody: 'Exerta uses GPS until you finish your workout.',
  },
};

let backgroundListener: ((fix: LocationFix) => void) | null = null;

// The system can launch the app for this task without any screen, so it is defined on import.
defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
  // Without a listener, the updates belong to a process that was killed.
  if (!backgroundListener) return stopBackgroundUpdates();
  if (error) return console.warn(error.message);
  for (const location of data.locations) deliverFix(location, backgroundListener);
});

export const deviceLocation: LocationProvider = {
  getAccess: async () => getLocationAccess(await Location.getForegroundPermissionsAsync()),

  requestAccess: async () => getLocationAccess(await Location.requestForegroundPermissionsAsync()),

  watchForegroundFixes(listener) {
    const pendingSubscription = Location.watchPositionAsync(
      // The dialog asks for Google's network location, which GPS fixes do not need.
      { ...FIX_OPTIONS, mayShowUserSettingsDialog: false },
      (location) => deliverFix(location, listener),
    ).catch(console.warn);
    return () => void pendingSubscription.then((subscription) => subscription?.remove());
  },

  async startBackgroundUpdates(listener) {
    backgroundListener = listener;
    await Location.startLocationUpdatesAsync(TASK_NAME, BACKGROUND_OPTIONS);
  },

  stopBackgroundUpdates,
};

async function stopBackgroundUpdates(): Promise<void> {
  backgroundListener = null;
  const hasStarted = await Location.hasStartedLocationUpdatesAsync(TASK_NAME);
  // A workout may have started in the meantime.
  if (hasStarted && !backgroundListener) await Location.stopLocationUpdatesAsync(TASK_NAME);
}

async function getLocationAccess(
  permission: Location.LocationPermissionResponse,
): Promise<LocationAccess> {
  if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
  const isApproximate =
    permission.ios?.accuracy === 'reduced' || permission.android?.accuracy === 'coarse';
  return permission.granted && isApproximate ? 'approximate' : getPermissionAccess(permission);
}

/** The library passes on the platforms' markers for an invalid value: null, 0 or a negative number. */
function deliverFix(
  { timestamp, coords }: Location.LocationObject,
  listener: (fix: LocationFix) => void,
): void {
  const { latitude, longitude, accuracy, speed, altitude, altitudeAccuracy } = coords;
  if (accuracy === null || accuracy <= 0) return;
  listener({
    timeMs: Math.round(timestamp),
    lat: latitude,
    lon: longitude,
    accuracyM: accuracy,
    speedMps: speed !== null && speed >= 0 ? speed : null,
    altitudeM: altitudeAccuracy !== null && altitudeAccuracy > 0 ? altitude : null,
  });
}
