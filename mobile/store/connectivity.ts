import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Network } from '@/services/network';

export type ConnectivityStore = StoreApi<{
  /** Whether the phone has a network connection, which need not reach the server. */
  isConnected: boolean;
  /** False from a lost connection or an unanswered request until the server answers again. */
  isOnline: boolean;
}>;

export function createConnectivityStore(network: Network): ConnectivityStore {
  const store = createStore(() => ({ isConnected: true, isOnline: true }));
  network.watchConnection((isConnected) =>
    store.setState(({ isOnline }) => ({ isConnected, isOnline: isOnline && isConnected })),
  );
  return store;
}
