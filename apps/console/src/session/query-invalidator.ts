import { hashKey, type QueryClient, type QueryKey } from '@tanstack/react-query';

const MIN_REFETCH_INTERVAL_MS = 200;

/**
 * Returns a function that refetches the queries under a key prefix. Calls made during a refetch
 * coalesce into one more refetch: canceling it instead would starve the page during a burst.
 */
export function createQueryInvalidator(queryClient: QueryClient) {
  const runningHashes = new Set<string>();
  const pendingHashes = new Set<string>();

  return async function invalidatePrefix(queryKey: QueryKey): Promise<void> {
    const hash = hashKey(queryKey);
    pendingHashes.add(hash);
    if (runningHashes.has(hash)) return;

    runningHashes.add(hash);
    while (pendingHashes.has(hash)) {
      // A request in flight may predate the change, so it is awaited and then repeated.
      await queryClient.refetchQueries(
        { queryKey, fetchStatus: 'fetching' },
        { cancelRefetch: false },
      );
      pendingHashes.delete(hash);
      await Promise.all([
        queryClient.invalidateQueries({ queryKey }),
        new Promise((resolve) => setTimeout(resolve, MIN_REFETCH_INTERVAL_MS)),
      ]);
    }
    runningHashes.delete(hash);
  };
}
