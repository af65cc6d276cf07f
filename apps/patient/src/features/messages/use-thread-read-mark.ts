import { assertSuccess } from '@portal/api-client';
import type { Thread } from '@portal/domain';
import { useAccount } from '../../session/account-context';
import { refreshQuery } from '../../session/query-client';
import { useReadMark } from '../../session/use-read-mark';
import { createHomeQuery } from '../home/queries';
import { getThreadListKey, updateHistory } from './cache';
import { applyReadMark } from './message-history';

/** Marks the thread as read up to `seenSequence`, which is undefined if nothing unread is seen. */
export function useThreadReadMark(
  { id, patientId }: Thread,
  seenSequence: number | undefined,
): void {
  const { api, queryClient } = useAccount();
  useReadMark({
    mark: seenSequence,
    sendMark: (sequence) =>
      assertSuccess(
        api.POST('/threads/{id}/read', { params: { path: { id } }, body: { sequence } }),
      ),
    onSuccess(sequence) {
      updateHistory(queryClient, id, (history) =>
        applyReadMark(history, { sender: 'staff', sequence }),
      );
      void refreshQuery(queryClient, getThreadListKey(patientId));
      void refreshQuery(queryClient, createHomeQuery(api, patientId).queryKey);
    },
  });
}
