import { afterEach, describe, expect, jest, test } from '@jest/globals';
import { HOUR_MS, MAX_MESSAGE_LENGTH } from '@portal/domain';
import { QueryObserver } from '@tanstack/react-query';
import * as v from 'valibot';
import { mergeNewestPage } from '../../src/features/messages/message-history';
import { MAX_OUTBOX_SIZE } from '../../src/features/messages/outbox/outbox';
import { MAX_SAVED_ITEM_COUNT, trimData } from '../../src/features/offline/trim-data';
import { openAccount } from '../../src/session/account';
import { isApiReachableAtom } from '../../src/session/connectivity';
import { SLOW_FETCH_MS } from '../../src/session/reachability';
import { openAccountStorage } from '../../src/storage/account-storage';
import {
  MAX_CACHE_ENTRY_BYTES,
  MAX_CACHE_ENTRY_COUNT,
  measureJsonBytes,
} from '../../src/storage/budgets';
import { buildMessage, THREAD } from '../messages/sample-messages';
import { buildSession } from '../support/auth-stand-in';
import { buildPage, EMPTY_HOME, LEO, MAYA } from '../support/sample-data';
import { createTestServices } from '../support/test-services';

const { user } = buildSession();
const HOME_KEY = ['home', MAYA.id];
const HISTORY_KEY = ['messages', THREAD.id];

afterEach(() => {
  jest.useRealTimers();
});

/** The in-memory stores use only microtasks, so every pending write ends before a timer fires. */
const flushWrites = () => new Promise((resolve) => setTimeout(resolve));
const listCacheKeys = ({ keyValueStore }) =>
  [...keyValueStore.entries.keys()].filter((key) => key.includes('cache:'));

async function openOfflineAccount(services = createTestServices()) {
  services.networkMonitor.setOnline(false);
  const account = await openAccount(services, { user }, {});
  const fetchData = (queryKey, data) =>
    account.queryClient.query({ queryKey, queryFn: () => JSON.parse(JSON.stringify(data)) });
  return { ...account, services, fetchData };
}

async function restartAccount(account) {
  await flushWrites();
  await account.close();
  const restarted = await openOfflineAccount(account.services);
  await flushWrites();
  return restarted;
}

function writeCacheEntry({ cache }, name, { byteCount = 10, priority = 1, updatedAt = 0 } = {}) {
  const data = 'x'.repeat(byteCount - '""'.length);
  return cache.write(name, { data, updatedAt }, { priority, schema: v.string() });
}

function buildHistory(newestSequence, messageCount, overrides) {
  const items = Array.from({ length: messageCount }, (_, index) =>
    buildMessage(newestSequence - index, overrides),
  );
  return buildPage(items, 'older');
}

