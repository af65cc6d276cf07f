import { MINUTE_MS } from '@portal/domain';
import { expect } from 'vitest';
import { bookVisit, createAccount, createClinic, sendPatientMessage } from '../support/factories';
import { test as baseTest } from '../support/fixtures';
import { runConcurrently } from '../support/responses';

// Concurrent requests share their statements, across accounts and practices.

const test = baseTest.extend({
  accounts: async ({ api }, provide) => {
    const accounts = await runConcurrently(3, async () => {
      const clinic = await createClinic(api);
      const account = await createAccount(clinic);
      return { ...account, visit: await bookVisit(clinic, account.patientId, 10 * MINUTE_MS) };
    });
    await provide(accounts);
  },
});

test('each account receives its own Home', async ({ accounts }) => {
  const homes = await Promise.all(
    accounts.map((account) => account.get(`/home?patientId=${account.patientId}`)),
  );

  expect(homes).toMatchObject(accounts.map(({ visit }) => ({ nextAppointment: { id: visit.id } })));
});

test("the holder's request gives no other account access", async ({ accounts }) => {
  const responses = await Promise.all(
    accounts.map((account) => account.send('GET', `/threads/${accounts[1].threadId}/messages`)),
  );

  expect(responses.map(({ status }) => status)).toEqual([404, 200, 404]);
});

test('each message reaches only its own thread', async ({ accounts }) => {
  await Promise.all(accounts.map((account) => sendPatientMessage(account, account.email)));

  const pages = await Promise.all(
    accounts.map((account) => account.get(`/threads/${account.threadId}/messages`)),
  );
  expect(pages).toMatchObject(accounts.map(({ email }) => ({ items: [{ body: email }] })));
});

test('each check-in is audited under its own account', async ({ api, accounts }) => {
  await Promise.all(
    accounts.map((account) => account.post(`/appointments/${account.visit.id}/checkin`, {})),
  );

  for (const { patientId, session, visit } of accounts) {
    const events = await api.queryRows(
      `select actor_id, subject_id from audit_events
       where chart_id = $1 and action = 'appointment.checkIn'`,
      [patientId],
    );
    expect(events).toEqual([{ actor_id: session.user.id, subject_id: visit.id }]);
  }
});
