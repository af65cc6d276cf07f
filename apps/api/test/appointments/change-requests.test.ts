import { DAY_MS, MINUTE_MS } from '@portal/domain';
import { describe, expect } from 'vitest';
import { bookVisit, createClinic, linkNewChart, requestVisit } from '../support/factories';
import { test as baseTest } from '../support/fixtures';
import { countStatuses, expectProblem } from '../support/responses';

const test = baseTest.extend({
  visit: async ({ clinic, account }, provide) =>
    provide(await bookVisit(clinic, account.patientId, DAY_MS)),
});

test('an unanswered request is cancelled at once', async ({ clinic, account }) => {
  const { id } = await requestVisit(clinic, account);

  expect(await account.post(`/appointments/${id}/cancel`)).toMatchObject({ status: 'cancelled' });
});

test('a visit in 90 minutes cannot be cancelled', async ({ clinic, account }) => {
  const { id } = await bookVisit(clinic, account.patientId, 90 * MINUTE_MS);

  expectProblem(await account.send('POST', `/appointments/${id}/cancel`), 422, 'cancel_too_late');
});

test("an accepted cancellation keeps the patient's reason", async ({ clinic, account, visit }) => {
  await account.post(`/appointments/${visit.id}/cancel`, { reason: 'Feeling better' });

  await clinic.staff.post(`/staff/appointments/${visit.id}/cancel`);

  expect(await account.get(`/appointments/${visit.id}`)).toMatchObject({
    status: 'cancelled',
    cancelCause: 'patient',
    cancelReason: 'Feeling better',
  });
});

test('confirming a reschedule request applies its form', async ({
  api,
  clinic,
  account,
  visit,
}) => {
  const provider = await clinic.staff.post('/staff/providers', {
    name: 'Dr. Lena Park',
    specialty: 'Cardiology',
  });
  const form = { providerId: provider.id, visitType: 'phone', reason: 'Out of town' };
  const startsAt = api.clock.getInstant(3 * DAY_MS);
  await account.post(`/appointments/${visit.id}/reschedule`, form);

  const confirmed = await clinic.staff.post(`/staff/appointments/${visit.id}/confirm`, {
    startsAt,
  });

  expect(confirmed).toMatchObject({
    ...form,
    startsAt,
    status: 'confirmed',
    requestedChange: null,
    provider: { name: 'Dr. Lena Park' },
  });
});

test('a visit cannot be rescheduled to another practice', async ({ api, account, visit }) => {
  const secondClinic = await createClinic(api);
  await linkNewChart(secondClinic, account);

  const response = await account.send('POST', `/appointments/${visit.id}/reschedule`, {
    providerId: secondClinic.provider.id,
  });

  expectProblem(response, 422, 'practice_not_linked');
});

describe.for([
  ['reschedule', 'reschedule_requested'],
  ['cancel', 'cancel_requested'],
])('a request to %s', ([action, pendingStatus]) => {
  const requestChange = (account, visit) =>
    account.post(`/appointments/${visit.id}/${action}`, {
      reason: 'Out of town',
      visitType: 'phone',
    });

  function getOriginalFields({ startsAt, reason, visitType }) {
    return { startsAt, reason, visitType };
  }

  test('leaves the original visit while it is pending', async ({ account, visit }) => {
    await requestChange(account, visit);

    expect(await account.get(`/appointments/${visit.id}`)).toMatchObject({
      ...getOriginalFields(visit),
      status: pendingStatus,
    });
  });

  test('can be withdrawn', async ({ account, visit }) => {
    await requestChange(account, visit);

    await account.post(`/appointments/${visit.id}/withdraw`);

    expect(await account.get(`/appointments/${visit.id}`)).toMatchObject({
      ...getOriginalFields(visit),
      status: 'confirmed',
      requestedChange: null,
      cancelReason: null,
    });
  });

  test('leaves the original visit when staff refuse it', async ({ clinic, account, visit }) => {
    await requestChange(account, visit);

    await clinic.staff.post(`/staff/appointments/${visit.id}/decline`, { note: 'Please call us.' });

    expect(await account.get(`/appointments/${visit.id}`)).toMatchObject({
      ...getOriginalFields(visit),
      status: 'confirmed',
      staffNote: 'Please call us.',
    });
  });

  test('is either withdrawn or confirmed when both happen at once', async ({
    api,
    clinic,
    account,
    visit,
  }) => {
    await requestChange(account, visit);
    const startsAt = api.clock.getInstant(3 * DAY_MS);

    const responses = await Promise.all([
      account.send('POST', `/appointments/${visit.id}/withdraw`),
      clinic.staff.send('POST', `/staff/appointments/${visit.id}/confirm`, { startsAt }),
    ]);

    expect(countStatuses(responses)).toEqual({ 200: 1, 422: 1 });
  });
});
