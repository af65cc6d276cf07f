import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import {
  bookVisit,
  createKeyClient,
  sendPatientMessage,
  sendStaffMessage,
} from '../support/factories';
import { test as baseTest } from '../support/fixtures';
import { countStatuses, expectProblem } from '../support/responses';

const test = baseTest.extend({
  question: async ({ account }, provide) =>
    provide(await sendPatientMessage(account, 'Is the form ready?')),
  colleague: async ({ clinic }, provide) => provide(await createKeyClient(clinic, 'desk')),
});

function sendReply(staff, lastSeen, id = randomUUID()) {
  const reply = { id, body: 'Yes, it is.', lastSeenSequence: lastSeen.sequence };
  return staff.send('POST', `/staff/threads/${lastSeen.threadId}/messages`, reply);
}

function markDone(staff, lastSeen) {
  const body = { lastSeenSequence: lastSeen.sequence };
  return staff.send('POST', `/staff/threads/${lastSeen.threadId}/done`, body);
}

describe.for([
  ['a reply', sendReply],
  ['marking done', markDone],
])('%s', ([, sendAction]) => {
  test('is refused after an unseen patient message', async ({ clinic, account, question }) => {
    await sendPatientMessage(account, 'And the letter?');

    expectProblem(await sendAction(clinic.staff, question), 409, 'unseen_patient_message');
  });

  test("is refused after a colleague's unseen reply", async ({ clinic, colleague, question }) => {
    await sendReply(colleague, question);

    expectProblem(await sendAction(clinic.staff, question), 409, 'unseen_staff_reply');
  });

  test('changes nothing when refused', async ({ clinic, account, question }) => {
    await sendPatientMessage(account, 'She has chest pain');
    const threadBefore = await clinic.staff.get(`/staff/threads/${account.threadId}`);

    await sendAction(clinic.staff, question);

    expect(await clinic.staff.get(`/staff/threads/${account.threadId}`)).toEqual(threadBefore);
  });

  test('never clears a concurrent emergency', async ({ clinic, account, question }) => {
    await Promise.all([
      sendPatientMessage(account, 'She has chest pain'),
      sendAction(clinic.staff, question),
    ]);

    expect(await clinic.staff.get('/staff/threads/summary')).toMatchObject({ emergencyCount: 1 });
  });
});

test('one of two concurrent replies is refused', async ({ clinic, colleague, question }) => {
  const responses = await Promise.all([
    sendReply(clinic.staff, question),
    sendReply(colleague, question),
  ]);

  expect(countStatuses(responses)).toEqual({ 201: 1, 409: 1 });
});

test('a resend returns the stored reply despite a newer message', async ({
  clinic,
  account,
  question,
}) => {
  const firstResponse = await sendReply(clinic.staff, question, 'reply-1');
  await sendPatientMessage(account, 'Thank you');

  const secondResponse = await sendReply(clinic.staff, question, 'reply-1');

  expect(secondResponse).toMatchObject({ status: 201, body: firstResponse.body });
});

describe('a reply is accepted after', () => {
  test("the sender's own reply", async ({ clinic, question }) => {
    await sendReply(clinic.staff, question);

    expect((await sendReply(clinic.staff, question)).status).toBe(201);
  });

  test("a colleague's retracted reply", async ({ clinic, colleague, question }) => {
    const { id } = await sendStaffMessage(colleague, question.threadId, 'Wrong patient');
    await colleague.post(`/staff/threads/${question.threadId}/messages/${id}/retract`);

    expect((await sendReply(clinic.staff, question)).status).toBe(201);
  });

  test('an automatic message', async ({ clinic, account, colleague, question }) => {
    const visit = await bookVisit(clinic, account.patientId, 0);
    await colleague.post(`/staff/appointments/${visit.id}/checkin`);
    await colleague.post(`/staff/appointments/${visit.id}/call`);

    expect((await sendReply(clinic.staff, question)).status).toBe(201);
  });
});
