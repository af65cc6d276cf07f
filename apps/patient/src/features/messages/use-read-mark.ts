import { assertSuccess } from '@portal/api-client';
import type { Thread } from '@portal/domain';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccount } from '../../session/account-context';
import { READ_MARK_RETRIES } from '../../session/read-mark-retries';
import { createHomeQuery } from '../home/queries';
import { getThreadListKey, refreshQuery, updateHistory } from './message-cache';
import { applyReadMark } from './message-history';
import { useIsScreenLive } from './use-is-screen-live';

/** Marks the thread as read up to `seenSequence`, which is undefined if nothing unread is seen. */
export function useReadMark({ id, patientId }: Thread, seenSequence: number | undefined): void {
  const { api, queryClient } = useAccount();
  const isScreenLive = useIsScreenLive();
  const { mutate: sendReadMark } = useMutation({
    mutationFn: (sequence: number) =>
      assertSuccess(
        api.POST('/threads/{id}/read', { params: { path: { id } }, body: { sequence } }),
      ),
    ...READ_MARK_RETRIES,
    onSuccess(_response, sequence) {
      updateHistory(queryClient, id, (history) =>
        applyReadMark(history, { sender: 'staff', sequence }),
      );
      void refreshQuery(queryClient, getThreadListKey(patientId));
      void refreshQuery(queryClient, createHomeQuery(api, patientId).queryKey);
    },
  });

  useEffect(() => {
    if (isScreenLive && seenSequence !== undefined) sendReadMark(seenSequence);
  }, [isScreenLive, seenSequence, sendReadMark]);
}
