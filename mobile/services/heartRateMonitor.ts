import type { Unsubscribe } from './subscription';

export type BluetoothStatus = 'ready' | 'off' | 'denied' | 'unsupported';

export interface MonitorDevice {
  id: string;
  name: string;
}

export interface HeartRateReading {
  timeMs: number;
  /** As the monitor sent it, so possibly out of range. 0 without skin contact. */
  hr: number;
}

export interface MonitorConnection {
  isConnected: boolean;
  /** Null until it is read, and for a monitor that does not report it. */
  batteryPct: number | null;
}

export const DISCONNECTED: MonitorConnection = { isConnected: false, batteryPct: null };

export interface MonitorListener {
  onReading: (reading: HeartRateReading) => void;
  /** Receives the current state and every change. A connected monitor can still be silent. */
  onConnectionChange: (connection: MonitorConnection) => void;
}

export interface HeartRateMonitor {
  /** Shows the system's Bluetooth permission prompt, unless it has been answered for good. */
  requestAccess(): Promise<void>;

  /** Calls `listener` with the current status, once it is known, and on every change. */
  watchStatus(listener: (status: BluetoothStatus) => void): Unsubscribe;

  /** Calls `onDevice` for each monitor in range, possibly more than once. `onError` ends the scan. */
  scanDevices(onDevice: (device: MonitorDevice) => void, onError: () => void): Unsubscribe;

  /**
   * Connects to `deviceId` and reconnects after every loss. Subscribers share one connection, which
   * outlives the last of them by a few seconds, so a screen can hand it over to the recorder.
   */
  watchDevice(deviceId: string, listener: MonitorListener): Unsubscribe;
}
