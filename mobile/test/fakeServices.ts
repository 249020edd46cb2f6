import { FakeClock } from '@exerta/domain/test/FakeClock';

import { FakeImageSharing } from './FakeImageSharing';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeNetwork } from './FakeNetwork';
import { createFakeRecordingServices } from './fakeRecordingServices';

export function createFakeServices() {
  const clock = new FakeClock();
  return {
    clock,
    imageSharing: new FakeImageSharing(),
    DateTimePicker: FakeDateTimePicker,
    network: new FakeNetwork(),
    recording: createFakeRecordingServices(clock),
  };
}
