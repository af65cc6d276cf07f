import { DAY_MS } from '@portal/domain';
import { describe, expect } from 'vitest';
import { NEW_PASSWORD, requestPasswordReset, verifyEmail } from '../support/account';
import { createStaffMember, PASSWORD } from '../support/factories';
import { test as baseTest } from '../support/fixtures';
import { buildStaffMember, buildUpdate } from '../support/practices';
import { countStatuses, expectProblem, runConcurrently } from '../support/responses';
import { createVerifiedMailbox } from '../support/test-mailboxes';
import { openSocket } from '../support/test-socket';

const test = baseTest.extend({
  member: async ({ clinic }, provide) => provide(await createStaffMember(clinic)),
});

function signIn(api, email, password) {
  return api.createClient().send('POST', '/staff/auth/login', { email, password });
}

async function createSessionClient(api, email, password) {
  const { body } = await signIn(api, email, password);
  return api.createClient({ token: body.access_token });
}

async function updateMember({ staff }, { email }, changes) {
  const { items } = await staff.get('/staff/members');
  const member = items.find((item) => item.email === email);
  return staff.send('PUT', `/staff/members/${member.id}`, buildUpdate(member, changes));
}

function resetPassword(client, { session }) {
  return client.send('POST', `/staff/members/${session.user.id}/reset-password`, {
    expectedVersion: 1,
  });
}

function changePassword(client, currentPassword, newPassword = NEW_PASSWORD) {
  return client.send('POST', '/staff/me/password', { currentPassword, newPassword });
}

test('a first password gives a working token, and is flagged until it changes', async ({
  api,
  clinic,
}) => {
  const { email, password } = await clinic.staff.post('/staff/members', buildStaffMember());
  const client = await createSessionClient(api, email, password);
  expect((await client.send('GET', '/staff/patients')).status).toBe(200);
  expect((await client.get('/staff/me')).mustChangePassword).toBe(true);

  await changePassword(client, password);

  expect((await client.get('/staff/me')).mustChangePassword).toBe(false);
});

test('a first password expires after 7 days', async ({ api, clinic }) => {
  const { email, password } = await clinic.staff.post('/staff/members', buildStaffMember());
  api.clock.advanceBy(7 * DAY_MS);

  expectProblem(await signIn(api, email, password), 401, 'invalid_credentials');
});

test('a chosen password does not expire', async ({ api, clinic }) => {
  const { email, password } = await clinic.staff.post('/staff/members', buildStaffMember());
  await changePassword(await createSessionClient(api, email, password), password);
  api.clock.advanceBy(7 * DAY_MS);

  expect((await signIn(api, email, NEW_PASSWORD)).status).toBe(200);
});

test('the desk role is refused on every manager route', async ({ clinic, member }) => {
  const memberPath = `/staff/members/${(await createStaffMember(clinic)).session.user.id}`;
  const requests = [
    ['GET', '/staff/practice'],
    ['PUT', '/staff/practice', buildUpdate(await clinic.staff.get('/staff/practice'))],
    ['PUT', `/staff/providers/${clinic.provider.id}`, buildUpdate(clinic.provider)],
    ['GET', '/staff/members'],
    ['POST', '/staff/members', buildStaffMember()],
    ['PUT', memberPath, buildStaffMember({ active: true, expectedVersion: 1 })],
    ['POST', `${memberPath}/reset-password`, { expectedVersion: 1 }],
    ['GET', '/staff/keys'],
    ['POST', '/staff/keys', { role: 'manager' }],
  ];

  for (const request of requests) {
    expectProblem(await member.send(...request), 403, 'role_not_permitted');
  }
});

test('a new role applies to the current session', async ({ clinic, member }) => {
  await updateMember(clinic, member, { role: 'manager' });

  expect((await member.send('GET', '/staff/members')).status).toBe(200);
});

test('an edit of a stale version is refused', async ({ clinic, member }) => {
  await updateMember(clinic, member, { active: false });

  expectProblem(
    await updateMember(clinic, member, { active: true, expectedVersion: 1 }),
    409,
    'version_conflict',
  );
});

