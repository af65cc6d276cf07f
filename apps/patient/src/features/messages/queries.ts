import { type ApiClient, readAllPages, readResponse } from '@portal/api-client';
import {
  createPageSchema,
  MAX_PAGE_SIZE,
  MessagePageSchema,
  type Thread,
  ThreadSchema,
} from '@portal/domain';
import { useIsFocused } from '@react-navigation/native';
import { queryOptions, replaceEqualDeep, useMutation, useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useAccount } from '../../session/account-context';
import { POLL_INTERVAL_MS } from '../../session/query-client';
import { useScreenRefresh } from '../../session/use-screen-refresh';
import {
  getHistoryKey,
  getThreadKey,
  getThreadListKey,
  removeRetractedBodies,
  THREAD_LISTS_KEY,
  updateHistory,
} from './cache';
import {
  appendOlderPage,
  applyRetractions,
  mergeNewestPage,
  type MessageHistory,
} from './message-history';

export function createThreadsQuery(api: ApiClient, patientId: string) {
  return queryOptions({
    queryKey: getThreadListKey(patientId),
    async queryFn({ client }) {
      const threads = await readAllPages((cursor) =>
        readResponse(
          createPageSchema(ThreadSchema),
          api.GET('/threads', { params: { query: { patientId, cursor, limit: MAX_PAGE_SIZE } } }),
        ),
      );
      removeRetractedBodies(client, threads);
      return threads;
    },
  });
}

export function useThreads(patientId: string) {
  return useQuery({ ...createThreadsQuery(useAccount().api, patientId), ...useScreenRefresh() });
}

export function createThreadQuery(api: ApiClient, threadId: string) {
  return queryOptions({
    queryKey: getThreadKey(threadId),
    queryFn: () =>
      readResponse(ThreadSchema, api.GET('/threads/{id}', { params: { path: { id: threadId } } })),
  });
}

export function useThread(threadId: string) {
  const { api, queryClient } = useAccount();
  return useQuery({
    ...createThreadQuery(api, threadId),
    // The copy in a list lets a thread that was never opened accept a message offline.
    initialData: () =>
      queryClient
        .getQueriesData<Thread[]>({ queryKey: THREAD_LISTS_KEY })
        .flatMap(([, threads = []]) => threads)
        .find(({ id }) => id === threadId),
    subscribed: useIsFocused(),
  });
}

function fetchMessagePage(api: ApiClient, threadId: string, cursor?: string) {
  return readResponse(
    MessagePageSchema,
    api.GET('/threads/{id}/messages', { params: { path: { id: threadId }, query: { cursor } } }),
  );
}

/** The default compares by index, so a new message would make it copy every older one. */
function shareHistory(previous: unknown, next: unknown): unknown {
  const getNewestId = (history: unknown) => (history as MessageHistory | undefined)?.items[0]?.id;
  return getNewestId(previous) === getNewestId(next) ? replaceEqualDeep(previous, next) : next;
}

/** Each sync is one request for the newest page, however many pages are loaded. */
export function useMessageHistory(threadId: string, isSocketConnected: boolean) {
  const { api, queryClient, outbox } = useAccount();
  const queryKey = getHistoryKey(threadId);
  return useQuery({
    queryKey,
    async queryFn() {
      const page = await fetchMessagePage(api, threadId);
      outbox.acknowledgeMessages(page.items.map(({ id }) => id));
      const history = queryClient.getQueryData<MessageHistory>(queryKey);
      return applyRetractions(mergeNewestPage(history, page), page.retractedSequences);
    },
    structuralSharing: shareHistory,
    subscribed: useIsFocused(),
    // The server sends a hint once, so a failed sync polls too until it succeeds.
    refetchInterval: ({ state }) => (isSocketConnected && !state.error ? false : POLL_INTERVAL_MS),
  });
}

/** The mutation takes the history's `nextCursor`. */
export function useLoadOlderMessages(threadId: string) {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: (cursor: string) => fetchMessagePage(api, threadId, cursor),
    onSuccess(page, cursor) {
      updateHistory(queryClient, threadId, (history) => appendOlderPage(history, cursor, page));
    },
  });
}

export function useOutboxEntries() {
  const { outbox } = useAccount();
  return useSyncExternalStore(outbox.subscribe, outbox.getEntries);
}
