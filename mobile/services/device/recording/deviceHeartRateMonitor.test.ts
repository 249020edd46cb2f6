import { PermissionsAndroid } from 'react-native';

import { createFakeBluetooth } from '@/test/fakeBluetooth';

import { getBleManager } from './bluetoothAdapter';
import { createDeviceHeartRateMonitor } from './deviceHeartRateMonitor';

jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual('react-native-ble-plx'),
  BleManager: jest.fn(),
}));

let bluetooth;
let heartRateMonitor;

beforeEach(() => {
  jest.useFakeTimers({ now: 1000 });
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
  bluetooth = createFakeBluetooth();
  Object.assign(getBleManager(), bluetooth.manager);
  heartRateMonitor = createDeviceHeartRateMonitor();
});

describe('scanDevices', () => {
  async function startScan() {
    const scan = { onDevice: jest.fn(), onError: jest.fn() };
    const stopScan = heartRateMonitor.scanDevices(scan.onDevice, scan.onError);
    await jest.advanceTimersByTimeAsync(0);
    const [serviceIds, , emitResult] = bluetooth.manager.startDeviceScan.mock.lastCall;
    return { ...scan, stopScan, serviceIds, emitResult };
  }

  it('scans for the heart rate service only', async () => {
    expect((await startScan()).serviceIds).toEqual(['180D']);
  });

  it('names a monitor that advertises no name', async () => {
    const { emitResult, onDevice } = await startScan();

    emitResult(null, { id: 'A', name: null, localName: null });

    expect(onDevice).toHaveBeenCalledWith({ id: 'A', name: 'Heart rate monitor' });
  });

  it('includes a monitor that is already connected to the phone', async () => {
    bluetooth.manager.connectedDevices.mockResolvedValue([{ id: 'A', name: 'Polar H10' }]);

    expect((await startScan()).onDevice).toHaveBeenCalledWith({ id: 'A', name: 'Polar H10' });
  });

  it('reports a scan error', async () => {
    const { emitResult, onError } = await startScan();

    emitResult(new Error('Cannot start scanning operation'), null);

    expect(onError).toHaveBeenCalledTimes(1);
  });

  it('stops the scan when the subscription ends', async () => {
    (await startScan()).stopScan();

    expect(bluetooth.manager.stopDeviceScan).toHaveBeenCalledTimes(1);
  });
});

describe('watchDevice', () => {
  async function watchMonitor() {
    const subscriber = { readings: [], connection: null, unsubscribe: null };
    subscriber.unsubscribe = heartRateMonitor.watchDevice('A', {
      onReading: (reading) => subscriber.readings.push(reading),
      onConnectionChange: (connection) => (subscriber.connection = connection),
    });
    await jest.advanceTimersByTimeAsync(0);
    return subscriber;
  }

  it('delivers timestamped readings and skips a malformed one', async () => {
    const { readings } = await watchMonitor();

    bluetooth.sendMeasurement([0x00]);
    bluetooth.sendMeasurement([0x00, 172]);

    expect(readings).toEqual([{ timeMs: 1000, hr: 172 }]);
  });

  it('reports the battery level', async () => {
    expect((await watchMonitor()).connection).toEqual({ isConnected: true, batteryPct: 64 });
  });

  it('stays connected to a monitor without a battery service', async () => {
    bluetooth.manager.readCharacteristicForDevice.mockRejectedValue(new Error('Service not found'));

    expect((await watchMonitor()).connection).toEqual({ isConnected: true, batteryPct: null });
  });

  it('reports a disconnection', async () => {
    const subscriber = await watchMonitor();

    bluetooth.setInRange(false);
    await jest.advanceTimersByTimeAsync(0);

    expect(subscriber.connection.isConnected).toBe(false);
  });

  it('resubscribes when the monitor returns, without a timer firing', async () => {
    const { readings } = await watchMonitor();
    await jest.advanceTimersByTimeAsync(60_000);

    bluetooth.setInRange(false);
    await jest.advanceTimersByTimeAsync(0);
    bluetooth.setInRange(true);
    await jest.advanceTimersByTimeAsync(0);
    bluetooth.sendMeasurement([0x00, 124]);

    expect(readings).toEqual([{ timeMs: 61_000, hr: 124 }]);
  });

  it('leaves one connection pending for a monitor that is out of range', async () => {
    bluetooth.setInRange(false);

    await watchMonitor();
    await jest.advanceTimersByTimeAsync(600_000);

    expect(bluetooth.manager.connectToDevice.mock.calls).toEqual([
      ['A', { timeout: 5000 }],
      ['A', { autoConnect: true }],
    ]);
  });

  it('reconnects after the notifications fail', async () => {
    const { readings } = await watchMonitor();

    bluetooth.failNotifications();
    await jest.advanceTimersByTimeAsync(2000);
    bluetooth.sendMeasurement([0x00, 124]);

    expect(readings).toEqual([{ timeMs: 3000, hr: 124 }]);
  });

  it('waits for Bluetooth to be turned on before it connects', async () => {
    bluetooth.setAdapterState('PoweredOff');
    const subscriber = await watchMonitor();
    expect(bluetooth.manager.connectToDevice).not.toHaveBeenCalled();

    bluetooth.setAdapterState('PoweredOn');
    await jest.advanceTimersByTimeAsync(0);

    expect(subscriber.connection.isConnected).toBe(true);
  });

  it('keeps the connection when one of two subscribers leaves', async () => {
    const firstSubscriber = await watchMonitor();
    await watchMonitor();

    firstSubscriber.unsubscribe();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(bluetooth.monitor.isConnected).toBe(true);
  });

  it('hands the connection to a subscriber that arrives just after the last one left', async () => {
    (await watchMonitor()).unsubscribe();
    await jest.advanceTimersByTimeAsync(1000);

    const subscriber = await watchMonitor();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(subscriber.connection.isConnected).toBe(true);
    expect(bluetooth.manager.connectToDevice).toHaveBeenCalledTimes(1);
  });

  it('disconnects after the last subscriber has left', async () => {
    (await watchMonitor()).unsubscribe();

    await jest.advanceTimersByTimeAsync(60_000);

    expect(bluetooth.monitor.isConnected).toBe(false);
  });
});
