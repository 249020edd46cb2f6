import { FakeClock } from '@exerta/domain/test/FakeClock';

import { FakeNetwork } from './FakeNetwork';
import { createFakeRecordingServices } from './fakeRecordingServices';

export function createFakeServices() {
  const clock = new FakeClock();
  return {
    clock,
    network: new FakeNetwork(),
    recording: createFakeRecordingServices(clock),
  };
}
