import type { Services } from '..';
import { deviceNetwork } from './deviceNetwork';

export function createDeviceServices(): Services {
  return {
    clock: Date,
    network: deviceNetwork,
  };
}
