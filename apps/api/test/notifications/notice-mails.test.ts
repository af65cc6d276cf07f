import { DAY_MS, HOUR_MS, MINUTE_MS } from '@portal/domain';
import { describe, expect } from 'vitest';
import {
  bookVisit,
  createAccount,
  linkNewChart,
  revokeAccess,
  sendPatientMessage,
  sendStaffMessage,
} from '../support/factories';
import { test as baseTest } from '../support/fixtures';
import { runConcurrently } from '../support/responses';
import { publishTestBroadcast, registerDevice } from '../support/test-devices';
import { createVerifiedMailbox } from '../support/test-mailboxes';

const FAILING_MAILER = { sendMail: () => Promise.reject(new Error('SMTP outage')) };

const sendReply = (clinic, account) => sendStaffMessage(clinic.staff, account.threadId, 'Hello');

function createPushSender(outcome) {
  return {
    sendPushes: async (pushes) => new Map(pushes.map(({ pushToken }) => [pushToken, outcome])),
  };
}

async function failMailAttempt(api) {
  await expect(api.runDueJobs(undefined, FAILING_MAILER)).rejects.toThrow('SMTP outage');
}

const test = baseTest.extend({
  mailbox: async ({ api, account }, provide) => provide(await createVerifiedMailbox(api, account)),
});

describe('recipients', () => {
  test('a reminder is mailed with the text of its push and a link to the app', async ({
    api,
    clinic,
    account,
    mailbox,
  }) => {
    await bookVisit(clinic, account.patientId, DAY_MS + HOUR_MS);
    await mailbox.receiveMails();
    api.clock.advanceBy(HOUR_MS);
    expect(await mailbox.receiveMails()).toEqual([
      {
        to: account.email,
        subject: 'Appointment reminder',
        text: 'A visit is coming up. Open the app for the time and place.\n\nhttps://portal.example/app/',
      },
    ]);
  });

  test('an unverified address receives no notice', async ({ api, clinic, account }) => {
    await sendReply(clinic, account);
    await api.runDueJobs();
    expect(api.sentMails.map(({ subject }) => subject)).not.toContain('New message');
  });

  test('an account with a push device receives no mail', async ({
    api,
    clinic,
    account,
    mailbox,
  }) => {
    await registerDevice(api, account);
    await sendReply(clinic, account);
    await publishTestBroadcast(clinic, 'urgent');
    expect(await mailbox.receiveSubjects()).toEqual([]);
  });

  test.for([
    { subject: 'New message', notify: sendReply },
    { subject: 'New alert', notify: (clinic) => publishTestBroadcast(clinic, 'info') },
  ])(
    '$subject is mailed if the only token is rejected',
    async ({ subject, notify }, { api, clinic, account, mailbox }) => {
      await registerDevice(api, account);
      await notify(clinic, account);
      await api.runDueJobs(createPushSender({ status: 'unregistered' }));
      expect(await mailbox.receiveSubjects()).toEqual([subject]);
    },
  );

  test('toggles stop all mail but urgent alerts', async ({ clinic, account, mailbox }) => {
    await account.patch('/notification-prefs', { messages: false, alerts: false });
    await sendReply(clinic, account);
    await publishTestBroadcast(clinic, 'info');
    await publishTestBroadcast(clinic, 'urgent');
    expect(await mailbox.receiveSubjects()).toEqual(['Urgent alert']);
  });

  test('a family receives one mail per broadcast', async ({ clinic, account, mailbox }) => {
    await linkNewChart(clinic, account, { firstName: 'Leo' });
    await publishTestBroadcast(clinic, 'info');
    expect(await mailbox.receiveSubjects()).toEqual(['New alert']);
  });

  test('"your turn" overtakes an earlier broadcast', async ({ clinic, account, mailbox }) => {
    const visit = await bookVisit(clinic, account.patientId, 10 * MINUTE_MS);
    await account.post(`/appointments/${visit.id}/checkin`, {});
    await publishTestBroadcast(clinic, 'urgent');
    await clinic.staff.post(`/staff/appointments/${visit.id}/call`, {});
    expect(await mailbox.receiveSubjects()).toEqual(["It's your turn", 'Urgent alert']);
  });
});

describe('throttling', () => {
  test('concurrent workers send one mail for a burst of replies', async ({
    api,
    clinic,
    account,
    mailbox,
  }) => {
    await runConcurrently(6, () => sendReply(clinic, account));
    await runConcurrently(3, () => api.runDueJobs());
    expect(await mailbox.receiveSubjects()).toEqual(['New message']);
  });

  test('a reply is mailed 15 minutes after the previous one', async ({
    api,
    clinic,
    account,
    mailbox,
  }) => {
    await sendReply(clinic, account);
    await mailbox.receiveMails();
    api.clock.advanceBy(15 * MINUTE_MS);
    await sendReply(clinic, account);
    expect(await mailbox.receiveSubjects()).toEqual(['New message']);
  });

  test('the answer to a new question is mailed at once', async ({
    api,
    clinic,
    account,
    mailbox,
  }) => {
    await sendReply(clinic, account);
    await mailbox.receiveMails();
    api.clock.advanceBy(MINUTE_MS);
    await sendPatientMessage(account, 'With food?');
    await sendReply(clinic, account);
    expect(await mailbox.receiveSubjects()).toEqual(['New message']);
  });
});

describe('retries', () => {
  test('a mail outage loses nothing', async ({ api, clinic, account, mailbox }) => {
    await sendReply(clinic, account);
    await failMailAttempt(api);
    expect(await mailbox.receiveSubjects()).toEqual(['New message']);
  });

  test('a revocation cancels pending mail', async ({ api, clinic, account, mailbox }) => {
    await sendReply(clinic, account);
    await publishTestBroadcast(clinic, 'info');
    await failMailAttempt(api);
    await revokeAccess(clinic, account);
    expect(await mailbox.receiveSubjects()).toEqual([]);
  });

  test("another account's failing push repeats no mail", async ({
    api,
    clinic,
    account,
    mailbox,
  }) => {
    await registerDevice(api, await createAccount(clinic, { chartId: account.patientId }));
    await bookVisit(clinic, account.patientId, 5 * DAY_MS);
    const failingSender = createPushSender({ status: 'failed', errorCode: 'Unavailable' });
    await expect(api.runDueJobs(failingSender)).rejects.toThrow('1 of 1 pushes failed');
    expect(await mailbox.receiveSubjects()).toEqual(['Appointment confirmed']);
  });
});
