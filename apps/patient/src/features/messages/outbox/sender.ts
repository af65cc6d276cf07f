import {
  getBackoffDelayMs,
  hasProblemCode,
  isTransientError,
  ProblemError,
} from '@portal/api-client';
import type { NetworkMonitor } from '../../../ports/network-monitor';
import type { OutboxEntry, OutboxStore } from './outbox-store';
import { recordFailure, recordRefusal } from './transitions';

export interface SenderOptions {
  networkMonitor: NetworkMonitor;
  /** Rejects with the API client's ProblemError or UnreachableError. */
  sendMessage: (entry: OutboxEntry) => Promise<unknown>;
}

/** Sends pending entries, one at a time per thread, until the returned function is called. */
export function startSender(store: OutboxStore, options: SenderOptions): () => void {
  const inFlightThreadIds = new Set<string>();
  const backoffTimersByThreadId = new Map<string, ReturnType<typeof setTimeout>>();
  let canSend = false;
  let interruptionCount = 0;

  function sendPendingEntries(): void {
    if (!canSend) return;
    for (const entry of store.getEntries()) {
      const { threadId, state } = entry;
      const isThreadBusy = inFlightThreadIds.has(threadId) || backoffTimersByThreadId.has(threadId);
      if (state !== 'pending' || isThreadBusy) continue;

      inFlightThreadIds.add(threadId);
      void sendEntry(entry).finally(() => {
        inFlightThreadIds.delete(threadId);
        sendPendingEntries();
      });
    }
  }

  async function sendEntry(entry: OutboxEntry): Promise<void> {
    const initialInterruptionCount = interruptionCount;
    try {
      await options.sendMessage(entry);
      await store.applyUpdate((entries) => entries.filter(({ id }) => id !== entry.id));
    } catch (error) {
      // An attempt that overlapped time offline is not a failure.
      if (interruptionCount === initialInterruptionCount) await handleSendError(entry, error);
    }
  }

  async function handleSendError(entry: OutboxEntry, error: unknown): Promise<void> {
    if (hasProblemCode(error, 'unauthenticated')) {
      // The session has expired. The entry stays pending for the next sign-in.
      startBackoff(entry);
    } else if (error instanceof ProblemError && !isTransientError(error)) {
      await store.applyUpdate((entries) => recordRefusal(entries, entry.id, error.problem.code));
    } else {
      await store.applyUpdate((entries) => recordFailure(entries, entry.id));
      const updatedEntry = store.getEntries().find(({ id }) => id === entry.id);
      if (canSend && updatedEntry?.state === 'pending') startBackoff(updatedEntry);
    }
  }

  function startBackoff({ threadId, failureCount }: OutboxEntry): void {
    const timer = setTimeout(() => {
      backoffTimersByThreadId.delete(threadId);
      sendPendingEntries();
    }, getBackoffDelayMs(failureCount));
    backoffTimersByThreadId.set(threadId, timer);
  }

  function resumeSending(): void {
    canSend = true;
    sendPendingEntries();
  }

  function pauseSending(): void {
    canSend = false;
    interruptionCount += 1;
    for (const timer of backoffTimersByThreadId.values()) clearTimeout(timer);
    backoffTimersByThreadId.clear();
  }

  const unsubscribeFromStore = store.subscribe(sendPendingEntries);
  const unsubscribeFromNetwork = options.networkMonitor.subscribe((isOnline) => {
    if (isOnline) resumeSending();
    else pauseSending();
  });

  return () => {
    unsubscribeFromStore();
    unsubscribeFromNetwork();
    pauseSending();
  };
}
