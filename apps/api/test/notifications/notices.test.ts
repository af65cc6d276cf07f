import { DAY_MS, HOUR_MS, MINUTE_MS } from '@portal/domain';
import { describe, expect } from 'vitest';
import {
  bookVisit,
  createAccount,
  createClinic,
  linkNewChart,
  requestVisit,
  revokeAccess,
  sendPatientMessage,
  sendStaffMessage,
  setClinicLicense,
  signInAgain,
} from '../support/factories';
import { failInserts } from '../support/faults';
import { runConcurrently } from '../support/responses';
import { createPushToken, publishTestBroadcast, registerDevice } from '../support/test-devices';
import { test } from './fixtures';

const sendReply = (clinic, account) => sendStaffMessage(clinic.staff, account.threadId, 'Hello');

function sendDocument(clinic, patientId) {
  const note = { patientId, title: 'Asthma plan', kind: 'note', body: 'Two puffs a day.' };
  return clinic.staff.post('/staff/documents', note);
}

async function callPatientIn(clinic, account) {
  const visit = await bookVisit(clinic, account.patientId, 10 * MINUTE_MS);
  await account.post(`/appointments/${visit.id}/checkin`, {});
  return clinic.staff.post(`/staff/appointments/${visit.id}/call`, {});
}

describe('devices', () => {
  test('each device of an account receives a push', async ({ api, clinic, account, device }) => {
    const secondDevice = await registerDevice(api, await signInAgain(api, account));
    await sendReply(clinic, account);
    expect(await device.receiveTitles()).toEqual(['New message']);
    expect(await secondDevice.receiveTitles()).toEqual(['New message']);
  });

  test('sign-out ends pushes', async ({ clinic, account, device }) => {
    await sendReply(clinic, account);
    await account.post('/auth/logout', { refresh_token: account.session.refresh_token });
    expect(await device.receiveTitles()).toEqual([]);
  });

  test('session expiry ends pushes', async ({ api, clinic, account, device }) => {
    api.clock.advanceBy(181 * DAY_MS);
    await sendReply(clinic, account);
    expect(await device.receiveTitles()).toEqual([]);
  });

  test('a second account takes the token of one that signed out offline', async ({
    api,
    clinic,
    account,
    device,
  }) => {
    const secondAccount = await createAccount(clinic);
    await registerDevice(api, secondAccount, device.pushToken);
    await sendReply(clinic, account);
    await sendDocument(clinic, secondAccount.patientId);
    expect(await device.receiveTitles()).toEqual(['New document']);
  });

  test('concurrent registrations leave a session with one token', async ({
    api,
    clinic,
    account,
  }) => {
    await runConcurrently(5, () => account.post('/devices', { pushToken: createPushToken() }));
    await sendReply(clinic, account);
    await api.runDueJobs();
    expect(api.sentPushes.filter(({ data }) => data.id === account.threadId)).toHaveLength(1);
  });
});

describe('toggles', () => {
  test('all are on for a new account', async ({ account }) => {
    const prefs = await account.get('/notification-prefs');
    expect(Object.values(prefs)).toEqual(Array(6).fill(true));
  });

  test('a change keeps the omitted ones', async ({ account }) => {
    await account.patch('/notification-prefs', { alerts: false });
    await account.patch('/notification-prefs', { messages: false });
    const prefs = await account.get('/notification-prefs');
    expect(prefs).toMatchObject({ alerts: false, messages: false, documents: true });
  });

  test("one guardian's do not affect another", async ({ api, clinic, account, device }) => {
    const guardian = await createAccount(clinic, { chartId: account.patientId });
    const guardianDevice = await registerDevice(api, guardian);
    await sendReply(clinic, account);
    await sendDocument(clinic, account.patientId);
    await publishTestBroadcast(clinic, 'advisory');
    await account.patch('/notification-prefs', {
      messages: false,
      documents: false,
      alerts: false,
    });
    expect(await device.receiveTitles()).toEqual([]);
    expect(await guardianDevice.receiveTitles()).toEqual([
      'New message',
      'New document',
      'New alert',
    ]);
  });
});

