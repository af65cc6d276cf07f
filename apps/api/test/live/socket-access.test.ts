import { DAY_MS, HOUR_MS } from '@portal/domain';
import { expect } from 'vitest';
import { sendRefreshToken } from '../support/auth-requests';
import {
  createAccount,
  createKeyClient,
  createStaffMember,
  revokeAccess,
  sendStaffMessage,
  signInAgain,
} from '../support/factories';
import { test } from '../support/fixtures';
import { expectProblem } from '../support/responses';
import { openSocket, openThreadSocket } from '../support/test-socket';

test('an open socket outlives its access token', async ({ api, clinic, account }) => {
  const socket = await openThreadSocket(api, account);
  api.clock.advanceBy(HOUR_MS);

  const { id } = await sendStaffMessage(clinic.staff, account.threadId, 'Results are in.');

  expect(await socket.waitForEvent(id)).toEqual({ event: 'message', id });
});

test('an expired access token opens no socket', async ({ api, account }) => {
  api.clock.advanceBy(HOUR_MS);

  expectProblem(await openThreadSocket(api, account), 401, 'unauthenticated');
});

test('sign-out closes a socket on another instance', async ({ api, secondInstance, account }) => {
  const socket = await openThreadSocket(secondInstance, account);

  await sendRefreshToken(api, '/auth/logout', account.session);

  expect(await socket.waitForClose()).toBe(4401);
});

test("sign-out leaves another device's socket open", async ({ api, clinic, account }) => {
  const socket = await openThreadSocket(api, await signInAgain(api, account));

  await sendRefreshToken(api, '/auth/logout', account.session);

  const { id } = await sendStaffMessage(clinic.staff, account.threadId, 'Results are in.');
  expect(await socket.waitForEvent(id)).toEqual({ event: 'message', id });
});

test('a revocation closes a socket on another instance', async ({
  secondInstance,
  clinic,
  account,
}) => {
  const socket = await openThreadSocket(secondInstance, account);

  await revokeAccess(clinic, account);

  expect(await socket.waitForClose()).toBe(4403);
});

test.for([
  ['child grant', DAY_MS, 4403],
  ['session', 30 * DAY_MS, 4401],
])(
  'a socket whose %s has ended receives no hint',
  async ([, elapsedMs, closeCode], { api, clinic }) => {
    const account = await createAccount(clinic, { dateOfBirth: '2009-02-02' });
    const socket = await openThreadSocket(api, account);
    api.clock.advanceBy(elapsedMs);

    await sendStaffMessage(clinic.staff, account.threadId, 'Results are in.');

    expect(await socket.waitForClose()).toBe(closeCode);
    expect(socket.events).toEqual([]);
  },
);

test('staff sign-out closes the staff socket', async ({ api, clinic }) => {
  const member = await createStaffMember(clinic);
  const socket = await openSocket(api, '/staff/live', member.token);

  await sendRefreshToken(api, '/staff/auth/logout', member.session);

  expect(await socket.waitForClose()).toBe(4401);
});

test('revoking a key closes its socket', async ({ api, clinic }) => {
  const deskKey = await createKeyClient(clinic, 'desk');
  const socket = await openSocket(api, '/staff/live', deskKey.token);

  await clinic.staff.delete(`/staff/keys/${deskKey.id}`);

  expect(await socket.waitForClose()).toBe(4401);
});
