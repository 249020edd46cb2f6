import { deviceBackgroundExecution } from './deviceBackgroundExecution';
import { deviceBarometer } from './deviceBarometer';
import { createDeviceHeartRateMonitor } from './deviceHeartRateMonitor';
import { deviceLocation } from './deviceLocation';
import { devicePedometer } from './devicePedometer';
import { deviceSpeech } from './deviceSpeech';
import { openSystemSettings } from './systemSettings';
import type { RecordingServices } from '../../recordingServices';

export const deviceRecordingServices: RecordingServices = {
  heartRateMonitor: createDeviceHeartRateMonitor(),
  location: deviceLocation,
  pedometer: devicePedometer,
  barometer: deviceBarometer,
  speech: deviceSpeech,
  backgroundExecution: deviceBackgroundExecution,
  openSystemSettings,
};
