import NetInfo from '@react-native-community/netinfo';

import type { Network } from '../network';

// NetInfo would otherwise test reachability against a Google server.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const deviceNetwork: Network = {
  watchConnection: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),

  // React Native compresses a string body natively when that header is set (RCTNetworking.mm,
  // NetworkingModule.kt). Android removes the header from a binary body.
  createGzipBody: (json) => json,
};
