import { assertSuccess, getBackoffDelayMs, isTransientError } from '@portal/api-client';
import type { Thread } from '@portal/domain';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccount } from '../../session/account-context';
import { createHomeQuery } from '../home/queries';
import { getThreadListKey, refreshQuery, updateHistory } from './message-cache';
import { applyReadMark } from './message-history';
import { useIsScreenLive } from './use-is-screen-live';

const MAX_RETRY_COUNT = 3;

/** Marks the thread as read up to `seenSequence`, which is undefined if nothing unread is seen. */
export function useReadMark({ id, patientId }: Thread, seenSequence: number | undefined): void {
  const { api, queryClient } = useAccount();
  const isScreenLive = useIsScreenLive();
  const { mutate: sendReadMark } = useMutation({
    mutationFn: (sequence: number) =>
      assertSuccess(
        api.POST('/threads/{id}/read', { params: { path: { id } }, body: { sequence } }),
      ),
    retry: (retryCount, error) => retryCount < MAX_RETRY_COUNT && isTransientError(error),
    retryDelay: getBackoffDelayMs,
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
