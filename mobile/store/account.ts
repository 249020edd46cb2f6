import type { User } from '@exerta/domain/schemas/account';
import type { QueryClient } from '@tanstack/react-query';

import type { ApiClient } from '@/api/client';
import type { Services } from '@/services';

import { AccountStorage } from './AccountStorage';
import {
  discardMutation,
  refetchDerivedData,
  sendMutation,
  type Mutation,
} from './outbox/mutations';
import { Outbox } from './outbox/Outbox';
import { loadDraftStore, type DraftStore } from './postDraft';
import { createQueryClient } from './queryCache';
import { startQueryPersistence } from './queryPersistence';
import { loadSettingsStore, type SettingsStore } from './settings';

/** Everything that belongs to the signed-in account. No part is shared with another account. */
export interface Account {
  userId: string;
  /** The user as last seen, which lets the app start offline. */
  initialUser: User;
  services: Services;
  api: ApiClient;
  storage: AccountStorage;
  queryClient: QueryClient;
  outbox: Outbox<Mutation>;
  settingsStore: SettingsStore;
  draftStore: DraftStore;
  close(): void;
}

export async function openAccount(
  user: User,
  api: ApiClient,
  services: Services,
): Promise<Account> {
  const storage = new AccountStorage(user.id);
  const queryClient = createQueryClient();
  const outbox = new Outbox<Mutation>(storage, {
    sendMutation: (mutation) => sendMutation(account, mutation),
    discardMutation: (mutation) => discardMutation(account, mutation),
    onFlushed: (sentMutations) => refetchDerivedData(account, sentMutations),
  });
  const [settingsStore, draftStore, stopQueryPersistence] = await Promise.all([
    loadSettingsStore(storage),
    loadDraftStore(storage),
    startQueryPersistence(queryClient, storage),
    outbox.open(),
  ]);

  const account: Account = {
    userId: user.id,
    initialUser: user,
    services,
    api,
    storage,
    queryClient,
    outbox,
    settingsStore,
    draftStore,
    close() {
      outbox.close();
      stopQueryPersistence();
    },
  };
  return account;
}
