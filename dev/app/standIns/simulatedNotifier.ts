import { SECOND_MS } from '@exerta/domain/clock';
import type { Notifier, PushListener } from '@exerta/mobile/services/notifier';
import type { SentPush } from '@exerta/server/test/InMemoryPushSender';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand/vanilla';

import { devApi, networkStore } from '../simulation';

/** Permission counts as granted while a token is stored under this key. */
const TOKEN_STORAGE_KEY = 'simulation/push-token';

const tapListeners = new Set<PushListener>();

/** The push that `PushBanner` shows. */
export const bannerStore = createStore<{ push: SentPush | null }>(() => ({ push: null }));

export const simulatedNotifier: Notifier = {
  async getPermission() {
    return (await AsyncStorage.getItem(TOKEN_STORAGE_KEY)) ? 'granted' : 'undetermined';
  },

  async register() {
    const token = (await AsyncStorage.getItem(TOKEN_STORAGE_KEY)) ?? `simulated:${randomUUID()}`;
    await AsyncStorage.setItem(TOKEN_STORAGE_KEY, token);
    return token;
  },

  onReceive(listener) {
    // The first poll skips the pushes that were sent before this subscription.
    let handledCount = Infinity;

    async function pollPushes(): Promise<void> {
      if (networkStore.getState().isOffline) return;
      const { data: pushes } = await devApi.get<SentPush[]>('/pushes');
      const deviceToken = await AsyncStorage.getItem(TOKEN_STORAGE_KEY);
      const newPushes = pushes.slice(handledCount).filter(({ token }) => token === deviceToken);
      handledCount = pushes.length;
      for (const push of newPushes) {
        bannerStore.setState({ push });
        listener(push.data);
      }
    }

    pollPushes().catch(console.warn);
    const timer = setInterval(() => pollPushes().catch(console.warn), SECOND_MS);
    return () => clearInterval(timer);
  },

  onTap(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};

export function dismissBanner(): void {
  bannerStore.setState({ push: null });
}

export function tapPush({ data }: SentPush): void {
  dismissBanner();
  tapListeners.forEach((listener) => listener(data));
}
