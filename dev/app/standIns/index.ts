import type { Services } from '@exerta/mobile/services';

import { simulatedClock } from '../simulation';
import { previewImageSharing } from './previewImageSharing';
import { simulatedRecordingServices } from './recording';
import { simulatedNetwork } from './simulatedNetwork';

export function createStandInServices(): Services {
  return {
    clock: simulatedClock,
    imageSharing: previewImageSharing,
    network: simulatedNetwork,
    recording: simulatedRecordingServices,
  };
}
