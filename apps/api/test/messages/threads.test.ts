import { MINUTE_MS } from '@portal/domain';
import { expect } from 'vitest';
import {
  bookVisit,
  createAccount,
  revokeAccess,
  sendPatientMessage,
  sendStaffMessage,
} from '../support/factories';
import { test as baseTest } from '../support/fixtures';
import { listAllItems, listIds, runConcurrently } from '../support/responses';

const test = baseTest.extend({
  otherGuardian: async ({ clinic, account }, provide) =>
    provide(await createAccount(clinic, { chartId: account.patientId })),
});

const getThread = (account) => account.get(`/threads/${account.threadId}`);
const listMessages = async (account) =>
  (await account.get(`/threads/${account.threadId}/messages`)).items;
const markRead = (account, sequence) =>
  account.post(`/threads/${account.threadId}/read`, { sequence });
const getStaffThread = async (clinic) => (await clinic.staff.get('/staff/threads')).items[0];

test('a chart has an empty thread from the start', async ({ account }) => {
  expect(await getThread(account)).toMatchObject({
    lastMessage: null,
    lastMessageAt: null,
    unreadCount: 0,
    shared: false,
  });
});

test('a thread shows its last message', async ({ clinic, account }) => {
  await sendPatientMessage(account, 'Are you open?');
  const { sentAt } = await sendStaffMessage(clinic.staff, account.threadId, 'Yes, until 5.');

  expect(await getThread(account)).toMatchObject({
    lastMessage: { sender: 'staff', kind: 'text', body: 'Yes, until 5.' },
    lastMessageAt: sentAt,
  });
});

test('a thread is shared while another account has access', async ({
  clinic,
  account,
  otherGuardian,
}) => {
  expect((await getThread(account)).shared).toBe(true);

  await revokeAccess(clinic, otherGuardian);
  expect((await getThread(account)).shared).toBe(false);
});

test('no response names another account', async ({ account, otherGuardian }) => {
  await sendPatientMessage(otherGuardian, 'From the other parent');
  await sendPatientMessage(account, 'From me');

  const messages = await listMessages(account);
  const responseText = JSON.stringify([
    messages,
    await getThread(account),
    await account.get('/patients'),
  ]);

  expect(messages.map((message) => message.senderAccountId)).toEqual([
    account.session.user.id,
    null,
  ]);
  expect(responseText).not.toContain(otherGuardian.session.user.id);
  expect(responseText).not.toContain(otherGuardian.email);
});

test('read marks are per account', async ({ clinic, account, otherGuardian }) => {
  await sendStaffMessage(clinic.staff, account.threadId, 'Results are in.');

  await markRead(account);

  expect((await getThread(account)).unreadCount).toBe(0);
  expect((await getThread(otherGuardian)).unreadCount).toBe(1);
  expect(await listMessages(otherGuardian)).toMatchObject([{ state: 'sent' }]);
});

test('a read mark never moves backward', async ({ clinic, account }) => {
  await runConcurrently(3, () => sendStaffMessage(clinic.staff, account.threadId, 'Hello'));

  await markRead(account, 2);
  await markRead(account, 1);

  expect((await getThread(account)).unreadCount).toBe(1);
});

test('a read mark does not cover future messages', async ({ clinic, account }) => {
  await markRead(account, 99);

  await sendStaffMessage(clinic.staff, account.threadId, 'Hello');

  expect((await getThread(account)).unreadCount).toBe(1);
});

test('a patient sees that staff have read a message', async ({ clinic, account }) => {
  await sendPatientMessage(account, 'First');
  await clinic.staff.post(`/staff/threads/${account.threadId}/read`);
  await sendPatientMessage(account, 'Second');

  expect(await listMessages(account)).toMatchObject([{ state: 'sent' }, { state: 'read' }]);
});

test('a thread awaits a reply since its first unanswered message', async ({
  api,
  clinic,
  account,
}) => {
  const { sentAt } = await sendPatientMessage(account, 'Are you open?');
  api.clock.advanceBy(MINUTE_MS);
  await sendPatientMessage(account, 'Hello?');
  expect(await getStaffThread(clinic)).toMatchObject({
    awaitingReplySince: sentAt,
    unreadCount: 2,
  });

  await sendStaffMessage(clinic.staff, account.threadId, 'Yes, until 5.');
  expect(await getStaffThread(clinic)).toMatchObject({ awaitingReplySince: null, unreadCount: 0 });
});

test('a possible emergency marks the thread until staff reply', async ({ clinic, account }) => {
  await sendPatientMessage(account, 'She has CHEST PAINS');
  await sendPatientMessage(account, 'Hello?');
  expect((await getStaffThread(clinic)).possibleEmergency).toBe(true);

  await sendStaffMessage(clinic.staff, account.threadId, 'For chest pain, call 911.');
  expect((await getStaffThread(clinic)).possibleEmergency).toBe(false);
});

test('the "your turn" message does not count as a reply', async ({ clinic, account }) => {
  const { id } = await bookVisit(clinic, account.patientId, 0);
  await account.post(`/appointments/${id}/checkin`);
  const { sentAt } = await sendPatientMessage(account, 'I have chest pain');

  await clinic.staff.post(`/staff/appointments/${id}/call`);

  expect(await getStaffThread(clinic)).toMatchObject({
    awaitingReplySince: sentAt,
    possibleEmergency: true,
    unreadCount: 1,
  });
});

test('staff page through threads, most recent first', async ({ api, clinic }) => {
  const [empty, older, newer] = await runConcurrently(3, () => createAccount(clinic));
  await sendPatientMessage(older, 'Hello');
  api.clock.advanceBy(1);
  await sendPatientMessage(newer, 'Hello');

  const threads = await listAllItems(clinic.staff, '/staff/threads?limit=1');

  expect(listIds(threads)).toEqual([newer.threadId, older.threadId, empty.threadId]);
});