describe('messages and documents', () => {
  test('a push names the thread and holds no content', async ({ clinic, account, device }) => {
    await sendReply(clinic, account);
    expect(await device.receivePushes()).toEqual([
      {
        pushToken: device.pushToken,
        title: 'New message',
        body: 'You have a new message from the office.',
        data: { type: 'message', id: account.threadId, patientId: account.patientId },
        channelId: 'messages',
        ttlSeconds: 259_200,
      },
    ]);
  });

  test('concurrent resends of a reply notify once', async ({ clinic, account, device }) => {
    const url = `/staff/threads/${account.threadId}/messages`;
    await runConcurrently(5, () => clinic.staff.post(url, { id: 'reply-0001', body: 'Hello' }));
    expect(await device.receiveTitles()).toEqual(['New message']);
  });

  test('a reply is not stored without its job', async ({ api, clinic, account }) => {
    await failInserts(api, 'graphile_worker._private_jobs');
    await expect(sendReply(clinic, account)).rejects.toThrow('500');
    expect((await account.get(`/threads/${account.threadId}/messages`)).items).toEqual([]);
  });

  test("a patient's send and check-in enqueue no job", async ({ api, clinic, account }) => {
    const visit = await bookVisit(clinic, account.patientId, 10 * MINUTE_MS);
    await api.runDueJobs();
    await sendPatientMessage(account, 'We are outside');
    await account.post(`/appointments/${visit.id}/checkin`, {});
    expect(await api.queryRows('select id from graphile_worker.jobs')).toEqual([]);
  });

  test('each recipient receives their own patientId', async ({ api, account, device }) => {
    const secondClinic = await createClinic(api);
    const { chartId } = await linkNewChart(secondClinic, account);
    const guardianDevice = await registerDevice(
      api,
      await createAccount(secondClinic, { chartId }),
    );
    const { id } = await sendDocument(secondClinic, chartId);
    expect(await device.receivePushes()).toMatchObject([
      { data: { id, patientId: account.patientId } },
    ]);
    expect(await guardianDevice.receivePushes()).toMatchObject([
      { data: { id, patientId: chartId } },
    ]);
  });

  test('a retracted reply is not pushed', async ({ clinic, account, device }) => {
    const { id } = await sendReply(clinic, account);
    await clinic.staff.post(`/staff/threads/${account.threadId}/messages/${id}/retract`);
    expect(await device.receiveTitles()).toEqual([]);
  });

  test('a retracted document is not pushed', async ({ clinic, account, device }) => {
    const { id } = await sendDocument(clinic, account.patientId);
    await clinic.staff.post(`/staff/documents/${id}/retract`);
    expect(await device.receiveTitles()).toEqual([]);
  });

  test('nothing is pushed after the license lapses', async ({ clinic, account, device }) => {
    await sendReply(clinic, account);
    await setClinicLicense(clinic, false);
    expect(await device.receiveTitles()).toEqual([]);
  });
});

describe('appointments', () => {
  test.for([
    ['move', 'Appointment changed'],
    ['cancel', 'Appointment canceled'],
  ])('a staff %s notifies', async ([action, expectedTitle], { api, clinic, account, device }) => {
    const { id } = await bookVisit(clinic, account.patientId, 5 * DAY_MS);
    await device.receivePushes();
    const startsAt = api.clock.getInstant(6 * DAY_MS);
    await clinic.staff.post(`/staff/appointments/${id}/${action}`, { startsAt });
    expect(await device.receiveTitles()).toEqual([expectedTitle]);
  });

  test('a declined request notifies', async ({ clinic, account, device }) => {
    const { id } = await requestVisit(clinic, account);
    await clinic.staff.post(`/staff/appointments/${id}/decline`, {});
    expect(await device.receiveTitles()).toEqual(['Appointment request declined']);
  });

  test('a queued confirmation is dropped on cancellation', async ({ clinic, account, device }) => {
    const { id } = await bookVisit(clinic, account.patientId, 5 * DAY_MS);
    await clinic.staff.post(`/staff/appointments/${id}/cancel`, {});
    expect(await device.receiveTitles()).toEqual(['Appointment canceled']);
  });

  test.for(['reschedule', 'cancel'])(
    'a refused %s shows until the next action',
    async (change, { clinic, account }) => {
      const { id } = await bookVisit(clinic, account.patientId, 5 * DAY_MS);
      await account.post(`/appointments/${id}/${change}`, {});
      await clinic.staff.post(`/staff/appointments/${id}/decline`, {});
      expect(await account.get(`/appointments/${id}`)).toMatchObject({ refusedChange: change });
      await account.post(`/appointments/${id}/${change}`, {});
      expect(await account.get(`/appointments/${id}`)).toMatchObject({ refusedChange: null });
    },
  );

  test('"your turn" is one push, ahead of older jobs', async ({ clinic, account, device }) => {
    await publishTestBroadcast(clinic, 'urgent');
    await sendReply(clinic, account);
    await callPatientIn(clinic, account);
    expect(await device.receiveTitles()).toEqual(["It's your turn", 'New message', 'Urgent alert']);
  });

  test('"your turn" is dropped once the visit is complete', async ({ clinic, account, device }) => {
    const { id } = await callPatientIn(clinic, account);
    await clinic.staff.post(`/staff/appointments/${id}/complete`, {});
    expect(await device.receiveTitles()).toEqual([]);
  });
});

describe('broadcasts', () => {
  test('a device with several patients receives one push', async ({ clinic, account, device }) => {
    await linkNewChart(clinic, account, { firstName: 'Leo' });
    await publishTestBroadcast(clinic, 'info');
    expect(await device.receiveTitles()).toEqual(['New alert']);
  });

  test("another practice's is not pushed", async ({ api, device }) => {
    await publishTestBroadcast(await createClinic(api), 'urgent');
    expect(await device.receiveTitles()).toEqual([]);
  });

  test('a retracted one is not pushed', async ({ clinic, device }) => {
    const { id } = await publishTestBroadcast(clinic, 'urgent');
    await clinic.staff.post(`/staff/broadcasts/${id}/retract`);
    expect(await device.receiveTitles()).toEqual([]);
  });

  test('an expired one is not pushed', async ({ api, clinic, device }) => {
    await publishTestBroadcast(clinic, 'urgent', { expiresAt: api.clock.getInstant(HOUR_MS) });
    api.clock.advanceBy(HOUR_MS);
    expect(await device.receiveTitles()).toEqual([]);
  });

  test('an account revoked after the fan-out is skipped', async ({ clinic, account, device }) => {
    await publishTestBroadcast(clinic, 'urgent');
    await revokeAccess(clinic, account);
    expect(await device.receiveTitles()).toEqual([]);
  });
});
