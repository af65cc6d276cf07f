import { DAY_MS, MINUTE_MS, SECOND_MS } from '@portal/domain';
import { afterAll, beforeEach, expect, vi } from 'vitest';
import { bookVisit, sendStaffMessage, signInAgain } from '../support/factories';
import { startFakePushService } from '../support/fake-push-service';
import { runConcurrently } from '../support/responses';
import {
  createPushToken,
  insertDevices,
  publishTestBroadcast,
  registerDevice,
} from '../support/test-devices';
import { test } from './fixtures';

// The SDK reads EXPO_BASE_URL at import, so the import must follow the fake's start.
const service = await startFakePushService();
vi.stubEnv('EXPO_BASE_URL', service.url);
const { createExpoPushSender } = await import('../../src/outbound/expo-push-sender');

beforeEach(() => void service.reset());
afterAll(service.stop);

const runJobs = (api) => api.runDueJobs(createExpoPushSender(api.db));

async function isRegistered(api, { pushToken }) {
  const rows = await api.queryRows('select from devices where push_token = $1', [pushToken]);
  return rows.length > 0;
}

/** Sends a push whose receipt reports DeviceNotRegistered. */
async function sendUndeliverablePush(clinic, device) {
  service.receiptErrorsByToken.set(device.pushToken, 'DeviceNotRegistered');
  await publishTestBroadcast(clinic, 'info');
  await runJobs(clinic.api);
}

async function runJobsAfter(api, delayMs) {
  api.clock.advanceBy(delayMs);
  await runJobs(api);
}

test('acceptance check 10: Urgent alert, through the real sender', async ({
  api,
  clinic,
  account,
  device,
}) => {
  await account.patch('/notification-prefs', { alerts: false });
  await publishTestBroadcast(clinic, 'advisory');
  const { id } = await publishTestBroadcast(clinic, 'urgent');

  await runJobs(api);

  expect(service.listAcceptedMessages(device.pushToken)).toEqual([
    {
      to: device.pushToken,
      title: 'Urgent alert',
      body: 'There is an urgent health alert. Open the app to read it now.',
      data: { type: 'broadcast', id, patientId: account.patientId },
      channelId: 'urgent',
      priority: 'high',
      sound: 'default',
      ttl: 259_200,
    },
  ]);
  const alerts = await account.get(`/broadcasts?patientId=${account.patientId}`);
  expect(alerts.items[0].id).toBe(id);
});

test("the ttl for a distant visit is capped at FCM's 28 days", async ({
  api,
  clinic,
  account,
  device,
}) => {
  await bookVisit(clinic, account.patientId, 90 * DAY_MS);
  await runJobs(api);
  expect(service.listAcceptedMessages(device.pushToken)).toMatchObject([{ ttl: 2_419_200 }]);
});

test('a broadcast is sent in requests of at most 100', async ({ api, clinic, account }) => {
  await insertDevices(api, account, 250);
  await publishTestBroadcast(clinic, 'info');
  await runJobs(api);
  expect(service.batches.map((batch) => batch.length).sort()).toEqual([58, 96, 96]);
  expect(new Set(service.batches.flat().map(({ to }) => to)).size).toBe(250);
});

test('separate senders share the limit of 600 a second', async ({ api, clinic, account }) => {
  await insertDevices(api, account, 1300);
  await publishTestBroadcast(clinic, 'info');
  const startTime = performance.now();
  await runConcurrently(3, () => runJobs(api));
  expect(service.batches.flat()).toHaveLength(1300);
  expect(performance.now() - startTime).toBeGreaterThan(2 * SECOND_MS);
});

test('a request that fails with 503 is retried', async ({ api, clinic, account, device }) => {
  service.failureStatuses.push(503);
  await sendStaffMessage(clinic.staff, account.threadId, 'Hello');
  await expect(runJobs(api)).rejects.toThrow('1 of 1 pushes failed');
  await runJobs(api);
  expect(service.listAcceptedMessages(device.pushToken)).toHaveLength(1);
});

test('a retry repeats only the pushes that failed', async ({ api, clinic, account, device }) => {
  await insertDevices(api, account, 2);
  service.ticketErrorsByToken.set(device.pushToken, 'MessageRateExceeded');
  await publishTestBroadcast(clinic, 'info');
  await expect(runJobs(api)).rejects.toThrow('1 of 3 pushes failed');
  service.reset();
  await runJobs(api);
  expect(service.batches).toMatchObject([[{ to: device.pushToken }]]);
});

test("another project's token does not block its batch", async ({
  api,
  clinic,
  account,
  device,
}) => {
  await registerDevice(api, await signInAgain(api, account), createPushToken('other'));
  await publishTestBroadcast(clinic, 'urgent');
  await runJobs(api);
  expect(service.listAcceptedMessages(device.pushToken)).toHaveLength(1);
});

test('a malformed token is retired without a request', async ({ api, clinic, account }) => {
  const device = await registerDevice(api, account, 'malformed');
  await publishTestBroadcast(clinic, 'info');
  await runJobs(api);
  expect(service.batches).toEqual([]);
  expect(await isRegistered(api, device)).toBe(false);
});

test('DeviceNotRegistered in a ticket retires the token', async ({ api, clinic, device }) => {
  service.ticketErrorsByToken.set(device.pushToken, 'DeviceNotRegistered');
  await publishTestBroadcast(clinic, 'info');
  await runJobs(api);
  expect(await isRegistered(api, device)).toBe(false);
});

test('DeviceNotRegistered in a receipt retires the token after 15 minutes', async ({
  api,
  clinic,
  device,
}) => {
  await sendUndeliverablePush(clinic, device);
  await runJobsAfter(api, 14 * MINUTE_MS);
  expect(await isRegistered(api, device)).toBe(true);
  await runJobsAfter(api, MINUTE_MS);
  expect(await isRegistered(api, device)).toBe(false);
});

test('a receipt that is not ready is requested again', async ({ api, clinic, device }) => {
  await sendUndeliverablePush(clinic, device);
  service.areReceiptsReady = false;
  await runJobsAfter(api, 15 * MINUTE_MS);
  expect(await isRegistered(api, device)).toBe(true);
  service.areReceiptsReady = true;
  await runJobsAfter(api, 15 * MINUTE_MS);
  expect(await isRegistered(api, device)).toBe(false);
});

test('a receipt does not retire a token that was registered again', async ({
  api,
  clinic,
  account,
  device,
}) => {
  await sendUndeliverablePush(clinic, device);
  api.clock.advanceBy(MINUTE_MS);
  await registerDevice(api, account, device.pushToken);
  await runJobsAfter(api, 15 * MINUTE_MS);
  expect(await isRegistered(api, device)).toBe(true);
});
