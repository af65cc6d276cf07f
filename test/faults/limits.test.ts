import { randomBytes, randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { MAX_PDF_BYTES, MINUTE_MS } from '@portal/domain';
import pMap from 'p-map';
import { describe, expect } from 'vitest';
import { createCapacityLimiter } from '../../apps/api/src/http/capacity-limiter';
import { sendRefreshToken } from '../../apps/api/test/support/auth-requests';
import { uploadPdf } from '../../apps/api/test/support/documents';
import { createKeyClient, signInAgain } from '../../apps/api/test/support/factories';
import {
  countStatuses,
  expectProblem,
  runConcurrently,
} from '../../apps/api/test/support/responses';
import { openThreadSocket } from '../../apps/api/test/support/test-socket';
import { test } from './support/limit-fixtures';
import { startDownload, startUpload } from './support/stalled-transfers';

const JSON_HEADERS = { 'content-type': 'application/json' };
const POLL_OPTIONS = { timeout: MINUTE_MS };
const MESSAGE_TOO_BIG_CLOSE_CODE = 1009;
const ABNORMAL_CLOSE_CODE = 1006;

function repeatTask(count, runTask) {
  return pMap(Array(count).keys(), runTask, { concurrency: 50 });
}

function postRawMessage(account, json) {
  return account.send('POST', `/threads/${account.threadId}/messages`, json, JSON_HEADERS);
}

function createLargestPdf() {
  const content = randomBytes(MAX_PDF_BYTES);
  content.write('%PDF-1.7');
  return content;
}

describe('a JSON body', () => {
  test.for([
    ['be at most 65536 bytes', 413, `"${'x'.repeat(70_000)}"`],
    ['nest at most 32 levels', 400, '['.repeat(30_000) + ']'.repeat(30_000)],
    ['have at most 5000 values', 400, JSON.stringify(Array(30_000).fill(0))],
  ])('must %s', async ([requirement, status, value], { account }) => {
    const responses = await repeatTask(100, () => postRawMessage(account, `{"body":${value}}`));

    expect(countStatuses(responses)).toEqual({ [status]: 100 });
    expect(responses[0].body.detail).toBe(`body must ${requirement}.`);
  });

  test('may have any number of brackets inside a string', async ({ account }) => {
    const body = '\\"[{,'.repeat(200);

    const response = await postRawMessage(account, JSON.stringify({ id: randomUUID(), body }));

    expect(response).toMatchObject({ status: 201, body: { body } });
  });

  test('may hold the longest alert with every character escaped', async ({ clinic }) => {
    const json = `{"title":"Masks","severity":"info","body":"${'\\ud83d\\ude37'.repeat(20_000)}"}`;

    const alert = await clinic.staff.post('/staff/broadcasts', json, JSON_HEADERS);

    expect(alert.body).toBe('😷'.repeat(20_000));
  });
});

describe('a flood', () => {
  test('of messages is refused after 1,000', async ({ account }) => {
    const responses = await repeatTask(1200, () =>
      postRawMessage(account, JSON.stringify({ id: randomUUID(), body: 'Hello' })),
    );

    expect(countStatuses(responses)).toEqual({ 201: 1000, 429: 200 });
    expectProblem(responses.at(-1), 429, 'rate_limited');
    expect(Number(responses.at(-1).headers['retry-after'])).toBeGreaterThan(0);
  });

  test('of appointment requests is refused after 300', async ({ clinic, account }) => {
    const form = {
      patientId: account.patientId,
      providerId: clinic.provider.id,
      visitType: 'phone',
    };

    const responses = await repeatTask(350, (index) =>
      account.send('POST', '/appointments', { ...form, reason: `Reason ${index}` }),
    );

    expect(countStatuses(responses)).toEqual({ 201: 300, 429: 50 });
  });

  test('of refresh calls is refused after 120, and the session stays valid', async ({
    server,
    account,
  }) => {
    const responses = await repeatTask(150, () =>
      sendRefreshToken(server, '/auth/refresh', account.session),
    );

    expect(countStatuses(responses)).toEqual({ 200: 120, 429: 30 });
    expect(await account.send('GET', '/patients')).toMatchObject({ status: 200 });
  });
});

describe('the largest PDF', () => {
  test('can be uploaded 5 times at once', async ({ clinic, account }) => {
    const documents = await runConcurrently(5, () =>
      uploadPdf(clinic, account.patientId, createLargestPdf()),
    );

    expect(new Set(documents.map(({ id }) => id)).size).toBe(5);
  });

  test('is refused beyond 5 uploads of one account and 7 in all', async ({ server, clinic }) => {
    const colleague = await createKeyClient(clinic, 'desk');

    const firstUploads = Array.from({ length: 10 }, () => startUpload(server, clinic.staff));
    await expect
      .poll(() => countStatuses(firstUploads), POLL_OPTIONS)
      .toEqual({ pending: 5, 429: 5 });
    const laterUploads = Array.from({ length: 10 }, () => startUpload(server, colleague));
    await expect
      .poll(() => countStatuses(laterUploads), POLL_OPTIONS)
      .toEqual({ pending: 2, 429: 8 });
  });

  test('releases its capacity when its upload is aborted', async ({ server, clinic, account }) => {
    const uploads = Array.from({ length: 6 }, () => startUpload(server, clinic.staff));
    await expect.poll(() => countStatuses(uploads), POLL_OPTIONS).toHaveProperty('429');

    for (const upload of uploads) upload.abortUpload();

    await expect
      .poll(() => uploadPdf(clinic, account.patientId, '%PDF-1.7'), POLL_OPTIONS)
      .toMatchObject({ kind: 'pdf' });
  });

  test('is streamed to 32 stalled readers of one account', async ({ server, clinic, account }) => {
    const content = createLargestPdf();
    const { id } = await uploadPdf(clinic, account.patientId, content);

    const downloads = await repeatTask(40, () => startDownload(server, account, id));

    expect(countStatuses(downloads)).toEqual({ 200: 32, 429: 8 });
    const { response } = downloads.find(({ status }) => status === 200);
    expect(content.equals(await buffer(response))).toBe(true);
  });
});

describe('a socket', () => {
  test('is closed by a frame over 1 KiB', async ({ server, account }) => {
    const { socket, waitForClose } = await openThreadSocket(server, account);

    socket.send(Buffer.alloc(1025));

    expect(await waitForClose()).toBe(MESSAGE_TOO_BIG_CLOSE_CODE);
  });

  test('is terminated by a flood of small frames', async ({ server, account }) => {
    const { socket, waitForClose } = await openThreadSocket(server, account);

    for (let index = 0; index < 1000; index += 1) socket.send('x');

    expect(await waitForClose()).toBe(ABNORMAL_CLOSE_CODE);
  });

  test('is terminated when its peer stops reading', async ({ server, account }) => {
    const activeReader = await openThreadSocket(server, account);
    const stalledReader = await openThreadSocket(server, account);
    stalledReader.socket.pause();

    // Long ids fill the operating system's buffers with few hints: 14 MB in all.
    for (let batchIndex = 0; batchIndex < 250; batchIndex += 1) {
      const event = { event: 'thread', id: String(batchIndex).padEnd(7000, 'x') };
      const payload = JSON.stringify([{ topic: `thread:${account.threadId}`, event }]);
      // PostgreSQL merges identical payloads, so each has its own trailing whitespace.
      await server.queryRows(
        `select pg_notify('live_hints', $1 || repeat(' ', n)) from generate_series(1, 8) n`,
        [payload],
      );
      await activeReader.waitForEvent(event.id);
    }
    stalledReader.socket.resume();

    expect(await stalledReader.waitForClose()).toBe(ABNORMAL_CLOSE_CODE);
    expect(stalledReader.events.length).toBeLessThan(activeReader.events.length);
  });

  test('is refused beyond 100 of one session, until one closes', async ({ server, account }) => {
    const connections = await repeatTask(120, () => openThreadSocket(server, account));
    expect(countStatuses(connections)).toEqual({ 101: 100, 429: 20 });

    connections.find(({ status }) => status === 101).socket.terminate();

    await expect
      .poll(() => openThreadSocket(server, account), POLL_OPTIONS)
      .toMatchObject({ status: 101 });
  });

  test('is refused beyond 500 of one account', async ({ server, account }) => {
    const sessions = await repeatTask(6, () => signInAgain(server, account));

    const connections = await repeatTask(600, (index) =>
      openThreadSocket(server, sessions[index % sessions.length]),
    );

    expect(countStatuses(connections)).toEqual({ 101: 500, 429: 100 });
  });

  // The benchmark of open threads holds this many real sockets, which takes too long for a test.
  test('is refused beyond 10,000 in one process', () => {
    const limiter = createCapacityLimiter();
    const reserveSocket = (index) =>
      limiter.reserveCapacity('sockets', { type: 'key', keyId: `key_${index}` });

    for (let index = 0; index < 10_000; index += 1) reserveSocket(index);

    expect(() => reserveSocket(10_000)).toThrow('One process may have at most 10000 open sockets.');
  });
});
