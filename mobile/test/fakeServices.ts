import { FakeClock } from '@exerta/domain/test/FakeClock';

import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeImageSharing } from './FakeImageSharing';
import { FakeNetwork } from './FakeNetwork';
import { FakeNotifier } from './FakeNotifier';
import { FakePhotos } from './FakePhotos';
import { createFakeRecordingServices } from './fakeRecordingServices';

export function createFakeServices() {
  const clock = new FakeClock();
  return {
    clock,
    imageSharing: new FakeImageSharing(),
    DateTimePicker: FakeDateTimePicker,
    network: new FakeNetwork(),
    notifier: new FakeNotifier(),
    photos: new FakePhotos(),
    recording: createFakeRecordingServices(clock),
  };
}
