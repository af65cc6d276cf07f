import { InstantSchema } from '@portal/domain';
import * as v from 'valibot';
import type { AccountStorage } from '../../../storage/account-storage';
import { createSerialQueue } from '../../../storage/serial-queue';

const STORAGE_ENTRY_NAME = 'outbox';

const OutboxEntrySchema = v.object({
  /** The message id. The API stores it once, however many times it is sent. */
  id: v.string(),
  threadId: v.string(),
  patientId: v.string(),
  practiceId: v.string(),
  body: v.string(),
  queuedAt: InstantSchema,
  state: v.picklist(['pending', 'failed']),
  failureCount: v.number(),
  /** The problem code, if the API refused the message permanently. */
  refusalCode: v.nullable(v.string()),
});
export type OutboxEntry = v.InferOutput<typeof OutboxEntrySchema>;

type EntriesUpdate = (entries: OutboxEntry[]) => OutboxEntry[];

export interface OutboxStore {
  /** Oldest first. The array keeps its identity until an update. */
  getEntries: () => OutboxEntry[];
  subscribe: (listener: () => void) => () => void;
  /** Takes effect only after it is stored. Rejects, and changes nothing, if the write fails. */
  commitUpdate(update: EntriesUpdate): Promise<void>;
  /** Takes effect even if the write fails. For updates whose loss causes only a resend. */
  applyUpdate(update: EntriesUpdate): Promise<void>;
}

export async function loadOutboxStore(storage: AccountStorage): Promise<OutboxStore> {
  const listeners = new Set<() => void>();
  let entries = (await storage.read(STORAGE_ENTRY_NAME, v.array(OutboxEntrySchema))) ?? [];
  const updateQueue = createSerialQueue();

  /** Updates run serially, so that each one starts from the result of the previous one. */
  function enqueueUpdate(
    update: EntriesUpdate,
    persistEntries: (nextEntries: OutboxEntry[]) => Promise<void>,
  ): Promise<void> {
    return updateQueue.enqueue(async () => {
      const nextEntries = update(entries);
      await persistEntries(nextEntries);
      entries = nextEntries;
      for (const listener of listeners) listener();
    });
  }

  const writeEntries = (nextEntries: OutboxEntry[]) =>
    storage.write(STORAGE_ENTRY_NAME, nextEntries);

  return {
    getEntries: () => entries,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    commitUpdate: (update) => enqueueUpdate(update, writeEntries),
    applyUpdate: (update) =>
      enqueueUpdate(update, (nextEntries) => writeEntries(nextEntries).catch(() => undefined)),
  };
}
