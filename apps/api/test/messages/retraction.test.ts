import { RETRACTED_MESSAGE_BODY } from '@portal/domain';
import { expect } from 'vitest';
import { sendPatientMessage, sendStaffMessage } from '../support/factories';
import { test } from '../support/fixtures';
import { expectProblem } from '../support/responses';

const MISDIRECTED_BODY = "Noah's results are in.";

const getRetractPath = ({ threadId, id }) => `/staff/threads/${threadId}/messages/${id}/retract`;

async function sendAndRetractReply({ staff }, { threadId }) {
  const reply = await sendStaffMessage(staff, threadId, MISDIRECTED_BODY);
  await staff.post(getRetractPath(reply));
  return reply;
}

test('the patient receives a placeholder for a retracted reply', async ({ clinic, account }) => {
  await sendAndRetractReply(clinic, account);

  const { items } = await account.get(`/threads/${account.threadId}/messages`);

  expect(items).toMatchObject([{ kind: 'retracted', body: RETRACTED_MESSAGE_BODY }]);
});

test('a retracted reply leaves the preview and the unread count', async ({ clinic, account }) => {
  await sendAndRetractReply(clinic, account);

  expect(await account.get(`/threads/${account.threadId}`)).toMatchObject({
    lastMessage: { body: RETRACTED_MESSAGE_BODY },
    unreadCount: 0,
  });
});

test('the newest page and the thread name an older retraction', async ({ clinic, account }) => {
  const { sequence } = await sendAndRetractReply(clinic, account);
  await sendPatientMessage(account, 'Hello');

  const page = await account.get(`/threads/${account.threadId}/messages?limit=1`);
  const thread = await account.get(`/threads/${account.threadId}`);

  expect(page.retractedSequences).toEqual([sequence]);
  expect(thread.retractedSequences).toEqual([sequence]);
});

test('staff can still read a retracted reply', async ({ clinic, account }) => {
  await sendAndRetractReply(clinic, account);

  const { items } = await clinic.staff.get(`/staff/threads/${account.threadId}/messages`);

  expect(items).toMatchObject([{ kind: 'retracted', body: MISDIRECTED_BODY }]);
});

test('a repeated retraction is audited once', async ({ api, clinic, account }) => {
  const reply = await sendAndRetractReply(clinic, account);
  await clinic.staff.post(getRetractPath(reply));

  const events = await api.queryRows(
    'select action from audit_events where subject_id = $1 order by id',
    [reply.id],
  );

  expect(events).toEqual([{ action: 'message.send' }, { action: 'message.retract' }]);
});

test('a message awaits a reply again after its only reply is retracted', async ({
  clinic,
  account,
}) => {
  const { sentAt } = await sendPatientMessage(account, 'She has chest pain');
  await sendAndRetractReply(clinic, account);

  expect((await clinic.staff.get('/staff/threads')).items).toMatchObject([
    { awaitingReplySince: sentAt, possibleEmergency: true },
  ]);
});

test('a message stays answered while another reply stands', async ({ clinic, account }) => {
  await sendPatientMessage(account, 'She has chest pain');
  await sendStaffMessage(clinic.staff, account.threadId, 'Call 911 now.');
  await sendAndRetractReply(clinic, account);

  expect((await clinic.staff.get('/staff/threads')).items).toMatchObject([
    { awaitingReplySince: null, possibleEmergency: false },
  ]);
});

test("staff cannot retract a patient's message", async ({ clinic, account }) => {
  const message = await sendPatientMessage(account, 'Hello');

  expectProblem(await clinic.staff.send('POST', getRetractPath(message)), 404, 'not_found');
});
