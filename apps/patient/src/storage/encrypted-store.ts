import * as v from 'valibot';
import type { AppServices } from '../ports/app-services';
import type { KeyValueStore } from '../ports/key-value-store';
import { createSerialQueue, type SerialQueue } from './serial-queue';

const ENTRY_PREFIX = 'account:';
/** Raise this, and migrate in `read`, when the shape of a stored value changes. */
const FORMAT_VERSION = 1;

/** JSON values under one key. Names are not encrypted, so they may hold only ids. */
export interface EncryptedStore {
  listNames(): Promise<string[]>;
  /** Returns undefined for an entry that is missing, damaged or not of this schema. */
  read: <Value>(
    name: string,
    schema: v.GenericSchema<unknown, Value>,
  ) => Promise<Value | undefined>;
  /**
   * Replaces the value of a write to `name` that has not started. If the device refuses the write,
   * it is retried once after `freeSpace`.
   */
  write(name: string, value: unknown, freeSpace?: () => Promise<void>): Promise<void>;
  remove(name: string): Promise<void>;
  /** Finishes the queued operations and refuses later ones. */
  close: () => Promise<void>;
}

export async function listEntryKeys(keyValueStore: KeyValueStore): Promise<string[]> {
  return (await keyValueStore.getAllKeys()).filter((key) => key.startsWith(ENTRY_PREFIX));
}

export function createEncryptedStore(
  { keyValueStore, cryptography }: Pick<AppServices, 'keyValueStore' | 'cryptography'>,
  encryptionKey: string,
): EncryptedStore {
  const queuesByName = new Map<string, SerialQueue>();
  const queuedWritesByName = new Map<string, { value: unknown; result: Promise<void> }>();
  let isClosed = false;

  /** Each entry has its own queue: its operations stay in order, and delay no other entry's. */
  function enqueueOperation<Result>(name: string, operation: () => Promise<Result>) {
    if (isClosed) return Promise.reject(new Error('The encrypted store is closed'));
    const queue = queuesByName.get(name) ?? createSerialQueue();
    queuesByName.set(name, queue);
    return queue.enqueue(operation);
  }

  async function writeEntry(
    name: string,
    value: unknown,
    freeSpace?: () => Promise<void>,
  ): Promise<void> {
    const plaintext = JSON.stringify({ version: FORMAT_VERSION, value });
    const ciphertext = await cryptography.encrypt(plaintext, encryptionKey);
    try {
      await keyValueStore.setItem(ENTRY_PREFIX + name, ciphertext);
    } catch (error) {
      if (!freeSpace) throw error;
      await freeSpace();
      await keyValueStore.setItem(ENTRY_PREFIX + name, ciphertext);
    }
  }

  return {
    listNames: async () =>
      (await listEntryKeys(keyValueStore)).map((key) => key.slice(ENTRY_PREFIX.length)),
    read: (name, schema) =>
      enqueueOperation(name, async () => {
        const ciphertext = await keyValueStore.getItem(ENTRY_PREFIX + name);
        if (ciphertext === null) return undefined;
        const plaintext = await cryptography
          .decrypt(ciphertext, encryptionKey)
          .catch(() => undefined);
        const entrySchema = v.object({ version: v.literal(FORMAT_VERSION), value: schema });
        const entry = v.safeParse(v.pipe(v.string(), v.parseJson(), entrySchema), plaintext);
        return entry.success ? entry.output.value : undefined;
      }),
    write(name, value, freeSpace) {
      const queuedWrite = queuedWritesByName.get(name);
      if (queuedWrite && !isClosed) {
        queuedWrite.value = value;
        return queuedWrite.result;
      }
      const newWrite = {
        value,
        result: enqueueOperation(name, (): Promise<void> => {
          queuedWritesByName.delete(name);
          return writeEntry(name, newWrite.value, freeSpace);
        }),
      };
      queuedWritesByName.set(name, newWrite);
      return newWrite.result;
    },
    remove(name) {
      // A later write must run after the removal, so it cannot join an earlier write.
      queuedWritesByName.delete(name);
      return enqueueOperation(name, () => keyValueStore.removeItem(ENTRY_PREFIX + name));
    },
    async close() {
      isClosed = true;
      await Promise.all([...queuesByName.values()].map((queue) => queue.waitUntilIdle()));
    },
  };
}
