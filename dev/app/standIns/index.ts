import type { Services } from '@exerta/mobile/services';

import { simulatedClock } from '../simulation';
import { simulatedRecordingServices } from './recording';
import { simulatedNetwork } from './simulatedNetwork';

export function createStandInServices(): Services {
  return {
    clock: simulatedClock,
    network: simulatedNetwork,
    recording: simulatedRecordingServices,
  };
}
