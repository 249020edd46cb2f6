import { createApiClient, type ApiClient } from '@/api/client';
import { RecorderManager } from '@/recording/RecorderManager';
import type { Services } from '@/services';

import { createConnectivityStore, type ConnectivityStore } from './connectivity';
import { SessionManager } from './SessionManager';

/** The state that lives as long as the process. Android can unmount every screen before that. */
export interface Runtime {
  services: Services;
  connectivityStore: ConnectivityStore;
  sessionManager: SessionManager;
  recorderManager: RecorderManager;
  /** The client for requests before sign-in. */
  anonymousApi: ApiClient;
}

export function createRuntime(services: Services): Runtime {
  const connectivityStore = createConnectivityStore(services.network);
  const sessionManager = new SessionManager(services, connectivityStore);
  const recorderManager = new RecorderManager(services, sessionManager);
  const anonymousApi = createApiClient({
    onRequestSettled: (isOnline) => connectivityStore.setState({ isOnline }),
  });
  void sessionManager.restoreSession();
  return { services, connectivityStore, sessionManager, recorderManager, anonymousApi };
}
