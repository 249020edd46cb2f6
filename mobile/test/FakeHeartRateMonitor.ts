import type { Clock } from '@exerta/domain/clock';

import type {
  BluetoothStatus,
  HeartRateMonitor,
  MonitorConnection,
  MonitorDevice,
  MonitorListener,
} from '../services/heartRateMonitor';

export const FAKE_MONITOR_DEVICE: MonitorDevice = { id: 'monitor-1', name: 'Chest strap' };

export class FakeHeartRateMonitor implements HeartRateMonitor {
  readonly deviceListeners = new Set<MonitorListener>();
  devicesInRange = [FAKE_MONITOR_DEVICE];
  hasScanError = false;
  private readonly statusListeners = new Set<(status: BluetoothStatus) => void>();
  private status: BluetoothStatus = 'ready';
  private connection: MonitorConnection = { isConnected: true, batteryPct: 80 };

  constructor(private readonly clock: Clock) {}

  async requestAccess() {}

  watchStatus(listener: (status: BluetoothStatus) => void) {
    this.statusListeners.add(listener);
    listener(this.status);
    return () => this.statusListeners.delete(listener);
  }

  scanDevices(onDevice: (device: MonitorDevice) => void, onError: () => void) {
    if (this.hasScanError) onError();
    else this.devicesInRange.forEach((device) => onDevice(device));
    return () => {};
  }

  watchDevice(_deviceId: string, listener: MonitorListener) {
    this.deviceListeners.add(listener);
    listener.onConnectionChange(this.connection);
    return () => this.deviceListeners.delete(listener);
  }

  setStatus(status: BluetoothStatus) {
    this.status = status;
    this.statusListeners.forEach((listener) => listener(status));
  }

  setConnected(isConnected: boolean) {
    this.connection = { ...this.connection, isConnected };
    this.deviceListeners.forEach((listener) => listener.onConnectionChange(this.connection));
  }

  emitHeartRate(hr: number, timeMs = this.clock.now()) {
    this.deviceListeners.forEach((listener) => listener.onReading({ timeMs, hr }));
  }
}
