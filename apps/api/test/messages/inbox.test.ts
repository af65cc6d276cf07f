import { MINUTE_MS } from '@portal/domain';
import { describe, expect } from 'vitest';
import {
  bookVisit,
  createAccount,
  createChart,
  revokeAccess,
  sendPatientMessage,
  sendStaffMessage,
} from '../support/factories';
import { test } from '../support/fixtures';
import { expectProblem, listAllItems, listIds } from '../support/responses';

const EMERGENCY_BODY = 'She has chest pain';

const getThread = (clinic, { threadId }) => clinic.staff.get(`/staff/threads/${threadId}`);
const markDone = (clinic, { threadId }) =>
  clinic.staff.send('POST', `/staff/threads/${threadId}/done`);

/** Opens a new patient's thread, one minute after the previous one. Returns its id. */
async function createOpenThread(clinic, body) {
  clinic.api.clock.advanceBy(MINUTE_MS);
  const message = await sendPatientMessage(await createAccount(clinic), body);
  return message.threadId;
}

describe('lists', () => {
  test('possible emergencies lead the open threads, then the longest waiting', async ({
    clinic,
  }) => {
    const oldest = await createOpenThread(clinic, 'Is the form ready?');
    const newer = await createOpenThread(clinic, 'Can I get a refill?');
    const emergency = await createOpenThread(clinic, EMERGENCY_BODY);

    const threads = await listAllItems(clinic.staff, '/staff/threads?filter=open&limit=1');

    expect(listIds(threads)).toEqual([emergency, oldest, newer]);
  });

  test('an answered thread is not open', async ({ clinic }) => {
    await sendStaffMessage(clinic.staff, await createOpenThread(clinic, 'Hello'), 'Hello');

    expect((await clinic.staff.get('/staff/threads?filter=open')).items).toEqual([]);
  });

  test('an open thread previews the question after Call in', async ({ clinic, account }) => {
    const { id } = await bookVisit(clinic, account.patientId, 10 * MINUTE_MS);
    await account.post(`/appointments/${id}/checkin`);
    await sendPatientMessage(account, 'Can I get a refill?');

    await clinic.staff.post(`/staff/appointments/${id}/call`);

    const { items } = await clinic.staff.get('/staff/threads?filter=open');
    expect(items).toMatchObject([{ lastMessage: { body: 'Can I get a refill?' } }]);
  });

  test('an answered thread previews the reply', async ({ clinic, account }) => {
    await sendPatientMessage(account, 'Can I get a refill?');

    await sendStaffMessage(clinic.staff, account.threadId, 'Yes');

    expect((await getThread(clinic, account)).lastMessage).toEqual({
      kind: 'text',
      sender: 'staff',
      body: 'Yes',
    });
  });

  test('the nonempty filter omits threads without a message', async ({ clinic, account }) => {
    await createChart(clinic);
    await sendStaffMessage(clinic.staff, account.threadId, 'Welcome');

    const { items } = await clinic.staff.get('/staff/threads?filter=nonempty');

    expect(listIds(items)).toEqual([account.threadId]);
  });

  test('the summary counts open threads and names the oldest emergency', async ({ clinic }) => {
    await createOpenThread(clinic, 'Is the form ready?');
    const oldestEmergency = await createOpenThread(clinic, EMERGENCY_BODY);
    await createOpenThread(clinic, EMERGENCY_BODY);

    expect(await clinic.staff.get('/staff/threads/summary')).toMatchObject({
      openCount: 3,
      emergencyCount: 2,
      oldestEmergency: { id: oldestEmergency },
    });
  });
});

describe('accounts', () => {
  test('a thread names each account and its relationship', async ({ clinic, account }) => {
    expect((await getThread(clinic, account)).accounts).toEqual([
      { id: account.session.user.id, email: account.email, relationship: 'child', hasAccess: true },
    ]);
  });

  test('a revoked account stays listed, without access', async ({ clinic, account }) => {
    await revokeAccess(clinic, account);

    expect((await getThread(clinic, account)).accounts).toMatchObject([
      { email: account.email, hasAccess: false },
    ]);
  });
});

describe('marking done', () => {
  test('closes the thread and marks it as read', async ({ clinic, account }) => {
    await sendPatientMessage(account, EMERGENCY_BODY);
    await markDone(clinic, account);

    expect(await getThread(clinic, account)).toMatchObject({
      awaitingReplySince: null,
      possibleEmergency: false,
      unreadCount: 0,
    });
  });

  test('is refused the second time', async ({ clinic, account }) => {
    await sendPatientMessage(account, 'Thank you');
    await markDone(clinic, account);

    expectProblem(await markDone(clinic, account), 409, 'already_done');
  });

  test("lasts until the patient's next message", async ({ api, clinic, account }) => {
    await sendPatientMessage(account, 'Thank you');
    await markDone(clinic, account);
    api.clock.advanceBy(MINUTE_MS);

    const { sentAt } = await sendPatientMessage(account, 'One more question');

    expect(await getThread(clinic, account)).toMatchObject({ awaitingReplySince: sentAt });
  });

  test('outlasts the retraction of a later reply', async ({ clinic, account }) => {
    await sendPatientMessage(account, EMERGENCY_BODY);
    await markDone(clinic, account);
    const reply = await sendStaffMessage(clinic.staff, account.threadId, 'Wrong patient');

    await clinic.staff.post(`/staff/threads/${account.threadId}/messages/${reply.id}/retract`);

    expect(await getThread(clinic, account)).toMatchObject({ awaitingReplySince: null });
  });
});
