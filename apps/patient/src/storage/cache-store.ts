import * as v from 'valibot';
import {
  MAX_CACHE_BYTES,
  MAX_CACHE_ENTRY_BYTES,
  MAX_CACHE_ENTRY_COUNT,
  measureJsonBytes,
  selectWithinBudget,
} from './budgets';
import type { EncryptedStore } from './encrypted-store';

const NAME_PREFIX = 'cache:';

export interface CachePolicy {
  schema: v.GenericSchema;
  /** Eviction takes the lowest priority first, and within it the oldest `updatedAt`. */
  priority: number;
}

interface CacheEntry {
  data: unknown;
  updatedAt: number;
}

interface EntryMetadata {
  name: string;
  priority: number;
  updatedAt: number;
  byteCount: number;
}

/** Entries that can be fetched again. Only those that were read or written count in the budget. */
export interface CacheStore {
  listNames(): Promise<string[]>;
  has(name: string): boolean;
  read(name: string, policy: CachePolicy): Promise<CacheEntry | undefined>;
  /** Evicts whatever exceeds the budgets, which can be `entry` itself. Call it serially. */
  write(name: string, entry: CacheEntry, policy: CachePolicy): Promise<void>;
  remove(name: string): Promise<void>;
  clear(): Promise<void>;
}

function describeEntry(name: string, entry: CacheEntry, { priority }: CachePolicy): EntryMetadata {
  return { name, priority, updatedAt: entry.updatedAt, byteCount: measureJsonBytes(entry.data) };
}

function listEvictedEntries(entries: EntryMetadata[]): EntryMetadata[] {
  const rankedEntries = entries
    .filter(({ byteCount }) => byteCount <= MAX_CACHE_ENTRY_BYTES)
    .sort((first, second) => second.priority - first.priority || second.updatedAt - first.updatedAt)
    .slice(0, MAX_CACHE_ENTRY_COUNT);
  const retainedEntries = new Set(
    selectWithinBudget(rankedEntries, MAX_CACHE_BYTES, ({ byteCount }) => byteCount),
  );
  return entries.filter((entry) => !retainedEntries.has(entry));
}

export function createCacheStore(store: EncryptedStore): CacheStore {
  const metadataByName = new Map<string, EntryMetadata>();

  async function listNames(): Promise<string[]> {
    return (await store.listNames())
      .filter((name) => name.startsWith(NAME_PREFIX))
      .map((name) => name.slice(NAME_PREFIX.length));
  }

  function removeEntry(name: string): Promise<void> {
    metadataByName.delete(name);
    return store.remove(NAME_PREFIX + name);
  }

  return {
    listNames,
    has: (name) => metadataByName.has(name),
    async read(name, policy) {
      const entrySchema = v.object({ data: policy.schema, updatedAt: v.number() });
      const entry = await store.read(NAME_PREFIX + name, entrySchema);
      if (entry) metadataByName.set(name, describeEntry(name, entry, policy));
      return entry;
    },
    async write(name, entry, policy) {
      metadataByName.set(name, describeEntry(name, entry, policy));
      const evictedEntries = listEvictedEntries([...metadataByName.values()]);
      await Promise.all(evictedEntries.map((evicted) => removeEntry(evicted.name)));
      if (!metadataByName.has(name)) return;
      // After a failed write, the previous value would be restored as if it were the latest.
      await store.write(NAME_PREFIX + name, entry).catch(() => removeEntry(name));
    },
    remove: removeEntry,
    async clear() {
      await Promise.all((await listNames()).map(removeEntry));
    },
  };
}
