import { FakeClock } from '@exerta/domain/test/FakeClock';

import { FakeNetwork } from './FakeNetwork';

export function createFakeServices() {
  return {
    clock: new FakeClock(),
    network: new FakeNetwork(),
  };
}
