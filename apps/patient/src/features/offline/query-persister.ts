import { hasProblemCode } from '@portal/api-client';
import type { QueryClient, QueryKey } from '@tanstack/react-query';
import * as v from 'valibot';
import type { CacheStore } from '../../storage/cache-store';
import { createSerialQueue } from '../../storage/serial-queue';
import { findCachePolicy, PRIORITIES } from './cache-policies';
import { trimData } from './trim-data';

/** An entry's name is its query's hash, which is the key as JSON. */
const QueryHashSchema = v.pipe(v.string(), v.parseJson(), v.array(v.unknown()));

export interface QueryPersister {
  /** Resolves once every saved query is in memory. */
  restoration: Promise<void>;
  stop(): void;
}

function parseQueryKey(queryHash: string): QueryKey {
  const result = v.safeParse(QueryHashSchema, queryHash);
  return result.success ? result.output : [];
}

function getPriority(queryHash: string): number {
  return findCachePolicy(parseQueryKey(queryHash))?.priority ?? 0;
}

/**
 * Mirrors the queries that have a cache policy in `cache`. Resolves once the start-up queries are
 * restored. The others follow one at a time, or at once when a screen needs them.
 */
export async function startQueryPersister(
  queryClient: QueryClient,
  cache: CacheStore,
): Promise<QueryPersister> {
  const queryCache = queryClient.getQueryCache();
  const queue = createSerialQueue();
  const savedHashes = (await cache.listNames()).sort(
    (first, second) => getPriority(second) - getPriority(first),
  );
  const restorationsByHash = new Map<string, Promise<void>>();
  const savedDataByHash = new Map<string, unknown>();
  const dirtyHashes = new Set<string>();
  let isStopped = false;

  async function restoreQuery(queryHash: string): Promise<void> {
    const queryKey = parseQueryKey(queryHash);
    const policy = findCachePolicy(queryKey);
    const entry = policy && (await cache.read(queryHash, policy));
    if (isStopped) return;
    if (!entry || isQueryGone(queryHash)) return cache.remove(queryHash);
    // A response that arrived first is newer.
    if (queryClient.getQueryData(queryKey) !== undefined) return;
    savedDataByHash.set(queryHash, entry.data);
    queryClient.setQueryData(queryKey, entry.data, { updatedAt: entry.updatedAt });
  }

  function restoreQueryOnce(queryHash: string): Promise<void> {
    // An unreadable entry is a cache miss.
    const restoration =
      restorationsByHash.get(queryHash) ?? restoreQuery(queryHash).catch(() => undefined);
    restorationsByHash.set(queryHash, restoration);
    return restoration;
  }

  function isQueryGone(queryHash: string): boolean {
    return hasProblemCode(
      queryCache.get(queryHash)?.state.error,
      'not_found',
      'patient_access_denied',
    );
  }

  async function saveQuery(queryHash: string): Promise<void> {
    dirtyHashes.delete(queryHash);
    const policy = findCachePolicy(parseQueryKey(queryHash));
    if (isStopped || !policy) return;
    const state = queryCache.get(queryHash)?.state;
    if (state?.data === undefined || isQueryGone(queryHash)) {
      savedDataByHash.delete(queryHash);
      if (cache.has(queryHash)) await cache.remove(queryHash);
      return;
    }
    // Structural sharing keeps the identity of data that a refetch did not change.
    if (cache.has(queryHash) && savedDataByHash.get(queryHash) === state.data) return;
    savedDataByHash.set(queryHash, state.data);
    await cache.write(
      queryHash,
      { data: trimData(state.data), updatedAt: state.dataUpdatedAt },
      policy,
    );
  }

  function scheduleSave(queryHash: string): void {
    if (dirtyHashes.has(queryHash)) return;
    dirtyHashes.add(queryHash);
    // After a storage error the data is still in memory, and its next update saves it again.
    queue.enqueue(() => saveQuery(queryHash)).catch(() => savedDataByHash.delete(queryHash));
  }

  const startupHashes = savedHashes.filter((hash) => getPriority(hash) >= PRIORITIES.startup);
  await Promise.all(startupHashes.map(restoreQueryOnce));
  // Saves queue behind this, so that eviction knows the size of every entry.
  const restoration = queue.enqueue(async () => {
    for (const queryHash of savedHashes) await restoreQueryOnce(queryHash);
  });

  const unsubscribe = queryCache.subscribe(({ type, query: { queryHash } }) => {
    if (type === 'added' && savedHashes.includes(queryHash)) void restoreQueryOnce(queryHash);
    if (type === 'added' || type === 'updated' || type === 'removed') scheduleSave(queryHash);
  });

  return {
    restoration,
    stop() {
      isStopped = true;
      unsubscribe();
    },
  };
}
