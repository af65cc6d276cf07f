import { expect } from 'vitest';
import {
  bookVisit,
  createAccount,
  sendPatientMessage,
  sendStaffMessage,
  VALID_DEMOGRAPHICS,
} from '../support/factories';
import { test } from '../support/fixtures';
import { expectProblem, listIds, runConcurrently } from '../support/responses';
import { openSocket, openThreadSocket } from '../support/test-socket';

test('the handshake selects portal.v1 and never echoes the token', async ({ api, account }) => {
  expect(await openThreadSocket(api, account)).toMatchObject({
    status: 101,
    protocol: 'portal.v1',
  });
});

test('a plain GET is told to upgrade', async ({ account }) => {
  expectProblem(
    await account.send('GET', `/threads/${account.threadId}/live`),
    426,
    'upgrade_required',
  );
});

test('a reply reaches a socket on another instance, without its content', async ({
  secondInstance,
  clinic,
  account,
}) => {
  const socket = await openThreadSocket(secondInstance, account);

  const { id } = await sendStaffMessage(clinic.staff, account.threadId, 'Results are in.');

  expect(await socket.waitForEvent(id)).toEqual({ event: 'message', id });
});

test("a socket receives no other thread's hints", async ({ api, clinic, account }) => {
  const socket = await openThreadSocket(api, account);

  await sendPatientMessage(await createAccount(clinic), 'Another family');
  const { id } = await sendPatientMessage(account, 'This family');

  await socket.waitForEvent(id);
  expect(listIds(socket.events)).toEqual([id]);
});

test('a burst of messages yields one hint each', async ({ secondInstance, account }) => {
  const socket = await openThreadSocket(secondInstance, account);

  const messages = await runConcurrently(50, () => sendPatientMessage(account, 'Hello'));

  for (const { id } of messages) await socket.waitForEvent(id);
  expect(socket.events).toHaveLength(50);
});

test('a resend repeats a hint that may have been lost', async ({ api, account }) => {
  const socket = await openThreadSocket(api, account);
  const message = await sendPatientMessage(account, 'First');

  await account.post(`/threads/${account.threadId}/messages`, message);
  const last = await sendPatientMessage(account, 'Last');

  await socket.waitForEvent(last.id);
  expect(listIds(socket.events)).toEqual([message.id, message.id, last.id]);
});

test('staff receive hints for corrections, check-ins and messages', async ({
  secondInstance,
  clinic,
  account,
}) => {
  const socket = await openSocket(secondInstance, '/staff/live', clinic.staff.token);

  const visit = await bookVisit(clinic, account.patientId, 0);
  await account.put(`/demographics/${account.patientId}`, VALID_DEMOGRAPHICS);
  await account.post(`/appointments/${visit.id}/checkin`);
  await sendPatientMessage(account, 'We are outside.');

  await socket.waitForEvent(account.threadId);
  expect(socket.events.map(({ event }) => event)).toEqual([
    'appointment',
    'preregistration',
    'appointment',
    'thread',
  ]);
});
