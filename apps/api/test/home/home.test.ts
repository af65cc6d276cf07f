import { DAY_MS, MINUTE_MS } from '@portal/domain';
import { expect } from 'vitest';
import {
  bookVisit,
  createClinic,
  linkNewChart,
  requestVisit,
  sendPatientMessage,
  sendStaffMessage,
} from '../support/factories';
import { test } from '../support/fixtures';

const getHome = (account) => account.get(`/home?patientId=${account.patientId}`);

test('a new account has an empty Home', async ({ account }) => {
  expect(await getHome(account)).toEqual({
    nextAppointment: null,
    unread: { messages: 0, alerts: 0, documents: 0 },
  });
});

test('a request is next when no visit is scheduled', async ({ clinic, account }) => {
  const request = await requestVisit(clinic, account);

  expect((await getHome(account)).nextAppointment).toEqual(request);
});

test('the soonest scheduled visit is next', async ({ clinic, account }) => {
  await requestVisit(clinic, account);
  await bookVisit(clinic, account.patientId, 3 * DAY_MS);
  const soonest = await bookVisit(clinic, account.patientId, 2 * DAY_MS);
  const cancelled = await bookVisit(clinic, account.patientId, DAY_MS);
  await clinic.staff.post(`/staff/appointments/${cancelled.id}/cancel`);

  expect((await getHome(account)).nextAppointment.id).toBe(soonest.id);
});

test('a missed visit does not hide the next check-in', async ({ clinic, account }) => {
  await bookVisit(clinic, account.patientId, -16 * MINUTE_MS);
  const next = await bookVisit(clinic, account.patientId, 20 * MINUTE_MS);

  expect((await getHome(account)).nextAppointment.id).toBe(next.id);
});

test('a visit stays next while the patient waits to be called', async ({ clinic, account }) => {
  const delayed = await bookVisit(clinic, account.patientId, -90 * MINUTE_MS);
  await clinic.staff.post(`/staff/appointments/${delayed.id}/checkin`);
  await bookVisit(clinic, account.patientId, DAY_MS);

  expect((await getHome(account)).nextAppointment.id).toBe(delayed.id);
});

test("the unread count adds up every practice's staff messages", async ({
  api,
  clinic,
  account,
}) => {
  const secondClinic = await createClinic(api);
  await linkNewChart(secondClinic, account);
  const secondThreads = await secondClinic.staff.get('/staff/threads');

  await sendStaffMessage(clinic.staff, account.threadId, 'Results are in.');
  await sendStaffMessage(secondClinic.staff, secondThreads.items[0].id, 'Welcome.');
  await sendPatientMessage(account, 'Hello');

  expect((await getHome(account)).unread.messages).toBe(2);
});
