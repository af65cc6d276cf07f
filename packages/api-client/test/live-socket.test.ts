import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { getBackoffDelayMs, openLiveSocket, ProblemError, UnreachableError } from '../src';
import { createProblem } from './support/stub-server';

beforeEach(() => {
  vi.useFakeTimers();
});

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

function openStubbedSocket() {
  const sockets = [];
  class StubSocket {
    close = vi.fn(() => this.onclose());

    constructor(url, protocols) {
      sockets.push(Object.assign(this, { url, protocols }));
    }
  }
  vi.stubGlobal('WebSocket', StubSocket);
  const options = {
    url: 'https://portal.example/threads/th_1/live',
    tokenSource: { getAccessToken: vi.fn(() => 'access-1') },
    onEvent: vi.fn(),
    onConnectionChange: vi.fn(),
    verifyAccess: vi.fn().mockResolvedValue(undefined),
  };
  return { ...options, sockets, closeSocket: openLiveSocket(options) };
}

test('the token is a subprotocol, and stays out of the URL', () => {
  expect(openStubbedSocket().sockets).toMatchObject([
    { url: 'wss://portal.example/threads/th_1/live', protocols: ['portal.v1', 'bearer.access-1'] },
  ]);
});

test('only known events are delivered', () => {
  const { sockets, onEvent } = openStubbedSocket();

  for (const data of ['{', '{"event":"unknown","id":"1"}', '{"event":"message","id":"2"}']) {
    sockets[0].onmessage({ data });
  }

  expect(onEvent).toHaveBeenCalledExactlyOnceWith({ event: 'message', id: '2' });
});

test('a dropped socket reconnects and reports each change', async () => {
  const { sockets, onConnectionChange } = openStubbedSocket();

  sockets[0].onopen();
  sockets[0].onclose();
  await vi.runAllTimersAsync();
  sockets[1].onopen();

  expect(onConnectionChange.mock.calls.flat()).toEqual([true, false, true]);
});

test('a reconnect uses the token that verifyAccess renewed', async () => {
  const { sockets, verifyAccess, tokenSource } = openStubbedSocket();
  verifyAccess.mockImplementation(async () =>
    tokenSource.getAccessToken.mockReturnValue('access-2'),
  );

  sockets[0].onclose();
  await vi.runAllTimersAsync();

  expect(sockets[1].protocols).toContain('bearer.access-2');
});

test('reconnecting continues through an outage', async () => {
  const { sockets, verifyAccess } = openStubbedSocket();
  verifyAccess
    .mockRejectedValueOnce(new UnreachableError())
    .mockRejectedValueOnce(new ProblemError(createProblem(503, 'unavailable')));

  sockets[0].onclose();
  await vi.runAllTimersAsync();

  expect(verifyAccess).toHaveBeenCalledTimes(3);
  expect(sockets).toHaveLength(2);
});

test('reconnecting stops when access has ended', async () => {
  const { sockets, verifyAccess } = openStubbedSocket();
  verifyAccess.mockRejectedValue(new ProblemError(createProblem(403, 'patient_access_denied')));

  sockets[0].onclose();
  await vi.runAllTimersAsync();

  expect(verifyAccess).toHaveBeenCalledOnce();
  expect(sockets).toHaveLength(1);
});

test('a socket that the caller closed does not reconnect', async () => {
  const { sockets, closeSocket } = openStubbedSocket();

  closeSocket();
  await vi.runAllTimersAsync();

  expect(sockets[0].close).toHaveBeenCalledOnce();
  expect(sockets).toHaveLength(1);
});

test('closing during verifyAccess cancels the reconnect', async () => {
  const { sockets, closeSocket, verifyAccess } = openStubbedSocket();
  verifyAccess.mockImplementation(async () => closeSocket());

  sockets[0].onclose();
  await vi.runAllTimersAsync();

  expect(sockets).toHaveLength(1);
});

test.for([
  [0, 1000],
  [3, 8000],
  [2000, 30_000],
])('retry %i waits for half to all of %i ms', ([retryIndex, ceilingMs]) => {
  const delayMs = getBackoffDelayMs(retryIndex);

  expect(delayMs).toBeGreaterThanOrEqual(ceilingMs / 2);
  expect(delayMs).toBeLessThanOrEqual(ceilingMs);
});
