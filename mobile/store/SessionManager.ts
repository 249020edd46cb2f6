import type { User } from '@exerta/domain/schemas/account';
import type { Session } from '@exerta/domain/schemas/auth';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand/vanilla';

import { createApiClient, setApiToken } from '@/api/client';
import type { Services } from '@/services';

import { openAccount, type Account } from './account';
import type { ConnectivityStore } from './connectivity';

export const SESSION_STORAGE_KEY = 'session';

export type SessionState =
  | { status: 'loading' }
  | { status: 'signedOut'; expiredEmail: string | null }
  | { status: 'signedIn'; token: string; account: Account };

/** Opens and closes the signed-in account, and remembers it across launches. */
export class SessionManager {
  readonly store = createStore<SessionState>(() => ({ status: 'loading' }));

  private isRenewingToken = false;

  constructor(
    private readonly services: Services,
    private readonly connectivityStore: ConnectivityStore,
  ) {}

  async restoreSession(): Promise<void> {
    try {
      const json = await AsyncStorage.getItem(SESSION_STORAGE_KEY);
      if (json !== null) return await this.openSession(JSON.parse(json) as Session);
    } catch (error) {
      console.warn('The stored session could not be opened', error);
    }
    this.store.setState({ status: 'signedOut', expiredEmail: null }, true);
  }

  async startSession(session: Session): Promise<void> {
    await AsyncStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session));
    await this.openSession(session);
  }

  /**
   * Continues the open account with the token from `requestSession`, a call that revokes the
   * current token. Until it settles, a 401 for another request does not end the session.
   */
  async renewToken(requestSession: () => Promise<Session>): Promise<void> {
    this.isRenewingToken = true;
    try {
      const { token, user } = await requestSession();
      const state = this.store.getState();
      if (state.status !== 'signedIn' || state.account.userId !== user.id) return;
      setApiToken(state.account.api, token);
      this.store.setState({ ...state, token }, true);
      await this.saveUser(user);
    } finally {
      this.isRenewingToken = false;
    }
  }

  async saveUser(user: User): Promise<void> {
    const state = this.store.getState();
    if (state.status !== 'signedIn' || state.account.userId !== user.id) return;
    await AsyncStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify({ token: state.token, user }));
  }

  /** Signs out on this phone. The account's outbox stays for its next sign-in. */
  async endSession(expiredEmail: string | null = null): Promise<void> {
    const state = this.store.getState();
    if (state.status === 'signedIn') state.account.close();
    this.store.setState({ status: 'signedOut', expiredEmail }, true);
    await AsyncStorage.removeItem(SESSION_STORAGE_KEY);
  }

  private async openSession({ token, user }: Session): Promise<void> {
    const api = createApiClient({
      token,
      onRequestSettled: (isOnline) => this.connectivityStore.setState({ isOnline }),
      onUnauthorized: () => {
        // A late 401 for an earlier session must not end the current one.
        const state = this.store.getState();
        const isCurrentSession = state.status === 'signedIn' && state.account.api === api;
        if (isCurrentSession && !this.isRenewingToken) void this.endSession(user.email);
      },
    });
    const account = await openAccount(user, api, this.services);
    this.store.setState({ status: 'signedIn', token, account }, true);
  }
}
