import type { Network } from '@exerta/mobile/services/network';
import { gzipSync, strToU8 } from 'fflate';
import { Platform } from 'react-native';

import { networkStore } from '../simulation';

export const simulatedNetwork: Network = {
  watchConnection(listener) {
    listener(!networkStore.getState().isOffline);
    return networkStore.subscribe(({ isOffline }) => listener(!isOffline));
  },

  // Unlike React Native, a browser does not compress a request body.
  createGzipBody: (json) => (Platform.OS === 'web' ? gzipSync(strToU8(json)) : json),
};
