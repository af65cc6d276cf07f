import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { createQueryInvalidator } from '../src/session/query-invalidator';

const LATENCY_MS = 300;

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

/** Observes a query that returns the server's version as of the start of each request. */
function observeServer() {
  const queryClient = new QueryClient();
  const server = { version: 0, requestCount: 0 };
  const observer = new QueryObserver(queryClient, {
    queryKey: ['appointment', 'list'],
    queryFn() {
      server.requestCount += 1;
      return new Promise((resolve) => setTimeout(resolve, LATENCY_MS, server.version));
    },
  });
  onTestFinished(observer.subscribe(() => undefined));
  const invalidatePrefix = createQueryInvalidator(queryClient);
  return {
    server,
    getShownVersion: () => observer.getCurrentResult().data,
    publishChange(event = 'appointment') {
      server.version += 1;
      void invalidatePrefix([event]);
    },
  };
}

test('a change during the first request shows within a second', async () => {
  const { publishChange, getShownVersion } = observeServer();
  await vi.advanceTimersByTimeAsync(10);

  publishChange();
  await vi.advanceTimersByTimeAsync(1000);

  expect(getShownVersion()).toBe(1);
});

test('a burst is coalesced, and the data lags by less than a second', async () => {
  const { server, publishChange, getShownVersion } = observeServer();
  const changesPerSecond = 50;

  while (server.version < 3 * changesPerSecond) {
    publishChange();
    await vi.advanceTimersByTimeAsync(1000 / changesPerSecond);
  }

  expect(server.version - getShownVersion()).toBeLessThan(changesPerSecond);
  expect(server.requestCount).toBeLessThanOrEqual(3000 / LATENCY_MS + 1);
});

test('a hint for another prefix causes no request', async () => {
  const { server, publishChange } = observeServer();

  publishChange('thread');
  await vi.advanceTimersByTimeAsync(1000);

  expect(server.requestCount).toBe(1);
});
