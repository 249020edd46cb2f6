import type { User } from '@exerta/domain/schemas/account';
import type { Session } from '@exerta/domain/schemas/auth';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand/vanilla';

import { USER_KEY } from '@/api/account';
import { createApiClient, setApiToken } from '@/api/client';
import type { Services } from '@/services';
import type { Unsubscribe } from '@/services/subscription';

import { openAccount, type Account } from './account';
import type { ConnectivityStore } from './connectivity';
import { TokenRevoker } from './TokenRevoker';

export const SESSION_STORAGE_KEY = 'session';

export type SessionState =
  | { status: 'loading' }
  | { status: 'signedOut'; expiredEmail: string | null }
  | { status: 'signedIn'; token: string; account: Account };

/** Opens and closes the signed-in account, and remembers it across launches. */
export class SessionManager {
  readonly store = createStore<SessionState>(() => ({ status: 'loading' }));

  private readonly tokenRevoker: TokenRevoker;
  private unauthorizedHandler: (() => void) | null = null;

  constructor(
    private readonly services: Services,
    private readonly connectivityStore: ConnectivityStore,
  ) {
    // A revocation clears the user's push token. A newer session sees that and registers it again.
    this.tokenRevoker = new TokenRevoker(services.network, () => this.refetchUser());
  }

  async restoreSession(): Promise<void> {
    try {
      const json = await AsyncStorage.getItem(SESSION_STORAGE_KEY);
      if (json !== null) return await this.openSession(JSON.parse(json) as Session);
    } catch (error) {
      console.warn('The stored session could not be opened', error);
    }
    this.store.setState({ status: 'signedOut', expiredEmail: null }, true);
  }

  /** Ignores `session` when an earlier sign-in request has already opened an account. */
  async startSession(session: Session): Promise<void> {
    if (this.store.getState().status === 'signedIn') return;
    await AsyncStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session));
    await this.openSession(session);
    this.tokenRevoker.retryRevocations().catch(console.warn);
  }

  /**
   * Continues the open account with the token from `requestSession`, a call that revokes the
   * current token. Until it settles, a 401 for another request does not end the session.
   */
  async renewToken(requestSession: () => Promise<Session>): Promise<void> {
    const restoreHandler = this.overrideUnauthorizedHandler(() => undefined);
    try {
      const { token, user } = await requestSession();
      const state = this.store.getState();
      if (state.status !== 'signedIn' || state.account.userId !== user.id) return;
      setApiToken(state.account.api, token);
      this.store.setState({ ...state, token }, true);
      await this.saveUser(user);
    } finally {
      restoreHandler();
    }
  }

  /** Makes a 401 call `handler` instead of ending the session. */
  overrideUnauthorizedHandler(handler: () => void): Unsubscribe {
    this.unauthorizedHandler = handler;
    return () => {
      this.unauthorizedHandler = null;
    };
  }

  async saveUser(user: User): Promise<void> {
    const state = this.store.getState();
    if (state.status !== 'signedIn' || state.account.userId !== user.id) return;
    await AsyncStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify({ token: state.token, user }));
  }

  /** Ends the session and revokes its token. It does not wait for the server. */
  async signOut(): Promise<void> {
    const state = this.store.getState();
    if (state.status === 'signedIn') this.tokenRevoker.revokeToken(state.token).catch(console.warn);
    await this.endSession();
  }

  /** Closes the account on this phone. Its outbox stays for its next sign-in. */
  async endSession(expiredEmail: string | null = null): Promise<void> {
    const state = this.store.getState();
    if (state.status === 'signedIn') state.account.close();
    this.store.setState({ status: 'signedOut', expiredEmail }, true);
    await AsyncStorage.removeItem(SESSION_STORAGE_KEY);
  }

  private refetchUser(): void {
    const state = this.store.getState();
    if (state.status !== 'signedIn') return;
    void state.account.queryClient.invalidateQueries({ queryKey: USER_KEY });
  }

  private async openSession({ token, user }: Session): Promise<void> {
    const api = createApiClient({
      token,
      onRequestSettled: (isOnline) => this.connectivityStore.setState({ isOnline }),
      onUnauthorized: () => {
        // A late 401 for an earlier session must not end the current one.
        const state = this.store.getState();
        if (state.status !== 'signedIn' || state.account.api !== api) return;
        if (this.unauthorizedHandler) this.unauthorizedHandler();
        else this.endSession(user.email).catch(console.warn);
      },
    });
    const account = await openAccount(user, api, this.services);
    this.store.setState({ status: 'signedIn', token, account }, true);
  }
}
