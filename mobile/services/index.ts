import type { Clock } from '@exerta/domain/clock';

import type { ImageSharing } from './imageSharing';
import type { Network } from './network';
import type { RecordingServices } from './recordingServices';

/** Everything that the app needs from the device. Each entry point passes its own. */
export interface Services {
  clock: Clock;
  imageSharing: ImageSharing;
  network: Network;
  recording: RecordingServices;
}
