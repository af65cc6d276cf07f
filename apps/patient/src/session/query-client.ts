import { isTransientError } from '@portal/api-client';
import { SECOND_MS } from '@portal/domain';
import { QueryClient, type QueryKey } from '@tanstack/react-query';

export const PATIENTS_QUERY_KEY = ['patients'] as const;
export const POLL_INTERVAL_MS = 30 * SECOND_MS;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: Infinity,
        retry: (failureCount, error) => failureCount === 0 && isTransientError(error),
      },
      // By default an offline write would wait and then run unattended, perhaps hours later.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/**
 * Refetches after a change on the server. A fetch in flight may predate the change, so one more
 * follows it, shared by all callers. Canceling it instead would starve the query during a burst.
 */
export async function refreshQuery(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  const joinRunningFetch = { cancelRefetch: false };
  await queryClient.refetchQueries({ queryKey, fetchStatus: 'fetching' }, joinRunningFetch);
  await queryClient.invalidateQueries({ queryKey }, joinRunningFetch);
}
