import { MINUTE_MS } from '@portal/domain';
import { expect } from 'vitest';
import { bookVisit, requestVisit } from '../support/factories';
import { test } from '../support/fixtures';
import { countStatuses, expectProblem, runConcurrently } from '../support/responses';

const sendCheckIn = (client, { id }) => client.send('POST', `/appointments/${id}/checkin`);

test('a patient checks in 20 minutes before the visit', async ({ api, clinic, account }) => {
  const visit = await bookVisit(clinic, account.patientId, 20 * MINUTE_MS);

  await sendCheckIn(account, visit);

  expect(await clinic.staff.get(`/staff/appointments/${visit.id}`)).toMatchObject({
    status: 'checked_in',
    checkedInAt: api.clock.getInstant(),
  });
});

test.for([
  ['45 minutes early', 'too_early', 45, 'in_person'],
  ['16 minutes late', 'too_late', -16, 'in_person'],
  ['to a phone visit', 'not_in_person', 20, 'phone'],
])(
  'a check-in %s is refused as %s',
  async ([, code, startsInMinutes, visitType], { clinic, account }) => {
    const visit = await bookVisit(clinic, account.patientId, startsInMinutes * MINUTE_MS, {
      visitType,
    });

    expectProblem(await sendCheckIn(account, visit), 422, code);
  },
);

test('an unanswered request has no check-in', async ({ clinic, account }) => {
  expectProblem(
    await sendCheckIn(account, await requestVisit(clinic, account)),
    422,
    'wrong_status',
  );
});

test('a second check-in is a 409 that changes nothing', async ({ api, clinic, account }) => {
  const visit = await bookVisit(clinic, account.patientId, 20 * MINUTE_MS);
  const first = await sendCheckIn(account, visit);
  api.clock.advanceBy(MINUTE_MS);

  expectProblem(await sendCheckIn(account, visit), 409, 'already_checked_in');
  expect(await account.get(`/appointments/${visit.id}`)).toEqual(first.body);
});

test('concurrent check-ins on two instances make one', async ({
  secondInstance,
  clinic,
  account,
}) => {
  const visit = await bookVisit(clinic, account.patientId, 20 * MINUTE_MS);
  const clients = [account, secondInstance.createClient({ token: account.token })];

  const responses = await runConcurrently(8, (index) => sendCheckIn(clients[index % 2], visit));

  expect(countStatuses(responses)).toEqual({ 200: 1, 409: 7 });
  expect(await account.get(`/appointments/${visit.id}`)).toMatchObject({
    version: visit.version + 1,
  });
});
