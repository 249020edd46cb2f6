import type { RecordingServices } from '@exerta/mobile/services/recordingServices';

import { FULL_ACCESS, sensorStore } from './sensorStore';
import { simulatedLocation } from './simulatedLocation';
import { simulatedMonitor } from './simulatedMonitor';
import { simulatedBarometer, simulatedPedometer } from './simulatedMotionSensors';
import { simulatedSpeech } from './simulatedSpeech';

export const simulatedRecordingServices: RecordingServices = {
  heartRateMonitor: simulatedMonitor,
  location: simulatedLocation,
  pedometer: simulatedPedometer,
  barometer: simulatedBarometer,
  speech: simulatedSpeech,
  // Neither a browser nor Expo Go can run the app in the background.
  backgroundExecution: {
    startService: () => Promise.resolve(),
    stopService: () => Promise.resolve(),
    keepScreenAwake: () => () => undefined,
    scheduleSensorLostNotification: () => () => undefined,
  },
  // Simulates a user who allows everything there.
  openSystemSettings: async () => sensorStore.setState(FULL_ACCESS),
};
