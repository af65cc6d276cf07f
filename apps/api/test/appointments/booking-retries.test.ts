import { DAY_MS } from '@portal/domain';
import { expect } from 'vitest';
import { test as baseTest } from '../support/fixtures';
import { countStatuses, expectProblem, runConcurrently } from '../support/responses';

const test = baseTest.extend({
  sendBooking: ({ api, clinic, account }, provide) => {
    const booking = {
      patientId: account.patientId,
      providerId: clinic.provider.id,
      startsAt: api.clock.getInstant(DAY_MS),
      visitType: 'in_person',
    };
    const headers = { 'idempotency-key': 'booking-1' };
    return provide((overrides) =>
      clinic.staff.send('POST', '/staff/appointments', { ...booking, ...overrides }, headers),
    );
  },
});

test('concurrent retries return one visit', async ({ sendBooking }) => {
  const responses = await runConcurrently(4, () => sendBooking());

  expect(countStatuses(responses)).toEqual({ 201: 4 });
  expect(new Set(responses.map(({ body }) => body.id)).size).toBe(1);
});

test('a retry with allowOverlap books no second visit', async ({ sendBooking }) => {
  const { body } = await sendBooking();

  expect(await sendBooking({ allowOverlap: true })).toMatchObject({ status: 201, body });
});

test('the key is refused with another body', async ({ sendBooking }) => {
  await sendBooking();

  expectProblem(await sendBooking({ visitType: 'phone' }), 409, 'idempotency_key_reused');
});
