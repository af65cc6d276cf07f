import { type ApiClient, createApiClient, type TokenSource } from '@portal/api-client';
import type { Session } from '@portal/domain';
import type { QueryClient } from '@tanstack/react-query';
import { createStore } from 'jotai';
import { openOutbox, type Outbox } from '../features/messages/outbox/outbox';
import { createSendMessage } from '../features/messages/send-message';
import type { AppServices } from '../ports/app-services';
import { type AccountStorage, openAccountStorage } from '../storage/account-storage';
import { type DraftStore, loadDraftStore } from '../storage/draft-store';
import { isApiReachableAtom } from './connectivity';
import { createQueryClient } from './query-client';
import { restoreSelectedPatient } from './selected-patient';
import { createServerClock, type ServerClock } from './server-clock';

/** All state of the signed-in account. Another account gets a new one, so nothing carries over. */
export interface Account {
  user: Session['user'];
  api: ApiClient;
  tokenSource: TokenSource;
  clock: ServerClock;
  queryClient: QueryClient;
  atomStore: ReturnType<typeof createStore>;
  storage: AccountStorage;
  drafts: DraftStore;
  outbox: Outbox;
  close(): Promise<void>;
}

export async function openAccount(
  services: AppServices,
  user: Session['user'],
  tokenSource: TokenSource,
): Promise<Account> {
  const clock = createServerClock();
  const api = createApiClient({ baseUrl: services.apiUrl, tokenSource });
  api.use({ onResponse: ({ response }) => clock.recordResponse(response) });

  const atomStore = createStore();
  const queryClient = createQueryClient((isReachable) => {
    atomStore.set(isApiReachableAtom, isReachable);
  });
  const storage = await openAccountStorage(services, user.id);
  const drafts = await loadDraftStore(storage);
  await restoreSelectedPatient(atomStore, storage);
  const outbox = await openOutbox({
    storage,
    clock,
    cryptography: services.cryptography,
    networkMonitor: services.networkMonitor,
    sendMessage: createSendMessage(api, queryClient),
  });

  async function close(): Promise<void> {
    outbox.close();
    await storage.close();
    queryClient.clear();
  }
  return { user, api, tokenSource, clock, queryClient, atomStore, storage, drafts, outbox, close };
}
