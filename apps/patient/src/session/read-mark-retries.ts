import { getBackoffDelayMs, isTransientError } from '@portal/api-client';

const MAX_RETRY_COUNT = 3;

/** Mutation options for a read mark, which is idempotent and has no retry button. */
export const READ_MARK_RETRIES = {
  retry: (retryCount: number, error: Error) =>
    retryCount < MAX_RETRY_COUNT && isTransientError(error),
  retryDelay: getBackoffDelayMs,
};
