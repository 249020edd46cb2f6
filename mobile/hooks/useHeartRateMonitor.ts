import { SECOND_MS } from '@exerta/domain/clock';
import { HEART_RATE_HOLD_SEC } from '@exerta/domain/recording/EffortTracker';
import { isValidReading } from '@exerta/domain/recording/events';
import { useEffect, useState } from 'react';

import {
  DISCONNECTED,
  type BluetoothStatus,
  type MonitorConnection,
  type MonitorDevice,
} from '@/services/heartRateMonitor';

import { useExpiringState } from './useExpiringState';
import { useServices } from './useRuntime';

/** Asks for the Bluetooth permission on mount, and returns whether the prompt is over. */
export function useBluetoothPrompt(): boolean {
  const { heartRateMonitor } = useServices().recording;
  const [isAnswered, setIsAnswered] = useState(false);
  useEffect(() => {
    void heartRateMonitor.requestAccess().finally(() => setIsAnswered(true));
  }, [heartRateMonitor]);
  return isAnswered;
}

/** Returns null until the status is known. */
export function useBluetoothStatus(): BluetoothStatus | null {
  const { heartRateMonitor } = useServices().recording;
  const [status, setStatus] = useState<BluetoothStatus | null>(null);
  useEffect(() => heartRateMonitor.watchStatus(setStatus), [heartRateMonitor]);
  return status;
}

/** Connects to `deviceId` while mounted. `hr` is null without a recent valid reading. */
export function useMonitorPreview(deviceId: string): MonitorConnection & { hr: number | null } {
  const { heartRateMonitor } = useServices().recording;
  const [connection, setConnection] = useState(DISCONNECTED);
  const [hr, setHr] = useExpiringState<number>(HEART_RATE_HOLD_SEC * SECOND_MS);

  useEffect(
    () =>
      heartRateMonitor.watchDevice(deviceId, {
        onConnectionChange: setConnection,
        onReading(reading) {
          if (isValidReading({ kind: 'heartRate', hr: reading.hr })) setHr(reading.hr);
        },
      }),
    [deviceId, heartRateMonitor, setHr],
  );
  return { ...connection, hr: connection.isConnected ? hr : null };
}

interface MonitorScan {
  /** In the order of discovery, so that rows do not move under the user's finger. */
  devices: MonitorDevice[];
  hasFailed: boolean;
  restartScan: () => void;
}

/** Scans while mounted. Bluetooth must be ready. */
export function useMonitorScan(): MonitorScan {
  const { heartRateMonitor } = useServices().recording;
  const [devices, setDevices] = useState<MonitorDevice[]>([]);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) return;
    return heartRateMonitor.scanDevices(
      (device) =>
        setDevices((knownDevices) =>
          knownDevices.some(({ id }) => id === device.id)
            ? knownDevices
            : [...knownDevices, device],
        ),
      () => setHasFailed(true),
    );
  }, [hasFailed, heartRateMonitor]);

  return { devices, hasFailed, restartScan: () => setHasFailed(false) };
}
