import { SECOND_MS } from '@exerta/domain/clock';

import { watchBluetoothStatus } from './bluetoothAdapter';
import { maintainConnection } from './monitorConnection';
import { DISCONNECTED, type MonitorListener } from '../../heartRateMonitor';
import type { Unsubscribe } from '../../subscription';

const IDLE_TIMEOUT_MS = 5 * SECOND_MS;

/** One monitor's connection, maintained while it has listeners and Bluetooth is ready. */
export class SharedConnection {
  private readonly listeners = new Set<MonitorListener>();
  private connection = DISCONNECTED;
  private closeConnection: Unsubscribe | null = null;
  private idleTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly deviceId: string) {}

  addListener(listener: MonitorListener): Unsubscribe {
    clearTimeout(this.idleTimer);
    this.listeners.add(listener);
    this.closeConnection ??= this.openConnection();
    listener.onConnectionChange(this.connection);
    return () => this.removeListener(listener);
  }

  private removeListener(listener: MonitorListener): void {
    if (!this.listeners.delete(listener) || this.listeners.size > 0) return;
    this.idleTimer = setTimeout(() => {
      this.closeConnection?.();
      this.closeConnection = null;
    }, IDLE_TIMEOUT_MS);
  }

  private openConnection(): Unsubscribe {
    const broadcaster: MonitorListener = {
      onReading: (reading) => this.listeners.forEach((listener) => listener.onReading(reading)),
      onConnectionChange: (connection) => {
        this.connection = connection;
        this.listeners.forEach((listener) => listener.onConnectionChange(connection));
      },
    };

    let disconnect: Unsubscribe | null = null;
    const stopWatchingStatus = watchBluetoothStatus((status) => {
      disconnect?.();
      disconnect = status === 'ready' ? maintainConnection(this.deviceId, broadcaster) : null;
    });
    return () => {
      stopWatchingStatus();
      disconnect?.();
    };
  }
}
