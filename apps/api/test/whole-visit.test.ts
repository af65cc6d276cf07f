import { MINUTE_MS } from '@portal/domain';
import { expect } from 'vitest';
import { requestVisit, sendPatientMessage, VALID_DEMOGRAPHICS } from './support/factories';
import { test } from './support/fixtures';

test('a visit goes from request to completion', async ({ api, clinic, account }) => {
  const { id } = await requestVisit(clinic, account);
  const startsAt = api.clock.getInstant(20 * MINUTE_MS);
  await clinic.staff.post(`/staff/appointments/${id}/confirm`, { startsAt });
  await account.post(`/appointments/${id}/preregistration`, VALID_DEMOGRAPHICS);
  const submissions = await clinic.staff.get('/staff/preregistrations');
  await clinic.staff.post(`/staff/preregistrations/${submissions.items[0].id}/review`);
  await account.post(`/appointments/${id}/checkin`);
  await sendPatientMessage(account, 'We are waiting in the car.');
  await clinic.staff.post(`/staff/appointments/${id}/call`);
  await clinic.staff.post(`/staff/appointments/${id}/complete`);

  expect(await account.get(`/appointments/${id}`)).toMatchObject({
    startsAt,
    status: 'completed',
    preregStatus: 'reviewed',
    checkedInAt: api.clock.getInstant(),
  });
  const messages = await account.get(`/threads/${account.threadId}/messages`);
  expect(messages.items.map((message) => message.kind)).toEqual(['your_turn', 'text']);
});