describe('query persistence', () => {
  test('a refetch of unchanged data writes nothing', async () => {
    const firstRun = await openOfflineAccount();
    await firstRun.fetchData(HOME_KEY, EMPTY_HOME);
    const account = await restartAccount(firstRun);
    const setItem = jest.spyOn(account.services.keyValueStore, 'setItem');
    await account.fetchData(HOME_KEY, EMPTY_HOME);
    await flushWrites();
    expect(setItem).not.toHaveBeenCalled();
  });

  test.each([[['unlisted']], [['providerSearch', { q: 'oncology', subscribed: false }]]])(
    'the query %j is not saved',
    async (queryKey) => {
      const account = await openOfflineAccount();
      await account.fetchData(queryKey, { pages: [buildPage([])] });
      await flushWrites();
      expect(listCacheKeys(account.services)).toEqual([]);
    },
  );

  test('an entry that fails its schema is deleted instead of restored', async () => {
    const firstRun = await openOfflineAccount();
    await firstRun.fetchData(HOME_KEY, { unread: 'none' });
    const account = await restartAccount(firstRun);
    expect(account.queryClient.getQueryData(HOME_KEY)).toBeUndefined();
    expect(listCacheKeys(account.services)).toEqual([]);
  });

  test('start-up does not wait for message histories', async () => {
    const firstRun = await openOfflineAccount();
    await firstRun.fetchData(HOME_KEY, EMPTY_HOME);
    await firstRun.fetchData(HISTORY_KEY, buildHistory(3, 3));
    const { keyValueStore } = firstRun.services;
    const { getItem } = keyValueStore;
    keyValueStore.getItem = (key) =>
      key.includes('messages') ? new Promise(jest.fn()) : getItem(key);
    const account = await restartAccount(firstRun);
    expect(account.queryClient.getQueryData(HOME_KEY)).toEqual(EMPTY_HOME);
  });

  test('a long thread keeps its newest messages', async () => {
    const firstRun = await openOfflineAccount();
    await firstRun.fetchData(HISTORY_KEY, buildHistory(500, 400));
    const account = await restartAccount(firstRun);
    expect(account.queryClient.getQueryData(HISTORY_KEY).items).toEqual(
      buildHistory(500, MAX_SAVED_ITEM_COUNT).items,
    );
  });

  test('a trimmed thread regains its cursor at the next sync', () => {
    const newestPage = buildHistory(505, 30);
    expect(mergeNewestPage(trimData(buildHistory(500, 400)), newestPage)).toEqual(newestPage);
  });

  test('a page of long items is shortened to fit one entry', () => {
    const trimmed = trimData({ pages: [buildHistory(30, 30, { body: 'x'.repeat(20_000) })] });
    expect(trimmed.pages[0].items).toHaveLength(7);
    expect(measureJsonBytes(trimmed)).toBeLessThan(MAX_CACHE_ENTRY_BYTES);
  });
});

describe('budgets', () => {
  test('eviction takes the oldest entry of the lowest priority', async () => {
    const storage = await openAccountStorage(createTestServices(), user.id);
    await writeCacheEntry(storage, 'important', { priority: 2 });
    for (let index = 1; index <= MAX_CACHE_ENTRY_COUNT; index += 1) {
      await writeCacheEntry(storage, `entry-${index}`, { updatedAt: index });
    }
    const names = await storage.cache.listNames();
    expect(names).toHaveLength(MAX_CACHE_ENTRY_COUNT);
    expect(names).not.toContain('entry-1');
  });

  test("a full cache, outbox and drafts fit Android's limits", async () => {
    const { storage, outbox, drafts, services } = await openOfflineAccount();
    // JSON needs 6 bytes for a control character, more than for any other.
    const longestBody = '\u0001'.repeat(MAX_MESSAGE_LENGTH);
    for (let index = 0; index < 20; index += 1) {
      await writeCacheEntry(storage, `entry-${index}`, { byteCount: MAX_CACHE_ENTRY_BYTES / 2 });
      drafts.save({ name: `draft-${index}`, patientId: MAYA.id }, 'x'.repeat(49_000));
    }
    await outbox.enqueueMessage(THREAD, longestBody);
    await storage.write('outbox', Array(MAX_OUTBOX_SIZE).fill(outbox.getEntries()[0]));

    const sizes = [...services.keyValueStore.entries.values()].map(({ length }) => length);
    expect(Math.max(...sizes)).toBeLessThan(2_000_000);
    expect(sizes.reduce((total, size) => total + size)).toBeLessThan(4_400_000);
  });

  test('a failed outbox write evicts the cache and succeeds', async () => {
    const account = await openOfflineAccount();
    const { services } = account;
    await writeCacheEntry(account.storage, 'entry');
    const { setItem } = services.keyValueStore;
    services.keyValueStore.setItem = (key, value) =>
      listCacheKeys(services).length > 0
        ? Promise.reject(new Error('SQLITE_FULL'))
        : setItem(key, value);
    await account.outbox.enqueueMessage(THREAD, 'Hello');
    expect((await restartAccount(account)).outbox.getUnsentCount()).toBe(1);
  });
});

