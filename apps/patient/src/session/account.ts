import {
  type ApiClient,
  createApiClient,
  type ServerClock,
  type TokenSource,
} from '@portal/api-client';
import type { Session } from '@portal/domain';
import type { QueryClient } from '@tanstack/react-query';
import { createStore } from 'jotai';
import { type AppLock, loadAppLock } from '../features/app-lock/app-lock';
import { openOutbox, type Outbox } from '../features/messages/outbox/outbox';
import { createSendMessage } from '../features/messages/send-message';
import { startQueryPersister } from '../features/offline/query-persister';
import { watchAccess } from '../features/offline/watch-access';
import type { AppServices } from '../ports/app-services';
import { type AccountStorage, openAccountStorage } from '../storage/account-storage';
import { type DraftStore, loadDraftStore } from '../storage/draft-store';
import { isApiReachableAtom } from './connectivity';
import { createQueryClient } from './query-client';
import { watchReachability } from './reachability';
import { restoreSelectedPatient } from './selected-patient';
import { loadServerClock } from './server-clock';

/** All state of the signed-in account. Another account gets a new one, so nothing carries over. */
export interface Account {
  user: Session['user'];
  /** Held in memory, so that sign-out does not depend on reading the secret store. */
  revocationToken: string;
  api: ApiClient;
  tokenSource: TokenSource;
  clock: ServerClock;
  queryClient: QueryClient;
  atomStore: ReturnType<typeof createStore>;
  storage: AccountStorage;
  drafts: DraftStore;
  outbox: Outbox;
  appLock: AppLock;
  close(): Promise<void>;
}

export async function openAccount(
  services: AppServices,
  { user, revocation_token: revocationToken }: Session,
  tokenSource: TokenSource,
): Promise<Account> {
  const atomStore = createStore();
  const queryClient = createQueryClient();
  const storage = await openAccountStorage(services, user.id);
  const [clock, drafts, appLock, persister] = await Promise.all([
    loadServerClock(storage),
    loadDraftStore(storage),
    loadAppLock(services.biometrics, storage, atomStore),
    startQueryPersister(queryClient, storage.cache),
    restoreSelectedPatient(atomStore, storage),
  ]);

  const api = createApiClient({ baseUrl: services.apiUrl, tokenSource });
  api.use({ onResponse: ({ response }) => clock.recordResponse(response) });
  const outbox = await openOutbox({
    storage,
    clock,
    cryptography: services.cryptography,
    networkMonitor: services.networkMonitor,
    sendMessage: createSendMessage(api, queryClient),
  });

  const updateUnloadWarning = () => services.unloadWarning?.setEnabled(outbox.getUnsentCount() > 0);
  updateUnloadWarning();
  const unsubscribeCallbacks = [
    outbox.subscribe(updateUnloadWarning),
    watchAccess({ queryClient, atomStore, drafts, outbox }, persister.restoration),
    watchReachability(queryClient, (isReachable) => atomStore.set(isApiReachableAtom, isReachable)),
  ];

  async function close(): Promise<void> {
    for (const unsubscribe of unsubscribeCallbacks) unsubscribe();
    persister.stop();
    outbox.close();
    await storage.close();
    queryClient.clear();
  }
  return {
    user,
    revocationToken,
    api,
    tokenSource,
    clock,
    queryClient,
    atomStore,
    storage,
    drafts,
    outbox,
    appLock,
    close,
  };
}
