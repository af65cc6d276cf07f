import { isTransientError } from '@portal/api-client';
import { SECOND_MS } from '@portal/domain';
import { notifyManager, type Query, type QueryClient } from '@tanstack/react-query';

/** Far below the request timeout, so that saved data does not pass for current that long. */
export const SLOW_FETCH_MS = 3 * SECOND_MS;

/**
 * Reports the API as unreachable while a query on screen has met a transient error, or shows saved
 * data during a slow fetch. A query with `meta.isBackground` does not count.
 */
export function watchReachability(
  queryClient: QueryClient,
  onChange: (isReachable: boolean) => void,
): () => void {
  const queryCache = queryClient.getQueryCache();
  const timersByHash = new Map<string, ReturnType<typeof setTimeout>>();
  const slowHashes = new Set<string>();

  function isFailing({ queryHash, state, meta }: Query): boolean {
    if (meta?.isBackground) return false;
    if (slowHashes.has(queryHash) && state.data !== undefined) return true;
    return isTransientError(state.fetchFailureReason ?? state.error);
  }

  // Deferred, because the query cache also emits events while React renders.
  const reportReachability = notifyManager.batchCalls(() => {
    onChange(!queryCache.findAll({ type: 'active' }).some(isFailing));
  });

  function startTimer(queryHash: string): void {
    if (timersByHash.has(queryHash)) return;
    const timer = setTimeout(() => {
      slowHashes.add(queryHash);
      reportReachability();
    }, SLOW_FETCH_MS);
    timersByHash.set(queryHash, timer);
  }

  function stopTimer(queryHash: string): void {
    clearTimeout(timersByHash.get(queryHash));
    timersByHash.delete(queryHash);
    slowHashes.delete(queryHash);
  }

  const unsubscribe = queryCache.subscribe(({ type, query }) => {
    if (type === 'observerOptionsUpdated' || type === 'observerResultsUpdated') return;
    if (type !== 'removed' && query.state.fetchStatus === 'fetching') startTimer(query.queryHash);
    else stopTimer(query.queryHash);
    reportReachability();
  });

  return () => {
    unsubscribe();
    for (const timer of timersByHash.values()) clearTimeout(timer);
  };
}
