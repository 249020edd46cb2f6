import type { BackgroundExecution } from './backgroundExecution';
import type { HeartRateMonitor } from './heartRateMonitor';
import type { LocationProvider } from './locationProvider';
import type { Barometer, Pedometer } from './motionSensors';
import type { Speech } from './speech';

export type SystemSettingsPage = 'app' | 'bluetooth' | 'location';

/** The hardware that a live workout uses. Every `timeMs` is on the time scale of `Services.clock`. */
export interface RecordingServices {
  heartRateMonitor: HeartRateMonitor;
  location: LocationProvider;
  pedometer: Pedometer;
  barometer: Barometer;
  speech: Speech;
  backgroundExecution: BackgroundExecution;
  /** Opens the phone's settings, where the user can allow or switch on a sensor. */
  openSystemSettings: (page: SystemSettingsPage) => Promise<void>;
}