describe('write scheduling', () => {
  test('an outbox write does not wait for a cache write', async () => {
    const { storage, outbox, services } = await openOfflineAccount();
    jest.spyOn(services.keyValueStore, 'setItem').mockReturnValueOnce(new Promise(jest.fn()));
    void writeCacheEntry(storage, 'blocked');
    await flushWrites();
    await outbox.enqueueMessage(THREAD, 'Hello');
    expect(outbox.getUnsentCount()).toBe(1);
  });

  test('keystrokes share a queued draft write, which stores the latest text', async () => {
    const account = await openOfflineAccount();
    const setItem = jest.spyOn(account.services.keyValueStore, 'setItem');
    const draftKey = { name: 'message', patientId: MAYA.id };
    for (const text of ['H', 'He', 'Hello']) account.drafts.save(draftKey, text);
    expect((await restartAccount(account)).drafts.find(draftKey, v.string())).toBe('Hello');
    expect(setItem).toHaveBeenCalledTimes(1);
  });
});

test("the server clock's offset survives a restart", async () => {
  const account = await openOfflineAccount();
  const date = new Date(Date.now() + 5 * HOUR_MS).toUTCString();
  account.clock.recordResponse(new Response(null, { headers: { date } }));
  const { clock } = await restartAccount(account);
  expect((clock.now() - Date.now()) / HOUR_MS).toBeCloseTo(5);
});

test('a slow refetch counts as offline long before its timeout', async () => {
  jest.useFakeTimers();
  const { queryClient, atomStore, fetchData } = await openOfflineAccount();
  await fetchData(HOME_KEY, EMPTY_HOME);
  const queryFn = () => new Promise(jest.fn());
  new QueryObserver(queryClient, { queryKey: HOME_KEY, queryFn }).subscribe(jest.fn());

  await jest.advanceTimersByTimeAsync(SLOW_FETCH_MS - 10);
  expect(atomStore.get(isApiReachableAtom)).toBe(true);
  await jest.advanceTimersByTimeAsync(20);
  expect(atomStore.get(isApiReachableAtom)).toBe(false);
});

describe.each([
  ['a patient', { patientId: LEO.id, practiceId: THREAD.practiceId }],
  ["one of a patient's practices", { patientId: MAYA.id, practiceId: 'prac_revoked' }],
])('when %s leaves the patient list', (_description, owner) => {
  const revokedThread = { ...THREAD, id: 'thr_revoked', ...owner };
  const getDraftKey = ({ id, patientId, practiceId }) => ({ name: id, patientId, practiceId });

  async function revokeAndRestart() {
    const account = await openOfflineAccount();
    for (const thread of [THREAD, revokedThread]) {
      await account.fetchData(['thread', thread.id], thread);
      await account.fetchData(['messages', thread.id], buildHistory(1, 1));
      await account.outbox.enqueueMessage(thread, 'Unsent');
      account.drafts.save(getDraftKey(thread), 'Draft');
    }
    await account.fetchData(['threads', owner.patientId], [revokedThread]);
    await account.fetchData(['patients'], [MAYA]);
    return restartAccount(account);
  }

  test('only the other cache entries remain', async () => {
    const { storage } = await revokeAndRestart();
    const expectedNames = ['["messages","thr_1"]', '["patients"]', '["thread","thr_1"]'];
    expect((await storage.cache.listNames()).sort()).toEqual(expectedNames);
  });

  test('only the other drafts and unsent messages remain', async () => {
    const { drafts, outbox } = await revokeAndRestart();
    expect(outbox.getEntries()).toMatchObject([{ threadId: THREAD.id }]);
    expect(drafts.find(getDraftKey(revokedThread), v.string())).toBeUndefined();
    expect(drafts.find(getDraftKey(THREAD), v.string())).toBe('Draft');
  });
});
