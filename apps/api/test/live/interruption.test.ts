import { expect, onTestFinished, vi } from 'vitest';
import { startLiveHub } from '../../src/live/live-hub';
import { getThreadTopic } from '../../src/live/topics';
import { sendStaffMessage } from '../support/factories';
import { test } from '../support/fixtures';
import { openThreadSocket } from '../support/test-socket';

function terminateListenConnection(api) {
  return api.queryRows(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query ilike 'listen %'`);
}

/** The API refuses a handshake with 503 until it listens again. */
function waitForSocket(api, account) {
  return vi.waitUntil(
    async () => {
      const socket = await openThreadSocket(api, account);
      return socket.status === 101 && socket;
    },
    { timeout: 30_000, interval: 100 },
  );
}

test('a lost LISTEN connection closes sockets, so that clients catch up', async ({
  api,
  account,
}) => {
  const socket = await waitForSocket(api, account);

  await terminateListenConnection(api);

  expect(await socket.waitForClose()).toBe(1013);
});

test('hints resume after a lost LISTEN connection', async ({ api, clinic, account }) => {
  const interrupted = await waitForSocket(api, account);
  await terminateListenConnection(api);
  await interrupted.waitForClose();

  const socket = await waitForSocket(api, account);
  const { id } = await sendStaffMessage(clinic.staff, account.threadId, 'Results are in.');

  expect(await socket.waitForEvent(id)).toEqual({ event: 'message', id });
});

test('a hint is sent again after its NOTIFY fails', async ({ api, account }) => {
  const socket = await waitForSocket(api, account);
  const query = vi.fn(api.queryRows).mockRejectedValueOnce(new Error('Connection terminated'));
  const hub = await startLiveHub({ ...api, pool: { query } });
  onTestFinished(hub.stop);
  const event = { event: 'message', id: 'message-1' };

  hub.publish(getThreadTopic(account.threadId), event);

  expect(await socket.waitForEvent(event.id)).toEqual(event);
});
