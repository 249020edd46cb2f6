import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Network } from '@/services/network';

export type ConnectivityStore = StoreApi<{ isOnline: boolean }>;

/** Holds the latest evidence: the phone's connection changing, or a request settling. */
export function createConnectivityStore(network: Network): ConnectivityStore {
  const store = createStore(() => ({ isOnline: true }));
  network.watchConnection((isOnline) => store.setState({ isOnline }));
  return store;
}
