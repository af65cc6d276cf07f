import type { Thread } from '@portal/domain';
import type { QueryClient } from '@tanstack/react-query';
import { applyRetractions, type MessageHistory } from './message-history';

export const THREAD_LISTS_KEY = ['threads'];
export const getThreadListKey = (patientId: string) => [...THREAD_LISTS_KEY, patientId];
export const getThreadKey = (threadId: string) => ['thread', threadId];
export const getHistoryKey = (threadId: string) => ['messages', threadId];

/** Does nothing for a thread whose history is not loaded. */
export function updateHistory(
  queryClient: QueryClient,
  threadId: string,
  update: (history: MessageHistory) => MessageHistory,
): void {
  queryClient.setQueryData<MessageHistory>(
    getHistoryKey(threadId),
    (history) => history && update(history),
  );
}

/** Applies retractions to saved histories, so that they need not wait for the thread to open. */
export function removeRetractedBodies(queryClient: QueryClient, threads: Thread[]): void {
  for (const { id, retractedSequences } of threads) {
    if (!retractedSequences?.length) continue;
    updateHistory(queryClient, id, (history) => applyRetractions(history, retractedSequences));
  }
}
