import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '@portal/domain';
import { expect } from 'vitest';
import { bookVisit, requestVisit, revokeAccess, VALID_DEMOGRAPHICS } from '../support/factories';
import { runConcurrently } from '../support/responses';
import { test as baseTest } from './fixtures';

const PREREGISTRATION = 'Time to preregister';
const APPOINTMENT = 'Appointment reminder';
const CHECK_IN = 'Check-in is open';
const LEAD_TIMES_MS = [72 * HOUR_MS, 24 * HOUR_MS, 2 * HOUR_MS, 30 * MINUTE_MS];
const ALL_REMINDERS = [[PREREGISTRATION], [APPOINTMENT], [APPOINTMENT], [CHECK_IN]];
const APPOINTMENT_REMINDERS = [[], [APPOINTMENT], [APPOINTMENT], []];
const NO_REMINDERS = [[], [], [], []];

const test = baseTest.extend({
  /** Starts in 5 days. The device has received its confirmation. */
  visit: async ({ clinic, account, device }, provide) => {
    const visit = await bookVisit(clinic, account.patientId, 5 * DAY_MS);
    await device.receivePushes();
    await provide(visit);
  },
  receiveAt: ({ api, device }, provide) =>
    provide(({ startsAt }, leadTimeMs) => {
      api.clock.setTime(addMilliseconds(startsAt, -leadTimeMs));
      return device.receiveTitles();
    }),
  /** Returns the titles that arrive at each of the four reminder times. */
  receiveReminders: ({ receiveAt }, provide) =>
    provide(async (visit) => {
      const titles = [];
      for (const leadTimeMs of LEAD_TIMES_MS) titles.push(await receiveAt(visit, leadTimeMs));
      return titles;
    }),
  /** Applies a staff action, and discards the notice of the action itself. */
  applyAction: ({ clinic, device }, provide) =>
    provide(async ({ id }, action, body = {}) => {
      const visit = await clinic.staff.post(`/staff/appointments/${id}/${action}`, body);
      await device.receivePushes();
      return visit;
    }),
});

test('each reminder is sent at its time and no earlier', async ({ visit, receiveAt }) => {
  for (const [index, leadTimeMs] of LEAD_TIMES_MS.entries()) {
    expect(await receiveAt(visit, leadTimeMs + 1)).toEqual([]);
    expect(await receiveAt(visit, leadTimeMs)).toEqual(ALL_REMINDERS[index]);
  }
});

test('concurrent schedulers send a reminder once', async ({ api, visit, device }) => {
  api.clock.setTime(addMilliseconds(visit.startsAt, -72 * HOUR_MS));
  await runConcurrently(4, () => api.runDueJobs());
  expect(await device.receiveTitles()).toEqual([PREREGISTRATION]);
});

test('confirming a request schedules its reminders', async ({
  api,
  clinic,
  account,
  applyAction,
  receiveReminders,
}) => {
  const request = await requestVisit(clinic, account);
  const visit = await applyAction(request, 'confirm', {
    startsAt: api.clock.getInstant(5 * DAY_MS),
  });
  expect(await receiveReminders(visit)).toEqual(ALL_REMINDERS);
});

test('a moved visit has reminders only for its new time', async ({
  api,
  visit,
  applyAction,
  receiveReminders,
}) => {
  const moved = await applyAction(visit, 'move', { startsAt: api.clock.getInstant(10 * DAY_MS) });
  expect(await receiveReminders(visit)).toEqual(NO_REMINDERS);
  expect(await receiveReminders(moved)).toEqual(ALL_REMINDERS);
});

test('a visit cancelled 25 hours ahead sends no more reminders', async ({
  visit,
  applyAction,
  receiveAt,
}) => {
  await receiveAt(visit, 25 * HOUR_MS);
  await applyAction(visit, 'cancel');
  for (const leadTimeMs of LEAD_TIMES_MS.slice(1)) {
    expect(await receiveAt(visit, leadTimeMs)).toEqual([]);
  }
});

test('the reminders stand when staff refuse a move', async ({
  account,
  visit,
  applyAction,
  receiveReminders,
}) => {
  await account.post(`/appointments/${visit.id}/reschedule`, {});
  await applyAction(visit, 'decline');
  expect(await receiveReminders(visit)).toEqual(ALL_REMINDERS);
});

test('a pending change keeps the appointment reminders', async ({
  account,
  visit,
  receiveReminders,
}) => {
  await account.post(`/appointments/${visit.id}/cancel`, {});
  expect(await receiveReminders(visit)).toEqual(APPOINTMENT_REMINDERS);
});

test('a reminder that a pending change deferred follows the refusal', async ({
  clinic,
  account,
  visit,
  device,
  receiveAt,
}) => {
  await account.post(`/appointments/${visit.id}/reschedule`, {});
  await receiveAt(visit, 48 * HOUR_MS);
  await clinic.staff.post(`/staff/appointments/${visit.id}/decline`, {});
  expect(await device.receiveTitles()).toEqual(['Appointment not changed', PREREGISTRATION]);
});

test('reminders that are past at booking are skipped', async ({
  clinic,
  account,
  device,
  receiveAt,
}) => {
  const visit = await bookVisit(clinic, account.patientId, 90 * MINUTE_MS);
  expect(await device.receiveTitles()).toEqual(['Appointment confirmed']);
  expect(await receiveAt(visit, 30 * MINUTE_MS)).toEqual([CHECK_IN]);
});

test('after an outage, only the reminders that are still of use are sent', async ({
  visit,
  receiveAt,
}) => {
  expect((await receiveAt(visit, HOUR_MS)).sort()).toEqual([APPOINTMENT, PREREGISTRATION]);
});

test('an outage that outlasts the visit sends nothing', async ({ visit, receiveAt }) => {
  expect(await receiveAt(visit, -16 * MINUTE_MS)).toEqual([]);
});

test('a preregistered visit has no preregistration reminder', async ({
  account,
  visit,
  receiveAt,
}) => {
  await account.post(`/appointments/${visit.id}/preregistration`, VALID_DEMOGRAPHICS);
  expect(await receiveAt(visit, 72 * HOUR_MS)).toEqual([]);
});

test('a revoked account receives no reminders', async ({
  clinic,
  account,
  visit,
  receiveReminders,
}) => {
  await revokeAccess(clinic, account);
  expect(await receiveReminders(visit)).toEqual(NO_REMINDERS);
});

test.for([
  ['appointments', [PREREGISTRATION, CHECK_IN]],
  ['preregistration', [APPOINTMENT, APPOINTMENT, CHECK_IN]],
  ['checkin', [PREREGISTRATION, APPOINTMENT, APPOINTMENT]],
])(
  'the %s toggle disables only its reminders',
  async ([category, expectedTitles], { account, visit, receiveReminders }) => {
    await account.patch('/notification-prefs', { [category]: false });
    expect((await receiveReminders(visit)).flat()).toEqual(expectedTitles);
  },
);
