import { PermissionsAndroid, Platform, type Permission } from 'react-native';
import { BleManager, State } from 'react-native-ble-plx';

import { subscribeToForeground } from '../../appState';
import type { BluetoothStatus } from '../../heartRateMonitor';
import type { Unsubscribe } from '../../subscription';

const ANDROID_12_API_LEVEL = 31;

/** `Unknown` and `Resetting` are transient, so they have no status. */
const STATUS_BY_STATE: Partial<Record<State, BluetoothStatus>> = {
  [State.PoweredOn]: 'ready',
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'denied',
  [State.Unsupported]: 'unsupported',
};

let bleManager: BleManager | undefined;

/** Creates the manager on first use, because creating it shows the permission prompt on iOS. */
export function getBleManager(): BleManager {
  bleManager ??= new BleManager();
  return bleManager;
}

export async function requestBluetoothAccess(): Promise<void> {
  if (Platform.OS === 'android') await PermissionsAndroid.requestMultiple(getAndroidPermissions());
  getBleManager();
}

export function watchBluetoothStatus(listener: (status: BluetoothStatus) => void): Unsubscribe {
  let isWatching = true;
  let previousStatus: BluetoothStatus | undefined;

  async function refreshStatus(): Promise<void> {
    const status = await readStatus();
    if (!isWatching || status === undefined || status === previousStatus) return;
    previousStatus = status;
    listener(status);
  }

  const stateSubscription = getBleManager().onStateChange(refreshStatus, true);
  // Android sends no event when a permission is granted in the system settings.
  const unsubscribeFromForeground = subscribeToForeground(refreshStatus);
  return () => {
    isWatching = false;
    stateSubscription.remove();
    unsubscribeFromForeground();
  };
}

async function readStatus(): Promise<BluetoothStatus | undefined> {
  // Android reports `PoweredOn` even without permission.
  if (Platform.OS === 'android') {
    const grants = await Promise.all(
      getAndroidPermissions().map((permission) => PermissionsAndroid.check(permission)),
    );
    if (grants.includes(false)) return 'denied';
  }
  return STATUS_BY_STATE[await getBleManager().state()];
}

function getAndroidPermissions(): Permission[] {
  return Number(Platform.Version) >= ANDROID_12_API_LEVEL
    ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
    : ['android.permission.ACCESS_FINE_LOCATION'];
}
