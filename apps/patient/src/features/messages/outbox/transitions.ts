import type { OutboxEntry } from './outbox-store';

const MAX_FAILURE_COUNT = 3;

export const INITIAL_SEND_STATE = { state: 'pending', failureCount: 0, refusalCode: null } as const;

/**
 * The last allowed failure also fails the thread's later entries. They may not be sent out of
 * order, and would otherwise show as pending while nothing is being sent.
 */
export function recordFailure(entries: OutboxEntry[], id: string): OutboxEntry[] {
  const failedEntry = entries.find((entry) => entry.id === id);
  if (!failedEntry) return entries;

  const failureCount = failedEntry.failureCount + 1;
  if (failureCount < MAX_FAILURE_COUNT) {
    return entries.map((entry) => (entry.id === id ? { ...entry, failureCount } : entry));
  }
  return entries.map((entry) =>
    entry.threadId === failedEntry.threadId ? { ...entry, state: 'failed' } : entry,
  );
}

/** A refused entry may never be accepted, so it does not block the thread's later entries. */
export function recordRefusal(
  entries: OutboxEntry[],
  id: string,
  refusalCode: string,
): OutboxEntry[] {
  return entries.map((entry) =>
    entry.id === id ? { ...entry, state: 'failed', refusalCode } : entry,
  );
}

export function requeueFailedEntries(entries: OutboxEntry[], threadId: string): OutboxEntry[] {
  return entries.map((entry) =>
    entry.threadId === threadId && entry.state === 'failed'
      ? { ...entry, ...INITIAL_SEND_STATE }
      : entry,
  );
}
