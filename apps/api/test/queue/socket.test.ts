import { DAY_MS, HOUR_MS } from '@portal/domain';
import { describe, expect } from 'vitest';
import { sendRefreshToken } from '../support/auth-requests';
import { bookVisit, createClinic, linkNewChart, revokeAccess } from '../support/factories';
import { test } from '../support/fixtures';
import { addWaitingVisit, applyStaffAction, setDelay } from '../support/queue';
import { openSocket } from '../support/test-socket';

const openQueueSocket = (instance, account) => openSocket(instance, '/queue/live', account.token);

test("the queue lists today's open visits at every practice", async ({ api, clinic, account }) => {
  const otherClinic = await createClinic(api);
  const { chartId, patient } = await linkNewChart(otherClinic, account, { firstName: 'Leo' });
  const ownVisit = await bookVisit(clinic, account.patientId, HOUR_MS);
  const siblingVisit = await bookVisit(otherClinic, chartId, HOUR_MS);
  await bookVisit(clinic, account.patientId, DAY_MS);
  await applyStaffAction(clinic, await bookVisit(clinic, account.patientId, 0), 'cancel');

  const { visits } = await account.get('/queue');

  expect(Object.fromEntries(visits.map(({ id, patientId }) => [id, patientId]))).toEqual({
    [ownVisit.id]: account.patientId,
    [siblingVisit.id]: patient.id,
  });
});

describe("the only frame names the account's own visit", () => {
  test.for([
    ['it is called', ({ clinic, ownVisit }) => applyStaffAction(clinic, ownVisit, 'call')],
    ['it is canceled', ({ clinic, ownVisit }) => applyStaffAction(clinic, ownVisit, 'cancel')],
    [
      'an earlier visit is called',
      ({ clinic, earlierVisit }) => applyStaffAction(clinic, earlierVisit, 'call'),
    ],
    ['a delay is announced', ({ clinic }) => setDelay(clinic, 20)],
  ])('when %s', async ([, applyChange], { secondInstance, clinic, account }) => {
    const earlierVisit = await addWaitingVisit(clinic, 0);
    const ownVisit = await addWaitingVisit(clinic, HOUR_MS, account.patientId);
    const socket = await openQueueSocket(secondInstance, account);

    await applyChange({ clinic, earlierVisit, ownVisit });

    await socket.waitForEvent(ownVisit.id);
    expect(socket.events).toEqual([{ event: 'appointment', id: ownVisit.id }]);
  });
});

test('a later arrival causes no frame', async ({ api, clinic, account }) => {
  await addWaitingVisit(clinic, 0, account.patientId);
  const socket = await openQueueSocket(api, account);

  await addWaitingVisit(clinic, HOUR_MS);

  const sentinelVisit = await bookVisit(clinic, account.patientId, 2 * HOUR_MS);
  await socket.waitForEvent(sentinelVisit.id);
  expect(socket.events).toEqual([{ event: 'appointment', id: sentinelVisit.id }]);
});

test('sign-out closes the socket', async ({ api, account }) => {
  const socket = await openQueueSocket(api, account);

  await sendRefreshToken(api, '/auth/logout', account.session);

  expect(await socket.waitForClose()).toBe(4401);
});

test('revoking one of two charts closes the socket', async ({ api, clinic, account }) => {
  await linkNewChart(clinic, account, { firstName: 'Leo' });
  const socket = await openQueueSocket(api, account);

  await revokeAccess(clinic, account);

  expect(await socket.waitForClose()).toBe(4403);
});
