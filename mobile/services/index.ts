import type { Clock } from '@exerta/domain/clock';
import type { ComponentType } from 'react';

import type { DateTimePickerProps } from './dateTimePicker';
import type { ImageSharing } from './imageSharing';
import type { Network } from './network';
import type { Notifier } from './notifier';
import type { PhotoService } from './photos';
import type { RecordingServices } from './recordingServices';

/** Everything that the app needs from the device. Each entry point passes its own. */
export interface Services {
  clock: Clock;
  imageSharing: ImageSharing;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  network: Network;
  notifier: Notifier;
  photos: PhotoService;
  recording: RecordingServices;
}
