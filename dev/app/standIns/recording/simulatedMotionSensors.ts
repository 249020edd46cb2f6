import type { Barometer, Pedometer } from '@exerta/mobile/services/motionSensors';

import { sensorStore } from './sensorStore';
import { subscribeToWorkout } from './simulatedWorkout';

const STEPS_PER_SECOND = { run: 2.8, walk: 2, cycle: 0 };

export const simulatedPedometer: Pedometer = {
  getAccess: async () => sensorStore.getState().pedometerAccess,

  requestAccess: async () => sensorStore.getState().pedometerAccess,

  watchSteps(listener) {
    const stepsPerSecond = STEPS_PER_SECOND[sensorStore.getState().movementType];
    return subscribeToWorkout(({ t }, timeMs) => {
      if (sensorStore.getState().pedometerAccess !== 'granted') return;
      listener({ timeMs, stepCount: Math.round(t * stepsPerSecond) });
    });
  },
};

export const simulatedBarometer: Barometer = {
  needsMotionAccess: false,

  watchAltitude: (listener) =>
    subscribeToWorkout(({ altM = null }, timeMs) => {
      if (altM !== null) listener({ timeMs, altitudeM: altM });
    }),
};
