import { type ApiClient, hasProblemCode, readResponse } from '@portal/api-client';
import { MessageSchema } from '@portal/domain';
import { MutationObserver, type QueryClient } from '@tanstack/react-query';
import { refreshQuery } from '../../session/query-client';
import { getHistoryKey, getThreadKey, getThreadListKey, updateHistory } from './cache';
import { addSentMessage } from './message-history';
import type { OutboxEntry } from './outbox/outbox-store';

/** The outbox's transport. As a mutation, it shares the query client's handling of lost access. */
export function createSendMessage(api: ApiClient, queryClient: QueryClient) {
  const mutation = new MutationObserver(queryClient, {
    mutationFn: ({ id, threadId, body }: OutboxEntry) =>
      readResponse(
        MessageSchema,
        api.POST('/threads/{id}/messages', {
          params: { path: { id: threadId } },
          body: { id, body },
        }),
      ),
    onSuccess(message, { threadId, patientId }) {
      // The message enters the history before it leaves the outbox, so its bubble never flickers.
      updateHistory(queryClient, threadId, (history) => addSentMessage(history, message));
      void refreshQuery(queryClient, getHistoryKey(threadId));
      void refreshQuery(queryClient, getThreadListKey(patientId));
    },
    onError(error, { threadId }) {
      if (hasProblemCode(error, 'not_subscribed')) {
        void refreshQuery(queryClient, getThreadKey(threadId));
      }
    },
  });
  return (entry: OutboxEntry) => mutation.mutate(entry);
}
