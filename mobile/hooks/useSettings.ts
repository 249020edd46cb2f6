import { useStore, type ExtractState } from 'zustand';

import type { SettingsStore } from '@/store/settings';

import { useAccount } from './useAccount';

export function useSettings(): ExtractState<SettingsStore> {
  return useStore(useAccount().settingsStore);
}
