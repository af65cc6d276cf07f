import { HOUR_MS, MINUTE_MS } from '@portal/domain';
import { describe, expect } from 'vitest';
import { bookVisit } from '../support/factories';
import { test as baseTest } from '../support/fixtures';
import { expectProblem } from '../support/responses';
import { START_TIME } from '../support/test-clock';
import { registerDevice } from '../support/test-devices';

const test = baseTest.extend({
  sendAction: async ({ clinic, account }, provide) => {
    const { id } = await bookVisit(clinic, account.patientId, 0);
    await provide((action, body) =>
      clinic.staff.send('POST', `/staff/appointments/${id}/${action}`, body),
    );
  },
});

describe.for(['complete', 'no-show'])('undoing %s', (action) => {
  test('restores a confirmed visit for 12 hours', async ({ api, sendAction }) => {
    await sendAction(action, { note: 'Sent in error' });
    api.clock.advanceBy(12 * HOUR_MS);

    const { body } = await sendAction(`undo-${action}`);

    expect(body).toMatchObject({ status: 'confirmed', cancelCause: null, staffNote: null });
  });

  test('is refused after 12 hours', async ({ api, sendAction }) => {
    await sendAction(action);
    api.clock.advanceBy(12 * HOUR_MS + 1);

    expectProblem(await sendAction(`undo-${action}`), 422, 'too_late');
  });

  test('needs allowOverlap once the slot is rebooked', async ({ clinic, account, sendAction }) => {
    await sendAction(action);
    await bookVisit(clinic, account.patientId, 0);

    expectProblem(await sendAction(`undo-${action}`), 409, 'provider_overlap');
    expect((await sendAction(`undo-${action}`, { allowOverlap: true })).status).toBe(200);
  });
});

test('undoing a completion restores the check-in and the call', async ({ api, sendAction }) => {
  for (const action of ['checkin', 'call', 'complete']) await sendAction(action);
  api.clock.advanceBy(MINUTE_MS);

  const { body } = await sendAction('undo-complete');

  expect(body).toMatchObject({
    status: 'checked_in',
    checkedInAt: START_TIME,
    calledAt: START_TIME,
  });
});

test('undo-no-show does not reopen any other cancellation', async ({ sendAction }) => {
  await sendAction('cancel');

  expectProblem(await sendAction('undo-no-show'), 422, 'wrong_status');
});

test('an undone no-show replaces its unsent cancellation notice', async ({
  api,
  account,
  sendAction,
}) => {
  const device = await registerDevice(api, account);
  await device.receiveTitles();

  await sendAction('no-show');
  await sendAction('undo-no-show');

  expect(await device.receiveTitles()).toEqual(['Appointment confirmed']);
});
