import type { Services } from '..';
import { deviceNetwork } from './deviceNetwork';
import { deviceRecordingServices } from './recording';

export function createDeviceServices(): Services {
  return {
    clock: Date,
    network: deviceNetwork,
    recording: deviceRecordingServices,
  };
}
