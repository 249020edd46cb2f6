import type { Services } from '..';
import { deviceImageSharing } from './deviceImageSharing';
import { DeviceDateTimePicker } from './DeviceDateTimePicker';
import { deviceNetwork } from './deviceNetwork';
import { deviceRecordingServices } from './recording';

export function createDeviceServices(): Services {
  return {
    clock: Date,
    imageSharing: deviceImageSharing,
    DateTimePicker: DeviceDateTimePicker,
    network: deviceNetwork,
    recording: deviceRecordingServices,
  };
}
