import type { Unsubscribe } from './subscription';

export interface BackgroundExecution {
  /**
   * Keeps JavaScript and its timers running with the screen locked on Android, where it rejects if
   * the app is not visible. On iOS only location and Bluetooth events keep the app running.
   */
  startService(): Promise<void>;

  /** Safe when the service is not running. */
  stopService(): Promise<void>;

  /** Keeps the screen from turning off by itself until the returned function is called. */
  keepScreenAwake(): Unsubscribe;

  /**
   * Shows a "Sensor lost" notification after `delaySec` unless the returned function is called first.
   * Only on iOS, which can suspend the app after a disconnection, before it speaks that prompt.
   */
  scheduleSensorLostNotification(delaySec: number): Unsubscribe;
}
