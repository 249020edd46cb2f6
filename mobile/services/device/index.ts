import type { Services } from '..';
import { DeviceDateTimePicker } from './DeviceDateTimePicker';
import { deviceImageSharing } from './deviceImageSharing';
import { deviceNetwork } from './deviceNetwork';
import { deviceNotifier } from './deviceNotifier';
import { devicePhotos } from './devicePhotos';
import { deviceRecordingServices } from './recording';

export function createDeviceServices(): Services {
  return {
    clock: Date,
    imageSharing: deviceImageSharing,
    DateTimePicker: DeviceDateTimePicker,
    network: deviceNetwork,
    notifier: deviceNotifier,
    photos: devicePhotos,
    recording: deviceRecordingServices,
  };
}
