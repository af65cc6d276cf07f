import * as v from 'valibot';
import type { AppServices } from '../ports/app-services';

const KEY_SECRET_NAME = 'storage-key';
const ENTRY_PREFIX = 'account:';
/** Raise this, and migrate in `read`, when the shape of a stored value changes. */
const FORMAT_VERSION = 1;

const KeyRecordSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ accountId: v.string(), key: v.string() }),
);

type StorageServices = Pick<AppServices, 'secretStore' | 'keyValueStore' | 'cryptography'>;

/** Encrypted entries of one account. Names are not encrypted, so they may hold only ids. */
export interface AccountStorage {
  /** Returns undefined for an entry that is missing, damaged or not of this schema. */
  read<Value>(name: string, schema: v.GenericSchema<unknown, Value>): Promise<Value | undefined>;
  write(name: string, value: unknown): Promise<void>;
  remove(name: string): Promise<void>;
  /** Finishes the queued operations and refuses later ones. */
  close(): Promise<void>;
}

export async function wipeAccountStorage({ secretStore, keyValueStore }: StorageServices) {
  // The key goes first, so that an interrupted wipe leaves nothing readable.
  await secretStore.removeItem(KEY_SECRET_NAME);
  const entryKeys = (await keyValueStore.getAllKeys()).filter((key) =>
    key.startsWith(ENTRY_PREFIX),
  );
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
  const { keyValueStore, cryptography } = services;
  const key = await loadOrCreateKey(services, accountId);
  let lastOperation: Promise<unknown> = Promise.resolve();
  let isClosed = false;

  /** Encryption is asynchronous, so unqueued writes to one entry could land out of order. */
  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    if (isClosed) return Promise.reject(new Error('The account storage is closed'));
    const result = lastOperation.then(operation);
    lastOperation = Promise.allSettled([result]);
    return result;
  }

  return {
    read: (name, schema) =>
      enqueueOperation(async () => {
        const ciphertext = await keyValueStore.getItem(ENTRY_PREFIX + name);
        if (ciphertext === null) return undefined;
        const plaintext = await cryptography.decrypt(ciphertext, key).catch(() => undefined);
        const entrySchema = v.object({ version: v.literal(FORMAT_VERSION), value: schema });
        const entry = v.safeParse(v.pipe(v.string(), v.parseJson(), entrySchema), plaintext);
        return entry.success ? entry.output.value : undefined;
      }),
    write: (name, value) =>
      enqueueOperation(async () => {
        const plaintext = JSON.stringify({ version: FORMAT_VERSION, value });
        await keyValueStore.setItem(
          ENTRY_PREFIX + name,
          await cryptography.encrypt(plaintext, key),
        );
      }),
    remove: (name) => enqueueOperation(() => keyValueStore.removeItem(ENTRY_PREFIX + name)),
    async close() {
      isClosed = true;
      await lastOperation;
    },
  };
}
