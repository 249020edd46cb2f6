import type { Barometer, Pedometer } from '@exerta/mobile/services/motionSensors';

import { sensorStore } from './sensorStore';
import { subscribeToRun } from './simulatedRun';

const STEPS_PER_SECOND = 2.8;

export const simulatedPedometer: Pedometer = {
  getAccess: async () => sensorStore.getState().pedometerAccess,

  requestAccess: async () => sensorStore.getState().pedometerAccess,

  watchSteps: (listener) =>
    subscribeToRun(({ t }, timeMs) => {
      if (sensorStore.getState().pedometerAccess !== 'granted') return;
      listener({ timeMs, stepCount: Math.round(t * STEPS_PER_SECOND) });
    }),
};

export const simulatedBarometer: Barometer = {
  watchAltitude: (listener) =>
    subscribeToRun(({ altM = null }, timeMs) => {
      if (altM !== null) listener({ timeMs, altitudeM: altM });
    }),
};
