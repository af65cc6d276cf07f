import { DAY_MS, MINUTE_MS } from '@portal/domain';
import { expect } from 'vitest';
import { bookVisit, requestVisit } from '../support/factories';
import { test as baseTest } from '../support/fixtures';
import { countStatuses, runConcurrently } from '../support/responses';

const OVERLAP_ERROR = '409: startsAt overlaps';
const CONFIRMED = { status: 'confirmed' };

const test = baseTest.extend({
  bookAtMinute: ({ clinic, account }, provide) =>
    provide((minute, overrides) =>
      bookVisit(clinic, account.patientId, DAY_MS + minute * MINUTE_MS, overrides),
    ),
});

test.for([-19, 0, 19])(
  'a visit %i minutes from another overlaps it',
  async (minute, { bookAtMinute }) => {
    await bookAtMinute(0);

    await expect(bookAtMinute(minute)).rejects.toThrow(OVERLAP_ERROR);
  },
);

test.for([-20, 20])('a visit %i minutes from another fits', async (minute, { bookAtMinute }) => {
  await bookAtMinute(0);

  expect(await bookAtMinute(minute)).toMatchObject(CONFIRMED);
});

test('the longest visit occupies its last minute', async ({ bookAtMinute }) => {
  await bookAtMinute(0, { durationMinutes: 720 });

  await expect(bookAtMinute(719)).rejects.toThrow(OVERLAP_ERROR);
});

test('staff can overlap visits on purpose', async ({ bookAtMinute }) => {
  await bookAtMinute(0);

  expect(await bookAtMinute(0, { allowOverlap: true })).toMatchObject(CONFIRMED);
});

test("another provider's visit is no overlap", async ({ clinic, bookAtMinute }) => {
  const provider = await clinic.staff.post('/staff/providers', {
    name: 'Dr. Lena Park',
    specialty: 'Cardiology',
  });
  await bookAtMinute(0);

  expect(await bookAtMinute(0, { providerId: provider.id })).toMatchObject(CONFIRMED);
});

test('a slot is occupied until staff accept its cancellation', async ({
  clinic,
  account,
  bookAtMinute,
}) => {
  const { id } = await bookAtMinute(0);

  await account.post(`/appointments/${id}/cancel`);
  await expect(bookAtMinute(0)).rejects.toThrow(OVERLAP_ERROR);

  await clinic.staff.post(`/staff/appointments/${id}/cancel`);
  expect(await bookAtMinute(0)).toMatchObject(CONFIRMED);
});

test('a moved visit does not overlap itself', async ({ api, clinic, bookAtMinute }) => {
  const { id } = await bookAtMinute(0);
  const startsAt = api.clock.getInstant(DAY_MS + 5 * MINUTE_MS);

  expect(await clinic.staff.post(`/staff/appointments/${id}/move`, { startsAt })).toMatchObject({
    startsAt,
  });
});

test('one of several concurrent confirmations gets the slot', async ({
  api,
  secondInstance,
  clinic,
  account,
}) => {
  const clients = [clinic.staff, secondInstance.createClient({ token: clinic.staff.token })];
  const requests = await runConcurrently(6, (index) =>
    requestVisit(clinic, account, { reason: `Reason ${index}` }),
  );
  const startsAt = api.clock.getInstant(DAY_MS);

  const responses = await Promise.all(
    requests.map(({ id }, index) =>
      clients[index % 2].send('POST', `/staff/appointments/${id}/confirm`, { startsAt }),
    ),
  );

  expect(countStatuses(responses)).toEqual({ 200: 1, 409: 5 });
  expect(responses.find(({ status }) => status === 409).body.code).toBe('provider_overlap');
});
