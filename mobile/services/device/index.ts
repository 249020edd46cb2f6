import type { Services } from '..';
import { deviceImageSharing } from './deviceImageSharing';
import { deviceNetwork } from './deviceNetwork';
import { deviceRecordingServices } from './recording';

export function createDeviceServices(): Services {
  return {
    clock: Date,
    imageSharing: deviceImageSharing,
    network: deviceNetwork,
    recording: deviceRecordingServices,
  };
}
