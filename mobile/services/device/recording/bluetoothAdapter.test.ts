import { PermissionsAndroid, Platform } from 'react-native';

import { createFakeBluetooth } from '@/test/fakeBluetooth';
import { describePlatform, setAppState } from '@/test/platform';

import { getBleManager, requestBluetoothAccess, watchBluetoothStatus } from './bluetoothAdapter';

jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual('react-native-ble-plx'),
  BleManager: jest.fn(),
}));
jest.useFakeTimers();

let bluetooth;

beforeEach(() => {
  bluetooth = createFakeBluetooth();
  Object.assign(getBleManager(), bluetooth.manager);
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
});

async function collectStatuses() {
  const statuses = [];
  watchBluetoothStatus((status) => statuses.push(status));
  await jest.runAllTimersAsync();
  return statuses;
}

it.each([
  ['PoweredOn', ['ready']],
  ['PoweredOff', ['off']],
  ['Unauthorized', ['denied']],
  ['Unsupported', ['unsupported']],
  ['Unknown', []],
])('reports the adapter state %s as %j', async (state, expectedStatuses) => {
  bluetooth.setAdapterState(state);

  expect(await collectStatuses()).toEqual(expectedStatuses);
});

it('does not repeat an unchanged status when the user returns to the app', async () => {
  const statuses = await collectStatuses();

  setAppState('active');
  await jest.runAllTimersAsync();

  expect(statuses).toEqual(['ready']);
});

it('reports nothing after the subscription has ended', async () => {
  const listener = jest.fn();

  watchBluetoothStatus(listener)();
  await jest.runAllTimersAsync();

  expect(listener).not.toHaveBeenCalled();
});

describePlatform('android', () => {
  it.each([
    [30, ['android.permission.ACCESS_FINE_LOCATION']],
    [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
  ])('requests the permissions of API level %i', async (apiLevel, expectedPermissions) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({});

    await requestBluetoothAccess();

    expect(PermissionsAndroid.requestMultiple).toHaveBeenLastCalledWith(expectedPermissions);
  });

  it('notices a permission that was granted in the system settings', async () => {
    PermissionsAndroid.check.mockResolvedValue(false);
    const statuses = await collectStatuses();

    PermissionsAndroid.check.mockResolvedValue(true);
    setAppState('active');
    await jest.runAllTimersAsync();

    expect(statuses).toEqual(['denied', 'ready']);
  });
});
