import { getBackoffDelayMs, isTransientError } from '@portal/api-client';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useIsScreenLive } from './use-is-screen-live';

const MAX_RETRY_COUNT = 3;

interface ReadMarkOptions<Mark> {
  /** Identifies what the user sees. Undefined while nothing on screen is unread. */
  mark: Mark | undefined;
  sendMark: (mark: Mark) => Promise<unknown>;
  onSuccess: (mark: Mark) => void;
}

/** Sends each new `mark` once the screen is live. */
export function useReadMark<Mark>({ mark, sendMark, onSuccess }: ReadMarkOptions<Mark>): void {
  const isScreenLive = useIsScreenLive();
  const { mutate } = useMutation({
    mutationFn: sendMark,
    // A read mark is idempotent, and has no retry button.
    retry: (retryCount, error) => retryCount < MAX_RETRY_COUNT && isTransientError(error),
    retryDelay: getBackoffDelayMs,
    onSuccess: (_response, sentMark) => onSuccess(sentMark),
  });

  useEffect(() => {
    if (isScreenLive && mark !== undefined) mutate(mark);
  }, [isScreenLive, mark, mutate]);
}
