import AsyncStorage from '@react-native-async-storage/async-storage';

import { deleteToken } from '@/api/auth';
import { createApiClient } from '@/api/client';
import { isRetryableError } from '@/api/errors';
import { subscribeToForeground } from '@/services/appState';
import type { Network } from '@/services/network';

const KEY_PREFIX = 'unrevoked-tokens/';

/**
 * Stores each signed-out token until the server has revoked it. The server sends the account's
 * pushes to this phone until then.
 */
export class TokenRevoker {
  constructor(
    network: Network,
    private readonly onRevoked: () => void,
  ) {
    network.watchConnection((isConnected) => {
      if (isConnected) this.retryRevocations().catch(console.warn);
    });
    subscribeToForeground(() => this.retryRevocations().catch(console.warn));
  }

  async revokeToken(token: string): Promise<void> {
    // A failed write must not prevent the request.
    await AsyncStorage.setItem(KEY_PREFIX + token, 'pending').catch(console.warn);
    await this.sendRevocation(token);
  }

  async retryRevocations(): Promise<void> {
    for (const key of await AsyncStorage.getAllKeys()) {
      if (key.startsWith(KEY_PREFIX)) await this.sendRevocation(key.slice(KEY_PREFIX.length));
    }
  }

  private async sendRevocation(token: string): Promise<void> {
    try {
      await deleteToken(createApiClient({ token, onRequestSettled: () => undefined }));
    } catch (error) {
      // Any other refusal is final, such as the 401 for a token that is already revoked.
      if (isRetryableError(error)) return;
    }
    await AsyncStorage.removeItem(KEY_PREFIX + token);
    this.onRevoked();
  }
}
