import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { deviceNotifier } from './deviceNotifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const library = jest.mocked(Notifications);

function buildNotification(data) {
  return { request: { content: { data } } };
}

function stubLaunchTap(data) {
  library.getLastNotificationResponse.mockReturnValue({ notification: buildNotification(data) });
  library.clearLastNotificationResponse.mockImplementation(() =>
    library.getLastNotificationResponse.mockReturnValue(null),
  );
}

beforeEach(() => {
  jest.resetAllMocks();
  library.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  library.requestPermissionsAsync.mockResolvedValue({ granted: true });
  library.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'a1b2' });
});

it.each([
  ['granted', { granted: true, canAskAgain: true }],
  ['undetermined', { granted: false, canAskAgain: true }],
  ['denied', { granted: false, canAskAgain: false }],
])('reports the permission as %s', async (expectedPermission, response) => {
  library.getPermissionsAsync.mockResolvedValue(response);

  expect(await deviceNotifier.getPermission()).toBe(expectedPermission);
});

it('prefixes the token with the platform', async () => {
  const expectedToken = Platform.select({ ios: 'ios:a1b2', android: 'android:a1b2' });

  expect(await deviceNotifier.register()).toBe(expectedToken);
});

it('creates the default channel on Android only', async () => {
  await deviceNotifier.register();

  const channelIds = library.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  expect(channelIds).toEqual(Platform.select({ ios: [], android: ['default'] }));
});

it('does not ask for a permission that is granted', async () => {
  library.getPermissionsAsync.mockResolvedValue({ granted: true });

  await deviceNotifier.register();

  expect(library.requestPermissionsAsync).not.toHaveBeenCalled();
});

it('returns no token when the user refuses', async () => {
  library.requestPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await deviceNotifier.register()).toBeNull();
});

it('returns no token when the push service is unavailable', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  library.getDevicePushTokenAsync.mockRejectedValue(new Error('SERVICE_NOT_AVAILABLE'));

  expect(await deviceNotifier.register()).toBeNull();
});

it('forwards the data of an arriving push', () => {
  const listener = jest.fn();
  deviceNotifier.onReceive(listener);
  const [emitNotification] = library.addNotificationReceivedListener.mock.lastCall;

  emitNotification(buildNotification({ kind: 'nudge' }));

  expect(listener.mock.calls).toEqual([[{ kind: 'nudge' }]]);
});

it('forwards the data of a push tapped while the app runs', () => {
  const listener = jest.fn();
  deviceNotifier.onTap(listener);
  const [emitResponse] = library.addNotificationResponseReceivedListener.mock.lastCall;

  emitResponse({ notification: buildNotification({ kind: 'nudge' }) });

  expect(listener.mock.calls).toEqual([[{ kind: 'nudge' }]]);
});

it('forwards the tap that launched the app to the first subscription only', () => {
  stubLaunchTap({ kind: 'insight', weekStart: '2027-01-04' });
  const listener = jest.fn();

  deviceNotifier.onTap(listener);
  deviceNotifier.onTap(listener);

  expect(listener.mock.calls).toEqual([[{ kind: 'insight', weekStart: '2027-01-04' }]]);
});

it('ignores a tap on a notification without push data', () => {
  stubLaunchTap({});
  const listener = jest.fn();

  deviceNotifier.onTap(listener);

  expect(listener).not.toHaveBeenCalled();
});
