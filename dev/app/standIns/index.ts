import type { Services } from '@exerta/mobile/services';

import { simulatedClock } from '../simulation';
import { previewImageSharing } from './previewImageSharing';
import { previewPhotos } from './previewPhotos';
import { simulatedRecordingServices } from './recording';
import { simulatedNetwork } from './simulatedNetwork';
import { simulatedNotifier } from './simulatedNotifier';
import { TextDateTimePicker } from './TextDateTimePicker';

export function createStandInServices(): Services {
  return {
    clock: simulatedClock,
    imageSharing: previewImageSharing,
    DateTimePicker: TextDateTimePicker,
    network: simulatedNetwork,
    notifier: simulatedNotifier,
    photos: previewPhotos,
    recording: simulatedRecordingServices,
  };
}
