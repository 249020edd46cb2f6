import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Services } from '@/services';
import type { Runtime } from '@/store/runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime must be called inside RuntimeContext');
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}

export function useIsOnline(): boolean {
  return useStore(useRuntime().connectivityStore, (state) => state.isOnline);
}
