import type { BluetoothStatus } from '@exerta/mobile/services/heartRateMonitor';
import type { LocationAccess } from '@exerta/mobile/services/locationProvider';
import type { PedometerAccess } from '@exerta/mobile/services/motionSensors';
import type { Unsubscribe } from '@exerta/mobile/services/subscription';
import { createStore } from 'zustand/vanilla';

export interface SensorState {
  /** Sets the speed and cadence of the next workout. */
  movementType: 'run' | 'walk' | 'cycle';
  isMonitorOn: boolean;
  /** Null lets the heart rate follow the simulated intervals. */
  fixedHr: number | null;
  bluetoothStatus: BluetoothStatus;
  locationAccess: LocationAccess;
  pedometerAccess: PedometerAccess;
}

export const FULL_ACCESS = {
  bluetoothStatus: 'ready',
  locationAccess: 'granted',
  pedometerAccess: 'granted',
} as const;

/** What the simulation panel controls. */
export const sensorStore = createStore<SensorState>(() => ({
  movementType: 'run',
  isMonitorOn: true,
  fixedHr: null,
  ...FULL_ACCESS,
}));

/** Calls `listener` with the selected value now and whenever it changes. */
export function watchSensorState<Value>(
  selectValue: (state: SensorState) => Value,
  listener: (value: Value) => void,
): Unsubscribe {
  listener(selectValue(sensorStore.getState()));
  return sensorStore.subscribe((state, previousState) => {
    if (selectValue(state) !== selectValue(previousState)) listener(selectValue(state));
  });
}
