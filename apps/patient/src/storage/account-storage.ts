import * as v from 'valibot';
import type { AppServices } from '../ports/app-services';
import { type CacheStore, createCacheStore } from './cache-store';
import { createEncryptedStore, type EncryptedStore, listEntryKeys } from './encrypted-store';

const KEY_SECRET_NAME = 'storage-key';

const KeyRecordSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ accountId: v.string(), key: v.string() }),
);

type StorageServices = Pick<AppServices, 'secretStore' | 'keyValueStore' | 'cryptography'>;

/** The encrypted entries of one account. `write` takes precedence over everything in `cache`. */
export interface AccountStorage extends Pick<EncryptedStore, 'read' | 'write' | 'close'> {
  cache: CacheStore;
}

export async function wipeAccountStorage({ secretStore, keyValueStore }: StorageServices) {
  // The key goes first, so that an interrupted wipe leaves nothing readable.
  await secretStore.removeItem(KEY_SECRET_NAME);
  const entryKeys = await listEntryKeys(keyValueStore);
  await Promise.all(entryKeys.map((key) => keyValueStore.removeItem(key)));
}

async function loadOrCreateKey(services: StorageServices, accountId: string): Promise<string> {
  const stored = v.safeParse(KeyRecordSchema, await services.secretStore.getItem(KEY_SECRET_NAME));
  if (stored.success && stored.output.accountId === accountId) return stored.output.key;

  await wipeAccountStorage(services);
  const key = await services.cryptography.generateKey();
  await services.secretStore.setItem(KEY_SECRET_NAME, JSON.stringify({ accountId, key }));
  return key;
}

/** Opens the account's storage. Whatever another account left on the device is wiped first. */
export async function openAccountStorage(
  services: StorageServices,
  accountId: string,
): Promise<AccountStorage> {
  const store = createEncryptedStore(services, await loadOrCreateKey(services, accountId));
  const cache = createCacheStore(store);
  return {
    cache,
    read: store.read,
    close: store.close,
    write: (name, value) => store.write(name, value, () => cache.clear()),
  };
}
