import { SECOND_MS } from '@exerta/domain/clock';
import type { Characteristic, ConnectionOptions, Subscription } from 'react-native-ble-plx';

import { getBleManager } from './bluetoothAdapter';
import { parseHeartRateMeasurement } from './heartRateMeasurement';
import { DISCONNECTED, type MonitorListener } from '../../heartRateMonitor';
import type { Unsubscribe } from '../../subscription';

export const HEART_RATE_SERVICE = '180D';
const HEART_RATE_MEASUREMENT = '2A37';
const BATTERY_SERVICE = '180F';
const BATTERY_LEVEL = '2A19';

const MIN_ATTEMPT_INTERVAL_MS = 2 * SECOND_MS;

/** On Android, much faster than `autoConnect` when the monitor is in range. */
const DIRECT_CONNECTION: ConnectionOptions = { timeout: 5 * SECOND_MS };
/** The system completes it whenever the monitor returns, even while the app is suspended. */
const PENDING_CONNECTION: ConnectionOptions = { autoConnect: true };

/** Connects to `deviceId`, and again after every failure or disconnection. */
export function maintainConnection(deviceId: string, listener: MonitorListener): Unsubscribe {
  const controller = new AbortController();
  const { signal } = controller;

  async function runAttempts(): Promise<void> {
    let options = DIRECT_CONNECTION;
    while (!signal.aborted) {
      // Measured from the attempt's start, so a lost connection is retried before iOS suspends the app.
      const minimumInterval = new Promise((resolve) =>
        setTimeout(resolve, MIN_ATTEMPT_INTERVAL_MS),
      );
      try {
        await getBleManager().connectToDevice(deviceId, options);
        await getBleManager().discoverAllServicesAndCharacteristicsForDevice(deviceId);
        await receiveUntilDisconnected(deviceId, listener, signal);
      } catch {
        // A failed discovery or subscription leaves the monitor connected.
        await cancelConnection(deviceId);
      }
      await minimumInterval;
      options = PENDING_CONNECTION;
    }
  }

  void runAttempts();
  return () => {
    controller.abort();
    void cancelConnection(deviceId);
  };
}

/** Resolves on disconnection or when `signal` aborts, and rejects if the notifications fail. */
async function receiveUntilDisconnected(
  deviceId: string,
  listener: MonitorListener,
  signal: AbortSignal,
): Promise<void> {
  if (signal.aborted) return cancelConnection(deviceId);

  let isConnected = true;
  listener.onConnectionChange({ isConnected, batteryPct: null });
  void readBatteryPct(deviceId).then((batteryPct) => {
    if (isConnected) listener.onConnectionChange({ isConnected, batteryPct });
  });

  const subscriptions: Subscription[] = [];
  try {
    await new Promise((resolve, reject) => {
      signal.onabort = resolve;
      subscriptions.push(
        getBleManager().onDeviceDisconnected(deviceId, resolve),
        subscribeToMeasurements(deviceId, listener.onReading, reject),
      );
    });
  } finally {
    isConnected = false;
    subscriptions.forEach((subscription) => subscription.remove());
    listener.onConnectionChange(DISCONNECTED);
  }
}

function subscribeToMeasurements(
  deviceId: string,
  onReading: MonitorListener['onReading'],
  onError: (error: Error) => void,
): Subscription {
  return getBleManager().monitorCharacteristicForDevice(
    deviceId,
    HEART_RATE_SERVICE,
    HEART_RATE_MEASUREMENT,
    (error, characteristic) => {
      if (error) return onError(error);
      const hr = parseHeartRateMeasurement(decodeValue(characteristic));
      if (hr !== null) onReading({ timeMs: Date.now(), hr });
    },
  );
}

async function readBatteryPct(deviceId: string): Promise<number | null> {
  const characteristic = await getBleManager()
    .readCharacteristicForDevice(deviceId, BATTERY_SERVICE, BATTERY_LEVEL)
    // The battery service is optional.
    .catch(() => null);
  const [batteryPct] = decodeValue(characteristic);
  return batteryPct !== undefined && batteryPct <= 100 ? batteryPct : null;
}

async function cancelConnection(deviceId: string): Promise<void> {
  await getBleManager()
    .cancelDeviceConnection(deviceId)
    // The library rejects if the monitor is already disconnected.
    .catch(() => null);
}

function decodeValue(characteristic: Characteristic | null): Uint8Array {
  return Uint8Array.from(atob(characteristic?.value ?? ''), (character) => character.charCodeAt(0));
}