describe('deactivation', () => {
  test('ends sessions and sockets', async ({ api, clinic, member }) => {
    const socket = await openSocket(api, '/staff/live', member.token);

    await updateMember(clinic, member, { active: false });

    expect(await socket.waitForClose()).toBe(4401);
    expectProblem(await member.send('GET', '/staff/me'), 401, 'unauthenticated');
    expectProblem(
      await member.send('POST', '/staff/auth/refresh', member.session),
      401,
      'unauthenticated',
    );
  });

  test('blocks sign-in until reactivation', async ({ api, clinic, member }) => {
    await updateMember(clinic, member, { active: false });
    expectProblem(await signIn(api, member.email, PASSWORD), 401, 'invalid_credentials');

    await updateMember(clinic, member, { active: true });
    expect((await signIn(api, member.email, PASSWORD)).status).toBe(200);
  });
});

describe('the last manager', () => {
  test.for([{ role: 'desk' }, { active: false }])(
    'cannot become %o',
    async (changes, { clinic }) => {
      const manager = await createStaffMember(clinic, { role: 'manager' });

      expectProblem(await updateMember(clinic, manager, changes), 422, 'last_manager');
    },
  );

  test('remains after concurrent demotions', async ({ clinic }) => {
    const managers = await runConcurrently(3, () => createStaffMember(clinic, { role: 'manager' }));

    const responses = await Promise.all(
      managers.map((manager) => updateMember(clinic, manager, { role: 'desk' })),
    );

    expect(countStatuses(responses)).toEqual({ 200: 2, 422: 1 });
  });
});

describe('a password reset', () => {
  test('invalidates the old password and its sessions', async ({ api, clinic, member }) => {
    await resetPassword(clinic.staff, member);

    expectProblem(await member.send('GET', '/staff/me'), 401, 'unauthenticated');
    expectProblem(await signIn(api, member.email, PASSWORD), 401, 'invalid_credentials');
  });

  test('returns a temporary password', async ({ api, clinic, member }) => {
    const { body } = await resetPassword(clinic.staff, member);

    const client = await createSessionClient(api, member.email, body.password);
    expect((await client.get('/staff/me')).mustChangePassword).toBe(true);
  });

  test('returns a password that expires after 7 days', async ({ api, clinic, member }) => {
    const { body } = await resetPassword(clinic.staff, member);
    api.clock.advanceBy(7 * DAY_MS);

    expectProblem(await signIn(api, member.email, body.password), 401, 'invalid_credentials');
  });

  test('voids a mailed reset code', async ({ api, clinic, member }) => {
    await verifyEmail(api, member, '/staff');
    const mailedReset = await requestPasswordReset(api, member.email, '/staff');

    await resetPassword(clinic.staff, member);

    const response = await api
      .createClient()
      .send('POST', '/staff/auth/password-reset', mailedReset);
    expectProblem(response, 422, 'invalid_email_code');
  });

  test('notifies the member', async ({ api, clinic, member }) => {
    const mailbox = await createVerifiedMailbox(api, member);

    await resetPassword(clinic.staff, member);

    expect(await mailbox.receiveSubjects()).toEqual(['Your portal password was changed']);
  });

  test('does not overwrite a concurrent reset', async ({ clinic, member }) => {
    const responses = await runConcurrently(2, () => resetPassword(clinic.staff, member));

    expect(countStatuses(responses)).toEqual({ 200: 1, 409: 1 });
  });

  test("is refused for the caller's own account", async ({ clinic }) => {
    const manager = await createStaffMember(clinic, { role: 'manager' });

    expectProblem(await resetPassword(manager, manager), 403, 'role_not_permitted');
  });
});

describe('a password change', () => {
  test('replaces the password', async ({ api, member }) => {
    await changePassword(member, PASSWORD);

    expect((await signIn(api, member.email, PASSWORD)).status).toBe(401);
    expect((await signIn(api, member.email, NEW_PASSWORD)).status).toBe(200);
  });

  test('ends only the other sessions', async ({ api, member }) => {
    const otherSession = await createSessionClient(api, member.email, PASSWORD);

    await changePassword(member, PASSWORD);

    expect((await member.send('GET', '/staff/me')).status).toBe(200);
    expect((await otherSession.send('GET', '/staff/me')).status).toBe(401);
  });

  test('limits guesses of the current password', async ({ member }) => {
    const responses = await runConcurrently(11, () => changePassword(member, 'a wrong guess'));

    expect(countStatuses(responses)).toEqual({ 422: 10, 429: 1 });
  });

  test('requires a different password', async ({ member }) => {
    expectProblem(await changePassword(member, PASSWORD, PASSWORD), 422, 'password_unchanged');
  });

  test('is refused for a practice key', async ({ clinic }) => {
    expectProblem(await changePassword(clinic.staff, PASSWORD), 403, 'role_not_permitted');
  });
});
