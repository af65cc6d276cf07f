import type { ServerClock } from '@portal/api-client';
import type { Thread } from '@portal/domain';
import type { Cryptography } from '../../../ports/cryptography';
import { createRandomId } from '../../../session/random-id';
import type { AccountStorage } from '../../../storage/account-storage';
import { loadOutboxStore, type OutboxEntry, type OutboxStore } from './outbox-store';
import { type SenderOptions, startSender } from './sender';
import { INITIAL_SEND_STATE, requeueFailedEntries } from './transitions';

/** Keeps the encrypted outbox below the 2 MB that Android can read from one storage entry. */
export const MAX_OUTBOX_SIZE = 200;

export class OutboxFullError extends Error {}

interface OutboxOptions extends SenderOptions {
  storage: AccountStorage;
  cryptography: Cryptography;
  clock: ServerClock;
}

/** The account's unsent messages. They survive restarts and session expiry. */
export interface Outbox extends Pick<OutboxStore, 'getEntries' | 'subscribe'> {
  /** Counts pending and failed messages. */
  getUnsentCount: () => number;
  /**
   * Resolves once the message is stored, and rejects if it cannot be. The thread's failed messages
   * are retried ahead of it, to preserve their order.
   */
  enqueueMessage(thread: Thread, body: string): Promise<void>;
  retryThread(threadId: string): Promise<void>;
  removeEntries(predicate: (entry: OutboxEntry) => boolean): Promise<void>;
  /** Drops the entries that the API is known to have, although their responses were lost. */
  acknowledgeMessages(messageIds: string[]): void;
  close(): void;
}

export async function openOutbox(options: OutboxOptions): Promise<Outbox> {
  const { storage, cryptography, clock } = options;
  const store = await loadOutboxStore(storage);
  const stopSender = startSender(store, options);

  return {
    getEntries: store.getEntries,
    subscribe: store.subscribe,
    getUnsentCount: () => store.getEntries().length,
    enqueueMessage({ id: threadId, patientId, practiceId }, body) {
      const entry: OutboxEntry = {
        id: createRandomId(cryptography),
        threadId,
        patientId,
        practiceId,
        body,
        queuedAt: clock.now().toISOString(),
        ...INITIAL_SEND_STATE,
      };
      return store.commitUpdate((entries) => {
        if (entries.length >= MAX_OUTBOX_SIZE) {
          throw new OutboxFullError(`The outbox is at its limit of ${MAX_OUTBOX_SIZE} entries`);
        }
        return [...requeueFailedEntries(entries, threadId), entry];
      });
    },
    retryThread: (threadId) =>
      store.applyUpdate((entries) => requeueFailedEntries(entries, threadId)),
    removeEntries: (predicate) =>
      store.commitUpdate((entries) => entries.filter((entry) => !predicate(entry))),
    acknowledgeMessages(messageIds) {
      const isUnsent = ({ id }: OutboxEntry) => !messageIds.includes(id);
      if (store.getEntries().every(isUnsent)) return;
      void store.applyUpdate((entries) => entries.filter(isUnsent));
    },
    close: stopSender,
  };
}
