import { DAY_MS } from '@portal/domain';
import { expect } from 'vitest';
import { bookVisit, createClinic, requestVisit } from '../support/factories';
import { failInserts } from '../support/faults';
import { test as baseTest } from '../support/fixtures';
import { countStatuses, expectProblem, runConcurrently } from '../support/responses';
import { START_TIME } from '../support/test-clock';

const TOMORROW = '2027-02-02T15:00:00.000Z';

const test = baseTest.extend({
  visit: async ({ clinic, account }, provide) =>
    provide(await bookVisit(clinic, account.patientId, 0)),
});

function sendAction(clinic, { id }, action, body) {
  return clinic.staff.send('POST', `/staff/appointments/${id}/${action}`, body);
}

test.for([
  [
    'confirm',
    { startsAt: TOMORROW },
    { status: 'confirmed', startsAt: TOMORROW, durationMinutes: 20 },
  ],
  ['decline', { note: 'Fully booked' }, { status: 'declined', staffNote: 'Fully booked' }],
])('staff %s a request', async ([action, body, expected], { clinic, account }) => {
  const request = await requestVisit(clinic, account);

  await sendAction(clinic, request, action, body);

  expect(await account.get(`/appointments/${request.id}`)).toMatchObject(expected);
});

test.for([
  ['move', { startsAt: TOMORROW }, { status: 'confirmed', startsAt: TOMORROW }],
  [
    'cancel',
    { note: 'Snow day' },
    { status: 'cancelled', cancelCause: 'practice', staffNote: 'Snow day' },
  ],
  ['checkin', {}, { status: 'checked_in', checkedInAt: START_TIME }],
  ['complete', {}, { status: 'completed' }],
  ['no-show', {}, { status: 'cancelled', cancelCause: 'no_show' }],
])(
  'the action %s applies to a confirmed visit',
  async ([action, body, expected], { clinic, account, visit }) => {
    await sendAction(clinic, visit, action, body);

    expect(await account.get(`/appointments/${visit.id}`)).toMatchObject(expected);
  },
);

test.for(['confirm', 'decline', 'undo-checkin', 'call'])(
  'the action %s does not apply to a confirmed visit',
  async (action, { clinic, visit }) => {
    expectProblem(
      await sendAction(clinic, visit, action, { startsAt: TOMORROW }),
      422,
      'wrong_status',
    );
  },
);

test.for(['checkin', 'complete', 'no-show'])(
  "the action %s is too early for tomorrow's visit",
  async (action, { clinic, account }) => {
    const visit = await bookVisit(clinic, account.patientId, DAY_MS);

    expectProblem(await sendAction(clinic, visit, action), 422, 'too_early');
  },
);

test('undoing a check-in clears the arrival and the call', async ({ clinic, visit }) => {
  await sendAction(clinic, visit, 'checkin');
  await sendAction(clinic, visit, 'call');

  const response = await sendAction(clinic, visit, 'undo-checkin');

  expect(response.body).toMatchObject({ status: 'confirmed', checkedInAt: null, calledAt: null });
});

test('concurrent calls post one "your turn" message', async ({ clinic, account, visit }) => {
  await sendAction(clinic, visit, 'checkin');

  const responses = await runConcurrently(3, () =>
    sendAction(clinic, visit, 'call', { note: 'Room 4' }),
  );

  expect(countStatuses(responses)).toEqual({ 200: 1, 409: 2 });
  expect((await account.get(`/threads/${account.threadId}/messages`)).items).toMatchObject([
    { kind: 'your_turn', sender: 'staff', body: expect.stringMatching(/your turn.*\nRoom 4/) },
  ]);
});

test('a call is not recorded when its message cannot be stored', async ({
  api,
  clinic,
  account,
  visit,
}) => {
  await sendAction(clinic, visit, 'checkin');
  await failInserts(api, 'messages');

  expectProblem(await sendAction(clinic, visit, 'call'), 500, 'internal_error');
  expect(await account.get(`/appointments/${visit.id}`)).toMatchObject({ calledAt: null });
});

test('an action on an outdated version is refused', async ({ clinic, visit }) => {
  const expectedVersion = visit.version;
  await sendAction(clinic, visit, 'move', { startsAt: TOMORROW, expectedVersion });

  expectProblem(
    await sendAction(clinic, visit, 'cancel', { expectedVersion }),
    409,
    'version_conflict',
  );
});

test('a visit cannot be moved to an earlier year', async ({ clinic, visit }) => {
  expectProblem(
    await sendAction(clinic, visit, 'move', { startsAt: '2026-02-02T15:00:00Z' }),
    422,
    'too_late',
  );
});

test("a visit cannot be moved to another practice's provider", async ({ api, clinic, visit }) => {
  const { provider } = await createClinic(api);

  expectProblem(
    await sendAction(clinic, visit, 'move', { startsAt: TOMORROW, providerId: provider.id }),
    404,
    'not_found',
  );
});
