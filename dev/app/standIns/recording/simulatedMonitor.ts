import { DISCONNECTED, type HeartRateMonitor } from '@exerta/mobile/services/heartRateMonitor';

import { sensorStore, watchSensorState, type SensorState } from './sensorStore';
import { subscribeToWorkout } from './simulatedWorkout';

const DEVICE = { id: 'simulated-monitor', name: 'Simulated monitor' };
const CONNECTED = { isConnected: true, batteryPct: 86 };

export const simulatedMonitor: HeartRateMonitor = {
  requestAccess: () => Promise.resolve(),

  watchStatus: (listener) => watchSensorState((state) => state.bluetoothStatus, listener),

  scanDevices: (onDevice) =>
    watchSensorState(isMonitorReachable, (isReachable) => {
      if (isReachable) onDevice(DEVICE);
    }),

  watchDevice(_deviceId, { onReading, onConnectionChange }) {
    const stopWatchingConnection = watchSensorState(isMonitorReachable, (isReachable) =>
      onConnectionChange(isReachable ? CONNECTED : DISCONNECTED),
    );
    const unsubscribeFromWorkout = subscribeToWorkout(({ hr }, timeMs) => {
      const state = sensorStore.getState();
      if (isMonitorReachable(state)) onReading({ timeMs, hr: state.fixedHr ?? hr ?? 0 });
    });
    return () => {
      stopWatchingConnection();
      unsubscribeFromWorkout();
    };
  },
};

function isMonitorReachable({ isMonitorOn, bluetoothStatus }: SensorState): boolean {
  return isMonitorOn && bluetoothStatus === 'ready';
}
