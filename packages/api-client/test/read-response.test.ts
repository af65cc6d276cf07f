import * as v from 'valibot';
import { expect, test } from 'vitest';
import {
  createApiClient,
  hasProblemCode,
  isTransientError,
  readAllPages,
  readResponse,
  UnreachableError,
} from '../src';
import { sendJson, sendProblem, startStubServer } from './support/stub-server';

async function readHealth(sendResponse, timeoutMs) {
  const client = createApiClient({ baseUrl: await startStubServer(sendResponse), timeoutMs });
  return readResponse(v.object({ status: v.string() }), client.GET('/health'));
}

test('fields that a newer server adds are dropped', async () => {
  const health = await readHealth((response) => sendJson(response, { status: 'ok', uptime: 1 }));

  expect(health).toEqual({ status: 'ok' });
});

test("the API's 403 is a permanent error with its code", async () => {
  const result = readHealth((response) => sendProblem(response, 403, 'patient_access_denied'));
  const error = await result.catch((reason) => reason);

  expect(hasProblemCode(error, 'patient_access_denied')).toBe(true);
  expect(isTransientError(error)).toBe(false);
});

test.for([
  ["a proxy's HTML 403", (response) => response.writeHead(403).end('<h1>Forbidden</h1>')],
  ["a proxy's JSON 403", (response) => sendJson(response, { message: 'Forbidden' }, 403)],
  ["a captive portal's 200", (response) => response.end('<h1>Guest Wi-Fi</h1>')],
  ['a response of another shape', (response) => sendJson(response, { status: 1 })],
  ['a reset connection', (response) => response.destroy()],
])('%s is an UnreachableError', async ([, sendResponse]) => {
  await expect(readHealth(sendResponse)).rejects.toBeInstanceOf(UnreachableError);
});

test.for([
  ['its headers', () => undefined],
  ['the end of its body', (response) => response.write('{"status":')],
])('a response that stalls before %s times out', async ([, sendResponse]) => {
  await expect(readHealth(sendResponse, 100)).rejects.toBeInstanceOf(UnreachableError);
});

test('readAllPages follows each cursor', async () => {
  const pages = {
    first: { items: [1, 2], nextCursor: 'second' },
    second: { items: [3], nextCursor: null },
  };

  expect(await readAllPages(async (cursor = 'first') => pages[cursor])).toEqual([1, 2, 3]);
});
