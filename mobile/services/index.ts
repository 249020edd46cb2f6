import type { Clock } from '@exerta/domain/clock';

import type { Network } from './network';
import type { RecordingServices } from './recordingServices';

/** Everything that the app needs from the device. Each entry point passes its own. */
export interface Services {
  clock: Clock;
  network: Network;
  recording: RecordingServices;
}
