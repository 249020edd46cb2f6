import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { deviceLocation } from './deviceLocation';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));
jest.useFakeTimers();

const [, runTask] = defineTask.mock.lastCall;
const COORDS = {
  latitude: 52,
  longitude: 13,
  accuracy: 4,
  speed: 3,
  altitude: 60,
  altitudeAccuracy: 6,
};

beforeEach(() => {
  jest.clearAllMocks();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);
});

async function collectFixes(taskBody) {
  const fixes = [];
  await deviceLocation.startBackgroundUpdates((fix) => fixes.push(fix));
  await runTask(taskBody);
  return fixes;
}

function buildBatch(...coordsOverrides) {
  const locations = coordsOverrides.map((overrides, index) => ({
    timestamp: index * 1000 + 0.25,
    coords: { ...COORDS, ...overrides },
  }));
  return { data: { locations }, error: null };
}

describe('access', () => {
  it.each([
    ['granted', { granted: true, ios: { accuracy: 'full' } }],
    ['granted', { granted: true, android: { accuracy: 'fine' } }],
    ['approximate', { granted: true, ios: { accuracy: 'reduced' } }],
    ['approximate', { granted: true, android: { accuracy: 'coarse' } }],
    ['undetermined', { granted: false, canAskAgain: true, ios: { accuracy: 'reduced' } }],
    ['denied', { granted: false, canAskAgain: false }],
  ])('is %s for the permission %j', async (expectedAccess, permission) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(permission);

    expect(await deviceLocation.getAccess()).toBe(expectedAccess);
  });

  it('is servicesOff while location is off for the whole phone', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
    Location.hasServicesEnabledAsync.mockResolvedValue(false);

    expect(await deviceLocation.requestAccess()).toBe('servicesOff');
  });
});

describe('background updates', () => {
  it('requests a fix every second, without automatic pauses, in a foreground service', async () => {
    await deviceLocation.startBackgroundUpdates(jest.fn());

    expect(Location.startLocationUpdatesAsync.mock.lastCall).toMatchObject([
      'workout-location',
      {
        accuracy: Location.Accuracy.BestForNavigation,
        distanceInterval: 0,
        timeInterval: 1000,
        pausesUpdatesAutomatically: false,
        foregroundService: { notificationTitle: 'Recording your route' },
      },
    ]);
  });

  it('delivers each fix of a batch with the time of its measurement', async () => {
    expect(await collectFixes(buildBatch({}, { latitude: 53 }))).toEqual([
      { timeMs: 0, lat: 52, lon: 13, accuracyM: 4, speedMps: 3, altitudeM: 60 },
      { timeMs: 1000, lat: 53, lon: 13, accuracyM: 4, speedMps: 3, altitudeM: 60 },
    ]);
  });

  it.each([null, 0, -1])('drops a fix whose accuracy is %s', async (accuracy) => {
    expect(await collectFixes(buildBatch({ accuracy }))).toEqual([]);
  });

  it('replaces an invalid speed and altitude with null', async () => {
    const fixes = await collectFixes(buildBatch({ speed: -1, altitude: 0, altitudeAccuracy: 0 }));

    expect(fixes).toMatchObject([{ speedMps: null, altitudeM: null }]);
  });

  it('keeps running after a location error', async () => {
    jest.spyOn(console, 'warn').mockImplementation();

    await collectFixes({ data: null, error: { code: 0, message: 'Location unknown' } });

    expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  });

  it('rejects when the system refuses to start them', async () => {
    Location.startLocationUpdatesAsync.mockRejectedValueOnce(new Error('Not authorized'));

    await expect(deviceLocation.startBackgroundUpdates(jest.fn())).rejects.toThrow(
      'Not authorized',
    );
  });

  it('stops updates that arrive while no workout listens', async () => {
    await deviceLocation.stopBackgroundUpdates();
    Location.stopLocationUpdatesAsync.mockClear();

    await runTask(buildBatch({}));

    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith('workout-location');
  });

  it('does not stop an unregistered task, which the library would reject', async () => {
    Location.hasStartedLocationUpdatesAsync.mockResolvedValue(false);

    await deviceLocation.stopBackgroundUpdates();

    expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  });

  it('keeps the updates of a workout that starts during a stop', async () => {
    await Promise.all([
      deviceLocation.stopBackgroundUpdates(),
      deviceLocation.startBackgroundUpdates(jest.fn()),
    ]);

    expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  });
});

it('removes a foreground subscription that was still starting', async () => {
  const remove = jest.fn();
  Location.watchPositionAsync.mockResolvedValue({ remove });

  deviceLocation.watchForegroundFixes(jest.fn())();
  await jest.runAllTimersAsync();

  expect(remove).toHaveBeenCalledTimes(1);
});
